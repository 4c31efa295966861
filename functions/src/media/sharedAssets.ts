import {
  buildMediaAsset,
  COLLECTIONS,
  type createMediaAssetCallable,
  type MediaAsset,
  type renameMediaAssetCallable,
  type RequestOf,
} from '@couplet/domain';
import type { Transaction } from 'firebase-admin/firestore';

import {
  createCallableError,
  getDocumentRef,
  readActiveProject,
  readDocument,
} from '../core';
import { getPrivateKey, getSharedKey } from './objectKeys';
import type { ObjectStorage } from './objectStorage';

export async function readSharedAsset(
  projectId: string,
  assetId: string,
  transaction?: Transaction
): Promise<MediaAsset> {
  const ref = getDocumentRef(COLLECTIONS.sharedMediaAssets(projectId), assetId);
  const asset = await readDocument(ref, transaction);
  if (!asset) {
    throw createCallableError(
      'mediaRemoved',
      `project ${projectId} has no asset ${assetId}`
    );
  }
  return asset;
}

export function assertAssetOwner(asset: MediaAsset, uid: string): void {
  if (asset.ownerId !== uid) {
    throw createCallableError(
      'notAddedByCaller',
      `uid ${uid} did not add asset ${asset.id}`
    );
  }
}

/** Reads an asset that `uid` added to a project of which they are still a member. */
export async function readOwnSharedAsset(
  projectId: string,
  assetId: string,
  uid: string
): Promise<MediaAsset> {
  await readActiveProject(projectId, uid);
  const asset = await readSharedAsset(projectId, assetId);
  assertAssetOwner(asset, uid);
  return asset;
}

/** A repeated request returns the asset that the first one created. */
export async function createMediaAsset(
  objectStorage: ObjectStorage,
  { projectId, file, privateAssetId }: RequestOf<typeof createMediaAssetCallable>,
  uid: string
): Promise<MediaAsset> {
  await readActiveProject(projectId, uid);
  const ref = getDocumentRef(COLLECTIONS.sharedMediaAssets(projectId), file.id);
  const storedAsset = await readDocument(ref);
  if (storedAsset) {
    assertAssetOwner(storedAsset, uid);
    return storedAsset;
  }

  const asset = buildMediaAsset(file, { ownerId: uid, projectId, createdAt: Date.now() });
  const sourceKey = privateAssetId && getPrivateKey(uid, privateAssetId);
  if (sourceKey && (await objectStorage.getByteCount(sourceKey)) === file.byteCount) {
    await objectStorage.copyObject(sourceKey, getSharedKey(projectId, file.id));
    asset.uploadState = 'done';
  }
  await ref.create(asset);
  return asset;
}

export async function renameMediaAsset(
  { projectId, assetId, name }: RequestOf<typeof renameMediaAssetCallable>,
  uid: string
): Promise<MediaAsset> {
  const asset = await readOwnSharedAsset(projectId, assetId, uid);
  await getDocumentRef(COLLECTIONS.sharedMediaAssets(projectId), assetId).update({
    name,
  });
  return { ...asset, name };
}

export function removeSharedObject(
  objectStorage: ObjectStorage,
  projectId: string,
  assetId: string
): Promise<void> {
  return objectStorage.removeObject(getSharedKey(projectId, assetId));
}
