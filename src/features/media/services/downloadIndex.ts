import type { MediaFile } from '@couplet/domain';
import { orderBy } from 'es-toolkit';

import { readValues, type JsonStorage } from '@/lib/storage';

const KEY_PREFIX = 'media/downloads/';

export const MAX_DOWNLOADED_BYTE_COUNT = 1024 * 1024 * 1024;

/** A file that the server also holds. Files added on this phone have no entry. */
interface DownloadEntry extends Pick<MediaFile, 'id' | 'mime' | 'byteCount'> {
  accessedAt: number;
}

export function writeDownloadEntry(
  storage: JsonStorage,
  { id, mime, byteCount }: MediaFile
): void {
  const entry: DownloadEntry = { id, mime, byteCount, accessedAt: Date.now() };
  storage.write(KEY_PREFIX + id, entry);
}

export function hasDownloadEntry(storage: JsonStorage, id: string): boolean {
  return storage.read<DownloadEntry>(KEY_PREFIX + id) !== undefined;
}

export function removeDownloadEntry(storage: JsonStorage, id: string): void {
  storage.remove(KEY_PREFIX + id);
}

/** The least recently used downloads, without which the rest fit MAX_DOWNLOADED_BYTE_COUNT. */
export function listExcessDownloads(storage: JsonStorage): DownloadEntry[] {
  const entries = readValues<DownloadEntry>(storage, KEY_PREFIX);
  let totalByteCount = 0;
  return orderBy(entries, ['accessedAt'], ['desc']).filter(({ byteCount }) => {
    totalByteCount += byteCount;
    return totalByteCount > MAX_DOWNLOADED_BYTE_COUNT;
  });
}
