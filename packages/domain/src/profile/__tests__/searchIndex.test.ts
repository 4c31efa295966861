import { normalizeSearchText } from '../../core';
import { buildProfileSearchIndex } from '../searchIndex';
import type { ProfileFields } from '../types';

const FIELDS: ProfileFields = {
  displayName: 'Nia Adair',
  handle: 'nia',
  role: 'both',
  genres: ['pop'],
  skills: ['topline'],
  bio: '',
  searchable: true,
};

function listNamePrefixes(displayName: string): string[] {
  return buildProfileSearchIndex({ ...FIELDS, displayName }).namePrefixes;
}

test.each([
  ['Zoë Sørensen', 'ZOË'],
  ['Zoë Sørensen', 'zoe s'],
  ['Zoë Sørensen', 'soren'],
  ['Mary-Jane O’Neil', 'jane'],
  ['Mary-Jane O’Neil', 'mary-j'],
  ['Mary-Jane O’Neil', 'mary jane'],
  ['Mary-Jane O’Neil', "o'n"],
  ['Mary-Jane O’Neil', 'oneil'],
  ['J.P. (Sunny) Park', 'jp'],
  ['J.P. (Sunny) Park', 'sunny'],
  ['김민준', '김미'],
])('indexes %j under the search %j', (displayName, searchText) => {
  expect(listNamePrefixes(displayName)).toContain(normalizeSearchText(searchText));
});

test('does not index the middle of a word', () => {
  expect(listNamePrefixes('Zoë Sørensen')).not.toContain('rensen');
});

test('bounds the prefixes of a name that expands under normalization', () => {
  const prefixLengths = listNamePrefixes('ﷺ'.repeat(40)).map((prefix) => prefix.length);

  expect(Math.max(...prefixLengths)).toBe(120);
});

test('tags the profile with its genres and skills', () => {
  expect(buildProfileSearchIndex(FIELDS).tags).toEqual({ pop: true, topline: true });
});
