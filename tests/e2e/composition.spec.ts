import { LIMITS } from '@couplet/domain';

import { createCowrittenSong } from '../support/createCowrittenSong';
import {
  appendToLine,
  expectStoredLines,
  expectVisibleLines,
  getLineInput,
  pasteText,
  pressButton,
  repeatKey,
} from '../support/editorPage';
import { expect, goOffline, goOnline, restartApp, test } from '../support/preview';

const LINES = ['Gulls on the slipway', 'Rope in the rain', 'Nobody sailing'];

function createSong(lines: string[] = LINES) {
  return createCowrittenSong({ kind: 'verse', lines, author: 'ben' });
}

test('a co-writer sees a new line as it is typed, with initials and a cursor', async ({
  openApp,
}) => {
  const { ada, ben, path } = await createSong();
  const [adaPage, benPage] = await Promise.all([openApp(ada, path), openApp(ben, path)]);
  await expect(adaPage.getByText('Ben is here')).toBeVisible();
  await expect(benPage.getByText('Ada is here')).toBeVisible();
  // No commit can arrive, so whatever Ben sees comes from Ada's typing.
  await adaPage.route('**/applyLyricEdits', () => {});

  await appendToLine(adaPage, 'Verse, line 3', '\nTill the ');
  const typing = adaPage.keyboard.type('tide turns home', { delay: 200 });

  const newLine = getLineInput(benPage, 'Verse, line 4');
  await expect(newLine).toHaveValue(/^Till the t/);
  await expect(benPage.getByText('Ada is typing')).toBeVisible();
  await expect(benPage.getByRole('button', { name: 'Written by Ada Quill' })).toHaveText(
    'AQ'
  );
  await expect(benPage.getByRole('img', { name: 'Ada’s cursor' })).toBeVisible();
  await typing;
  await expect(newLine).toHaveValue('Till the tide turns home');
});

test('three lines edited offline sync on reconnection', async ({ openApp }) => {
  const { ada, id, path } = await createSong();
  const page = await openApp(ada, path);
  await expectVisibleLines(page, LINES);

  await goOffline(page);
  for (const number of [1, 2, 3])
    await appendToLine(page, `Verse, line ${number}`, ' again');
  await expect(
    page.getByRole('button', { name: 'Offline – changes will sync' })
  ).toBeVisible();
  await expect(page.getByText('3 changes on this phone')).toBeVisible();
  await goOnline(page);

  await expectStoredLines(
    id,
    LINES.map((line) => `${line} again`)
  );
  await expect(
    page.getByRole('button', { name: 'Offline – changes will sync' })
  ).toBeHidden();
  await expect(
    page.getByRole('button', { name: 'Written by Ben Rook, edited by Ada Quill' })
  ).toHaveCount(3);
});

test('conflicts survive a restart, and resolve to one take or both', async ({
  openApp,
}) => {
  const { ada, ben, id, path } = await createSong(['Gulls', 'Rope']);
  const [adaPage, benPage] = await Promise.all([openApp(ada, path), openApp(ben, path)]);
  await expectVisibleLines(adaPage, ['Gulls', 'Rope']);
  await goOffline(adaPage);
  await appendToLine(adaPage, 'Verse, line 1', ' wheel');
  await appendToLine(adaPage, 'Verse, line 2', ' frays');
  await appendToLine(adaPage, 'Verse, line 1', ' low');
  await appendToLine(benPage, 'Verse, line 1', ' sleep');
  await appendToLine(benPage, 'Verse, line 2', ' holds');
  await expectStoredLines(id, ['Gulls sleep', 'Rope holds']);

  await goOnline(adaPage);
  await expect(adaPage.getByRole('button', { name: /^Choose a take/ })).toHaveCount(2);
  await restartApp(adaPage);
  await expectStoredLines(id, ['Gulls sleep', 'Rope holds']);
  await pressButton(adaPage, 'Choose a take for Verse, line 1');
  await expect(
    adaPage.getByRole('radio', { name: /Yours .* Gulls wheel low/ })
  ).toBeChecked();
  await pressButton(adaPage, 'Keep both');
  await adaPage.getByRole('radio', { name: /Ben’s .* Rope holds/ }).click();
  await pressButton(adaPage, 'Use this one');

  await expectVisibleLines(benPage, ['Gulls sleep', 'Gulls wheel low', 'Rope holds']);
  await expectVisibleLines(adaPage, ['Gulls sleep', 'Gulls wheel low', 'Rope holds']);
});

test("a co-writer's changes leave the caret where it was", async ({ openApp }) => {
  const { ada, ben, path } = await createSong(['Gulls', 'Rope rain']);
  const [adaPage, benPage] = await Promise.all([openApp(ada, path), openApp(ben, path)]);
  await getLineInput(adaPage, 'Verse, line 2').press('Home');
  await repeatKey(adaPage, 'ArrowRight', 'Rope'.length);

  await getLineInput(benPage, 'Verse, line 2').press('Home');
  await benPage.keyboard.type('Old ');
  await appendToLine(benPage, 'Verse, line 1', '\nNets');
  await expectVisibleLines(adaPage, ['Gulls', 'Nets', 'Old Rope rain']);
  await adaPage.keyboard.type(' in the');

  await expectVisibleLines(benPage, ['Gulls', 'Nets', 'Old Rope in the rain']);
});

