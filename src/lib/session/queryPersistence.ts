import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import { dehydrate, type DehydrateOptions } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';

import type { Session } from './types';

const STORAGE_KEY = 'queryCache';

const DEHYDRATE_OPTIONS: DehydrateOptions = {
  shouldDehydrateMutation: () => false,
  // A failed refetch keeps its data. A query with `gcTime: 0` lives only while on screen.
  shouldDehydrateQuery: ({ state, options }) =>
    state.data !== undefined && options.gcTime !== 0,
};

export function createPersistOptions({
  storage,
}: Session): PersistQueryClientProviderProps['persistOptions'] {
  return {
    maxAge: Infinity,
    dehydrateOptions: DEHYDRATE_OPTIONS,
    persister: createSyncStoragePersister({
      key: STORAGE_KEY,
      storage: storage.stringStorage,
    }),
  };
}

/**
 * The persister writes on a timer, which does not fire once the app is suspended. Without
 * this, a write acknowledged in the last second would be in neither the queue nor the
 * stored cache. Returns the unsubscriber.
 */
export function persistQueriesOnBackground({
  queryClient,
  storage,
}: Session): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') {
      const persistedClient: PersistedClient = {
        buster: '',
        timestamp: Date.now(),
        clientState: dehydrate(queryClient, DEHYDRATE_OPTIONS),
      };
      storage.write(STORAGE_KEY, persistedClient);
    }
  });
  return () => subscription.remove();
}
