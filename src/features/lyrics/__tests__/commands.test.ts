import { LIMITS, parseLyrics } from '@couplet/domain';
import { range } from 'es-toolkit';

import * as commands from '../commands';
import { createSong, typeText } from './support';

const listKinds = (lyrics: Parameters<typeof commands.getOutline>[0]) =>
  commands.getOutline(lyrics).map(({ kind }) => kind);

describe('typing', () => {
  test('Return splits the line and puts the caret at the start of the new one', () => {
    const { ana } = createSong([['cold canal']]);

    const result = typeText(ana, 'l0', 'cold \ncanal');

    const newLineId = commands.getOutline(ana.lyrics)[0]?.lineIds[1];
    expect(ana.readTexts()).toEqual([['cold ', 'canal']]);
    expect(result).toEqual({
      status: 'applied',
      caret: { lineId: newLineId, offset: 0 },
    });
  });

  test('Return at the start of a line leaves that line as it is', async () => {
    const { ana, server } = createSong([['cold canal']]);

    typeText(ana, 'l0', '\ncold canal');
    await ana.sync();

    expect(server.readTexts()).toEqual([['', 'cold canal']]);
    expect(server.lineById.get('l0')?.rev).toBe(1);
  });

  test("a line begun with Return after a co-writer's line belongs to its typist", async () => {
    const { ana, server } = createSong([['cold canal']]);

    typeText(ana, 'l0', 'cold canal\nmy own');
    await ana.sync();

    expect(server.readSections()[0]?.lines.map(({ authorId }) => authorId)).toEqual([
      'author',
      'ana',
    ]);
  });

  test('text past the length limit wraps at a word boundary', () => {
    const { ana } = createSong([['']]);
    const fullLine = 'la '.repeat(99).trim();

    const result = typeText(ana, 'l0', `${fullLine} overflow`);

    expect(ana.readTexts()).toEqual([[fullLine, 'overflow']]);
    expect(result).toMatchObject({ didWrap: true, caret: { offset: 8 } });
  });

  test('a keystroke keeps the outline and every other line identical', () => {
    const { ana } = createSong([['one', 'two', 'three']]);
    typeText(ana, 'l1', 'two!');
    const select = () => [
      commands.getOutline(ana.lyrics),
      ana.lyrics.getLine('l1'),
      ana.lyrics.getLine('l2'),
    ];
    const before = select();

    typeText(ana, 'l0', 'one!');

    select().forEach((value, index) => expect(value).toBe(before[index]));
  });

  test('a keystroke persists the queue and not the song', () => {
    const { ana } = createSong([['one']]);
    ana.storage.writtenKeys = [];

    typeText(ana, 'l0', 'one!');

    expect(ana.storage.writtenKeys).toEqual([
      'mutations/pending/1',
      'lyrics/outbox/project',
    ]);
  });
});

