import { COLLECTIONS, HOURLY_RATE_LIMITS, type RateLimitedAction } from '@couplet/domain';
import { range } from 'es-toolkit';

import { createUniqueId, setStoredDocument } from './backend';

/** Stores past requests of `uid`. By default they use up the hourly limit. */
export function storeRateLimitUsage(
  uid: string,
  action: RateLimitedAction,
  { requestCount = HOURLY_RATE_LIMITS[action], time = Date.now() } = {}
) {
  return setStoredDocument(COLLECTIONS.rateLimits(uid), {
    id: action,
    requests: range(requestCount).map(() => ({ id: createUniqueId(), time })),
  });
}
