import type { LyricSection } from '@couplet/domain';

import { compareLyrics } from '../services/versionRows';

function buildVerse(id: string, textByLineId: Record<string, string>): LyricSection {
  const credit = { authorId: 'a', lastEditorId: 'a', contributorIds: ['a'] };
  const lines = Object.entries(textByLineId).map(([lineId, text]) => ({
    id: lineId,
    text,
    ...credit,
  }));
  return { id, kind: 'verse', lines };
}

function listChangedRows(version: LyricSection[], present: LyricSection[]) {
  return compareLyrics(version, present).filter(({ change }) => change !== 'none');
}

test('finds no change between equal lyrics', () => {
  const lyrics = [buildVerse('v1', { l1: 'Kettle on', l2: 'Radio low' })];

  expect(listChangedRows(lyrics, lyrics)).toEqual([]);
});

test('pairs the two wordings of a rewritten line', () => {
  const rows = listChangedRows(
    [buildVerse('v1', { l1: 'Kettle on' })],
    [buildVerse('v1', { l1: 'Kettle off' })]
  );

  expect(rows).toMatchObject([
    { change: 'removed', line: { text: 'Kettle on' }, counterpartText: 'Kettle off' },
    { change: 'added', line: { text: 'Kettle off' }, counterpartText: 'Kettle on' },
  ]);
});

test('marks a new section without marking the renumbered one', () => {
  const firstVerse = buildVerse('v1', { l1: 'Kettle on' });

  const rows = listChangedRows(
    [firstVerse],
    [firstVerse, buildVerse('v2', { l2: 'Radio low' })]
  );

  expect(rows).toMatchObject([
    { change: 'added', label: 'Verse 2' },
    { change: 'added', line: { text: 'Radio low' } },
  ]);
});

test('ignores empty lines', () => {
  expect(listChangedRows([buildVerse('v1', {})], [buildVerse('v1', { l1: '' })])).toEqual(
    []
  );
});
