import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import type { AppDependencies } from '@/lib/dependencies';
import { classifyRequestError } from '@/lib/firebase';
import { createAccountStorage } from '@/lib/storage';
import { MutationQueue } from '@/lib/sync';

import type { ConnectionState, Session, SessionMutation } from './types';

/** Opens the account's data on this phone. It makes no request. */
export function createSession(
  uid: string,
  dependencies: AppDependencies,
  mutationDefinitions: readonly SessionMutation[]
): Session {
  const storage = createAccountStorage(uid);
  const session: Session = {
    uid,
    firebase: dependencies.firebase,
    dependencies,
    storage,
    queryClient: new QueryClient({
      defaultOptions: {
        // The cache is the phone's offline copy, so it does not expire by default.
        queries: { gcTime: Infinity, networkMode: 'always', retry: false },
        mutations: { gcTime: 0, networkMode: 'always' },
      },
    }),
    mutationQueue: new MutationQueue({
      storage,
      definitions: mutationDefinitions,
      getContext: () => session,
      classifyError: classifyRequestError,
    }),
    connection: createStore<ConnectionState>(() => ({ isOnline: true })),
  };
  return session;
}

/** Returns a getter that creates one value for each session, on first use. */
export function defineSessionValue<Value>(
  createValue: (session: Session) => Value
): (session: Session) => Value {
  const valueBySession = new WeakMap<Session, Value>();
  return (session) => {
    const value = valueBySession.get(session) ?? createValue(session);
    valueBySession.set(session, value);
    return value;
  };
}
