import { comparePositions, isActive, type DraftLine, type Line } from '@couplet/domain';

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

/** Removing it would drop the user's next keys. Typing in it offers to restore it instead. */
function listDeletedCaretLine({ focus, lyrics }: Editor): Line[] {
  const { activeRowId } = focus.getState();
  const line = activeRowId === null ? undefined : getLine(lyrics, activeRowId);
  return line && !isActive(line) ? [line] : [];
}

/**
 * Adds the rows that the song does not hold: new lines that co-writers are still typing, and
 * the line under the caret after a co-writer deleted it.
 */
export function insertTransientLines(
  editor: Editor,
  outline: readonly OutlineSection[]
): OutlineSection[] {
  const { lyrics, presence } = editor;
  const transientLines = [
    ...listUncommittedDrafts(lyrics, presence.getState()),
    ...listDeletedCaretLine(editor),
  ];
  return outline.map((section) => {
    const addedLines = transientLines.filter((line) => line.sectionId === section.id);
    if (addedLines.length === 0) return section;
    const lines = section.lineIds.flatMap((lineId) => getLine(lyrics, lineId) ?? []);
    const lineIds = [...lines, ...addedLines].sort(comparePositions).map(({ id }) => id);
    return { ...section, lineIds };
  });
}
