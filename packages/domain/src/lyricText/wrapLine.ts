import { LIMITS } from '../core';

const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

/** The last space that fits, or else the limit itself, moved off a surrogate pair. */
function findBreakIndex(text: string): number {
  const spaceIndex = text.slice(0, LIMITS.lineLength + 1).search(/\s\S*$/);
  if (spaceIndex > 0) return spaceIndex;
  return LIMITS.lineLength - (LOW_SURROGATE.test(text.charAt(LIMITS.lineLength)) ? 1 : 0);
}

/** Breaks text at word boundaries into lines of at most `LIMITS.lineLength`. */
export function wrapLine(text: string): string[] {
  const lines: string[] = [];
  let remainder = text;
  while (remainder.length > LIMITS.lineLength) {
    const breakIndex = findBreakIndex(remainder);
    lines.push(remainder.slice(0, breakIndex).trimEnd());
    remainder = remainder.slice(breakIndex).trimStart();
  }
  return remainder === '' && lines.length > 0 ? lines : [...lines, remainder];
}
