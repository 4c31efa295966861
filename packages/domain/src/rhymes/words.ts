import { deburr } from 'es-toolkit';

export interface WordRange {
  word: string;
  end: number;
}

const WORD = /\p{L}[\p{L}\p{M}]*(?:['’‘ʼ]\p{L}+)*['’]?/gu;
const LEADING_PUNCTUATION = /^[\s,.;:!?)\]”…]|^"(?!\p{L})/u;
const OPENING_ENDING = /(?:^|[\s([“-])$|(?:^|\s)"$/;

/** Lower case, without accents, and with the ASCII apostrophe that the dictionary uses. */
export function normalizeSpelling(text: string): string {
  return deburr(text.replace(/[’‘ʼ`´]/g, "'").normalize('NFKC')).toLowerCase();
}

/** The word that `offset` is in, or touches. */
export function findWordAt(text: string, offset: number): WordRange | undefined {
  for (const { 0: word, index: start } of text.matchAll(WORD)) {
    const end = start + word.length;
    if (start <= offset && offset <= end) return { word, end };
  }
  return undefined;
}

export function findLastWord(text: string): string | undefined {
  return text.match(WORD)?.at(-1);
}

/** Inserts `word` at `offset` with the spaces that it needs. It never splits or removes a word. */
export function insertWord(
  text: string,
  offset: number,
  word: string
): { text: string; caretOffset: number } {
  const isAtWordStart = OPENING_ENDING.test(text.slice(0, offset));
  const index = isAtWordStart ? offset : (findWordAt(text, offset)?.end ?? offset);
  const head = text.slice(0, index) + (isAtWordStart ? '' : ' ') + word;
  const tail = text.slice(index);
  const separator = tail === '' || LEADING_PUNCTUATION.test(tail) ? '' : ' ';
  return { text: head + separator + tail, caretOffset: head.length };
}
