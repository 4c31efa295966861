import {
  hasContent,
  isActive,
  LIMITS,
  listLineEdits,
  listSectionEdits,
  type EditBatchResult,
  type EditGroup,
  type LineContent,
  type LineEdit,
  type LyricEdit,
  type RejectionReason,
} from '@couplet/domain';
import { pick } from 'es-toolkit';
import { findLastIndex } from 'es-toolkit/compat';

import type { RefusalReason } from '@/lib/firebase';

export interface OutboxEntry {
  group: EditGroup;
  /** Set on an entry that is part of a conflict. It is not sent until the writer decides. */
  rejection?: RejectionReason | RefusalReason;
  /** Set on a rejected edit whose section the same batch failed to delete. */
  isInKeptSection?: boolean;
}

export interface SentBatch {
  batchId: string;
  groups: EditGroup[];
}

/** Every unsynced edit of one song. It is stored under one key, so each change is atomic. */
export interface Outbox {
  /** Stays unchanged until the server answers it. */
  batch: SentBatch | null;
  /** Made after the edits of `batch`, oldest first. */
  entries: OutboxEntry[];
  /** When the writer last edited each of these lines and sections, by this phone's clock. */
  editedAtById: Record<string, number>;
}

export const EMPTY_OUTBOX: Outbox = { batch: null, entries: [], editedAtById: {} };

/** The groups that the server has yet to answer. */
export function listPendingGroups({ batch, entries }: Outbox): EditGroup[] {
  return [
    ...(batch?.groups ?? []),
    ...entries.filter((entry) => !entry.rejection).map((entry) => entry.group),
  ];
}

export function listAllGroups({ batch, entries }: Outbox): EditGroup[] {
  return [...(batch?.groups ?? []), ...entries.map((entry) => entry.group)];
}

/** The lines and sections that must be settled before the group can be sent. */
export function listRequiredIds(group: EditGroup): string[] {
  return group.flatMap((edit) =>
    edit.type === 'line' && edit.placement
      ? [edit.id, edit.placement.sectionId]
      : [edit.id]
  );
}

/** The lines and sections whose later edits wait for this rejected entry. */
export function listBlockedIds({ group, rejection }: OutboxEntry): string[] {
  return rejection === 'sectionDeleted'
    ? listRequiredIds(group)
    : group.map(({ id }) => id);
}

function rejectDependents(entries: OutboxEntry[]): OutboxEntry[] {
  const blockedIds = new Set<string>();
  return entries.map((entry) => {
    if (
      !entry.rejection &&
      !listRequiredIds(entry.group).some((id) => blockedIds.has(id))
    ) {
      return entry;
    }
    listBlockedIds(entry).forEach((id) => blockedIds.add(id));
    return { ...entry, rejection: entry.rejection ?? 'dependency' };
  });
}

/** The group's edit, if it only sets the text of one line and carries nobody's credit. */
function findTypingEdit([edit, pairedEdit]: EditGroup): LineEdit | null {
  return edit?.type === 'line' &&
    !pairedEdit &&
    edit.content?.isDeleted === false &&
    !edit.sourceLineId &&
    !edit.revisionId
    ? edit
    : null;
}

/** Replaces the text of the line's last unsent edit. `null` when that edit must stay as it is. */
function coalesceTyping(entries: OutboxEntry[], group: EditGroup): OutboxEntry[] | null {
  const edit = findTypingEdit(group);
  if (!edit || edit.placement) {
    return null;
  }
  const index = findLastIndex(entries, (entry) =>
    entry.group.some(({ id }) => id === edit.id)
  );
  const lastEdit = findTypingEdit(entries[index]?.group ?? []);
  return (
    lastEdit &&
    entries.map((entry, entryIndex) =>
      entryIndex === index ? { ...entry, group: [{ ...lastEdit, ...edit }] } : entry
    )
  );
}

/** An edit of a line that is in a conflict joins that conflict. */
export function appendGroups(outbox: Outbox, groups: EditGroup[]): Outbox {
  const [firstGroup] = groups;
  const coalescedEntries =
    firstGroup && groups.length === 1 ? coalesceTyping(outbox.entries, firstGroup) : null;
  const editTimes = groups.flat().map(({ id }): [string, number] => [id, Date.now()]);
  return {
    ...outbox,
    editedAtById: { ...outbox.editedAtById, ...Object.fromEntries(editTimes) },
    entries:
      coalescedEntries ??
      rejectDependents([...outbox.entries, ...groups.map((group) => ({ group }))]),
  };
}

