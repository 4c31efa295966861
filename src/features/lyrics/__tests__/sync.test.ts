import { range } from 'es-toolkit';

import { getOutline, insertLine } from '../commands';
import { createSong, typeText } from './support';
import type { FakePhone } from './support/FakePhone';

function insertText(phone: FakePhone, afterLineId: string, text: string): void {
  const result = insertLine(phone.lyrics, { sectionId: 's0', afterLineId });
  typeText(phone, result.status === 'applied' ? result.caret!.lineId : '', text);
}

test('500 queued edits survive a restart and sync in 5 requests', async () => {
  const indexes = range(500);
  const { ana, server } = createSong([indexes.map(String)]);
  indexes.forEach((index) => typeText(ana, `l${index}`, `edit ${index}`));

  ana.restart();
  await ana.sync();

  expect(server.readTexts()).toEqual([indexes.map((index) => `edit ${index}`)]);
  expect(server.requestCount).toBe(5);
});

test('the queue counts and quotes every unsynced line', () => {
  const { ana } = createSong([['a', 'b']]);
  typeText(ana, 'l0', 'first');
  ana.queue.resume();

  ['sec', 'second'].forEach((text) => typeText(ana, 'l1', text));

  expect(ana.queue.store.getState().pendingMutations).toMatchObject([
    { payload: { changeCount: 2, text: 'first\nsecond' } },
  ]);
  ana.queue.pause();
});

test('a response lost after the commit gives no conflict', async () => {
  const { ana, server } = createSong([['a']]);
  typeText(ana, 'l0', 'first');
  ana.queue.resume();
  ana.deliverRequest();
  await ana.dropConnection();
  typeText(ana, 'l0', 'second');

  await ana.sync();

  expect(server.lineById.get('l0')).toMatchObject({ text: 'second', rev: 3 });
});

test('a late acknowledgement does not replace a newer snapshot', async () => {
  const { ana, ben } = createSong([['a']]);
  typeText(ana, 'l0', 'by ana');
  ana.queue.resume();
  ana.deliverRequest();
  ben.receiveSnapshot();
  typeText(ben, 'l0', 'by ben');
  await ben.sync();
  ana.receiveSnapshot();

  await ana.deliverResponse();

  expect(ana.readTexts()).toEqual([['by ben']]);
});

test.each(range(5))(
  'a crash after %i writes of a sync loses nothing',
  async (writeCount) => {
    const { ana, server } = createSong([['cold canal']]);
    typeText(ana, 'l0', 'cold\n canal');
    ana.storage.remainingWriteCount = writeCount;
    await ana.sync();

    ana.restart();
    expect(ana.readTexts()).toEqual([['cold', ' canal']]);

    await ana.sync();
    expect(server.readTexts()).toEqual([['cold', ' canal']]);
  }
);

test('an insert fits between two concurrent inserts', async () => {
  const { ana, ben, server } = createSong([['first', 'last']]);
  insertText(ana, 'l0', 'by ana');
  insertText(ben, 'l0', 'by ben');
  await ben.sync();
  await ana.sync();

  insertText(ana, getOutline(ana.lyrics)[0]!.lineIds[1]!, 'between');
  await ana.sync();

  expect(server.readTexts()[0]?.indexOf('between')).toBe(2);
});
