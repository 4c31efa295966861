import { writeFile } from 'node:fs/promises';

import { COLLECTIONS, LIMITS } from '@couplet/domain';
import { chunk, range } from 'es-toolkit';

import { getLineInput, pressButton } from '../support/editorPage';
import {
  captureScene,
  createLyrics,
  createSharedProject,
  expect,
  goOffline,
  readSharedPdf,
  test,
  updateStoredDocument,
} from '../support/preview';
import { createTranslation } from '../support/translation';

async function createSong() {
  const { project, owner, cowriter } = await createSharedProject({
    title: 'Kitchen Radio',
    bpm: 92,
  });
  const { lines } = await createLyrics(project.id, owner, [
    {
      kind: 'verse',
      lines: [
        'Kettle on and the radio low',
        'Frost on the inside pane',
        'You hum the parts that you don’t know',
      ],
    },
    {
      kind: 'chorus',
      lines: [
        { text: 'Stay for the shipping news', author: cowriter },
        'Leave on your walking shoes',
      ],
    },
  ]);
  return { projectId: project.id, owner, lines };
}

test('translation', async ({ openApp }) => {
  const { projectId, owner, lines } = await createSong();
  const page = await openApp(owner, `/project/${projectId}/translation`);
  await expect(page.getByText('Take this song abroad')).toBeVisible();
  await captureScene(page, 'translation-empty');

  await pressButton(page, 'Choose languages');
  for (const name of ['Spanish', 'Arabic', 'Korean', 'Portuguese (Brazil)']) {
    await page.getByLabel('Search languages').fill(name.slice(0, 4));
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await captureScene(page, 'translation-languages');

  await pressButton(page, 'Done');
  await page.route('**/translateLyrics', (route) =>
    route.request().postData()?.includes('"ko"') ? route.abort() : route.fallback()
  );
  await pressButton(page, 'Generate');
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  await captureScene(page, 'translation-failed');

  await page.unroute('**/translateLyrics');
  await pressButton(page, 'Retry Korean');
  await expect(page.getByText('Tap any line to make it your own')).toBeVisible();
  await getLineInput(page, 'Spanish, Verse, line 1').fill(
    'La tetera al fuego y la radio bajita'
  );
  await captureScene(page, 'translation-editing');

  await page.getByRole('radio', { name: 'Arabic' }).click();
  await getLineInput(page, 'Arabic, Verse, line 1').fill(
    'الإبريق على النار، والمذياع خافت!'
  );
  await pressButton(page, 'Share PDF');
  await writeFile('screenshots/translation.pdf', (await readSharedPdf(page)).bytes);

  await updateStoredDocument(COLLECTIONS.lines(projectId), lines[0].id, {
    text: 'Coffee on and the radio low',
    rev: 2,
  });
  await expect(page.getByRole('button', { name: 'Keep mine' })).toBeVisible();
  await captureScene(page, 'translation-flagged');
});

test('translation of the longest song, then offline', async ({ openApp }) => {
  const { project, owner } = await createSharedProject({ title: 'Kitchen Radio' });
  const texts = range(LIMITS.lineCount).map((index) => `Kettle number ${index + 1}`);
  await createLyrics(
    project.id,
    owner,
    chunk(texts, 6).map((lines) => ({ kind: 'verse', lines }))
  );
  await createTranslation(owner.id, project.id, 'es');
  const page = await openApp(owner, `/project/${project.id}/translation`);
  await pressButton(page, 'Generate');
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  await getLineInput(page, 'Spanish, Verse 1, line 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getLineInput(page, 'Spanish, Verse 20, line 1')).toBeAttached({
      timeout: 500,
    });
  }).toPass();

  await goOffline(page);

  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  await captureScene(page, 'translation-offline');
});

test('share lyrics', async ({ openApp }) => {
  const { projectId, owner } = await createSong();
  const page = await openApp(owner, `/project/${projectId}?tab=details`);
  await pressButton(page, 'Share lyrics');
  await expect(page.getByRole('button', { name: 'Lyric sheet PDF' })).toBeEnabled();
  await captureScene(page, 'sharing-menu');

  await page.getByRole('button', { name: 'Lyric sheet PDF' }).click();
  await writeFile('screenshots/lyric-sheet.pdf', (await readSharedPdf(page)).bytes);

  await pressButton(page, 'Share lyrics');
  await page.getByRole('button', { name: 'Reading view' }).click();
  await expect(page.getByText('Screen stays on', { exact: true })).toBeVisible();
  await captureScene(page, 'sharing-reading');
});
