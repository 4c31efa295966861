export const SECTION_KINDS = [
  'intro',
  'verse',
  'prechorus',
  'chorus',
  'bridge',
  'outro',
  'other',
] as const;
export type SectionKind = (typeof SECTION_KINDS)[number];

export interface Section {
  id: string;
  kind: SectionKind;
  position: string;
  /** Rises with every write. No edit checks it, because a section holds no text. */
  rev: number;
  deletedAt: number | null;
}

export interface Line {
  id: string;
  sectionId: string;
  position: string;
  text: string;
  authorId: string;
  lastEditorId: string;
  /** Everyone who changed the text, the author too. Empty until the line first holds text. */
  contributorIds: string[];
  /** Rises when the text changes and when the line is deleted or restored, not on a move. */
  rev: number;
  /** Rises with every write, so it orders two copies with the same `rev`. */
  updatedAt: number;
  deletedAt: number | null;
  /** Set on a deleted line whose text went into another line. */
  mergedIntoLineId?: string;
}

export interface LyricDocuments {
  sections: Section[];
  lines: Line[];
}

/** An earlier wording of a line. */
export interface LineRevision {
  id: string;
  lineId: string;
  text: string;
  editorId: string;
  /** `conflict`: the local copy that its writer did not pick. */
  origin: 'replaced' | 'conflict';
  createdAt: number;
}

/** A visible line with its credit. */
export type LyricLine = Pick<
  Line,
  'id' | 'text' | 'authorId' | 'lastEditorId' | 'contributorIds'
>;

/** A visible section with its lines in order: what versions, exports and prompts read. */
export interface LyricSection {
  id: string;
  kind: SectionKind;
  lines: LyricLine[];
}
