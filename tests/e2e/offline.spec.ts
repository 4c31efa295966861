import { COLLECTIONS, removeMemberCallable } from '@couplet/domain';
import type { Page } from '@playwright/test';

import { createFromMenu, editTitle, getCatalogRow } from '../support/catalogPage';
import {
  callAs,
  createLyrics,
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
  type OpenApp,
} from '../support/preview';

const LINE = 'Tomatoes leaning on the glass';
const OFFLINE_BANNER = { name: 'Offline – changes will sync' };

/** Opens a song with one line from the catalog, then restarts the app without a connection. */
async function restartOfflineAfterOpeningSong(openApp: OpenApp): Promise<Page> {
  const user = await createUser();
  const project = await createProject(user, { title: 'Greenhouse' });
  await createLyrics(project.id, user, [{ kind: 'verse', lines: [LINE] }]);
  const page = await openApp(user);
  await getCatalogRow(page, 'Greenhouse').click();
  await expect(page.getByRole('textbox')).toHaveValue(LINE);
  await goOffline(page);
  await restartApp(page, '/');
  return page;
}

test('an offline cold start opens the catalog and a song opened before', async ({
  openApp,
}) => {
  const page = await restartOfflineAfterOpeningSong(openApp);

  await expect(page.getByRole('button', OFFLINE_BANNER)).toBeVisible();
  await getCatalogRow(page, 'Greenhouse').click();
  await expect(page.getByRole('textbox')).toHaveValue(LINE);
});

test('an offline search finds a song by a word of its lyrics', async ({ openApp }) => {
  const page = await restartOfflineAfterOpeningSong(openApp);

  await page.getByRole('button', { name: 'Search your catalog' }).click();
  await page.getByRole('searchbox').fill('TOMATO');

  await expect(getCatalogRow(page, 'Greenhouse')).toContainText(LINE);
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
  await createLyrics(project.id, owner, [{ kind: 'verse', lines: [LINE] }]);
  const page = await openApp(cowriter, `/project/${project.id}`);
  await expect(page.getByRole('textbox')).toHaveValue(LINE);
  await goOffline(page);
  await page.getByRole('textbox').fill('Seedlings leaning on the glass');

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
    .toBe('Seedlings leaning on the glass');
});
