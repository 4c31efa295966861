import type { MediaAsset } from '@couplet/domain';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useIsProjectOnServer } from '@/features/project';
import {
  overlayQueuedWrites,
  useLiveQuery,
  useOwnDocuments,
  type Loadable,
} from '@/lib/queries';
import { usePendingPayloads } from '@/lib/session';

import {
  defineSharedAssetsQuery,
  privateAssetCollection,
} from '../services/assetCollections';
import {
  createMediaAssetMutation,
  renameMediaAssetMutation,
} from '../services/sharedAssets';

/** The user's private assets, in no particular order. */
export function usePrivateAssets(): Loadable<MediaAsset[]> {
  return useOwnDocuments(privateAssetCollection);
}

/** A project's assets with queued changes applied, in no particular order. */
export function useSharedAssets(projectId: string): Loadable<MediaAsset[]> {
  const isListening = useIsProjectOnServer(projectId);
  const stored = useLiveQuery(defineSharedAssetsQuery(projectId), { isListening });
  const allCreations = usePendingPayloads(createMediaAssetMutation);
  const renames = usePendingPayloads(renameMediaAssetMutation);

  return useMemo(() => {
    const queuedAssets = allCreations
      .map(({ asset }) => asset)
      .filter((asset) => asset.projectId === projectId);
    const nameByAssetId = new Map(
      renames
        .filter((rename) => rename.projectId === projectId)
        .map(({ assetId, name }) => [assetId, name])
    );
    return overlayQueuedWrites(
      stored,
      queuedAssets.length + nameByAssetId.size,
      (storedAssets) =>
        uniqBy([...storedAssets, ...queuedAssets], ({ id }) => id).map((asset) => ({
          ...asset,
          name: nameByAssetId.get(asset.id) ?? asset.name,
        }))
    );
  }, [allCreations, projectId, renames, stored]);
}
