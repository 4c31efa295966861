import type { SessionMutation } from '@/lib/session';

import { privateAssetCollection } from './assetCollections';
import { removePrivateMediaMutation } from './privateAssets';
import { createMediaAssetMutation, renameMediaAssetMutation } from './sharedAssets';

export const MEDIA_MUTATIONS: readonly SessionMutation[] = [
  privateAssetCollection.mutation,
  removePrivateMediaMutation,
  createMediaAssetMutation,
  renameMediaAssetMutation,
];
