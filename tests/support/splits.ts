import {
  COLLECTIONS,
  type Project,
  type SplitAgreement,
  type SplitProposal,
} from '@couplet/domain';
import { sortBy } from 'es-toolkit';

import { listStoredDocuments, type Caller } from './backend';

/** Oldest first. */
export async function listProposals({ id }: Project): Promise<SplitProposal[]> {
  return sortBy(await listStoredDocuments(COLLECTIONS.splitProposals(id)), ['number']);
}

export function listAgreements({ id }: Caller): Promise<SplitAgreement[]> {
  return listStoredDocuments(COLLECTIONS.splitAgreements(id));
}
