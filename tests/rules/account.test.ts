import { COLLECTIONS, deleteAccountCallable } from '@couplet/domain';
import { getDoc, getDocs, setDoc } from 'firebase/firestore';

import {
  callAs,
  createSharedProject,
  createUser,
  expectDenied,
  getCollectionAs,
  getDocumentAs,
  getUserByRole,
  ROLES,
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

describe.each(ROLES)('handles, as %s', (role) => {
  const getCaller = () => getUserByRole(shared, role);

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
});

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
    expectDenied(
      getDoc(getDocumentAs(deletedUser, COLLECTIONS.profiles, searchableUser.id))
    ));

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
