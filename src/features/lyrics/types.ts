import type { Line, SectionKind } from '@couplet/domain';

import type { RefusalReason } from '@/lib/firebase';

/** A stored line with this phone's unsynced edits applied. */
export interface VisibleLine extends Line {
  /** With local text, `rev` is the `baseRev` of that text. */
  hasLocalText: boolean;
  conflictId: string | null;
}

export interface OutlineSection {
  id: string;
  kind: SectionKind;
  /** `null` for the only section of its kind. */
  number: number | null;
  lineIds: string[];
}

export interface Caret {
  lineId: string;
  offset: number;
}

export type CountLimit = 'lineCount' | 'sectionCount';

export type CommandResult =
  /** `didWrap`: text past the line length limit continues on a new line. */
  | { status: 'applied'; caret: Caret | null; didWrap?: boolean }
  | { status: 'unchanged' }
  | { status: 'limitExceeded'; limit: CountLimit | 'lineLength' };

export type ConflictCause =
  | { kind: 'text' | 'lineDeleted' | 'sectionDeleted' | 'deleteAgainstChange' }
  | { kind: 'refused'; reason: RefusalReason | CountLimit };

/** Rejected edits beside the stored lines. A split or a merge gives it several lines. */
export type LyricConflict = ConflictCause & {
  id: string;
  lineIds: string[];
  localText: string;
  localEditedAt: number;
  remoteText: string;
  remoteEditorId: string | null;
  /** The revs behind `remoteText`. Resolving overwrites these and no later ones. */
  remoteRevByLineId: Record<string, number>;
};

export type ConflictChoice = 'local' | 'remote' | 'both';

export interface PastedSection {
  kind: SectionKind;
  lines: string[];
  hasHeading?: boolean;
  didWrap?: boolean;
}
