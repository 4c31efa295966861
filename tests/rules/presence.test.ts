import { COLLECTIONS, LIMITS, type Presence } from '@couplet/domain';
import { deleteDoc, setDoc } from 'firebase/firestore';

import {
  createSharedProject,
  expectAllowed,
  expectDenied,
  getDocumentAs,
} from '../support/rules';

const cursor = { lineId: 'line-1', offset: LIMITS.lineLength };
const draftLine = {
  id: 'line-1',
  sectionId: 'section-1',
  position: 'a0',
  text: 'a'.repeat(LIMITS.lineLength),
  baseRev: 0,
};

function buildPresence(id: string, fields: object = {}): Presence {
  return {
    id,
    subscriptionId: 'subscription-1',
    writeCount: 1,
    cursor,
    draftLine,
    ...fields,
  };
}

let shared: Awaited<ReturnType<typeof createSharedProject>>;

beforeAll(async () => {
  shared = await createSharedProject();
});

function getPresenceAs(user: Parameters<typeof getDocumentAs>[0], writerId: string) {
  return getDocumentAs(user, COLLECTIONS.presence(shared.project.id), writerId);
}

test.each(['owner', 'cowriter'] as const)(
  'the %s writes their own presence',
  async (role) => {
    const user = shared[role];

    await expectAllowed(setDoc(getPresenceAs(user, user.id), buildPresence(user.id)));
  }
);

test('a member writes a presence without a cursor or a draft', async () => {
  const { owner } = shared;
  const presence = buildPresence(owner.id, { cursor: null, draftLine: null });

  await expectAllowed(setDoc(getPresenceAs(owner, owner.id), presence));
});

test('a member deletes their own presence', async () => {
  await expectAllowed(deleteDoc(getPresenceAs(shared.cowriter, shared.cowriter.id)));
});

test("the owner cannot write or delete a co-writer's presence", async () => {
  const reference = getPresenceAs(shared.owner, shared.cowriter.id);

  await expectDenied(setDoc(reference, buildPresence(shared.cowriter.id)));
  await expectDenied(deleteDoc(reference));
});

test('a stranger cannot write their own presence', async () => {
  const { stranger } = shared;

  await expectDenied(
    setDoc(getPresenceAs(stranger, stranger.id), buildPresence(stranger.id))
  );
});

test('a signed-out client cannot write presence', async () => {
  const { owner } = shared;

  await expectDenied(setDoc(getPresenceAs(null, owner.id), buildPresence(owner.id)));
});

test.each([
  ['another id', { id: 'someone-else' }],
  ['an unknown field', { role: 'owner' }],
  ['a fractional writeCount', { writeCount: 1.5 }],
  ['a negative offset', { cursor: { ...cursor, offset: -1 } }],
  ['a cursor without a line', { cursor: { offset: 0 } }],
  [
    'a draft over the length limit',
    { draftLine: { ...draftLine, text: `${draftLine.text}a` } },
  ],
  ['a draft with an author', { draftLine: { ...draftLine, authorId: 'someone-else' } }],
])('a presence with %s is denied', async (_, fields) => {
  const { owner } = shared;

  await expectDenied(
    setDoc(getPresenceAs(owner, owner.id), buildPresence(owner.id, fields))
  );
});
