import { matchesSearchTerms, parseSearchTerms } from '../../catalog';
import { LIMITS } from '../../core';
import { parseLyrics } from '../../lyricText';
import {
  buildTextIdea,
  DELETED_IDEA_RETENTION_MS,
  findExceededSongLimit,
  getIdeaTitle,
  listActiveIdeas,
  listExpiredIdeas,
  listIdeaLines,
} from '../ideas';
import { findMatchingLine, getIdeaSearchText } from '../ideaSearch';
import type { TextIdea } from '../types';

function buildIdea(fields: Partial<TextIdea>): TextIdea {
  return { ...buildTextIdea('idea', 'A line', 0), ...fields };
}

describe('getIdeaTitle', () => {
  test.each([
    ['the first line', 'Salt the steps\nfor you', 'Salt the steps'],
    ['the line after a heading', '[Chorus]\r\n\r\n  Radio   on', 'Radio on'],
    ['the text itself when it has no lyric line', 'Chorus:', 'Chorus:'],
  ])('uses %s', (_description, text, expectedTitle) => {
    expect(getIdeaTitle(buildIdea({ text }))).toBe(expectedTitle);
  });

  test('prefers the title that the user gave', () => {
    expect(getIdeaTitle(buildIdea({ title: 'Radio song' }))).toBe('Radio song');
  });

  test('fits the title limit without splitting a surrogate pair', () => {
    const prefix = 'a'.repeat(LIMITS.titleLength - 1);

    expect(getIdeaTitle(buildIdea({ text: `${prefix}🎹` }))).toBe(prefix);
  });
});

test('listActiveIdeas lists undeleted ideas, newest first', () => {
  const ideas = [
    buildIdea({ id: 'old', createdAt: 1 }),
    buildIdea({ id: 'deleted', createdAt: 2, deletedAt: 4 }),
    buildIdea({ id: 'new', createdAt: 3 }),
  ];

  expect(listActiveIdeas(ideas).map(({ id }) => id)).toEqual(['new', 'old']);
});

test('listExpiredIdeas lists only ideas deleted before the retention period', () => {
  const ideas = [
    buildIdea({ id: 'active' }),
    buildIdea({ id: 'expired', deletedAt: 0 }),
    buildIdea({ id: 'recent', deletedAt: 1 }),
  ];

  const expiredIdeas = listExpiredIdeas(ideas, DELETED_IDEA_RETENTION_MS + 1);

  expect(expiredIdeas.map(({ id }) => id)).toEqual(['expired']);
});

test.each([
  [null, 'la\n'.repeat(LIMITS.lineCount)],
  [null, 'la\nla\n\n'.repeat(LIMITS.sectionCount)],
  ['lineCount', 'la\n'.repeat(LIMITS.lineCount + 1)],
  ['sectionCount', 'la\nla\n\n'.repeat(LIMITS.sectionCount + 1)],
])('findExceededSongLimit returns %s (case %#)', (expectedLimit, text) => {
  expect(findExceededSongLimit(parseLyrics(text))).toBe(expectedLimit);
});

describe('search', () => {
  const idea = buildIdea({
    title: 'Café song',
    text: 'Don’t wait up\nthe rain won’t wait',
  });

  test.each(['CAFE', "don't", 'rain cafe'])('finds the idea by "%s"', (query) => {
    expect(matchesSearchTerms(getIdeaSearchText(idea), parseSearchTerms(query))).toBe(
      true
    );
  });

  test('picks the line with the most terms', () => {
    expect(findMatchingLine(idea, ['wait', 'rain'])).toBe('the rain won’t wait');
  });

  test('picks no line when only the title matches', () => {
    expect(findMatchingLine(idea, ['cafe'])).toBeNull();
  });
});

test("lists an idea's lines without its headings and blank lines", () => {
  expect(listIdeaLines('Low Tide\n\nVerse 1:\nGulls')).toEqual(['Low Tide', 'Gulls']);
});
