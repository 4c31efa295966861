import { readFileSync } from 'node:fs';
import path from 'node:path';

import { dictionary } from 'cmu-pronouncing-dictionary';

import { countSyllables } from '../countSyllables';

test.each([
  ["don't", 1],
  ['don’t', 1],
  ['didn’t', 2],
  ['haven’t', 2],
  ["you're", 1],
  ['we’ve', 1],
  ['should’ve', 2],
  ['it’ll', 2],
  ['love’s', 1],
  ['rose’s', 2],
  ['’cause', 1],
  ['ain’t', 1],
  ['o’er', 1],
  ['c’mon', 2],
])('counts the contraction %s as %i', (word, expected) => {
  expect(countSyllables(word)).toBe(expected);
});

test.each([
  ["runnin'", 2],
  ['lovin’', 2],
  ['cryin’', 2],
  ['cryin', 2],
  ['goin’', 2],
  ['believin’', 3],
])('counts %s, with its dropped g, as %i', (word, expected) => {
  expect(countSyllables(word)).toBe(expected);
});

test.each(['crying', 'quiet', 'poem', 'being', 'café'])(
  'separates the vowels of %s',
  (word) => {
    expect(countSyllables(word)).toBe(2);
  }
);

test.each([
  ['7', 2],
  ['Route 66', 4],
  ['1985', 5],
  ['10,000 miles', 4],
  ['4th of July', 4],
])('counts the number in "%s" as spoken', (line, expected) => {
  expect(countSyllables(line)).toBe(expected);
});

test('ignores case, punctuation and emoji', () => {
  expect(countSyllables('  HOLD the—last… “ferry”! 🎵')).toBe(5);
});

test.each(['', '…', '夜の港で', 'Последний паром', 'hold me 오늘 밤', 'آخر عبّارة'])(
  'has no count for "%s"',
  (line) => {
    expect(countSyllables(line)).toBe(0);
  }
);

function listWords(line: string): string[] {
  return line.toLowerCase().match(/[a-z']+/g) ?? [];
}

/** One count for each pronunciation: "our" and "every" have two. */
function listDictionaryCounts(word: string): number[] {
  return [word, `${word}(1)`, `${word}(2)`].flatMap(
    (key) => dictionary[key]?.match(/\d/g)?.length ?? []
  );
}

test('agrees with the pronouncing dictionary on 95% of ordinary lyric lines', () => {
  const lines = readFileSync(path.join(__dirname, 'lyricLines.txt'), 'utf8')
    .trim()
    .split('\n')
    .map(listWords)
    .filter((words) => words.every((word) => word in dictionary));

  const exactLines = lines.filter((words) =>
    words.every((word) => listDictionaryCounts(word).includes(countSyllables(word)))
  );

  expect(lines.length).toBeGreaterThan(200);
  expect(exactLines.length / lines.length).toBeGreaterThanOrEqual(0.95);
});

test.each(['Am   F   C   G', '| D/F# | Bbmaj7 | Gsus4 |', '[Em] [C]', 'C - G - F#m7b5'])(
  'counts no syllable in the chords "%s"',
  (line) => {
    expect(countSyllables(line)).toBe(0);
  }
);

test('counts a lyric that starts like a chord', () => {
  expect(countSyllables('Am I awake')).toBe(4);
});
