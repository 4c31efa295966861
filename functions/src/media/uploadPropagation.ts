import { COLLECTIONS } from '@couplet/domain';
import { union } from 'es-toolkit';

import { getDocumentRef, readDocument, runTransaction } from '../core';
import { getSharedKey } from './objectKeys';
import type { ObjectStorage } from './objectStorage';

interface AssetCopy {
  assetId: string;
  sourceProjectId: string;
  targetProjectId: string;
}

/** Skips a target that has removed the asset or already has its object. */
async function copyUploadedObject(
  objectStorage: ObjectStorage,
  { assetId, sourceProjectId, targetProjectId }: AssetCopy
): Promise<void> {
  const targetRef = getDocumentRef(
    COLLECTIONS.sharedMediaAssets(targetProjectId),
    assetId
  );
  const target = await readDocument(targetRef);
  if (target && target.uploadState !== 'done') {
    await objectStorage.copyObject(
      getSharedKey(sourceProjectId, assetId),
      getSharedKey(targetProjectId, assetId)
    );
    await markAssetUploaded(objectStorage, targetProjectId, assetId);
  }
}

/** Also completes the asset in each duplicate that waits for it. Safe to repeat. */
export async function markAssetUploaded(
  objectStorage: ObjectStorage,
  projectId: string,
  assetId: string
): Promise<void> {
  const ref = getDocumentRef(COLLECTIONS.sharedMediaAssets(projectId), assetId);
  await ref.update({ uploadState: 'done' });
  // Read after the update, so that a duplicate that registers concurrently is not missed.
  const asset = await readDocument(ref);
  for (const targetProjectId of asset?.duplicateProjectIds ?? []) {
    await copyUploadedObject(objectStorage, {
      assetId,
      sourceProjectId: projectId,
      targetProjectId,
    });
  }
}

/** The target gets the object when the source's upload completes, or now if it already has. */
export async function registerPendingCopy(
  objectStorage: ObjectStorage,
  copy: AssetCopy
): Promise<void> {
  const ref = getDocumentRef(
    COLLECTIONS.sharedMediaAssets(copy.sourceProjectId),
    copy.assetId
  );
  const source = await runTransaction(async (transaction) => {
    const asset = await readDocument(ref, transaction);
    if (asset) {
      transaction.update(ref, {
        duplicateProjectIds: union(asset.duplicateProjectIds ?? [], [
          copy.targetProjectId,
        ]),
      });
    }
    return asset;
  });
  if (source?.uploadState === 'done') {
    await copyUploadedObject(objectStorage, copy);
  }
}
