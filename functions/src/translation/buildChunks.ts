import type { SourceLine } from '@couplet/domain';
import { sumBy, uniqBy } from 'es-toolkit';

const MAX_LINE_COUNT = 40;
/** Keeps the output within the token limit in scripts that take several tokens a character. */
const MAX_CHARACTER_COUNT = 2_400;

function fitsChunk(texts: readonly string[]): boolean {
  return (
    texts.length <= MAX_LINE_COUNT &&
    sumBy(texts, (text) => text.length) <= MAX_CHARACTER_COUNT
  );
}

/**
 * Packs whole sections into chunks, and splits only a section that exceeds one chunk.
 * A repeated line is listed once, so that every occurrence gets the same translation.
 */
export function buildChunks(linesBySection: readonly SourceLine[][]): string[][] {
  const firstOccurrences = new Set(
    uniqBy(linesBySection.flat(), ({ sourceText }) => sourceText)
  );
  const groups = linesBySection
    .map((lines) =>
      lines
        .filter((line) => firstOccurrences.has(line))
        .map(({ sourceText }) => sourceText)
    )
    .filter((texts) => texts.length > 0)
    .flatMap((texts) => (fitsChunk(texts) ? [texts] : texts.map((text) => [text])));

  const chunks: string[][] = [];
  for (const texts of groups) {
    const lastChunk = chunks.at(-1);
    if (lastChunk && fitsChunk([...lastChunk, ...texts])) {
      lastChunk.push(...texts);
    } else {
      chunks.push(texts);
    }
  }
  return chunks;
}
