import {
  buildLyricSections,
  COLLECTIONS,
  type CollectionPath,
  type LineRevision,
  type LyricSection,
  type StoredDocument,
  type LyricDocuments,
} from '@couplet/domain';
import { onSnapshot, where } from 'firebase/firestore';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { fetchDocuments, getCollectionRef } from '@/lib/firebase';
import { defineLiveCollection, type LiveQuery } from '@/lib/queries';
import type { Session } from '@/lib/session';

import { getLyrics } from './lyricsRegistry';

/** Reports only the documents that changed, and whether the server confirmed the snapshot. */
function listenToChanges<Document extends StoredDocument>(
  session: Session,
  collection: CollectionPath<Document>,
  onChange: (documents: Document[], isConfirmed: boolean) => void,
  onError: (error: unknown) => void
): () => void {
  return onSnapshot(
    getCollectionRef(session, collection),
    { includeMetadataChanges: true },
    (snapshot) =>
      onChange(
        snapshot.docChanges().map((change) => change.doc.data()),
        !snapshot.metadata.fromCache
      ),
    onError
  );
}

/**
 * Feeds the song's store. The query cache holds no lyrics, only `true` once the phone has
 * a complete copy. Nothing reaches the store before that, so a song never shows half loaded.
 */
export function defineLyricsQuery(projectId: string): LiveQuery<true> {
  return {
    queryKey: QUERY_KEYS.collectionQuery(COLLECTIONS.lines(projectId).path, 'isCached'),
    subscribe: (session, onData, onError) => {
      const unconfirmedKeys = new Set<keyof LyricDocuments>(['sections', 'lines']);
      let received: LyricDocuments = { sections: [], lines: [] };

      const publishReceived = (key: keyof LyricDocuments, isConfirmed: boolean): void => {
        const isFirstConfirmation = isConfirmed && unconfirmedKeys.delete(key);
        if (unconfirmedKeys.size === 0) {
          getLyrics(session, projectId).receiveDocuments(received);
          received = { sections: [], lines: [] };
          if (isFirstConfirmation) {
            onData(true);
          }
        }
      };
      const unsubscribers = [
        listenToChanges(
          session,
          COLLECTIONS.sections(projectId),
          (sections, isConfirmed) => {
            received.sections.push(...sections);
            publishReceived('sections', isConfirmed);
          },
          onError
        ),
        listenToChanges(
          session,
          COLLECTIONS.lines(projectId),
          (lines, isConfirmed) => {
            received.lines.push(...lines);
            publishReceived('lines', isConfirmed);
          },
          onError
        ),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export function defineLineRevisionsQuery(
  projectId: string,
  lineId: string
): LiveQuery<LineRevision[]> {
  return defineLiveCollection(COLLECTIONS.lineRevisions(projectId), {
    name: `line/${lineId}`,
    constraints: [where('lineId', '==', lineId)],
  });
}

/** Reads the song from the server, without this phone's unsynced edits. */
export async function fetchLyricSections(
  session: Session,
  projectId: string
): Promise<LyricSection[]> {
  const isNotDeleted = where('deletedAt', '==', null);
  const [sections, lines] = await Promise.all([
    fetchDocuments(session, COLLECTIONS.sections(projectId), isNotDeleted),
    fetchDocuments(session, COLLECTIONS.lines(projectId), isNotDeleted),
  ]);
  return buildLyricSections(sections, lines);
}
