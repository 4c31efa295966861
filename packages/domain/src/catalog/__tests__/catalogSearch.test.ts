import { buildCatalog } from '../catalogItems';
import { buildCatalogSearchIndex, searchCatalog } from '../catalogSearch';
import { markMatchingWords, parseSearchTerms } from '../textSearch';
import { buildCatalogProject, buildFolder } from './builders';

const PROJECTS = [
  buildCatalogProject('lyric-song', { title: 'Salt', updatedAt: 30 }),
  buildCatalogProject('title-song', { title: 'Harbour Café', updatedAt: 20 }),
  buildCatalogProject('shared-song', {
    title: 'Kites',
    participants: {
      owner: { displayName: 'Owner', colorIndex: 0 },
      cowriter: { displayName: 'Zoë Sørensen', colorIndex: 1 },
    },
  }),
  buildCatalogProject('deleted-song', { title: 'Glacier', deletedAt: 5 }),
];
const INDEX = buildCatalogSearchIndex(
  buildCatalog(PROJECTS, [buildFolder('folder', null, { name: 'Winter EP' })], []),
  'owner',
  new Map([['lyric-song', 'Nets on the rail\nDon’t wait by the harbour, love']])
);

function listResultIds(query: string): string[] {
  return searchCatalog(INDEX, parseSearchTerms(query)).map(({ item }) => item.id);
}

test.each([
  ['a title without its accent, case or spacing', '  CAFE ', ['title-song']],
  ['the words of a title in another order', 'cafe harbour', ['title-song']],
  ['a co-writer without accents', 'zoe sorensen', ['shared-song']],
  ['a lyric typed with a straight apostrophe', "don't wait", ['lyric-song']],
  ['a lyric typed without punctuation', 'harbour love', ['lyric-song']],
  ['a folder', 'winter', ['folder']],
])('finds %s', (_description, query, expectedIds) => {
  expect(listResultIds(query)).toEqual(expectedIds);
});

test.each([
  ['a deleted project', 'glacier'],
  ['the name of the searching user', 'owner'],
  ['words from different lines', 'nets love'],
  ['a query of punctuation alone', '.*'],
])('finds nothing for %s', (_description, query) => {
  expect(listResultIds(query)).toEqual([]);
});

test('ranks a title match above a later-edited lyric match', () => {
  expect(listResultIds('harbour')).toEqual(['title-song', 'lyric-song']);
});

test('returns the matching line as it was written', () => {
  const [result] = searchCatalog(INDEX, ['wait']);

  expect(result?.match).toMatchObject({
    field: 'lyric',
    text: 'Don’t wait by the harbour, love',
  });
});

test('markMatchingWords marks the words that contain a term', () => {
  const words = markMatchingWords('Don’t wait here', ['dont']);

  expect(words.filter(({ isMatch }) => isMatch)).toEqual([
    { text: 'Don’t', isMatch: true },
  ]);
});
