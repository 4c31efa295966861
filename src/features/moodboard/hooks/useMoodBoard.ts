import type { MediaAsset, MoodItem, Project } from '@couplet/domain';
import { useMemo } from 'react';

import { useSharedAssets } from '@/features/media';
import { useIsProjectOnServer } from '@/features/project';
import { getLoadedData, useLiveQuery, type Loadable } from '@/lib/queries';
import { usePendingPayloads, useSession } from '@/lib/session';

import { applyBoardChanges } from '../services/boardChanges';
import {
  changeMoodBoardMutation,
  defineMoodItemsQuery,
  selectProjectChanges,
} from '../services/boardMutations';

export interface BoardEntry {
  item: MoodItem;
  /** `null` for a note or a link. */
  asset: MediaAsset | null;
}

export interface MoodBoard {
  mainTrack: MediaAsset | null;
  /** In board order. */
  entries: BoardEntry[];
  /** The phone is offline and has no copy of the stored items. Adding one still works. */
  isUncached: boolean;
}

/** The main track and the board with queued changes applied. */
export function useMoodBoard({
  id: projectId,
  mainAudioId,
}: Project): Loadable<MoodBoard> {
  const { uid } = useSession();
  const isOnServer = useIsProjectOnServer(projectId);
  const storedItems = useLiveQuery(defineMoodItemsQuery(projectId), {
    isListening: isOnServer,
  });
  const storedAssets = useSharedAssets(projectId);
  const queuedChanges = usePendingPayloads(changeMoodBoardMutation);

  return useMemo(() => {
    const changes = selectProjectChanges(queuedChanges, projectId);
    const canWait = isOnServer && changes.length === 0;
    if (storedItems.status === 'error') return storedItems;
    if (storedAssets.status === 'error') return storedAssets;
    if (
      canWait &&
      (storedItems.status === 'loading' || storedAssets.status === 'loading')
    ) {
      return { status: 'loading' };
    }
    if (canWait && mainAudioId !== null && storedAssets.status === 'offline') {
      return storedAssets;
    }

    const assets = getLoadedData(storedAssets) ?? [];
    const assetById = new Map<string | null, MediaAsset>(
      assets.map((asset) => [asset.id, asset])
    );
    const board = applyBoardChanges(
      { mainAudioId, items: getLoadedData(storedItems) ?? [] },
      changes,
      { uid, assets }
    );
    const entries = board.items
      .map((item) => ({ item, asset: assetById.get(item.mediaId) ?? null }))
      // An item's snapshot can arrive before its asset's.
      .filter(({ item, asset }) => item.mediaId === null || asset !== null);
    return {
      status: 'ready',
      data: {
        mainTrack: assetById.get(board.mainAudioId) ?? null,
        entries,
        isUncached: isOnServer && storedItems.status === 'offline',
      },
      isLive: storedItems.status === 'ready' && storedItems.isLive,
    };
  }, [isOnServer, mainAudioId, projectId, queuedChanges, storedAssets, storedItems, uid]);
}
