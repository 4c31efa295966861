import {
  generateJitteredKeyBetween,
  generateNJitteredKeysBetween,
} from 'fractional-indexing-jittered';
import { string } from 'yup';

/** An item ordered by a fractional index. */
export interface Positioned {
  id: string;
  position: string;
}

export const positionSchema = string()
  .required()
  .matches(/^[0-9A-Za-z]{1,1000}$/);

/** `null` stands for the start or the end of the list. Jitter keeps concurrent inserts apart. */
export function generatePosition(lower: string | null, upper: string | null): string {
  return generateJitteredKeyBetween(lower, upper);
}

export function generatePositions(
  lower: string | null,
  upper: string | null,
  count: number
): string[] {
  return generateNJitteredKeysBetween(lower, upper, count);
}

/** Compares by code unit, because `localeCompare` orders letter case differently. */
export function comparePositions(first: Positioned, second: Positioned): number {
  if (first.position !== second.position) {
    return first.position < second.position ? -1 : 1;
  }
  return first.id < second.id ? -1 : Number(first.id > second.id);
}
