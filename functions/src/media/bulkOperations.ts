import { COLLECTIONS, type MediaAsset } from '@couplet/domain';
import { chunk, omit } from 'es-toolkit';

import { getCollectionRef, readDocuments } from '../core';
import { getProjectKeyPrefix, getSharedKey, getUserKeyPrefix } from './objectKeys';
import type { ObjectStorage } from './objectStorage';

const CONCURRENT_REQUEST_COUNT = 16;

async function removeObjects(
  objectStorage: ObjectStorage,
  prefix: string
): Promise<void> {
  for (const keys of chunk(
    await objectStorage.listKeys(prefix),
    CONCURRENT_REQUEST_COUNT
  )) {
    await Promise.all(keys.map((key) => objectStorage.removeObject(key)));
  }
}

/** Lists by prefix, so it also finds objects whose document is already gone. */
export function removeProjectObjects(
  objectStorage: ObjectStorage,
  projectId: string
): Promise<void> {
  return removeObjects(objectStorage, getProjectKeyPrefix(projectId));
}

/** Removes the user's private objects. What they added to projects stays there. */
export function removeUserObjects(
  objectStorage: ObjectStorage,
  uid: string
): Promise<void> {
  return removeObjects(objectStorage, getUserKeyPrefix(uid));
}

/** Copies the objects and returns the asset documents for the caller to write. Ids are kept. */
export async function copyProjectObjects(
  objectStorage: ObjectStorage,
  sourceProjectId: string,
  targetProjectId: string
): Promise<MediaAsset[]> {
  const assets = await readDocuments(
    getCollectionRef(COLLECTIONS.sharedMediaAssets(sourceProjectId))
  );
  const uploadedAssets = assets.filter(({ uploadState }) => uploadState === 'done');
  for (const batch of chunk(uploadedAssets, CONCURRENT_REQUEST_COUNT)) {
    await Promise.all(
      batch.map(({ id }) =>
        objectStorage.copyObject(
          getSharedKey(sourceProjectId, id),
          getSharedKey(targetProjectId, id)
        )
      )
    );
  }
  return assets.map((asset) => ({
    ...omit(asset, ['duplicateProjectIds']),
    projectId: targetProjectId,
  }));
}
