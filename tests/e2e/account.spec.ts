import { COLLECTIONS, deleteAccountCallable } from '@couplet/domain';
import type { Page } from '@playwright/test';

import { createFromMenu, getCatalogRow } from '../support/catalogPage';
import {
  callAs,
  createAccount,
  createLyrics,
  createProject,
  createSharedProject,
  createUniqueId,
  createUser,
  expect,
  getStoredDocument,
  goOffline,
  goOnline,
  listStoredDocuments,
  restartApp,
  test,
} from '../support/preview';
import {
  confirmAccountDeletion,
  openSignOutSheet,
  signIn,
  signUp,
} from '../support/preview/account';

async function saveNewProfile(page: Page): Promise<void> {
  await page.getByLabel('Display name').fill(`Nia ${createUniqueId()}`);
  await page.getByRole('switch', { name: 'Show me in Find' }).click();
  await page.getByRole('button', { name: 'Save profile' }).click();
}

async function signOut(page: Page): Promise<void> {
  await page
    .getByRole('dialog', { name: 'Sign out?' })
    .getByRole('button', { name: 'Sign out' })
    .click();
}

function readPhoneStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('acceptance check 1: the first sign-in leads to Profile setup, then to an empty Catalog', async ({
  openApp,
}) => {
  const { email, password } = await createAccount();
  const page = await openApp(null);

  await signIn(page, { email: ` ${email.toUpperCase()} `, password });
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  await saveNewProfile(page);

  await expect(page.getByText('No songs yet')).toBeVisible();
});

test('a link opened while signed out survives sign-up and Profile setup', async ({
  openApp,
}) => {
  const page = await openApp(null, '/settings/delete-account');

  await signUp(page, {
    email: `${createUniqueId()}@example.com`,
    password: 'a long password',
  });
  await saveNewProfile(page);

  await expect(page.getByRole('heading', { name: 'Delete account' })).toBeVisible();
});

test('the Catalog opens from the phone while no request is answered', async ({
  openApp,
}) => {
  const user = await createUser();
  await createProject(user, { title: 'Greenhouse' });
  const page = await openApp(user);
  await expect.poll(() => readPhoneStorage(page)).toContain('Greenhouse');
  const { origin } = new URL(page.url());
  await page.route(
    (url) => url.origin !== origin,
    () => {}
  );

  await restartApp(page);

  await expect(getCatalogRow(page, 'Greenhouse')).toBeVisible();
});

test('unsynced changes wait for their own account across a sign-out', async ({
  openApp,
}) => {
  const [user, otherUser] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(user);
  await expect(page.getByText('No songs yet')).toBeVisible();
  await goOffline(page);
  await createFromMenu(page, 'New folder', 'Demos');
  await openSignOutSheet(page);
  await expect(page.getByText('1 change hasn’t synced yet')).toBeVisible();
  await signOut(page);
  await expect(page.getByText('Write it together.')).toBeVisible();
  await goOnline(page);

  await signIn(page, otherUser);
  await expect(page.getByText('No songs yet')).toBeVisible();
  await openSignOutSheet(page);
  await signOut(page);
  await signIn(page, user);

  await expect(getCatalogRow(page, 'Demos')).toBeVisible();
  await expect
    .poll(() => listStoredDocuments(COLLECTIONS.folders(user.id)))
    .toHaveLength(1);
  expect(await listStoredDocuments(COLLECTIONS.folders(otherUser.id))).toEqual([]);
});

test('a new display name reaches a co-writer’s open song', async ({ openApp }) => {
  const { project, owner, cowriter } = await createSharedProject();
  const ownerPage = await openApp(owner, `/project/${project.id}?tab=details`);
  const page = await openApp(cowriter, '/profile');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Display name').fill('Caleb Moreno');
  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect(page.getByRole('heading', { name: 'Catalog' })).toBeVisible();
  await expect(ownerPage.getByText('Caleb Moreno')).toBeVisible();
});

test('leaving Edit profile asks before it discards the changes', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Bio').fill('Half a thought');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Discard changes' }).click();

  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
});

test('an interrupted account deletion resumes after a restart and clears the phone', async ({
  openApp,
}) => {
  const { project, owner, cowriter } = await createSharedProject({ title: 'Greenhouse' });
  const page = await openApp(owner, '/settings/delete-account');
  await expect(page.getByText('Passes to Caleb Ruiz')).toBeVisible();
  await expect.poll(() => readPhoneStorage(page)).toContain('Greenhouse');
  await page.route('**/deleteAccount', (route) => route.abort());
  await confirmAccountDeletion(page, owner.password);
  await expect(page.getByRole('button', { name: 'Finish deleting' })).toBeVisible();

  await page.unroute('**/deleteAccount');
  await restartApp(page);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByText('Write it together.')).toBeVisible();
  expect(await readPhoneStorage(page)).not.toContain('Greenhouse');
  expect(await getStoredDocument(COLLECTIONS.projects, project.id)).toMatchObject({
    ownerId: cowriter.id,
  });
});

test('the lines of a deleted account read "Former member"', async ({ openApp }) => {
  const { project, owner, cowriter } = await createSharedProject();
  await createLyrics(project.id, cowriter, [
    { kind: 'verse', lines: ['Frost on the seedlings'] },
  ]);
  const page = await openApp(owner, `/project/${project.id}`);
  await expect(page.getByRole('button', { name: 'Written by Caleb Ruiz' })).toBeVisible();

  await callAs(cowriter, deleteAccountCallable, {});

  await expect(
    page.getByRole('button', { name: 'Written by Former member' })
  ).toBeVisible();
});
