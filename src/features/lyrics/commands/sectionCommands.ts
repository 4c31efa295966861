import { generatePositionAt, type SectionKind } from '@couplet/domain';

import type { Lyrics } from '../stores/Lyrics';
import type { CommandResult } from '../types';
import { commitGroups, UNCHANGED } from './commit';
import { buildDeleteEdit, buildSectionDeleteEdit } from './editBuilders';
import {
  buildSectionGroups,
  findIndexById,
  getEndCaret,
  listSectionLines,
  listSections,
  type SectionDraft,
} from './structure';

function insertSection(
  lyrics: Lyrics,
  draft: SectionDraft,
  afterSectionId: string | null
): CommandResult {
  const sections = listSections(lyrics);
  const previousIndex = findIndexById(sections, afterSectionId);
  const index = previousIndex === -1 ? sections.length : previousIndex + 1;
  const { groups, lines } = buildSectionGroups(lyrics, [draft], index);
  return commitGroups(lyrics, groups, lines[0] ? getEndCaret(lines[0]) : null);
}

/** Adds a section with one empty line, by default at the end of the song. */
export function addSection(
  lyrics: Lyrics,
  kind: SectionKind,
  afterSectionId: string | null = null
): CommandResult {
  return insertSection(lyrics, { kind, lines: [] }, afterSectionId);
}

export function duplicateSection(lyrics: Lyrics, sectionId: string): CommandResult {
  const section = lyrics.getSection(sectionId);
  const lines = listSectionLines(lyrics, sectionId).map(({ id, text }) => ({
    text,
    sourceLineId: id,
  }));
  return section
    ? insertSection(lyrics, { kind: section.kind, lines }, sectionId)
    : UNCHANGED;
}

export function setSectionKind(
  lyrics: Lyrics,
  sectionId: string,
  kind: SectionKind
): CommandResult {
  const section = lyrics.getSection(sectionId);
  return section && section.kind !== kind
    ? commitGroups(lyrics, [[{ type: 'section', id: sectionId, kind }]])
    : UNCHANGED;
}

export function moveSection(
  lyrics: Lyrics,
  sectionId: string,
  direction: 'up' | 'down'
): CommandResult {
  const sections = listSections(lyrics);
  const index = findIndexById(sections, sectionId);
  const targetIndex = direction === 'up' ? index - 1 : index + 2;
  if (index === -1 || targetIndex < 0 || targetIndex > sections.length) {
    return UNCHANGED;
  }
  const position = generatePositionAt(sections, targetIndex);
  return commitGroups(lyrics, [[{ type: 'section', id: sectionId, position }]]);
}

/** Each line is deleted from the rev on screen, so a co-writer's newer text survives. */
export function deleteSection(lyrics: Lyrics, sectionId: string): CommandResult {
  if (findIndexById(listSections(lyrics), sectionId) === -1) {
    return UNCHANGED;
  }
  return commitGroups(lyrics, [
    ...listSectionLines(lyrics, sectionId).map((line) => [buildDeleteEdit(line)]),
    [buildSectionDeleteEdit(sectionId)],
  ]);
}
