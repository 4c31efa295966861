import { COLLECTIONS, type LyricDocuments, type Version } from '@couplet/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getDocumentRef, readDocument } from '../core';

export function readVersion(
  transaction: Transaction,
  projectId: string,
  versionId: string
): Promise<Version | undefined> {
  return readDocument(
    getDocumentRef(COLLECTIONS.versions(projectId), versionId),
    transaction
  );
}

/** `lyrics` holds the sections and lines that are not deleted. */
export function writeVersion(
  transaction: Transaction,
  projectId: string,
  fields: Omit<Version, 'lineCount'>,
  lyrics: LyricDocuments
): Version {
  const { id } = fields;
  const version = {
    ...fields,
    lineCount: lyrics.lines.filter(({ text }) => text !== '').length,
  };
  transaction.create(getDocumentRef(COLLECTIONS.versions(projectId), id), version);
  transaction.create(getDocumentRef(COLLECTIONS.versionSnapshots(projectId), id), {
    id,
    ...lyrics,
  });
  return version;
}
