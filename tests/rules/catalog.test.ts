import { COLLECTIONS, LIMITS, type CatalogEntry, type Folder } from '@couplet/domain';
import { deleteDoc, getDocs, setDoc } from 'firebase/firestore';

import {
  createAccount,
  createSharedProject,
  expectAllowed,
  expectDenied,
  getCollectionAs,
  getDocumentAs,
  getUserByRole,
  NON_OWNER_ROLES,
  type SharedProject,
} from '../support/rules';

const FOLDER: Folder = {
  id: 'item',
  name: 'Demos',
  parentId: null,
  createdAt: 1,
  deletedAt: null,
};
const ENTRY: CatalogEntry = { id: 'item', folderId: 'demos' };

let shared: SharedProject;

beforeAll(async () => {
  shared = await createSharedProject();
});

describe.each([
  { name: 'folders', getCollection: COLLECTIONS.folders, document: FOLDER },
  { name: 'catalogEntries', getCollection: COLLECTIONS.catalogEntries, document: ENTRY },
])('$name', ({ getCollection, document }) => {
  test('the owner writes', async () => {
    const { owner } = shared;

    await expectAllowed(
      setDoc(getDocumentAs(owner, getCollection(owner.id), 'item'), document)
    );
  });

  test('the owner reads', async () => {
    const { owner } = shared;

    await expectAllowed(getDocs(getCollectionAs(owner, getCollection(owner.id))));
  });

  describe.each(NON_OWNER_ROLES)('%s', (role) => {
    const getUser = () => getUserByRole(shared, role);

    test('cannot read', async () => {
      await expectDenied(
        getDocs(getCollectionAs(getUser(), getCollection(shared.owner.id)))
      );
    });

    test('cannot write', async () => {
      await expectDenied(
        setDoc(getDocumentAs(getUser(), getCollection(shared.owner.id), 'item'), document)
      );
    });

    test('cannot delete', async () => {
      await expectDenied(
        deleteDoc(getDocumentAs(getUser(), getCollection(shared.owner.id), 'item'))
      );
    });
  });

  test('an account without a profile cannot write', async () => {
    const account = await createAccount();

    await expectDenied(
      setDoc(getDocumentAs(account, getCollection(account.id), 'item'), document)
    );
  });
});

describe('folder fields', () => {
  function writeFolder(fields: object): Promise<void> {
    const { owner } = shared;
    return setDoc(getDocumentAs(owner, COLLECTIONS.folders(owner.id), FOLDER.id), {
      ...FOLDER,
      ...fields,
    });
  }

  test.each([
    ['a name at the limit', { name: 'é'.repeat(LIMITS.titleLength) }],
    ['a deletion time', { deletedAt: Date.now() }],
  ])('allows %s', async (_description, fields) => {
    await expectAllowed(writeFolder(fields));
  });

  test.each([
    ['an empty name', { name: '' }],
    ['a name over the limit', { name: 'a'.repeat(LIMITS.titleLength + 1) }],
    ['the folder as its own parent', { parentId: FOLDER.id }],
    ['an id that differs from the path', { id: 'other' }],
    ['a createdAt that is not an integer', { createdAt: 'today' }],
    ['an unknown field', { color: 'red' }],
  ])('denies %s', async (_description, fields) => {
    await expectDenied(writeFolder(fields));
  });
});

test.each([
  ['a folderId that is not a string', { folderId: 7 }],
  ['an id that differs from the path', { id: 'other' }],
  ['an unknown field', { isPinned: true }],
])('denies a catalog entry with %s', async (_description, fields) => {
  const { owner } = shared;
  const ref = getDocumentAs(owner, COLLECTIONS.catalogEntries(owner.id), ENTRY.id);

  await expectDenied(setDoc(ref, { ...ENTRY, ...fields }));
});
