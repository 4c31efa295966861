import { countBy, pick } from 'es-toolkit';

import { assignPositions, comparePositions } from '../core';
import { isActive } from './edits';
import type { Line, LyricDocuments, LyricSection, Section, SectionKind } from './types';

/** Orders stored documents into the song. Deleted sections and lines are left out. */
export function buildLyricSections(
  sections: readonly Section[],
  lines: readonly Line[]
): LyricSection[] {
  const linesBySectionId = new Map(sections.map(({ id }): [string, Line[]] => [id, []]));
  for (const line of lines.filter(isActive)) {
    linesBySectionId.get(line.sectionId)?.push(line);
  }
  return sections
    .filter(isActive)
    .sort(comparePositions)
    .map(({ id, kind }) => ({
      id,
      kind,
      lines: (linesBySectionId.get(id) ?? [])
        .sort(comparePositions)
        .map((line) =>
          pick(line, ['id', 'text', 'authorId', 'lastEditorId', 'contributorIds'])
        ),
    }));
}

/** Numbers the sections of each kind from 1. The only one of its kind gets `null`. */
export function numberSections<Item extends { kind: SectionKind }>(
  sections: readonly Item[]
): (Item & { number: number | null })[] {
  const totalByKind = countBy(sections, ({ kind }) => kind);
  const lastNumberByKind = new Map<SectionKind, number>();
  return sections.map((section) => {
    const number = (lastNumberByKind.get(section.kind) ?? 0) + 1;
    lastNumberByKind.set(section.kind, number);
    return { ...section, number: totalByKind[section.kind] > 1 ? number : null };
  });
}

/** The inverse of `buildLyricSections`: new documents with the given ids and credit. */
export function buildLyricDocuments(
  lyricSections: readonly LyricSection[],
  now: number
): LyricDocuments {
  return {
    sections: assignPositions(lyricSections).map(({ id, kind, position }) => ({
      id,
      kind,
      position,
      rev: 1,
      deletedAt: null,
    })),
    lines: lyricSections.flatMap((section) =>
      assignPositions(section.lines).map((line) => ({
        ...line,
        sectionId: section.id,
        rev: 1,
        updatedAt: now,
        deletedAt: null,
      }))
    ),
  };
}
