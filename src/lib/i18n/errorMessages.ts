import { classifyRequestError } from '@/lib/firebase';

import { formatDateTime } from './dates';
import { i18n } from './i18n';

/** Words a failed Firestore or callable request for the user. */
export function getErrorMessage(error: unknown): string {
  const failure = classifyRequestError(error);
  if (failure.kind !== 'refused') {
    return i18n.t(failure.kind, { ns: 'errors' });
  }
  const retryTime = failure.retryAt === undefined ? '' : formatDateTime(failure.retryAt);
  return i18n.t(failure.reason, { ns: 'errors', retryTime });
}
