import {
  COLLECTIONS,
  moveMoodItemCallable,
  removeMoodItemCallable,
  saveMoodItemCallable,
  setMainTrackCallable,
  type MoodItem,
} from '@couplet/domain';

import { releaseSharedAsset } from '@/features/media';
import { cacheProject } from '@/features/project';
import { callFunction } from '@/lib/firebase';
import {
  defineLiveCollection,
  readCachedData,
  writeCachedData,
  type LiveQuery,
} from '@/lib/queries';
import { readPendingPayloads, type Session, type SessionMutation } from '@/lib/session';

import { applyBoardChanges, type BoardChange } from './boardChanges';

interface QueuedBoardChange {
  projectId: string;
  change: BoardChange;
}

export function defineMoodItemsQuery(projectId: string): LiveQuery<MoodItem[]> {
  return defineLiveCollection(COLLECTIONS.moodItems(projectId));
}

async function sendChange(
  session: Session,
  { projectId, change }: QueuedBoardChange
): Promise<void> {
  switch (change.kind) {
    case 'save':
      await callFunction(session, saveMoodItemCallable, { projectId, item: change.item });
      return;
    case 'move':
      await callFunction(session, moveMoodItemCallable, { projectId, ...change });
      return;
    case 'remove':
      await callFunction(session, removeMoodItemCallable, {
        projectId,
        itemId: change.itemId,
      });
      return change.asset ? releaseSharedAsset(session, change.asset) : undefined;
    case 'setMainTrack':
      cacheProject(
        session,
        await callFunction(session, setMainTrackCallable, { projectId, ...change })
      );
  }
}

/** The phone's copy of the items after `changes`. A replaced main track is not among them. */
function readItemsAfter(
  session: Session,
  projectId: string,
  changes: BoardChange[]
): MoodItem[] {
  const items = readCachedData(session, defineMoodItemsQuery(projectId)) ?? [];
  return applyBoardChanges({ mainAudioId: null, items }, changes, {
    uid: session.uid,
    assets: [],
  }).items;
}

export const changeMoodBoardMutation: SessionMutation<QueuedBoardChange> = {
  type: 'changeMoodBoard',
  getOrderingKey: ({ projectId }) => projectId,
  getUserText: ({ change }) =>
    change.kind === 'save'
      ? [change.item.text, change.item.url].filter(Boolean).join('\n')
      : '',
  send: async (session, { projectId, change }) => {
    await sendChange(session, { projectId, change });
    writeCachedData(
      session,
      defineMoodItemsQuery(projectId),
      readItemsAfter(session, projectId, [change])
    );
  },
};

export function selectProjectChanges(
  queuedChanges: readonly QueuedBoardChange[],
  projectId: string
): BoardChange[] {
  return queuedChanges
    .filter((queued) => queued.projectId === projectId)
    .map(({ change }) => change);
}

/** The phone's copy with queued changes applied, in board order. */
export function readMoodItems(session: Session, projectId: string): MoodItem[] {
  const queuedChanges = readPendingPayloads(session, changeMoodBoardMutation);
  return readItemsAfter(
    session,
    projectId,
    selectProjectChanges(queuedChanges, projectId)
  );
}

export function enqueueBoardChange(
  session: Session,
  projectId: string,
  change: BoardChange
): void {
  session.mutationQueue.enqueue(changeMoodBoardMutation, { projectId, change });
}
