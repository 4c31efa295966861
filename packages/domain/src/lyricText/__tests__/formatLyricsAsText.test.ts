import { SECTION_KINDS, type SectionKind } from '../../lyrics/types';
import { formatLyricsAsText } from '../formatLyricsAsText';
import { parseLyrics } from '../parseLyrics';

function buildSection(kind: SectionKind, ...texts: string[]) {
  return { kind, lines: texts.map((text) => ({ text })) };
}

test('numbers only the kinds that repeat', () => {
  const text = formatLyricsAsText([
    buildSection('verse', 'One'),
    buildSection('chorus', 'Two', ' '),
    buildSection('verse'),
  ]);

  expect(text).toBe('[Verse 1]\nOne\n\n[Chorus]\nTwo\n\n[Verse 2]');
});

test.each(SECTION_KINDS)('round-trips a section of kind %s', (kind) => {
  const text = formatLyricsAsText([buildSection(kind, 'Lamps on the pier')]);

  expect(parseLyrics(text)).toMatchObject([{ kind, lines: ['Lamps on the pier'] }]);
});

test('round-trips lyrics that read like headings or separators', () => {
  const lines = ['Chorus', '[Bridge]', 'Hook: line and sinker', '---'];

  const text = formatLyricsAsText([buildSection('verse', ...lines)]);

  expect(parseLyrics(text)).toMatchObject([{ kind: 'verse', lines }]);
});
