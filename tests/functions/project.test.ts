import {
  COLLECTIONS,
  createProjectCallable,
  LIMITS,
  updateProjectDetailsCallable,
} from '@couplet/domain';

import {
  callAs,
  createAccount,
  createSharedProject,
  createUniqueId,
  createUser,
  expectRefusal,
  getStoredDocument,
  listStoredDocuments,
} from '../support/functions';

describe('createProject', () => {
  test('stores the project with the caller as its owner and only member', async () => {
    const user = await createUser();
    const projectId = createUniqueId();

    await callAs(user, createProjectCallable, { projectId, title: '  Low Tide ' });

    expect(await getStoredDocument(COLLECTIONS.projects, projectId)).toMatchObject({
      title: 'Low Tide',
      ownerId: user.id,
      memberIds: [user.id],
    });
    expect(await listStoredDocuments(COLLECTIONS.members(projectId))).toMatchObject([
      { id: user.id, role: 'owner' },
    ]);
  });

  test('returns the first project when the request is repeated', async () => {
    const user = await createUser();
    const request = { projectId: createUniqueId(), title: 'Low Tide' };
    const firstProject = await callAs(user, createProjectCallable, request);

    expect(await callAs(user, createProjectCallable, request)).toEqual(firstProject);
  });

  test('ignores an ownerId in the request', async () => {
    const user = await createUser();
    const request = { projectId: createUniqueId(), title: 'Low Tide', ownerId: 'forged' };

    const project = await callAs(user, createProjectCallable, request);

    expect(project.ownerId).toBe(user.id);
  });

  test("refuses the id of another user's project and leaves it unchanged", async () => {
    const { project, stranger } = await createSharedProject();

    await expectRefusal(
      callAs(stranger, createProjectCallable, { projectId: project.id, title: 'Mine' }),
      'projectIdTaken'
    );

    expect(await getStoredDocument(COLLECTIONS.projects, project.id)).toEqual(project);
  });

  test.each([
    ['a blank title', '   '],
    ['a title over the limit', 'a'.repeat(LIMITS.titleLength + 1)],
  ])('refuses %s and stores nothing', async (_description, title) => {
    const projectId = createUniqueId();

    await expectRefusal(
      callAs(await createUser(), createProjectCallable, { projectId, title }),
      'invalidRequest'
    );

    expect(await getStoredDocument(COLLECTIONS.projects, projectId)).toBeUndefined();
  });

  test('refuses a projectId that addresses another path', async () => {
    const request = { projectId: `${createUniqueId()}/members/x`, title: 'Low Tide' };

    await expectRefusal(
      callAs(await createUser(), createProjectCallable, request),
      'invalidRequest'
    );
  });

  test('refuses a signed-out caller', async () => {
    const request = { projectId: createUniqueId(), title: 'Low Tide' };

    await expectRefusal(callAs(null, createProjectCallable, request), 'unauthenticated');
  });

  test('refuses a caller without a profile', async () => {
    const request = { projectId: createUniqueId(), title: 'Low Tide' };

    await expectRefusal(
      callAs(await createAccount(), createProjectCallable, request),
      'profileRequired'
    );
  });
});

describe('updateProjectDetails', () => {
  test('applies concurrent changes of two members to different fields', async () => {
    const { project, owner, cowriter } = await createSharedProject();
    const projectId = project.id;

    await Promise.all([
      callAs(owner, updateProjectDetailsCallable, { projectId, changes: { bpm: 92 } }),
      callAs(cowriter, updateProjectDetailsCallable, {
        projectId,
        changes: { genre: 'folk' },
      }),
    ]);

    expect(await getStoredDocument(COLLECTIONS.projects, projectId)).toMatchObject({
      title: project.title,
      bpm: 92,
      genre: 'folk',
    });
  });

  test('clears a field that is set to null', async () => {
    const { project, owner } = await createSharedProject({ bpm: 120 });

    await callAs(owner, updateProjectDetailsCallable, {
      projectId: project.id,
      changes: { bpm: null },
    });

    expect(await getStoredDocument(COLLECTIONS.projects, project.id)).toMatchObject({
      bpm: null,
    });
  });

  test('ignores ownerId and memberIds among the changes', async () => {
    const { project, cowriter } = await createSharedProject();
    const changes = { bpm: 92, ownerId: cowriter.id, memberIds: [cowriter.id] };

    await callAs(cowriter, updateProjectDetailsCallable, {
      projectId: project.id,
      changes,
    });

    expect(await getStoredDocument(COLLECTIONS.projects, project.id)).toMatchObject({
      ownerId: project.ownerId,
      memberIds: project.memberIds,
    });
  });

  test.each([
    { title: '  ' },
    { bpm: LIMITS.minBpm - 1 },
    { bpm: LIMITS.maxBpm + 1 },
    { bpm: 92.5 },
  ])('refuses %j and leaves the project unchanged', async (changes) => {
    const { project, owner } = await createSharedProject();

    await expectRefusal(
      callAs(owner, updateProjectDetailsCallable, { projectId: project.id, changes }),
      'invalidRequest'
    );

    expect(await getStoredDocument(COLLECTIONS.projects, project.id)).toEqual(project);
  });

  test('refuses a stranger', async () => {
    const { project, stranger } = await createSharedProject();
    const request = { projectId: project.id, changes: { bpm: 92 } };

    await expectRefusal(
      callAs(stranger, updateProjectDetailsCallable, request),
      'notMember'
    );
  });

  test('gives a missing project the same refusal as a foreign one', async () => {
    const request = { projectId: createUniqueId(), changes: { bpm: 92 } };

    await expectRefusal(
      callAs(await createUser(), updateProjectDetailsCallable, request),
      'notMember'
    );
  });

  test('refuses a deleted project', async () => {
    const { project, owner } = await createSharedProject({ deletedAt: Date.now() });
    const request = { projectId: project.id, changes: { bpm: 92 } };

    await expectRefusal(
      callAs(owner, updateProjectDetailsCallable, request),
      'projectDeleted'
    );
  });
});
