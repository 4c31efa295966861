import { Asset } from 'expo-asset';

import type { LocalFiles, MediaStore } from '@/lib/media';

import { SEEDED_IMAGE_ID, synthesizeSeededAudio } from '../media/seededMedia';

/** Returns a local URI from which `bytes` can be read. */
export type TemporaryFileWriter = (bytes: Uint8Array<ArrayBuffer>) => string;

/**
 * Keeps files in this phone's document directory, so no other phone can get them. Seeded
 * assets are the exception: every phone produces those itself.
 */
export function createFakeMediaStore(
  localFiles: LocalFiles,
  writeTemporaryFile: TemporaryFileWriter
): MediaStore {
  const getPath = (id: string): string => `fake-media-store/${id}`;
  return {
    put: async (localUri, { id, onProgress }) => {
      await localFiles.copyFile(localUri, getPath(id));
      onProgress(1);
      return { id, path: getPath(id) };
    },
    getUrl: async (id) => {
      if (id === SEEDED_IMAGE_ID) {
        return Asset.fromModule(require('../media/porchLight.jpg')).uri;
      }
      const seededAudio = synthesizeSeededAudio(id);
      return seededAudio
        ? writeTemporaryFile(seededAudio)
        : localFiles.getUri(getPath(id));
    },
    remove: (id) => localFiles.removeFile(getPath(id)),
  };
}
