import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/lib/session';

import { getConflictIndex } from '../services/lyricsRegistry';

/** A song's edits that the server did not accept and that the writer has yet to decide on. */
export interface UnresolvedLyrics {
  projectId: string;
  conflictCount: number;
  text: string;
  isRefused: boolean;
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
