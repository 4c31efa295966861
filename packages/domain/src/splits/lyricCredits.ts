import { countBy, isEqual, orderBy } from 'es-toolkit';

import { numberSections, type LyricLine, type LyricSection } from '../lyrics';

export interface WriterLineCounts {
  writerId: string;
  authoredCount: number;
  /** Lines by another author that this writer changed. */
  editedCount: number;
}

export function listWrittenLines(sections: readonly LyricSection[]): LyricLine[] {
  return sections.flatMap(({ lines }) => lines).filter(({ text }) => text.trim() !== '');
}

/** Leaves out blank lines and empty sections. Sections keep the numbers that the editor shows. */
export function listWrittenSections(
  sections: readonly LyricSection[]
): (LyricSection & { number: number | null })[] {
  return numberSections(sections)
    .map((section) => ({ ...section, lines: listWrittenLines([section]) }))
    .filter(({ lines }) => lines.length > 0);
}

/** Lists every member and every credited former member, with the most lines first. */
export function countLinesByWriter(
  sections: readonly LyricSection[],
  memberIds: readonly string[]
): WriterLineCounts[] {
  const lines = listWrittenLines(sections);
  const authorIds = lines.map(({ authorId }) => authorId);
  const editorIds = lines.flatMap(({ authorId, contributorIds }) =>
    contributorIds.filter((id) => id !== authorId)
  );
  const authoredCounts = countBy(authorIds, (id) => id);
  const editedCounts = countBy(editorIds, (id) => id);
  const counts = [...new Set([...memberIds, ...authorIds, ...editorIds])].map(
    (writerId) => ({
      writerId,
      authoredCount: authoredCounts[writerId] ?? 0,
      editedCount: editedCounts[writerId] ?? 0,
    })
  );
  return orderBy(counts, ['authoredCount'], ['desc']);
}

function listPrintedContent(sections: readonly LyricSection[]): string[][] {
  return sections.flatMap((section) =>
    listWrittenLines([section]).map(({ text, authorId }) => [
      section.kind,
      text.trim(),
      authorId,
    ])
  );
}

/** Compares the words, their order and their authors. Blank lines make no difference. */
export function haveLyricsChanged(
  before: readonly LyricSection[],
  after: readonly LyricSection[]
): boolean {
  return !isEqual(listPrintedContent(before), listPrintedContent(after));
}
