import type { LyricSection } from '@couplet/domain';
import { range } from 'es-toolkit';

import { createFakeLanguageModel } from '../../../../dev/fakes/languageModel/createFakeLanguageModel';
import { createScriptedLanguageModel } from '../../../../tests/support/languageModel';
import {
  LanguageModelError,
  type CompletionRequest,
  type LanguageModel,
} from '../../languageModel';
import type { TranslationPrompt } from '../prompt';
import { translateSong } from '../translateSong';

/** Line ids are `{sectionIndex}-{lineIndex}`. */
function buildSections(textsBySection: string[][]): LyricSection[] {
  return textsBySection.map((texts, sectionIndex) => ({
    id: `${sectionIndex}`,
    kind: 'verse',
    lines: texts.map((text, lineIndex) => ({
      id: `${sectionIndex}-${lineIndex}`,
      text,
      authorId: 'writer',
      lastEditorId: 'writer',
      contributorIds: ['writer'],
    })),
  }));
}

function translateTexts(
  model: LanguageModel,
  textsBySection: string[][],
  lineIds?: string[]
) {
  const sections = buildSections(textsBySection);
  const allLineIds = sections.flatMap(({ lines }) => lines.map(({ id }) => id));
  return translateSong(model, {
    sections,
    language: 'es',
    lineIds: lineIds ?? allLineIds,
  });
}

function getPrompt({ messages }: CompletionRequest): TranslationPrompt {
  return JSON.parse(messages[1].content);
}

async function listChunkSizes(textsBySection: string[][]) {
  const model = createFakeLanguageModel();
  const generateText = jest.spyOn(model, 'generateText');
  await translateTexts(model, textsBySection);
  return generateText.mock.calls.map(
    ([request]) => Object.keys(getPrompt(request).lines).length
  );
}

function buildTexts(prefix: string, lineCount: number) {
  return range(lineCount).map((index) => `${prefix} ${index}`);
}

test('requests only the given lines, with the whole song as context', async () => {
  const model = createScriptedLanguageModel('{"lines":{"1":"Sol"}}');

  const lines = await translateTexts(model, [['Rain', 'Sun']], ['0-1']);

  expect(Object.keys(lines)).toEqual(['0-1']);
  expect(getPrompt(model.requests[0])).toEqual({
    language: 'es',
    song: '[Verse]\nRain\nSun',
    lines: { 1: 'Sun' },
  });
});

test('translates repeated lines alike', async () => {
  const model = createScriptedLanguageModel('{"lines":{"1":"Lluvia"}}');

  const lines = await translateTexts(model, [['Rain'], ['Rain ']]);

  expect(lines).toMatchObject({ '0-0': { text: 'Lluvia' }, '1-0': { text: 'Lluvia' } });
});

test('keeps sections whole in a chunk', async () => {
  const sections = [buildTexts('a', 20), buildTexts('b', 15), buildTexts('c', 10)];

  expect(await listChunkSizes(sections)).toEqual([35, 10]);
});

test('splits a section of long lines', async () => {
  expect(await listChunkSizes([buildTexts('a'.repeat(290), 10)])).toEqual([8, 2]);
});

test('accepts JSON in a code fence', async () => {
  const model = createScriptedLanguageModel('```json\n{"lines":{"1":" Lluvia "}}\n```');

  expect(await translateTexts(model, [['Rain']])).toMatchObject({
    '0-0': { text: 'Lluvia' },
  });
});

test.each([
  ['prose', 'Lluvia'],
  ['a missing id', '{"lines":{}}'],
  ['an unrequested id', '{"lines":{"1":"Lluvia","2":"Sol"}}'],
  ['a blank line', '{"lines":{"1":" "}}'],
  ['a value that is not text', '{"lines":{"1":["Lluvia"]}}'],
  ['a line past the limit', JSON.stringify({ lines: { 1: 'a'.repeat(451) } })],
])('rejects output with %s', async (_description, output) => {
  const result = translateTexts(createScriptedLanguageModel(output), [['Rain']]);

  await expect(result).rejects.toMatchObject({ failure: 'invalidResponse' });
});

test('retries invalid output', async () => {
  const model = createScriptedLanguageModel('{"lines":{}}', '{"lines":{"1":"Lluvia"}}');

  expect(await translateTexts(model, [['Rain']])).toMatchObject({
    '0-0': { text: 'Lluvia' },
  });
});

test('does not retry an outage', async () => {
  const model = createScriptedLanguageModel(
    new LanguageModelError('unavailable', 'HTTP 503')
  );

  await expect(translateTexts(model, [['Rain']])).rejects.toThrow('HTTP 503');
  expect(model.requests).toHaveLength(1);
});
