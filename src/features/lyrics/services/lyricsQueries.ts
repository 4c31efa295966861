import {
  buildLyricSections,
  COLLECTIONS,
  type LineRevision,
  type LyricSection,
} from '@couplet/domain';
import { where } from 'firebase/firestore';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { fetchDocuments } from '@/lib/firebase';
import { defineLiveCollection, type LiveQuery } from '@/lib/queries';
import type { Session } from '@/lib/session';

import { LyricsListener } from './LyricsListener';

/** The query cache holds no lyrics, only `true` once the phone has a complete copy. */
export function defineLyricsQuery(projectId: string): LiveQuery<true> {
  return {
    queryKey: QUERY_KEYS.collectionQuery(COLLECTIONS.lines(projectId).path, 'isCached'),
    subscribe: (session, onData, onError) => {
      const listener = new LyricsListener({
        session,
        projectId,
        onComplete: () => onData(true),
        onError,
      });
      return () => listener.stop();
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
