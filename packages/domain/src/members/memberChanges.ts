import { difference, range, union } from 'es-toolkit';

import { LIMITS } from '../core';
import type { Profile } from '../profile';
import type { Project } from '../project';

/** The fields of a project that joining and leaving change. */
export type ProjectMembership = Pick<
  Project,
  'memberIds' | 'participants' | 'participantIds'
>;

/**
 * Picks a colour that no current member has. It prefers a returning member's previous
 * colour, then one that no former member's lines show.
 */
function selectColorIndex(
  { memberIds, participants }: ProjectMembership,
  uid: string
): number {
  const listColorIndexes = (uids: string[]): number[] =>
    uids.flatMap((id) => participants[id]?.colorIndex ?? []);
  const allIndexes = range(LIMITS.memberCount);
  const neverUsedIndexes = difference(
    allIndexes,
    listColorIndexes(Object.keys(participants))
  );
  const [colorIndex] = difference(
    [...listColorIndexes([uid]), ...neverUsedIndexes, ...allIndexes],
    listColorIndexes(memberIds)
  );
  if (colorIndex === undefined) {
    throw new RangeError(
      `memberIds has ${memberIds.length} entries, expected fewer than ${LIMITS.memberCount}`
    );
  }
  return colorIndex;
}

export function buildMembershipAfterJoin(
  membership: ProjectMembership,
  { id, displayName }: Pick<Profile, 'id' | 'displayName'>
): ProjectMembership {
  return {
    memberIds: [...membership.memberIds, id],
    participants: {
      ...membership.participants,
      [id]: { displayName, colorIndex: selectColorIndex(membership, id) },
    },
    participantIds: union(membership.participantIds, [id]),
  };
}

/** The participant stays, so that the former member keeps the credit for their lines. */
export function buildMembershipAfterRemoval(
  { memberIds, participants, participantIds }: ProjectMembership,
  memberId: string
): ProjectMembership {
  return {
    memberIds: memberIds.filter((id) => id !== memberId),
    participants,
    participantIds,
  };
}
