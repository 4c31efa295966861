import { useLayoutEffect, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useStore } from 'zustand';

import { getLine, mergeWithPreviousLine, sendLyricsNow } from '@/features/lyrics';

import {
  changeLineText,
  createFirstLine,
  applyCommandResult,
} from '../services/editorCommands';
import type { LineRowContent } from '../services/editorRows';
import { LineInputModel } from '../services/input/LineInputModel';
import { requestCaret, setCursor } from '../stores/editor';
import { useEditorContext } from './EditorContext';

interface LineInputOptions extends Pick<LineRowContent, 'id' | 'lineId' | 'sectionId'> {
  rowKey: string;
  text: string;
  inputRef: RefObject<TextInput | null>;
  onTyped: (lineId: string, text: string) => void;
}

/** Connects one native input to the lyrics. Returns the props of that input. */
export function useLineInput(options: LineInputOptions): TextInputProps {
  const { id, lineId, sectionId, rowKey, text, inputRef, onTyped } = options;
  const { editor } = useEditorContext();
  const [model] = useState(() => new LineInputModel(lineId, text));
  const caretRequest = useStore(editor.focus, (state) =>
    state.caretRequest?.lineId === lineId ? state.caretRequest : null
  );

  useLayoutEffect(() => {
    if (caretRequest) {
      model.setValue(lineId, text, caretRequest.offset);
      // A `selection` prop that stayed set would fight the native caret.
      editor.focus.setState({ caretRequest: null });
      if (caretRequest.shouldFocus) {
        editor.focus.setState({ activeRowKey: rowKey });
        inputRef.current?.focus();
        onTyped(
          caretRequest.lineId,
          getLine(editor.lyrics, caretRequest.lineId)?.text ?? ''
        );
      }
    } else if (model.value !== text || model.lineId !== lineId) {
      if (lineId !== null && editor.focus.getState().activeRowId === lineId) {
        const offset = model.mapCaretOffset(text);
        model.setValue(lineId, text, offset);
        requestCaret(editor, { lineId, offset }, false);
      } else {
        model.setValue(lineId, text, model.mapUnfocusedCaretOffset(text));
      }
    }
  }, [caretRequest, editor, inputRef, lineId, model, onTyped, rowKey, text]);

  function handleChangeText(reportedText: string): void {
    const change = model.readChange(reportedText);
    const editedLineId = model.lineId ?? createFirstLine(editor, sectionId);
    if (editedLineId === null) return;

    const result = changeLineText(editor, editedLineId, model.value, change);
    applyCommandResult(editor, result);
    const typedLength = result.status === 'applied' ? change.insertedText.length : 0;
    const caret = (result.status === 'applied' && result.caret) || {
      lineId: editedLineId,
      offset: change.start + typedLength,
    };
    const value = getLine(editor.lyrics, caret.lineId)?.text ?? '';
    const isRewrite = model.setValue(caret.lineId, value, caret.offset);
    if (isRewrite) {
      requestCaret(editor, caret);
    } else {
      // The first key in a blank row must not move the caret: it may start a composition.
      if (editor.focus.getState().caretRequest)
        editor.focus.setState({ caretRequest: null });
      setCursor(editor, caret);
    }
    onTyped(caret.lineId, value);
  }

  const handleKeyPress: TextInputProps['onKeyPress'] = (event) => {
    if (event.nativeEvent.key !== 'Backspace') return;
    if (!model.readBackspace() || model.lineId === null) return;

    // Otherwise the same key would go on to delete a character of the merged line.
    event.preventDefault();
    const result = mergeWithPreviousLine(editor.lyrics, model.lineId);
    applyCommandResult(editor, result);
    if (result.status === 'applied' && result.caret) {
      const { lineId: mergedLineId, offset } = result.caret;
      model.setValue(
        mergedLineId,
        getLine(editor.lyrics, mergedLineId)?.text ?? '',
        offset
      );
    }
  };

  const handleSelectionChange: TextInputProps['onSelectionChange'] = ({
    nativeEvent,
  }) => {
    // iOS also reports selections in text that a change or a rewrite has yet to replace.
    if ('text' in nativeEvent && nativeEvent.text !== model.value) return;
    const previousOffset = model.selection.end;
    model.readSelection(nativeEvent.selection);
    if (model.selection.end !== previousOffset) publishCursor();
  };

  function publishCursor(): void {
    if (model.lineId !== null && editor.focus.getState().activeRowId === model.lineId) {
      setCursor(editor, { lineId: model.lineId, offset: model.selection.end });
    }
  }

  function handleFocus(): void {
    editor.focus.setState({ activeRowId: model.lineId ?? id, activeRowKey: rowKey });
    publishCursor();
  }

  // A rewrite moves the native caret, and React Native skips a `selection` that equals the
  // last reported one unless it comes in the same render as the new `value`.
  const isFocusedRewrite =
    model.value !== text &&
    editor.focus.getState().activeRowId === lineId &&
    lineId !== null;
  const caretOffset =
    caretRequest?.offset ?? (isFocusedRewrite ? model.mapCaretOffset(text) : null);

  return {
    value: text,
    selection:
      caretOffset === null ? undefined : { start: caretOffset, end: caretOffset },
    onChangeText: handleChangeText,
    onKeyPress: handleKeyPress,
    onSelectionChange: handleSelectionChange,
    onFocus: handleFocus,
    onBlur: () => sendLyricsNow(editor.lyrics),
  };
}
