import {
  applyLyricEditsCallable,
  COLLECTIONS,
  LIMITS,
  type EditGroup,
  type LineEdit,
  type Project,
} from '@couplet/domain';
import { range } from 'es-toolkit';

import {
  callAs,
  createLyrics,
  createSharedProject,
  createUniqueId,
  expectRefusal,
  getStoredDocument,
  listStoredDocuments,
  type Caller,
} from '../support/functions';
import { readLyricSections } from '../../functions/src/lyrics';

/** A shared project with one verse by its owner. */
async function createSong({
  texts = ['Cold canal'],
  fields = {} as Partial<Project>,
} = {}) {
  const shared = await createSharedProject(fields);
  const projectId = shared.project.id;
  const { sections, lines } = await createLyrics(projectId, shared.owner, [
    { kind: 'verse', lines: texts },
  ]);
  const [sectionId, lineId] = [sections[0]!.id, lines[0]!.id];
  return {
    ...shared,
    projectId,
    sectionId,
    lineId,
    send: (caller: Caller | null, groups: EditGroup[], batchId = createUniqueId()) =>
      callAs(caller, applyLyricEditsCallable, {
        projectId,
        deviceId: 'phone',
        batchId,
        groups,
      }),
    buildEdit: (text: string, baseRev = 1): LineEdit => ({
      type: 'line',
      id: lineId,
      content: { text, isDeleted: false, baseRev },
    }),
    buildInsert: (text: string, position = 'a5'): LineEdit => ({
      type: 'line',
      id: createUniqueId(),
      content: { text, isDeleted: false, baseRev: 0 },
      placement: { sectionId, position },
    }),
    readTexts: async () =>
      (await readLyricSections(projectId)).map((section) =>
        section.lines.map(({ text }) => text)
      ),
  };
}

type Song = Awaited<ReturnType<typeof createSong>>;

test('stores an edit and returns the stored line', async () => {
  const { send, buildEdit, cowriter, projectId, lineId } = await createSong();

  const { lines } = await send(cowriter, [[buildEdit('Warm canal')]]);

  expect(lines).toMatchObject([
    { text: 'Warm canal', rev: 2, lastEditorId: cowriter.id },
  ]);
  expect(await getStoredDocument(COLLECTIONS.lines(projectId), lineId)).toEqual(lines[0]);
});

test('accepts exactly one of two concurrent edits of a line', async () => {
  const { send, buildEdit, owner, cowriter } = await createSong();

  const results = await Promise.all([
    send(owner, [[buildEdit('By the owner')]]),
    send(cowriter, [[buildEdit('By the co-writer')]]),
  ]);

  expect(results.flatMap(({ rejections }) => rejections).sort()).toEqual([
    null,
    'staleRev',
  ]);
});

test('a forged authorId has no effect', async () => {
  const { send, buildInsert, owner, cowriter } = await createSong();
  const forgery = {
    authorId: owner.id,
    lastEditorId: owner.id,
    contributorIds: [owner.id],
  };
  const edit = buildInsert('Forged');

  const { lines } = await send(cowriter, [
    [{ ...edit, ...forgery, placement: { ...edit.placement!, ...forgery } }],
    [{ type: 'line', id: edit.id, placement: { ...edit.placement!, ...forgery } }],
  ]);

  expect(lines).toMatchObject([
    { authorId: cowriter.id, lastEditorId: cowriter.id, contributorIds: [cowriter.id] },
  ]);
});

describe('receipts', () => {
  test('a repeated batch returns its first result and writes nothing', async () => {
    const { send, buildEdit, readTexts, owner, cowriter } = await createSong();
    const firstResult = await send(cowriter, [[buildEdit('First')]], 'batch');
    await send(owner, [[buildEdit('Second', 2)]]);

    expect(await send(cowriter, [[buildEdit('First')]], 'batch')).toEqual(firstResult);
    expect(await readTexts()).toEqual([['Second']]);
  });

  test('refuses a delayed copy of an earlier batch', async () => {
    const { send, buildEdit, cowriter } = await createSong();
    await send(cowriter, [[buildEdit('First')]], 'earlier');
    await send(cowriter, [[buildEdit('Second', 2)]]);

    await expectRefusal(
      send(cowriter, [[buildEdit('First')]], 'earlier'),
      'invalidRequest'
    );
  });
});

