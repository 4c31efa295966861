import type { Line, SectionKind } from './types';

/** Stored revs start at 1, so this `baseRev` can create a line but never overwrite one. */
export const NO_BASE_REV = 0;

export interface LineContent {
  text: string;
  isDeleted: boolean;
  /** The `rev` of the text that the writer saw when the edit began. */
  baseRev: number;
}

export type LinePlacement = Pick<Line, 'sectionId' | 'position'>;

/** A move has only `placement`. An insert and a restore have `content` and `placement`. */
export interface LineEdit {
  type: 'line';
  id: string;
  content?: LineContent;
  placement?: LinePlacement;
  /** On an insert: the line that the text was split or copied from. */
  sourceLineId?: string;
  /** On a delete: the other line of the group, which receives the text. */
  mergedIntoLineId?: string;
  /** The LineRevision whose text this edit brings back. */
  revisionId?: string;
  /** Keeps the replaced text as a LineRevision, whoever wrote it and whenever. */
  keepsReplacedText?: boolean;
}

/** An absent field stays as it is. Creating a section takes all three. */
export interface SectionEdit {
  type: 'section';
  id: string;
  kind?: SectionKind;
  position?: string;
  isDeleted?: boolean;
}

/** Adds the caller's discarded copy of a line to its history. `id` is the revision's. */
export interface RevisionEdit {
  type: 'revision';
  id: string;
  lineId: string;
  text: string;
}

export type LyricEdit = LineEdit | SectionEdit | RevisionEdit;

/** One edit, or the two line edits of a split or a merge, upper line first. It is atomic. */
export type EditGroup = LyricEdit[];

/** `dependency`: an earlier group for the same line or section was rejected. */
export type RejectionReason =
  | 'staleRev'
  | 'lineDeleted'
  | 'sectionDeleted'
  | 'lineCount'
  | 'sectionCount'
  | 'dependency';

export function listLineEdits(edits: readonly LyricEdit[]): LineEdit[] {
  return edits.filter((edit) => edit.type === 'line');
}

export function listSectionEdits(edits: readonly LyricEdit[]): SectionEdit[] {
  return edits.filter((edit) => edit.type === 'section');
}

/** Whether the line or section exists and is not deleted. */
export function isActive(stored: { deletedAt: number | null } | undefined): boolean {
  return stored?.deletedAt === null;
}

export function hasContent(line: Line | undefined, content: LineContent): boolean {
  return line?.text === content.text && isActive(line) !== content.isDeleted;
}
