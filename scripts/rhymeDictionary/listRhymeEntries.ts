import type { RhymeEntry } from '@couplet/domain';
import { dictionary as pronunciationByWord } from 'cmu-pronouncing-dictionary';
import { orderBy } from 'es-toolkit';

import { getFrequency, isKnownWord, isSuggestedWord } from './vocabulary';

const WORD = /^[a-z]+(?:'[a-z]+)?$/;

/** A rhyme on a secondary stress is weaker: "foam" answers "home" better than "syndrome". */
const SECONDARY_STRESS_WEIGHT = 0.05;

/** The dictionary lists another reading first, such as "wind" as in "wind a clock". */
const PRONUNCIATION_OVERRIDES = {
  live: 'L IH1 V',
  read: 'R IY1 D',
  lead: 'L IY1 D',
  wind: 'W IH1 N D',
  winds: 'W IH1 N D Z',
  tear: 'T IH1 R',
  tears: 'T IH1 R Z',
  wound: 'W UW1 N D',
  close: 'K L OW1 S',
  was: 'W AH1 Z',
  because: 'B IH0 K AH1 Z',
  probably: 'P R AA1 B AH0 B L IY0',
};

/** Merges vowels that singers do not tell apart, or that the source spells either way. */
function mergeVowels(pronunciation: string): string {
  return pronunciation
    .replace(/AO(\d)(?! R)/g, 'AA$1')
    .replace(/IY(\d) R(?! [AEIOU])/g, 'IH$1 R')
    .replace(/IH0/g, 'AH0')
    .replace(/IY2$/, (vowel, index: number) =>
      /1[^\d]*$/.test(pronunciation.slice(0, index)) ? 'IY0' : vowel
    );
}

/** A consonant of two letters becomes its first in lower case: "SH" is "s". */
function abbreviateConsonant(phoneme: string): string {
  return phoneme.length === 1 ? phoneme : phoneme.charAt(0).toLowerCase();
}

function getRhymeSounds(
  pronunciation: string
): Pick<RhymeEntry, 'vowels' | 'consonants'> {
  const syllables = [
    ...mergeVowels(pronunciation).matchAll(/([A-Z]{2})(\d)((?: [A-Z]+\b)*)/g),
  ];
  const stressIndex = syllables.map(([, , stress]) => stress !== '0').lastIndexOf(true);
  const rhymeSyllables = syllables.slice(Math.max(stressIndex, 0));
  return {
    vowels: rhymeSyllables.map(([, vowel]) => vowel).join('-'),
    consonants: rhymeSyllables
      .map(([, , , phonemes = '']) =>
        phonemes.split(' ').map(abbreviateConsonant).join('')
      )
      .join('-'),
  };
}

function getRank(word: string, pronunciation: string): number {
  const hasWeakRhyme = /2[^12]*$/.test(pronunciation);
  return getFrequency(word) * (hasWeakRhyme ? SECONDARY_STRESS_WEIGHT : 1);
}

/** Common words first. */
export function listRhymeEntries(): RhymeEntry[] {
  const entries = Object.entries({ ...pronunciationByWord, ...PRONUNCIATION_OVERRIDES })
    .filter(([word]) => WORD.test(word) && isKnownWord(word))
    .map(([word, pronunciation]) => ({
      word,
      ...getRhymeSounds(pronunciation),
      isSuggested: isSuggestedWord(word),
      rank: getRank(word, pronunciation),
    }))
    .filter((entry) => entry.vowels !== '');
  return orderBy(entries, ['rank'], ['desc']);
}
