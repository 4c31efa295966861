import {
  getSplitStatus,
  type CreditDetailsByMemberId,
  type getCreditDetailsCallable,
  type Profile,
  type RequestOf,
} from '@couplet/domain';

import { readActiveProject, runTransaction } from '../core';
import { readCreditDetails } from './createAgreement';
import { createSupersededError, readLatestProposal } from './proposalDocuments';

/** Credit details are private, except to the members of a split that is agreed right now. */
export function getCreditDetails(
  { projectId, proposalId }: RequestOf<typeof getCreditDetailsCallable>,
  caller: Profile
): Promise<CreditDetailsByMemberId> {
  return runTransaction(async (transaction) => {
    await readActiveProject(projectId, caller.id, transaction);
    const latestProposal = await readLatestProposal(transaction, projectId);
    if (
      latestProposal?.id !== proposalId ||
      getSplitStatus(latestProposal) !== 'agreed'
    ) {
      throw createSupersededError(proposalId, latestProposal);
    }
    const entries = await Promise.all(
      latestProposal.memberIds.map(
        async (uid) => [uid, await readCreditDetails(transaction, uid)] as const
      )
    );
    return Object.fromEntries(entries);
  });
}
