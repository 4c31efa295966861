import { sumBy } from 'es-toolkit';

import { normalizeSpelling } from '../rhymes';
import { countNumberSyllables } from './numbers';
import { countWordSyllables } from './words';

const UNREADABLE_LETTER = /(?![a-z])\p{L}/u;
const TOKEN = /\d+(?:,\d{3})*(?:(?:st|nd|rd|th|'?s)\b)?|[a-z]+(?:'[a-z]+)*'?/g;
const SOUNDED_FINAL_E = /ée?(?=s?(?!\p{L}))/giu;
const CONTRACTION = /^(.+?)(n't|'(?:s|d|ll|re|ve|m))$/;
const VOWEL_ENDING = /[aeiouyw]$/;
const SIBILANT_ENDING = /(?:[sxz]|[cs]h|[cgsz]e)$/;
const CHORD = /^[A-G][#b♯♭]?(?:maj|min|dim|aug|sus|add|m|[#b]?\d)*(?:\/[A-G][#b♯♭]?)?$/;
const CHORD_SEPARATOR = /[\s|,()[\]–-]+/;

/** Needs two chords, because "A" and "Am" alone are also words. */
function isChordLine(line: string): boolean {
  const tokens = line.split(CHORD_SEPARATOR).filter((token) => token !== '');
  return tokens.length > 1 && tokens.every((token) => CHORD.test(token));
}

/** Whether the ending is a syllable of its own, as in "didn't" and unlike in "don't". */
function isSyllabicContraction(stem: string, ending: string): boolean {
  switch (ending) {
    case "n't":
      return stem === 'have' || !VOWEL_ENDING.test(stem);
    case "'s":
      return SIBILANT_ENDING.test(stem);
    case "'d":
      return /[td]$/.test(stem);
    default:
      return !/^(?:i|you|he|she|we|they|who|there|where)$/.test(stem);
  }
}

function countToken(token: string): number {
  if (/^\d/.test(token)) return countNumberSyllables(token.replace(/\D/g, ''));
  const [, stem, ending] = CONTRACTION.exec(token) ?? [];
  if (stem && ending)
    return countToken(stem) + Number(isSyllabicContraction(stem, ending));
  return countWordSyllables(token.replace(/in'$/, 'ing').replace(/'$/, ''));
}

/** The syllable count of an English line. It is 0 for chords, no words or a non-Latin script. */
export function countSyllables(line: string): number {
  const text = normalizeSpelling(line.normalize('NFC').replace(SOUNDED_FINAL_E, 'ay'));
  if (UNREADABLE_LETTER.test(text) || isChordLine(line)) return 0;
  return sumBy(text.match(TOKEN) ?? [], countToken);
}
