import {
  isActive,
  listLineEdits,
  listNamedSectionIds,
  NO_BASE_REV,
  type EditGroup,
  type Line,
  type LyricEdit,
} from '@couplet/domain';
import { isSubset, union, uniqBy } from 'es-toolkit';

import {
  groupRejectedEntries,
  listLocalLines,
  listRemoteLines,
  type ConflictEntries,
} from '../stores/conflicts';
import type { Lyrics } from '../stores/Lyrics';
import { appendGroups, removeEntries, replaceBaseRevs } from '../stores/outbox';
import type { CommandResult, ConflictChoice, LyricConflict } from '../types';
import { UNCHANGED } from './commit';
import {
  buildDeleteEdit,
  buildInsertEdit,
  buildRestoreEdit,
  buildSectionDeleteEdit,
  buildSectionRestoreEdit,
} from './editBuilders';
import { findIndexById, getOutline, listSectionLines, createLinesAt } from './structure';

/** Restores the deleted sections that the groups need, with the lines that went with them. */
function buildSectionRestores(lyrics: Lyrics, groups: EditGroup[]): EditGroup[] {
  const { stored, localLineById } = lyrics.view.getState();
  const lineSectionIds = listLineEdits(groups.flat()).flatMap(
    ({ id }) => stored.getLine(id)?.sectionId ?? []
  );
  return union(listNamedSectionIds(groups), lineSectionIds)
    .flatMap((id) => stored.getSection(id) ?? [])
    .filter((section) => !isActive(section))
    .flatMap((section) => [
      [buildSectionRestoreEdit(section.id)],
      ...stored.lines
        .filter(
          (line) => line.sectionId === section.id && line.deletedAt === section.deletedAt
        )
        .filter((line) => !line.mergedIntoLineId && !localLineById.has(line.id))
        .map((line) => [buildRestoreEdit(line)]),
    ]);
}

/** The server keeps a deleted section for its changed lines, so it goes with the last of them. */
function buildEmptiedSectionDeletes(lyrics: Lyrics, lineIds: string[]): EditGroup[] {
  return getOutline(lyrics)
    .filter((section) => section.lineIds.length > 0 && isSubset(lineIds, section.lineIds))
    .map(({ id }) => [buildSectionDeleteEdit(id)]);
}

/** Sends the rejected edits again, now from the revs that the writer has seen. */
function buildLocalChoice(
  lyrics: Lyrics,
  { entries }: ConflictEntries,
  { kind, lineIds, remoteRevByLineId }: LyricConflict
): EditGroup[] {
  const { stored } = lyrics.view.getState();
  const textEdits = listLineEdits(entries.flatMap(({ group }) => group)).filter(
    (edit) => edit.content
  );
  // The first text edit of each line is the one that replaces the remote text.
  const replacingEdits = new Set<LyricEdit>(uniqBy(textEdits, ({ id }) => id));
  const rejectedGroups = entries.map(({ group }) =>
    group.map((edit) =>
      replacingEdits.has(edit) ? { ...edit, keepsReplacedText: true } : edit
    )
  );
  const lineRestores = lineIds
    .flatMap((id) => stored.getLine(id) ?? [])
    .filter((line) => !isActive(line))
    .map((line) => [buildRestoreEdit(line)]);
  return [
    ...buildSectionRestores(lyrics, rejectedGroups),
    ...[...lineRestores, ...rejectedGroups].map((group) =>
      replaceBaseRevs(group, (id) => remoteRevByLineId[id] ?? NO_BASE_REV)
    ),
    ...(kind === 'deleteAgainstChange' && entries.some((entry) => entry.isInKeptSection)
      ? buildEmptiedSectionDeletes(lyrics, lineIds)
      : []),
  ];
}

/** The local lines whose text the server does not have. */
function listUnsavedLines(lyrics: Lyrics, conflict: ConflictEntries): Line[] {
  const { stored } = lyrics.view.getState();
  return listLocalLines(conflict, lyrics).filter(
    ({ id, text }) => text.trim() !== '' && text !== stored.getLine(id)?.text
  );
}

/** The local text goes to its line's history, or for a line that was never stored to the deleted lines. */
function buildRemoteChoice(lyrics: Lyrics, conflict: ConflictEntries): EditGroup[] {
  const { stored } = lyrics.view.getState();
  return listUnsavedLines(lyrics, conflict).map((line) => {
    const { id, text } = line;
    return stored.getLine(id)
      ? [{ type: 'revision', id: lyrics.generateId(), lineId: id, text }]
      : [{ ...buildInsertEdit(line), ...buildDeleteEdit(line) }];
  });
}

/** The stored lines stay, and the local text follows them as new lines. */
function buildBothChoice(
  lyrics: Lyrics,
  conflict: ConflictEntries,
  lastLine: Line
): EditGroup[] {
  const { stored } = lyrics.view.getState();
  const { sectionId } = lastLine;
  const drafts = listUnsavedLines(lyrics, conflict).map(({ id, text }) => ({
    text,
    sourceLineId: stored.getLine(id) ? id : lastLine.id,
  }));
  const index = findIndexById(listSectionLines(lyrics, sectionId), lastLine.id) + 1;
  return createLinesAt(lyrics, drafts, { sectionId, index }).map((line) => [
    buildInsertEdit(line),
  ]);
}

function buildChoice(
  lyrics: Lyrics,
  entries: ConflictEntries,
  { conflict, choice }: { conflict: LyricConflict; choice: ConflictChoice }
): EditGroup[] {
  if (choice === 'remote') {
    return conflict.kind === 'refused' ? [] : buildRemoteChoice(lyrics, entries);
  }
  const lastRemoteLine = listRemoteLines(entries, lyrics.view.getState().stored).at(-1);
  return choice === 'both' && lastRemoteLine
    ? buildBothChoice(lyrics, entries, lastRemoteLine)
    : buildLocalChoice(lyrics, entries, conflict);
}

/**
 * Pass the conflict that was on screen: if a co-writer has changed the line again since,
 * choosing `local` gives a new conflict instead of overwriting that change.
 */
export function resolveConflict(
  lyrics: Lyrics,
  conflict: LyricConflict,
  choice: ConflictChoice
): CommandResult {
  const view = lyrics.view.getState();
  const entries = groupRejectedEntries(view.outbox, view.stored).find(
    ({ id }) => id === conflict.id
  );
  if (!entries) {
    return UNCHANGED;
  }
  const groups = buildChoice(lyrics, entries, { conflict, choice });
  lyrics.updateOutbox((outbox) =>
    appendGroups(removeEntries(outbox, entries.entries), groups)
  );
  lyrics.sendNow();
  return { status: 'applied', caret: null };
}
