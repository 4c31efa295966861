import { insertWord } from '@couplet/domain';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { getLine, setLineText } from '@/features/lyrics';
import { RhymeStrip } from '@/features/rhymes';

import { useEditorContext } from '../hooks/EditorContext';
import { applyCommandResult } from '../services/editorCommands';
import { requestCaret, type Editor } from '../stores/editor';

function insertWordAtCaret(editor: Editor, word: string): void {
  const cursor = editor.cursor.getState();
  if (!cursor) return;

  const { lineId, offset } = cursor;
  const previousText = getLine(editor.lyrics, lineId)?.text ?? '';
  const { text, caretOffset } = insertWord(previousText, offset, word);
  const result = setLineText(editor.lyrics, { lineId, previousText, text, caretOffset });
  applyCommandResult(editor, result);
  if (result.status === 'applied' && !result.caret) {
    requestCaret(editor, { lineId, offset: caretOffset });
  }
}

/** The one part of the toolbar that follows the cursor, which changes on every key. */
export function CaretRhymes(): ReactElement {
  const { editor } = useEditorContext();
  const cursor = useStore(editor.cursor);
  const handleInsert = useCallback(
    (word: string) => insertWordAtCaret(editor, word),
    [editor]
  );
  return <RhymeStrip lyrics={editor.lyrics} cursor={cursor} onInsert={handleInsert} />;
}
