import type { ObjectStorage } from '../../functions/src/media';

function rejectSigning(key: string): Promise<never> {
  return Promise.reject(
    new Error(`cannot sign key ${key}: STORAGE_BUCKET_URL is not set`)
  );
}

/**
 * Holds only the objects' sizes. The app's fake MediaStore sends nothing here, so under
 * `npm run dev` it stays empty. Tests put an entry in `byteCountByKey` in place of an upload.
 */
export function createFakeObjectStorage(
  byteCountByKey = new Map<string, number>()
): ObjectStorage {
  return {
    signUpload: rejectSigning,
    signDownload: rejectSigning,
    getByteCount: async (key) => byteCountByKey.get(key) ?? null,
    copyObject: async (sourceKey, targetKey) => {
      const byteCount = byteCountByKey.get(sourceKey);
      if (byteCount !== undefined) {
        byteCountByKey.set(targetKey, byteCount);
      }
    },
    removeObject: async (key) => {
      byteCountByKey.delete(key);
    },
    listKeys: async (prefix) =>
      [...byteCountByKey.keys()].filter((key) => key.startsWith(prefix)),
  };
}
