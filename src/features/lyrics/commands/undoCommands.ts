import {
  hasContent,
  isActive,
  listLineEdits,
  NO_BASE_REV,
  type EditGroup,
  type LineContent,
  type LyricEdit,
  type LyricsReader,
} from '@couplet/domain';

import type { Lyrics, UndoHistory, UndoStep } from '../stores/Lyrics';
import { appendGroups, replaceBaseRevs } from '../stores/outbox';
import type { Caret, CommandResult, VisibleLine } from '../types';
import { planGroups, UNCHANGED } from './commit';
import { findNeighborCaret, listSectionLines } from './structure';
import { countCommonPrefix, findReplacement } from './textRanges';

/** False once a co-writer has changed what the edit set. */
function isStillInEffect(lyrics: Lyrics, edit: LyricEdit, reader: LyricsReader): boolean {
  if (edit.type === 'line') {
    const line = reader.getLine(edit.id);
    if (edit.content?.isDeleted) {
      return !isActive(line) || Boolean(lyrics.getLine(edit.id)?.conflictId);
    }
    return edit.content
      ? hasContent(line, edit.content)
      : isActive(line) && line?.position === edit.placement?.position;
  }
  const section = reader.getSection(edit.id);
  return (
    edit.type === 'section' &&
    section !== undefined &&
    isActive(section) !== (edit.isDeleted ?? false) &&
    (edit.kind ?? section.kind) === section.kind &&
    (edit.position ?? section.position) === section.position
  );
}

/** A deleted line is not on screen: if it holds other text, the writer never saw its rev. */
function findBaseRev(line: VisibleLine | undefined, { text }: LineContent): number {
  return line && (isActive(line) || line.hasLocalText || line.text === text)
    ? line.rev
    : NO_BASE_REV;
}

/** The inverses of the step's groups, newest first, without those that a co-writer built on. */
function listRevertingGroups(lyrics: Lyrics, step: UndoStep): EditGroup[] {
  const workingCopy = lyrics.createWorkingCopy();
  const deletesUsedSection = (edit: LyricEdit): boolean =>
    edit.type === 'section' &&
    edit.isDeleted === true &&
    listSectionLines(lyrics, edit.id).some(({ id }) => isActive(workingCopy.getLine(id)));

  const groups: EditGroup[] = [];
  for (const { applied, inverse } of [...step.groups].reverse()) {
    if (
      applied.every((edit) => isStillInEffect(lyrics, edit, workingCopy)) &&
      !inverse.some(deletesUsedSection)
    ) {
      workingCopy.applyGroup(inverse);
      groups.push(
        replaceBaseRevs(inverse, (id, content) =>
          findBaseRev(lyrics.getLine(id), content)
        )
      );
    }
  }
  return groups;
}

/** The end of the change in the last line that the groups edit. */
function findCaret(lyrics: Lyrics, groups: EditGroup[]): Caret | null {
  const [edit, pairedEdit] =
    groups
      .map(listLineEdits)
      .filter((edits) => edits.length > 0)
      .at(-1) ?? [];
  const line = edit && lyrics.getLine(edit.id);
  if (!edit || !line) {
    return null;
  }
  if (edit.content?.isDeleted) {
    return findNeighborCaret(lyrics, line.id);
  }
  const text = edit.content?.text ?? line.text;
  const { head, inserted } = findReplacement(line.text, text);
  const offset =
    pairedEdit || text === line.text
      ? countCommonPrefix(line.text, text)
      : head.length + inserted.length;
  return { lineId: line.id, offset };
}

function revertStep(
  lyrics: Lyrics,
  source: keyof UndoHistory,
  destination: keyof UndoHistory,
  step = lyrics.history.getState()[source].at(-1)
): CommandResult {
  const history = lyrics.history.getState();
  const groups = step ? listRevertingGroups(lyrics, step) : [];
  const { undoableGroups, exceededLimit } = planGroups(lyrics, groups);
  if (exceededLimit) {
    return { status: 'limitExceeded', limit: exceededLimit };
  }
  lyrics.history.setState({
    [source]: history[source].filter((other) => other !== step),
  });
  if (groups.length === 0) {
    return UNCHANGED;
  }

  const caret = findCaret(lyrics, groups);
  lyrics.updateOutbox((outbox) => appendGroups(outbox, groups));
  lyrics.history.setState({
    [destination]: [...history[destination], { groups: undoableGroups }],
  });
  lyrics.sendNow();
  return {
    status: 'applied',
    caret: caret && isActive(lyrics.getLine(caret.lineId)) ? caret : null,
  };
}

/** Reverts the writer's own latest step with new edits, which pass the usual rev check. */
export function undoEdit(lyrics: Lyrics): CommandResult {
  return revertStep(lyrics, 'undoSteps', 'redoSteps');
}

/** For an Undo toast: the result reverts the step that is latest now, whatever follows it. */
export function captureUndo(lyrics: Lyrics): () => CommandResult {
  const step = lyrics.history.getState().undoSteps.at(-1);
  return () => (step ? revertStep(lyrics, 'undoSteps', 'redoSteps', step) : UNCHANGED);
}

export function redoEdit(lyrics: Lyrics): CommandResult {
  return revertStep(lyrics, 'redoSteps', 'undoSteps');
}
