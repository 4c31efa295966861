import { COLLECTIONS } from '@couplet/domain';

import { chooseRowAction, createFromMenu, getCatalogRow } from '../support/catalogPage';
import {
  createFolder,
  createProject,
  createSharedProject,
  createUser,
  expect,
  listStoredDocuments,
  test,
} from '../support/preview';

test('a new project opens from the empty catalog and is then listed', async ({
  openApp,
}) => {
  const page = await openApp(await createUser());
  await expect(page.getByText('No songs yet')).toBeVisible();

  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByRole('textbox', { name: 'Song title' }).fill('Greenhouse');
  await page.getByRole('button', { name: 'Create' }).click();

  await expect(page.getByRole('heading', { name: 'Greenhouse' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getCatalogRow(page, 'Greenhouse')).toBeVisible();
});

test("a co-writer's edit of the details shows in the owner's catalog", async ({
  openApp,
}) => {
  const { project, owner, cowriter } = await createSharedProject();
  const ownerPage = await openApp(owner);
  const page = await openApp(cowriter, `/project/${project.id}?tab=details`);

  await page.getByRole('button', { name: /^Edit details/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('April Rent');
  await page.getByRole('textbox', { name: 'BPM' }).fill('92');
  await page.getByRole('radio', { name: 'A', exact: true }).click();
  await page.getByRole('radio', { name: 'Minor' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(getCatalogRow(ownerPage, 'April Rent')).toContainText('A minor · 92 BPM');
});

test('a song moves into a new folder, and out again when the folder is deleted', async ({
  openApp,
}) => {
  const user = await createUser();
  await createProject(user, { title: 'Greenhouse' });
  const page = await openApp(user);

  await createFromMenu(page, 'New folder', 'Demos');
  await getCatalogRow(page, 'Greenhouse').click({ delay: 800 });
  await page.getByRole('button', { name: 'Move' }).click();
  await page.getByRole('radio', { name: 'Demos' }).click();
  await expect(getCatalogRow(page, 'Demos')).toContainText('1 song');

  await chooseRowAction(page, 'Demos', 'Delete');
  await expect(getCatalogRow(page, 'Greenhouse')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await getCatalogRow(page, 'Demos').click();
  await expect(page.getByRole('heading', { name: 'Demos' })).toBeVisible();
  await expect(getCatalogRow(page, 'Greenhouse')).toBeVisible();
});

test('Back returns from a subfolder to its parent', async ({ openApp }) => {
  const user = await createUser();
  const parent = await createFolder(user, 'Albums');
  await createFolder(user, 'Demos', { parent });
  const page = await openApp(user, `/folder/${parent.id}`);

  await getCatalogRow(page, 'Demos').click();
  await expect(page.getByText('Catalog › Albums')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Albums' })).toBeVisible();
});

test('a co-writer sees who deleted a song until the owner restores it', async ({
  openApp,
}) => {
  const { project, owner, cowriter } = await createSharedProject({ title: 'Greenhouse' });
  const cowriterPage = await openApp(cowriter, `/project/${project.id}`);
  const page = await openApp(owner);

  await chooseRowAction(page, 'Greenhouse', 'Delete');
  await expect(
    cowriterPage.getByText(`${owner.displayName} deleted this song`)
  ).toBeVisible();

  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await expect(page.getByText('30 days left')).toBeVisible();
  await page.getByRole('button', { name: 'Restore Greenhouse' }).click();
  await expect(cowriterPage.getByRole('tab', { name: 'Details' })).toBeVisible();
});

test('a duplicate is filed beside its original', async ({ openApp }) => {
  const user = await createUser();
  const projects = [await createProject(user, { title: 'Greenhouse' })];
  const folder = await createFolder(user, 'Demos', { projects });
  const page = await openApp(user, `/folder/${folder.id}`);

  await chooseRowAction(page, 'Greenhouse', 'Duplicate');
  await page
    .getByRole('dialog', { name: 'Duplicate' })
    .getByRole('button', { name: 'Duplicate' })
    .click();

  await expect(getCatalogRow(page, 'Greenhouse (copy)')).toBeVisible();
  await expect
    .poll(() => listStoredDocuments(COLLECTIONS.catalogEntries(user.id)))
    .toHaveLength(2);
});
