interface NoteBodies {
  /** The text that the local edit started from. */
  baseBody: string;
  localBody: string;
  storedBody: string;
}

/**
 * Keeps both texts when another device changed the note: the lines that only it wrote
 * follow the local text. Merging a result again changes nothing, so a resend is safe.
 */
export function mergeNoteBodies({ baseBody, localBody, storedBody }: NoteBodies): string {
  const knownLines = new Set([...baseBody.split('\n'), ...localBody.split('\n')]);
  const remoteLines = storedBody
    .split('\n')
    .filter((line) => line.trim() !== '' && !knownLines.has(line));
  return [localBody, remoteLines.join('\n')].filter((text) => text !== '').join('\n\n');
}
