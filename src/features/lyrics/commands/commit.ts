import {
  countAdditions,
  isActive,
  LIMITS,
  NO_BASE_REV,
  type EditGroup,
  type LineEdit,
  type LyricEdit,
  type LyricsReader,
  type SectionEdit,
} from '@couplet/domain';
import { sumBy } from 'es-toolkit';

import type { Lyrics, UndoableGroup, UndoStep } from '../stores/Lyrics';
import { appendGroups } from '../stores/outbox';
import type { Caret, CommandResult, CountLimit } from '../types';
import { buildDeleteEdit, buildRestoreEdit, buildTextEdit } from './editBuilders';
import { getOutline } from './structure';

/** Keystrokes in one line with shorter pauses than this are one undo step. */
const TYPING_PAUSE_MS = 1_500;
const MAX_UNDO_STEP_COUNT = 200;

export const UNCHANGED: CommandResult = { status: 'unchanged' };

function invertLineEdit(
  edit: LineEdit,
  group: EditGroup,
  before: LyricsReader
): LineEdit {
  const { id, content } = edit;
  const line = before.getLine(id);
  if (!line || !isActive(line)) {
    const pairedEdit = group.find((other) => other.id !== id);
    return {
      ...buildDeleteEdit({ id, text: content?.text ?? '', rev: NO_BASE_REV }),
      ...(pairedEdit && { mergedIntoLineId: pairedEdit.id }),
    };
  }
  if (!content) {
    return { ...edit, placement: { sectionId: line.sectionId, position: line.position } };
  }
  return content.isDeleted ? buildRestoreEdit(line) : buildTextEdit(line, line.text);
}

function invertSectionEdit(edit: SectionEdit, before: LyricsReader): SectionEdit {
  const section = before.getSection(edit.id);
  if (!section || edit.isDeleted !== undefined) {
    return { type: 'section', id: edit.id, isDeleted: !isActive(section) };
  }
  return edit.kind
    ? { ...edit, kind: section.kind }
    : { ...edit, position: section.position };
}

function invertGroup(group: EditGroup, before: LyricsReader): EditGroup {
  return group.flatMap((edit): LyricEdit[] => {
    if (edit.type === 'line') {
      return [invertLineEdit(edit, group, before)];
    }
    return edit.type === 'section' ? [invertSectionEdit(edit, before)] : [];
  });
}

export interface EditPlan {
  undoableGroups: UndoableGroup[];
  exceededLimit: CountLimit | null;
}

/** Tries the groups on what the writer sees. It changes nothing. */
export function planGroups(lyrics: Lyrics, groups: EditGroup[]): EditPlan {
  const workingCopy = lyrics.createWorkingCopy();
  const plannedGroups = groups.map((applied) => {
    const additions = countAdditions(workingCopy, applied);
    const inverse = invertGroup(applied, workingCopy);
    workingCopy.applyGroup(applied);
    return { ...additions, undoableGroup: { applied, inverse } };
  });

  const outline = getOutline(lyrics);
  const currentCounts = {
    sectionCount: outline.length,
    lineCount: sumBy(outline, (section) => section.lineIds.length),
  };
  const exceededLimit = (['lineCount', 'sectionCount'] as const).find((limit) => {
    const addedCount = sumBy(plannedGroups, (group) => group[limit]);
    return addedCount > 0 && currentCounts[limit] + addedCount > LIMITS[limit];
  });
  return {
    undoableGroups: plannedGroups.map((group) => group.undoableGroup),
    exceededLimit: exceededLimit ?? null,
  };
}

function recordStep(lyrics: Lyrics, step: UndoStep, replacesLastStep = false): void {
  lyrics.history.setState(({ undoSteps }) => ({
    undoSteps: [...undoSteps.slice(0, replacesLastStep ? -1 : undefined), step].slice(
      -MAX_UNDO_STEP_COUNT
    ),
    redoSteps: [],
  }));
}

/** Applies all the groups as one undo step and sends them at once, or applies none. */
export function commitGroups(
  lyrics: Lyrics,
  groups: EditGroup[],
  caret: Caret | null = null
): CommandResult {
  if (groups.length === 0) {
    return UNCHANGED;
  }
  const { undoableGroups, exceededLimit } = planGroups(lyrics, groups);
  if (exceededLimit) {
    return { status: 'limitExceeded', limit: exceededLimit };
  }
  lyrics.updateOutbox((outbox) => appendGroups(outbox, groups));
  recordStep(lyrics, { groups: undoableGroups });
  lyrics.sendNow();
  return { status: 'applied', caret };
}

/** Changes the text of one line. It extends the last undo step while the typing continues. */
export function commitTyping(
  lyrics: Lyrics,
  edit: LineEdit,
  previousText: string
): CommandResult {
  const typedAt = Date.now();
  const lastStep = lyrics.history.getState().undoSteps.at(-1);
  const lastGroup = lastStep?.groups[0];
  const lastEdit = lastGroup?.applied[0];
  const isContinuation =
    lastEdit?.type === 'line' &&
    lastEdit.id === edit.id &&
    lastEdit.content?.text === previousText &&
    typedAt - (lastStep?.typedAt ?? 0) < TYPING_PAUSE_MS;
  const inverse =
    lastGroup && isContinuation
      ? lastGroup.inverse
      : [buildTextEdit({ id: edit.id, rev: NO_BASE_REV }, previousText)];

  lyrics.updateOutbox((outbox) => appendGroups(outbox, [[edit]]));
  recordStep(lyrics, { groups: [{ applied: [edit], inverse }], typedAt }, isContinuation);
  return { status: 'applied', caret: null };
}
