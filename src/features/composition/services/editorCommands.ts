import { isActive, LIMITS, LINE_BREAK, parseLyrics } from '@couplet/domain';
import { getStringAsync } from 'expo-clipboard';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/ui';
import {
  addSection,
  getLine,
  getOutline,
  insertLine,
  pasteSections,
  setLineText,
  type CommandResult,
} from '@/features/lyrics';
import { i18n } from '@/lib/i18n';

import {
  clearFocus,
  requestCaret,
  type Editor,
  type EditorSheet,
} from '../stores/editor';
import { getBlankRowId } from './editorRows';
import { applyTextChange, type TextChange } from './input/textChanges';

/** Tells the user about a limit that the command met. */
export function reportLimit(result: CommandResult): void {
  if (result.status === 'limitExceeded') {
    const message = i18n.t(`limits.${result.limit}`, { ns: 'composition', ...LIMITS });
    showToast({ message, tone: 'error' });
  } else if (result.status === 'applied' && result.didWrap) {
    showToast({ message: i18n.t('limits.wrapped', { ns: 'composition', ...LIMITS }) });
  }
}

function isCaretLineDeleted({ cursor, lyrics }: Editor): boolean {
  const lineId = cursor.getState()?.lineId;
  return lineId !== undefined && !isActive(getLine(lyrics, lineId));
}

/** Completes a command given from the keyboard, which stays up and follows the caret. */
export function applyCommandResult(editor: Editor, result: CommandResult): void {
  reportLimit(result);
  if (result.status !== 'applied') return;
  if (result.caret) {
    requestCaret(editor, result.caret);
  } else if (getOutline(editor.lyrics).length === 0) {
    editor.focus.setState({ activeRowId: getBlankRowId(null) });
    editor.cursor.setState(null, true);
  } else if (isCaretLineDeleted(editor)) {
    stopEditing(editor);
  }
}

export function stopEditing(editor: Editor): void {
  clearFocus(editor);
  Keyboard.dismiss();
}

export function openSheet(editor: Editor, sheet: EditorSheet): void {
  stopEditing(editor);
  editor.sheet.setState(sheet, true);
}

/** Creates the line behind a blank row. Returns its id, or `null` at a limit. */
export function createFirstLine(editor: Editor, sectionId: string | null): string | null {
  const result = sectionId
    ? insertLine(editor.lyrics, { sectionId, afterLineId: null })
    : addSection(editor.lyrics, 'verse');
  applyCommandResult(editor, result);
  return result.status === 'applied' ? (result.caret?.lineId ?? null) : null;
}

/** Applies a keystroke, Return, or a paste of several lines, to the text of one input. */
export function changeLineText(
  { lyrics }: Editor,
  lineId: string,
  previousText: string,
  change: TextChange
): CommandResult {
  const { start, end, insertedText } = change;
  const sections = LINE_BREAK.test(insertedText) ? parseLyrics(insertedText) : [];
  const isPaste =
    sections.some((section) => section.hasHeading) ||
    sections.flatMap((section) => section.lines).length > 1;
  if (isPaste) {
    // Offsets into an outdated text would cut the co-writer's words.
    const text = getLine(lyrics, lineId)?.text ?? '';
    const range =
      text === previousText ? { start, end } : { start: text.length, end: text.length };
    return pasteSections(lyrics, { lineId, ...range }, sections);
  }

  const normalizedText = insertedText.split(LINE_BREAK).join('\n');
  return setLineText(lyrics, {
    lineId,
    previousText,
    text: applyTextChange(previousText, { start, end, insertedText: normalizedText }),
    caretOffset: start + normalizedText.length,
  });
}

export async function pasteFromClipboard(editor: Editor): Promise<void> {
  const sections = parseLyrics(await getStringAsync());
  if (sections.length === 0) {
    showToast({ message: i18n.t('empty.emptyClipboard', { ns: 'composition' }) });
    return;
  }
  stopEditing(editor);
  reportLimit(pasteSections(editor.lyrics, null, sections));
}
