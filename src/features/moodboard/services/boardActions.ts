import {
  generatePositionAt,
  getMediaKind,
  type MediaAsset,
  type MediaFile,
  type MoodItem,
  type MoodItemContent,
} from '@couplet/domain';
import { randomUUID } from 'expo-crypto';

import { addSharedAsset, copyAssetToProject, getPlayer } from '@/features/media';
import type { Session } from '@/lib/session';

import { enqueueBoardChange, readMoodItems } from './boardMutations';

// Every action here works offline.

/** `board` makes audio a clip. An image always goes on the board. */
export type MediaRole = 'mainTrack' | 'board';

type ItemDraft = Pick<MoodItemContent, 'kind' | 'text' | 'url'> &
  Partial<MoodItemContent>;

function getFirstPosition(session: Session, projectId: string): string {
  return generatePositionAt(readMoodItems(session, projectId), 0);
}

/** A draft without an id becomes a new item, at the top of the board. */
export function saveMoodItem(
  session: Session,
  projectId: string,
  draft: ItemDraft
): void {
  const {
    id = randomUUID(),
    position = getFirstPosition(session, projectId),
    kind,
    text,
    url,
  } = draft;
  enqueueBoardChange(session, projectId, {
    kind: 'save',
    item: { id, position, kind, text, url },
  });
}

/** `items` is the board as the user sees it. */
export function moveMoodItem(
  session: Session,
  projectId: string,
  {
    items,
    itemId,
    targetIndex,
  }: { items: MoodItem[]; itemId: string; targetIndex: number }
): void {
  const otherItems = items.filter(({ id }) => id !== itemId);
  enqueueBoardChange(session, projectId, {
    kind: 'move',
    itemId,
    position: generatePositionAt(otherItems, targetIndex),
  });
}

export function removeMoodItem(
  session: Session,
  projectId: string,
  itemId: string,
  asset: MediaAsset | null
): void {
  getPlayer(session).unload(itemId);
  enqueueBoardChange(session, projectId, { kind: 'remove', itemId, asset });
}

/** The present main track moves to the board. A null `mediaId` leaves the project without one. */
export function setMainTrack(
  session: Session,
  projectId: string,
  mediaId: string | null
): void {
  enqueueBoardChange(session, projectId, {
    kind: 'setMainTrack',
    mediaId,
    replacedPosition: getFirstPosition(session, projectId),
  });
}

function assignRole(
  session: Session,
  projectId: string,
  { id, mime }: MediaFile,
  role: MediaRole
): void {
  if (role === 'mainTrack') {
    setMainTrack(session, projectId, id);
  } else {
    saveMoodItem(session, projectId, {
      id,
      kind: getMediaKind(mime),
      text: null,
      url: null,
    });
  }
}

/** Adds a recorded or picked file. The project may still be queued. */
export function addFileToProject(
  session: Session,
  projectId: string,
  file: MediaFile,
  role: MediaRole
): void {
  addSharedAsset(session, projectId, file);
  assignRole(session, projectId, file, role);
}

/** Adds a copy of a private asset, uploaded or not. The project may still be queued. */
export async function addPrivateAssetToProject(
  session: Session,
  projectId: string,
  privateAsset: MediaAsset,
  role: MediaRole
): Promise<void> {
  assignRole(
    session,
    projectId,
    await copyAssetToProject(session, privateAsset, projectId),
    role
  );
}
