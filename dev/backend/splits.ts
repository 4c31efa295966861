import { randomUUID } from 'node:crypto';

import {
  approveSplitCallable,
  COLLECTIONS,
  CREDIT_DETAILS_ID,
  divideSharesEvenly,
  EMPTY_CREDIT_DETAILS,
  listPendingApproverIds,
  proposeSplitCallable,
  type CreditDetails,
  type Project,
  type RequestOf,
  type SplitProposal,
} from '@couplet/domain';

import { callAs, type Caller } from './callAs';
import { setStoredDocument } from './documents';

type ProposalFields = Partial<RequestOf<typeof proposeSplitCallable>>;

/** Defaults to a first proposal with even shares. */
export function proposeSplitAs(
  proposer: Caller,
  project: Project,
  fields: ProposalFields = {}
): Promise<SplitProposal> {
  return callAs(proposer, proposeSplitCallable, {
    projectId: project.id,
    proposalId: randomUUID(),
    baseProposalId: null,
    shares: divideSharesEvenly(project.memberIds),
    note: '',
    ...fields,
  });
}

export function approveSplitAs(
  approver: Caller,
  project: Project,
  proposal: SplitProposal
): Promise<SplitProposal> {
  return callAs(approver, approveSplitCallable, {
    projectId: project.id,
    proposalId: proposal.id,
  });
}

/** The owner proposes, and every other member approves. */
export async function createAgreedSplit(
  project: Project,
  fields: ProposalFields = {}
): Promise<SplitProposal> {
  let proposal = await proposeSplitAs({ id: project.ownerId }, project, fields);
  for (const id of listPendingApproverIds(proposal)) {
    proposal = await approveSplitAs({ id }, project, proposal);
  }
  return proposal;
}

export function storeCreditDetails(
  user: Caller,
  details: Partial<CreditDetails>
): Promise<void> {
  return setStoredDocument(COLLECTIONS.creditSettings(user.id), {
    id: CREDIT_DETAILS_ID,
    details: { ...EMPTY_CREDIT_DETAILS, ...details },
  });
}
