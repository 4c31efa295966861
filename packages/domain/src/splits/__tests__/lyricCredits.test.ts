import type { LyricLine, LyricSection } from '../../lyrics';
import { countLinesByWriter, haveLyricsChanged } from '../lyricCredits';

function buildLine(text: string, authorId: string, editorIds: string[] = []): LyricLine {
  return {
    id: text,
    text,
    authorId,
    lastEditorId: authorId,
    contributorIds: [authorId, ...editorIds],
  };
}

function buildVerse(...lines: LyricLine[]): LyricSection[] {
  return [{ id: 'verse', kind: 'verse', lines }];
}

describe('countLinesByWriter', () => {
  test('lists a former member by line count, and a member without lines', () => {
    const sections = buildVerse(buildLine('One', 'former'), buildLine(' ', 'member'));

    expect(countLinesByWriter(sections, ['member'])).toEqual([
      { writerId: 'former', authoredCount: 1, editedCount: 0 },
      { writerId: 'member', authoredCount: 0, editedCount: 0 },
    ]);
  });

  test('counts an edit of another author’s line separately', () => {
    const sections = buildVerse(buildLine('One', 'author', ['editor']));

    expect(countLinesByWriter(sections, [])).toContainEqual({
      writerId: 'editor',
      authoredCount: 0,
      editedCount: 1,
    });
  });
});

describe('haveLyricsChanged', () => {
  const first = buildLine('One', 'author');
  const second = buildLine('Two', 'author');

  test('ignores an added blank line', () => {
    expect(
      haveLyricsChanged(buildVerse(first), buildVerse(first, buildLine('', 'author')))
    ).toBe(false);
  });

  test.each([
    ['a changed word', buildVerse(first, { ...second, text: 'Three' })],
    ['a changed order', buildVerse(second, first)],
    ['a line retyped by another author', buildVerse(first, buildLine('Two', 'other'))],
  ])('detects %s', (_description, after) => {
    expect(haveLyricsChanged(buildVerse(first, second), after)).toBe(true);
  });
});
