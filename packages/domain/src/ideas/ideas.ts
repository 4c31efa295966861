import { orderBy, sumBy } from 'es-toolkit';

import { collapseWhitespace, LIMITS, truncateText } from '../core';
import { parseLyrics, type ParsedSection } from '../lyricText';
import type { MediaFile } from '../media';
import type { AudioIdea, Idea, TextIdea } from './types';

/** Far longer than Undo is offered, so that no other phone purges an idea meanwhile. */
export const DELETED_IDEA_RETENTION_MS = 60 * 60 * 1000;

/** The idea takes the file's id, so that one recording never becomes two ideas. */
export function buildAudioIdea(file: MediaFile, createdAt: number): AudioIdea {
  return {
    id: file.id,
    kind: 'audio',
    title: file.name,
    text: null,
    mediaId: file.id,
    durationSeconds: file.durationSeconds ?? 0,
    convertedProjectId: null,
    createdAt,
    deletedAt: null,
  };
}

export function buildTextIdea(id: string, text: string, createdAt: number): TextIdea {
  return {
    id,
    kind: 'text',
    title: '',
    text,
    mediaId: null,
    durationSeconds: null,
    convertedProjectId: null,
    createdAt,
    deletedAt: null,
  };
}

/** The lines that are neither blank nor a heading, or `text` itself when it has no such line. */
export function listIdeaLines(text: string): string[] {
  const lyricLines = parseLyrics(text).flatMap(({ lines }) => lines);
  return lyricLines.length > 0 ? lyricLines : [text];
}

/** An untitled text idea goes by its first line that is not a section heading. */
export function getIdeaTitle(idea: Idea): string {
  if (idea.kind === 'audio' || idea.title !== '') {
    return idea.title;
  }
  const [firstLine = ''] = listIdeaLines(idea.text);
  return truncateText(collapseWhitespace(firstLine), LIMITS.titleLength).trim();
}

/** Newest first. */
export function listActiveIdeas(ideas: Idea[]): Idea[] {
  return orderBy(
    ideas.filter(({ deletedAt }) => deletedAt === null),
    ['createdAt'],
    ['desc']
  );
}

export function listExpiredIdeas(ideas: Idea[], now: number): Idea[] {
  return ideas.filter(
    ({ deletedAt }) => deletedAt !== null && now - deletedAt > DELETED_IDEA_RETENTION_MS
  );
}

/** The limit that a new song with these sections would exceed, if any. */
export function findExceededSongLimit(
  sections: ParsedSection[]
): 'lineCount' | 'sectionCount' | null {
  // A section without lyrics gets one blank line.
  if (sumBy(sections, ({ lines }) => Math.max(lines.length, 1)) > LIMITS.lineCount) {
    return 'lineCount';
  }
  return sections.length > LIMITS.sectionCount ? 'sectionCount' : null;
}
