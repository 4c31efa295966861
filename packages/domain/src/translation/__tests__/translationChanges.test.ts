import { range } from 'es-toolkit';

import { LIMITS } from '../../core';
import {
  applyTranslationChange,
  buildEditedLine,
  listSelectedTranslations,
} from '../translationChanges';
import type { Translation } from '../types';

const KEY = { projectId: 'song', language: 'es' } as const;
const EDITED_LINE = { text: 'Aguacero', sourceHash: 1, isEdited: true };
const GENERATED_LINE = { text: 'Lluvia', sourceHash: 2, isEdited: false };

function buildTranslation(fields: Partial<Translation>): Translation {
  return { ...KEY, id: 'song_es', selectedAt: 1, lines: {}, ...fields };
}

test('generation does not replace a hand edit made while it ran', () => {
  const stored = buildTranslation({ lines: { first: EDITED_LINE } });

  const { lines } = applyTranslationChange(stored, {
    ...KEY,
    type: 'generate',
    lines: { first: GENERATED_LINE, second: GENERATED_LINE },
    deletedLineIds: [],
  });

  expect(lines).toEqual({ first: EDITED_LINE, second: GENERATED_LINE });
});

test('deselecting a language keeps its lines', () => {
  const stored = buildTranslation({ lines: { first: EDITED_LINE } });

  const result = applyTranslationChange(stored, {
    ...KEY,
    type: 'select',
    selectedAt: null,
  });

  expect(result).toEqual({ ...stored, selectedAt: null });
});

test('a full translation evicts a deleted generated line before a deleted hand edit', () => {
  const generatedLines = range(LIMITS.lineCount - 1).map((i) => [
    `line${i}`,
    GENERATED_LINE,
  ]);
  const stored = buildTranslation({
    lines: { edited: EDITED_LINE, ...Object.fromEntries(generatedLines) },
  });

  const { lines } = applyTranslationChange(stored, {
    ...KEY,
    type: 'generate',
    lines: { added: GENERATED_LINE },
    deletedLineIds: ['edited', 'line0'],
  });

  expect(Object.keys(lines)).toHaveLength(LIMITS.lineCount);
  expect(lines).toHaveProperty('edited');
  expect(lines).not.toHaveProperty('line0');
});

test('pasted line breaks become one line', () => {
  expect(buildEditedLine(' Lluvia\r\nfría ', 1).text).toBe('Lluvia fría');
});

test('lists the first three selected languages', () => {
  const translations = [
    buildTranslation({ language: 'ko', selectedAt: 4 }),
    buildTranslation({ language: 'it', selectedAt: null }),
    buildTranslation({ language: 'fr', selectedAt: 2 }),
    buildTranslation({ language: 'de', selectedAt: 3 }),
    buildTranslation({ language: 'es', selectedAt: 1 }),
  ];

  const languages = listSelectedTranslations(translations).map(
    ({ language }) => language
  );

  expect(languages).toEqual(['es', 'fr', 'de']);
});
