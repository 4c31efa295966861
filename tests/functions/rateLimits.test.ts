import { COLLECTIONS, HOURLY_RATE_LIMITS } from '@couplet/domain';

import { consumeRateLimit } from '../../functions/src/core';
import { createUniqueId, expectRefusal, getStoredDocument } from '../support/functions';
import { storeRateLimitUsage } from '../support/rateLimits';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const LIMIT = HOURLY_RATE_LIMITS.invitation;

/** Returns a new uid that sent `requestCount` invitations at `requestTime`. */
async function storeUsage(requestCount: number, requestTime: number): Promise<string> {
  const uid = createUniqueId();
  await storeRateLimitUsage(uid, 'invitation', { requestCount, time: requestTime });
  return uid;
}

async function getRequestTimes(uid: string): Promise<number[] | undefined> {
  const usage = await getStoredDocument(COLLECTIONS.rateLimits(uid), 'invitation');
  return usage?.requests.map(({ time }) => time);
}

test('records the first request', async () => {
  const uid = createUniqueId();

  const { time: requestTime } = await consumeRateLimit(uid, 'invitation');

  expect(await getRequestTimes(uid)).toEqual([requestTime]);
});

test('refuses a request over the limit with the time at which the oldest expires', async () => {
  const requestTime = Date.now() - 10 * MINUTE_MS;
  const uid = await storeUsage(LIMIT, requestTime);

  await expect(consumeRateLimit(uid, 'invitation')).rejects.toMatchObject({
    details: { reason: 'rateLimited', retryAt: requestTime + HOUR_MS },
  });
});

test('does not count a refused request', async () => {
  const uid = await storeUsage(LIMIT, Date.now());

  await expectRefusal(consumeRateLimit(uid, 'invitation'), 'rateLimited');

  expect(await getRequestTimes(uid)).toHaveLength(LIMIT);
});

test('discards requests older than an hour', async () => {
  const uid = await storeUsage(LIMIT, Date.now() - HOUR_MS - MINUTE_MS);

  const { time: requestTime } = await consumeRateLimit(uid, 'invitation');

  expect(await getRequestTimes(uid)).toEqual([requestTime]);
});

test('counts each action separately', async () => {
  const uid = await storeUsage(LIMIT, Date.now());

  await expect(consumeRateLimit(uid, 'translation')).resolves.toHaveProperty('time');
});

test('accepts one of two concurrent requests when one remains', async () => {
  const uid = await storeUsage(LIMIT - 1, Date.now());

  const results = await Promise.allSettled([
    consumeRateLimit(uid, 'invitation'),
    consumeRateLimit(uid, 'invitation'),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
