import {
  type completeMediaUploadCallable,
  type createMediaDownloadUrlCallable,
  type createMediaUploadUrlCallable,
  type RequestOf,
  type UploadTarget,
} from '@couplet/domain';

import { createCallableError, readMemberProject } from '../core';
import { getPrivateKey, getSharedKey } from './objectKeys';
import type { ObjectStorage } from './objectStorage';
import { readOwnSharedAsset } from './sharedAssets';
import { markAssetUploaded } from './uploadPropagation';

/** A shared asset is signed for its stored type and size, whatever the request states. */
export async function createMediaUploadUrl(
  objectStorage: ObjectStorage,
  { projectId, assetId, ...content }: RequestOf<typeof createMediaUploadUrlCallable>,
  uid: string
): Promise<UploadTarget> {
  if (projectId === null) {
    const path = getPrivateKey(uid, assetId);
    return { path, ...(await objectStorage.signUpload(path, content)) };
  }
  const asset = await readOwnSharedAsset(projectId, assetId, uid);
  const path = getSharedKey(projectId, assetId);
  return { path, ...(await objectStorage.signUpload(path, asset)) };
}

export async function completeMediaUpload(
  objectStorage: ObjectStorage,
  { projectId, assetId }: RequestOf<typeof completeMediaUploadCallable>,
  uid: string
): Promise<null> {
  const asset = await readOwnSharedAsset(projectId, assetId, uid);
  const byteCount = await objectStorage.getByteCount(getSharedKey(projectId, assetId));
  if (byteCount !== asset.byteCount) {
    throw createCallableError(
      'uploadIncomplete',
      `asset ${assetId} has ${byteCount ?? 0} stored bytes, expected ${asset.byteCount}`
    );
  }
  await markAssetUploaded(objectStorage, projectId, assetId);
  return null;
}

export async function createMediaDownloadUrl(
  objectStorage: ObjectStorage,
  { projectId, assetId }: RequestOf<typeof createMediaDownloadUrlCallable>,
  uid: string
): Promise<{ url: string | null }> {
  if (projectId !== null) {
    await readMemberProject(projectId, uid);
  }
  const key =
    projectId === null ? getPrivateKey(uid, assetId) : getSharedKey(projectId, assetId);
  const isStored = (await objectStorage.getByteCount(key)) !== null;
  return { url: isStored ? await objectStorage.signDownload(key) : null };
}
