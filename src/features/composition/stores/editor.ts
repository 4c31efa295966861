import type { Cursor } from '@couplet/domain';
import { createStore, type StoreApi } from 'zustand';

import type { Lyrics } from '@/features/lyrics';

import { createPresenceStore, type PresenceStore } from './presenceStore';

interface CaretRequest extends Cursor {
  /** False when the caret only follows a co-writer's change to its line. */
  shouldFocus: boolean;
}

export interface FocusState {
  /** The row that the keyboard edits: a line id or a blank row's id. It outlasts a blur by a toolbar button. */
  activeRowId: string | null;
  /** The React key of the focused input, which stays with the caret. See `assignRowKeys`. */
  activeRowKey: string | null;
  /** Set for one commit, in which the line's input applies it. */
  caretRequest: CaretRequest | null;
}

export type EditorSheet =
  | { type: 'lineHistory'; lineId: string }
  | { type: 'recording'; sectionId: string | undefined }
  | { type: 'deletedLines' | 'writingTools' };

/** The state of one open Composition tab. */
export interface Editor {
  lyrics: Lyrics;
  /** Every row subscribes to it, so it does not change on an ordinary keystroke. */
  focus: StoreApi<FocusState>;
  cursor: StoreApi<Cursor | null>;
  presence: PresenceStore;
  sheet: StoreApi<EditorSheet | null>;
}

const UNFOCUSED_STATE: FocusState = {
  activeRowId: null,
  activeRowKey: null,
  caretRequest: null,
};

export function createEditor(lyrics: Lyrics): Editor {
  return {
    lyrics,
    focus: createStore(() => UNFOCUSED_STATE),
    cursor: createStore<Cursor | null>(() => null),
    presence: createPresenceStore(),
    sheet: createStore<EditorSheet | null>(() => null),
  };
}

/** Notifies subscribers even of an equal cursor, because the text around it has changed. */
export function setCursor(editor: Editor, { lineId, offset }: Cursor): void {
  editor.cursor.setState({ lineId, offset }, true);
}

export function requestCaret(editor: Editor, caret: Cursor, shouldFocus = true): void {
  editor.focus.setState({
    activeRowId: caret.lineId,
    caretRequest: { ...caret, shouldFocus },
  });
  setCursor(editor, caret);
}

export function clearFocus(editor: Editor): void {
  editor.focus.setState(UNFOCUSED_STATE);
  editor.cursor.setState(null, true);
}
