import { sumBy, union, uniq } from 'es-toolkit';

import { LIMITS } from '../core';
import type { EditBatchResult } from './callables';
import {
  hasContent,
  isActive,
  listLineEdits,
  listSectionEdits,
  type EditGroup,
  type LineEdit,
  type RejectionReason,
  type RevisionEdit,
  type SectionEdit,
} from './edits';
import {
  isRedundantContent,
  LyricsWorkingCopy,
  type EditContext,
} from './LyricsWorkingCopy';
import type { Line, LineRevision, Section } from './types';

/** A writer's own wording becomes a revision when it stood unchanged for this long. */
export const REVISION_PAUSE_MS = 30_000;

/** The stored state that a batch needs. It may hold more documents than these. */
export interface StoredLyrics {
  /** The lines that the edits name, and the active lines of sections that they delete. */
  lines: readonly Line[];
  /** The sections that the edits name, in `id` or in `placement`. */
  sections: readonly Section[];
  activeLineCount: number;
  activeSectionCount: number;
}

export interface EditBatchOutcome {
  result: EditBatchResult;
  /** The documents to write. */
  writes: { lines: Line[]; sections: Section[]; revisions: LineRevision[] };
}

/** The change in the number of active documents when one reaches `isDeleted`. */
function countActivation(
  stored: Line | Section | undefined,
  isDeleted: boolean | undefined
): number {
  return isDeleted === undefined ? 0 : Number(!isDeleted) - Number(isActive(stored));
}

/** How many active lines and sections the group adds. A removal counts as negative. */
export function countAdditions(
  workingCopy: LyricsWorkingCopy,
  group: EditGroup
): { lineCount: number; sectionCount: number } {
  return {
    lineCount: sumBy(listLineEdits(group), ({ id, content }) =>
      countActivation(workingCopy.getLine(id), content?.isDeleted)
    ),
    sectionCount: sumBy(listSectionEdits(group), ({ id, isDeleted }) =>
      countActivation(workingCopy.getSection(id), isDeleted)
    ),
  };
}

class EditBatch {
  readonly workingCopy: LyricsWorkingCopy;
  readonly revisions: LineRevision[] = [];
  private readonly stored: StoredLyrics;
  private readonly context: EditContext;
  private readonly rejectedIds = new Set<string>();
  /** A later edit with the same `baseRev` continues from this batch's own text. */
  private readonly acceptedBaseRevByLineId = new Map<string, number>();
  private lineCount: number;
  private sectionCount: number;

  constructor(stored: StoredLyrics, context: EditContext) {
    const lineById = new Map(stored.lines.map((line) => [line.id, line]));
    const sectionById = new Map(stored.sections.map((section) => [section.id, section]));
    this.workingCopy = new LyricsWorkingCopy(
      { getLine: (id) => lineById.get(id), getSection: (id) => sectionById.get(id) },
      context
    );
    this.stored = stored;
    this.context = context;
    this.lineCount = stored.activeLineCount;
    this.sectionCount = stored.activeSectionCount;
  }

  processGroup(group: EditGroup): RejectionReason | null {
    const rejection = this.findRejection(group);
    if (rejection) {
      group.forEach(({ id }) => this.rejectedIds.add(id));
    } else if (!listSectionEdits(group).some((edit) => this.deletesUsedSection(edit))) {
      this.applyGroup(group);
    }
    return rejection;
  }

  private findRejection(group: EditGroup): RejectionReason | null {
    if (group.some(({ id }) => this.rejectedIds.has(id))) {
      return 'dependency';
    }
    const reasons = [
      ...listLineEdits(group).map((edit) => this.checkLineEdit(edit)),
      ...listSectionEdits(group).map((edit) => this.checkSectionEdit(edit)),
      this.checkLimits(group),
    ];
    return reasons.find((reason) => reason !== null) ?? null;
  }

  private checkLineEdit({ id, content, placement }: LineEdit): RejectionReason | null {
    const line = this.workingCopy.getLine(id);
    if (line && content && !isRedundantContent(line, content)) {
      const { baseRev } = content;
      if (baseRev !== line.rev && baseRev !== this.acceptedBaseRevByLineId.get(id)) {
        return isActive(line) ? 'staleRev' : 'lineDeleted';
      }
    }
    if (content?.isDeleted) {
      return null;
    }
    if (!isActive(line) && !(content && placement)) {
      return 'lineDeleted';
    }
    return placement && !isActive(this.workingCopy.getSection(placement.sectionId))
      ? 'sectionDeleted'
      : null;
  }

