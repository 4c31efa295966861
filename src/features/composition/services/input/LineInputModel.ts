import {
  diffText,
  mapOffset,
  recoverStaleInsertion,
  type PendingRewrite,
  type TextChange,
} from './textChanges';

/** Android reports the Backspace of a composing keyboard within this time of its deletion. */
const LATE_BACKSPACE_WINDOW_MS = 50;

export interface Selection {
  start: number;
  end: number;
}

/**
 * Mirrors one native text input. Its events can arrive faster than React renders, so they
 * are read against this model instead of against props.
 */
export class LineInputModel {
  selection: Selection = { start: 0, end: 0 };

  private nativeText: string;
  private pendingRewrite: PendingRewrite | null = null;
  private isBackspaceInProgress = false;
  private unreportedDeletionAt = 0;

  constructor(
    public lineId: string | null,
    public value: string
  ) {
    this.nativeText = value;
  }

  /** Interprets `onChangeText` as a change to `value`. Follow it with `setValue`. */
  readChange(reportedText: string): TextChange {
    const change =
      (this.pendingRewrite &&
        recoverStaleInsertion(this.value, this.pendingRewrite, reportedText)) ??
      diffText(this.value, reportedText, this.selection.end);
    const isDeletion = reportedText.length < this.value.length;
    this.unreportedDeletionAt =
      isDeletion && !this.isBackspaceInProgress ? Date.now() : 0;
    this.isBackspaceInProgress = false;
    this.nativeText = reportedText;
    return change;
  }

  /** Records a Backspace key event. True when it has no character before it to delete. */
  readBackspace(): boolean {
    const isLateReport =
      Date.now() - this.unreportedDeletionAt < LATE_BACKSPACE_WINDOW_MS;
    const isAtLineStart = this.selection.end === 0;
    this.unreportedDeletionAt = 0;
    this.isBackspaceInProgress = !isLateReport && !isAtLineStart;
    return isAtLineStart && !isLateReport;
  }

  readSelection({ start, end }: Selection): void {
    const { length } = this.value;
    this.selection = { start: Math.min(start, length), end: Math.min(end, length) };
    if (start !== end) this.pendingRewrite = null;
  }

  /** Records what the input is about to show. True when the native text must be rewritten. */
  setValue(lineId: string | null, value: string, caretOffset: number): boolean {
    const isRewrite = value !== this.nativeText;
    this.pendingRewrite = isRewrite ? { staleText: this.nativeText, caretOffset } : null;
    this.lineId = lineId;
    this.value = value;
    this.selection = { start: caretOffset, end: caretOffset };
    return isRewrite;
  }

  /** Where the caret belongs once someone else's change has turned `value` into `text`. */
  mapCaretOffset(text: string): number {
    const caretOffset = this.selection.end;
    return mapOffset(caretOffset, diffText(this.value, text, this.value.length));
  }
}
