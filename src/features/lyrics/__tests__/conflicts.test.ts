import { LIMITS } from '@couplet/domain';
import { range } from 'es-toolkit';

import * as commands from '../commands';
import { createSong, typeText } from './support';

/** Ana edits one line twice offline while Ben edits it once. */
async function createTextConflict() {
  const song = createSong([['start', 'next']]);
  typeText(song.ana, 'l0', 'by');
  song.ana.queue.resume();
  await song.ana.dropConnection();
  typeText(song.ana, 'l0', 'by ana');
  typeText(song.ben, 'l0', 'by ben');
  await song.ben.sync();
  await song.ana.sync();
  return { ...song, conflict: song.ana.listConflicts()[0]! };
}

describe('text against text', () => {
  test('two offline edits do not overwrite one by a co-writer', async () => {
    const { server, conflict } = await createTextConflict();

    expect(server.readTexts()).toEqual([['by ben', 'next']]);
    expect(conflict).toMatchObject({
      kind: 'text',
      localText: 'by ana',
      remoteText: 'by ben',
      remoteEditorId: 'ben',
    });
  });

  test('the local copy carries the time of its last keystroke', async () => {
    const { ana } = await createTextConflict();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(1_000);

    typeText(ana, 'l0', 'by ana again');
    clock.mockRestore();
    await ana.sync();

    expect(ana.listConflicts()).toMatchObject([{ localEditedAt: 1_000 }]);
  });

  test('the conflict survives a restart', async () => {
    const { ana, conflict } = await createTextConflict();

    ana.restart();

    expect(ana.listConflicts()).toEqual([conflict]);
  });

  test('typing on updates the local copy and sends nothing', async () => {
    const { ana, server, conflict } = await createTextConflict();
    server.requestCount = 0;

    typeText(ana, 'l0', 'by ana again');
    await ana.sync();

    expect(ana.listConflicts()).toMatchObject([
      { id: conflict.id, localText: 'by ana again' },
    ]);
    expect(server.requestCount).toBe(0);
  });

  test.each([
    ['local', ['by ana', 'next'], ['start', 'by ben']],
    ['remote', ['by ben', 'next'], ['start', 'by ana']],
    ['both', ['by ben', 'by ana', 'next'], ['start']],
  ] as const)('choosing %s loses neither copy', async (choice, texts, revisionTexts) => {
    const { ana, server, conflict } = await createTextConflict();

    commands.resolveConflict(ana.lyrics, conflict, choice);
    await ana.sync();

    expect(server.readTexts()).toEqual([texts]);
    expect(server.revisions.map(({ text }) => text)).toEqual(revisionTexts);
    expect(ana.listConflicts()).toEqual([]);
  });

  test('choosing local does not overwrite a change made since', async () => {
    const { ana, ben, conflict } = await createTextConflict();
    typeText(ben, 'l0', 'by ben again');
    await ben.sync();
    ana.receiveSnapshot();

    commands.resolveConflict(ana.lyrics, conflict, 'local');
    await ana.sync();

    expect(ana.listConflicts()).toMatchObject([{ remoteText: 'by ben again' }]);
  });

  test('the conflict ends when both texts become identical', async () => {
    const { ana } = await createTextConflict();

    typeText(ana, 'l0', 'by ben');

    expect(ana.listConflicts()).toEqual([]);
  });

  test('a commit between focus and the first key gives a conflict', async () => {
    const { ana, ben } = createSong([['start']]);
    typeText(ben, 'l0', 'by ben');
    await ben.sync();
    ana.receiveSnapshot();

    commands.setLineText(ana.lyrics, {
      lineId: 'l0',
      previousText: 'start',
      text: 'starts',
    });
    await ana.sync();

    expect(ana.listConflicts()).toMatchObject([
      { localText: 'starts', remoteText: 'by ben' },
    ]);
  });

  test('a rejected split is one conflict with both of its lines', async () => {
    const { ana, ben } = createSong([['cold canal']]);
    typeText(ben, 'l0', 'by ben');
    await ben.sync();

    typeText(ana, 'l0', 'cold\n canal');
    await ana.sync();

    expect(ana.listConflicts()).toMatchObject([
      { kind: 'text', localText: 'cold\n canal' },
    ]);
  });
});

test('a move against a text edit is no conflict', async () => {
  const { ana, ben, server } = createSong([['a', 'b']]);
  commands.moveLine(ana.lyrics, 'l0', 'down');
  typeText(ben, 'l0', 'by ben');

  await ben.sync();
  await ana.sync();

  expect(server.readTexts()).toEqual([['b', 'by ben']]);
});

