import { uniq } from 'es-toolkit';

import { normalizeSearchText } from '../core';
import type { ProfileFields, ProfileSearchIndex } from './types';

function listPrefixes(text: string): string[] {
  const characters = Array.from(text);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Indexes the name from the start of each word, so "zoe s" and "soren" both match. */
export function buildProfileSearchIndex(fields: ProfileFields): ProfileSearchIndex {
  const words = normalizeSearchText(fields.displayName).split(' ');
  const nameSuffixes = words.map((_, index) => words.slice(index).join(' '));
  return {
    tags: Object.fromEntries(
      [...fields.genres, ...fields.skills].map((tag) => [tag, true])
    ),
    namePrefixes: uniq(nameSuffixes.flatMap(listPrefixes)),
  };
}
