import { diffTextSegments } from '../diffTextSegments';

function listChangedText(text: string, baseText: string): string[] {
  return diffTextSegments(text, baseText)
    .filter(({ isChanged }) => isChanged)
    .map((segment) => segment.text);
}

test.each([
  ['a replaced word', 'Rain on the tin roof', 'Rain on the old roof', ['tin']],
  ['a whole word for one changed letter', 'cold café', 'cold cafe', ['café']],
  ['a whole contraction', 'I don’t mind', 'I won’t mind', ['don’t']],
  ['punctuation without its word', 'Stay, darling', 'Stay darling', [',']],
  [
    'single characters in text without spaces',
    '今夜は星が見える',
    '今夜は月が見える',
    ['星'],
  ],
  ['a whole joined emoji', 'sing 👩‍🎤', 'sing 👨‍🎤', ['👩‍🎤']],
  ['everything when baseText is empty', 'New line', '', ['New line']],
  ['nothing for a removed word', 'Rain on the roof', 'Rain on the tin roof', []],
  ['nothing for a decomposed accent', 'cafe\u0301', 'caf\u00e9', []],
])('marks %s', (_description, text, baseText, expected) => {
  expect(listChangedText(text, baseText)).toEqual(expected);
});

test('returns segments that join to the text, with its whitespace', () => {
  const text = ' Slow  down,\n夜 is long ';

  const segments = diffTextSegments(text, 'Slow down, the day is long');

  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});
