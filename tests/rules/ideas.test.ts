import { buildAudioIdea, buildTextIdea, COLLECTIONS, LIMITS } from '@couplet/domain';
import { deleteDoc, getDoc, setDoc } from 'firebase/firestore';

import { buildMediaFile } from '../support/buildMediaFile';
import {
  createAccount,
  createSharedProject,
  expectAllowed,
  expectDenied,
  getDocumentAs,
  getUserByRole,
  type SharedProject,
} from '../support/rules';

const IDEA_ID = 'idea';
const TEXT_IDEA = buildTextIdea(IDEA_ID, 'Salt the steps', 1);
const AUDIO_IDEA = buildAudioIdea(
  buildMediaFile({ id: IDEA_ID, durationSeconds: 4.5 }),
  1
);

let shared: SharedProject;

beforeAll(async () => {
  shared = await createSharedProject();
});

function getIdeaAs(role: Parameters<typeof getUserByRole>[1]) {
  return getDocumentAs(
    getUserByRole(shared, role),
    COLLECTIONS.ideas(shared.owner.id),
    IDEA_ID
  );
}

describe.each([
  { role: 'owner', outcome: 'allows', expectOutcome: expectAllowed },
  { role: 'cowriter', outcome: 'denies', expectOutcome: expectDenied },
  { role: 'stranger', outcome: 'denies', expectOutcome: expectDenied },
  { role: 'signedOut', outcome: 'denies', expectOutcome: expectDenied },
] as const)('$outcome $role', ({ role, expectOutcome }) => {
  test('a write', () => expectOutcome(setDoc(getIdeaAs(role), TEXT_IDEA)));
  test('a read', () => expectOutcome(getDoc(getIdeaAs(role))));
  test('a delete', () => expectOutcome(deleteDoc(getIdeaAs(role))));
});

test('denies a write by an account without a profile', async () => {
  const account = await createAccount();

  await expectDenied(
    setDoc(getDocumentAs(account, COLLECTIONS.ideas(account.id), IDEA_ID), TEXT_IDEA)
  );
});

function writeIdea(fields: object): Promise<void> {
  return setDoc(getIdeaAs('owner'), { ...TEXT_IDEA, ...fields });
}

test.each([
  ['an audio idea', AUDIO_IDEA],
  ['a text at the limit', { text: 'é'.repeat(LIMITS.longTextLength) }],
  ['a converted and deleted idea', { convertedProjectId: 'project', deletedAt: 2 }],
])('allows %s', async (_description, fields) => {
  await expectAllowed(writeIdea(fields));
});

test.each([
  ['an empty text', { text: '' }],
  ['a text over the limit', { text: 'a'.repeat(LIMITS.longTextLength + 1) }],
  ['a title over the limit', { title: 'a'.repeat(LIMITS.titleLength + 1) }],
  ['a text idea with a mediaId', { mediaId: 'asset' }],
  ['an audio idea without a mediaId', { ...AUDIO_IDEA, mediaId: null }],
  ['an audio idea without a title', { ...AUDIO_IDEA, title: '' }],
  ['an unknown kind', { kind: 'video' }],
  ['an id that differs from the path', { id: 'other' }],
  ['an unknown field', { isPinned: true }],
])('denies %s', async (_description, fields) => {
  await expectDenied(writeIdea(fields));
});
