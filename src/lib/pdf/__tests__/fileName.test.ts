import { buildPdfFileName } from '../fileName';

test.each([
  ['Porch Light', 'Porch Light - Split sheet.pdf'],
  ['../A/B: <live>?', 'A B live - Split sheet.pdf'],
  ['100% #1 [demo]', '100 1 demo - Split sheet.pdf'],
  ['Θάλασσα 바다 بحر', 'Θάλασσα 바다 بحر - Split sheet.pdf'],
  ['❤️ ...', 'Split sheet.pdf'],
])('names the file of %j %j', (title, expectedFileName) => {
  expect(buildPdfFileName(title, 'Split sheet')).toBe(expectedFileName);
});

test('keeps the name of a title with four-byte characters within 255 bytes', () => {
  const fileName = buildPdfFileName('𠮷'.repeat(100), 'Agreement record 2027-01-10');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
