import { deburr } from 'es-toolkit';

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/**
 * Folds case, accents and whitespace: "  ZOË  Sørensen" becomes "zoe sorensen". It also folds
 * the Greek final sigma, and the apostrophes and hyphens that keyboards substitute.
 */
export function normalizeSearchText(text: string): string {
  return collapseWhitespace(deburr(text.normalize('NFKD').toLowerCase()))
    .replaceAll('ς', 'σ')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[‐–—]/g, '-');
}

/**
 * Returns the first letter or digit of the first and the last word, in upper case. A name
 * with neither, such as an emoji, gives its first code point.
 */
export function getInitials(displayName: string): string {
  const name = displayName.normalize('NFC').trim();
  const letters = name
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const initials = letters.filter(
    (_, index) => index === 0 || index === letters.length - 1
  );
  return initials.join('').toUpperCase() || (Array.from(name)[0] ?? '');
}

export function getFirstName(displayName: string): string {
  return displayName.trim().replace(/\s.*/s, '');
}

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

/** Whether the first letter of `text` belongs to a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_START.test(text);
}
