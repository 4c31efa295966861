import { sumBy } from 'es-toolkit';

/** Indexed by value: "zero" to "nineteen". */
const SMALL_NUMBER_COUNTS = [2, 1, 1, 1, 1, 1, 1, 2, 1, 1, 1, 3, 1, 2, 2, 2, 2, 3, 2, 2];
const SCALES = [1_000_000, 1000, 100];
const SCALE_WORD_COUNT = 2;
const YEAR = /^(1[1-9]|20)([1-9]\d)$/;
const MAX_CARDINAL_DIGITS = 9;

function countCardinal(value: number): number {
  const smallNumberCount = SMALL_NUMBER_COUNTS[value];
  if (smallNumberCount !== undefined) return smallNumberCount;

  const scale = SCALES.find((candidate) => value >= candidate);
  const remainder = value % (scale ?? 10);
  const tensCount = value - remainder === 70 ? 3 : 2;
  const leadingCount = scale
    ? countCardinal(Math.floor(value / scale)) + SCALE_WORD_COUNT
    : tensCount;
  return leadingCount + (remainder > 0 ? countCardinal(remainder) : 0);
}

function splitSpokenGroups(digits: string): string[] {
  if (digits.length > MAX_CARDINAL_DIGITS) return [...digits];
  return YEAR.exec(digits)?.slice(1) ?? [digits];
}

/** Counts `digits` as spoken: "66" is "sixty-six" and "1985" is "nineteen eighty-five". */
export function countNumberSyllables(digits: string): number {
  return sumBy(splitSpokenGroups(digits), (group) => countCardinal(Number(group)));
}
