import { createCowrittenSong } from '../support/createCowrittenSong';
import {
  appendToLine,
  expectStoredLines,
  expectVisibleLines,
  getLineInput,
  pressButton,
} from '../support/editorPage';
import { waitForRecordedAudio } from '../support/moodboardPage';
import { expect, goOffline, goOnline, restartApp, test } from '../support/preview';

function createChorus(lines: string[]) {
  return createCowrittenSong({ kind: 'chorus', lines, author: 'ada' });
}

test('syllable counts follow typing, and stay off after a restart', async ({
  openApp,
}) => {
  const { ada, path } = await createChorus(['A quiet poem', '夜の港で']);
  const page = await openApp(ada, path);
  const counts = page.getByRole('img', { name: /syllables?$/ });
  await expect(counts).toHaveText(['5']);
  await appendToLine(page, 'Chorus, line 1', ', cryin’');
  await expect(counts).toHaveText(['7']);

  await pressButton(page, 'Writing tools');
  await page.getByRole('switch', { name: 'Syllable counts' }).click();
  await restartApp(page);

  await expect(getLineInput(page, 'Chorus, line 1')).toBeVisible();
  await expect(counts).toHaveCount(0);
});

test('rhymes for the caret and for earlier lines work offline', async ({ openApp }) => {
  const { ada, path } = await createChorus(['Out in the dark', 'Rope in the rain']);
  const page = await openApp(ada, path);
  await expect(getLineInput(page, 'Chorus, line 2')).toBeVisible();
  await goOffline(page);

  await getLineInput(page, 'Chorus, line 2').press('End');
  await expect(page.getByRole('button', { name: 'Rhymes with rain' })).toBeVisible();
  await page.keyboard.type('\nOnly a');
  await expect(page.getByRole('button', { name: 'Rhymes with dark' })).toBeVisible();
  await pressButton(page, 'spark');
  await page.keyboard.type(' of');
  await pressButton(page, 'Rhymes with dark');
  await page.getByRole('radio', { name: 'rain' }).click();
  await pressButton(page, 'pain');

  await expectVisibleLines(page, [
    'Out in the dark',
    'Rope in the rain',
    'Only a spark of pain',
  ]);
});

test('a writer brings back the wording that a co-writer replaced', async ({
  openApp,
}) => {
  const { ada, ben, id, path } = await createChorus(['Gulls wheel']);
  const [adaPage, benPage] = await Promise.all([openApp(ada, path), openApp(ben, path)]);
  await getLineInput(benPage, 'Chorus, line 1').fill('Gulls sleep');
  await pressButton(benPage, 'Hide keyboard');
  await expectStoredLines(id, ['Gulls sleep']);

  await pressButton(adaPage, 'Written by Ada Quill, edited by Ben Rook');
  await expect(
    adaPage.getByText('Written by Ada Quill, changed by Ben Rook')
  ).toBeVisible();
  await pressButton(adaPage, 'Restore “Gulls wheel”');

  await expectVisibleLines(benPage, ['Gulls wheel']);
  await getLineInput(benPage, 'Chorus, line 1').click();
  await pressButton(benPage, 'Line history');
  await expect(
    benPage.getByRole('button', { name: 'Restore “Gulls sleep”' })
  ).toBeVisible();
});

test('the copy not picked in a conflict is in the history', async ({ openApp }) => {
  const { ada, ben, id, path } = await createChorus(['Gulls']);
  const [adaPage, benPage] = await Promise.all([openApp(ada, path), openApp(ben, path)]);
  await expectVisibleLines(adaPage, ['Gulls']);
  await goOffline(adaPage);
  await appendToLine(adaPage, 'Chorus, line 1', ' wheel');
  await appendToLine(benPage, 'Chorus, line 1', ' sleep');
  await expectStoredLines(id, ['Gulls sleep']);
  await goOnline(adaPage);
  await pressButton(adaPage, 'Choose a take for Chorus, line 1');
  await adaPage.getByRole('radio', { name: /Gulls sleep/ }).click();
  await pressButton(adaPage, 'Use this one');

  await pressButton(benPage, 'Line history');

  await expect(benPage.getByText('Not picked in a conflict')).toBeVisible();
  await expect(
    benPage.getByRole('button', { name: 'Restore “Gulls wheel”' })
  ).toBeVisible();
});

test('a writer restores the line that a co-writer cut', async ({ openApp }) => {
  const { ada, ben, id, path } = await createChorus(['Gulls', 'Rope', 'Nets']);
  const [adaPage, benPage] = await Promise.all([openApp(ada, path), openApp(ben, path)]);
  await getLineInput(benPage, 'Chorus, line 2').click();
  await pressButton(benPage, 'Line actions');
  await pressButton(benPage, 'Delete line');
  await expectStoredLines(id, ['Gulls', 'Nets']);

  await pressButton(adaPage, 'Cut lines');
  await pressButton(adaPage, 'Restore “Rope”');

  await expect(adaPage.getByText('Nothing cut yet')).toBeVisible();
  await expectVisibleLines(benPage, ['Gulls', 'Rope', 'Nets']);
});

test('a take is named after its section, plays and is on the mood board', async ({
  openApp,
}) => {
  const { ada, path } = await createChorus(['Gulls']);
  const page = await openApp(ada, path);
  await getLineInput(page, 'Chorus, line 1').click();
  await pressButton(page, 'Record a take');
  await waitForRecordedAudio(page);
  await pressButton(page, 'Stop and save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await getLineInput(page, 'Chorus, line 1').click();
  await pressButton(page, 'Play Chorus, take 1');
  await expect(page.getByRole('button', { name: 'Pause Chorus, take 1' })).toBeVisible();
  await pressButton(page, 'Hide keyboard');
  await page.getByRole('tab', { name: 'Audio & Mood' }).click();

  await expect(page.getByText('Chorus, take 1', { exact: true })).toBeVisible();
});
