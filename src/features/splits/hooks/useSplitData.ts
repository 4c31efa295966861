import {
  COLLECTIONS,
  CREDIT_DETAILS_ID,
  EMPTY_CREDIT_DETAILS,
  type CreditDetails,
  type Project,
  type SplitAgreement,
  type SplitProposal,
} from '@couplet/domain';
import { orderBy } from 'es-toolkit';

import { useIsProjectOnServer } from '@/features/project';
import {
  defineLiveCollection,
  getLoadedData,
  mapLoadable,
  useLiveQuery,
  useOwnDocuments,
  type Loadable,
} from '@/lib/queries';
import { useSession } from '@/lib/session';

import { creditSettingsCollection } from '../services/creditDetails';
import { defineProposalsQuery } from '../services/proposals';

/** Newest first. A project that is known to have none needs no copy, so it opens offline. */
export function useSplitProposals(project: Project): Loadable<SplitProposal[]> {
  const isListening = useIsProjectOnServer(project.id);
  const proposals = useLiveQuery(defineProposalsQuery(project.id), { isListening });
  const isUnloaded = proposals.status === 'loading' || proposals.status === 'offline';
  return isUnloaded && project.splitStatus === 'none'
    ? { status: 'ready', data: [], isLive: false }
    : mapLoadable(proposals, (data) => orderBy(data, ['number'], ['desc']));
}

/** Newest first. */
export function useAgreements(): Loadable<SplitAgreement[]> {
  const { uid } = useSession();
  return mapLoadable(
    useLiveQuery(defineLiveCollection(COLLECTIONS.splitAgreements(uid))),
    (data) => orderBy(data, ['agreedAt'], ['desc'])
  );
}

export function useCreditDetails(): Loadable<CreditDetails> {
  return mapLoadable(
    useOwnDocuments(creditSettingsCollection),
    (settings) =>
      settings.find(({ id }) => id === CREDIT_DETAILS_ID)?.details ?? EMPTY_CREDIT_DETAILS
  );
}

/** False until the details have loaded. */
export function useAreCreditDetailsEmpty(): boolean {
  const details = getLoadedData(useCreditDetails());
  return details !== undefined && Object.values(details).every((value) => value === '');
}
