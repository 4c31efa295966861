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
  contributorIds: string[];
  rev: number;
  updatedAt: number;
  deletedAt: number | null;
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
