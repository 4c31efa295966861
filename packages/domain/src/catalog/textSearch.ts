import { normalizeSearchText } from '../core';

/** Also drops punctuation, so "dont" and "don't" both find "don’t". */
export function normalizeCatalogText(text: string): string {
  return normalizeSearchText(text).replace(/\p{P}/gu, '');
}

export function parseSearchTerms(query: string): string[] {
  return normalizeCatalogText(query)
    .split(' ')
    .filter((term) => term !== '');
}

/** `normalizedText` comes from `normalizeCatalogText`. The terms can be in any order. */
export function matchesSearchTerms(
  normalizedText: string,
  terms: readonly string[]
): boolean {
  return terms.length > 0 && terms.every((term) => normalizedText.includes(term));
}

/** Splits `text` into words and whitespace, and marks each word that contains a term. */
export function markMatchingWords(
  text: string,
  terms: readonly string[]
): { text: string; isMatch: boolean }[] {
  return text.split(/(\s+)/).map((word) => {
    const normalizedWord = normalizeCatalogText(word);
    return { text: word, isMatch: terms.some((term) => normalizedWord.includes(term)) };
  });
}
