import {
  COLLECTIONS,
  createProjectCallable,
  deleteAccountCallable,
  leaveProjectCallable,
  saveProfileCallable,
} from '@couplet/domain';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { hasAuthUser } from '../../functions/src/profile';
import {
  callAs,
  createProject,
  createSharedProject,
  createUniqueId,
  createUser,
  expectRefusal,
  getStoredDocument,
  listStoredDocuments,
  reloadProject,
  setStoredDocument,
  type Caller,
} from '../support/functions';
import { inviteUser } from '../support/invitations';

function deleteAccount(caller: Caller | null): Promise<null> {
  return callAs(caller, deleteAccountCallable, {});
}

afterEach(() => jest.restoreAllMocks());

describe('the account', () => {
  test('loses its profile, handle, private data and Auth user', async () => {
    const user = await createUser();
    const privateNotes = { path: `users/${user.id}/privateNotes` };
    await setStoredDocument(privateNotes, { id: 'note' });

    await deleteAccount(user);

    expect(await getStoredDocument(COLLECTIONS.profiles, user.id)).toBeUndefined();
    expect(await getStoredDocument(COLLECTIONS.handles, user.handle)).toBeUndefined();
    expect(await listStoredDocuments(privateNotes)).toEqual([]);
    expect(await hasAuthUser(user.id)).toBe(false);
  });

  test.each(['owner', 'stranger'] as const)(
    'of the %s takes its invitation with it',
    async (role) => {
      const shared = await createSharedProject();
      const { id } = await inviteUser(shared.project, shared.stranger);

      await deleteAccount(shared[role]);

      expect(await getStoredDocument(COLLECTIONS.invitations, id)).toBeUndefined();
    }
  );

  test('is untouched when the sign-in is older than five minutes', async () => {
    const user = await createUser();
    const claims = { auth_time: Math.floor(Date.now() / 1000) - 6 * 60 };

    await expectRefusal(deleteAccount({ id: user.id, claims }), 'recentSignInRequired');

    expect(await getStoredDocument(COLLECTIONS.profiles, user.id)).toBeDefined();
  });

  test('cannot be deleted by a signed-out caller', () =>
    expectRefusal(deleteAccount(null), 'unauthenticated'));
});

describe('its projects', () => {
  test('a shared project passes to the longest-standing co-writer', async () => {
    const [owner, first, second] = await Promise.all([
      createUser(),
      createUser(),
      createUser(),
    ]);
    const project = await createProject(owner, { cowriters: [first, second] });

    await deleteAccount(owner);

    expect(await reloadProject(project)).toMatchObject({
      ownerId: first.id,
      memberIds: [first.id, second.id],
    });
    const members = await listStoredDocuments(COLLECTIONS.members(project.id));
    expect(Object.fromEntries(members.map(({ id, role }) => [id, role]))).toEqual({
      [first.id]: 'owner',
      [second.id]: 'cowriter',
    });
  });

  test('a solo project is purged', async () => {
    const owner = await createUser();
    const project = await createProject(owner);

    await deleteAccount(owner);

    expect(await reloadProject(project)).toBeUndefined();
    expect(await listStoredDocuments(COLLECTIONS.members(project.id))).toEqual([]);
  });

  test('a project of another owner keeps no trace of the name', async () => {
    const { project, owner, cowriter } = await createSharedProject();

    await deleteAccount(cowriter);

    const stored = await reloadProject(project);
    expect(stored).toMatchObject({
      ownerId: owner.id,
      memberIds: [owner.id],
      participantIds: [owner.id],
    });
    expect(JSON.stringify(stored)).not.toContain(cowriter.displayName);
  });

  test('a project that the user left earlier loses the participant too', async () => {
    const { project, cowriter } = await createSharedProject();
    await callAs(cowriter, leaveProjectCallable, { projectId: project.id });

    await deleteAccount(cowriter);

    expect((await reloadProject(project))?.participants).not.toHaveProperty(cowriter.id);
  });
});

describe('an interrupted deletion', () => {
  test('keeps the Auth user, so that the user can sign in and repeat it', async () => {
    const user = await createUser();
    jest
      .spyOn(getFirestore(), 'recursiveDelete')
      .mockRejectedValueOnce(new Error('unavailable'));

    await expect(deleteAccount(user)).rejects.toThrow('unavailable');

    expect(await hasAuthUser(user.id)).toBe(true);
  });

  test.each([
    ['the purge of a project', () => jest.spyOn(getFirestore(), 'recursiveDelete')],
    ['the deletion of the Auth user', () => jest.spyOn(getAuth(), 'deleteUser')],
  ])('completes when it is run again after failing in %s', async (_step, spyOnStep) => {
    const { project, owner, cowriter } = await createSharedProject();
    const soloProject = await createProject(owner);
    spyOnStep().mockRejectedValueOnce(new Error('unavailable'));
    await expect(deleteAccount(owner)).rejects.toThrow('unavailable');

    await deleteAccount(owner);

    expect(await reloadProject(project)).toMatchObject({
      ownerId: cowriter.id,
      participantIds: [cowriter.id],
    });
    expect(await reloadProject(soloProject)).toBeUndefined();
    expect(await hasAuthUser(owner.id)).toBe(false);
  });

  test('reports success again when only the response was lost', async () => {
    const user = await createUser();
    await deleteAccount(user);

    await expect(
      deleteAccount({ id: user.id, claims: { auth_time: 0 } })
    ).resolves.toBeNull();
  });
});

describe('the still-valid token of a deleted account', () => {
  test('cannot create a project', async () => {
    const user = await createUser();
    await deleteAccount(user);

    await expectRefusal(
      callAs(user, createProjectCallable, {
        projectId: createUniqueId(),
        title: 'Encore',
      }),
      'profileRequired'
    );
  });

  test('cannot create a new profile', async () => {
    const user = await createUser();
    await deleteAccount(user);

    await expectRefusal(callAs(user, saveProfileCallable, user), 'accountDeleted');
  });
});
