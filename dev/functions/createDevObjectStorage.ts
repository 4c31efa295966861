import { createS3ObjectStorage, type ObjectStorage } from '../../functions/src/media';
import { createFakeObjectStorage } from '../fakes/createFakeObjectStorage';

/** The production implementation when STORAGE_BUCKET_URL is set, and otherwise the fake. */
export function createDevObjectStorage(): ObjectStorage {
  const bucketUrl = process.env.STORAGE_BUCKET_URL;
  if (!bucketUrl) {
    return createFakeObjectStorage();
  }
  return createS3ObjectStorage(() => ({
    bucketUrl,
    region: process.env.STORAGE_REGION ?? 'us-east-1',
    accessKeyId: process.env.STORAGE_ACCESS_KEY_ID ?? '',
    secretAccessKey: process.env.STORAGE_SECRET_ACCESS_KEY ?? '',
  }));
}
