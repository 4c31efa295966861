import { hashKey } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { defineSessionValue, type Session } from '@/lib/session';

import { writeCachedData, type LiveQuery } from './liveQueries';

type ListenerState =
  | { status: 'connecting' }
  | { status: 'live' }
  | { status: 'failed'; error: unknown; restart: () => void };

interface Listener {
  observerCount: number;
  unsubscribe: () => void;
}

interface ListenerRegistry {
  listenerByQueryHash: Map<string, Listener>;
  states: StoreApi<Record<string, ListenerState>>;
}

export const getListenerRegistry = defineSessionValue<ListenerRegistry>(() => ({
  listenerByQueryHash: new Map(),
  states: createStore(() => ({})),
}));

function startListener<Data>(
  session: Session,
  liveQuery: LiveQuery<Data>,
  listener: Listener
): void {
  const { states } = getListenerRegistry(session);
  const queryHash = hashKey(liveQuery.queryKey);
  const setState = (state: ListenerState): void => {
    if (states.getState()[queryHash]?.status !== state.status) {
      states.setState({ [queryHash]: state });
    }
  };

  setState({ status: 'connecting' });
  listener.unsubscribe = liveQuery.subscribe(
    session,
    (data) => {
      writeCachedData(session, liveQuery, data);
      setState({ status: 'live' });
    },
    (error) =>
      setState({
        status: 'failed',
        error,
        restart: () => startListener(session, liveQuery, listener),
      })
  );
}

/** Shares one Firestore listener among all observers of a query. Returns the release function. */
export function retainListener<Data>(
  session: Session,
  liveQuery: LiveQuery<Data>
): () => void {
  const { listenerByQueryHash, states } = getListenerRegistry(session);
  const queryHash = hashKey(liveQuery.queryKey);
  const listener = listenerByQueryHash.get(queryHash) ?? {
    observerCount: 0,
    unsubscribe: () => {},
  };
  listenerByQueryHash.set(queryHash, listener);
  listener.observerCount += 1;
  if (listener.observerCount === 1) {
    startListener(session, liveQuery, listener);
  }

  return () => {
    listener.observerCount -= 1;
    if (listener.observerCount === 0) {
      listener.unsubscribe();
      listenerByQueryHash.delete(queryHash);
      states.setState({ [queryHash]: { status: 'connecting' } });
    }
  };
}
