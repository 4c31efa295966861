import { buildLyricSections, COLLECTIONS, type LyricSection } from '@couplet/domain';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { readDocuments } from '../core';
import { queryActive } from './queryActive';

/**
 * Reads the song in one consistent state. Without a `transaction` it takes no lock;
 * with one, every writer waits until that transaction ends.
 */
export async function readLyricSections(
  projectId: string,
  transaction?: Transaction
): Promise<LyricSection[]> {
  if (!transaction) {
    return getFirestore().runTransaction(
      (readOnlyTransaction) => readLyricSections(projectId, readOnlyTransaction),
      { readOnly: true }
    );
  }
  const [sections, lines] = await Promise.all([
    readDocuments(queryActive(COLLECTIONS.sections(projectId)), transaction),
    readDocuments(queryActive(COLLECTIONS.lines(projectId)), transaction),
  ]);
  return buildLyricSections(sections, lines);
}