describe('lines', () => {
  test('Backspace merges and puts the caret at the join', () => {
    const { ana } = createSong([['cold ', 'canal']]);

    const result = commands.mergeWithPreviousLine(ana.lyrics, 'l1');

    expect(ana.readTexts()).toEqual([['cold canal']]);
    expect(result).toMatchObject({ caret: { lineId: 'l0', offset: 5 } });
  });

  test('a merge past the length limit names the limit', () => {
    const { ana } = createSong([['a'.repeat(200), 'b'.repeat(200)]]);

    expect(commands.mergeWithPreviousLine(ana.lyrics, 'l1')).toEqual({
      status: 'limitExceeded',
      limit: 'lineLength',
    });
  });

  test.each([
    ['l1', 'up', [['b', 'a'], ['c']]],
    ['l0', 'down', [['b', 'a'], ['c']]],
    ['l1', 'down', [['a'], ['b', 'c']]],
    ['l2', 'up', [['a', 'b', 'c'], []]],
    ['l0', 'up', [['a', 'b'], ['c']]],
  ] as const)('moves %s %s', (lineId, direction, expected) => {
    const { ana } = createSong([['a', 'b'], ['c']]);

    commands.moveLine(ana.lyrics, lineId, direction);

    expect(ana.readTexts()).toEqual(expected);
  });

  test('restoring a line of a deleted section restores the section', async () => {
    const { ana, ben, server } = createSong([['a', 'b']]);
    commands.deleteSection(ana.lyrics, 's0');
    await ana.sync();
    ben.receiveSnapshot();

    commands.restoreDeletedLine(ben.lyrics, 'l1');
    await ben.sync();

    expect(server.readSections()).toMatchObject([
      { lines: [{ text: 'b', lastEditorId: 'author' }] },
    ]);
  });

  test('an earlier wording comes back with its credit', async () => {
    const { ana, ben, server } = createSong([['cold canal']]);
    typeText(ana, 'l0', 'warm canal');
    await ana.sync();
    ben.receiveSnapshot();

    commands.restoreLineRevision(ben.lyrics, server.revisions[0]!);
    await ben.sync();

    expect(server.lineById.get('l0')).toMatchObject({
      text: 'cold canal',
      lastEditorId: 'author',
      contributorIds: ['author', 'ana'],
    });
  });
});

describe('sections', () => {
  test("a duplicate follows its section and keeps the lines' credit", async () => {
    const { ana, server } = createSong([['a'], ['b']]);

    commands.duplicateSection(ana.lyrics, 's0');
    await ana.sync();

    expect(server.readTexts()).toEqual([['a'], ['a'], ['b']]);
    expect(server.readSections()[1]?.lines[0]?.contributorIds).toEqual(['author']);
  });

  test('moves a section down', () => {
    const { ana } = createSong([['a'], ['b'], ['c']]);

    commands.moveSection(ana.lyrics, 's0', 'down');

    expect(ana.readTexts()).toEqual([['b'], ['a'], ['c']]);
  });
});

describe('paste', () => {
  const CHORUS = { kind: 'chorus' as const, lines: ['x', 'y'], hasHeading: true };

  test('lines without a heading replace the selection', () => {
    const { ana } = createSong([['one two three']]);

    commands.pasteSections(ana.lyrics, { lineId: 'l0', start: 4, end: 7 }, [
      { kind: 'verse', lines: ['x', 'y'], hasHeading: false },
    ]);

    expect(ana.readTexts()).toEqual([['one x', 'y three']]);
  });

  test('a heading starts a section after the one with the caret', () => {
    const { ana } = createSong([['a'], ['b']]);

    commands.pasteSections(ana.lyrics, { lineId: 'l0', start: 1, end: 1 }, [CHORUS]);

    expect(ana.readTexts()).toEqual([['a'], ['x', 'y'], ['b']]);
  });

  test('a heading takes over a blank section', () => {
    const { ana } = createSong([['']]);

    commands.pasteSections(ana.lyrics, { lineId: 'l0', start: 0, end: 0 }, [CHORUS]);

    expect([listKinds(ana.lyrics), ana.readTexts()]).toEqual([['chorus'], [['x', 'y']]]);
  });

  test.each([
    ['at the end of the song', null],
    ['into a line', { lineId: 'l0', start: 0, end: 0 }],
  ])('reports a long line that wraps when pasted %s', (_, selection) => {
    const { ana } = createSong([['']]);
    const sections = parseLyrics(`Gulls\n${'harbour '.repeat(50)}`);

    const result = commands.pasteSections(ana.lyrics, selection, sections);

    expect(result).toMatchObject({ status: 'applied', didWrap: true });
  });

  test('a title takes over a blank section', () => {
    const { ana } = createSong([['']]);

    commands.pasteSections(ana.lyrics, { lineId: 'l0', start: 0, end: 0 }, [
      { kind: 'other', lines: ['Low Tide'], hasHeading: false },
      CHORUS,
    ]);

    expect(listKinds(ana.lyrics)).toEqual(['other', 'chorus']);
  });

  test('a stanza without a heading keeps the kind that the writer chose', () => {
    const { ana } = createSong([['']]);
    commands.setSectionKind(ana.lyrics, 's0', 'bridge');

    commands.pasteSections(ana.lyrics, { lineId: 'l0', start: 0, end: 0 }, [
      { kind: 'other', lines: ['Low Tide'], hasHeading: false },
      CHORUS,
    ]);

    expect(listKinds(ana.lyrics)).toEqual(['bridge', 'chorus']);
  });

  test('is one undo step', () => {
    const { ana } = createSong([['']]);
    commands.pasteSections(ana.lyrics, { lineId: 'l0', start: 0, end: 0 }, [
      CHORUS,
      CHORUS,
    ]);

    commands.undoEdit(ana.lyrics);

    expect([listKinds(ana.lyrics), ana.readTexts()]).toEqual([['verse'], [['']]]);
  });

  test.each([
    ['lineCount', [{ ...CHORUS, lines: range(LIMITS.lineCount).map(String) }]],
    ['sectionCount', range(LIMITS.sectionCount).map(() => CHORUS)],
  ])('applies nothing past the %s limit', (limit, sections) => {
    const { ana } = createSong([['a']]);

    expect(commands.pasteSections(ana.lyrics, null, sections)).toEqual({
      status: 'limitExceeded',
      limit,
    });
    expect(ana.readTexts()).toEqual([['a']]);
  });
});

