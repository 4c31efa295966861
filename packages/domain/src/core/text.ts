import { deburr } from 'es-toolkit';

/** Folds case, accents and whitespace: "  ZOË  Sørensen" becomes "zoe sorensen". */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase()).replace(/\s+/g, ' ').trim();
}

/** Returns the first code point of the first and the last word, in upper case. */
export function getInitials(displayName: string): string {
  const allWords = displayName.normalize('NFC').trim().split(/\s+/);
  const words = allWords.filter(
    (_, index) => index === 0 || index === allWords.length - 1
  );
  return words
    .map((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

export function getFirstName(displayName: string): string {
  return displayName.trim().replace(/\s.*/s, '');
}
