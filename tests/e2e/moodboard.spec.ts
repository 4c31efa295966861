import { readFileSync } from 'node:fs';

import { LIMITS } from '@couplet/domain';

import { synthesizeMelody } from '../../dev/media/synthesizeAudio';
import { fillMoodBoard } from '../../dev/seed/moodboard';
import { pressButton } from '../support/editorPage';
import {
  chooseAddAction,
  getAudioTabPath,
  pickFile,
  waitForRecordedAudio,
} from '../support/moodboardPage';
import {
  createSharedProject,
  expect,
  goOffline,
  goOnline,
  restartApp,
  test,
} from '../support/preview';

const LOCATION_MARKER = 'GPS 48.8584 N 2.2945 E';

/** Inserts an Exif segment after the JPEG's start marker. */
function buildPhotoWithLocation(): Buffer {
  const jpeg = readFileSync('dev/media/porchLight.jpg');
  const exif = Buffer.from(`Exif\0\0${LOCATION_MARKER}`);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
    exif,
    jpeg.subarray(2),
  ]);
}

test('a co-writer’s track plays on across tabs, and offline once downloaded', async ({
  openApp,
}) => {
  const { project, owner, cowriter } = await createSharedProject();
  await fillMoodBoard(project.id, owner, cowriter);
  const page = await openApp(owner, getAudioTabPath(project.id));
  const position = page.getByRole('slider', { name: 'Playback position' });

  await pressButton(page, 'Play Kitchen demo 2');
  await expect(position).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await page.getByRole('tab', { name: 'Composition' }).click();
  await pressButton(page, 'Pause Kitchen demo 2');
  await position.click();
  await expect(position).toHaveAttribute('aria-valuenow', '21');

  await goOffline(page);
  await restartApp(page, getAudioTabPath(project.id));
  await pressButton(page, 'Play Kitchen demo 2');
  await expect(position).toHaveAttribute('aria-valuenow', /^[1-9]/);
});

test('a track recorded offline survives a restart and moves to the board when replaced', async ({
  openApp,
}) => {
  const { project, owner, cowriter } = await createSharedProject();
  const page = await openApp(owner, getAudioTabPath(project.id));
  await expect(page.getByText('Add the main track')).toBeVisible();

  await goOffline(page);
  await pressButton(page, 'Record');
  await waitForRecordedAudio(page);
  await pressButton(page, 'Stop and save');
  await expect(page.getByText('On this phone, waiting to upload')).toBeVisible();
  await restartApp(page);
  await page.getByRole('button', { name: /^Play Take/ }).click();
  await expect(page.getByRole('button', { name: /^Pause Take/ })).toBeVisible();
  await goOnline(page);
  await expect(page.getByText('On this phone, waiting to upload')).toBeHidden();

  await pressButton(page, 'Main track options');
  await pickFile(page, () => pressButton(page, 'Replace with a file'), {
    name: 'TAKE 3.WAV',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(synthesizeMelody([60, 64, 67])),
  });

  const cowriterPage = await openApp(cowriter, getAudioTabPath(project.id));
  await expect(cowriterPage.getByRole('button', { name: 'Play TAKE 3' })).toBeDisabled();
  await expect(
    cowriterPage.getByRole('button', { name: /^Options for Take/ })
  ).toBeVisible();
  await expect(
    cowriterPage.getByText('Not here yet. It’s still on Odile’s phone.')
  ).toHaveCount(2);
});

test('a writer adds, reorders and removes notes and links', async ({ openApp }) => {
  const { project, owner } = await createSharedProject();
  const page = await openApp(owner, getAudioTabPath(project.id));
  const noteMenu = page.getByRole('button', { name: 'Options for Half time' });
  const linkMenu = page.getByRole('button', { name: 'Options for example.com' });
  const isNoteFirst = async () =>
    (await noteMenu.boundingBox())!.x < (await linkMenu.boundingBox())!.x;

  await chooseAddAction(page, 'Note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Half time');
  await pressButton(page, 'Add to board');
  await chooseAddAction(page, 'Link');
  await page.getByRole('textbox', { name: 'Web address' }).fill('javascript:alert(1)');
  await pressButton(page, 'Add to board');
  await expect(page.getByText(/Only http and https links/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Web address' }).fill('example.com/x');
  await pressButton(page, 'Add to board');
  await expect.poll(isNoteFirst).toBe(false);

  await noteMenu.click();
  await pressButton(page, 'Move earlier');
  await expect.poll(isNoteFirst).toBe(true);

  await noteMenu.click();
  await pressButton(page, 'Remove');
  await expect(noteMenu).toBeHidden();
  await pressButton(page, 'Undo');
  await expect(noteMenu).toBeVisible();
});

test('a photo loses its location, and one over 10 MB is refused', async ({ openApp }) => {
  const { project, owner } = await createSharedProject();
  const page = await openApp(owner, getAudioTabPath(project.id));
  const photo = {
    name: 'IMG_1.JPG',
    mimeType: 'image/jpeg',
    buffer: buildPhotoWithLocation(),
  };

  await pickFile(page, () => chooseAddAction(page, 'Photo'), {
    ...photo,
    buffer: Buffer.concat([photo.buffer], LIMITS.imageByteCount + 1),
  });
  await expect(
    page.getByText('That picture is 10.1 MB. Pictures can be up to 10 MB.')
  ).toBeVisible();
  await pickFile(page, () => chooseAddAction(page, 'Photo'), photo);
  await pressButton(page, 'View photo from Odile');

  const storedContent = await page
    .getByRole('img', { name: 'Photo' })
    .evaluate(async (image: HTMLImageElement) => (await fetch(image.src)).text());
  expect(storedContent).toContain('JFIF');
  expect(storedContent).not.toContain(LOCATION_MARKER);
});
