import { LIMITS, removeMemberCallable } from '@couplet/domain';
import { range } from 'es-toolkit';

import { chooseRowAction, editTitle, getCatalogRow } from '../support/catalogPage';
import { LONG_TITLE } from '../support/longText';
import {
  callAs,
  captureScene,
  createFolder,
  createLyrics,
  createProject,
  createSharedProject,
  createUser,
  expect,
  getTimeDaysAgo,
  goOffline,
  goOnline,
  test,
  type TestUser,
} from '../support/preview';

async function createFullCatalog(): Promise<TestUser> {
  const user = await createUser({ displayName: 'Tess Marlowe' });
  const idris = await createUser({ displayName: 'Idris Okafor' });
  const lucia = await createUser({ displayName: 'Lucía Ferrán' });
  const porchLight = await createProject(user, {
    title: 'Porch Light',
    cowriters: [idris, lucia],
    musicalKey: { tonic: 'D', mode: 'major' },
    bpm: 96,
  });
  await createLyrics(porchLight.id, user, [
    { kind: 'verse', lines: ['I could hear the ferry from the kitchen'] },
  ]);
  await createProject(user, {
    title: 'The Last Ferry',
    cowriters: [lucia],
    genre: 'folk',
    splitStatus: 'agreed',
    updatedAt: getTimeDaysAgo(3),
  });
  await createProject(idris, {
    title: 'Salt and Neon',
    cowriters: [user],
    bpm: 104,
    splitStatus: 'open',
    pendingApproverIds: [user.id],
    updatedAt: getTimeDaysAgo(4),
  });
  await createProject(user, {
    title: LONG_TITLE,
    cowriters: await Promise.all(range(LIMITS.memberCount - 1).map(() => createUser())),
    updatedAt: getTimeDaysAgo(20),
  });
  const springEp = await createFolder(user, 'Spring EP', {
    projects: [await createProject(user, { title: 'Greenhouse', genre: 'indie' })],
  });
  await createFolder(user, 'B-sides', { parent: springEp });
  await createProject(user, { title: 'Paper Lanterns', deletedAt: getTimeDaysAgo(6) });
  await createProject(idris, {
    title: 'Cold Engine',
    cowriters: [user],
    deletedAt: getTimeDaysAgo(29),
  });
  return user;
}

test('empty catalog', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await expect(page.getByText('No songs yet')).toBeVisible();
  await captureScene(page, 'catalog-empty');

  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByRole('textbox').fill('Greenhouse');
  await captureScene(page, 'catalog-new-project');
});

test('catalog, folders and search', async ({ openApp }) => {
  const page = await openApp(await createFullCatalog());
  const navigateBack = () =>
    page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getCatalogRow(page, 'Porch Light')).toBeVisible();
  await captureScene(page, 'catalog');

  await page.getByRole('button', { name: 'Add to Catalog' }).click();
  await captureScene(page, 'catalog-add-menu');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Options for Salt and Neon' }).click();
  await captureScene(page, 'catalog-song-options');
  await page.keyboard.press('Escape');

  await chooseRowAction(page, 'Spring EP', 'Move');
  await expect(page.getByRole('dialog', { name: 'Move to' })).toBeVisible();
  await captureScene(page, 'catalog-move');
  await page.keyboard.press('Escape');

  await getCatalogRow(page, 'Spring EP').click();
  await expect(getCatalogRow(page, 'B-sides')).toBeVisible();
  await captureScene(page, 'catalog-folder');
  await getCatalogRow(page, 'B-sides').click();
  await expect(page.getByText('Nothing in here yet')).toBeVisible();
  await captureScene(page, 'catalog-folder-empty');
  await navigateBack();
  await navigateBack();

  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await expect(page.getByText('Paper Lanterns')).toBeVisible();
  await captureScene(page, 'catalog-recently-deleted');
  await navigateBack();

  await getCatalogRow(page, 'Porch Light').click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await navigateBack();
  await page.getByRole('button', { name: 'Search your catalog' }).click();
  await expect(page.getByText('One word is enough')).toBeVisible();
  await captureScene(page, 'catalog-search-prompt');
  await page.getByRole('searchbox').fill('ferry');
  await expect(page.getByText('from the kitchen')).toBeVisible();
  await captureScene(page, 'catalog-search');
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScene(page, 'catalog-search-no-match');
});

test('details and unsynced changes', async ({ openApp }) => {
  const { project, owner, cowriter } = await createSharedProject({
    title: 'Porch Light',
    musicalKey: { tonic: 'D', mode: 'major' },
    bpm: 96,
    genre: 'pop',
  });
  const page = await openApp(cowriter, `/project/${project.id}?tab=details`);
  await expect(page.getByText('96 BPM', { exact: true })).toBeVisible();
  await captureScene(page, 'song-details');

  await page.getByRole('button', { name: /^Edit details/ }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await captureScene(page, 'song-details-editor');
  await page.keyboard.press('Escape');

  await goOffline(page);
  await editTitle(page, LONG_TITLE);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScene(page, 'song-offline');
  await page.getByRole('button', { name: /^1 (change on this phone|to sync)$/ }).click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await captureScene(page, 'song-unsynced-changes');
  await page.keyboard.press('Escape');

  await callAs(owner, removeMemberCallable, {
    projectId: project.id,
    memberId: cowriter.id,
  });
  await goOnline(page);
  await expect(page.getByText('Not saved', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Back to Catalog' })).toBeVisible();
  await captureScene(page, 'song-removed');
  await page.getByRole('button', { name: 'Back to Catalog' }).click();
  await expect(page.getByText('No songs yet')).toBeVisible();
  await captureScene(page, 'catalog-refused-change');
});

test('a refusal on a screen without the sync banner', async ({ openApp }) => {
  const { project, owner, cowriter } = await createSharedProject();
  const page = await openApp(cowriter);
  await getCatalogRow(page, project.title).click();
  await page.getByRole('tab', { name: 'Details' }).click();
  await goOffline(page);
  await editTitle(page, 'Porch Light');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Inbox' }).click();

  await callAs(owner, removeMemberCallable, {
    projectId: project.id,
    memberId: cowriter.id,
  });
  await goOnline(page);

  await expect(
    page.getByRole('status').getByRole('button', { name: 'View' })
  ).toBeVisible();
  await captureScene(page, 'inbox-refused-change');
});

test('deleted song', async ({ openApp }) => {
  const { project, owner } = await createSharedProject({
    title: 'Paper Lanterns',
    deletedAt: getTimeDaysAgo(6),
  });
  const page = await openApp(owner, `/project/${project.id}`);
  await expect(page.getByText('You deleted this song')).toBeVisible();
  await captureScene(page, 'song-deleted');
});
