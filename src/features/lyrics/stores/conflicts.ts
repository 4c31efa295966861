import {
  comparePositions,
  isActive,
  isRedundantContent,
  listLineEdits,
  listSectionEdits,
  type Line,
  type LyricsReader,
} from '@couplet/domain';
import { isEqual, maxBy, minBy, pick, uniq, without } from 'es-toolkit';

import type { ConflictCause, LyricConflict } from '../types';
import {
  collectContents,
  listBlockedIds,
  listRequiredIds,
  removeEntries,
  type Outbox,
  type OutboxEntry,
} from './outbox';

/** The rejected entries of one conflict, oldest first. */
export interface ConflictEntries {
  id: string;
  entries: OutboxEntry[];
}

type Refusal = Extract<ConflictCause, { kind: 'refused' }>;

function findRefusal({ rejection }: OutboxEntry): Refusal | null {
  switch (rejection) {
    case undefined:
    case 'staleRev':
    case 'lineDeleted':
    case 'sectionDeleted':
    case 'dependency':
      return null;
    default:
      return { kind: 'refused', reason: rejection };
  }
}

/** Entries form one conflict when they share a line, a blocked section or a refusal. */
export function groupRejectedEntries({ entries }: Outbox): ConflictEntries[] {
  const rejectedEntries = entries.filter((entry) => entry.rejection);
  const blockedIds = new Set(rejectedEntries.flatMap(listBlockedIds));
  const parentById = new Map<string, string>();
  const findRoot = (id: string): string => {
    const parentId = parentById.get(id);
    return parentId ? findRoot(parentId) : id;
  };

  const linkedEntries = rejectedEntries.map((entry) => {
    const refusal = findRefusal(entry);
    const [firstId = '', ...otherIds] = [
      ...(refusal ? [`refused/${refusal.reason}`] : []),
      ...listRequiredIds(entry.group).filter((id) => blockedIds.has(id)),
    ];
    return { entry, firstId, otherIds };
  });
  // The oldest id stays the root, so a conflict keeps its id while entries join it.
  const indexById = new Map<string, number>();
  for (const { firstId, otherIds } of linkedEntries) {
    const rootIds = uniq([firstId, ...otherIds].map(findRoot));
    rootIds.forEach((id) => indexById.set(id, indexById.get(id) ?? indexById.size));
    const oldestId = minBy(rootIds, (id) => indexById.get(id) ?? 0) ?? firstId;
    without(rootIds, oldestId).forEach((id) => parentById.set(id, oldestId));
  }

  const conflictById = new Map<string, ConflictEntries>();
  for (const { entry, firstId } of linkedEntries) {
    const id = findRoot(firstId);
    const conflict = conflictById.get(id) ?? { id, entries: [] };
    conflict.entries.push(entry);
    conflictById.set(id, conflict);
  }
  return [...conflictById.values()];
}

function listLineIds({ entries }: ConflictEntries): string[] {
  return uniq(listLineEdits(entries.flatMap(({ group }) => group)).map(({ id }) => id));
}

/** Identical text is no conflict. */
function matchesStoredLyrics(conflict: ConflictEntries, stored: LyricsReader): boolean {
  const groups = conflict.entries.map(({ group }) => group);
  const contentByLineId = collectContents(groups);
  const hasStoredLines = listLineIds(conflict).every((id) => {
    const content = contentByLineId.get(id);
    const line = stored.getLine(id);
    return content && (line ? isRedundantContent(line, content) : content.isDeleted);
  });
  const lastEditBySectionId = new Map(
    listSectionEdits(groups.flat()).map((edit) => [edit.id, edit])
  );
  const hasStoredSections = [...lastEditBySectionId.values()].every((edit) => {
    const section = stored.getSection(edit.id);
    return (
      edit.isDeleted ||
      (isActive(section) &&
        isEqual(section, { ...section, ...pick(edit, ['kind', 'position']) }))
    );
  });
  return hasStoredLines && hasStoredSections;
}

export function removeSettledConflicts(outbox: Outbox, stored: LyricsReader): Outbox {
  const settledEntries = groupRejectedEntries(outbox)
    .filter((conflict) => matchesStoredLyrics(conflict, stored))
    .flatMap((conflict) => conflict.entries);
  return settledEntries.length > 0 ? removeEntries(outbox, settledEntries) : outbox;
}

function sortInSongOrder(lines: Line[], reader: LyricsReader): Line[] {
  return lines.sort((first, second) => {
    const firstSection = reader.getSection(first.sectionId);
    const secondSection = reader.getSection(second.sectionId);
    const sectionOrder =
      firstSection && secondSection ? comparePositions(firstSection, secondSection) : 0;
    return sectionOrder || comparePositions(first, second);
  });
}

/** The lines of the conflict as its writer left them, without those that they deleted. */
export function listLocalLines(conflict: ConflictEntries, local: LyricsReader): Line[] {
  const contentByLineId = collectContents(conflict.entries.map(({ group }) => group));
  const lines = listLineIds(conflict)
    .filter((id) => !contentByLineId.get(id)?.isDeleted)
    .flatMap((id) => local.getLine(id) ?? []);
  return sortInSongOrder(lines, local);
}

export function listRemoteLines(conflict: ConflictEntries, stored: LyricsReader): Line[] {
  const lines = listLineIds(conflict).flatMap((id) => stored.getLine(id) ?? []);
  return sortInSongOrder(lines.filter(isActive), stored);
}

function findCause(
  { entries }: ConflictEntries,
  { localLines, remoteLines }: { localLines: Line[]; remoteLines: Line[] },
  stored: LyricsReader
): ConflictCause {
  const refusal = entries.map(findRefusal).find((candidate) => candidate !== null);
  if (refusal) {
    return refusal;
  }
  if (entries.some(({ rejection }) => rejection === 'sectionDeleted')) {
    return { kind: 'sectionDeleted' };
  }
  if (localLines.length === 0) {
    return { kind: 'deleteAgainstChange' };
  }
  if (remoteLines.length > 0) {
    return { kind: 'text' };
  }
  const hasSections = localLines.every((line) =>
    isActive(stored.getSection(line.sectionId))
  );
  return { kind: hasSections ? 'lineDeleted' : 'sectionDeleted' };
}

export function describeConflict(
  conflict: ConflictEntries,
  { local, stored }: { local: LyricsReader; stored: LyricsReader }
): LyricConflict {
  const lineIds = listLineIds(conflict);
  const localLines = listLocalLines(conflict, local);
  const remoteLines = listRemoteLines(conflict, stored);
  const storedLines = lineIds.flatMap((id) => stored.getLine(id) ?? []);
  return {
    ...findCause(conflict, { localLines, remoteLines }, stored),
    id: conflict.id,
    lineIds,
    localText: localLines.map(({ text }) => text).join('\n'),
    remoteText: remoteLines.map(({ text }) => text).join('\n'),
    remoteEditorId: maxBy(remoteLines, (line) => line.updatedAt)?.lastEditorId ?? null,
    remoteRevByLineId: Object.fromEntries(storedLines.map(({ id, rev }) => [id, rev])),
  };
}
