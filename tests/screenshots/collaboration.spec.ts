import {
  COLLECTIONS,
  createInviteLinkCallable,
  declineInvitationCallable,
  previewInviteLinkCallable,
  type Profile,
  type ProfileFields,
} from '@couplet/domain';
import type { Route } from '@playwright/test';

import { WRITER_PROFILES } from '../../dev/seed/writers';
import { inviteUser } from '../support/invitations';
import { LONG_NAME, LONG_TITLE } from '../support/longText';
import {
  callAs,
  captureScene,
  createProject,
  createSharedProject,
  createUser,
  expect,
  getStoredDocument,
  goOffline,
  goOnline,
  setStoredDocument,
  test,
} from '../support/preview';

/** Listed profiles are visible to every test, so each is created only once. */
async function ensureProfile(fields: ProfileFields): Promise<Profile> {
  const reservation = await getStoredDocument(COLLECTIONS.handles, fields.handle);
  const profile =
    reservation && (await getStoredDocument(COLLECTIONS.profiles, reservation.profileId));
  return profile ?? createUser(fields);
}

test('find collaborators', async ({ openApp }) => {
  const { tess, lucia, haneul } = WRITER_PROFILES;
  const [member, invitee] = await Promise.all([tess, lucia, haneul].map(ensureProfile));
  const { project, owner, cowriter } = await createSharedProject({ title: 'Tin Roof' });
  await createProject(owner, { title: 'Low Tide', cowriters: [member!] });
  await createProject(cowriter, { title: 'Paper Moonrise', cowriters: [owner] });
  await inviteUser(project, invitee!);
  const page = await openApp(owner, '/find');

  await page.getByRole('checkbox', { name: 'Pop', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Topline' }).click();
  await expect(page.getByText('Haneul Seo')).toBeVisible();
  await captureScene(page, 'find-results');

  await goOffline(page);
  await expect(page.getByText('may be out of date')).toBeVisible();
  await captureScene(page, 'find-offline');
  await goOnline(page);

  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('No one matches')).toBeVisible();
  await captureScene(page, 'find-no-match');

  await page.getByRole('searchbox').fill('tess');
  await page.getByRole('button', { name: '@tessmarlowe' }).click();
  await expect(page.getByText('Songs together')).toBeVisible();
  await captureScene(page, 'find-profile');

  await page.getByRole('button', { name: 'Invite to project' }).click();
  await expect(page.getByText('Already a writer')).toBeVisible();
  await captureScene(page, 'find-project-picker');

  await page.goto(`/project/${project.id}/find`);
  await page.getByRole('checkbox', { name: 'Topline' }).click();
  await expect(page.getByText('Invited', { exact: true })).toBeVisible();
  await captureScene(page, 'find-for-project');
});

test('writers and invitations', async ({ openApp }) => {
  const { project, owner, cowriter, stranger } = await createSharedProject({
    title: 'Tin Roof',
  });
  await inviteUser(project, await ensureProfile(WRITER_PROFILES.amara));
  await inviteUser(project, stranger);
  await callAs(stranger, declineInvitationCallable, { projectId: project.id });
  await callAs(owner, createInviteLinkCallable, { projectId: project.id });
  const page = await openApp(owner, `/project/${project.id}?tab=details`);

  await expect(page.getByText('Amara Whitfield')).toBeVisible();
  await captureScene(page, 'members-writers');

  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await captureScene(page, 'members-invite-menu');

  await page.getByRole('button', { name: 'Invite by handle' }).click();
  await page.getByRole('textbox', { name: 'Handle' }).fill(stranger.handle);
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText('They declined this song')).toBeVisible();
  await captureScene(page, 'members-invite-handle');

  await page.reload();
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByRole('button', { name: 'Share an invite link' }).click();
  await expect(page.getByRole('button', { name: 'Copy link' })).toBeVisible();
  await captureScene(page, 'members-invite-link');

  await page.reload();
  await page.getByRole('button', { name: `${cowriter.displayName}, Co-writer` }).click();
  await page.getByRole('button', { name: 'Remove from song' }).click();
  await expect(page.getByText('They lose access')).toBeVisible();
  await captureScene(page, 'members-remove');
});

test('inbox', async ({ openApp }) => {
  const { project, owner, stranger } = await createSharedProject({ title: 'Tin Roof' });
  const page = await openApp(stranger, '/inbox');
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await captureScene(page, 'inbox-empty');

  await page.getByRole('button', { name: 'Enter code' }).click();
  await page.getByRole('textbox').fill('tin roof');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('That isn’t an invite code')).toBeVisible();
  await captureScene(page, 'inbox-code-invalid');
  await page.reload();

  const sender = await createUser({ displayName: LONG_NAME });
  await inviteUser(await createProject(sender, { title: LONG_TITLE }), stranger);
  await inviteUser(project, stranger);
  await createProject(owner, {
    title: 'Low Tide',
    cowriters: [stranger],
    splitStatus: 'open',
    pendingApproverIds: [stranger.id],
  });
  await expect(page.getByText('Split waiting')).toBeVisible();
  await captureScene(page, 'inbox-items');

  await goOffline(page);
  await expect(page.getByText('answering needs a connection')).toBeVisible();
  await captureScene(page, 'inbox-offline');
});

test('invite link', async ({ openApp }) => {
  const { project, owner, stranger } = await createSharedProject({ title: 'Tin Roof' });
  const { code } = await callAs(owner, createInviteLinkCallable, {
    projectId: project.id,
  });
  const page = await openApp(stranger, `/invite/${code}`);
  await expect(page.getByRole('button', { name: 'Join song' })).toBeVisible();
  await captureScene(page, 'invite-link');

  await page.goto(`/invite/${'0'.repeat(code.length)}`);
  await expect(page.getByText('This invite can’t be used')).toBeVisible();
  await captureScene(page, 'invite-link-unusable');

  const heldRequest = new Promise<Route>((resolve) => {
    void page.route(`**/${previewInviteLinkCallable.name}`, resolve);
  });
  await page.goto(`/invite/${code}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScene(page, 'loading-invite-link');

  await (await heldRequest).abort();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScene(page, 'error-invite-link');
});

test('blocked people', async ({ openApp }) => {
  const user = await createUser();
  await setStoredDocument(COLLECTIONS.blockedProfiles(user.id), {
    id: 'blocked-writer',
    displayName: LONG_NAME,
    createdAt: Date.now(),
  });
  const page = await openApp(user, '/blocked');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScene(page, 'blocked-people');
});
