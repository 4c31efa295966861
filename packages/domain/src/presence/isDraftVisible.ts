import type { Line } from '../lyrics/types';
import type { DraftLine } from './types';

export interface ReceivedDraft extends DraftLine {
  writerId: string;
  /** False once the writer has moved on to another line. */
  isLatest: boolean;
}

/** Whether a co-writer's draft is ahead of the stored line, and so shows in its place. */
export function isDraftVisible(
  draft: ReceivedDraft,
  storedLine: Pick<Line, 'text' | 'rev' | 'lastEditorId' | 'deletedAt'> | undefined
): boolean {
  if (!storedLine) return true;
  if (storedLine.deletedAt !== null || storedLine.text === draft.text) return false;
  if (storedLine.rev <= draft.baseRev) return true;

  // The snapshot of a writer's commit can arrive before that writer has its acknowledgement.
  // Their keystrokes since then still carry the previous baseRev.
  return (
    draft.isLatest &&
    storedLine.rev === draft.baseRev + 1 &&
    storedLine.lastEditorId === draft.writerId
  );
}
