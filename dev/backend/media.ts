import {
  buildMediaAsset,
  COLLECTIONS,
  measurePcmAudio,
  type MediaAsset,
  type MediaFile,
  type Profile,
} from '@couplet/domain';

import { createByteSource } from '../media/createByteSource';
import { synthesizeSeededAudio } from '../media/seededMedia';
import { setStoredDocument } from './documents';

/** Describes the audio that the fake MediaStore synthesises for `assetId`. */
export async function buildSeededAudio(
  assetId: string,
  name: string
): Promise<MediaFile> {
  const bytes = synthesizeSeededAudio(assetId);
  const measurement = bytes && (await measurePcmAudio(createByteSource(bytes)));
  if (!bytes || !measurement) {
    throw new Error(`assetId ${assetId} names no seeded audio`);
  }
  return {
    id: assetId,
    name,
    mime: 'audio/wav',
    byteCount: bytes.length,
    origin: 'recorded',
    aspectRatio: null,
    ...measurement,
  };
}

/** Stores the document of an asset as it is after its upload. It stores no object. */
export async function storeUploadedAsset(
  owner: Profile,
  projectId: string,
  file: MediaFile
): Promise<MediaAsset> {
  const asset: MediaAsset = {
    ...buildMediaAsset(file, { ownerId: owner.id, projectId, createdAt: Date.now() }),
    uploadState: 'done',
  };
  await setStoredDocument(COLLECTIONS.sharedMediaAssets(projectId), asset);
  return asset;
}
