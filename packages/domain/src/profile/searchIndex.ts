import { uniq } from 'es-toolkit';

import { LIMITS, normalizeSearchText } from '../core';
import type { ProfileFields, ProfileSearchIndex } from './types';

/** A Hangul syllable normalizes to three letters. Rare ligatures expand much further. */
const MAX_INDEXED_LENGTH = LIMITS.displayNameLength * 3;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

function listPrefixes(text: string): string[] {
  const characters = Array.from(text);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** The whole name, and the rest of it from the start of each word. */
function listWordSuffixes(name: string): string[] {
  return [
    name,
    ...Array.from(name.matchAll(WORD_PATTERN), ({ index }) => name.slice(index)),
  ];
}

/** "mary-jane o'neil" is also typed as "mary jane o'neil" and "mary jane oneil". */
function listSpellings(name: string): string[] {
  const withoutHyphens = name.replaceAll('-', ' ');
  return [name, withoutHyphens, withoutHyphens.replace(/['.]/g, '')];
}

/** Indexes the name from the start of each word, so "zoe s" and "soren" both match. */
export function buildProfileSearchIndex(fields: ProfileFields): ProfileSearchIndex {
  const name = Array.from(normalizeSearchText(fields.displayName))
    .slice(0, MAX_INDEXED_LENGTH)
    .join('');
  return {
    tags: Object.fromEntries(
      [...fields.genres, ...fields.skills].map((tag) => [tag, true])
    ),
    namePrefixes: uniq(
      listSpellings(name).flatMap(listWordSuffixes).flatMap(listPrefixes)
    ),
  };
}
