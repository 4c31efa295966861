import { use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectPayloads } from '@/lib/sync';

import { SessionContext } from './SessionContext';
import type { Session, SessionMutation } from './types';

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession was called outside SessionProvider');
  }
  return session;
}

export function useIsOnline(): boolean {
  return useStore(useSession().connection, (state) => state.isOnline);
}

/** The unacknowledged payloads of one mutation type, oldest first, to overlay on stored data. */
export function usePendingPayloads<Payload>(
  definition: SessionMutation<Payload>
): Payload[] {
  return useStore(
    useSession().mutationQueue.store,
    useShallow((state) => selectPayloads(state.pendingMutations, definition))
  );
}
