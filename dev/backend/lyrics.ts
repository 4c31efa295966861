import { randomUUID } from 'node:crypto';

import {
  buildLyricDocuments,
  COLLECTIONS,
  type Line,
  type Section,
  type SectionKind,
} from '@couplet/domain';

import { setStoredDocument } from './documents';

interface Author {
  id: string;
}

export interface SectionFixture {
  kind: SectionKind;
  /** A plain string is a line by the default author. */
  lines: readonly (string | { text: string; author: Author })[];
}

/** Stores the lyrics of a project that has none. Returns the documents in song order. */
export async function createLyrics(
  projectId: string,
  defaultAuthor: Author,
  fixtures: readonly SectionFixture[],
  updatedAt = Date.now()
): Promise<{ sections: Section[]; lines: Line[] }> {
  const lyricSections = fixtures.map(({ kind, lines }) => ({
    id: randomUUID(),
    kind,
    lines: lines.map((line) => {
      const { text, author } =
        typeof line === 'string' ? { text: line, author: defaultAuthor } : line;
      return {
        id: randomUUID(),
        text,
        authorId: author.id,
        lastEditorId: author.id,
        contributorIds: text === '' ? [] : [author.id],
      };
    }),
  }));
  const { sections, lines } = buildLyricDocuments(lyricSections, updatedAt);
  await Promise.all([
    ...sections.map((section) =>
      setStoredDocument(COLLECTIONS.sections(projectId), section)
    ),
    ...lines.map((line) => setStoredDocument(COLLECTIONS.lines(projectId), line)),
  ]);
  return { sections, lines };
}
