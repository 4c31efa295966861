import { normalizeSearchText } from '../core';

const CJK_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff]/g;
/** Thai, Lao, Burmese and Khmer. */
const SOUTHEAST_ASIAN_CHARACTER = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]/g;
const CJK_WORD_LENGTH = 2;
const SOUTHEAST_ASIAN_WORD_LENGTH = 4;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’-]*/gu;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Scripts without spaces are estimated from their average word length. */
export function countWords(text: string): number {
  const spacedText = text
    .replace(CJK_CHARACTER, ' ')
    .replace(SOUTHEAST_ASIAN_CHARACTER, ' ');
  return Math.ceil(
    countMatches(spacedText, WORD) +
      countMatches(text, CJK_CHARACTER) / CJK_WORD_LENGTH +
      countMatches(text, SOUTHEAST_ASIAN_CHARACTER) / SOUTHEAST_ASIAN_WORD_LENGTH
  );
}

/** Folds case and accents, and splits at apostrophes: "J’ai" gives "j" and "ai". */
export function listFoldedWords(text: string): string[] {
  return (
    normalizeSearchText(text)
      .normalize('NFC')
      .match(/[\p{L}\p{M}]+/gu) ?? []
  );
}
