import { partition, uniq } from 'es-toolkit';

import {
  readEntriesWithSameVowels,
  readEntry,
  type RhymeEntry,
} from './dictionaryFormat';
import { normalizeSpelling } from './words';

export interface Rhymes {
  /** The same sounds from the last stressed vowel on. */
  perfect: string[];
  /** The same vowels, with similar consonants. */
  near: string[];
}

const MAX_RHYME_COUNT = 24;

/** Plosives, fricatives and nasals. A consonant can stand in for another of its class. */
const CONSONANT_CLASSES = [/[PTKBDG]/g, /[FVSZtdszcj]/g, /[MNn]/g];

function classifyConsonants(consonants: string): string {
  return CONSONANT_CLASSES.reduce(
    (text, pattern, index) => text.replace(pattern, String(index)),
    consonants
  );
}

/** Also finds a word with a dropped g ("runnin’"), a missing apostrophe ("dont") or a closing quote. */
function findEntry(dictionary: string, word: string): RhymeEntry | undefined {
  const spelling = normalizeSpelling(word);
  const candidates = uniq([
    spelling,
    spelling.replace(/in'$/, 'ing'),
    spelling.replace(/'$/, ''),
    spelling.replace(/in$/, 'ing'),
    spelling.replace(/'s$/, 's'),
    spelling.replace(/nt$/, "n't"),
  ]);
  for (const candidate of candidates) {
    const entry = readEntry(dictionary, candidate);
    if (entry) return entry;
  }
  return undefined;
}

/** Consonants of the same classes come first, then one consonant more or fewer at the end. */
function selectNearRhymes(target: RhymeEntry, entries: RhymeEntry[]): RhymeEntry[] {
  const targetClasses = classifyConsonants(target.consonants);
  const [sameClassEntries, otherEntries] = partition(
    entries,
    ({ consonants }) =>
      consonants.length === target.consonants.length &&
      classifyConsonants(consonants) === targetClasses
  );
  const [extendedEntries, remainingEntries] = partition(
    otherEntries,
    ({ consonants }) =>
      consonants.slice(0, -1) === target.consonants ||
      consonants === target.consonants.slice(0, -1)
  );
  // Two matching vowels make a near rhyme whatever lies between them: "lonely", "holy".
  const hasSeveralVowels = target.vowels.includes('-');
  return [
    ...sameClassEntries,
    ...extendedEntries,
    ...(hasSeveralVowels ? remainingEntries : []),
  ];
}

function listWords(entries: RhymeEntry[]): string[] {
  return entries
    .slice(0, MAX_RHYME_COUNT)
    .map((entry) => entry.word.replace(/^i'/, "I'"));
}

/** Common words come first. Both lists are empty for a word that `dictionary` lacks. */
export function findRhymes(dictionary: string, word: string): Rhymes {
  const target = findEntry(dictionary, word);
  if (!target) return { perfect: [], near: [] };

  const candidates = readEntriesWithSameVowels(dictionary, target).filter(
    (entry) => entry.isSuggested && entry.word !== target.word
  );
  const [perfectEntries, otherEntries] = partition(
    candidates,
    (entry) => entry.consonants === target.consonants
  );
  const newWordEntries = otherEntries.filter(
    (entry) => !entry.word.startsWith(target.word)
  );
  return {
    perfect: listWords(perfectEntries),
    near: listWords(selectNearRhymes(target, newWordEntries)),
  };
}

/**
 * Guesses which of `endWords` (the ends of the lines above, nearest first) the next line will
 * rhyme with: the one two lines up, as in ABAB and ABCB, unless it has its rhyme already.
 */
export function chooseUnrhymedWord(
  dictionary: string,
  endWords: readonly string[]
): string | undefined {
  const vowelsByLine = endWords.map((word) => findEntry(dictionary, word)?.vowels);
  const hasRhyme = vowelsByLine.some(
    (vowels, index) => index !== 1 && vowels === vowelsByLine[1]
  );
  return (hasRhyme ? undefined : endWords[1]) ?? endWords[0];
}
