import { COLLECTIONS } from '@couplet/domain';
import {
  deleteDoc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import {
  createAccount,
  createSharedProject,
  createUniqueId,
  createUser,
  expectAllowed,
  expectDenied,
  getCollectionAs,
  getDocumentAs,
  getUserByRole,
  NON_OWNER_ROLES,
  ROLES,
  setStoredDocument,
  type Caller,
  type SharedProject,
} from '../support/rules';

const SERVER_WRITTEN_COLLECTIONS = ['assistantMessages', 'splitAgreements', 'rateLimits'];
const USER_WRITTEN_COLLECTIONS = [
  'folders',
  'catalogEntries',
  'ideas',
  'mediaAssets',
  'privateNotes',
  'translations',
  'settings',
  'blockedProfiles',
];
const MAX_PAGE_SIZE = 50;

let shared: SharedProject;

beforeAll(async () => {
  shared = await createSharedProject();
});

function getOwnerCollection(name: string): { path: string } {
  return { path: `users/${shared.owner.id}/${name}` };
}

describe('profiles', () => {
  const isSearchable = where('searchable', '==', true);
  const getProfile = (reader: Caller | null, { id }: Caller) =>
    getDoc(getDocumentAs(reader, COLLECTIONS.profiles, id));
  const listProfiles = (reader: Caller | null, ...constraints: QueryConstraint[]) =>
    getDocs(query(getCollectionAs(reader, COLLECTIONS.profiles), ...constraints));

  test('allows a user to read their own unlisted profile', async () => {
    await expectAllowed(getProfile(shared.owner, shared.owner));
  });

  test('allows a user to see that they have no profile yet', async () => {
    const account = await createAccount();

    await expectAllowed(getProfile(account, account));
  });

  test.each(NON_OWNER_ROLES)(
    'denies a read of an unlisted profile by %s',
    async (role) => {
      await expectDenied(getProfile(getUserByRole(shared, role), shared.owner));
    }
  );

  test('allows a stranger to read a searchable profile', async () => {
    await expectAllowed(
      getProfile(shared.stranger, await createUser({ searchable: true }))
    );
  });

  test('denies a signed-out read of a searchable profile', async () => {
    await expectDenied(getProfile(null, await createUser({ searchable: true })));
  });

  test('allows a query for one page of searchable profiles', async () => {
    await expectAllowed(
      listProfiles(shared.stranger, isSearchable, limit(MAX_PAGE_SIZE))
    );
  });

  test('denies a query that can match unlisted profiles', async () => {
    await expectDenied(listProfiles(shared.stranger, limit(MAX_PAGE_SIZE)));
  });

  test.each([
    ['for unlisted profiles', where('searchable', '==', false)],
    ['by handle alone', where('handle', '==', 'caleb')],
  ])('denies a query %s', async (_description, constraint) => {
    await expectDenied(listProfiles(shared.stranger, constraint, limit(1)));
  });

  test('denies a query over the page size', async () => {
    await expectDenied(
      listProfiles(shared.stranger, isSearchable, limit(MAX_PAGE_SIZE + 1))
    );
  });

  test('denies a query without a limit', async () => {
    await expectDenied(listProfiles(shared.stranger, isSearchable));
  });

  test('denies a query by an account without a profile', async () => {
    await expectDenied(listProfiles(await createAccount(), isSearchable, limit(1)));
  });

  test.each(ROLES)('denies a write by %s', async (role) => {
    const user = getUserByRole(shared, role);
    const ref = getDocumentAs(user, COLLECTIONS.profiles, shared.owner.id);

    await expectDenied(updateDoc(ref, { displayName: 'Changed' }));
    await expectDenied(deleteDoc(ref));
  });
});

describe.each([...USER_WRITTEN_COLLECTIONS, ...SERVER_WRITTEN_COLLECTIONS])(
  'users/{uid}/%s',
  (name) => {
    test('allows a read by the user', async () => {
      await expectAllowed(
        getDocs(getCollectionAs(shared.owner, getOwnerCollection(name)))
      );
    });

    test.each(NON_OWNER_ROLES)('denies a read by %s', async (role) => {
      const user = getUserByRole(shared, role);

      await expectDenied(getDocs(getCollectionAs(user, getOwnerCollection(name))));
    });

    test.each(NON_OWNER_ROLES)('denies a delete by %s', async (role) => {
      const user = getUserByRole(shared, role);

      await expectDenied(deleteDoc(getDocumentAs(user, getOwnerCollection(name), 'any')));
    });
  }
);

test.each(SERVER_WRITTEN_COLLECTIONS)(
  'denies a user a write to their own %s',
  async (name) => {
    const id = createUniqueId();
    const ref = getDocumentAs(shared.owner, getOwnerCollection(name), id);

    await expectDenied(setDoc(ref, { id }));
    await expectDenied(deleteDoc(ref));
  }
);

describe.each([
  'handles',
  'users',
  'unknown',
  'users/{uid}/unknown',
  'projects/{projectId}/unknown',
])('%s, for which there is no rule', (pathTemplate) => {
  test.each(ROLES)('denies reads and writes by %s', async (role) => {
    const path = pathTemplate
      .replace('{uid}', shared.owner.id)
      .replace('{projectId}', shared.project.id);
    const id = createUniqueId();
    await setStoredDocument({ path }, { id });
    const ref = getDocumentAs(getUserByRole(shared, role), { path }, id);

    await expectDenied(getDoc(ref));
    await expectDenied(setDoc(ref, { id }));
    await expectDenied(deleteDoc(ref));
  });
});