  private checkSectionEdit(edit: SectionEdit): RejectionReason | null {
    const section = this.workingCopy.getSection(edit.id);
    const canActivate =
      edit.isDeleted === false && (section ?? (edit.kind && edit.position));
    return isActive(section) || edit.isDeleted || canActivate ? null : 'sectionDeleted';
  }

  private checkLimits(group: EditGroup): RejectionReason | null {
    const { lineCount, sectionCount } = countAdditions(this.workingCopy, group);
    if (lineCount > 0 && this.lineCount + lineCount > LIMITS.lineCount) {
      return 'lineCount';
    }
    return sectionCount > 0 && this.sectionCount + sectionCount > LIMITS.sectionCount
      ? 'sectionCount'
      : null;
  }

  /**
   * The caller deletes the lines it saw before it deletes their section. A line that is
   * still active was added or changed by a co-writer, so the section stays.
   */
  private deletesUsedSection({ id, isDeleted }: SectionEdit): boolean {
    return (
      isDeleted === true &&
      [...this.stored.lines, ...this.workingCopy.changedLineById.values()]
        .map((line) => this.workingCopy.getLine(line.id))
        .some((line) => line?.sectionId === id && isActive(line))
    );
  }

  private applyGroup(group: EditGroup): void {
    const { lineCount, sectionCount } = countAdditions(this.workingCopy, group);
    this.lineCount += lineCount;
    this.sectionCount += sectionCount;
    for (const edit of group) {
      if (edit.type === 'line') {
        this.keepReplacedText(edit);
      } else if (edit.type === 'revision') {
        this.keepDiscardedText(edit);
      }
    }
    this.workingCopy.applyGroup(group);
    for (const { id, content } of listLineEdits(group)) {
      if (content && hasContent(this.workingCopy.getLine(id), content)) {
        this.acceptedBaseRevByLineId.set(id, content.baseRev);
      }
    }
  }

  private keepReplacedText({ id, content, keepsReplacedText }: LineEdit): void {
    const { callerId, now } = this.context;
    const line = this.workingCopy.getLine(id);
    if (!line?.text.trim() || !content || isRedundantContent(line, content)) {
      return;
    }
    const isWorthKeeping =
      keepsReplacedText ||
      line.lastEditorId !== callerId ||
      now - line.updatedAt >= REVISION_PAUSE_MS;
    if (content.text !== line.text && isWorthKeeping) {
      this.revisions.push({
        id: `${id}-${line.rev}`,
        lineId: id,
        text: line.text,
        editorId: line.lastEditorId,
        origin: 'replaced',
        createdAt: line.updatedAt,
      });
    }
  }

  private keepDiscardedText({ id, lineId, text }: RevisionEdit): void {
    if (this.workingCopy.getLine(lineId)) {
      this.revisions.push({
        // The affixes keep a request from naming a `replaced` revision or another writer's.
        id: `${this.context.callerId}-${id}-conflict`,
        lineId,
        text,
        editorId: this.context.callerId,
        origin: 'conflict',
        createdAt: this.context.now,
      });
    }
  }
}

/** The ids of the sections that the groups edit or place a line in. */
export function listNamedSectionIds(groups: readonly EditGroup[]): string[] {
  const edits = groups.flat();
  return union(
    listSectionEdits(edits).map(({ id }) => id),
    listLineEdits(edits).flatMap(({ placement }) => placement?.sectionId ?? [])
  );
}

/** Checks and applies the groups in order. It reads and writes nothing itself. */
export function applyEditBatch(
  stored: StoredLyrics,
  groups: readonly EditGroup[],
  context: EditContext
): EditBatchOutcome {
  const batch = new EditBatch(stored, context);
  const rejections = groups.map((group) => batch.processGroup(group));
  const { workingCopy, revisions } = batch;
  const editedLineIds = uniq(listLineEdits(groups.flat()).map(({ id }) => id));
  return {
    result: {
      rejections,
      lines: editedLineIds.flatMap((id) => workingCopy.getLine(id) ?? []),
      sections: listNamedSectionIds(groups).flatMap(
        (id) => workingCopy.getSection(id) ?? []
      ),
    },
    writes: {
      lines: [...workingCopy.changedLineById.values()],
      sections: [...workingCopy.changedSectionById.values()],
      revisions,
    },
  };
}
