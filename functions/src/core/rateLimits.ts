import { randomUUID } from 'node:crypto';

import {
  COLLECTIONS,
  HOURLY_RATE_LIMITS,
  type CountedRequest,
  type RateLimitedAction,
  type RateLimitUsage,
} from '@couplet/domain';
import { partition } from 'es-toolkit';
import { FieldValue, GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';

import { getDocumentRef, readDocument } from './database';
import { createCallableError } from './errors';

const WINDOW_MS = 60 * 60 * 1000;

function getUsageRef(
  uid: string,
  action: RateLimitedAction
): DocumentReference<RateLimitUsage> {
  return getDocumentRef(COLLECTIONS.rateLimits(uid), action);
}

function isNotFoundError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.NOT_FOUND;
}

async function removeRequests(
  ref: DocumentReference<RateLimitUsage>,
  requests: CountedRequest[]
): Promise<void> {
  if (requests.length === 0) {
    return;
  }
  try {
    await ref.update({ requests: FieldValue.arrayRemove(...requests) });
  } catch (error) {
    // An account deletion in the meantime has removed the whole document.
    if (!isNotFoundError(error)) {
      throw error;
    }
  }
}

/**
 * Counts one request in a sliding window, or throws `rateLimited`.
 *
 * The request is appended atomically and accepted when its index is below the limit, which is
 * exact under concurrency. Concurrent transactions on one document would abort each other.
 */
export async function consumeRateLimit(
  uid: string,
  action: RateLimitedAction
): Promise<CountedRequest> {
  const ref = getUsageRef(uid, action);
  const limit = HOURLY_RATE_LIMITS[action];
  const request = { id: randomUUID(), time: Date.now() };
  await ref.set(
    { id: action, requests: FieldValue.arrayUnion(request) },
    { merge: true }
  );

  const [recentRequests, expiredRequests] = partition(
    (await readDocument(ref))?.requests ?? [],
    ({ time }) => time > request.time - WINDOW_MS
  );
  const isAccepted = recentRequests.findIndex(({ id }) => id === request.id) < limit;
  await removeRequests(ref, isAccepted ? expiredRequests : [...expiredRequests, request]);
  if (!isAccepted) {
    throw createCallableError(
      'rateLimited',
      `uid ${uid} reached ${limit} ${action} requests per hour`,
      {
        retryAt: Math.min(...recentRequests.map(({ time }) => time)) + WINDOW_MS,
      }
    );
  }
  return request;
}

/** Counts one request before `work` starts, and refunds it when `work` rejects. */
export async function runWithRateLimit<Result>(
  uid: string,
  action: RateLimitedAction,
  work: () => Promise<Result>
): Promise<Result> {
  const request = await consumeRateLimit(uid, action);
  try {
    return await work();
  } catch (error) {
    await removeRequests(getUsageRef(uid, action), [request]);
    throw error;
  }
}
