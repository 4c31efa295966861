import {
  COLLECTIONS,
  isActive,
  planRestore,
  type LyricDocuments,
  type Profile,
  type RequestOf,
  type restoreVersionCallable,
  type Version,
} from '@couplet/domain';
import type { Transaction } from 'firebase-admin/firestore';

import {
  createCallableError,
  getCollectionRef,
  getDocumentRef,
  readActiveProject,
  readDocument,
  readDocuments,
  runTransaction,
  setDocuments,
} from '../core';
import { readVersion, writeVersion } from './versionDocuments';

async function readAllLyrics(
  transaction: Transaction,
  projectId: string
): Promise<LyricDocuments> {
  const [sections, lines] = await Promise.all([
    readDocuments(getCollectionRef(COLLECTIONS.sections(projectId)), transaction),
    readDocuments(getCollectionRef(COLLECTIONS.lines(projectId)), transaction),
  ]);
  return { sections, lines };
}

/** One transaction saves the backup and restores, so no committed word falls between the two. */
export async function restoreVersion(
  { projectId, versionId, backupVersionId }: RequestOf<typeof restoreVersionCallable>,
  caller: Profile
): Promise<Version> {
  await readActiveProject(projectId, caller.id);
  const snapshot = await readDocument(
    getDocumentRef(COLLECTIONS.versionSnapshots(projectId), versionId)
  );
  if (!snapshot) {
    throw createCallableError(
      'invalidRequest',
      `project ${projectId} has no version ${versionId}`
    );
  }

  return runTransaction(async (transaction) => {
    const existingBackup = await readVersion(transaction, projectId, backupVersionId);
    if (existingBackup) {
      return existingBackup;
    }
    const stored = await readAllLyrics(transaction, projectId);
    const now = Date.now();

    const writes = planRestore(stored, snapshot, now);
    setDocuments(transaction, COLLECTIONS.sections(projectId), writes.sections);
    setDocuments(transaction, COLLECTIONS.lines(projectId), writes.lines);
    transaction.update(getDocumentRef(COLLECTIONS.projects, projectId), {
      updatedAt: now,
    });
    return writeVersion(
      transaction,
      projectId,
      {
        id: backupVersionId,
        origin: { kind: 'beforeRestore' },
        createdBy: caller.id,
        createdAt: now,
      },
      { sections: stored.sections.filter(isActive), lines: stored.lines.filter(isActive) }
    );
  });
}
