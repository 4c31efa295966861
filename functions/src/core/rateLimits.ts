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

/** Removes one entry only, because concurrent requests can share a `requestTime`. */
function refundRateLimit(
  uid: string,
  action: RateLimitedAction,
  requestTime: number
): Promise<void> {
  const ref = getDocumentRef(COLLECTIONS.rateLimits(uid), action);
  return runTransaction(async (transaction) => {
    const requestTimes = (await readDocument(ref, transaction))?.requestTimes ?? [];
    const refundedIndex = requestTimes.indexOf(requestTime);
    if (refundedIndex !== -1) {
      transaction.update(ref, {
        requestTimes: requestTimes.filter((_, index) => index !== refundedIndex),
      });
    }
  });
}

/** Counts one request before `work` starts, and refunds it when `work` rejects. */
export async function runWithRateLimit<Result>(
  uid: string,
  action: RateLimitedAction,
  work: () => Promise<Result>
): Promise<Result> {
  const requestTime = await consumeRateLimit(uid, action);
  try {
    return await work();
  } catch (error) {
    await refundRateLimit(uid, action, requestTime);
    throw error;
  }
}
