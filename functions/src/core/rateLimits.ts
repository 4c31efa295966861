import { COLLECTIONS, HOURLY_RATE_LIMITS, type RateLimitedAction } from '@couplet/domain';

import { getDocumentRef, readDocument, runTransaction } from './database';
import { createCallableError } from './errors';

const WINDOW_MS = 60 * 60 * 1000;

/** Counts one request in a sliding window, or throws `rateLimited`. Returns the request's time. */
export function consumeRateLimit(
  uid: string,
  action: RateLimitedAction
): Promise<number> {
  const ref = getDocumentRef(COLLECTIONS.rateLimits(uid), action);
  const limit = HOURLY_RATE_LIMITS[action];
  return runTransaction(async (transaction) => {
    const usage = await readDocument(ref, transaction);
    const now = Date.now();
    const requestTimes = (usage?.requestTimes ?? []).filter(
      (time) => time > now - WINDOW_MS
    );
    if (requestTimes.length >= limit) {
      throw createCallableError(
        'rateLimited',
        `uid ${uid} reached ${limit} ${action} requests per hour`,
        {
          retryAt: Math.min(...requestTimes) + WINDOW_MS,
        }
      );
    }
    transaction.set(ref, { id: action, requestTimes: [...requestTimes, now] });
    return now;
  });
}
