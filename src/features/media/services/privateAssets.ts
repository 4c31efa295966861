import { buildMediaAsset, type MediaAsset, type MediaFile } from '@couplet/domain';

import { assertSignedIn } from '@/lib/firebase';
import { deleteOwnDocument, saveOwnDocument } from '@/lib/queries';
import { readPendingPayloads, type Session, type SessionMutation } from '@/lib/session';

import { privateAssetCollection, readPrivateAsset } from './assetCollections';
import { removeLocalCopy } from './localMedia';
import { getPlayer } from './MediaPlayer';
import { createMediaAssetMutation } from './sharedAssets';
import { getUploadQueue } from './uploads';

/** Queued copies of the asset into projects need its object, so they are sent first. */
async function flushQueuedCopies(session: Session, assetId: string): Promise<void> {
  const copies = readPendingPayloads(session, createMediaAssetMutation).filter(
    ({ privateAssetId }) => privateAssetId === assetId
  );
  await Promise.all(
    copies.map(({ projectId }) => session.mutationQueue.flush(projectId))
  );
}

export const removePrivateMediaMutation: SessionMutation<{ assetId: string }> = {
  type: 'removePrivateMedia',
  getOrderingKey: ({ assetId }) => `removePrivateMedia/${assetId}`,
  countChanges: () => 0,
  send: async (session, { assetId }) => {
    await flushQueuedCopies(session, assetId);
    await assertSignedIn(session);
    await session.dependencies.mediaStore.remove(assetId);
  },
};

/** Works offline: the asset is saved at once and uploads when it can. */
export function savePrivateAsset(session: Session, file: MediaFile): MediaAsset {
  const asset = buildMediaAsset(file, {
    ownerId: session.uid,
    projectId: null,
    createdAt: Date.now(),
  });
  saveOwnDocument(session, privateAssetCollection, asset);
  getUploadQueue(session).enqueue(asset);
  return asset;
}

/** Works offline and cannot be undone. Copies in projects stay. */
export async function removePrivateAsset(
  session: Session,
  assetId: string
): Promise<void> {
  const asset = readPrivateAsset(session, assetId);
  getPlayer(session).unload(assetId);
  getUploadQueue(session).cancel(assetId);
  deleteOwnDocument(session, privateAssetCollection, assetId);
  session.mutationQueue.enqueue(removePrivateMediaMutation, { assetId });
  if (asset) {
    await removeLocalCopy(session, asset);
  }
}
