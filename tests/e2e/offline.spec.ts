import { COLLECTIONS, removeMemberCallable } from '@couplet/domain';

import { createFromMenu, editTitle, getCatalogRow } from '../support/catalogPage';
import {
  callAs,
  createProject,
  createSharedProject,
  createUser,
  expect,
  getStoredDocument,
  goOffline,
  goOnline,
  listStoredDocuments,
  restartApp,
  setBackendReachable,
  test,
} from '../support/preview';

const OFFLINE_BANNER = { name: 'Offline – changes will sync' };

test('an offline cold start opens the catalog and a song opened before', async ({
  openApp,
}) => {
  const user = await createUser();
  await createProject(user, { title: 'Greenhouse' });
  const page = await openApp(user);
  await getCatalogRow(page, 'Greenhouse').click();

  await goOffline(page);
  await restartApp(page, '/');

  await expect(page.getByRole('button', OFFLINE_BANNER)).toBeVisible();
  await getCatalogRow(page, 'Greenhouse').click();
  await expect(page.getByRole('heading', { name: 'Greenhouse' })).toBeVisible();
});

test('a folder and a project created offline sync after a restart', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  await expect(page.getByText('No songs yet')).toBeVisible();
  await goOffline(page);

  await createFromMenu(page, 'New folder', 'Demos');
  await getCatalogRow(page, 'Demos').click();
  await createFromMenu(page, 'New project', 'Tunnel Song');
  await expect(page.getByRole('heading', { name: 'Tunnel Song' })).toBeVisible();
  await restartApp(page);
  await expect(
    page.getByRole('button', { name: /changes? on this phone/ })
  ).toBeVisible();
  await goOnline(page);

  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();
  await expect
    .poll(() => listStoredDocuments(COLLECTIONS.catalogEntries(user.id)))
    .toHaveLength(1);
  const otherPhone = await openApp(user);
  await expect(getCatalogRow(otherPhone, 'Demos')).toContainText('1 song');
});

test('the banner shows while only the backend is unreachable', async ({ openApp }) => {
  const user = await createUser();
  const project = await createProject(user);
  const page = await openApp(user, `/project/${project.id}?tab=details`);
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();

  setBackendReachable(page, false);
  await expect(page.getByRole('button', OFFLINE_BANNER)).toBeVisible();
  await editTitle(page, 'April Rent');
  setBackendReachable(page, true);

  await expect(page.getByRole('button', OFFLINE_BANNER)).toBeHidden();
  await expect
    .poll(() => getStoredDocument(COLLECTIONS.projects, project.id))
    .toMatchObject({ title: 'April Rent' });
});

test('a removed member can copy the text that was refused', async ({ openApp }) => {
  const { project, owner, cowriter } = await createSharedProject();
  const page = await openApp(cowriter, `/project/${project.id}?tab=details`);
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();
  await goOffline(page);
  await editTitle(page, 'A Better Title');

  await callAs(owner, removeMemberCallable, {
    projectId: project.id,
    memberId: cowriter.id,
  });
  await goOnline(page);
  await expect(page.getByText('Not saved')).toBeVisible();
  await restartApp(page);

  await expect(
    page.getByRole('heading', { name: 'You’re no longer a writer on this song' })
  ).toBeVisible();
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('A Better Title');
});
