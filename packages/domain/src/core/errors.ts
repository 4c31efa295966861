import type { SplitProposal } from '../splits/types';

/**
 * Every reason for which the server refuses a request, with its gRPC status code.
 * `src/locales/en/errors.json` holds the user's wording for each reason.
 */
export const STATUS_CODE_BY_ERROR_REASON = {
  unauthenticated: 'unauthenticated',
  invalidRequest: 'invalid-argument',
  rateLimited: 'resource-exhausted',

  profileRequired: 'permission-denied',
  accountDeleted: 'permission-denied',
  recentSignInRequired: 'failed-precondition',
  handleTaken: 'already-exists',

  notMember: 'permission-denied',
  notOwner: 'permission-denied',
  projectDeleted: 'failed-precondition',
  retentionExpired: 'failed-precondition',
  projectIdTaken: 'already-exists',

  memberNotFound: 'not-found',
  ownerCannotLeave: 'failed-precondition',
  profileNotFound: 'not-found',
  handleNotFound: 'not-found',
  alreadyMember: 'already-exists',
  alreadyInvited: 'already-exists',
  recentlyDeclined: 'failed-precondition',
  projectFull: 'failed-precondition',
  invitationClosed: 'failed-precondition',
  inviteLinkNotFound: 'not-found',
  inviteLinkExpired: 'failed-precondition',
  inviteLinkUsed: 'failed-precondition',

  splitSuperseded: 'failed-precondition',
  splitMembersMismatch: 'failed-precondition',

  notAddedByCaller: 'permission-denied',
  mediaRemoved: 'not-found',
  uploadIncomplete: 'failed-precondition',

  assistantUnavailable: 'unavailable',

  translationUnavailable: 'unavailable',
} as const;

export type ErrorReason = keyof typeof STATUS_CODE_BY_ERROR_REASON;

/** The `details` of a callable's error. */
export interface ErrorDetails {
  reason: ErrorReason;
  /** Epoch milliseconds from which the same request can succeed. */
  retryAt?: number;
  /** With `splitSuperseded`: the figures that now stand. */
  latestProposal?: SplitProposal | null;
}

export function isErrorDetails(value: unknown): value is ErrorDetails {
  return (
    typeof value === 'object' &&
    value !== null &&
    'reason' in value &&
    typeof value.reason === 'string' &&
    value.reason in STATUS_CODE_BY_ERROR_REASON
  );
}
