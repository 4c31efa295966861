import {
  completeMediaUploadCallable,
  createMediaAssetCallable,
  createMediaDownloadUrlCallable,
  createMediaUploadUrlCallable,
  removePrivateMediaCallable,
  renameMediaAssetCallable,
} from '@couplet/domain';

import { implementCallable, type CallableFunctions } from '../core';
import { getPrivateKey } from './objectKeys';
import type { ObjectStorage } from './objectStorage';
import { createMediaAsset, renameMediaAsset } from './sharedAssets';
import {
  completeMediaUpload,
  createMediaDownloadUrl,
  createMediaUploadUrl,
} from './transfers';

export {
  copyProjectObjects,
  removeProjectObjects,
  removeUserObjects,
} from './bulkOperations';
export type { ObjectStorage } from './objectStorage';
export { createS3ObjectStorage } from './s3ObjectStorage';
export { assertAssetOwner, readSharedAsset, removeSharedObject } from './sharedAssets';
export { registerPendingCopy } from './uploadPropagation';

export function createMediaFunctions(objectStorage: ObjectStorage): CallableFunctions {
  return {
    ...implementCallable(createMediaAssetCallable, (request, caller) =>
      createMediaAsset(objectStorage, request, caller.id)
    ),
    ...implementCallable(renameMediaAssetCallable, (request, caller) =>
      renameMediaAsset(request, caller.id)
    ),
    ...implementCallable(createMediaUploadUrlCallable, (request, caller) =>
      createMediaUploadUrl(objectStorage, request, caller.id)
    ),
    ...implementCallable(completeMediaUploadCallable, (request, caller) =>
      completeMediaUpload(objectStorage, request, caller.id)
    ),
    ...implementCallable(createMediaDownloadUrlCallable, (request, caller) =>
      createMediaDownloadUrl(objectStorage, request, caller.id)
    ),
    ...implementCallable(removePrivateMediaCallable, async ({ assetId }, caller) => {
      await objectStorage.removeObject(getPrivateKey(caller.id, assetId));
      return null;
    }),
  };
}
