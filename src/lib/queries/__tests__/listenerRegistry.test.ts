import { hashKey } from '@tanstack/react-query';

import { createOfflineSession } from '../../../../tests/support/createOfflineSession';
import { getListenerRegistry, retainListener } from '../listenerRegistry';
import { readCachedData, type LiveQuery } from '../liveQueries';

function createFakeQuery() {
  const listeners = new Set<{
    onData: (data: string) => void;
    onError: (error: unknown) => void;
  }>();
  const liveQuery: LiveQuery<string> = {
    queryKey: ['fake'],
    subscribe: (_session, onData, onError) => {
      const listener = { onData, onError };
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { liveQuery, listeners };
}

test('shares one listener between two observers', () => {
  const session = createOfflineSession();
  const { liveQuery, listeners } = createFakeQuery();

  retainListener(session, liveQuery);
  retainListener(session, liveQuery);

  expect(listeners.size).toBe(1);
});

test('stops the listener only when its last observer releases it', () => {
  const session = createOfflineSession();
  const { liveQuery, listeners } = createFakeQuery();
  const releaseFirst = retainListener(session, liveQuery);
  const releaseSecond = retainListener(session, liveQuery);

  releaseFirst();
  expect(listeners.size).toBe(1);
  releaseSecond();
  expect(listeners.size).toBe(0);
});

test('keeps the data in the cache after the release', () => {
  const session = createOfflineSession();
  const { liveQuery, listeners } = createFakeQuery();
  const release = retainListener(session, liveQuery);

  listeners.forEach(({ onData }) => onData('snapshot'));
  release();

  expect(readCachedData(session, liveQuery)).toBe('snapshot');
});

test('subscribes again when a failed listener is restarted', () => {
  const session = createOfflineSession();
  const { liveQuery, listeners } = createFakeQuery();
  retainListener(session, liveQuery);
  listeners.forEach(({ onError }) => onError(new Error('denied')));
  listeners.clear();
  const state =
    getListenerRegistry(session).states.getState()[hashKey(liveQuery.queryKey)];

  if (state?.status === 'failed') {
    state.restart();
  }

  expect(listeners.size).toBe(1);
});
