import { randomUUID } from 'node:crypto';

import { MEDIA_MUTATIONS } from '@/features/media';
import type { AppDependencies } from '@/lib/dependencies';
import { createSession, type Session, type SessionMutation } from '@/lib/session';

import { createFakeMediaStore } from '../../dev/fakes/createFakeMediaStore';
import { createMemoryFiles, writeTemporaryFile } from './createMemoryFiles';

/** A session without Firebase, whose queue stays paused. Reusing a `uid` restarts the app. */
export function createMediaSession(
  uid: string = randomUUID(),
  otherMutations: SessionMutation[] = []
): Session {
  const localFiles = createMemoryFiles();
  const mediaStore = createFakeMediaStore(localFiles, writeTemporaryFile);
  return createSession(uid, { localFiles, mediaStore } as AppDependencies, [
    ...MEDIA_MUTATIONS,
    ...otherMutations,
  ]);
}
