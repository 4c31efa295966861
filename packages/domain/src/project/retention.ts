import { DAY_MS, LIMITS } from '../core';

/** A project whose `deletedAt` is at or before the result can no longer be restored. */
export function getPurgeCutoff(now: number): number {
  return now - LIMITS.deletedProjectRetentionDays * DAY_MS;
}

/** Rounds up, so it is 0 only once the project is due for the purge. */
export function countDaysUntilPurge(deletedAt: number, now: number): number {
  // The phone's clock can be behind the server's, which set deletedAt.
  const remainingMs = Math.min(deletedAt, now) - getPurgeCutoff(now);
  return Math.max(0, Math.ceil(remainingMs / DAY_MS));
}
