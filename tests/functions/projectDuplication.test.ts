import {
  COLLECTIONS,
  duplicateProjectCallable,
  LIMITS,
  type Profile,
  type Project,
} from '@couplet/domain';
import { range } from 'es-toolkit';

import {
  callAs,
  createLyrics,
  createSharedProject,
  createUniqueId,
  expectRefusal,
  listStoredDocuments,
  updateStoredDocument,
} from '../support/functions';

function duplicateAs(
  user: Profile,
  project: Project,
  duplicateId = createUniqueId()
): Promise<Project> {
  return callAs(user, duplicateProjectCallable, {
    projectId: project.id,
    duplicateId,
    title: 'Copy',
  });
}

test('makes the caller the owner and only member', async () => {
  const { project, cowriter } = await createSharedProject();

  const duplicate = await duplicateAs(cowriter, project);

  expect(duplicate).toMatchObject({ ownerId: cowriter.id, memberIds: [cowriter.id] });
  expect(await listStoredDocuments(COLLECTIONS.members(duplicate.id))).toMatchObject([
    { id: cowriter.id, role: 'owner' },
  ]);
});

test('keeps the details', async () => {
  const details = {
    musicalKey: { tonic: 'A', mode: 'minor' },
    bpm: 92,
    genre: 'pop',
  } as const;
  const { project, owner } = await createSharedProject(details);

  expect(await duplicateAs(owner, project)).toMatchObject({ ...details, title: 'Copy' });
});

test('keeps the credit of a writer who is not a member of the duplicate', async () => {
  const { project, owner, cowriter } = await createSharedProject();
  const text = 'Salt on the window frame';
  await createLyrics(project.id, cowriter, [{ kind: 'verse', lines: [text] }]);

  const duplicate = await duplicateAs(owner, project);

  expect(await listStoredDocuments(COLLECTIONS.lines(duplicate.id))).toMatchObject([
    { text, authorId: cowriter.id, contributorIds: [cowriter.id] },
  ]);
  expect(duplicate.participants[cowriter.id]?.displayName).toBe(cowriter.displayName);
});

test('omits deleted lines', async () => {
  const { project, owner } = await createSharedProject();
  const { lines } = await createLyrics(project.id, owner, [
    { kind: 'verse', lines: ['Cut'] },
  ]);
  await updateStoredDocument(COLLECTIONS.lines(project.id), lines[0]!.id, {
    deletedAt: Date.now(),
  });

  const duplicate = await duplicateAs(owner, project);

  expect(await listStoredDocuments(COLLECTIONS.lines(duplicate.id))).toEqual([]);
});

test('omits the split', async () => {
  const { project, owner } = await createSharedProject({ splitStatus: 'agreed' });

  expect(await duplicateAs(owner, project)).toMatchObject({ splitStatus: 'none' });
});

test('copies a project at the line limit', async () => {
  const { project, owner } = await createSharedProject();
  const lines = range(LIMITS.lineCount).map((index) => `Line ${index}`);
  await createLyrics(project.id, owner, [{ kind: 'verse', lines }]);

  const duplicate = await duplicateAs(owner, project);

  expect(await listStoredDocuments(COLLECTIONS.lines(duplicate.id))).toHaveLength(
    LIMITS.lineCount
  );
});

test('returns the first duplicate when the request is repeated', async () => {
  const { project, owner } = await createSharedProject();
  const firstDuplicate = await duplicateAs(owner, project);

  expect(await duplicateAs(owner, project, firstDuplicate.id)).toEqual(firstDuplicate);
});

test("refuses the id of another user's project", async () => {
  const { project, owner, cowriter } = await createSharedProject();
  const foreignProject = await duplicateAs(cowriter, project);

  await expectRefusal(duplicateAs(owner, project, foreignProject.id), 'projectIdTaken');
});

test('refuses a stranger', async () => {
  const { project, stranger } = await createSharedProject();

  await expectRefusal(duplicateAs(stranger, project), 'notMember');
});

test('refuses a deleted project', async () => {
  const { project, owner } = await createSharedProject({ deletedAt: Date.now() });

  await expectRefusal(duplicateAs(owner, project), 'projectDeleted');
});
