import { collapseWhitespace } from '../core';
import type { LyricSection, SectionKind } from '../lyrics';
import { listWrittenSections } from '../splits';
import type { TranslatedLine, TranslatedLineById } from './types';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export type LineStatus =
  | 'current'
  /** No translation exists. */
  | 'missing'
  /** Generated from an earlier wording of the lyric. */
  | 'outdated'
  /** Typed by the writer for an earlier wording of the lyric. */
  | 'editOutdated';

export interface SourceLine {
  id: string;
  sourceText: string;
  sourceHash: number;
}

export interface LinePair extends SourceLine {
  text: string;
  status: LineStatus;
}

interface NumberedSection<Line> {
  id: string;
  kind: SectionKind;
  number: number | null;
  lines: Line[];
}

export type SourceSection = NumberedSection<SourceLine>;
export type TranslatedSection = NumberedSection<LinePair>;

/** FNV-1a. With the source text in its place, the largest song would exceed one document. */
function hashSourceText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => Math.imul(hash ^ (character.codePointAt(0) ?? 0), FNV_PRIME),
    FNV_OFFSET_BASIS
  );
}

/** The lines to translate. A change of spacing alone does not change a line's hash. */
export function buildSourceSections(sections: readonly LyricSection[]): SourceSection[] {
  return listWrittenSections(sections).map((section) => ({
    ...section,
    lines: section.lines.map(({ id, text }) => {
      const sourceText = collapseWhitespace(text.normalize('NFC'));
      return { id, sourceText, sourceHash: hashSourceText(sourceText) };
    }),
  }));
}

/** `repeat` is the translation of any line with the same words, such as in another chorus. */
function resolveLine(
  sourceHash: number,
  stored: TranslatedLine | undefined,
  repeat: TranslatedLine | undefined
): Pick<LinePair, 'text' | 'status'> {
  if (stored?.text && stored.sourceHash === sourceHash) {
    return { text: stored.text, status: 'current' };
  }
  if (stored?.isEdited) {
    return { text: stored.text, status: 'editOutdated' };
  }
  if (repeat) {
    return { text: repeat.text, status: 'current' };
  }
  return stored?.text
    ? { text: stored.text, status: 'outdated' }
    : { text: '', status: 'missing' };
}

export function buildTranslatedSections(
  sections: readonly SourceSection[],
  lines: TranslatedLineById
): TranslatedSection[] {
  const lineBySourceHash = new Map(
    Object.values(lines)
      .filter(({ text }) => text !== '')
      .map((line) => [line.sourceHash, line])
  );
  return sections.map((section) => ({
    ...section,
    lines: section.lines.map((line) => ({
      ...line,
      ...resolveLine(
        line.sourceHash,
        lines[line.id],
        lineBySourceHash.get(line.sourceHash)
      ),
    })),
  }));
}

/** The lines that the next generation translates. */
export function listPendingLineIds(sections: readonly TranslatedSection[]): string[] {
  return sections
    .flatMap(({ lines }) => lines)
    .filter(({ status }) => status === 'missing' || status === 'outdated')
    .map(({ id }) => id);
}
