import { findLastWord, findWordAt, insertWord } from '../words';

test('finds the word that the caret touches', () => {
  expect(findWordAt('We don’t know', 8)?.word).toBe('don’t');
});

test('finds no word after a space at the end', () => {
  expect(findWordAt('We know ', 8)).toBeUndefined();
});

test('finds the last word before punctuation', () => {
  expect(findLastWord('Keep on runnin’, (hey)!')).toBe('hey');
});

test.each([
  ['', 0, 'spark', 5],
  ['and a', 5, 'and a spark', 11],
  ['and a ', 6, 'and a spark', 11],
  ['one light', 4, 'one spark light', 9],
  ['little light', 3, 'little spark light', 12],
  ['and a, oh', 5, 'and a spark, oh', 11],
  ['say "', 5, 'say "spark', 10],
  ['say "one"', 8, 'say "one spark"', 14],
])('inserts a word into "%s" at %i', (text, offset, expectedText, expectedOffset) => {
  expect(insertWord(text, offset, 'spark')).toEqual({
    text: expectedText,
    caretOffset: expectedOffset,
  });
});
