import { randomUUID } from 'node:crypto';

import type { AppDependencies } from '@/lib/dependencies';
import { createSession, type Session, type SessionMutation } from '@/lib/session';

/** A session with real storage and a paused queue, for tests that make no request. */
export function createOfflineSession(
  mutationDefinitions: SessionMutation[] = [],
  uid: string = randomUUID()
): Session {
  return createSession(uid, {} as AppDependencies, mutationDefinitions);
}
