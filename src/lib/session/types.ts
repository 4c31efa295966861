import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { AppDependencies } from '@/lib/dependencies';
import type { AccountConnection } from '@/lib/firebase';
import type { JsonStorage } from '@/lib/storage';
import type { MutationDefinition, MutationQueue } from '@/lib/sync';

export interface ConnectionState {
  /** False without a network, and also with one when the backend does not answer. */
  isOnline: boolean;
}

/** All that belongs to the signed-in account. Services take it as their first parameter. */
export interface Session extends AccountConnection {
  dependencies: AppDependencies;
  storage: JsonStorage;
  queryClient: QueryClient;
  mutationQueue: MutationQueue<Session>;
  connection: StoreApi<ConnectionState>;
}

export type SessionMutation<Payload = unknown> = MutationDefinition<Session, Payload>;
