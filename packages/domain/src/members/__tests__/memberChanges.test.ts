import { range } from 'es-toolkit';

import {
  buildMembershipAfterJoin,
  buildMembershipAfterRemoval,
  type ProjectMembership,
} from '../memberChanges';

function addMember(membership: ProjectMembership, id: string) {
  return buildMembershipAfterJoin(membership, { id, displayName: `Name of ${id}` });
}

function buildMembership(memberCount: number) {
  return range(memberCount)
    .map((index) => `member-${index}`)
    .reduce(addMember, { memberIds: [], participants: {}, participantIds: [] });
}

function listMemberColorIndexes({ memberIds, participants }: ProjectMembership) {
  return memberIds.map((id) => participants[id]?.colorIndex);
}

test('gives ten members ten different colours', () => {
  expect(listMemberColorIndexes(buildMembership(10))).toEqual(range(10));
});

test('keeps the participant of a removed member', () => {
  const membership = buildMembershipAfterRemoval(buildMembership(2), 'member-1');

  expect(membership.memberIds).toEqual(['member-0']);
  expect(membership.participants['member-1']?.displayName).toBe('Name of member-1');
});

test("avoids a former member's colour while an unused one exists", () => {
  const membership = buildMembershipAfterRemoval(buildMembership(2), 'member-1');

  expect(listMemberColorIndexes(addMember(membership, 'new'))).toEqual([0, 2]);
});

test("reuses a former member's colour once all have been used", () => {
  const membership = buildMembershipAfterRemoval(buildMembership(10), 'member-4');

  expect(addMember(membership, 'new').participants.new?.colorIndex).toBe(4);
});

test('gives a returning member their previous colour and participant entry', () => {
  const membership = buildMembership(2);

  const membershipAfterReturn = addMember(
    buildMembershipAfterRemoval(membership, 'member-1'),
    'member-1'
  );

  expect(membershipAfterReturn).toEqual(membership);
});

test('gives a returning member another colour when a member has theirs', () => {
  let membership = buildMembershipAfterRemoval(buildMembership(10), 'member-4');
  membership = addMember(membership, 'new');
  membership = buildMembershipAfterRemoval(membership, 'member-7');

  expect(addMember(membership, 'member-4').participants['member-4']?.colorIndex).toBe(7);
});
