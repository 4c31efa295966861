/** A change of one line: `inserted` replaces whatever stood between `head` and `tail`. */
export interface TextReplacement {
  head: string;
  inserted: string;
  tail: string;
}

export function countCommonPrefix(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length += 1;
  }
  return length;
}

export function countCommonSuffix(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first.at(-1 - length) === second.at(-1 - length)) {
    length += 1;
  }
  return length;
}

/** `caretOffset` is the end of the inserted text, which repeated characters leave ambiguous. */
export function findReplacement(
  previousText: string,
  text: string,
  caretOffset = 0
): TextReplacement {
  const tailLength = Math.min(
    countCommonSuffix(previousText, text),
    Math.max(text.length - caretOffset, 0)
  );
  const tailStart = text.length - tailLength;
  const headLength = countCommonPrefix(
    previousText.slice(0, previousText.length - tailLength),
    text.slice(0, tailStart)
  );
  return {
    head: text.slice(0, headLength),
    inserted: text.slice(headLength, tailStart),
    tail: text.slice(tailStart),
  };
}
