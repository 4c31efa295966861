import {
  COLLECTIONS,
  listLineEdits,
  listNamedSectionIds,
  listSectionEdits,
  type CollectionPath,
  type EditGroup,
  type Line,
  type LineRevision,
  type Section,
  type StoredDocument,
  type StoredLyrics,
} from '@couplet/domain';
import { compact, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { getDocumentRef, readDocuments } from '../core';
import { queryActive } from './queryActive';

async function countActive(collection: CollectionPath<Line | Section>): Promise<number> {
  const snapshot = await queryActive(collection).count().get();
  return snapshot.data().count;
}

/**
 * Runs outside the transaction, where a count would lock every line. Each count is
 * skipped, as 0, when no edit can raise it.
 */
export async function readActiveCounts(
  projectId: string,
  groups: EditGroup[]
): Promise<Pick<StoredLyrics, 'activeLineCount' | 'activeSectionCount'>> {
  const edits = groups.flat();
  const addsLine = listLineEdits(edits).some((edit) => edit.content && edit.placement);
  const addsSection = listSectionEdits(edits).some((edit) => edit.isDeleted === false);
  const [activeLineCount, activeSectionCount] = await Promise.all([
    addsLine ? countActive(COLLECTIONS.lines(projectId)) : 0,
    addsSection ? countActive(COLLECTIONS.sections(projectId)) : 0,
  ]);
  return { activeLineCount, activeSectionCount };
}

async function readByIds<Document extends StoredDocument>(
  transaction: Transaction,
  collection: CollectionPath<Document>,
  ids: (string | undefined)[]
): Promise<Document[]> {
  const refs = uniq(compact(ids)).map((id) => getDocumentRef(collection, id));
  const snapshots = refs.length > 0 ? await transaction.getAll(...refs) : [];
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
}

/** Reads, and so locks, only the documents that the groups depend on. */
export async function readBatchDocuments(
  transaction: Transaction,
  projectId: string,
  groups: EditGroup[]
): Promise<{ lines: Line[]; sections: Section[]; revisions: LineRevision[] }> {
  const edits = groups.flat();
  const lineIds = edits.flatMap((edit) => {
    if (edit.type === 'line') {
      return [edit.id, edit.sourceLineId];
    }
    return edit.type === 'revision' ? [edit.lineId] : [];
  });
  const revisionIds = listLineEdits(edits).map((edit) => edit.revisionId);
  const deletedSections = listSectionEdits(edits).filter((edit) => edit.isDeleted);

  const [sections, revisions, ...lineLists] = await Promise.all([
    readByIds(transaction, COLLECTIONS.sections(projectId), listNamedSectionIds(groups)),
    readByIds(transaction, COLLECTIONS.lineRevisions(projectId), revisionIds),
    readByIds(transaction, COLLECTIONS.lines(projectId), lineIds),
    ...deletedSections.map(({ id }) =>
      readDocuments(
        queryActive(COLLECTIONS.lines(projectId)).where('sectionId', '==', id),
        transaction
      )
    ),
  ]);
  return { lines: lineLists.flat(), sections, revisions };
}