test("an IME composition continues across a co-writer's new line", async ({
  openApp,
}) => {
  const { ada, ben, id, path } = await createSong(['Gulls', 'Rope ']);
  const [adaPage, benPage] = await Promise.all([openApp(ada, path), openApp(ben, path)]);
  const ime = await adaPage.context().newCDPSession(adaPage);
  await getLineInput(adaPage, 'Verse, line 2').press('End');
  await ime.send('Input.imeSetComposition', {
    text: 'うみ',
    selectionStart: 2,
    selectionEnd: 2,
  });

  await appendToLine(benPage, 'Verse, line 1', '\nNets');
  await expectVisibleLines(adaPage, ['Gulls', 'Nets', 'Rope うみ']);
  await ime.send('Input.insertText', { text: '海' });

  await expectStoredLines(id, ['Gulls', 'Nets', 'Rope 海']);
});

test('typing on after a co-writer deletes the line offers to restore it', async ({
  openApp,
}) => {
  const { ada, ben, id, path } = await createSong(['Gulls', 'Rope']);
  const [adaPage, benPage] = await Promise.all([openApp(ada, path), openApp(ben, path)]);
  await getLineInput(adaPage, 'Verse, line 2').press('End');
  await getLineInput(benPage, 'Verse, line 2').click();
  await pressButton(benPage, 'Line actions');
  await pressButton(benPage, 'Delete line');
  await appendToLine(benPage, 'Verse, line 1', ' sleep');
  await expectStoredLines(id, ['Gulls sleep']);

  await adaPage.keyboard.type(' holds');
  await pressButton(adaPage, 'Choose a take for Verse, line 2');
  await pressButton(adaPage, 'Restore with my take');

  await expectStoredLines(id, ['Gulls sleep', 'Rope holds']);
});

test('fast typing across Return and Backspace loses nothing', async ({ openApp }) => {
  const { ada, id, path } = await createSong([]);
  const page = await openApp(ada, path);
  await getLineInput(page, 'Write your first line').click();
  const focusedInput = await page.evaluateHandle(() => document.activeElement);

  await page.keyboard.type('Gulls\nRope\n\nNobody\nsx');
  await repeatKey(page, 'Backspace', '\nsx'.length);
  await page.keyboard.type(' sailing');

  await expectStoredLines(id, ['Gulls', 'Rope', '', 'Nobody sailing']);
  expect(await focusedInput.evaluate((input) => input === document.activeElement)).toBe(
    true
  );
});

test('a pasted song becomes sections, and is one undo step', async ({ openApp }) => {
  const { ada, id, path } = await createSong(['Gulls']);
  const page = await openApp(ada, path);
  await getLineInput(page, 'Verse, line 1').press('End');

  await pasteText(page, 'Chorus: \r\nHaul away\r\n(Stay)\r\n\r\n[Bridge]\r\nAm I awake');
  await expect(getLineInput(page, 'Chorus, line 2')).toHaveValue('(Stay)');
  await expect(getLineInput(page, 'Bridge, line 1')).toBeFocused();
  await pressButton(page, 'Undo');
  await expectVisibleLines(page, ['Gulls']);
  await pressButton(page, 'Redo');

  await expectStoredLines(id, ['Gulls', 'Haul away', '(Stay)', 'Am I awake']);
});

test('a paste past the line limit names it and changes nothing', async ({ openApp }) => {
  const { ada, path } = await createSong(['Gulls']);
  const page = await openApp(ada, path);
  await getLineInput(page, 'Verse, line 1').press('End');

  await pasteText(page, '\nHaul away'.repeat(LIMITS.lineCount + 1));

  await expect(page.getByText('A song holds up to 600 lines.')).toBeVisible();
  await expectVisibleLines(page, ['Gulls']);
});

test('lines and sections are rearranged from the toolbar and the section menu', async ({
  openApp,
}) => {
  const { ada, id, path } = await createSong(['Gulls', 'Rope']);
  const page = await openApp(ada, path);
  await pressButton(page, 'Add section');
  await pressButton(page, 'Chorus');
  await expect(getLineInput(page, 'Chorus, line 1')).toBeFocused();
  await page.keyboard.type('Haul\nNets');

  await pressButton(page, 'Line actions');
  await pressButton(page, 'Move up');
  await pressButton(page, 'Move up');
  await expect(getLineInput(page, 'Verse, line 3')).toBeFocused();
  await pressButton(page, 'Options for Chorus');
  await pressButton(page, 'Duplicate');
  await pressButton(page, 'Options for Verse');
  await pressButton(page, 'Delete section');
  await expectVisibleLines(page, ['Haul', 'Haul']);
  await appendToLine(page, 'Chorus 2, line 1', 's');
  await pressButton(page, 'Hide keyboard');
  await pressButton(page, 'Undo');

  await expectStoredLines(id, ['Gulls', 'Rope', 'Nets', 'Haul', 'Hauls']);
});
