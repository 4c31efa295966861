import {
  COLLECTIONS,
  createInviteLinkCallable,
  getInvitationId,
  removeMemberCallable,
} from '@couplet/domain';
import { range, sortBy } from 'es-toolkit';

import { inviteUser } from '../support/invitations';
import {
  callAs,
  createSharedProject,
  createUniqueId,
  createUser,
  expect,
  getStoredDocument,
  test,
} from '../support/preview';
import { signUp } from '../support/preview/account';

test('a writer invites another by handle, who accepts and sees the song', async ({
  openApp,
}) => {
  const { project, owner, stranger } = await createSharedProject({ title: 'Tin Roof' });
  const ownerPage = await openApp(owner, `/project/${project.id}?tab=details`);
  const recipientPage = await openApp(stranger, '/inbox');

  await ownerPage.getByRole('button', { name: 'Invite', exact: true }).click();
  await ownerPage.getByRole('button', { name: 'Invite by handle' }).click();
  await ownerPage
    .getByRole('textbox', { name: 'Handle' })
    .fill(` @${stranger.handle.toUpperCase()}`);
  await ownerPage.getByRole('button', { name: 'Send invitation' }).click();
  await expect(recipientPage.getByRole('tab', { name: /Inbox.*1/ })).toBeVisible();
  await recipientPage.getByRole('button', { name: 'Accept' }).click();

  await expect(
    recipientPage.getByRole('heading', { name: 'Tin Roof' }).first()
  ).toBeVisible();
  await expect(
    ownerPage.getByRole('button', { name: `${stranger.displayName}, Co-writer` })
  ).toBeVisible();
});

test('acceptance check 11: a profile tagged pop and topline is found and invited', async ({
  openApp,
}) => {
  const { project, owner } = await createSharedProject({ title: 'Tin Roof' });
  const writer = await createUser({
    genres: ['pop'],
    skills: ['topline'],
    searchable: true,
  });
  const page = await openApp(owner, '/find');

  await page.getByRole('checkbox', { name: 'Pop', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Topline' }).click();
  await page.getByRole('button', { name: writer.handle }).click();
  await page.getByRole('button', { name: 'Invite to project' }).click();
  await page.getByRole('button', { name: 'Tin Roof' }).click();

  await expect(page.getByText(`Invited ${writer.displayName} to Tin Roof`)).toBeVisible();
  expect(
    await getStoredDocument(
      COLLECTIONS.invitations,
      getInvitationId(project.id, writer.id)
    )
  ).toMatchObject({ status: 'pending' });
});

test('scrolling the results loads their second page', async ({ openApp }) => {
  const displayName = createUniqueId();
  const writers = await Promise.all(
    range(22).map(() => createUser({ displayName, searchable: true }))
  );
  const lastHandle = sortBy(writers, ['id']).at(-1)?.handle;
  const page = await openApp(await createUser(), '/find');
  await page.getByLabel('Search by name').fill(displayName);
  await page.getByRole('button', { name: displayName }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByRole('button', { name: lastHandle }).count()).toBe(1);
  }).toPass();
});

test('someone without an account joins by link', async ({ openApp }) => {
  const { project, owner } = await createSharedProject({ title: 'Tin Roof' });
  const ownerPage = await openApp(owner, `/project/${project.id}?tab=details`);
  await ownerPage.getByRole('button', { name: 'Invite', exact: true }).click();
  await ownerPage.getByRole('button', { name: 'Share an invite link' }).click();
  await ownerPage.getByRole('button', { name: 'Copy link' }).click();
  await expect(ownerPage.getByText('Link copied')).toBeVisible();
  const linkUrl = await ownerPage.evaluate(() => navigator.clipboard.readText());

  const page = await openApp(null, linkUrl);
  await signUp(page, {
    email: `${createUniqueId()}@example.com`,
    password: createUniqueId(),
  });
  await page.getByRole('textbox', { name: 'Display name' }).fill('Marit Oyelaran');
  await page.getByRole('textbox', { name: 'Handle' }).fill(createUniqueId());
  await page.getByRole('button', { name: 'Save profile' }).click();
  await page.getByRole('button', { name: 'Join song' }).click();

  await expect(page).toHaveURL(new RegExp(`/project/${project.id}`));
  await expect(page.getByRole('heading', { name: 'Tin Roof' }).first()).toBeVisible();
});

test('the inbox opens an invite from a pasted message', async ({ openApp }) => {
  const { project, owner, stranger } = await createSharedProject();
  const { code } = await callAs(owner, createInviteLinkCallable, {
    projectId: project.id,
  });
  const page = await openApp(stranger, '/inbox');

  await page.getByRole('button', { name: 'Enter code' }).click();
  await page
    .getByRole('textbox', { name: 'Invite code or link' })
    .fill(`Join me: couplet://invite/${code}`);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: 'Join song' })).toBeVisible();
});

test('a member removed while the song is open is told so', async ({ openApp }) => {
  const { project, owner, cowriter } = await createSharedProject();
  const page = await openApp(cowriter, `/project/${project.id}?tab=details`);
  await expect(page.getByText(`${cowriter.displayName} (you)`)).toBeVisible();

  await callAs(owner, removeMemberCallable, {
    projectId: project.id,
    memberId: cowriter.id,
  });

  await expect(page.getByText('You’re no longer a writer on this song')).toBeVisible();
});

test('the owner hands the song over and leaves', async ({ openApp }) => {
  const { project, owner, cowriter } = await createSharedProject({ title: 'Tin Roof' });
  const page = await openApp(owner, `/project/${project.id}?tab=details`);

  await page.getByRole('button', { name: `${cowriter.displayName}, Co-writer` }).click();
  await page.getByRole('button', { name: 'Make owner' }).click();
  await page
    .getByRole('dialog', { name: 'the owner?' })
    .getByRole('button', { name: 'Make owner' })
    .click();
  await page.getByRole('button', { name: '(you), Co-writer' }).click();
  await page.getByRole('button', { name: 'Leave song' }).click();
  await page
    .getByRole('dialog', { name: 'Leave this song?' })
    .getByRole('button', { name: 'Leave song' })
    .click();

  await expect(page.getByText('You left Tin Roof')).toBeVisible();
  await expect(page.getByText('No songs yet')).toBeVisible();
});

test("blocking hides a sender's invitation", async ({ openApp }) => {
  const { project, owner, stranger } = await createSharedProject();
  await inviteUser(project, stranger);
  const page = await openApp(stranger, '/inbox');

  await page.getByRole('button', { name: 'Options for the invitation' }).click();
  await page.getByRole('button', { name: `Block ${owner.displayName}` }).click();

  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await expect
    .poll(() => getStoredDocument(COLLECTIONS.blockedProfiles(stranger.id), owner.id))
    .toBeDefined();
});
