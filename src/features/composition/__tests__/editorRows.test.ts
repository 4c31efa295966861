import { countBy, range } from 'es-toolkit';

import { assignRowKeys, listRowContents, type RowLayout } from '../services/editorRows';

const UNFOCUSED = { activeRowId: null, activeRowKey: null };

function listVerse(...lineIds: string[]) {
  return listRowContents([{ id: 'verse', kind: 'verse', number: null, lineIds }]);
}

function createLayout(...lineIds: string[]) {
  return assignRowKeys({ rows: [], generation: 0 }, listVerse(...lineIds), UNFOCUSED);
}

function getKey(layout: RowLayout, id: string) {
  return layout.rows.find((row) => row.id === id)?.key ?? null;
}

test('gives an empty section a blank row', () => {
  expect(listVerse()).toMatchObject([
    { type: 'section' },
    { type: 'line', lineId: null },
  ]);
});

test('keeps every key when a co-writer inserts a line', () => {
  const previous = createLayout('a', 'b');
  const focus = { activeRowId: 'b', activeRowKey: getKey(previous, 'b') };

  const layout = assignRowKeys(previous, listVerse('a', 'new', 'b'), focus);

  expect(layout.rows.filter((row) => row.id !== 'new').map((row) => row.key)).toEqual(
    previous.rows.map((row) => row.key)
  );
});

test('hands the key of the focused input to the new line after a split', () => {
  const previous = createLayout('a');
  const focus = { activeRowId: 'new', activeRowKey: getKey(previous, 'a') };

  const layout = assignRowKeys(previous, listVerse('a', 'new'), focus);

  expect(getKey(layout, 'new')).toBe(focus.activeRowKey);
  expect(getKey(layout, 'a')).not.toBe(focus.activeRowKey);
});

test('replaces the key of a row that the focused line moved past', () => {
  const previous = createLayout('a', 'b');
  const focus = { activeRowId: 'b', activeRowKey: getKey(previous, 'b') };

  const layout = assignRowKeys(previous, listVerse('b', 'a'), focus);

  expect(getKey(layout, 'b')).toBe(focus.activeRowKey);
  expect(getKey(layout, 'a')).not.toBe(getKey(previous, 'a'));
});

describe('groups of a long song', () => {
  const lineIds = range(200).map((index) => `line-${index}`);

  function getGroupIndex(layout: RowLayout, key: string | null) {
    return layout.rows.find((row) => row.key === key)?.groupIndex;
  }

  test('hold a small share of the rows each', () => {
    const counts = countBy(createLayout(...lineIds).rows, (row) => row.groupIndex);

    expect(Math.max(...Object.values(counts))).toBeLessThan(30);
  });

  test.each([
    ['the caret jumps up', 'line-0', lineIds],
    ['the caret jumps down', 'line-199', lineIds],
    [
      'many lines are pasted above it',
      'line-100',
      [...lineIds.map((id) => `new-${id}`), ...lineIds],
    ],
    ['a co-writer reverses the song', 'line-100', [...lineIds].reverse()],
  ])('keep the focused input in its group when %s', (_, activeRowId, nextLineIds) => {
    const previous = createLayout(...lineIds);
    const activeRowKey = getKey(previous, 'line-100');

    const layout = assignRowKeys(previous, listVerse(...nextLineIds), {
      activeRowId,
      activeRowKey,
    });

    expect(getGroupIndex(layout, activeRowKey)).toBe(
      getGroupIndex(previous, activeRowKey)
    );
  });
});
