import { getLinkHost, normalizeLinkUrl } from '..';

test.each([
  ['example.com/x', 'https://example.com/x'],
  ['  Example.COM/Song?t=1:30 ', 'https://example.com/Song?t=1:30'],
  ['HTTP://example.com', 'http://example.com'],
  ['example.com:8080/a', 'https://example.com:8080/a'],
  ['música.example/@año', 'https://música.example/@año'],
  ['Listen to Low Tide: https://example.com/t/1?si=2.', 'https://example.com/t/1?si=2'],
  ['Low Tide\nhttps://example.com/t/1 #nowplaying', 'https://example.com/t/1'],
  ['See https://example.com/Tide_(album)', 'https://example.com/Tide_(album)'],
  ['Low Tide (https://example.com/a)', 'https://example.com/a'],
  ['<https://example.com/a>', 'https://example.com/a'],
])('normalizes %j', (text, expectedUrl) => {
  expect(normalizeLinkUrl(text)).toBe(expectedUrl);
});

test.each([
  'javascript:alert(1)',
  ' JavaScript://example.com/%0Aalert(1)',
  'file:///notes.txt',
  'mailto:writer@example.com',
  'https://example.com@other.example',
  'drum sound',
  'either https://example.com/a or https://example.com/b',
  'https://example.com/a https://example.com/b',
  'https://',
  '',
])('rejects %j', (text) => {
  expect(normalizeLinkUrl(text)).toBeNull();
});

test('shows the host without www, port or path', () => {
  expect(getLinkHost('https://www.example.com:8080/a')).toBe('example.com');
});
