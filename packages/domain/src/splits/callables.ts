import { isPlainObject } from 'es-toolkit';
import { mixed, object, string } from 'yup';

import { defineCallable, idSchema, LIMITS } from '../core';
import { isValidShare, sumShares, TOTAL_BASIS_POINTS } from './shares';
import type { CreditDetailsByMemberId, SharesByMemberId, SplitProposal } from './types';

function isShares(value: unknown): value is SharesByMemberId {
  return isPlainObject(value) && Object.values(value).every(isValidShare);
}

export const splitTermsSchema = object({
  shares: mixed(isShares)
    .typeError(
      `shares must map uids to integer basis points from 1 to ${TOTAL_BASIS_POINTS}`
    )
    .required()
    .test(
      'total',
      ({ value }) =>
        `shares total ${sumShares(value)} basis points, expected ${TOTAL_BASIS_POINTS}`,
      (shares) => sumShares(shares) === TOTAL_BASIS_POINTS
    ),
  note: string().trim().max(LIMITS.shortTextLength).defined(),
});

/**
 * `baseProposalId` is the latest proposal that the caller saw, or `null` before the first.
 * A repeated `proposalId` returns the proposal that the first request created.
 */
export const proposeSplitCallable = defineCallable(
  'proposeSplit',
  splitTermsSchema.shape({
    projectId: idSchema,
    proposalId: idSchema,
    baseProposalId: idSchema.nullable(),
  })
).returning<SplitProposal>();

/** A repeated approval keeps the time of the first. */
export const approveSplitCallable = defineCallable(
  'approveSplit',
  object({ projectId: idSchema, proposalId: idSchema })
).returning<SplitProposal>();

/** Every member's current credit details. Refused unless `proposalId` is the agreed split. */
export const getCreditDetailsCallable = defineCallable(
  'getCreditDetails',
  object({ projectId: idSchema, proposalId: idSchema })
).returning<CreditDetailsByMemberId>();