describe('undo', () => {
  test('reverts a run of keystrokes at once, and redo repeats it', () => {
    const { ana } = createSong([['a']]);
    ['ab', 'abc'].forEach((text) => typeText(ana, 'l0', text));

    commands.undoEdit(ana.lyrics);
    expect(ana.readTexts()).toEqual([['a']]);

    commands.redoEdit(ana.lyrics);
    expect(ana.readTexts()).toEqual([['abc']]);
  });

  test("leaves a co-writer's later change alone", async () => {
    const { ana, ben } = createSong([['a']]);
    typeText(ana, 'l0', 'by ana');
    await ana.sync();
    ben.receiveSnapshot();
    typeText(ben, 'l0', 'by ben');
    await ben.sync();
    ana.receiveSnapshot();

    expect(commands.undoEdit(ana.lyrics)).toEqual({ status: 'unchanged' });
    expect(ana.readTexts()).toEqual([['by ben']]);
  });

  test('keeps an added section in which a co-writer has written', async () => {
    const { ana, ben } = createSong([]);
    commands.addSection(ana.lyrics, 'verse');
    await ana.sync();
    ben.receiveSnapshot();
    typeText(ben, commands.getOutline(ben.lyrics)[0]!.lineIds[0]!, 'by ben');
    await ben.sync();
    ana.receiveSnapshot();

    commands.undoEdit(ana.lyrics);

    expect(ana.readTexts()).toEqual([['by ben']]);
  });

  test('brings back a deleted section with its credit', async () => {
    const { ana, server } = createSong([['a', 'b']]);
    const sectionsBefore = server.readSections();
    commands.deleteSection(ana.lyrics, 's0');
    await ana.sync();

    commands.undoEdit(ana.lyrics);
    await ana.sync();

    expect(server.readSections()).toEqual(sectionsBefore);
  });

  test('brings back the local text of a conflicted line that was deleted', async () => {
    const { ana, ben } = createSong([['a']]);
    commands.deleteLine(ben.lyrics, 'l0');
    await ben.sync();
    typeText(ana, 'l0', 'by ana');
    await ana.sync();
    commands.deleteLine(ana.lyrics, 'l0');

    commands.undoEdit(ana.lyrics);
    await ana.sync();

    expect(ana.listConflicts()).toMatchObject([
      { kind: 'lineDeleted', localText: 'by ana' },
    ]);
  });
});
