import {
  applyLyricEditsCallable,
  COLLECTIONS,
  LIMITS,
  restoreVersionCallable,
  saveVersionCallable,
  type LineEdit,
} from '@couplet/domain';

import { readLyricSections } from '../../functions/src/lyrics';
import {
  callAs,
  createLyrics,
  createSharedProject,
  createUniqueId,
  expectRefusal,
  getStoredDocument,
  listStoredDocuments,
  type TestUser,
} from '../support/functions';

async function createSongWithVersion(texts = ['Kettle on', 'Radio low']) {
  const shared = await createSharedProject();
  const projectId = shared.project.id;
  const { lines } = await createLyrics(projectId, shared.owner, [
    { kind: 'verse', lines: texts },
  ]);
  const versionId = createUniqueId();
  await callAs(shared.owner, saveVersionCallable, {
    projectId,
    versionId,
    name: 'First draft',
  });

  const editLine = (user: TestUser, edit: Omit<LineEdit, 'type'>) =>
    callAs(user, applyLyricEditsCallable, {
      projectId,
      deviceId: 'device',
      batchId: createUniqueId(),
      groups: [[{ type: 'line', ...edit }]],
    });
  return {
    ...shared,
    projectId,
    versionId,
    lines,
    editLine,
    rewriteLine: (user: TestUser, index: number, text: string, baseRev = 1) =>
      editLine(user, {
        id: lines[index].id,
        content: { text, isDeleted: false, baseRev },
      }),
    restore: (user: TestUser, backupVersionId = createUniqueId()) =>
      callAs(user, restoreVersionCallable, { projectId, versionId, backupVersionId }),
    readTexts: async () =>
      (await readLyricSections(projectId)).flatMap((section) =>
        section.lines.map(({ text }) => text)
      ),
  };
}

describe('saveVersion', () => {
  test('stores the lyrics with their authors', async () => {
    const { projectId, versionId, lines } = await createSongWithVersion();

    const snapshot = await getStoredDocument(
      COLLECTIONS.versionSnapshots(projectId),
      versionId
    );

    expect(snapshot?.lines).toEqual(expect.arrayContaining(lines));
  });

  test('saves one version when the request is repeated', async () => {
    const { owner, projectId, versionId } = await createSongWithVersion();

    await callAs(owner, saveVersionCallable, {
      projectId,
      versionId,
      name: 'First draft',
    });

    expect(await listStoredDocuments(COLLECTIONS.versions(projectId))).toHaveLength(1);
  });

  test('stores the largest song in three-byte characters', async () => {
    const texts = Array(LIMITS.lineCount).fill('달'.repeat(LIMITS.lineLength));

    const { projectId, versionId } = await createSongWithVersion(texts);

    expect(
      await getStoredDocument(COLLECTIONS.versions(projectId), versionId)
    ).toMatchObject({
      lineCount: LIMITS.lineCount,
    });
  });

  test('refuses a stranger', async () => {
    const { stranger, projectId } = await createSongWithVersion();
    const request = { projectId, versionId: createUniqueId(), name: 'Taken' };

    await expectRefusal(callAs(stranger, saveVersionCallable, request), 'notMember');
  });

  test('refuses a blank name', async () => {
    const { owner, projectId } = await createSongWithVersion();
    const request = { projectId, versionId: createUniqueId(), name: '  ' };

    await expectRefusal(callAs(owner, saveVersionCallable, request), 'invalidRequest');
  });
});

describe('restoreVersion', () => {
  test('restores the text and credit of a rewritten line with a higher rev', async () => {
    const { owner, cowriter, projectId, lines, rewriteLine, restore } =
      await createSongWithVersion();
    await rewriteLine(cowriter, 0, 'Kettle off');

    await restore(cowriter);

    expect(
      await getStoredDocument(COLLECTIONS.lines(projectId), lines[0].id)
    ).toMatchObject({
      text: 'Kettle on',
      authorId: owner.id,
      lastEditorId: owner.id,
      rev: 3,
    });
  });

  test('restores a deleted line and deletes an added one', async () => {
    const { owner, lines, editLine, restore, readTexts } = await createSongWithVersion();
    const [{ id, text, sectionId, position }] = lines;
    await editLine(owner, { id, content: { text, isDeleted: true, baseRev: 1 } });
    await editLine(owner, {
      id: createUniqueId(),
      content: { text: 'Toast burnt', isDeleted: false, baseRev: 0 },
      placement: { sectionId, position },
    });
    expect(await readTexts()).toEqual(['Toast burnt', 'Radio low']);

    await restore(owner);

    expect(await readTexts()).toEqual(['Kettle on', 'Radio low']);
  });

  test('first saves the present lyrics as a version', async () => {
    const { owner, projectId, rewriteLine, restore } = await createSongWithVersion();
    await rewriteLine(owner, 0, 'Kettle off');

    const backup = await restore(owner);

    const snapshot = await getStoredDocument(
      COLLECTIONS.versionSnapshots(projectId),
      backup.id
    );
    expect(snapshot?.lines.map(({ text }) => text)).toContain('Kettle off');
  });

  test('changes nothing when the request is repeated', async () => {
    const { owner, rewriteLine, restore, readTexts } = await createSongWithVersion();
    const backup = await restore(owner);
    await rewriteLine(owner, 0, 'Kettle off');

    await restore(owner, backup.id);

    expect(await readTexts()).toEqual(['Kettle off', 'Radio low']);
  });

  test("accepts a co-writer's in-flight edit of a line that the restore left alone", async () => {
    const { owner, cowriter, rewriteLine, restore, readTexts } =
      await createSongWithVersion();
    await rewriteLine(owner, 0, 'Kettle off');
    await restore(owner);

    await rewriteLine(cowriter, 1, 'Radio loud');

    expect(await readTexts()).toEqual(['Kettle on', 'Radio loud']);
  });

  test("does not let a co-writer's in-flight edit overwrite a restored line", async () => {
    const { owner, cowriter, rewriteLine, restore, readTexts } =
      await createSongWithVersion();
    await rewriteLine(cowriter, 0, 'Kettle off');
    await restore(owner);

    await rewriteLine(cowriter, 0, 'Kettle off again', 2);

    expect(await readTexts()).toEqual(['Kettle on', 'Radio low']);
  });

  test('refuses a stranger', async () => {
    const { stranger, restore } = await createSongWithVersion();

    await expectRefusal(restore(stranger), 'notMember');
  });
});
