import { LINE_BREAK } from '@couplet/domain';
import { clamp } from 'es-toolkit';

import { countCommonPrefix, countCommonSuffix } from '@/features/lyrics';

/** The range `start..end` of the previous text was replaced with `insertedText`. */
export interface TextChange {
  start: number;
  end: number;
  insertedText: string;
}

/** A `value` that was sent to the native input, which may not have applied it. */
export interface PendingRewrite {
  /** What the native input held before. */
  staleText: string;
  /** The caret in the new value. */
  caretOffset: number;
}

/** The smallest change. Among repeated characters, the one nearest to `caretOffset`. */
export function diffText(
  previousText: string,
  text: string,
  caretOffset: number
): TextChange {
  const sharedLength = Math.min(previousText.length, text.length);
  const maxStart = countCommonPrefix(previousText, text);
  const maxSuffixLength = countCommonSuffix(previousText, text);
  const minStart = Math.min(maxStart, sharedLength - maxSuffixLength);
  const deletedCount = previousText.length - sharedLength;
  const start = clamp(caretOffset - deletedCount, minStart, maxStart);
  const suffixLength = Math.min(maxSuffixLength, sharedLength - start);
  return {
    start,
    end: previousText.length - suffixLength,
    insertedText: text.slice(start, text.length - suffixLength),
  };
}

export function applyTextChange(text: string, change: TextChange): string {
  return text.slice(0, change.start) + change.insertedText + text.slice(change.end);
}

/** Keeps an offset beside the same characters after a change elsewhere in the text. */
export function mapOffset(
  offset: number,
  { start, end, insertedText }: TextChange
): number {
  if (offset <= start) return offset;
  return start + insertedText.length + Math.max(0, offset - end);
}

function getChangeSize({ start, end, insertedText }: TextChange): number {
  return end - start + insertedText.length;
}

/**
 * React Native discards a new `value` when a key reaches the native input first, and then
 * reports that key inside the stale text. Returns such keys as a change to `value`, or
 * `null` when `reportedText` is an edit of `value` itself.
 */
export function recoverStaleInsertion(
  value: string,
  { staleText, caretOffset }: PendingRewrite,
  reportedText: string
): TextChange | null {
  const staleCaretOffset = staleText.length - (value.length - caretOffset);
  const { start, end, insertedText } = diffText(
    staleText,
    reportedText,
    staleCaretOffset
  );
  if (start !== end || insertedText === '') return null;

  const isTyped = LINE_BREAK.test(staleText) || Array.from(insertedText).length === 1;
  const isNearerToStaleText =
    insertedText.length < getChangeSize(diffText(value, reportedText, caretOffset));
  return isTyped && isNearerToStaleText
    ? { start: caretOffset, end: caretOffset, insertedText }
    : null;
}

/**
 * Returns `reportedText` without the lines that a split has already moved out of the input,
 * or `null` when it does not start with them. Otherwise a deletion, an IME replacement or a
 * repeated event right after Return would insert those lines a second time.
 */
export function removeStaleLines(
  value: string,
  { staleText }: PendingRewrite,
  reportedText: string
): string | null {
  const staleLines = staleText.slice(0, staleText.length - value.length);
  const isStale =
    staleText.endsWith(`\n${value}`) &&
    staleLines.trim() !== '' &&
    reportedText.startsWith(staleLines);
  return isStale ? reportedText.slice(staleLines.length) : null;
}
