import { attempt, randomInt } from 'es-toolkit';
import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';
import { string } from 'yup';

/** The base-62 digits without 0, which a fractional index must not end with. */
const JITTER_DIGITS = '123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const JITTER_LENGTH = 4;

/** An item ordered by a fractional index. */
export interface Positioned {
  id: string;
  position: string;
}

/** The library throws on a malformed key, which would stop every insert next to it. */
function isFractionalIndex(position: string | undefined): boolean {
  const [error] = attempt(() => generateKeyBetween(position, null));
  return error === null;
}

export const positionSchema = string()
  .required()
  .matches(/^[0-9A-Za-z]{1,1000}$/)
  .test('fractionalIndex', '${path} must be a fractional index', isFractionalIndex);

/**
 * `null` stands for the start or the end of the list. A random suffix keeps concurrent
 * inserts apart. Any string that starts with the result is also between the bounds.
 */
export function generatePosition(lower: string | null, upper: string | null): string {
  let key = generateKeyBetween(lower, upper);
  // A suffix could carry a prefix of `upper` past it.
  while (upper?.startsWith(key)) {
    key = generateKeyBetween(key, upper);
  }
  const jitter = Array.from({ length: JITTER_LENGTH }, () =>
    JITTER_DIGITS.charAt(randomInt(JITTER_DIGITS.length))
  );
  return key + jitter.join('');
}

/**
 * A position for inserting at `index` of the ordered `siblings`. Nothing fits between equal
 * positions, so the result then follows all of them.
 */
export function generatePositionAt(
  siblings: readonly Positioned[],
  index: number
): string {
  const lower = siblings[index - 1]?.position ?? null;
  const upper = siblings.slice(index).find(({ position }) => position !== lower);
  return generatePosition(lower, upper?.position ?? null);
}

/** Positions `items` as one run at `index`. Concurrent runs do not interleave. */
export function assignPositions<Item extends object>(
  items: readonly Item[],
  siblings: readonly Positioned[] = [],
  index: number = siblings.length
): (Item & { position: string })[] {
  const first = generatePositionAt(siblings, index);
  const others = generateNKeysBetween(first, `${first}z`, Math.max(items.length - 1, 0));
  return items.map((item, itemIndex) => ({
    ...item,
    position: others[itemIndex - 1] ?? first,
  }));
}

/** Compares by code unit, because `localeCompare` orders letter case differently. */
export function comparePositions(first: Positioned, second: Positioned): number {
  if (first.position !== second.position) {
    return first.position < second.position ? -1 : 1;
  }
  return first.id < second.id ? -1 : Number(first.id > second.id);
}
