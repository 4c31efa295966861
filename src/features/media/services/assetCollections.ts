import { COLLECTIONS, type MediaAsset } from '@couplet/domain';

import {
  defineLiveCollection,
  defineOwnCollection,
  readOwnDocuments,
  saveOwnDocument,
  type LiveQuery,
} from '@/lib/queries';
import type { Session } from '@/lib/session';

export const PRIVATE_ASSETS = defineOwnCollection({
  mutationType: 'savePrivateMediaAsset',
  getCollection: COLLECTIONS.privateMediaAssets,
});

export function defineSharedAssetsQuery(projectId: string): LiveQuery<MediaAsset[]> {
  return defineLiveCollection(COLLECTIONS.sharedMediaAssets(projectId));
}

export function readPrivateAsset(
  session: Session,
  assetId: string
): MediaAsset | undefined {
  return readOwnDocuments(session, PRIVATE_ASSETS).find(({ id }) => id === assetId);
}

/** Does not recreate an asset that was removed meanwhile. */
export function markPrivateAssetUploaded(session: Session, assetId: string): void {
  const asset = readPrivateAsset(session, assetId);
  if (asset) {
    saveOwnDocument(session, PRIVATE_ASSETS, { ...asset, uploadState: 'done' });
  }
}
