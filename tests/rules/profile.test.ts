import { COLLECTIONS, deleteAccountCallable } from '@couplet/domain';
import { deleteDoc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import {
  callAs,
  createAccount,
  createSharedProject,
  createUser,
  expectAllowed,
  expectDenied,
  getCollectionAs,
  getDocumentAs,
  type Caller,
  type SharedProject,
  type TestUser,
} from '../support/rules';

let shared: SharedProject;
let searchableUser: TestUser;

beforeAll(async () => {
  [shared, searchableUser] = await Promise.all([
    createSharedProject(),
    createUser({ searchable: true }),
  ]);
});

function getProfileAs(caller: Caller | null, { id }: Caller) {
  return getDocumentAs(caller, COLLECTIONS.profiles, id);
}

describe('reading a profile', () => {
  test('allows its owner', () =>
    expectAllowed(getDoc(getProfileAs(shared.owner, shared.owner))));

  test('allows a new account to see that it has none', async () => {
    const account = await createAccount();

    await expectAllowed(getDoc(getProfileAs(account, account)));
  });

  test('allows a stranger when it is searchable', () =>
    expectAllowed(getDoc(getProfileAs(shared.stranger, searchableUser))));

  test.each(['cowriter', 'stranger'] as const)('denies a %s when it is hidden', (role) =>
    expectDenied(getDoc(getProfileAs(shared[role], shared.owner)))
  );

  test('denies a signed-out client', () =>
    expectDenied(getDoc(getProfileAs(null, searchableUser))));
});

describe.each(['owner', 'cowriter', 'stranger', 'signed-out client'] as const)(
  'the %s',
  (role) => {
    const getCaller = () => (role === 'signed-out client' ? null : shared[role]);

    test('cannot update a profile', () =>
      expectDenied(
        updateDoc(getProfileAs(getCaller(), shared.owner), { handle: 'taken' })
      ));

    test('cannot delete a profile', () =>
      expectDenied(deleteDoc(getProfileAs(getCaller(), shared.owner))));

    test('cannot read a handle', () =>
      expectDenied(
        getDoc(getDocumentAs(getCaller(), COLLECTIONS.handles, shared.owner.handle))
      ));

    test('cannot reserve a handle', () =>
      expectDenied(
        setDoc(getDocumentAs(getCaller(), COLLECTIONS.handles, 'free'), {
          id: 'free',
          profileId: shared.owner.id,
        })
      ));
  }
);

describe('the still-valid token of a deleted account', () => {
  let deletedUser: TestUser;
  let projectId: string;

  beforeAll(async () => {
    const { project, owner } = await createSharedProject();
    await callAs(owner, deleteAccountCallable, {});
    deletedUser = owner;
    projectId = project.id;
  });

  test('cannot read its former project', () =>
    expectDenied(getDoc(getDocumentAs(deletedUser, COLLECTIONS.projects, projectId))));

  test('cannot read the lines of its former project', () =>
    expectDenied(getDocs(getCollectionAs(deletedUser, COLLECTIONS.lines(projectId)))));

  test('cannot read a searchable profile', () =>
    expectDenied(getDoc(getProfileAs(deletedUser, searchableUser))));

  test('cannot write under its own uid', () =>
    expectDenied(
      setDoc(
        getDocumentAs(
          deletedUser,
          COLLECTIONS.blockedProfiles(deletedUser.id),
          searchableUser.id
        ),
        {
          id: searchableUser.id,
          displayName: searchableUser.displayName,
          createdAt: Date.now(),
        }
      )
    ));
});
