import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chooseUnrhymedWord, findRhymes } from '../findRhymes';

const dictionary = readFileSync(
  path.resolve(__dirname, '../../../../../assets/rhymeDictionary.yaml'),
  'utf8'
);

function listSuggestions(word: string): string[] {
  const { perfect, near } = findRhymes(dictionary, word);
  return [...perfect, ...near];
}

test('separates perfect rhymes from near ones', () => {
  const { perfect, near } = findRhymes(dictionary, 'dark');

  expect(perfect).toEqual(expect.arrayContaining(['spark', 'park']));
  expect(perfect).not.toContain('heart');
  expect(near).toContain('heart');
});

test('lists common words first', () => {
  const { perfect } = findRhymes(dictionary, 'light');

  expect(perfect.slice(0, 3)).toEqual(['right', 'night', 'might']);
});

test('rhymes from the stressed vowel on', () => {
  expect(findRhymes(dictionary, 'lonely').perfect).toEqual(['only']);
});

test('does not suggest the word itself', () => {
  expect(listSuggestions('dark')).not.toContain('dark');
});

test.each([
  ['a name', 'dark', 'clark'],
  ['a name that is also a word', 'valley', 'sally'],
  ['an abbreviation', 'me', 'tv'],
  ['a slur', 'bag', 'fag'],
])('does not suggest %s', (_, word, unexpectedWord) => {
  expect(listSuggestions(word)).not.toContain(unexpectedWord);
});

test.each([
  ['don’t', "won't"],
  ['paint', "ain't"],
  ['time', "I'm"],
])('suggests a contraction for %s', (word, expectedWord) => {
  expect(findRhymes(dictionary, word).perfect).toContain(expectedWord);
});

test('reads a contraction without its apostrophe', () => {
  expect(findRhymes(dictionary, 'couldnt').perfect).toContain("wouldn't");
});

test('looks up a name', () => {
  expect(findRhymes(dictionary, 'Clark').perfect).toContain('dark');
});

test.each(['RUNNING', 'runnin’', "runnin'", 'runnin'])('reads %s as running', (word) => {
  expect(findRhymes(dictionary, word).perfect).toContain('stunning');
});

test.each(['zzxq', '港', ''])('has no rhymes for "%s"', (word) => {
  expect(listSuggestions(word)).toEqual([]);
});

test('expects a rhyme for the line two above', () => {
  expect(chooseUnrhymedWord(dictionary, ['grew', 'dark', 'knew'])).toBe('dark');
});

test('expects a rhyme for the line above once a couplet is closed', () => {
  expect(chooseUnrhymedWord(dictionary, ['dark', 'grew', 'knew'])).toBe('dark');
});
