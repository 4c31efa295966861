import { LIMITS } from '../core';
import type { SectionKind } from '../lyrics/types';
import { parseHeading, type Heading } from './headings';
import { wrapLine } from './wrapLine';

/** Includes the soft breaks of word processors (vertical tab) and Apple Notes (U+2028). */
export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** A zero-width word joiner. It marks a line as a lyric although it reads like a heading. */
export const HEADING_ESCAPE = '\u2060';

/** Invisible characters only, or a horizontal rule such as "---" or "* * *". */
const STANZA_SEPARATOR = /^(?:[\s\p{Cf}]*|(?:[-_=*~—] ?){3,})$/u;

/** Fewer lines than this, each followed by a blank one, can be one-line stanzas. */
const MIN_DOUBLE_SPACED_LINE_COUNT = 6;

/** The first number in a heading is 1, as in "Verse 1", "V1", "1st verse" and "Verse One". */
const FIRST_NUMBER = /^\D*(?:1(?!\d)|\b(?:one|first|i)\b)/i;

export interface ParsedSection {
  kind: SectionKind;
  lines: string[];
  /** False for a stanza without a heading, which is a verse or a preamble of kind `other`. */
  hasHeading: boolean;
  /** Set when a line was over `LIMITS.lineLength` and became several. */
  didWrap?: boolean;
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

/**
 * Whether `sections`, which precede the heading in `headingLine`, are a title, credits or the
 * like. As verses they would raise the number of every real verse.
 */
function isPreamble(
  sections: ParsedSection[],
  { kind, inlineText }: Heading,
  headingLine: string
): boolean {
  const label = headingLine.slice(0, headingLine.length - inlineText.length);
  const opensSong = kind === 'intro' || (kind === 'verse' && FIRST_NUMBER.test(label));
  const isSingleLine = sections.length === 1 && sections[0]?.lines.length === 1;
  return opensSong || isSingleLine;
}

/** Splits pasted text into sections at headings and blank lines. Long lines wrap. */
export function parseLyrics(text: string): ParsedSection[] {
  const sections: ParsedSection[] = [];
  let openSection: ParsedSection | null = null;
  let hasSeenHeading = false;

  const lines = text.split(LINE_BREAK).map((line) => line.trim());
  for (const line of removeDoubleSpacing(lines)) {
    if (STANZA_SEPARATOR.test(line)) {
      // A blank line between a heading and its first lyric does not end the section.
      if (openSection?.lines.length !== 0) openSection = null;
      continue;
    }

    const isEscaped = line.startsWith(HEADING_ESCAPE);
    const heading = isEscaped ? null : parseHeading(line);
    if (heading && !hasSeenHeading && isPreamble(sections, heading, line)) {
      for (const section of sections) section.kind = 'other';
    }
    hasSeenHeading ||= heading !== null;
    if (heading || !openSection) {
      openSection = { kind: heading?.kind ?? 'verse', lines: [], hasHeading: !!heading };
      sections.push(openSection);
    }
    const lyric = heading?.inlineText ?? (isEscaped ? line.slice(1) : line);
    if (lyric !== '') openSection.lines.push(...wrapLine(lyric));
    if (lyric.length > LIMITS.lineLength) openSection.didWrap = true;
  }
  return sections;
}
