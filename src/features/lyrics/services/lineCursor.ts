import type { JsonStorage } from '@/lib/storage';

const CURSOR_KEY_PREFIX = 'lyrics/cursor/';

/**
 * A line commits after its `updatedAt`, so an older time can arrive after a newer one.
 * Firestore ends a transaction after 270 seconds, which bounds that delay.
 */
export const MAX_COMMIT_DELAY_MS = 300_000;

/** Moving the cursor restarts the listener, which is worth it only to drop this many lines. */
export const MIN_DROPPED_LINE_COUNT = 20;

/** The phone holds the current state of every line whose `updatedAt` is below the cursor. */
export function readLineCursor(storage: JsonStorage, projectId: string): number {
  return storage.read<number>(CURSOR_KEY_PREFIX + projectId) ?? 0;
}

/**
 * `updateTimes` are of the listener's whole result, confirmed by the server and already stored
 * on the phone. Returns whether the cursor moved.
 */
export function advanceLineCursor(
  storage: JsonStorage,
  projectId: string,
  updateTimes: number[]
): boolean {
  const cursor = Math.max(...updateTimes) - MAX_COMMIT_DELAY_MS;
  const droppedLineCount = updateTimes.filter((time) => time < cursor).length;
  if (droppedLineCount < MIN_DROPPED_LINE_COUNT) {
    return false;
  }
  storage.write(CURSOR_KEY_PREFIX + projectId, cursor);
  return true;
}
