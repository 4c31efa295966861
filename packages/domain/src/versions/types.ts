import type { LyricDocuments } from '../lyrics';

/** Who or what saved a version. The app words the automatic ones. */
export type VersionOrigin =
  { kind: 'manual'; name: string } | { kind: 'beforeRestore' } | { kind: 'agreement' };

/** A row of the history. The lyrics are in a VersionSnapshot, so listing stays cheap. */
export interface Version {
  id: string;
  origin: VersionOrigin;
  lineCount: number;
  createdBy: string;
  createdAt: number;
}

/** The sections and lines that were not deleted when the version with this id was saved. */
export interface VersionSnapshot extends LyricDocuments {
  id: string;
}
