import {
  COLLECTIONS,
  deleteProjectCallable,
  restoreProjectCallable,
} from '@couplet/domain';

import { createFakeObjectStorage } from '../../dev/fakes/createFakeObjectStorage';
import {
  purgeExpiredProjects,
  purgeProject,
} from '../../functions/src/project/purgeProject';
import {
  callAs,
  createFolder,
  createLyrics,
  createSharedProject,
  expectRefusal,
  getStoredDocument,
  getTimeDaysAgo,
  listStoredDocuments,
  reloadProject,
} from '../support/functions';
import { inviteUser } from '../support/invitations';

const objectStorage = createFakeObjectStorage();

const VERSE = { kind: 'verse', lines: ['Salt on the window frame'] } as const;

describe('deleteProject', () => {
  test('records when and by whom the project was deleted', async () => {
    const { project, owner } = await createSharedProject();

    await callAs(owner, deleteProjectCallable, { projectId: project.id });

    expect(await reloadProject(project)).toEqual({
      ...project,
      deletedAt: expect.any(Number),
      deletedById: owner.id,
    });
  });

  test('keeps the first deletedAt when the request is repeated', async () => {
    const { project, owner } = await createSharedProject({
      deletedAt: getTimeDaysAgo(3),
    });

    await callAs(owner, deleteProjectCallable, { projectId: project.id });

    expect(await reloadProject(project)).toEqual(project);
  });
});

describe('restoreProject', () => {
  test('restores a project that was deleted 29 days ago', async () => {
    const { project, owner } = await createSharedProject({
      deletedAt: getTimeDaysAgo(29),
    });

    await callAs(owner, restoreProjectCallable, { projectId: project.id });

    expect(await reloadProject(project)).toMatchObject({
      deletedAt: null,
      deletedById: null,
    });
  });

  test('refuses a project that was deleted 30 days ago', async () => {
    const { project, owner } = await createSharedProject({
      deletedAt: getTimeDaysAgo(30),
    });

    await expectRefusal(
      callAs(owner, restoreProjectCallable, { projectId: project.id }),
      'retentionExpired'
    );
  });
});

describe.each([deleteProjectCallable, restoreProjectCallable])('$name', (callable) => {
  test.each([
    ['cowriter', 'notOwner'],
    ['stranger', 'notMember'],
  ] as const)('refuses a %s with %s', async (role, reason) => {
    const shared = await createSharedProject();

    await expectRefusal(
      callAs(shared[role], callable, { projectId: shared.project.id }),
      reason
    );
  });
});

describe('purgeExpiredProjects', () => {
  test('keeps a project that was deleted 29 days ago', async () => {
    const { project } = await createSharedProject({ deletedAt: getTimeDaysAgo(29) });

    await purgeExpiredProjects(objectStorage, Date.now());

    expect(await reloadProject(project)).toEqual(project);
  });

  test('removes a project that was deleted 31 days ago', async () => {
    const { project } = await createSharedProject({ deletedAt: getTimeDaysAgo(31) });

    await purgeExpiredProjects(objectStorage, Date.now());

    expect(await reloadProject(project)).toBeUndefined();
  });

  test('keeps a project that is not deleted, however old', async () => {
    const { project } = await createSharedProject({ updatedAt: getTimeDaysAgo(400) });

    await purgeExpiredProjects(objectStorage, Date.now());

    expect(await reloadProject(project)).toEqual(project);
  });
});

describe('purgeProject', () => {
  test('removes the subcollections', async () => {
    const { project } = await createSharedProject();
    await createLyrics(project.id, { id: project.ownerId }, [VERSE]);

    await purgeProject(objectStorage, project.id);

    expect(await listStoredDocuments(COLLECTIONS.members(project.id))).toEqual([]);
    expect(await listStoredDocuments(COLLECTIONS.sections(project.id))).toEqual([]);
    expect(await listStoredDocuments(COLLECTIONS.lines(project.id))).toEqual([]);
  });

  test('removes the invitations', async () => {
    const { project, stranger } = await createSharedProject();
    const invitation = await inviteUser(project, stranger);

    await purgeProject(objectStorage, project.id);

    expect(
      await getStoredDocument(COLLECTIONS.invitations, invitation.id)
    ).toBeUndefined();
  });

  test("removes a co-writer's catalog entry", async () => {
    const { project, cowriter } = await createSharedProject();
    await createFolder(cowriter, 'Demos', { projects: [project] });

    await purgeProject(objectStorage, project.id);

    expect(await listStoredDocuments(COLLECTIONS.catalogEntries(cowriter.id))).toEqual(
      []
    );
  });

  test('removes what was written after an earlier run', async () => {
    const { project } = await createSharedProject();
    await purgeProject(objectStorage, project.id);
    await createLyrics(project.id, { id: project.ownerId }, [VERSE]);

    await purgeProject(objectStorage, project.id);

    expect(await listStoredDocuments(COLLECTIONS.lines(project.id))).toEqual([]);
  });
});