describe('access', () => {
  test('refuses a signed-out caller', async () => {
    const { send, buildEdit } = await createSong();

    await expectRefusal(send(null, [[buildEdit('Warm')]]), 'unauthenticated');
  });

  test('refuses a stranger', async () => {
    const { send, buildEdit, stranger } = await createSong();

    await expectRefusal(send(stranger, [[buildEdit('Warm')]]), 'notMember');
  });

  test('refuses a deleted project', async () => {
    const { send, buildEdit, owner } = await createSong({ fields: { deletedAt: 1 } });

    await expectRefusal(send(owner, [[buildEdit('Warm')]]), 'projectDeleted');
  });
});

test.each<[string, (song: Song) => unknown[]]>([
  ['a malformed position', (song) => [[song.buildInsert('New', 'zzz')]]],
  [
    'a line that is too long',
    (song) => [[song.buildInsert('a'.repeat(LIMITS.lineLength + 1))]],
  ],
  ['a line break', (song) => [[song.buildInsert('One\nTwo')]]],
  ['an id with a slash', (song) => [[{ ...song.buildInsert('New'), id: 'a/b/c' }]]],
  ['a pair of edits of one line', (song) => [[song.buildEdit('A'), song.buildEdit('B')]]],
  [
    'an unknown section kind',
    (song) => [[{ type: 'section', id: song.sectionId, kind: 'solo' }]],
  ],
  ['a null edit', (song) => [[null, song.buildEdit('A')]]],
  [
    'too many edits',
    (song) => range(LIMITS.editsPerBatch).map(() => [song.buildInsert('New')]),
  ],
])('refuses the whole batch for %s', async (_name, buildGroups) => {
  const song = await createSong();
  const groups = [[song.buildEdit('Valid')], ...buildGroups(song)] as EditGroup[];

  await expectRefusal(song.send(song.owner, groups), 'invalidRequest');
  expect(await song.readTexts()).toEqual([['Cold canal']]);
});

test('rejects the line after the last one that fits', async () => {
  const texts = range(LIMITS.lineCount - 1).map(String);
  const { send, buildInsert, owner } = await createSong({ texts });

  const { rejections } = await send(owner, [
    [buildInsert('Fits')],
    [buildInsert('Too many')],
  ]);

  expect(rejections).toEqual([null, 'lineCount']);
});

test("keeps a deleted section that holds a co-writer's new line", async () => {
  const { send, buildInsert, readTexts, owner, cowriter, lineId, sectionId } =
    await createSong();
  await send(cowriter, [[buildInsert('New')]]);

  await send(owner, [
    [
      {
        type: 'line',
        id: lineId,
        content: { text: 'Cold canal', isDeleted: true, baseRev: 1 },
      },
    ],
    [{ type: 'section', id: sectionId, isDeleted: true }],
  ]);

  expect(await readTexts()).toEqual([['New']]);
});

describe('line revisions', () => {
  test('bringing back a replaced wording credits its writer', async () => {
    const { send, buildEdit, owner, cowriter, projectId } = await createSong();
    await send(cowriter, [[buildEdit('Warm canal')]]);
    const [revision] = await listStoredDocuments(COLLECTIONS.lineRevisions(projectId));

    const { lines } = await send(cowriter, [
      [{ ...buildEdit('Cold canal', 2), revisionId: revision!.id }],
    ]);

    expect(lines[0]?.lastEditorId).toBe(owner.id);
  });

  test('stores a discarded copy under its caller', async () => {
    const { send, cowriter, projectId, lineId } = await createSong();

    await send(cowriter, [[{ type: 'revision', id: 'copy', lineId, text: 'Discarded' }]]);

    expect(await listStoredDocuments(COLLECTIONS.lineRevisions(projectId))).toMatchObject(
      [{ lineId, text: 'Discarded', editorId: cowriter.id, origin: 'conflict' }]
    );
  });
});

describe("the project's updatedAt", () => {
  async function readUpdatedAtAfterEdit(updatedAt: number) {
    const { send, buildEdit, owner, projectId } = await createSong({
      fields: { updatedAt },
    });
    await send(owner, [[buildEdit('Warm')]]);
    return (await getStoredDocument(COLLECTIONS.projects, projectId))?.updatedAt;
  }

  test('follows an edit', async () => {
    expect(await readUpdatedAtAfterEdit(1)).toBeGreaterThan(1);
  });

  test('is not rewritten while it is recent', async () => {
    const updatedAt = Date.now() + 60_000;

    expect(await readUpdatedAtAfterEdit(updatedAt)).toBe(updatedAt);
  });
});
