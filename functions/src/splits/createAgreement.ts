import { randomUUID } from 'node:crypto';

import {
  buildLyricSections,
  COLLECTIONS,
  CREDIT_DETAILS_ID,
  EMPTY_CREDIT_DETAILS,
  type AgreementWriter,
  type CreditDetails,
  type Project,
  type SplitAgreement,
  type SplitProposal,
} from '@couplet/domain';
import { pick } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { getDocumentRef, readDocument } from '../core';
import { readActiveLyrics } from '../lyrics';
import { writeVersion } from '../versions';

export async function readCreditDetails(
  transaction: Transaction,
  uid: string
): Promise<CreditDetails> {
  const setting = await readDocument(
    getDocumentRef(COLLECTIONS.creditSettings(uid), CREDIT_DETAILS_ID),
    transaction
  );
  return setting?.details ?? EMPTY_CREDIT_DETAILS;
}

async function readWriter(
  transaction: Transaction,
  project: Project,
  proposal: SplitProposal,
  uid: string
): Promise<AgreementWriter> {
  const approval = proposal.approvals[uid];
  const basisPoints = proposal.shares[uid];
  const participant = project.participants[uid];
  if (approval?.decision !== 'approved' || !basisPoints || !participant) {
    throw new Error(`uid ${uid} is not an approving member of proposal ${proposal.id}`);
  }
  const [profile, creditDetails] = await Promise.all([
    readDocument(getDocumentRef(COLLECTIONS.profiles, uid), transaction),
    readCreditDetails(transaction, uid),
  ]);
  return {
    id: uid,
    ...participant,
    memberRole: uid === project.ownerId ? 'owner' : 'cowriter',
    profileRole: profile?.role ?? null,
    creditDetails,
    basisPoints,
    approvedAt: approval.decidedAt,
  };
}

/**
 * Saves a version of the lyrics and each member's copy of the agreement, and returns their id.
 * The server picks that id, so that no request can name another song's agreement.
 */
export async function createAgreement(
  transaction: Transaction,
  project: Project,
  proposal: SplitProposal,
  lastApproverId: string
): Promise<string> {
  const [lyrics, writers] = await Promise.all([
    readActiveLyrics(project.id, transaction),
    Promise.all(
      proposal.memberIds.map((uid) => readWriter(transaction, project, proposal, uid))
    ),
  ]);
  const id = randomUUID();
  const agreement: SplitAgreement = {
    id,
    projectId: project.id,
    ...pick(project, ['title', 'musicalKey', 'bpm', 'genre']),
    writers,
    agreedAt: Math.max(...writers.map(({ approvedAt }) => approvedAt)),
  };
  const agreementLyrics = {
    id,
    participants: project.participants,
    sections: buildLyricSections(lyrics.sections, lyrics.lines),
  };

  writeVersion(
    transaction,
    project.id,
    {
      id,
      origin: { kind: 'agreement' },
      createdBy: lastApproverId,
      createdAt: agreement.agreedAt,
    },
    lyrics
  );
  for (const uid of proposal.memberIds) {
    transaction.create(getDocumentRef(COLLECTIONS.splitAgreements(uid), id), agreement);
    transaction.create(
      getDocumentRef(COLLECTIONS.agreementLyrics(uid), id),
      agreementLyrics
    );
  }
  return id;
}
