import {
  acceptInvitationCallable,
  COLLECTIONS,
  declineInvitationCallable,
  inviteByHandleCallable,
  inviteProfileCallable,
  LIMITS,
  removeMemberCallable,
  revokeInvitationCallable,
} from '@couplet/domain';
import { range } from 'es-toolkit';

import {
  callAs,
  createSharedProject,
  createUniqueId,
  createUser,
  expectRefusal,
  getStoredDocument,
  updateStoredDocument,
} from '../support/functions';
import { blockUser, createProjectWithMembers, inviteUser } from '../support/invitations';
import { storeRateLimitUsage } from '../support/rateLimits';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A shared project to which `stranger` has a pending invitation. */
async function createPendingInvitation() {
  const shared = await createSharedProject();
  const invitation = await inviteUser(shared.project, shared.stranger);
  return { ...shared, invitation, projectId: shared.project.id };
}

describe('inviteProfile', () => {
  test('stores a pending invitation with the title and both names', async () => {
    const { project, owner } = await createSharedProject({ title: 'Tin Roof' });
    const recipient = await createUser({ displayName: 'Wren Abara', searchable: true });

    const { id } = await callAs(owner, inviteProfileCallable, {
      projectId: project.id,
      toId: recipient.id,
    });

    expect(await getStoredDocument(COLLECTIONS.invitations, id)).toMatchObject({
      status: 'pending',
      projectTitle: 'Tin Roof',
      fromName: owner.displayName,
      toName: 'Wren Abara',
    });
  });

  test('refuses a profile that is not searchable', async () => {
    const { project, owner, stranger } = await createSharedProject();
    const request = { projectId: project.id, toId: stranger.id };

    await expectRefusal(callAs(owner, inviteProfileCallable, request), 'profileNotFound');
  });
});

describe('inviteByHandle', () => {
  test('matches a handle typed with @, capitals and spaces', async () => {
    const { project, owner, stranger } = await createSharedProject();

    const invitation = await callAs(owner, inviteByHandleCallable, {
      projectId: project.id,
      handle: ` @${stranger.handle.toUpperCase()} `,
    });

    expect(invitation.toId).toBe(stranger.id);
  });

  test('does not reveal the name of a profile that is not searchable', async () => {
    const { invitation, stranger } = await createPendingInvitation();

    expect(JSON.stringify(invitation)).not.toContain(stranger.displayName);
  });

  test('refuses an unknown handle', async () => {
    const { project, owner } = await createSharedProject();
    const request = { projectId: project.id, handle: createUniqueId() };

    await expectRefusal(callAs(owner, inviteByHandleCallable, request), 'handleNotFound');
  });

  test('refuses a member', async () => {
    const { project, cowriter } = await createSharedProject();

    await expectRefusal(inviteUser(project, cowriter), 'alreadyMember');
  });

  test('refuses a second invitation', async () => {
    const { project, stranger } = await createPendingInvitation();

    await expectRefusal(inviteUser(project, stranger), 'alreadyInvited');
  });

  test('accepts one of two concurrent invitations for the last seat', async () => {
    const { project } = await createProjectWithMembers(LIMITS.memberCount - 1);
    const recipients = await Promise.all([createUser(), createUser()]);

    const results = await Promise.allSettled(
      recipients.map((recipient) => inviteUser(project, recipient))
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { details: { reason: 'projectFull' } } },
    ]);
  });

  test('says when a declined invitation can be sent again', async () => {
    const { project, projectId, stranger, invitation } = await createPendingInvitation();
    await callAs(stranger, declineInvitationCallable, { projectId });
    const declined = await getStoredDocument(COLLECTIONS.invitations, invitation.id);

    await expect(inviteUser(project, stranger)).rejects.toMatchObject({
      details: { reason: 'recentlyDeclined', retryAt: declined!.closedAt! + DAY_MS },
    });
  });

  test('invites again 24 hours after a decline', async () => {
    const { project, stranger, invitation } = await createPendingInvitation();
    await updateStoredDocument(COLLECTIONS.invitations, invitation.id, {
      status: 'declined',
      closedAt: Date.now() - DAY_MS,
    });

    expect(await inviteUser(project, stranger)).toMatchObject({ status: 'pending' });
  });

  test.each(['invitation', 'handleLookup'] as const)(
    'refuses past the hourly %s limit',
    async (action) => {
      const { project, owner, stranger } = await createSharedProject();
      await storeRateLimitUsage(owner.id, action);

      await expectRefusal(inviteUser(project, stranger), 'rateLimited');
    }
  );
});

