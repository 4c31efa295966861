import { numberSections, type LyricLine, type LyricSection } from '@couplet/domain';
import { diffArrays } from 'diff';

import { getSectionLabel } from '@/features/project';

/** `removed` is only in the version, `added` only in the present lyrics. */
type RowChange = 'none' | 'removed' | 'added';

export type VersionRow = { change: RowChange } & (
  | { type: 'heading'; section: LyricSection; label: string }
  /** `counterpartText` is the same line's other wording, against which words are marked. */
  | { type: 'line'; line: LyricLine; counterpartText?: string }
);

export function listVersionRows(sections: LyricSection[]): VersionRow[] {
  return numberSections(sections).flatMap((section): VersionRow[] => [
    { type: 'heading', change: 'none', section, label: getSectionLabel(section) },
    ...section.lines
      .filter(({ text }) => text !== '')
      .map((line): VersionRow => ({ type: 'line', change: 'none', line })),
  ]);
}

/** Headings compare by kind, so that renumbering alone is no change. */
function getComparisonKey(row: VersionRow): string {
  return row.type === 'heading' ? `heading:${row.section.kind}` : `line:${row.line.text}`;
}

function indexTextByLineId(sections: LyricSection[]): Map<string, string> {
  return new Map(
    sections.flatMap(({ lines }) => lines.map(({ id, text }) => [id, text]))
  );
}

function markChanged(
  row: VersionRow,
  change: RowChange,
  otherTextByLineId: Map<string, string>
): VersionRow {
  return row.type === 'heading'
    ? { ...row, change }
    : { ...row, change, counterpartText: otherTextByLineId.get(row.line.id) ?? '' };
}

/** Interleaves both songs in reading order and marks what only one of them has. */
export function compareLyrics(
  version: LyricSection[],
  present: LyricSection[]
): VersionRow[] {
  const versionTextByLineId = indexTextByLineId(version);
  const presentTextByLineId = indexTextByLineId(present);
  const runs = diffArrays(listVersionRows(version), listVersionRows(present), {
    comparator: (first, second) => getComparisonKey(first) === getComparisonKey(second),
  });
  return runs.flatMap(({ value: rows, added, removed }) => {
    if (removed)
      return rows.map((row) => markChanged(row, 'removed', presentTextByLineId));
    if (added) return rows.map((row) => markChanged(row, 'added', versionTextByLineId));
    return rows;
  });
}
