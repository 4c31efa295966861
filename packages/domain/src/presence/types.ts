/** The caret of a member, as a UTF-16 offset into the text of a line. */
export interface Cursor {
  lineId: string;
  offset: number;
}

/** The line under a member's caret as that member sees it. For display only, never saved. */
export interface DraftLine {
  id: string;
  sectionId: string;
  position: string;
  text: string;
  /** The stored rev that `text` started from; 0 for a line that is not stored yet. */
  baseRev: number;
}

/** It holds no time: receivers measure expiry on their own clock, from the last change. */
export interface Presence {
  /** The member's uid. */
  id: string;
  /** Changes when the member starts to listen, which asks the others to publish at once. */
  subscriptionId: string;
  /** Makes each heartbeat a change that listeners receive. */
  writeCount: number;
  cursor: Cursor | null;
  draftLine: DraftLine | null;
}
