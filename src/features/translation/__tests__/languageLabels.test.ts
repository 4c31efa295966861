import { searchLanguages } from '../services/languageLabels';

test.each([
  ['spanish mexico', 'es-MX'],
  [' ESPANOL ', 'es-419'],
  ['pt-BR', 'pt-BR'],
  ['한국', 'ko'],
])('the search text %j finds %s', (searchText, language) => {
  expect(searchLanguages(searchText)).toContain(language);
});

test('an unknown name finds nothing', () => {
  expect(searchLanguages('klingon')).toEqual([]);
});
