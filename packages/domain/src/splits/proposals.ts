import type { Project, SplitStatus } from '../project';
import type { SplitProposal } from './types';

/** The fields of a project that repeat the state of its latest proposal. */
export type SplitSummary = Pick<Project, 'splitStatus' | 'pendingApproverIds'>;

export function getSplitStatus(latestProposal: SplitProposal | undefined): SplitStatus {
  if (!latestProposal) return 'none';
  if (latestProposal.hasMembershipChanged) return 'outdated';
  return latestProposal.status === 'approved' ? 'agreed' : 'open';
}

export function listPendingApproverIds({
  status,
  memberIds,
  approvals,
}: SplitProposal): string[] {
  return status === 'open'
    ? memberIds.filter((memberId) => approvals[memberId]?.decision !== 'approved')
    : [];
}

export function summarizeSplit(latestProposal: SplitProposal): SplitSummary {
  return {
    splitStatus: getSplitStatus(latestProposal),
    pendingApproverIds: listPendingApproverIds(latestProposal),
  };
}

/** The owner makes the first proposal. After that, any member can. */
export function canProposeSplit(
  { ownerId }: Pick<Project, 'ownerId'>,
  latestProposal: SplitProposal | undefined,
  uid: string
): boolean {
  return latestProposal !== undefined || uid === ownerId;
}

export function recordApproval(
  proposal: SplitProposal,
  uid: string,
  now: number
): SplitProposal {
  return {
    ...proposal,
    approvals: { ...proposal.approvals, [uid]: { decision: 'approved', decidedAt: now } },
  };
}

/** A new proposal is approved by its proposer and pending for everyone else. */
export function buildProposal(
  fields: Pick<
    SplitProposal,
    'id' | 'number' | 'proposedBy' | 'memberIds' | 'shares' | 'note' | 'createdAt'
  >
): SplitProposal {
  const proposal: SplitProposal = {
    ...fields,
    approvals: Object.fromEntries(
      fields.memberIds.map((id) => [id, { decision: 'pending' }])
    ),
    status: 'open',
    hasMembershipChanged: false,
    agreementId: null,
  };
  return recordApproval(proposal, fields.proposedBy, fields.createdAt);
}

export function recordCounterProposal(
  openProposal: SplitProposal,
  uid: string,
  now: number
): SplitProposal {
  return {
    ...openProposal,
    status: 'superseded',
    approvals: {
      ...openProposal.approvals,
      [uid]: { decision: 'countered', decidedAt: now },
    },
  };
}

/** An approved proposal stays approved in the history, but no longer allows an export. */
export function recordMembershipChange(latestProposal: SplitProposal): SplitProposal {
  return {
    ...latestProposal,
    status: latestProposal.status === 'open' ? 'superseded' : latestProposal.status,
    hasMembershipChanged: true,
  };
}
