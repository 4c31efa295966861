import { comparePositions, type DraftLine, type Line } from '@couplet/domain';

import {
  getLine,
  getStoredLine,
  type Lyrics,
  type OutlineSection,
} from '@/features/lyrics';

import type { Editor } from '../stores/editor';
import type { PresenceState } from '../stores/presenceStore';

function listUncommittedDrafts(lyrics: Lyrics, presence: PresenceState): DraftLine[] {
  return [...presence.presenceByLineId.values()]
    .flatMap(({ drafts }) => drafts.slice(0, 1))
    .filter((draft) => !getStoredLine(lyrics, draft.id));
}

/** Changes when a co-writer starts a new line, but not while they type in it. */
export function listUncommittedLineIds(
  lyrics: Lyrics,
  presence: PresenceState
): string[] {
  return listUncommittedDrafts(lyrics, presence).map((draft) => draft.id);
}

/**
 * The line under the caret, once a co-writer has deleted it or its section. Removing it would
 * close the keyboard and drop the user's next keys. Typing in it offers to restore it instead.
 */
function findRemovedCaretLine(
  { focus, lyrics }: Editor,
  outline: readonly OutlineSection[]
): Line | undefined {
  const { activeRowId } = focus.getState();
  const isListed = outline.some(({ lineIds }) =>
    lineIds.some((id) => id === activeRowId)
  );
  return activeRowId === null || isListed ? undefined : getLine(lyrics, activeRowId);
}

/** Puts a deleted section back at its position, without lines. */
function insertDeletedSection(
  lyrics: Lyrics,
  outline: readonly OutlineSection[],
  sectionId: string
): readonly OutlineSection[] {
  const section = lyrics.getSection(sectionId);
  if (!section || outline.some(({ id }) => id === sectionId)) return outline;
  const index = outline
    .flatMap(({ id }) => lyrics.getSection(id) ?? [])
    .filter((other) => comparePositions(other, section) < 0).length;
  return [
    ...outline.slice(0, index),
    { id: sectionId, kind: section.kind, number: null, lineIds: [] },
    ...outline.slice(index),
  ];
}

/**
 * Adds the rows that the song does not hold: new lines that co-writers are still typing, and
 * the line under the caret after a co-writer deleted it, with its section.
 */
export function insertTransientLines(
  editor: Editor,
  outline: readonly OutlineSection[]
): OutlineSection[] {
  const { lyrics, presence } = editor;
  const caretLine = findRemovedCaretLine(editor, outline);
  const transientLines = [
    ...listUncommittedDrafts(lyrics, presence.getState()),
    ...(caretLine ? [caretLine] : []),
  ];
  const sections = caretLine
    ? insertDeletedSection(lyrics, outline, caretLine.sectionId)
    : outline;
  return sections.map((section) => {
    const addedLines = transientLines.filter((line) => line.sectionId === section.id);
    if (addedLines.length === 0) return section;
    const lines = section.lineIds.flatMap((lineId) => getLine(lyrics, lineId) ?? []);
    const lineIds = [...lines, ...addedLines].sort(comparePositions).map(({ id }) => id);
    return { ...section, lineIds };
  });
}
