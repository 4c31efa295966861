import { range } from 'es-toolkit';

import { findInviteRefusal, getInvitationId } from '../invitationRules';
import type { Invitation } from '../types';

const NOW = Date.UTC(2027, 0, 10);
const DAY_MS = 24 * 60 * 60 * 1000;

function buildProjectMembers(memberCount: number) {
  return {
    id: 'project',
    memberIds: range(memberCount).map((index) => `member-${index}`),
  };
}

function buildInvitation(fields: Partial<Invitation>): Invitation {
  const { projectId = 'project', toId = 'recipient' } = fields;
  return {
    id: getInvitationId(projectId, toId),
    projectId,
    projectTitle: 'Tin Roof',
    ownerId: 'member-0',
    fromId: 'member-0',
    fromName: 'Owner',
    toId,
    toHandle: toId,
    toName: null,
    status: 'pending',
    createdAt: 0,
    closedAt: null,
    ...fields,
  };
}

function findRefusal(memberCount: number, invitations: Invitation[], toId = 'recipient') {
  return findInviteRefusal(buildProjectMembers(memberCount), invitations, toId, NOW);
}

test('allows the tenth writer', () => {
  expect(findRefusal(9, [])).toBeNull();
});

test('refuses a member', () => {
  expect(findRefusal(2, [], 'member-1')).toEqual({ reason: 'alreadyMember' });
});

test('refuses a second pending invitation', () => {
  expect(findRefusal(1, [buildInvitation({})])).toEqual({ reason: 'alreadyInvited' });
});

test('counts pending invitations toward the member limit', () => {
  const invitation = buildInvitation({ toId: 'other' });

  expect(findRefusal(9, [invitation])).toEqual({ reason: 'projectFull' });
});

test('ignores the invitations of other projects', () => {
  expect(findRefusal(9, [buildInvitation({ projectId: 'other' })])).toBeNull();
});

test('refuses until 24 hours after a decline', () => {
  const invitation = buildInvitation({ status: 'declined', closedAt: NOW - DAY_MS + 1 });

  expect(findRefusal(1, [invitation])).toEqual({
    reason: 'recentlyDeclined',
    retryAt: NOW + 1,
  });
});

test('allows a new invitation 24 hours after a decline', () => {
  const invitation = buildInvitation({ status: 'declined', closedAt: NOW - DAY_MS });

  expect(findRefusal(1, [invitation])).toBeNull();
});

test.each(['revoked', 'accepted'] as const)(
  'allows a new invitation at once after one was %s',
  (status) => {
    expect(findRefusal(1, [buildInvitation({ status, closedAt: NOW })])).toBeNull();
  }
);
