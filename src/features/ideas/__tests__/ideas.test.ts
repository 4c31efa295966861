import { randomUUID } from 'node:crypto';

import { DELETED_IDEA_RETENTION_MS, LIMITS, type Profile } from '@couplet/domain';

import { lyricEditsMutation, readCachedLyricTexts } from '@/features/lyrics';
import { readPrivateAsset } from '@/features/media';
import { changeMoodBoardMutation } from '@/features/moodboard';
import { createProjectMutation } from '@/features/project';
import type { Session } from '@/lib/session';
import { selectPayloads } from '@/lib/sync';

import { buildMediaFile } from '../../../../tests/support/buildMediaFile';
import { createMediaSession } from '../../../../tests/support/createMediaSession';
import { convertIdea } from '../services/conversion';
import {
  createAudioIdea,
  createTextIdea,
  ideaCollection,
  purgeExpiredIdeas,
  readIdea,
  saveIdea,
} from '../services/ideas';

const OWNER = { id: randomUUID(), displayName: 'Odile' } as Profile;

function createIdeaSession(uid?: string): Session {
  return createMediaSession(uid, [
    ideaCollection.mutation,
    createProjectMutation,
    lyricEditsMutation,
    changeMoodBoardMutation,
  ]);
}

function listQueuedProjects({ mutationQueue }: Session) {
  return selectPayloads(
    mutationQueue.store.getState().pendingMutations,
    createProjectMutation
  );
}

test('an idea saved offline survives a restart', () => {
  const session = createIdeaSession();
  const idea = createTextIdea(session, 'Salt the steps');

  expect(readIdea(createIdeaSession(session.uid), idea.id)).toEqual(idea);
});

test('a recording that is recovered again leaves its idea unchanged', () => {
  const session = createIdeaSession();
  const file = buildMediaFile();
  saveIdea(session, { ...createAudioIdea(session, file), title: 'Renamed' });

  createAudioIdea(session, file);

  expect(readIdea(session, file.id)?.title).toBe('Renamed');
});

describe('convertIdea', () => {
  test('copies the text into the lyrics, without its headings', async () => {
    const session = createIdeaSession();
    const idea = createTextIdea(session, 'Chorus:\nRadio on\n\nStatic rain');

    await convertIdea(session, OWNER, idea.id);

    expect([...readCachedLyricTexts(session).values()]).toEqual([
      'Radio on\nStatic rain',
    ]);
  });

  test('creates one project for two concurrent calls', async () => {
    const session = createIdeaSession();
    const idea = createAudioIdea(session, buildMediaFile());

    const results = await Promise.all([
      convertIdea(session, OWNER, idea.id),
      convertIdea(session, OWNER, idea.id),
    ]);

    const projectIds = listQueuedProjects(session).map(({ id }) => id);
    const expectedResult = { status: 'converted', projectId: projectIds[0] };
    expect(projectIds).toHaveLength(1);
    expect(results).toEqual([expectedResult, expectedResult]);
  });

  test('creates no project from a text over the line limit', async () => {
    const session = createIdeaSession();
    const idea = createTextIdea(session, 'la\n'.repeat(LIMITS.lineCount + 1));

    const result = await convertIdea(session, OWNER, idea.id);

    expect(result).toEqual({ status: 'limitExceeded', limit: 'lineCount' });
    expect(listQueuedProjects(session)).toEqual([]);
  });
});

describe('purgeExpiredIdeas', () => {
  async function purgeAfter(elapsedMs: number) {
    const session = createIdeaSession();
    const file = buildMediaFile();
    saveIdea(session, { ...createAudioIdea(session, file), deletedAt: 0 });
    await purgeExpiredIdeas(session, elapsedMs);
    return {
      idea: readIdea(session, file.id),
      asset: readPrivateAsset(session, file.id),
    };
  }

  test('removes an expired idea and its asset', async () => {
    expect(await purgeAfter(DELETED_IDEA_RETENTION_MS + 1)).toEqual({
      idea: undefined,
      asset: undefined,
    });
  });

  test('keeps the asset of an idea that Undo can still restore', async () => {
    expect((await purgeAfter(10_000)).asset).toBeDefined();
  });
});
