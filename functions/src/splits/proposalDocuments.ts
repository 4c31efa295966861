/**
 * Every transaction that changes a split or the members reads and writes the project document,
 * so Firestore runs them one at a time.
 */
import {
  COLLECTIONS,
  listPendingApproverIds,
  recordMembershipChange,
  summarizeSplit,
  type Project,
  type SplitProposal,
} from '@couplet/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { HttpsError } from 'firebase-functions/https';

import {
  createCallableError,
  getCollectionRef,
  getDocumentRef,
  readDocuments,
} from '../core';
import { createAgreement } from './createAgreement';

export async function readLatestProposal(
  transaction: Transaction,
  projectId: string
): Promise<SplitProposal | undefined> {
  const proposals = getCollectionRef(COLLECTIONS.splitProposals(projectId));
  const [latestProposal] = await readDocuments(
    proposals.orderBy('number', 'desc').limit(1),
    transaction
  );
  return latestProposal;
}

export function createSupersededError(
  proposalId: string | null,
  latestProposal: SplitProposal | undefined
): HttpsError {
  return createCallableError(
    'splitSuperseded',
    `proposalId ${proposalId} is superseded or unknown; the latest is ${latestProposal?.id}`,
    { latestProposal: latestProposal ?? null }
  );
}

export function writeProposal(
  transaction: Transaction,
  projectId: string,
  proposal: SplitProposal
): void {
  transaction.set(
    getDocumentRef(COLLECTIONS.splitProposals(projectId), proposal.id),
    proposal
  );
}

function writeLatestProposal(
  transaction: Transaction,
  projectId: string,
  proposal: SplitProposal
): void {
  writeProposal(transaction, projectId, proposal);
  transaction.update(
    getDocumentRef(COLLECTIONS.projects, projectId),
    summarizeSplit(proposal)
  );
}

/**
 * Stores the latest proposal after an approval by `approverId`, and creates the agreement when
 * that was the last one. It reads before it writes.
 */
export async function saveApproval(
  transaction: Transaction,
  project: Project,
  openProposal: SplitProposal,
  approverId: string
): Promise<SplitProposal> {
  const proposal: SplitProposal =
    listPendingApproverIds(openProposal).length > 0
      ? openProposal
      : {
          ...openProposal,
          status: 'approved',
          agreementId: await createAgreement(
            transaction,
            project,
            openProposal,
            approverId
          ),
        };
  writeLatestProposal(transaction, project.id, proposal);
  return proposal;
}

/**
 * For a join, leave or removal: supersedes the open proposal, and turns export off until a new
 * one is approved. It reads before it writes, and returns the updated project.
 */
export async function invalidateSplit(
  transaction: Transaction,
  project: Project
): Promise<Project> {
  const latestProposal = await readLatestProposal(transaction, project.id);
  if (!latestProposal) {
    return project;
  }
  const outdatedProposal = recordMembershipChange(latestProposal);
  writeLatestProposal(transaction, project.id, outdatedProposal);
  return { ...project, ...summarizeSplit(outdatedProposal) };
}
