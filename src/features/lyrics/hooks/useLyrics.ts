import {
  isActive,
  type Line,
  type LineRevision,
  type LyricSection,
} from '@couplet/domain';
import { orderBy } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useIsProjectOnServer } from '@/features/project';
import { mapLoadable, useLiveQuery, type Loadable } from '@/lib/queries';
import { useSession } from '@/lib/session';

import { defineLineRevisionsQuery, defineLyricsQuery } from '../services/lyricsQueries';
import { getLyrics } from '../services/lyricsRegistry';
import type { Lyrics } from '../stores/Lyrics';
import { listLines, selectLine, selectLyricSections } from '../stores/lyricsView';
import type { LyricConflict, OutlineSection, VisibleLine } from '../types';

const READY_FROM_PHONE: Loadable<null> = { status: 'ready', data: null, isLive: false };

/** Follows the server while mounted. All callers share one pair of listeners. */
export function useLyricsLoadState(lyrics: Lyrics): Loadable<null> {
  const isOnServer = useIsProjectOnServer(lyrics.projectId);
  const query = useLiveQuery(defineLyricsQuery(lyrics.projectId), {
    isListening: isOnServer,
  });
  const hasSections = useStore(lyrics.view, (view) => view.outline.length > 0);
  // A project that was still queued is known to be empty, also once it is acknowledged.
  const [queuedProjectId] = useState(isOnServer ? null : lyrics.projectId);
  const hasCopy = hasSections || !isOnServer || queuedProjectId === lyrics.projectId;
  return useMemo(
    () =>
      hasCopy && (query.status === 'loading' || query.status === 'offline')
        ? READY_FROM_PHONE
        : mapLoadable(query, () => null),
    [hasCopy, query]
  );
}

/** Opens the song. The result keeps its identity; read it through the other hooks. */
export function useLyrics(projectId: string): Lyrics {
  const lyrics = getLyrics(useSession(), projectId);
  useLyricsLoadState(lyrics);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', lyrics.sendNow);
    return () => subscription.remove();
  }, [lyrics]);
  return lyrics;
}

export function useLyricOutline(lyrics: Lyrics): OutlineSection[] {
  return useStore(lyrics.view, (view) => view.outline);
}

export function useLine(lyrics: Lyrics, lineId: string): VisibleLine | undefined {
  return useStore(lyrics.view, (view) => selectLine(view, lineId));
}

export function useLyricConflicts(lyrics: Lyrics): LyricConflict[] {
  return useStore(lyrics.view, (view) => view.conflicts);
}

export function useUndoState(lyrics: Lyrics): { canUndo: boolean; canRedo: boolean } {
  return useStore(
    lyrics.history,
    useShallow(({ undoSteps, redoSteps }) => ({
      canUndo: undoSteps.length > 0,
      canRedo: redoSteps.length > 0,
    }))
  );
}

/** Deleted lines whose text is in no other line, newest first. It renders on every edit. */
export function useDeletedLines(lyrics: Lyrics): Line[] {
  const view = useStore(lyrics.view);
  return useMemo(() => {
    const deletedLines = listLines(view).filter(
      (line) => !isActive(line) && !line.mergedIntoLineId && line.text.trim() !== ''
    );
    return orderBy(deletedLines, ['deletedAt', 'position'], ['desc', 'asc']);
  }, [view]);
}

/** The whole song with local edits. It renders on every edit, so the editor does not use it. */
export function useLyricSections(projectId: string): Loadable<LyricSection[]> {
  const lyrics = getLyrics(useSession(), projectId);
  const loadState = useLyricsLoadState(lyrics);
  const view = useStore(lyrics.view);
  return useMemo(
    () => mapLoadable(loadState, () => selectLyricSections(view)),
    [loadState, view]
  );
}

/** Newest first. */
export function useLineRevisions(
  projectId: string,
  lineId: string
): Loadable<LineRevision[]> {
  const revisions = useLiveQuery(defineLineRevisionsQuery(projectId, lineId), {
    isListening: useIsProjectOnServer(projectId),
  });
  return useMemo(
    () => mapLoadable(revisions, (data) => orderBy(data, ['createdAt'], ['desc'])),
    [revisions]
  );
}
