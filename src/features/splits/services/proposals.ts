import {
  approveSplitCallable,
  COLLECTIONS,
  proposeSplitCallable,
  type CallableContract,
  type RequestOf,
  type SplitProposal,
} from '@couplet/domain';
import { randomUUID } from 'expo-crypto';

import { flushLyrics } from '@/features/lyrics';
import { callFunction, classifyRequestError } from '@/lib/firebase';
import {
  defineLiveCollection,
  readCachedData,
  writeCachedListItem,
  type LiveQuery,
} from '@/lib/queries';
import type { Session } from '@/lib/session';

import { flushCreditDetails } from './creditDetails';

export function defineProposalsQuery(projectId: string): LiveQuery<SplitProposal[]> {
  return defineLiveCollection(COLLECTIONS.splitProposals(projectId));
}

/** A proposal that the listener has delivered is left alone, because its copy may be newer. */
function cacheUnseenProposal(
  session: Session,
  projectId: string,
  proposal: SplitProposal
): void {
  const query = defineProposalsQuery(projectId);
  if (!readCachedData(session, query)?.some(({ id }) => id === proposal.id)) {
    writeCachedListItem(session, query, proposal.id, proposal);
  }
}

/** Either request can complete the agreement, which copies the lyrics and credit details. */
async function sendDecision<Request extends { projectId: string }>(
  session: Session,
  contract: CallableContract<Request, SplitProposal>,
  request: Request
): Promise<SplitProposal> {
  await Promise.all([
    flushLyrics(session, request.projectId),
    flushCreditDetails(session),
  ]);
  try {
    return await callFunction(session, contract, request);
  } catch (error) {
    const failure = classifyRequestError(error);
    if (failure.kind === 'refused' && failure.latestProposal) {
      cacheUnseenProposal(session, request.projectId, failure.latestProposal);
    }
    throw error;
  }
}

export function proposeSplit(
  session: Session,
  request: Omit<RequestOf<typeof proposeSplitCallable>, 'proposalId'>
): Promise<SplitProposal> {
  return sendDecision(session, proposeSplitCallable, {
    ...request,
    proposalId: randomUUID(),
  });
}

export function approveSplit(
  session: Session,
  request: RequestOf<typeof approveSplitCallable>
): Promise<SplitProposal> {
  return sendDecision(session, approveSplitCallable, request);
}
