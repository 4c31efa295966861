import {
  buildLyricSections,
  isActive,
  LyricsWorkingCopy,
  numberSections,
  type EditContext,
  type Line,
  type LyricSection,
  type Section,
} from '@couplet/domain';
import { isEqual } from 'es-toolkit';

import type { LyricConflict, OutlineSection, VisibleLine } from '../types';
import { describeConflict, groupRejectedEntries } from './conflicts';
import { collectContents, listAllGroups, type Outbox } from './outbox';
import { listChangedDocuments, type StoredCopy } from './storedCopy';

/** What the writer sees: the stored copy with the outbox on top. */
export interface LyricsView {
  stored: StoredCopy;
  outbox: Outbox;
  /** Only the lines and sections that the outbox edits. */
  localLineById: ReadonlyMap<string, VisibleLine>;
  localSectionById: ReadonlyMap<string, Section>;
  /** Keeps its identity until a section or a line is added, moved or deleted. */
  outline: OutlineSection[];
  conflicts: LyricConflict[];
}

const visibleLineByStoredLine = new WeakMap<Line, VisibleLine>();

/** Returns the same object until the line changes, so that only its row renders again. */
export function selectLine(view: LyricsView, id: string): VisibleLine | undefined {
  const localLine = view.localLineById.get(id);
  const storedLine = view.stored.getLine(id);
  if (localLine || !storedLine) {
    return localLine;
  }
  const visibleLine = visibleLineByStoredLine.get(storedLine) ?? {
    ...storedLine,
    hasLocalText: false,
    conflictId: null,
  };
  visibleLineByStoredLine.set(storedLine, visibleLine);
  return visibleLine;
}

export function selectSection(view: LyricsView, id: string): Section | undefined {
  return view.localSectionById.get(id) ?? view.stored.getSection(id);
}

/** Every line, deleted ones too, in no particular order. */
export function listLines({ stored, localLineById }: LyricsView): Line[] {
  return [
    ...stored.lines.filter(({ id }) => !localLineById.has(id)),
    ...localLineById.values(),
  ];
}

export function selectLyricSections(view: LyricsView): LyricSection[] {
  const { stored, localLineById, localSectionById } = view;
  // A section that holds unsynced text stays on screen, even after someone deleted it.
  const usedSectionIds = new Set(
    [...localLineById.values()].filter(isActive).map((line) => line.sectionId)
  );
  const sections = [
    ...stored.sections.filter(({ id }) => !localSectionById.has(id)),
    ...localSectionById.values(),
  ].map((section) =>
    usedSectionIds.has(section.id) ? { ...section, deletedAt: null } : section
  );
  return buildLyricSections(sections, listLines(view));
}

function buildOutline(view: LyricsView): OutlineSection[] {
  return numberSections(selectLyricSections(view)).map(({ lines, ...section }) => ({
    ...section,
    lineIds: lines.map(({ id }) => id),
  }));
}

function reuseIfEqual<Value>(previous: Value | undefined, value: Value): Value {
  return previous !== undefined && isEqual(previous, value) ? previous : value;
}

function hasSamePlacement(first: Line | undefined, second: Line | undefined): boolean {
  return (
    first?.sectionId === second?.sectionId &&
    first?.position === second?.position &&
    isActive(first) === isActive(second)
  );
}

/** Looks only at local and received lines, so that a change of text never sorts the song. */
function hasSameStructure(previous: LyricsView, view: LyricsView): boolean {
  const received = listChangedDocuments(previous.stored, view.stored);
  const lineIds = [
    ...previous.localLineById.keys(),
    ...view.localLineById.keys(),
    ...received.lines.map(({ id }) => id),
  ];
  return (
    received.sections.length === 0 &&
    previous.conflicts.length === view.conflicts.length &&
    isEqual(previous.localSectionById, view.localSectionById) &&
    lineIds.every((id) =>
      hasSamePlacement(selectLine(previous, id), selectLine(view, id))
    )
  );
}

/** A rejected delete leaves the stored line on screen, where it can carry the conflict's marker. */
function chooseShownLine(localLine: Line, storedLine: Line | undefined): Line {
  const isPlainDelete = !isActive(localLine) && !localLine.mergedIntoLineId;
  return isPlainDelete && storedLine ? storedLine : localLine;
}

export function buildView(
  { stored, outbox }: Pick<LyricsView, 'stored' | 'outbox'>,
  context: EditContext,
  previous?: LyricsView
): LyricsView {
  const groups = listAllGroups(outbox);
  const local = new LyricsWorkingCopy(stored, context);
  groups.forEach((group) => local.applyGroup(group));

  const conflicts = groupRejectedEntries(outbox, stored).map((conflict) =>
    describeConflict(conflict, { local, stored }, outbox)
  );
  const conflictIdByLineId = new Map(
    conflicts.flatMap(({ id, lineIds }) => lineIds.map((lineId) => [lineId, id]))
  );
  const contentByLineId = collectContents(groups);
  const localLineById = new Map<string, VisibleLine>();
  for (const id of new Set([
    ...local.changedLineById.keys(),
    ...contentByLineId.keys(),
  ])) {
    const line = local.getLine(id);
    const content = contentByLineId.get(id);
    const conflictId = conflictIdByLineId.get(id) ?? null;
    if (line) {
      const visibleLine = {
        ...(conflictId ? chooseShownLine(line, stored.getLine(id)) : line),
        rev: content?.baseRev ?? line.rev,
        hasLocalText: content !== undefined,
        conflictId,
      };
      localLineById.set(id, reuseIfEqual(previous?.localLineById.get(id), visibleLine));
    }
  }

  const view: LyricsView = {
    stored,
    outbox,
    localLineById,
    localSectionById: local.changedSectionById,
    outline: previous?.outline ?? [],
    conflicts: reuseIfEqual(previous?.conflicts, conflicts),
  };
  return previous && hasSameStructure(previous, view)
    ? view
    : { ...view, outline: reuseIfEqual(previous?.outline, buildOutline(view)) };
}
