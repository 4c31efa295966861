import { buildTextIdea, COLLECTIONS } from '@couplet/domain';
import type { Page } from '@playwright/test';

import { synthesizeMelody } from '../../dev/media/synthesizeAudio';
import { getLineInput, pressButton } from '../support/editorPage';
import { pickFile, waitForRecordedAudio } from '../support/moodboardPage';
import {
  createLyrics,
  createProject,
  createUser,
  expect,
  getStoredDocument,
  goOffline,
  goOnline,
  listStoredDocuments,
  restartApp,
  setStoredDocument,
  test,
} from '../support/preview';

function getLyricInput(page: Page) {
  return page.getByRole('textbox', { name: 'Lyric', exact: true });
}

async function expectPlayback(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Play Take/ }).click();
  await expect(page.getByRole('slider', { name: 'Playback position' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/
  );
}

test('acceptance 4: with the microphone denied, text capture works and Settings is linked', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, '/', { microphone: 'denied' });

  await pressButton(page, 'Capture idea');
  await expect(page.getByRole('link', { name: 'Open Settings' })).toBeVisible();
  await pressButton(page, 'Write a lyric instead');
  await getLyricInput(page).fill('Salt the steps');
  await pressButton(page, 'Save idea');

  await expect(page.getByRole('button', { name: /^Salt the steps/ })).toBeVisible();
  await expect
    .poll(() => listStoredDocuments(COLLECTIONS.ideas(user.id)))
    .toMatchObject([{ kind: 'text', text: 'Salt the steps' }]);
});

test('acceptance 5: a recording converts, offline, to a project that outlives the idea', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  await expect(page.getByText('No songs yet')).toBeVisible();
  await goOffline(page);
  await pressButton(page, 'Record an idea');
  await waitForRecordedAudio(page);
  await pressButton(page, 'Stop and save');
  await page.getByRole('button', { name: /^Take/ }).click();

  await pressButton(page, 'Convert to project');
  await expect(page).toHaveURL(/\/project\/.*tab=audio/);
  const projectUrl = new URL(page.url());
  const projectId = projectUrl.pathname.replace('/project/', '');
  await expectPlayback(page);
  await pressButton(page, 'Back');
  await expect(page.getByText('Converted to a project')).toBeVisible();
  await pressButton(page, 'Open project');
  await expect(page).toHaveURL(projectUrl.href);

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete idea');
  await expect(page.getByText('Idea deleted')).toBeVisible();
  await goOnline(page);
  await expect
    .poll(() => getStoredDocument(COLLECTIONS.projects, projectId))
    .toMatchObject({ mainAudioId: expect.any(String) });
  await restartApp(page, projectUrl.pathname + projectUrl.search);
  await expectPlayback(page);
});

test('switching to Lyric keeps the recording, and the draft survives a restart', async ({
  openApp,
}) => {
  const page = await openApp(await createUser(), '/capture');
  await waitForRecordedAudio(page);

  await page.getByRole('tab', { name: 'Lyric' }).click();
  await expect(page.getByText('Your recording is saved in Ideas')).toBeVisible();
  await getLyricInput(page).fill('Chorus:\nRadio on');
  await restartApp(page, '/capture?mode=lyric');
  await expect(getLyricInput(page)).toHaveValue('Chorus:\nRadio on');
  await pressButton(page, 'Save idea');

  await expect(page.getByRole('button', { name: /^Play Take/ })).toBeVisible();
  await page.getByRole('button', { name: /Radio on/ }).click();
  await pressButton(page, 'Convert to project');
  await expect(getLineInput(page, 'Chorus, line 1')).toHaveValue('Radio on');
});

test('a text idea is found, edited and added to the end of a song', async ({
  openApp,
}) => {
  const user = await createUser();
  const project = await createProject(user, { title: 'Frost' });
  await createLyrics(project.id, user, [
    { kind: 'intro', lines: ['Mm'] },
    { kind: 'verse', lines: ['First light'] },
  ]);
  await setStoredDocument(
    COLLECTIONS.ideas(user.id),
    buildTextIdea('idea', 'The café is closed', Date.now())
  );
  const page = await openApp(user, '/search');

  await page.getByLabel('Search your catalog').last().fill('CAFE');
  await page.getByRole('button', { name: /^The café is closed/ }).click();
  await pressButton(page, 'Edit lyric');
  await getLyricInput(page).fill('The café is open');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add to a song');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Frost/ })
    .click();
  await pressButton(page, 'Add to the end of the lyrics');
  await pressButton(page, 'Open');

  await expect(getLineInput(page, 'Verse 2, line 1')).toHaveValue('The café is open');
});

test('an imported idea is renamed, deleted and restored by Undo', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/ideas');
  await pressButton(page, 'Add an idea');
  await pickFile(page, () => pressButton(page, 'Import audio as an idea'), {
    name: 'TAKE 3.WAV',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(synthesizeMelody([60, 64, 67])),
  });
  await page.getByRole('button', { name: /^TAKE 3/ }).click();
  await pressButton(page, 'Rename idea');
  await page.getByRole('textbox', { name: 'Idea name' }).fill('Stairwell');
  await pressButton(page, 'Save');

  await pressButton(page, 'Delete idea');
  await expect(page.getByText('No ideas yet')).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(page.getByRole('button', { name: 'Play Stairwell' })).toBeEnabled();
});
