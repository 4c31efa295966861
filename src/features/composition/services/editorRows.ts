import type { OutlineSection } from '@/features/lyrics';
import { getSectionLabel } from '@/features/project';

import type { FocusState } from '../stores/editor';

interface SectionRowContent {
  type: 'section';
  id: string;
  label: string;
}

/** Without a `lineId`, it is the blank input of an empty section or an empty song. */
export interface LineRowContent {
  type: 'line';
  id: string;
  sectionId: string | null;
  lineId: string | null;
  /** Starts at 1 in each section. */
  lineNumber: number;
  sectionLabel: string;
}

export type RowContent = SectionRowContent | LineRowContent;
export type EditorRow = RowContent & { key: string; groupIndex: number };

export interface RowLayout {
  rows: EditorRow[];
  /** Makes each new key unique. */
  generation: number;
}

const ROWS_PER_GROUP = 24;

export function getBlankRowId(sectionId: string | null): string {
  return `blank:${sectionId ?? 'song'}`;
}

function listLineRows(
  sectionId: string | null,
  sectionLabel: string,
  lineIds: readonly string[]
): LineRowContent[] {
  return (lineIds.length > 0 ? lineIds : [null]).map((lineId, index) => ({
    type: 'line',
    id: lineId ?? getBlankRowId(sectionId),
    sectionId,
    lineId,
    lineNumber: index + 1,
    sectionLabel,
  }));
}

export function listRowContents(outline: readonly OutlineSection[]): RowContent[] {
  if (outline.length === 0) return listLineRows(null, '', []);
  return outline.flatMap((section) => {
    const { id, lineIds } = section;
    const label = getSectionLabel(section);
    return [{ type: 'section', id, label }, ...listLineRows(id, label, lineIds)];
  });
}

/**
 * React visits every sibling of a row that updates, so rows render in groups. A row that
 * changes its group remounts; hence groups split only at the end, below the focused row.
 */
function assignGroups(
  previousRows: readonly EditorRow[],
  rows: readonly (RowContent & { key: string })[],
  activeIndex: number
): EditorRow[] {
  const previousGroupByKey = new Map(
    previousRows.map((row) => [row.key, row.groupIndex])
  );
  const lastPreviousGroup = previousRows.at(-1)?.groupIndex ?? 0;
  let groupIndex = 0;
  let groupStartIndex = 0;
  return rows.map((row, index) => {
    const canSplit = groupIndex >= lastPreviousGroup && index > activeIndex;
    const isGroupFull = index - groupStartIndex >= ROWS_PER_GROUP;
    const preferredGroup =
      previousGroupByKey.get(row.key) ?? groupIndex + Number(canSplit && isGroupFull);
    if (preferredGroup > groupIndex) {
      groupIndex = preferredGroup;
      groupStartIndex = index;
    }
    return { ...row, groupIndex };
  });
}

/**
 * Assigns React keys so that the focused native input survives every edit. Its key goes to
 * whichever line has the caret: after Return, the same input shows the new line, so focus
 * never moves and no key can reach the wrong input. A row that moves to its other
 * side gets a new key, because Fabric would otherwise detach the input to reorder them.
 */
export function assignRowKeys(
  previousLayout: RowLayout,
  contents: readonly RowContent[],
  { activeRowId, activeRowKey }: Pick<FocusState, 'activeRowId' | 'activeRowKey'>
): RowLayout {
  const generation = previousLayout.generation + 1;
  const previousRowById = new Map(
    previousLayout.rows.map(({ id, key }, index) => [id, { key, index }])
  );
  const previousActiveIndex = previousLayout.rows.findIndex(
    (row) => row.key === activeRowKey
  );
  const activeIndex =
    activeRowKey === null ? -1 : contents.findIndex((row) => row.id === activeRowId);

  const getKey = ({ id }: RowContent, index: number): string => {
    const previousRow = previousRowById.get(id);
    const newKey = `${id}:${generation}`;
    if (activeRowKey === null || activeIndex === -1) return previousRow?.key ?? newKey;
    if (index === activeIndex) return activeRowKey;
    if (!previousRow || previousRow.key === activeRowKey) return newKey;
    const hasCrossed = previousRow.index < previousActiveIndex !== index < activeIndex;
    return hasCrossed ? newKey : previousRow.key;
  };
  const rows = contents.map((content, index) => ({
    ...content,
    key: getKey(content, index),
  }));
  return { rows: assignGroups(previousLayout.rows, rows, activeIndex), generation };
}
