import { groupBy } from 'es-toolkit';

/*
 * The dictionary is text that is searched where it lies, so loading it parses nothing. Each
 * line holds the words that have the same vowels from their last stressed one on, common first:
 *
 *   AA: heart/RT dark/RK clark/RK/x
 *   OW-IY: only/NL- lonely/NL- holy/L-
 *
 * After a word come the consonants that follow each vowel, one letter each. "/x" marks a word
 * that can be looked up and is never suggested.
 */

export interface RhymeEntry {
  word: string;
  vowels: string;
  consonants: string;
  isSuggested: boolean;
}

const HIDDEN_FLAG = 'x';

function formatEntry({ word, consonants, isSuggested }: RhymeEntry): string {
  return [word, consonants, ...(isSuggested ? [] : [HIDDEN_FLAG])].join('/');
}

function parseEntry(vowels: string, text: string): RhymeEntry {
  const [word = '', consonants = '', flag] = text.split('/');
  return { word, vowels, consonants, isSuggested: flag !== HIDDEN_FLAG };
}

/** `entries` has one entry for each word, in the order in which to suggest them. */
export function formatRhymeDictionary(entries: readonly RhymeEntry[]): string {
  return Object.entries(groupBy(entries, (entry) => entry.vowels))
    .map(([vowels, group]) => `${vowels}: ${group.map(formatEntry).join(' ')}\n`)
    .join('');
}

export function readEntry(dictionary: string, word: string): RhymeEntry | undefined {
  const index = dictionary.indexOf(` ${word}/`);
  if (index === -1) return undefined;
  const lineStart = dictionary.lastIndexOf('\n', index) + 1;
  const vowels = dictionary.slice(lineStart, dictionary.indexOf(':', lineStart));
  const [text = ''] = dictionary
    .slice(index + 1, dictionary.indexOf('\n', index))
    .split(' ', 1);
  return parseEntry(vowels, text);
}

/** The entries on the line of `entry`, itself included. */
export function readEntriesWithSameVowels(
  dictionary: string,
  { word, vowels }: RhymeEntry
): RhymeEntry[] {
  const index = dictionary.indexOf(` ${word}/`);
  return dictionary
    .slice(dictionary.lastIndexOf(':', index) + 2, dictionary.indexOf('\n', index))
    .split(' ')
    .map((text) => parseEntry(vowels, text));
}
