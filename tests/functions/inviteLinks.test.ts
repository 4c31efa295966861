import {
  acceptInviteLinkCallable,
  COLLECTIONS,
  createInviteLinkCallable,
  LIMITS,
  previewInviteLinkCallable,
  revokeInviteLinkCallable,
  type Project,
} from '@couplet/domain';

import {
  callAs,
  createProject,
  createSharedProject,
  createUser,
  expectRefusal,
  getStoredDocument,
  listStoredDocuments,
  updateStoredDocument,
} from '../support/functions';
import { createProjectWithMembers, inviteUser } from '../support/invitations';

function createLink({ id, ownerId }: Project) {
  return callAs({ id: ownerId }, createInviteLinkCallable, { projectId: id });
}

async function createLinkedProject() {
  const shared = await createSharedProject();
  return { ...shared, ...(await createLink(shared.project)) };
}

test('does not store the code', async () => {
  const { code, link } = await createLinkedProject();

  const storedLink = await getStoredDocument(COLLECTIONS.inviteLinks, link.id);

  expect(JSON.stringify(storedLink)).not.toContain(code);
});

test('creates a link that is valid for 7 days', async () => {
  const { link } = await createLinkedProject();

  expect(link.expiresAt - link.createdAt).toBe(7 * 24 * 60 * 60 * 1000);
});

test('creates no link for a full project', async () => {
  const { project } = await createProjectWithMembers(LIMITS.memberCount);

  await expectRefusal(createLink(project), 'projectFull');
});

test('previews the project without joining it', async () => {
  const { project, owner, stranger, code } = await createLinkedProject();

  expect(await callAs(stranger, previewInviteLinkCallable, { code })).toEqual({
    projectId: project.id,
    projectTitle: project.title,
    ownerName: owner.displayName,
    memberCount: 2,
    isMember: false,
  });
});

test('adds the holder of the code as a member', async () => {
  const { stranger, code } = await createLinkedProject();

  const { memberIds } = await callAs(stranger, acceptInviteLinkCallable, { code });

  expect(memberIds).toContain(stranger.id);
});

test("closes the new member's pending invitation", async () => {
  const { project, stranger, code } = await createLinkedProject();
  const { id } = await inviteUser(project, stranger);

  await callAs(stranger, acceptInviteLinkCallable, { code });

  expect(await getStoredDocument(COLLECTIONS.invitations, id)).toMatchObject({
    status: 'accepted',
  });
});

test('stays unused when a member opens it', async () => {
  const { owner, code, link } = await createLinkedProject();

  await callAs(owner, acceptInviteLinkCallable, { code });

  expect(await getStoredDocument(COLLECTIONS.inviteLinks, link.id)).toEqual(link);
});

test('refuses a reused link', async () => {
  const { stranger, code } = await createLinkedProject();
  await callAs(await createUser(), acceptInviteLinkCallable, { code });

  await expectRefusal(
    callAs(stranger, acceptInviteLinkCallable, { code }),
    'inviteLinkUsed'
  );
});

test('refuses an expired link', async () => {
  const { stranger, code, link } = await createLinkedProject();
  await updateStoredDocument(COLLECTIONS.inviteLinks, link.id, { expiresAt: Date.now() });

  await expectRefusal(
    callAs(stranger, acceptInviteLinkCallable, { code }),
    'inviteLinkExpired'
  );
});

test('refuses a revoked link', async () => {
  const { project, owner, stranger, code, link } = await createLinkedProject();
  await callAs(owner, revokeInviteLinkCallable, {
    projectId: project.id,
    linkId: link.id,
  });

  await expectRefusal(
    callAs(stranger, acceptInviteLinkCallable, { code }),
    'invitationClosed'
  );
});

test('refuses an unknown code', async () => {
  await expectRefusal(
    callAs(await createUser(), acceptInviteLinkCallable, { code: '0'.repeat(16) }),
    'inviteLinkNotFound'
  );
});

test("does not let another project's owner revoke it", async () => {
  const { stranger, link } = await createLinkedProject();
  const request = { projectId: (await createProject(stranger)).id, linkId: link.id };

  await expectRefusal(
    callAs(stranger, revokeInviteLinkCallable, request),
    'inviteLinkNotFound'
  );
});

test('does not take the seat that a pending invitation holds', async () => {
  const { project } = await createProjectWithMembers(LIMITS.memberCount - 1);
  const { code } = await createLink(project);
  await inviteUser(project, await createUser());

  await expectRefusal(
    callAs(await createUser(), acceptInviteLinkCallable, { code }),
    'projectFull'
  );
});

test('admits one of two people who accept the tenth seat at once', async () => {
  const { project } = await createProjectWithMembers(LIMITS.memberCount - 1);
  const [firstUser, secondUser] = await Promise.all([createUser(), createUser()]);
  const firstLink = await createLink(project);
  const secondLink = await createLink(project);

  const results = await Promise.allSettled([
    callAs(firstUser, acceptInviteLinkCallable, { code: firstLink.code }),
    callAs(secondUser, acceptInviteLinkCallable, { code: secondLink.code }),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { details: { reason: 'projectFull' } } },
  ]);
  expect(await listStoredDocuments(COLLECTIONS.members(project.id))).toHaveLength(
    LIMITS.memberCount
  );
});
