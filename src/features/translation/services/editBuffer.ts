import type { LanguageTag, TranslatedLine } from '@couplet/domain';
import { debounce } from 'es-toolkit';

const SAVE_DELAY_MS = 800;

export interface LineEdit {
  language: LanguageTag;
  lineId: string;
  line: TranslatedLine;
}

export interface EditBuffer {
  add: (edit: LineEdit) => void;
  /** Saves the buffered edits now. */
  flush: () => void;
}

/**
 * Holds each line's latest edit until typing pauses. A save rebuilds the whole translation,
 * so saving every keystroke would make typing slower in a longer song.
 */
export function createEditBuffer(saveEdit: (edit: LineEdit) => void): EditBuffer {
  const editByLineKey = new Map<string, LineEdit>();
  const scheduleSave = debounce(() => {
    editByLineKey.forEach((edit) => saveEdit(edit));
    editByLineKey.clear();
  }, SAVE_DELAY_MS);
  return {
    add: (edit) => {
      editByLineKey.set(`${edit.language}/${edit.lineId}`, edit);
      scheduleSave();
    },
    flush: scheduleSave.flush,
  };
}
