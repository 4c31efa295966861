import {
  assignPositions,
  type EditGroup,
  type Section,
  type SectionKind,
} from '@couplet/domain';

import type { Lyrics } from '../stores/Lyrics';
import type { Caret, OutlineSection, VisibleLine } from '../types';
import { buildInsertEdit, buildSectionInsertEdit, type NewLine } from './editBuilders';

export type LineDraft = Pick<NewLine, 'text' | 'sourceLineId'>;

export interface SectionDraft {
  kind: SectionKind;
  lines: LineDraft[];
}

export function getOutline(lyrics: Lyrics): OutlineSection[] {
  return lyrics.view.getState().outline;
}

export function listSections(lyrics: Lyrics): Section[] {
  return getOutline(lyrics).flatMap(({ id }) => lyrics.getSection(id) ?? []);
}

export function listSectionLines(lyrics: Lyrics, sectionId: string): VisibleLine[] {
  const section = getOutline(lyrics).find(({ id }) => id === sectionId);
  return (section?.lineIds ?? []).flatMap((id) => lyrics.getLine(id) ?? []);
}

export function findIndexById(
  items: readonly { id: string }[],
  id: string | null
): number {
  return items.findIndex((item) => item.id === id);
}

export function getEndCaret({ id, text }: { id: string; text: string }): Caret {
  return { lineId: id, offset: text.length };
}

/** Where the caret goes when the line disappears: the end of the previous line, or else the next. */
export function findNeighborCaret(lyrics: Lyrics, lineId: string): Caret | null {
  const lineIds = getOutline(lyrics).flatMap((section) => section.lineIds);
  const index = lineIds.indexOf(lineId);
  const neighborId = lineIds[index - 1] ?? lineIds[index + 1];
  const neighbor = neighborId === undefined ? undefined : lyrics.getLine(neighborId);
  return neighbor ? getEndCaret(neighbor) : null;
}

/** Gives the drafts ids, and positions at `index` of the section's lines. */
export function createLinesAt(
  lyrics: Lyrics,
  drafts: LineDraft[],
  { sectionId, index }: { sectionId: string; index: number }
): NewLine[] {
  return assignPositions(drafts, listSectionLines(lyrics, sectionId), index).map(
    (draft) => ({
      ...draft,
      id: lyrics.generateId(),
      sectionId,
    })
  );
}

/** Each section precedes its lines, and has at least one line to type in. */
export function buildSectionGroups(
  lyrics: Lyrics,
  drafts: SectionDraft[],
  index: number
): { groups: EditGroup[]; lines: NewLine[] } {
  const sections = assignPositions(drafts, listSections(lyrics), index).map((draft) => {
    const id = lyrics.generateId();
    const lineDrafts = draft.lines.length > 0 ? draft.lines : [{ text: '' }];
    return {
      ...draft,
      id,
      lines: createLinesAt(lyrics, lineDrafts, { sectionId: id, index: 0 }),
    };
  });
  return {
    groups: sections.flatMap((section) => [
      [buildSectionInsertEdit(section)],
      ...section.lines.map((line) => [buildInsertEdit(line)]),
    ]),
    lines: sections.flatMap((section) => section.lines),
  };
}
