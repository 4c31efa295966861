import {
  buildProposal,
  canProposeSplit,
  COLLECTIONS,
  recordCounterProposal,
  type Profile,
  type Project,
  type proposeSplitCallable,
  type RequestOf,
  type SharesByMemberId,
  type SplitProposal,
} from '@couplet/domain';
import { xor } from 'es-toolkit';

import {
  createCallableError,
  getDocumentRef,
  readActiveProject,
  readDocument,
  runTransaction,
} from '../core';
import {
  createSupersededError,
  readLatestProposal,
  saveApproval,
  writeProposal,
} from './proposalDocuments';

function assertSharesCoverMembers(shares: SharesByMemberId, project: Project): void {
  const mismatchedIds = xor(Object.keys(shares), project.memberIds);
  if (mismatchedIds.length > 0) {
    throw createCallableError(
      'splitMembersMismatch',
      `shares and the members of project ${project.id} differ in uids ${mismatchedIds.join(', ')}`
    );
  }
}

export function proposeSplit(
  {
    projectId,
    proposalId,
    baseProposalId,
    shares,
    note,
  }: RequestOf<typeof proposeSplitCallable>,
  caller: Profile
): Promise<SplitProposal> {
  const proposalRef = getDocumentRef(COLLECTIONS.splitProposals(projectId), proposalId);
  return runTransaction(async (transaction) => {
    const project = await readActiveProject(projectId, caller.id, transaction);
    const storedProposal = await readDocument(proposalRef, transaction);
    if (storedProposal) {
      return storedProposal;
    }
    const latestProposal = await readLatestProposal(transaction, projectId);
    if (!canProposeSplit(project, latestProposal, caller.id)) {
      throw createCallableError(
        'notOwner',
        `uid ${caller.id} is not the owner of project ${projectId}, which has no proposal`
      );
    }
    if (baseProposalId !== (latestProposal?.id ?? null)) {
      throw createSupersededError(baseProposalId, latestProposal);
    }
    assertSharesCoverMembers(shares, project);

    const now = Date.now();
    const proposal = buildProposal({
      id: proposalId,
      number: (latestProposal?.number ?? 0) + 1,
      proposedBy: caller.id,
      memberIds: project.memberIds,
      shares,
      note,
      createdAt: now,
    });
    const savedProposal = await saveApproval(transaction, project, proposal, caller.id);
    if (latestProposal?.status === 'open') {
      writeProposal(
        transaction,
        projectId,
        recordCounterProposal(latestProposal, caller.id, now)
      );
    }
    return savedProposal;
  });
}
