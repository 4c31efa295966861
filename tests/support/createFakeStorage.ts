import type { JsonStorage } from '@/lib/storage';

export interface FakeStorage extends JsonStorage {
  /** Writes beyond this count are lost, as when the process is killed. */
  remainingWriteCount: number;
  hasLostWrite: boolean;
  writtenKeys: string[];
}

/** Pass the same `jsonByKey` again to open the storage after a restart. */
export function createFakeStorage(jsonByKey = new Map<string, string>()): FakeStorage {
  const applyWrite = (write: () => void) => {
    storage.remainingWriteCount -= 1;
    storage.hasLostWrite = storage.remainingWriteCount < 0;
    if (!storage.hasLostWrite) {
      write();
    }
  };
  const storage: FakeStorage = {
    remainingWriteCount: Infinity,
    hasLostWrite: false,
    writtenKeys: [],
    read: (key) => JSON.parse(jsonByKey.get(key) ?? 'null') ?? undefined,
    write: (key, value) => storage.stringStorage.setItem(key, JSON.stringify(value)),
    remove: (key) => storage.stringStorage.removeItem(key),
    listKeys: (prefix) => [...jsonByKey.keys()].filter((key) => key.startsWith(prefix)),
    clear: () => applyWrite(() => jsonByKey.clear()),
    stringStorage: {
      getItem: (key) => jsonByKey.get(key) ?? null,
      setItem: (key, json) => {
        storage.writtenKeys.push(key);
        applyWrite(() => jsonByKey.set(key, json));
      },
      removeItem: (key) => applyWrite(() => jsonByKey.delete(key)),
    },
  };
  return storage;
}
