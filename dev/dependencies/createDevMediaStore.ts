import type { FirebaseConnection } from '@/lib/firebase';
import type { LocalFiles, MediaStore } from '@/lib/media';
import {
  createCurrentUserCaller,
  createSignedUrlMediaStore,
} from '@/production/signedUrlMediaStore';

import {
  createFakeMediaStore,
  type TemporaryFileWriter,
} from '../fakes/createFakeMediaStore';

/** `npm run dev` sets EXPO_PUBLIC_HAS_OBJECT_STORAGE when STORAGE_BUCKET_URL is set. */
export function createDevMediaStore(
  firebase: FirebaseConnection,
  localFiles: LocalFiles,
  writeTemporaryFile: TemporaryFileWriter
): MediaStore {
  return process.env.EXPO_PUBLIC_HAS_OBJECT_STORAGE
    ? createSignedUrlMediaStore(createCurrentUserCaller(firebase), localFiles)
    : createFakeMediaStore(localFiles, writeTemporaryFile);
}
