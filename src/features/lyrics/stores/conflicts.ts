import {
  comparePositions,
  isActive,
  isRedundantContent,
  listLineEdits,
  listSectionEdits,
  type Line,
  type LyricsReader,
} from '@couplet/domain';
import { groupBy, isEqual, maxBy, pick, uniq } from 'es-toolkit';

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

/** What ties an entry to others: its lines, a blocked or deleted section, or its refusal. */
function listLinkIds(
  entry: OutboxEntry,
  blockedIds: Set<string>,
  stored: LyricsReader
): string[] {
  const refusal = findRefusal(entry);
  const deletedSectionIds = listLineEdits(entry.group)
    .flatMap(({ id }) => stored.getLine(id)?.sectionId ?? [])
    .filter((sectionId) => !isActive(stored.getSection(sectionId)));
  return [
    ...listRequiredIds(entry.group).filter((id) => blockedIds.has(id)),
    ...deletedSectionIds,
    ...(refusal ? [`refused/${refusal.reason}`] : []),
  ];
}

/** Linked entries form one conflict. It takes its id from its oldest edit, and so keeps it. */
export function groupRejectedEntries(
  { entries }: Outbox,
  stored: LyricsReader
): ConflictEntries[] {
  const rejectedEntries = entries.filter((entry) => entry.rejection);
  const blockedIds = new Set(rejectedEntries.flatMap(listBlockedIds));

  // A union-find over the entries' indexes, in which the lowest index is the root.
  const parentByIndex = new Map<number, number>();
  const findRoot = (index: number): number => {
    const parent = parentByIndex.get(index);
    return parent === undefined ? index : findRoot(parent);
  };
  const firstIndexByLinkId = new Map<string, number>();
  rejectedEntries.forEach((entry, index) => {
    for (const linkId of listLinkIds(entry, blockedIds, stored)) {
      const firstIndex = firstIndexByLinkId.get(linkId) ?? index;
      firstIndexByLinkId.set(linkId, firstIndex);
      const roots = [findRoot(firstIndex), findRoot(index)];
      if (roots[0] !== roots[1]) {
        parentByIndex.set(Math.max(...roots), Math.min(...roots));
      }
    }
  });

  return Object.values(groupBy(rejectedEntries, (_entry, index) => findRoot(index))).map(
    (linkedEntries) => ({
      id: linkedEntries[0]?.group[0]?.id ?? '',
      entries: linkedEntries,
    })
  );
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
  const settledEntries = groupRejectedEntries(outbox, stored)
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
  { local, stored }: { local: LyricsReader; stored: LyricsReader },
  { editedAtById }: Outbox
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
    localEditedAt: Math.max(
      ...[conflict.id, ...lineIds].map((id) => editedAtById[id] ?? 0)
    ),
    remoteText: remoteLines.map(({ text }) => text).join('\n'),
    remoteEditorId: maxBy(remoteLines, (line) => line.updatedAt)?.lastEditorId ?? null,
    remoteRevByLineId: Object.fromEntries(storedLines.map(({ id, rev }) => [id, rev])),
  };
}
