import { COLLECTIONS, LIMITS } from '@couplet/domain';
import { getDoc, getDocs, setDoc } from 'firebase/firestore';

import {
  createSharedProject,
  createUniqueId,
  deleteStoredDocument,
  expectAllowed,
  expectDenied,
  getCollectionAs,
  getDocumentAs,
  getUserByRole,
  NON_OWNER_ROLES,
  setStoredDocument,
  type SharedProject,
  type TestUser,
} from '../support/rules';

let shared: SharedProject;

beforeAll(async () => {
  shared = await createSharedProject();
});

function buildNote(fields = {}) {
  return {
    id: createUniqueId(),
    projectTitle: 'Kettle',
    body: 'capo 2',
    rev: 1,
    updatedAt: 1,
    ...fields,
  };
}

function getNoteAs(user: TestUser | null, noteId: string) {
  return getDocumentAs(user, COLLECTIONS.privateNotes(shared.owner.id), noteId);
}

async function storeNote(fields = {}) {
  const note = buildNote(fields);
  await setStoredDocument(COLLECTIONS.privateNotes(shared.owner.id), note);
  return note;
}

test('allows the owner to read a note on a project that they are not a member of', async () => {
  const note = await storeNote();

  await expectAllowed(getDoc(getNoteAs(shared.owner, note.id)));
});

test.each(NON_OWNER_ROLES)('denies a read by %s', async (role) => {
  const note = await storeNote({ id: shared.project.id });

  await expectDenied(getDoc(getNoteAs(getUserByRole(shared, role), note.id)));
  await expectDenied(
    getDocs(
      getCollectionAs(
        getUserByRole(shared, role),
        COLLECTIONS.privateNotes(shared.owner.id)
      )
    )
  );
});

test('allows the owner to create a note with rev 1', async () => {
  const note = buildNote();

  await expectAllowed(setDoc(getNoteAs(shared.owner, note.id), note));
});

test.each(NON_OWNER_ROLES)('denies a write by %s', async (role) => {
  const note = buildNote();

  await expectDenied(setDoc(getNoteAs(getUserByRole(shared, role), note.id), note));
});

test('allows an update with the stored rev plus one', async () => {
  const note = await storeNote({ rev: 4 });

  await expectAllowed(setDoc(getNoteAs(shared.owner, note.id), { ...note, rev: 5 }));
});

test.each([3, 4, 6])('denies an update of rev 4 with rev %i', async (rev) => {
  const note = await storeNote({ rev: 4 });

  await expectDenied(setDoc(getNoteAs(shared.owner, note.id), { ...note, rev }));
});

test.each([
  ['a body past the limit', { body: 'a'.repeat(LIMITS.longTextLength + 1) }],
  ['an unknown field', { sharedWith: [] }],
  ['a first rev other than 1', { rev: 2 }],
])('denies a note with %s', async (_description, fields) => {
  const note = buildNote(fields);

  await expectDenied(setDoc(getNoteAs(shared.owner, note.id), note));
});

test('denies a write by an account whose profile is deleted', async () => {
  const { owner } = await createSharedProject();
  const note = buildNote();
  await deleteStoredDocument(COLLECTIONS.profiles, owner.id);

  await expectDenied(
    setDoc(getDocumentAs(owner, COLLECTIONS.privateNotes(owner.id), note.id), note)
  );
});
