import { sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useIsOnline, useSession } from '@/lib/session';

import { getConflictIndex } from '../services/lyricsRegistry';

export type LyricsSyncStatus =
  | { status: 'saved' }
  | { status: 'saving' }
  /** There is no connection. */
  | { status: 'waiting'; changeCount: number };

/** A song's edits that the server did not accept and that the writer has yet to decide on. */
export interface UnresolvedLyrics {
  projectId: string;
  conflictCount: number;
  text: string;
  isRefused: boolean;
}

/** Covers all of the project's queued writes, its creation and details too. */
export function useLyricsSyncStatus(projectId: string): LyricsSyncStatus {
  const { mutationQueue } = useSession();
  const isOnline = useIsOnline();
  return useStore(
    mutationQueue.store,
    useShallow(({ pendingMutations }): LyricsSyncStatus => {
      const changeCount = sumBy(
        pendingMutations.filter(({ orderingKey }) => orderingKey === projectId),
        ({ type, payload }) =>
          mutationQueue.getDefinition(type).countChanges?.(payload) ?? 1
      );
      if (changeCount === 0) {
        return { status: 'saved' };
      }
      return isOnline ? { status: 'saving' } : { status: 'waiting', changeCount };
    })
  );
}

/** It reads only this phone, so it also lists songs that the user was removed from. */
export function useUnresolvedLyrics(): UnresolvedLyrics[] {
  const conflictsByProjectId = useStore(getConflictIndex(useSession()));
  return useMemo(
    () =>
      Object.entries(conflictsByProjectId)
        .filter(([, conflicts]) => conflicts.length > 0)
        .map(([projectId, conflicts]) => ({
          projectId,
          conflictCount: conflicts.length,
          text: conflicts.flatMap(({ localText }) => localText || []).join('\n'),
          isRefused: conflicts.some(({ kind }) => kind === 'refused'),
        })),
    [conflictsByProjectId]
  );
}
