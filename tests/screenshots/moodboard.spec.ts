import { createMediaAssetCallable, setMainTrackCallable } from '@couplet/domain';

import { fillMoodBoard } from '../../dev/seed/moodboard';
import { buildMediaFile } from '../support/buildMediaFile';
import { pressButton } from '../support/editorPage';
import {
  chooseAddAction,
  getAudioTabPath,
  waitForRecordedAudio,
} from '../support/moodboardPage';
import {
  callAs,
  captureScene,
  createSharedProject,
  expect,
  goOffline,
  test,
} from '../support/preview';

test('Audio & Mood with a track and a board', async ({ openApp }) => {
  const { project, owner, cowriter } = await createSharedProject({
    title: 'Porch Light',
  });
  await fillMoodBoard(project.id, owner, cowriter);
  const page = await openApp(owner, getAudioTabPath(project.id));
  const position = page.getByRole('slider', { name: 'Playback position' });

  await position.click({ position: { x: 80, y: 20 } });
  await pressButton(page, 'Start a loop here');
  await position.click({ position: { x: 170, y: 20 } });
  await pressButton(page, 'End the loop here');
  await pressButton(page, 'Forward 5 seconds');
  await expect(page.getByRole('button', { name: 'View photo from Odile' })).toBeVisible();
  await captureScene(page, 'moodboard-full');

  await pressButton(page, 'View photo from Odile');
  await captureScene(page, 'moodboard-image');
  await pressButton(page, 'Close');
  await pressButton(page, 'Options for Bridge tune');
  await expect(
    page.getByRole('button', { name: 'Make it the main track' })
  ).toBeVisible();
  await captureScene(page, 'moodboard-item-menu');
  await pressButton(page, 'Move to the top');

  await page.getByRole('tab', { name: 'Composition' }).click();
  await expect(page.getByRole('button', { name: 'Play Kitchen demo 2' })).toBeVisible();
  await captureScene(page, 'moodboard-docked-player');
});

test('an empty tab, the link form and a recording', async ({ openApp }) => {
  const { project, owner } = await createSharedProject();
  const page = await openApp(owner, getAudioTabPath(project.id));
  await expect(page.getByText('Add the main track')).toBeVisible();
  await captureScene(page, 'moodboard-empty');

  await pressButton(page, 'Add to the mood board');
  await captureScene(page, 'moodboard-add-menu');
  await pressButton(page, 'Link');
  await page.getByRole('textbox', { name: 'Web address' }).fill('drum sound');
  await pressButton(page, 'Add to board');
  await captureScene(page, 'moodboard-link-error');
  await page.getByRole('textbox', { name: 'Web address' }).fill('example.com/drums');
  await pressButton(page, 'Add to board');

  await goOffline(page);
  await chooseAddAction(page, 'Record a clip');
  await waitForRecordedAudio(page);
  await captureScene(page, 'moodboard-recording');
  await pressButton(page, 'Stop and save');
  await page.getByText('On this phone, waiting to upload').scrollIntoViewIfNeeded();
  await captureScene(page, 'moodboard-offline');
});

test('a track that is not uploaded, and a denied microphone', async ({ openApp }) => {
  const { project, owner, cowriter } = await createSharedProject();
  const file = buildMediaFile({
    name: 'Final mix with the new bridge and the louder vocal, second bounce, do not share',
    mime: 'audio/mpeg',
    durationSeconds: 188,
  });
  await callAs(cowriter, createMediaAssetCallable, {
    projectId: project.id,
    file,
    privateAssetId: null,
  });
  await callAs(cowriter, setMainTrackCallable, {
    projectId: project.id,
    mediaId: file.id,
    replacedPosition: 'a0',
  });
  const page = await openApp(owner, getAudioTabPath(project.id), {
    microphone: 'denied',
  });
  await expect(page.getByText(/still on Caleb’s phone/)).toBeVisible();
  await captureScene(page, 'moodboard-not-uploaded');

  await chooseAddAction(page, 'Record a clip');
  await expect(page.getByRole('link', { name: 'Open Settings' })).toBeVisible();
  await captureScene(page, 'moodboard-microphone-denied');
});
