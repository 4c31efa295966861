import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

import { createJsonStorage } from '@/lib/storage';

// The React Native build exports this function, but the package's typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage
  ): Persistence;
}

/** Keeps the signed-in user in MMKV, so that the session survives a restart offline. */
export function createAuthPersistence(): Persistence {
  const { stringStorage } = createJsonStorage('firebase-auth');
  return getReactNativePersistence({
    getItem: async (key) => stringStorage.getItem(key),
    setItem: async (key, value) => stringStorage.setItem(key, value),
    removeItem: async (key) => stringStorage.removeItem(key),
  });
}
