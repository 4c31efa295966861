import { clamp } from 'es-toolkit';
import { Platform } from 'react-native';

import {
  applyTextChange,
  diffText,
  mapOffset,
  recoverStaleInsertion,
  removeStaleLines,
  type PendingRewrite,
  type TextChange,
} from './textChanges';

/** Android reports the Backspace of a composing keyboard within this time of its deletion. */
const LATE_BACKSPACE_WINDOW_MS = 50;
/** After this time, the lines of a split that the input reports again are a new paste. */
const STALE_LINES_WINDOW_MS = 500;

export interface Selection {
  start: number;
  end: number;
}

/**
 * Mirrors one native text input. Its events can arrive faster than React renders, so they
 * are read against this model instead of against props.
 */
export class LineInputModel {
  selection: Selection;

  private nativeText: string;
  private pendingRewrite: PendingRewrite | null = null;
  private rewrittenAt = 0;
  private isBackspaceInProgress = false;
  private unreportedDeletionAt = 0;

  constructor(
    public lineId: string | null,
    public value: string
  ) {
    // A first tap on this offset fires no selection event, because nothing changed natively.
    const caretOffset = Platform.OS === 'ios' ? value.length : 0;
    this.selection = { start: caretOffset, end: caretOffset };
    this.nativeText = value;
  }

  /** Interprets `onChangeText` as a change to `value`. Follow it with `setValue`. */
  readChange(reportedText: string): TextChange {
    const change =
      this.recoverStaleChange(reportedText) ??
      this.readSelectionReplacement(reportedText) ??
      diffText(this.value, reportedText, this.selection.end);
    const isDeletion = change.insertedText.length < change.end - change.start;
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
    this.rewrittenAt = Date.now();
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

  /** The native caret after a rewrite without a selection. iOS keeps its distance from the end. */
  mapUnfocusedCaretOffset(text: string): number {
    const shift = Platform.OS === 'ios' ? text.length - this.value.length : 0;
    return clamp(this.selection.end + shift, 0, text.length);
  }

  /** A diff would cut off what a paste has in common with the text that it replaces. */
  private readSelectionReplacement(reportedText: string): TextChange | null {
    const { start, end } = this.selection;
    const tailLength = this.value.length - end;
    const insertedText = reportedText.slice(start, reportedText.length - tailLength);
    const change = { start, end, insertedText };
    return start !== end && applyTextChange(this.value, change) === reportedText
      ? change
      : null;
  }

  /** `null` unless the native input changed its text before the pending rewrite reached it. */
  private recoverStaleChange(reportedText: string): TextChange | null {
    const { value, pendingRewrite } = this;
    if (!pendingRewrite) return null;
    const isRecent = Date.now() - this.rewrittenAt < STALE_LINES_WINDOW_MS;
    const lastLine = isRecent
      ? removeStaleLines(value, pendingRewrite, reportedText)
      : null;
    return lastLine === null
      ? recoverStaleInsertion(value, pendingRewrite, reportedText)
      : diffText(value, lastLine, this.selection.end);
  }
}
