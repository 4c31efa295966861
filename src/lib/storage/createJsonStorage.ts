import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { JsonStorage } from './types';

/** Raise it, and migrate in `openStore`, when the shape of a stored value changes. */
const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

function openStore(storeId: string): MMKV {
  const store = createMMKV({ id: storeId });
  if (!store.contains(FORMAT_VERSION_KEY)) {
    store.set(FORMAT_VERSION_KEY, FORMAT_VERSION);
  }
  return store;
}

export function createJsonStorage(storeId: string): JsonStorage {
  const store = openStore(storeId);
  return {
    read: (key) => {
      const json = store.getString(key);
      return json === undefined ? undefined : JSON.parse(json);
    },
    write: (key, value) => store.set(key, JSON.stringify(value)),
    remove: (key) => store.remove(key),
    listKeys: (prefix) => store.getAllKeys().filter((key) => key.startsWith(prefix)),
    clear: () => store.clearAll(),
    stringStorage: {
      getItem: (key) => store.getString(key) ?? null,
      setItem: (key, value) => store.set(key, value),
      removeItem: (key) => store.remove(key),
    },
  };
}

/** Each account has its own MMKV file, so no account sees another's data. */
export function createAccountStorage(uid: string): JsonStorage {
  return createJsonStorage(`account-${uid}`);
}
