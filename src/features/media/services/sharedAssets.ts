import {
  buildMediaAsset,
  createMediaAssetCallable,
  renameMediaAssetCallable,
  type MediaAsset,
  type MediaFile,
  type RequestOf,
} from '@couplet/domain';
import { randomUUID } from 'expo-crypto';

import { callFunction } from '@/lib/firebase';
import { writeCachedListItem } from '@/lib/queries';
import type { Session, SessionMutation } from '@/lib/session';

import { defineSharedAssetsQuery } from './assetCollections';
import { getLocalUri, getMediaFileName, removeLocalCopy } from './localMedia';
import { keepRefusedRecording } from './recordingJournal';
import { getUploadQueue } from './uploads';

export interface AssetCreation {
  projectId: string;
  asset: MediaAsset;
  privateAssetId: string | null;
}

export type AssetRename = RequestOf<typeof renameMediaAssetCallable>;

/** The upload starts on acknowledgement, so the project and the asset exist by then. */
export const createMediaAssetMutation: SessionMutation<AssetCreation> = {
  type: 'createMediaAsset',
  getOrderingKey: ({ projectId }) => projectId,
  // The mood item or main track that follows it is the change that the user made.
  countChanges: () => 0,
  send: async (session, { projectId, asset: file, privateAssetId }) => {
    const asset = await callFunction(session, createMediaAssetCallable, {
      projectId,
      file,
      privateAssetId,
    });
    writeCachedListItem(session, defineSharedAssetsQuery(projectId), asset.id, asset);
    if (asset.uploadState !== 'done' && (await getLocalUri(session, asset))) {
      getUploadQueue(session).enqueue(asset);
    }
  },
  handleRefusal: (session, { asset, privateAssetId }) => {
    if (privateAssetId === null) {
      keepRefusedRecording(session, asset);
    }
  },
};

export const renameMediaAssetMutation: SessionMutation<AssetRename> = {
  type: 'renameMediaAsset',
  getOrderingKey: ({ projectId }) => projectId,
  getUserText: ({ name }) => name,
  send: async (session, rename) => {
    const asset = await callFunction(session, renameMediaAssetCallable, rename);
    writeCachedListItem(
      session,
      defineSharedAssetsQuery(rename.projectId),
      asset.id,
      asset
    );
  },
};

/** Works offline. The asset shows nowhere until a mood item or the main track refers to it. */
export function addSharedAsset(
  session: Session,
  projectId: string,
  file: MediaFile,
  privateAssetId: string | null = null
): void {
  const asset = buildMediaAsset(file, {
    ownerId: session.uid,
    projectId,
    createdAt: Date.now(),
  });
  session.mutationQueue.enqueue(createMediaAssetMutation, {
    projectId,
    asset,
    privateAssetId,
  });
}

/**
 * The copy gets its own file on this phone. It therefore plays at once, outlives the private
 * asset, and is uploaded from here when the server has no object to copy.
 */
export async function copyAssetToProject(
  session: Session,
  privateAsset: MediaAsset,
  projectId: string
): Promise<MediaFile> {
  const file = { ...privateAsset, id: randomUUID() };
  const uri = await getLocalUri(session, privateAsset);
  if (uri) {
    await session.dependencies.localFiles.copyFile(uri, getMediaFileName(session, file));
  }
  addSharedAsset(session, projectId, file, privateAsset.id);
  return file;
}

export function renameSharedAsset(session: Session, rename: AssetRename): void {
  session.mutationQueue.enqueue(renameMediaAssetMutation, rename);
}

/** Frees what this phone holds of an asset that the server has removed. */
export async function releaseSharedAsset(
  session: Session,
  asset: MediaAsset
): Promise<void> {
  const upload = getUploadQueue(session).store.getState()[asset.id];
  // A duplicated project shares its files on this phone with the original.
  const isNeededElsewhere =
    upload !== undefined && upload.asset.projectId !== asset.projectId;
  if (!isNeededElsewhere) {
    getUploadQueue(session).cancel(asset.id);
    await removeLocalCopy(session, asset);
  }
}