describe('deletes', () => {
  test('an edit of a deleted line offers to restore it', async () => {
    const { ana, ben, server } = createSong([['a', 'b']]);
    commands.deleteLine(ben.lyrics, 'l0');
    await ben.sync();
    typeText(ana, 'l0', 'by ana');
    await ana.sync();
    const conflict = ana.listConflicts()[0]!;

    commands.resolveConflict(ana.lyrics, conflict, 'local');
    await ana.sync();

    expect(conflict.kind).toBe('lineDeleted');
    expect(server.readTexts()).toEqual([['by ana', 'b']]);
  });

  test('a line added to a deleted section offers to restore the section', async () => {
    const { ana, ben, server } = createSong([['a']]);
    commands.deleteSection(ben.lyrics, 's0');
    await ben.sync();
    typeText(ana, 'l0', 'a\nby ana');
    await ana.sync();
    const conflict = ana.listConflicts()[0]!;

    commands.resolveConflict(ana.lyrics, conflict, 'local');
    await ana.sync();

    expect(conflict).toMatchObject({ kind: 'sectionDeleted', localText: 'by ana' });
    expect(server.readTexts()).toEqual([['a', 'by ana']]);
  });

  test('edits in one deleted section are one conflict', async () => {
    const { ana, ben } = createSong([['a', 'b']]);
    commands.deleteSection(ben.lyrics, 's0');
    await ben.sync();

    typeText(ana, 'l0', 'first');
    typeText(ana, 'l1', 'second\nthird');
    await ana.sync();

    expect(ana.listConflicts()).toMatchObject([
      { kind: 'sectionDeleted', localText: 'first\nsecond\nthird' },
    ]);
  });

  test("deleting a section keeps a co-writer's changed and added lines", async () => {
    const { ana, ben } = createSong([['a', 'b']]);
    typeText(ben, 'l1', 'changed\nadded');
    await ben.sync();

    commands.deleteSection(ana.lyrics, 's0');
    await ana.sync();

    expect(ana.readTexts()).toEqual([['changed', 'added']]);
    expect(ana.listConflicts()).toMatchObject([
      { kind: 'deleteAgainstChange', remoteText: 'changed' },
    ]);
  });

  test('deleting the last changed line anyway deletes its section', async () => {
    const { ana, ben, server } = createSong([['a', 'b'], ['c']]);
    typeText(ben, 'l0', 'first');
    typeText(ben, 'l1', 'second');
    await ben.sync();
    commands.deleteSection(ana.lyrics, 's0');
    await ana.sync();

    for (const conflict of ana.listConflicts()) {
      commands.resolveConflict(ana.lyrics, conflict, 'local');
    }
    await ana.sync();

    expect(server.readTexts()).toEqual([['c']]);
  });

  test('deleting only a line anyway keeps its emptied section', async () => {
    const { ana, ben, server } = createSong([['a'], ['c']]);
    typeText(ben, 'l0', 'changed');
    await ben.sync();
    commands.deleteLine(ana.lyrics, 'l0');
    await ana.sync();

    commands.resolveConflict(ana.lyrics, ana.listConflicts()[0]!, 'local');
    await ana.sync();

    expect(server.readTexts()).toEqual([[], ['c']]);
  });

  test("deleting a changed line anyway keeps the section of a co-writer's added line", async () => {
    const { ana, ben, server } = createSong([['a']]);
    typeText(ben, 'l0', 'changed\nadded');
    await ben.sync();
    commands.deleteSection(ana.lyrics, 's0');
    await ana.sync();

    commands.resolveConflict(ana.lyrics, ana.listConflicts()[0]!, 'local');
    await ana.sync();

    expect(server.readTexts()).toEqual([['added']]);
  });

  test('only a deleted section that a co-writer added to is reported as kept', async () => {
    const { ana, ben } = createSong([['a'], ['b']]);
    typeText(ben, 'l1', 'b\nadded');
    await ben.sync();

    commands.deleteSection(ana.lyrics, 's0');
    commands.deleteSection(ana.lyrics, 's1');
    await ana.sync();

    expect(ana.lyrics.keptSectionIds.getState()).toEqual(['s1']);
  });
});

describe('refusals', () => {
  test('text refused after removal stays readable after a restart', async () => {
    const { ana } = createSong([['a', 'b']]);
    typeText(ana, 'l0', 'first');
    typeText(ana, 'l1', 'second');

    ana.queue.resume();
    await ana.refuseRequest('notMember');
    ana.restart();

    expect(ana.listConflicts()).toMatchObject([
      { kind: 'refused', reason: 'notMember', localText: 'first\nsecond' },
    ]);
  });

  test('lines past a limit that a co-writer reached first are kept', async () => {
    const { ana, ben } = createSong([range(LIMITS.lineCount - 1).map(String)]);
    typeText(ben, 'l0', '0\nby ben');
    await ben.sync();

    typeText(ana, 'l1', '1\nby ana');
    await ana.sync();

    expect(ana.listConflicts()).toMatchObject([
      { kind: 'refused', reason: 'lineCount', localText: 'by ana' },
    ]);
  });
});
