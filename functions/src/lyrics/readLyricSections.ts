import {
  buildLyricSections,
  COLLECTIONS,
  type LyricDocuments,
  type LyricSection,
} from '@couplet/domain';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { readDocuments } from '../core';
import { queryActive } from './queryActive';

/**
 * Reads the song in one consistent state. Without a `transaction` it takes no lock;
 * with one, every writer waits until that transaction ends.
 */
export async function readActiveLyrics(
  projectId: string,
  transaction?: Transaction
): Promise<LyricDocuments> {
  if (!transaction) {
    return getFirestore().runTransaction(
      (readOnlyTransaction) => readActiveLyrics(projectId, readOnlyTransaction),
      { readOnly: true }
    );
  }
  const [sections, lines] = await Promise.all([
    readDocuments(queryActive(COLLECTIONS.sections(projectId)), transaction),
    readDocuments(queryActive(COLLECTIONS.lines(projectId)), transaction),
  ]);
  return { sections, lines };
}

export async function readLyricSections(
  projectId: string,
  transaction?: Transaction
): Promise<LyricSection[]> {
  const { sections, lines } = await readActiveLyrics(projectId, transaction);
  return buildLyricSections(sections, lines);
}
