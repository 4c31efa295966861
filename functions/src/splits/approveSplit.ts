import {
  recordApproval,
  type approveSplitCallable,
  type Profile,
  type RequestOf,
  type SplitProposal,
} from '@couplet/domain';

import { readActiveProject, runTransaction } from '../core';
import {
  createSupersededError,
  readLatestProposal,
  saveApproval,
} from './proposalDocuments';

export function approveSplit(
  { projectId, proposalId }: RequestOf<typeof approveSplitCallable>,
  caller: Profile
): Promise<SplitProposal> {
  return runTransaction(async (transaction) => {
    const project = await readActiveProject(projectId, caller.id, transaction);
    const latestProposal = await readLatestProposal(transaction, projectId);
    if (latestProposal?.id !== proposalId || latestProposal.hasMembershipChanged) {
      throw createSupersededError(proposalId, latestProposal);
    }
    if (latestProposal.approvals[caller.id]?.decision === 'approved') {
      return latestProposal;
    }
    const proposal = recordApproval(latestProposal, caller.id, Date.now());
    return saveApproval(transaction, project, proposal, caller.id);
  });
}
