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

/**
 * Repeated characters make the change ambiguous. `caretOffset`, the end of the inserted
 * text, settles that; without it the change is taken to be as late in the line as it can be.
 */
export function findReplacement(
  previousText: string,
  text: string,
  caretOffset?: number
): TextReplacement {
  const maxTailLength =
    caretOffset === undefined
      ? Math.min(previousText.length, text.length) - countCommonPrefix(previousText, text)
      : Math.max(text.length - caretOffset, 0);
  const tailLength = Math.min(countCommonSuffix(previousText, text), maxTailLength);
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
