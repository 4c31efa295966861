import {
  STATUS_CODE_BY_ERROR_REASON,
  type ErrorDetails,
  type ErrorReason,
} from '@couplet/domain';
import { HttpsError } from 'firebase-functions/https';

/** `message` is for logs and developers; the app words the error from `reason`. */
export function createCallableError(
  reason: ErrorReason,
  message: string,
  details: Omit<ErrorDetails, 'reason'> = {}
): HttpsError {
  return new HttpsError(STATUS_CODE_BY_ERROR_REASON[reason], message, {
    reason,
    ...details,
  });
}
