import { isErrorDetails, type ErrorDetails, type ErrorReason } from '@couplet/domain';
import { FirebaseError } from 'firebase/app';

/** `accessDenied` is a refusal by firestore.rules, which gives no reason. */
export type RefusalReason = ErrorReason | 'accessDenied';

export type RequestFailure =
  | ({ kind: 'refused'; reason: RefusalReason } & Omit<ErrorDetails, 'reason'>)
  | { kind: 'unreachable' }
  | { kind: 'unexpected' };

/** The Functions SDK reports a failed connection as `functions/internal`. */
const UNREACHABLE_CODES = [
  'auth/network-request-failed',
  'deadline-exceeded',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'unavailable',
];

/** Classifies the error of an Auth, Firestore or callable request. */
export function classifyRequestError(error: unknown): RequestFailure {
  if (!(error instanceof FirebaseError)) {
    return { kind: 'unexpected' };
  }
  if ('details' in error && isErrorDetails(error.details)) {
    return { kind: 'refused', ...error.details };
  }
  if (error.code === 'permission-denied') {
    return { kind: 'refused', reason: 'accessDenied' };
  }
  if (error.code === 'invalid-argument') {
    return { kind: 'refused', reason: 'invalidRequest' };
  }
  return { kind: UNREACHABLE_CODES.includes(error.code) ? 'unreachable' : 'unexpected' };
}

export function getRefusalReason(error: unknown): RefusalReason | null {
  const failure = classifyRequestError(error);
  return failure.kind === 'refused' ? failure.reason : null;
}
