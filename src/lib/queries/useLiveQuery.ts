import { hashKey } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { useStore } from 'zustand';

import { useIsOnline, useSession } from '@/lib/session';

import { getListenerRegistry, retainListener } from './listenerRegistry';
import type { LiveQuery } from './liveQueries';
import type { Loadable } from './loadable';

/**
 * Reads the cache synchronously. `useQuery` notifies a tick later, which would drop an
 * acknowledged item for one frame between leaving the queue and entering the cache.
 */
function useCachedData<Data>(queryHash: string): Data | undefined {
  const queryCache = useSession().queryClient.getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) =>
      queryCache.subscribe(({ query }) => {
        // `useQuery` adds its own query while rendering, when no other component may update.
        if (query.queryHash === queryHash) {
          onChange();
        }
      }),
    [queryCache, queryHash]
  );
  return useSyncExternalStore(
    subscribe,
    () => queryCache.get<Data>(queryHash)?.state.data
  );
}

/** Returns the phone's copy at once, and follows the server while `isListening`. */
export function useLiveQuery<Data>(
  liveQuery: LiveQuery<Data>,
  { isListening = true }: { isListening?: boolean } = {}
): Loadable<Data> {
  const session = useSession();
  const isOnline = useIsOnline();
  const queryHash = hashKey(liveQuery.queryKey);
  const data = useCachedData<Data>(queryHash);
  const listenerState = useStore(
    getListenerRegistry(session).states,
    (states) => states[queryHash]
  );

  const retainCurrentListener = useEffectEvent(() => retainListener(session, liveQuery));
  useEffect(
    () => (isListening ? retainCurrentListener() : undefined),
    [isListening, queryHash, session]
  );

  return useMemo(() => {
    if (listenerState?.status === 'failed') {
      return {
        status: 'error',
        error: listenerState.error,
        retry: listenerState.restart,
      };
    }
    if (data !== undefined) {
      return { status: 'ready', data, isLive: listenerState?.status === 'live' };
    }
    return { status: isOnline ? 'loading' : 'offline' };
  }, [data, isOnline, listenerState]);
}
