import type { MediaAsset } from '@couplet/domain';
import { useStore } from 'zustand';

import { useIsOnline, usePendingPayloads, useSession } from '@/lib/session';

import { ensureLocalCopy } from '../services/localMedia';
import { createMediaAssetMutation } from '../services/sharedAssets';
import { getUploadQueue } from '../services/uploads';
import { useLocalCopy } from './useLocalCopy';
import { usePlayback } from './usePlayback';

export type MediaStatus =
  /** `notUploaded`: the file is still on another phone. `offline`: it was never downloaded. */
  | { state: 'done' | 'local' | 'notUploaded' | 'offline' | 'unplayable' }
  | { state: 'uploading' | 'downloading'; progress: number }
  | { state: 'uploadFailed' | 'downloadFailed'; retry: () => void };

export function useMediaStatus(asset: MediaAsset): MediaStatus {
  const session = useSession();
  const isOnline = useIsOnline();
  const uploadQueue = getUploadQueue(session);
  const upload = useStore(uploadQueue.store, (uploads) => uploads[asset.id]?.status);
  const isQueued = usePendingPayloads(createMediaAssetMutation).some(
    (creation) => creation.asset.id === asset.id
  );
  const isUnplayable = usePlayback(asset, ({ status }) => status === 'unplayable');
  const localCopy = useLocalCopy(asset);

  if (upload?.state === 'failed')
    return { state: 'uploadFailed', retry: () => uploadQueue.retry(asset.id) };
  if (upload) return upload;
  if (isQueued) return { state: 'local' };
  if (isUnplayable) return { state: 'unplayable' };
  if (!localCopy || localCopy.status === 'ready') return { state: 'done' };
  if (localCopy.status === 'downloading')
    return { state: 'downloading', progress: localCopy.progress };
  if (asset.uploadState !== 'done') return { state: 'notUploaded' };
  if (!isOnline) return { state: 'offline' };
  if (localCopy.status === 'downloadFailed') {
    return { state: 'downloadFailed', retry: () => void ensureLocalCopy(session, asset) };
  }
  return { state: 'done' };
}