describe('acceptInvitation', () => {
  test('adds the recipient as a co-writer', async () => {
    const { projectId, stranger } = await createPendingInvitation();

    const project = await callAs(stranger, acceptInvitationCallable, { projectId });

    expect(project.memberIds).toContain(stranger.id);
    expect(
      await getStoredDocument(COLLECTIONS.members(projectId), stranger.id)
    ).toMatchObject({ role: 'cowriter' });
  });

  test('returns the same project when the request is repeated', async () => {
    const { projectId, stranger } = await createPendingInvitation();
    const project = await callAs(stranger, acceptInvitationCallable, { projectId });

    expect(await callAs(stranger, acceptInvitationCallable, { projectId })).toEqual(
      project
    );
  });

  test('admits the tenth writer, whose own invitation holds the seat', async () => {
    const { project } = await createProjectWithMembers(LIMITS.memberCount - 1);
    const recipient = await createUser();
    await inviteUser(project, recipient);

    const { memberIds } = await callAs(recipient, acceptInvitationCallable, {
      projectId: project.id,
    });

    expect(memberIds).toHaveLength(LIMITS.memberCount);
  });

  test('refuses an eleventh member', async () => {
    const { project, projectId, stranger } = await createPendingInvitation();
    await updateStoredDocument(COLLECTIONS.projects, projectId, {
      memberIds: [...project.memberIds, ...range(8).map(createUniqueId)],
    });

    await expectRefusal(
      callAs(stranger, acceptInvitationCallable, { projectId }),
      'projectFull'
    );
  });

  test('refuses someone who was not invited', async () => {
    const { project, stranger } = await createSharedProject();

    await expectRefusal(
      callAs(stranger, acceptInvitationCallable, { projectId: project.id }),
      'invitationClosed'
    );
  });

  test('refuses a revoked invitation', async () => {
    const { projectId, owner, stranger } = await createPendingInvitation();
    await callAs(owner, revokeInvitationCallable, { projectId, toId: stranger.id });

    await expectRefusal(
      callAs(stranger, acceptInvitationCallable, { projectId }),
      'invitationClosed'
    );
  });

  test('refuses an invitation to a deleted project', async () => {
    const { projectId, stranger } = await createPendingInvitation();
    await updateStoredDocument(COLLECTIONS.projects, projectId, {
      deletedAt: Date.now(),
    });

    await expectRefusal(
      callAs(stranger, acceptInvitationCallable, { projectId }),
      'projectDeleted'
    );
  });

  test('does not readmit a removed member with their old invitation', async () => {
    const { projectId, owner, stranger } = await createPendingInvitation();
    await callAs(stranger, acceptInvitationCallable, { projectId });
    await callAs(owner, removeMemberCallable, { projectId, memberId: stranger.id });

    await expectRefusal(
      callAs(stranger, acceptInvitationCallable, { projectId }),
      'invitationClosed'
    );
  });

  test('readmits a removed member with a new invitation', async () => {
    const { project, projectId, owner, stranger } = await createPendingInvitation();
    await callAs(stranger, acceptInvitationCallable, { projectId });
    await callAs(owner, removeMemberCallable, { projectId, memberId: stranger.id });
    await inviteUser(project, stranger);

    const { memberIds } = await callAs(stranger, acceptInvitationCallable, { projectId });

    expect(memberIds).toContain(stranger.id);
  });
});

describe('revokeInvitation', () => {
  test('does not shorten the delay after a decline', async () => {
    const { project, projectId, owner, stranger } = await createPendingInvitation();
    await callAs(stranger, declineInvitationCallable, { projectId });

    await callAs(owner, revokeInvitationCallable, { projectId, toId: stranger.id });

    await expectRefusal(inviteUser(project, stranger), 'recentlyDeclined');
  });

  test('reports that the recipient has already joined', async () => {
    const { projectId, owner, stranger } = await createPendingInvitation();
    await callAs(stranger, acceptInvitationCallable, { projectId });

    await expectRefusal(
      callAs(owner, revokeInvitationCallable, { projectId, toId: stranger.id }),
      'alreadyMember'
    );
  });
});

describe('a sender whom the recipient blocked', () => {
  async function createBlockedSender() {
    const { project, owner } = await createSharedProject();
    const recipient = await createUser({ searchable: true });
    await blockUser(recipient, owner);
    return { project, owner, recipient };
  }

  test('gets the refusal for an unknown handle', async () => {
    const { project, recipient } = await createBlockedSender();

    await expectRefusal(inviteUser(project, recipient), 'handleNotFound');
  });

  test('gets the refusal for a hidden profile', async () => {
    const { project, owner, recipient } = await createBlockedSender();
    const request = { projectId: project.id, toId: recipient.id };

    await expectRefusal(callAs(owner, inviteProfileCallable, request), 'profileNotFound');
  });
});
