import {
  buildSourceSections,
  buildTranslatedSections,
  listPendingLineIds,
} from '../translatedSections';
import type { TranslatedLineById } from '../types';

/** One verse whose line ids are `line0`, `line1` and so on. */
function buildSong(...texts: string[]) {
  const lines = texts.map((text, index) => ({
    id: `line${index}`,
    text,
    authorId: 'writer',
    lastEditorId: 'writer',
    contributorIds: ['writer'],
  }));
  return buildSourceSections([{ id: 'verse', kind: 'verse', lines }]);
}

function buildLine(sourceText: string, text: string, isEdited = false) {
  return { text, sourceHash: buildSong(sourceText)[0].lines[0].sourceHash, isEdited };
}

function getPairs(texts: string[], lines: TranslatedLineById) {
  return buildTranslatedSections(buildSong(...texts), lines)[0].lines;
}

test('lists only new and changed lines as pending', () => {
  const lines = { line0: buildLine('Rain', 'Lluvia'), line1: buildLine('Sun', 'Sol') };

  const sections = buildTranslatedSections(buildSong('Rain', 'Moon', ' ', 'Snow'), lines);

  expect(listPendingLineIds(sections)).toEqual(['line1', 'line3']);
});

test('flags a hand edit whose lyric changed, and does not list it as pending', () => {
  const lines = { line0: buildLine('Rain', 'Aguacero', true) };

  const sections = buildTranslatedSections(buildSong('Snow'), lines);

  expect(sections[0].lines).toMatchObject([{ text: 'Aguacero', status: 'editOutdated' }]);
  expect(listPendingLineIds(sections)).toEqual([]);
});

test('ignores a change of spacing in the lyric', () => {
  const pairs = getPairs([' Cold  rain '], {
    line0: buildLine('Cold rain', 'Lluvia fría'),
  });

  expect(pairs[0].status).toBe('current');
});

test('reuses the translation of the same words for a new line', () => {
  const pairs = getPairs(['Rain', 'Rain'], {
    line0: buildLine('Rain', 'Aguacero', true),
  });

  expect(pairs[1]).toMatchObject({ text: 'Aguacero', status: 'current' });
});

test('treats a cleared line as missing', () => {
  expect(getPairs(['Rain'], { line0: buildLine('Rain', '') })[0].status).toBe('missing');
});
