import type { Page } from '@playwright/test';

import { getLineInput, pressButton } from '../support/editorPage';
import {
  createLyrics,
  createProject,
  createUser,
  expect,
  readSharedPdf,
  test,
} from '../support/preview';

async function createSong() {
  const owner = await createUser();
  const project = await createProject(owner, { title: 'Kitchen Radio' });
  await createLyrics(project.id, owner, [
    { kind: 'verse', lines: ['Kettle <i>on</i>', 'Chorus'] },
    { kind: 'bridge', lines: ['Stay for the news'] },
  ]);
  return { owner, path: `/project/${project.id}?tab=details` };
}

async function chooseShareAction(page: Page, name: string) {
  await pressButton(page, 'Share lyrics');
  await page.getByRole('button', { name }).click();
}

test('copied lyrics paste back into the same sections', async ({ openApp }) => {
  const { owner, path } = await createSong();
  const emptyProject = await createProject(owner);
  const page = await openApp(owner, path);
  await chooseShareAction(page, 'Copy as text');
  await expect(page.getByText('Lyrics copied')).toBeVisible();

  await page.goto(`/project/${emptyProject.id}`);
  await getLineInput(page, 'Write your first line').press('ControlOrMeta+V');

  await expect(getLineInput(page, 'Verse, line 1')).toHaveValue('Kettle <i>on</i>');
  await expect(getLineInput(page, 'Verse, line 2')).toHaveValue('Chorus');
  await expect(getLineInput(page, 'Bridge, line 1')).toHaveValue('Stay for the news');
});

test('a lyric sheet needs no split', async ({ openApp }) => {
  const { owner, path } = await createSong();
  const page = await openApp(owner, path);

  await chooseShareAction(page, 'Lyric sheet PDF');

  const { fileName, text } = await readSharedPdf(page);
  expect(fileName).toBe('Kitchen Radio - Lyric sheet.pdf');
  expect(text).toContain(`Written by ${owner.displayName}`);
  expect(text).toContain('Kettle <i>on</i> Chorus');
});

test('the reading view shows large type and remembers its size', async ({ openApp }) => {
  const { owner, path } = await createSong();
  const page = await openApp(owner, path);
  await chooseShareAction(page, 'Reading view');

  await pressButton(page, 'Larger text');
  await page.reload();

  await expect(page.getByText('Stay for the news')).toHaveCSS('font-size', '34px');
});
