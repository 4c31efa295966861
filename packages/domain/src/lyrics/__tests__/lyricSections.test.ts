import {
  buildLyricDocuments,
  buildLyricSections,
  numberSections,
  type LyricSection,
} from '..';

const CREDIT = { authorId: 'ana', lastEditorId: 'ana', contributorIds: ['ana'] };
const SONG: LyricSection[] = [
  {
    id: 'verse',
    kind: 'verse',
    lines: [
      { id: 'z', text: 'First', ...CREDIT },
      { id: 'a', text: 'Second', ...CREDIT },
    ],
  },
  { id: 'chorus', kind: 'chorus', lines: [{ id: 'm', text: 'Third', ...CREDIT }] },
];

test('orders documents by position', () => {
  const { sections, lines } = buildLyricDocuments(SONG, 1);

  expect(buildLyricSections(sections.reverse(), lines.reverse())).toEqual(SONG);
});

test('leaves out deleted lines and sections', () => {
  const { sections, lines } = buildLyricDocuments(SONG, 1);
  sections[1]!.deletedAt = 2;
  lines[0]!.deletedAt = 2;

  expect(buildLyricSections(sections, lines)).toMatchObject([
    { lines: [{ text: 'Second' }] },
  ]);
});

test('numbers only the kinds that occur more than once', () => {
  const sections = numberSections([
    { kind: 'verse' },
    { kind: 'chorus' },
    { kind: 'verse' },
  ]);

  expect(sections.map(({ number }) => number)).toEqual([1, null, 2]);
});
