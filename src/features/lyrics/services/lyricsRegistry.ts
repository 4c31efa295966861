import { applyLyricEditsCallable } from '@couplet/domain';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { callFunction } from '@/lib/firebase';
import { defineSessionValue, type Session, type SessionMutation } from '@/lib/session';

import { listUnsyncedProjectIds, Lyrics, type PendingLyrics } from '../stores/Lyrics';
import type { LyricConflict } from '../types';

const DEVICE_ID_KEY = 'lyrics/deviceId';

const getDeviceId = defineSessionValue(({ storage }): string => {
  const deviceId = storage.read<string>(DEVICE_ID_KEY) ?? randomUUID();
  storage.write(DEVICE_ID_KEY, deviceId);
  return deviceId;
});

const getLyricsByProjectId = defineSessionValue(() => new Map<string, Lyrics>());

/** One mutation for each song stands for its outbox, and each attempt sends one batch. */
export const lyricEditsMutation: SessionMutation<PendingLyrics> = {
  type: 'lyricEdits',
  getOrderingKey: ({ projectId }) => projectId,
  countChanges: ({ changeCount }) => changeCount,
  getUserText: ({ text }) => text,
  send: (session, { projectId }) =>
    getLyrics(session, projectId).sendBatch((batch) =>
      callFunction(session, applyLyricEditsCallable, {
        ...batch,
        projectId,
        deviceId: getDeviceId(session),
      })
    ),
  handleRefusal: (session, { projectId }, reason) =>
    getLyrics(session, projectId).handleRefusal(reason),
};

function loadLyrics(session: Session, projectId: string): Lyrics {
  const { uid, storage, mutationQueue } = session;
  return new Lyrics({
    projectId,
    uid,
    storage,
    generateId: randomUUID,
    scheduleSend: (pending, delayMs) =>
      mutationQueue.upsert(lyricEditsMutation, pending, delayMs),
    sendNow: () => mutationQueue.sendNow(projectId),
  });
}

/** The song's one store, loaded from this phone on first use. */
export function getLyrics(session: Session, projectId: string): Lyrics {
  const lyricsByProjectId = getLyricsByProjectId(session);
  const loadedLyrics = lyricsByProjectId.get(projectId);
  if (loadedLyrics) {
    return loadedLyrics;
  }
  const lyrics = loadLyrics(session, projectId);
  lyricsByProjectId.set(projectId, lyrics);
  lyrics.view.subscribe(({ conflicts }, previous) => {
    if (conflicts !== previous.conflicts) {
      getConflictIndex(session).setState({ [projectId]: conflicts });
    }
  });
  return lyrics;
}

/** For reading only. A song that is not loaded does not stay in memory. */
export function getLyricsWithoutCaching(session: Session, projectId: string): Lyrics {
  return getLyricsByProjectId(session).get(projectId) ?? loadLyrics(session, projectId);
}

/** The conflicts of every song on this phone, by project id. */
export const getConflictIndex = defineSessionValue(
  (session): StoreApi<Record<string, LyricConflict[]>> =>
    createStore(() =>
      Object.fromEntries(
        listUnsyncedProjectIds(session.storage).map((projectId) => [
          projectId,
          getLyricsWithoutCaching(session, projectId).view.getState().conflicts,
        ])
      )
    )
);
