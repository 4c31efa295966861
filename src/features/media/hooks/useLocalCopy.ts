import type { MediaAsset } from '@couplet/domain';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useIsOnline, useSession } from '@/lib/session';

import {
  ensureLocalCopy,
  getLocalCopyStore,
  lookUpLocalCopy,
  type LocalCopy,
} from '../services/localMedia';

/** Returns `undefined` until the file has been looked up. It downloads nothing. */
export function useLocalCopy({ id, mime }: MediaAsset): LocalCopy | undefined {
  const session = useSession();
  useEffect(() => {
    void lookUpLocalCopy(session, { id, mime });
  }, [id, mime, session]);
  return useStore(getLocalCopyStore(session), (copies) => copies[id]);
}

/** Downloads the image once it is uploaded, and returns its URI when the phone has it. */
export function useImageUri(asset: MediaAsset): string | null {
  const session = useSession();
  const localCopy = useLocalCopy(asset);
  const canDownload = useIsOnline() && asset.uploadState === 'done';
  const downloadImage = useEffectEvent(() => void ensureLocalCopy(session, asset));
  useEffect(() => {
    if (canDownload) {
      downloadImage();
    }
  }, [asset.id, canDownload]);
  return localCopy?.status === 'ready' ? localCopy.uri : null;
}
