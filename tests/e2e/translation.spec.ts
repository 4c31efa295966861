import { COLLECTIONS } from '@couplet/domain';

import { getLineInput, pressButton } from '../support/editorPage';
import {
  createLyrics,
  createSharedProject,
  expect,
  readSharedPdf,
  restartApp,
  test,
  updateStoredDocument,
} from '../support/preview';
import { createTranslation } from '../support/translation';

const FIRST_LINE = 'Spanish, Verse, line 1';

async function createSong() {
  const { project, owner, cowriter } = await createSharedProject({
    title: 'Kitchen Radio',
  });
  const { lines } = await createLyrics(project.id, owner, [
    { kind: 'verse', lines: ['Kettle on'] },
    { kind: 'chorus', lines: [{ text: 'Stay for the news', author: cowriter }] },
  ]);
  return { project, owner, cowriter, lines, path: `/project/${project.id}/translation` };
}

test('a Spanish translation shows side by side and is edited before sharing', async ({
  openApp,
}) => {
  const { project, owner, cowriter } = await createSong();
  const page = await openApp(owner, `/project/${project.id}?tab=details`);
  await pressButton(page, 'Export translation');
  await pressButton(page, 'Choose languages');
  await page.getByLabel('Search languages').fill('espanol');
  await page.getByRole('checkbox', { name: 'Spanish', exact: true }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Generate');
  await expect(getLineInput(page, FIRST_LINE)).toHaveValue('[es sample] Kettle on');

  await getLineInput(page, FIRST_LINE).fill('La <b>tetera</b> al fuego');
  await pressButton(page, 'Share PDF');

  const { fileName, text } = await readSharedPdf(page);
  expect(fileName).toBe('Kitchen Radio - Translation.pdf');
  expect(text).toContain(`Written by ${owner.displayName}, ${cowriter.displayName}`);
  expect(text).toContain('Kettle on La <b>tetera</b> al fuego');
  expect(text).toContain('Stay for the news [es sample] Stay for the news');
});

test('a hand edit survives a restart and regeneration, and is flagged', async ({
  openApp,
}) => {
  const { project, owner, lines, path } = await createSong();
  await createTranslation(owner.id, project.id, 'es');
  const page = await openApp(owner, path);
  await getLineInput(page, FIRST_LINE).fill('La tetera al fuego');
  for (const { id, text } of lines) {
    await updateStoredDocument(COLLECTIONS.lines(project.id), id, {
      text: `${text} again`,
      rev: 2,
    });
  }
  await restartApp(page, path);
  await expect(page.getByText('Stay for the news again')).toBeVisible();

  await pressButton(page, 'Generate');

  await expect(getLineInput(page, 'Spanish, Chorus, line 1')).toHaveValue(
    '[es sample] Stay for the news again'
  );
  await expect(getLineInput(page, FIRST_LINE)).toHaveValue('La tetera al fuego');
  await expect(page.getByText('The original changed after you edited')).toBeVisible();
  await pressButton(page, 'Translate again');
  await expect(getLineInput(page, FIRST_LINE)).toHaveValue('[es sample] Kettle on again');
});

test('a failed language is retried without discarding the other', async ({ openApp }) => {
  const { project, owner, path } = await createSong();
  await createTranslation(owner.id, project.id, 'es');
  await createTranslation(owner.id, project.id, 'ko');
  const page = await openApp(owner, path);
  await page.route('**/translateLyrics', (route) =>
    route.request().postData()?.includes('"ko"') ? route.abort() : route.fallback()
  );

  await pressButton(page, 'Generate');

  await expect(page.getByText('Translation unavailable, try again')).toBeVisible();
  await expect(getLineInput(page, FIRST_LINE)).toHaveValue('[es sample] Kettle on');
  await page.unroute('**/translateLyrics');
  await pressButton(page, 'Retry Korean');
  await page.getByRole('radio', { name: 'Korean' }).click();
  await expect(getLineInput(page, 'Korean, Verse, line 1')).toHaveValue(
    '[ko sample] Kettle on'
  );
});