export function removeEntries(outbox: Outbox, removedEntries: OutboxEntry[]): Outbox {
  const removedSet = new Set(removedEntries);
  return { ...outbox, entries: outbox.entries.filter((entry) => !removedSet.has(entry)) };
}

/** Moves the oldest pending groups into a new batch, unless one is still unanswered. */
export function startBatch(outbox: Outbox, batchId: string): Outbox {
  if (outbox.batch) {
    return outbox;
  }
  let editCount = 0;
  const batchEntries = outbox.entries
    .filter((entry) => !entry.rejection)
    .filter((entry) => {
      editCount += entry.group.length;
      return editCount <= LIMITS.editsPerBatch;
    });
  const groups = batchEntries.map((entry) => entry.group);
  return {
    ...removeEntries(outbox, batchEntries),
    batch: groups.length > 0 ? { batchId, groups } : null,
  };
}

export function replaceBaseRevs(
  group: EditGroup,
  getBaseRev: (lineId: string, content: LineContent) => number
): EditGroup {
  return group.map((edit): LyricEdit =>
    edit.type === 'line' && edit.content
      ? {
          ...edit,
          content: { ...edit.content, baseRev: getBaseRev(edit.id, edit.content) },
        }
      : edit
  );
}

/** The latest content that the groups give each line. */
export function collectContents(groups: EditGroup[]): Map<string, LineContent> {
  return new Map(
    listLineEdits(groups.flat()).flatMap(({ id, content }) =>
      content ? [[id, content]] : []
    )
  );
}

function replaceBatch({ editedAtById }: Outbox, entries: OutboxEntry[]): Outbox {
  const remainingIds = entries.flatMap(({ group }) => group.map(({ id }) => id));
  return {
    batch: null,
    entries: rejectDependents(entries),
    editedAtById: pick(editedAtById, remainingIds),
  };
}

/**
 * Ends the batch. This is the only place where a `baseRev` advances, and only to the rev
 * at which the server holds exactly the text that this phone sent.
 */
export function acknowledgeBatch(outbox: Outbox, result: EditBatchResult): Outbox {
  const groups = outbox.batch?.groups ?? [];
  const sentContentByLineId = collectContents(
    groups.filter((_, index) => !result.rejections[index])
  );
  const storedLineById = new Map(result.lines.map((line) => [line.id, line]));
  const advanceBaseRev = (lineId: string, { baseRev }: LineContent): number => {
    const sentContent = sentContentByLineId.get(lineId);
    const storedLine = storedLineById.get(lineId);
    return storedLine && sentContent && hasContent(storedLine, sentContent)
      ? storedLine.rev
      : baseRev;
  };

  const keptSectionIds = listKeptSectionIds(groups, result);
  const rejectedEntries = groups.flatMap((group, index): OutboxEntry[] => {
    const rejection = result.rejections[index];
    const isInKeptSection = keptSectionIds.some((sectionId) =>
      group.some(({ id }) => storedLineById.get(id)?.sectionId === sectionId)
    );
    return rejection ? [{ group, rejection, isInKeptSection }] : [];
  });
  const entries = [...rejectedEntries, ...outbox.entries].map((entry) => ({
    ...entry,
    group: replaceBaseRevs(entry.group, advanceBaseRev),
  }));
  return replaceBatch(outbox, entries);
}

/** Keeps a refused request's edits as a conflict, except for copies that the writer discarded. */
export function refuseBatch(outbox: Outbox, rejection: RefusalReason): Outbox {
  const refusedEntries = (outbox.batch?.groups ?? [])
    .filter((group) => group.every((edit) => edit.type !== 'revision'))
    .map((group) => ({ group, rejection }));
  return replaceBatch(outbox, [...refusedEntries, ...outbox.entries]);
}

/** The sections that the batch deleted and the server kept, because a co-writer wrote in them. */
export function listKeptSectionIds(
  groups: EditGroup[],
  result: EditBatchResult
): string[] {
  const lastEditById = new Map(
    listSectionEdits(groups.flat()).map((edit) => [edit.id, edit])
  );
  return result.sections
    .filter((section) => isActive(section) && lastEditById.get(section.id)?.isDeleted)
    .map(({ id }) => id);
}

/** How many lines and sections the groups change, and their text. */
export function summarizeGroups(groups: EditGroup[]): {
  changeCount: number;
  text: string;
} {
  return {
    changeCount: new Set(groups.flat().map(({ id }) => id)).size,
    text: [...collectContents(groups).values()]
      .filter((content) => !content.isDeleted && content.text !== '')
      .map((content) => content.text)
      .join('\n'),
  };
}
