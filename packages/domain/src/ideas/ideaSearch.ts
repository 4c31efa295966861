import { maxBy } from 'es-toolkit';

import { matchesSearchTerms, normalizeCatalogText } from '../catalog';
import { LINE_BREAK } from '../lyricText';
import type { Idea } from './types';

/** What `matchesSearchTerms` compares: the title and the whole text, normalized. */
export function getIdeaSearchText({ title, text }: Idea): string {
  return normalizeCatalogText(`${title} ${text ?? ''}`);
}

/** The first line of the idea's text with the most terms, or `null` when none has any. */
export function findMatchingLine(idea: Idea, terms: readonly string[]): string | null {
  const lines = (idea.text ?? '').split(LINE_BREAK).map((text) => {
    const normalizedText = normalizeCatalogText(text);
    const matchingTerms = terms.filter((term) =>
      matchesSearchTerms(normalizedText, [term])
    );
    return { text, matchCount: matchingTerms.length };
  });
  const bestLine = maxBy(lines, ({ matchCount }) => matchCount);
  return bestLine?.matchCount ? bestLine.text.trim() : null;
}
