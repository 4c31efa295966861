import { randomUUID } from 'node:crypto';

import type { AppDependencies } from '@/lib/dependencies';
import { createSession } from '@/lib/session';

import { appendSections, lyricEditsMutation, readCachedLyricTexts } from '..';

/** The queue stays paused, so the session needs no connection. */
function openSession(uid: string) {
  return createSession(uid, {} as AppDependencies, [lyricEditsMutation]);
}

function queueVerse(): string {
  const uid = randomUUID();
  appendSections(openSession(uid), 'song', [{ kind: 'verse', lines: ['one', 'two'] }]);
  return uid;
}

test("an account's next session has its unsynced text", () => {
  const session = openSession(queueVerse());

  expect(readCachedLyricTexts(session)).toEqual(new Map([['song', 'one\ntwo']]));
  expect(session.mutationQueue.store.getState().pendingMutations).toHaveLength(1);
});

test('a second account on the phone sees and replays nothing of the first', () => {
  queueVerse();

  const session = openSession(randomUUID());

  expect(readCachedLyricTexts(session).size).toBe(0);
  expect(session.mutationQueue.store.getState().pendingMutations).toEqual([]);
});
