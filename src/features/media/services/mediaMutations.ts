import type { SessionMutation } from '@/lib/session';

import { PRIVATE_ASSETS } from './assetCollections';
import { removePrivateMediaMutation } from './privateAssets';
import { createMediaAssetMutation, renameMediaAssetMutation } from './sharedAssets';

export const MEDIA_MUTATIONS: readonly SessionMutation[] = [
  PRIVATE_ASSETS.mutation,
  removePrivateMediaMutation,
  createMediaAssetMutation,
  renameMediaAssetMutation,
];
