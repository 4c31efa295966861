import type { LocalFiles } from '@/lib/media';

const CACHE_NAME = 'document-directory';

async function fetchBlob(url: string, init?: RequestInit): Promise<Blob> {
  const response = await fetch(url, init);
  if (!response.ok) {
    throw new Error(`request to ${url} failed with status ${response.status}`);
  }
  return response.blob();
}

/** Stands in for the document directory with Cache Storage, which survives a reload. */
export function createBrowserFiles(): LocalFiles {
  const uriByFileName = new Map<string, string>();
  const getCacheKey = (fileName: string): string => `${location.origin}/${fileName}`;

  const copyFile = async (sourceUri: string, fileName: string): Promise<void> => {
    const response = new Response(await fetchBlob(sourceUri));
    await (await caches.open(CACHE_NAME)).put(getCacheKey(fileName), response);
    uriByFileName.delete(fileName);
  };

  return {
    copyFile,
    moveFile: copyFile,
    downloadFile: copyFile,

    getUri: async (fileName) => {
      const response = await (await caches.open(CACHE_NAME)).match(getCacheKey(fileName));
      if (!response) {
        return null;
      }
      const uri =
        uriByFileName.get(fileName) ?? URL.createObjectURL(await response.blob());
      uriByFileName.set(fileName, uri);
      return uri;
    },

    openFile: async (uri) => {
      const blob = await fetchBlob(uri);
      return {
        byteCount: blob.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      };
    },

    uploadFile: async (uri, { url, headers }, { signal }) => {
      await fetchBlob(url, {
        method: 'PUT',
        headers,
        signal,
        body: await fetchBlob(uri),
      });
    },

    removeFile: async (fileName) => {
      await (await caches.open(CACHE_NAME)).delete(getCacheKey(fileName));
    },

    removeDirectory: async (directoryName) => {
      const cache = await caches.open(CACHE_NAME);
      const prefix = getCacheKey(`${directoryName}/`);
      const requests = (await cache.keys()).filter(({ url }) => url.startsWith(prefix));
      await Promise.all(requests.map((request) => cache.delete(request)));
    },
  };
}
