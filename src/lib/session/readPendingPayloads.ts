import { selectPayloads } from '@/lib/sync';

import type { Session, SessionMutation } from './types';

/** The unacknowledged payloads of one mutation type, oldest first. */
export function readPendingPayloads<Payload>(
  { mutationQueue }: Session,
  definition: SessionMutation<Payload>
): Payload[] {
  return selectPayloads(mutationQueue.store.getState().pendingMutations, definition);
}
