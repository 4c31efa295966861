import { expectStoredLines, getLineInput, pressButton } from '../support/editorPage';
import { waitForRecordedAudio } from '../support/moodboardPage';
import {
  captureScene,
  createLyrics,
  createProject,
  createUser,
  expect,
  test,
} from '../support/preview';

test('writing tools', async ({ openApp }) => {
  const [tess, idris] = await Promise.all([
    createUser({ displayName: 'Tess Marlow' }),
    createUser({ displayName: 'Idris Okafor' }),
  ]);
  const { id } = await createProject(tess, { title: 'Last Ferry', cowriters: [idris] });
  await createLyrics(id, idris, [
    {
      kind: 'verse',
      lines: [
        'The ticket booth is shuttered tight',
        'The gulls have all gone home',
        'I count the buoys, red and white',
      ],
    },
  ]);
  const page = await openApp(tess, `/project/${id}`);
  async function captureSheet(name: string): Promise<void> {
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScene(page, name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await pressButton(page, 'Cut lines');
  await captureSheet('writing-cut-lines-empty');
  await getLineInput(page, 'Verse, line 3').press('Control+End');
  await page.keyboard.type('\nAnd read your name in');
  await expect(page.getByRole('button', { name: 'Rhymes with home' })).toBeVisible();
  await captureScene(page, 'writing-rhymes');
  await pressButton(page, 'Rhymes with home');
  await captureScene(page, 'writing-rhyme-target');
  await pressButton(page, 'Line history');
  await expect(page.getByText(/^None yet/)).toBeVisible();
  await captureSheet('writing-history-empty');

  await getLineInput(page, 'Verse, line 2').fill('The deckhands all went home');
  await pressButton(page, 'Line history');
  await expect(page.getByRole('button', { name: /^Restore/ })).toBeVisible();
  await captureSheet('writing-history');

  await getLineInput(page, 'Verse, line 1').click();
  await pressButton(page, 'Line actions');
  await pressButton(page, 'Delete line');
  await pressButton(page, 'Cut lines');
  await captureSheet('writing-cut-lines');
  await expectStoredLines(id, [
    'The deckhands all went home',
    'I count the buoys, red and white',
    'And read your name in',
  ]);
  await pressButton(page, 'Writing tools');
  await captureSheet('writing-settings');

  await getLineInput(page, 'Verse, line 1').click();
  await pressButton(page, 'Record a take');
  await waitForRecordedAudio(page);
  await captureScene(page, 'writing-recording');
});
