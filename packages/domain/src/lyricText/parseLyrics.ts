import type { SectionKind } from '../lyrics/types';
import { parseHeading } from './headings';
import { wrapLine } from './wrapLine';

/** Includes the soft breaks of word processors (vertical tab) and Apple Notes (U+2028). */
export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** A zero-width word joiner. It marks a line as a lyric although it reads like a heading. */
export const HEADING_ESCAPE = '\u2060';

/** Invisible characters only, or a horizontal rule such as "---" or "* * *". */
const STANZA_SEPARATOR = /^(?:[\s\p{Cf}]*|(?:[-_=*~—] ?){3,})$/u;

/** Fewer lines than this, each followed by a blank one, can be one-line stanzas. */
const MIN_DOUBLE_SPACED_LINE_COUNT = 6;

export interface ParsedSection {
  kind: SectionKind;
  lines: string[];
  /** False for a stanza without a heading, whose kind defaults to verse. */
  hasHeading: boolean;
}

/**
 * A word processor copies each paragraph with a blank line after it. In such text only a
 * longer gap separates stanzas, so the first blank line of each gap is removed.
 */
function removeDoubleSpacing(lines: string[]): string[] {
  const followsText = (index: number): boolean => Boolean(lines[index - 1]);
  const isDoubleSpaced =
    lines.filter((line) => line !== '').length >= MIN_DOUBLE_SPACED_LINE_COUNT &&
    lines.every((line, index) => line === '' || !followsText(index));
  return isDoubleSpaced ? lines.filter((_, index) => !followsText(index)) : lines;
}

/** Splits pasted text into sections at headings and blank lines. Long lines wrap. */
export function parseLyrics(text: string): ParsedSection[] {
  const sections: ParsedSection[] = [];
  let openSection: ParsedSection | null = null;

  const lines = text.split(LINE_BREAK).map((line) => line.trim());
  for (const line of removeDoubleSpacing(lines)) {
    if (STANZA_SEPARATOR.test(line)) {
      // A blank line between a heading and its first lyric does not end the section.
      if (openSection?.lines.length !== 0) openSection = null;
      continue;
    }

    const isEscaped = line.startsWith(HEADING_ESCAPE);
    const heading = isEscaped ? null : parseHeading(line);
    if (heading || !openSection) {
      openSection = { kind: heading?.kind ?? 'verse', lines: [], hasHeading: !!heading };
      sections.push(openSection);
    }
    const lyric = heading?.inlineText ?? (isEscaped ? line.slice(1) : line);
    if (lyric !== '') openSection.lines.push(...wrapLine(lyric));
  }
  return sections;
}
