import {
  chooseUnrhymedWord,
  findLastWord,
  findWordAt,
  type Cursor,
} from '@couplet/domain';
import { compact, uniq } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { getLine, useLine, useLyricOutline, type Lyrics } from '@/features/lyrics';

const EARLIER_LINE_COUNT = 4;

export interface RhymeContext {
  dictionary: string;
  lyrics: Lyrics;
  cursor: Cursor;
  /** The text of the line when the caret entered it. */
  initialText: string;
}

interface RhymeTarget {
  /** The word to rhyme with. `undefined` when there is none at or above the caret. */
  word: string | undefined;
  /** The word at the caret, then the ends of the lines above it, nearest first. */
  choices: string[];
  /** Keeps `word` for as long as the hook is mounted. */
  selectWord: (word: string) => void;
}

/**
 * The caret's word when the writer has put the caret on it. While they type at the end of the
 * line, it is the end of an earlier line, so the suggestions hold still. Remount it for each line.
 */
export function useRhymeTarget({
  dictionary,
  lyrics,
  cursor: { lineId, offset },
  initialText,
}: RhymeContext): RhymeTarget {
  const outline = useLyricOutline(lyrics);
  const text = useLine(lyrics, lineId)?.text ?? '';
  const [selectedWord, selectWord] = useState<string>();

  const { endWords, unrhymedWord } = useMemo(() => {
    const lineIds =
      outline.find((section) => section.lineIds.includes(lineId))?.lineIds ?? [];
    const words = compact(
      lineIds
        .slice(0, lineIds.indexOf(lineId))
        .slice(-EARLIER_LINE_COUNT)
        .map((id) => findLastWord(getLine(lyrics, id)?.text ?? ''))
    ).reverse();
    return { endWords: words, unrhymedWord: chooseUnrhymedWord(dictionary, words) };
  }, [dictionary, lineId, lyrics, outline]);

  const caretWord = findWordAt(text, offset)?.word ?? findLastWord(text.slice(0, offset));
  const isTypingAtEnd = text !== initialText && offset >= text.trimEnd().length;
  const defaultWord = isTypingAtEnd
    ? (unrhymedWord ?? caretWord)
    : (caretWord ?? unrhymedWord);
  return {
    word: selectedWord ?? defaultWord,
    choices: uniq(compact([caretWord, ...endWords, selectedWord])),
    selectWord,
  };
}
