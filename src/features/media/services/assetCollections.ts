import { COLLECTIONS, type MediaAsset } from '@couplet/domain';

import {
  defineLiveCollection,
  defineOwnCollection,
  readOwnDocuments,
  saveOwnDocument,
  type LiveQuery,
} from '@/lib/queries';
import type { Session } from '@/lib/session';

export const privateAssetCollection = defineOwnCollection({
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
  return readOwnDocuments(session, privateAssetCollection).find(
    ({ id }) => id === assetId
  );
}

/** The phone's copy lacks the asset when the app was killed just after saving it. */
export function markPrivateAssetUploaded(
  session: Session,
  uploadedAsset: MediaAsset
): void {
  const asset = readPrivateAsset(session, uploadedAsset.id) ?? uploadedAsset;
  saveOwnDocument(session, privateAssetCollection, { ...asset, uploadState: 'done' });
}
