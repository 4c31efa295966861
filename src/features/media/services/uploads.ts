import type { MediaAsset } from '@couplet/domain';
import { pick } from 'es-toolkit';
import { AppState } from 'react-native';

import { getRefusalReason } from '@/lib/firebase';
import type { TransferOptions } from '@/lib/media';
import { defineSessionValue, type Session } from '@/lib/session';

import { markPrivateAssetUploaded } from './assetCollections';
import { getLocalUri, removeLocalCopy } from './localMedia';
import { keepRefusedRecording } from './recordingJournal';
import { UploadQueue } from './UploadQueue';

async function putAsset(
  session: Session,
  asset: MediaAsset,
  options: TransferOptions
): Promise<void> {
  const uri = await getLocalUri(session, asset);
  if (uri === null) {
    throw new Error(`asset ${asset.id} has no file on this phone`);
  }
  const meta = pick(asset, ['id', 'projectId', 'mime', 'byteCount']);
  await session.dependencies.mediaStore.put(uri, { ...meta, ...options });
  const isCancelled = !getUploadQueue(session).store.getState()[asset.id];
  if (asset.projectId === null && !isCancelled) {
    markPrivateAssetUploaded(session, asset);
  }
}

/** Ends an upload that can never succeed. Any other error leaves it `failed`, for a retry. */
async function uploadAsset(
  session: Session,
  asset: MediaAsset,
  options: TransferOptions
): Promise<void> {
  try {
    await putAsset(session, asset, options);
  } catch (error) {
    const reason = getRefusalReason(error);
    if (reason === 'mediaRemoved') {
      await removeLocalCopy(session, asset);
    } else if (reason === 'notMember') {
      keepRefusedRecording(session, asset);
    } else {
      throw error;
    }
  }
}

/** Separate from the mutation queue, so that a long upload never delays lyric edits. */
export const getUploadQueue: (session: Session) => UploadQueue = defineSessionValue(
  (session) =>
    new UploadQueue(session.storage, (asset, options) =>
      uploadAsset(session, asset, options)
    )
);

/** Runs uploads while the session is online. Returns the function that stops them. */
export function startUploads(session: Session): () => void {
  const queue = getUploadQueue(session);
  const applyConnectionState = (): void =>
    session.connection.getState().isOnline ? queue.resume() : queue.pause();
  applyConnectionState();
  const unsubscribe = session.connection.subscribe(applyConnectionState);
  // The system can end a transfer in the background, without any change of connectivity.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') applyConnectionState();
  });
  return () => {
    subscription.remove();
    unsubscribe();
    queue.shutDown();
  };
}
