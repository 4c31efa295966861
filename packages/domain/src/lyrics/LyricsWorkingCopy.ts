import { deriveCredit, isRearrangement } from './credit';
import {
  hasContent,
  isActive,
  listLineEdits,
  listSectionEdits,
  type EditGroup,
  type LineContent,
  type LineEdit,
  type SectionEdit,
} from './edits';
import type { Line, LineRevision, Section } from './types';

/** Lines and sections by id, deleted ones too. */
export interface LyricsReader {
  getLine: (id: string) => Line | undefined;
  getSection: (id: string) => Section | undefined;
}

export interface EditContext {
  callerId: string;
  now: number;
  /** The revisions that the edits name in `revisionId`. */
  revisions?: readonly LineRevision[];
}

/** Whether the stored line is already in the state that `content` asks for. */
export function isRedundantContent(
  line: Line | undefined,
  content: LineContent
): boolean {
  const isDeletedTwice = line !== undefined && !isActive(line) && content.isDeleted;
  return isDeletedTwice || hasContent(line, content);
}

/**
 * Applies edits on top of a reader, without checking them and without changing the reader.
 * The server checks each group first; the app uses it to show unsynced edits.
 */
export class LyricsWorkingCopy implements LyricsReader {
  readonly changedLineById = new Map<string, Line>();
  readonly changedSectionById = new Map<string, Section>();
  private readonly base: LyricsReader;
  private readonly context: EditContext;

  constructor(base: LyricsReader, context: EditContext) {
    this.base = base;
    this.context = context;
  }

  getLine(id: string): Line | undefined {
    return this.changedLineById.get(id) ?? this.base.getLine(id);
  }

  getSection(id: string): Section | undefined {
    return this.changedSectionById.get(id) ?? this.base.getSection(id);
  }

  applyGroup(group: EditGroup): void {
    listSectionEdits(group).forEach((edit) => this.applySectionEdit(edit));
    const lineEdits = listLineEdits(group);
    // Both lines of a pair take their credit from the state before the pair.
    const lines = lineEdits.flatMap((edit) => this.buildLine(edit, lineEdits) ?? []);
    lines.forEach((line) => this.changedLineById.set(line.id, line));
  }

  private applySectionEdit(edit: SectionEdit): void {
    const stored = this.getSection(edit.id);
    const kind = edit.kind ?? stored?.kind;
    const position = edit.position ?? stored?.position;
    if (!kind || !position) {
      return;
    }
    const isDeleted = edit.isDeleted ?? !isActive(stored);
    this.changedSectionById.set(edit.id, {
      id: edit.id,
      kind,
      position,
      rev: (stored?.rev ?? 0) + 1,
      deletedAt: isDeleted ? (stored?.deletedAt ?? this.context.now) : null,
    });
  }

  private buildLine(edit: LineEdit, group: LineEdit[]): Line | undefined {
    const { callerId, now } = this.context;
    const { id, content, mergedIntoLineId } = edit;
    const stored = this.getLine(id);
    const updatedAt = Math.max(now, (stored?.updatedAt ?? 0) + 1);
    if (!content || isRedundantContent(stored, content)) {
      return stored && edit.placement && { ...stored, ...edit.placement, updatedAt };
    }

    const placement = edit.placement ?? stored;
    if (!placement) {
      return undefined;
    }
    const sourceLine = edit.sourceLineId ? this.getLine(edit.sourceLineId) : undefined;
    const mergedLineId = group.find((other) => other.mergedIntoLineId === id)?.id;
    const line: Line = {
      id,
      sectionId: placement.sectionId,
      position: placement.position,
      text: content.text,
      ...deriveCredit(content.text, {
        callerId,
        baseLine: stored ?? (content.text === '' ? undefined : sourceLine),
        mergedLine: mergedLineId ? this.getLine(mergedLineId) : undefined,
        editorId: this.findEditorId(edit, group, stored ?? sourceLine),
      }),
      rev: (stored?.rev ?? 0) + 1,
      updatedAt,
      deletedAt: content.isDeleted ? now : null,
    };
    return content.isDeleted && mergedIntoLineId ? { ...line, mergedIntoLineId } : line;
  }

  private findEditorId(
    { id, content, revisionId }: LineEdit,
    group: LineEdit[],
    baseLine: Line | undefined
  ): string | null {
    if (
      content?.text === baseLine?.text ||
      isRearrangement(group, (lineId) => this.getLine(lineId))
    ) {
      return null;
    }
    const revision = this.context.revisions?.find(
      (candidate) =>
        candidate.id === revisionId &&
        candidate.lineId === id &&
        candidate.text === content?.text
    );
    return revision?.editorId ?? this.context.callerId;
  }
}
