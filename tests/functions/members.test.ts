import {
  COLLECTIONS,
  createInviteLinkCallable,
  leaveProjectCallable,
  removeMemberCallable,
  transferOwnershipCallable,
} from '@couplet/domain';

import {
  callAs,
  createSharedProject,
  expectRefusal,
  getStoredDocument,
  listStoredDocuments,
  setStoredDocument,
} from '../support/functions';
import { inviteUser } from '../support/invitations';

async function getRoleByMemberId(projectId: string) {
  const members = await listStoredDocuments(COLLECTIONS.members(projectId));
  return Object.fromEntries(members.map(({ id, role }) => [id, role]));
}

describe('removeMember', () => {
  test("ends the co-writer's membership", async () => {
    const { project, owner, cowriter } = await createSharedProject();

    const { memberIds } = await callAs(owner, removeMemberCallable, {
      projectId: project.id,
      memberId: cowriter.id,
    });

    expect(memberIds).toEqual([owner.id]);
    expect(await getRoleByMemberId(project.id)).toEqual({ [owner.id]: 'owner' });
  });

  test("keeps the co-writer's name for their lines", async () => {
    const { project, owner, cowriter } = await createSharedProject();
    const request = { projectId: project.id, memberId: cowriter.id };

    await callAs(owner, removeMemberCallable, request);

    expect(await getStoredDocument(COLLECTIONS.projects, project.id)).toMatchObject({
      participants: project.participants,
    });
  });

  test("deletes the co-writer's presence", async () => {
    const { project, owner, cowriter } = await createSharedProject();
    const presence = { path: COLLECTIONS.presence(project.id).path };
    await setStoredDocument(presence, { id: cowriter.id });
    const request = { projectId: project.id, memberId: cowriter.id };

    await callAs(owner, removeMemberCallable, request);

    expect(await listStoredDocuments(presence)).toEqual([]);
  });

  test('refuses to remove the owner', async () => {
    const { project, owner } = await createSharedProject();
    const request = { projectId: project.id, memberId: owner.id };

    await expectRefusal(callAs(owner, removeMemberCallable, request), 'ownerCannotLeave');
  });
});

describe('leaveProject', () => {
  test('lets a co-writer leave', async () => {
    const { project, owner, cowriter } = await createSharedProject();

    await callAs(cowriter, leaveProjectCallable, { projectId: project.id });

    expect(await getRoleByMemberId(project.id)).toEqual({ [owner.id]: 'owner' });
  });

  test('refuses the owner', async () => {
    const { project, owner } = await createSharedProject();

    await expectRefusal(
      callAs(owner, leaveProjectCallable, { projectId: project.id }),
      'ownerCannotLeave'
    );
  });

  test('lets the previous owner leave after a transfer', async () => {
    const { project, owner, cowriter } = await createSharedProject();
    const projectId = project.id;
    await callAs(owner, transferOwnershipCallable, { projectId, memberId: cowriter.id });

    await callAs(owner, leaveProjectCallable, { projectId });

    expect(await getRoleByMemberId(projectId)).toEqual({ [cowriter.id]: 'owner' });
  });
});

describe('transferOwnership', () => {
  test('swaps the roles', async () => {
    const { project, owner, cowriter } = await createSharedProject();

    const { ownerId } = await callAs(owner, transferOwnershipCallable, {
      projectId: project.id,
      memberId: cowriter.id,
    });

    expect(ownerId).toBe(cowriter.id);
    expect(await getRoleByMemberId(project.id)).toEqual({
      [owner.id]: 'cowriter',
      [cowriter.id]: 'owner',
    });
  });

  test('passes invitations and links to the new owner', async () => {
    const { project, owner, cowriter, stranger } = await createSharedProject();
    const projectId = project.id;
    const invitation = await inviteUser(project, stranger);
    const { link } = await callAs(owner, createInviteLinkCallable, { projectId });

    await callAs(owner, transferOwnershipCallable, { projectId, memberId: cowriter.id });

    expect([
      await getStoredDocument(COLLECTIONS.invitations, invitation.id),
      await getStoredDocument(COLLECTIONS.inviteLinks, link.id),
    ]).toMatchObject([{ ownerId: cowriter.id }, { ownerId: cowriter.id }]);
  });

  test('refuses someone who is not a member', async () => {
    const { project, owner, stranger } = await createSharedProject();
    const request = { projectId: project.id, memberId: stranger.id };

    await expectRefusal(
      callAs(owner, transferOwnershipCallable, request),
      'memberNotFound'
    );
  });
});
