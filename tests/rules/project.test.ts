import { COLLECTIONS, LIMITS } from '@couplet/domain';
import {
  arrayUnion,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  createProject,
  createSharedProject,
  createUniqueId,
  createUser,
  expectAllowed,
  expectDenied,
  getCollectionAs,
  getDocumentAs,
  getUserByRole,
  ROLES,
  setStoredDocument,
  type SharedProject,
  type TestUser,
} from '../support/rules';

const MEMBER_ROLES = ['owner', 'cowriter'] as const;
const OUTSIDER_ROLES = ['stranger', 'signedOut'] as const;
const SERVER_WRITTEN_COLLECTIONS = [
  'members',
  'sections',
  'lines',
  'lineRevisions',
  'versions',
  'versionSnapshots',
  'splitProposals',
  'moodItems',
  'mediaAssets',
];

let shared: SharedProject;

beforeAll(async () => {
  shared = await createSharedProject();
});

function getSubcollection(name: string): { path: string } {
  return { path: `projects/${shared.project.id}/${name}` };
}

describe('projects/{projectId}', () => {
  const getProjectAs = (user: TestUser | null) =>
    getDocumentAs(user, COLLECTIONS.projects, shared.project.id);
  const listProjects = (user: TestUser | null, memberId: string) =>
    getDocs(
      query(
        getCollectionAs(user, COLLECTIONS.projects),
        where('memberIds', 'array-contains', memberId)
      )
    );

  test.each(MEMBER_ROLES)('allows a read by %s', async (role) => {
    await expectAllowed(getDoc(getProjectAs(getUserByRole(shared, role))));
  });

  test.each(OUTSIDER_ROLES)('denies a read by %s', async (role) => {
    await expectDenied(getDoc(getProjectAs(getUserByRole(shared, role))));
  });

  test("allows a query for the user's own projects", async () => {
    await expectAllowed(listProjects(shared.cowriter, shared.cowriter.id));
  });

  test("denies a query for another user's projects", async () => {
    await expectDenied(listProjects(shared.stranger, shared.owner.id));
  });

  test.each(ROLES)('denies a create by %s', async (role) => {
    const id = createUniqueId();
    const ref = getDocumentAs(getUserByRole(shared, role), COLLECTIONS.projects, id);

    await expectDenied(setDoc(ref, { ...shared.project, id }));
  });

  test.each(ROLES)('denies an update by %s', async (role) => {
    await expectDenied(
      updateDoc(getProjectAs(getUserByRole(shared, role)), { title: 'Renamed' })
    );
  });

  test.each(ROLES)('denies a delete by %s', async (role) => {
    await expectDenied(deleteDoc(getProjectAs(getUserByRole(shared, role))));
  });

  test("denies a non-owner's soft delete", async () => {
    await expectDenied(
      updateDoc(getProjectAs(shared.cowriter), { deletedAt: Date.now() })
    );
  });
});

describe.each([...SERVER_WRITTEN_COLLECTIONS, 'presence'])('reads of %s', (name) => {
  test.each(MEMBER_ROLES)('are allowed for %s', async (role) => {
    await expectAllowed(
      getDocs(getCollectionAs(getUserByRole(shared, role), getSubcollection(name)))
    );
  });

  test.each(OUTSIDER_ROLES)('are denied for %s', async (role) => {
    await expectDenied(
      getDocs(getCollectionAs(getUserByRole(shared, role), getSubcollection(name)))
    );
  });
});

describe.each(SERVER_WRITTEN_COLLECTIONS)('writes to %s', (name) => {
  test.each(ROLES)('are denied for %s', async (role) => {
    const collection = getSubcollection(name);
    const [storedId, newId] = [createUniqueId(), createUniqueId()];
    await setStoredDocument(collection, { id: storedId });
    const storedRef = getDocumentAs(getUserByRole(shared, role), collection, storedId);

    await expectDenied(
      setDoc(getDocumentAs(getUserByRole(shared, role), collection, newId), { id: newId })
    );
    await expectDenied(updateDoc(storedRef, { text: 'Changed' }));
    await expectDenied(deleteDoc(storedRef));
  });
});

describe('membership', () => {
  test('denies a co-writer a change of their own role', async () => {
    const { project, cowriter } = shared;
    const ref = getDocumentAs(cowriter, COLLECTIONS.members(project.id), cowriter.id);

    await expectDenied(updateDoc(ref, { role: 'owner' }));
  });

  test('denies a stranger their own member document', async () => {
    const { project, stranger } = shared;
    const ref = getDocumentAs(stranger, COLLECTIONS.members(project.id), stranger.id);

    await expectDenied(setDoc(ref, { id: stranger.id, role: 'cowriter', joinedAt: 1 }));
  });

  test('denies the owner an eleventh member', async () => {
    const { owner, stranger } = shared;
    const cowriters = await Promise.all(
      Array.from({ length: LIMITS.memberCount - 1 }, () => createUser())
    );
    const project = await createProject(owner, { cowriters });
    const memberRef = getDocumentAs(owner, COLLECTIONS.members(project.id), stranger.id);
    const projectRef = getDocumentAs(owner, COLLECTIONS.projects, project.id);

    await expectDenied(
      setDoc(memberRef, { id: stranger.id, role: 'cowriter', joinedAt: 1 })
    );
    await expectDenied(updateDoc(projectRef, { memberIds: arrayUnion(stranger.id) }));
  });
});
