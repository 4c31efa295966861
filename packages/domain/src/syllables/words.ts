import { syllable } from 'syllable';

import { EXCEPTION_COUNT_BY_WORD } from './exceptions';

interface SpellingRule {
  pattern: RegExp;
  /** Receives the two groups of `pattern`. */
  count: (head: string, tail: string) => number;
}

/** The syllables of a stem as it is spelled before an ending: "lov", "stopp". */
function countStem(stem: string): number {
  return countWordSyllables(`${stem}ing`) - 1;
}

function countParts(head: string, tail: string): number {
  return countWordSyllables(head) + countWordSyllables(tail);
}

/** Spellings that the library miscounts. The first rule that matches applies. */
const SPELLING_RULES: SpellingRule[] = [
  // "-ing" after a vowel, with or without its g: "crying", "goin".
  { pattern: /^(.+[aeoy]|.+[^gq]u)(ings?)$/, count: countParts },
  { pattern: /^([gd]o|be|see|[a-z]*[^aeiou]y|[a-z]+ay)(in)$/, count: countParts },
  // "fire", "desired": two syllables, as the pronouncing dictionary has them.
  { pattern: /^(.*i)(re[sd]?)$/, count: (head) => countWordSyllables(`${head}n`) + 1 },
  // "-ed" is a syllable after t or d, and "-es" after a sibilant.
  {
    pattern: /^(.*[aeiouy].*[td]|[^aeiouy]*[aeiouy][td])(ed)$/,
    count: (head) => countStem(head) + 1,
  },
  {
    pattern: /^(.*[aeiouy].*(?:[cgsxz]|[cs]h))(es)$/,
    count: (head) => countStem(head) + 1,
  },
  {
    pattern:
      /^(.*[aeiouy].*(?:[^eilr]|[aeiouylrw][lr])|.*[aeiouy][^eilr]|.*[aeiouy][lr])(ed)$/,
    count: countStem,
  },
  // A plural counts as its singular.
  { pattern: /^(.*[aeiouy].*[^sui])(s)$/, count: countWordSyllables },
  // One vowel sound, and perhaps a silent e: "proud", "squeeze", "tongue".
  {
    pattern:
      /^(s?qu|[^aeiouy]*|y)(?:[aeiouy]|ee|oo|o[ua]|a[iu]|[aeo]y|ea)(?![^aeiouy]*[^aeiouylw][lr]e$|.*(?:th|s)m$)([^aeiouy]*e?|n?[gq]ue)$/,
    count: () => 1,
  },
  // A silent e before a suffix or inside a compound: "lonely", "graveyard".
  {
    pattern: /^(.*[aeiouy][^aeiouy]{1,2}e)(ly|less|ness|ful|fully|ment)$/,
    count: countParts,
  },
  {
    pattern:
      /^(some|home|life|fire|side|time|love|grave|drive|else|there|gate|come|take|make|eye|stone|name|note|horse|house|bare)([^aeiouydrsnlm][a-z]{2,}|[lms][aeiot][a-z]{2,}|day|yard|man|men)$/,
    count: countParts,
  },
  // The i of these endings is no syllable: "mention", "precious", "million".
  {
    pattern: /^(.*[aeiouy].*(?:[tscxgh]|ll))i(o(?:n|us).*)$/,
    count: (head, tail) => countWordSyllables(`${head}${tail}`),
  },
];

/** `word` is in lower case and is no contraction. */
export function countWordSyllables(word: string): number {
  const exceptionCount = EXCEPTION_COUNT_BY_WORD.get(word);
  if (exceptionCount !== undefined) return exceptionCount;

  for (const { pattern, count } of SPELLING_RULES) {
    const [, head, tail = ''] = pattern.exec(word) ?? [];
    if (head !== undefined) return count(head, tail);
  }
  return syllable(word);
}
