import { diffArrays } from 'diff';

interface TextSegment {
  text: string;
  isChanged: boolean;
}

/** Thai, Lao, Myanmar, Khmer, kana and Han, which put no spaces between words. */
const UNSPACED_SCRIPTS =
  '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3040-\\u30FF\\u3400-\\u9FFF\\u{20000}-\\u{2FA1F}';
const WORD = `(?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{N}]\\p{M}*['’]?)+`;
const CHARACTER = '\\S[\\p{M}\\u{1F3FB}-\\u{1F3FF}]*';
const JOINED_CHARACTERS = `${CHARACTER}(?:\\u200D${CHARACTER})*`;
const TOKEN_PATTERN = new RegExp(`${WORD}|\\s+|${JOINED_CHARACTERS}`, 'gu');

/** Hermes has no `Intl.Segmenter`, so each character of an unspaced script is one token. */
function splitTokens(text: string): string[] {
  return text.normalize('NFC').match(TOKEN_PATTERN) ?? [];
}

/** Splits `text` into consecutive segments, marking those that `baseText` does not have. */
export function diffTextSegments(text: string, baseText: string): TextSegment[] {
  return diffArrays(splitTokens(baseText), splitTokens(text))
    .filter(({ removed }) => !removed)
    .map(({ value, added }) => ({ text: value.join(''), isChanged: added }));
}
