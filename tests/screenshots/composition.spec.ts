import { createProjectCallable } from '@couplet/domain';

import { createFromMenu } from '../support/catalogPage';
import {
  appendToLine,
  expectStoredLines,
  getLineInput,
  pressButton,
} from '../support/editorPage';
import { deleteSectionAs, replaceLineAs } from '../support/lyricEdits';
import {
  callAs,
  captureScene,
  createLyrics,
  createProject,
  createUser,
  expect,
  goOffline,
  goOnline,
  test,
} from '../support/preview';

function createWriters() {
  return Promise.all([
    createUser({ displayName: 'Tess Marlow' }),
    createUser({ displayName: 'Idris Okafor' }),
    createUser({ displayName: 'Lucía Vega' }),
  ]);
}

test('live co-writing', async ({ openApp }) => {
  const [tess, idris, lucia] = await createWriters();
  const { id } = await createProject(tess, {
    title: 'Last Ferry',
    cowriters: [idris, lucia],
  });
  await createLyrics(id, tess, [
    {
      kind: 'verse',
      lines: [
        'The ticket booth is shuttered tight',
        'The gulls have all gone home',
        { text: 'I count the buoys, red and white', author: idris },
        { text: 'And read your name in foam', author: idris },
      ],
    },
    {
      kind: 'chorus',
      lines: [
        { text: 'Hold the last ferry for me', author: lucia },
        'I’m running out of pier',
      ],
    },
    {
      kind: 'verse',
      lines: [
        {
          text: 'The deckhand coils his sleepy rope and hums a tune I used to know',
          author: lucia,
        },
        { text: 'والبحر يحفظ اسمك', author: idris },
      ],
    },
  ]);
  const path = `/project/${id}`;
  const [page, idrisPage] = await Promise.all([
    openApp(tess, path),
    openApp(idris, path),
  ]);
  await expect(page.getByText('Idris is here')).toBeVisible();

  await appendToLine(idrisPage, 'Verse 1, line 2', ' to roost');
  await appendToLine(idrisPage, 'Chorus, line 2', '\nOne more mile of open');
  await expect(getLineInput(page, 'Chorus, line 3')).toHaveValue('One more mile of open');
  await captureScene(page, 'composition-live');

  await pressButton(page, 'Options for Chorus');
  await expect(page.getByRole('button', { name: 'Duplicate' })).toBeVisible();
  await captureScene(page, 'composition-section-menu');

  await pressButton(page, 'Change type');
  await expect(page.getByRole('dialog', { name: 'Change type' })).toBeVisible();
  await captureScene(page, 'composition-section-type');
});

test('typing offline, and the conflicts that follow', async ({ openApp }) => {
  const [tess, idris] = await createWriters();
  const { id } = await createProject(tess, { title: 'Last Ferry', cowriters: [idris] });
  await createLyrics(id, tess, [
    {
      kind: 'chorus',
      lines: ['Hold the last ferry for me', 'I’m running out of', 'One more mile'],
    },
  ]);
  const path = `/project/${id}`;
  const [page, idrisPage] = await Promise.all([
    openApp(tess, path),
    openApp(idris, path),
  ]);
  await expect(page.getByText('Idris is here')).toBeVisible();

  await goOffline(page);
  await appendToLine(page, 'Chorus, line 2', ' pier');
  await appendToLine(page, 'Chorus, line 3', ' of open sea');
  await pressButton(page, 'Line actions');
  await captureScene(page, 'composition-typing-offline');

  await appendToLine(idrisPage, 'Chorus, line 2', ' excuses');
  await getLineInput(idrisPage, 'Chorus, line 3').click();
  await pressButton(idrisPage, 'Line actions');
  await pressButton(idrisPage, 'Delete line');
  await expectStoredLines(id, [
    'Hold the last ferry for me',
    'I’m running out of excuses',
  ]);
  await goOnline(page);
  await pressButton(page, 'Hide keyboard');
  await expect(page.getByText('2 changes need your choice')).toBeVisible();
  await captureScene(page, 'composition-conflict-markers');

  await pressButton(page, 'Choose a take for Chorus, line 2');
  await expect(page.getByRole('button', { name: 'Keep both' })).toBeVisible();
  await captureScene(page, 'composition-conflict');
  await pressButton(page, 'Use this one');
  await expect(page.getByRole('button', { name: 'Leave it deleted' })).toBeVisible();
  await captureScene(page, 'composition-conflict-deleted');
});

test('conflicts with deleted sections', async ({ openApp }) => {
  const [tess, idris] = await createWriters();
  const { id } = await createProject(tess, { title: 'Last Ferry', cowriters: [idris] });
  await createLyrics(id, tess, [
    { kind: 'chorus', lines: ['Hold the last ferry for me', 'One more mile'] },
    { kind: 'bridge', lines: ['The harbour lights go'] },
  ]);
  const page = await openApp(tess, `/project/${id}`);
  await expect(getLineInput(page, 'Bridge, line 1')).toBeVisible();

  await goOffline(page);
  await appendToLine(page, 'Chorus, line 2', ' of open sea');
  await pressButton(page, 'Options for Bridge');
  await pressButton(page, 'Delete section');
  await expect(page.getByText('Bridge deleted')).toBeVisible();
  await deleteSectionAs(idris, id, 'chorus');
  await replaceLineAs(idris, id, {
    previousText: 'The harbour lights go',
    text: 'The harbour lights go out in pairs',
  });
  await goOnline(page);
  await expect(page.getByText('Bridge stays, because')).toBeVisible();
  await captureScene(page, 'composition-section-kept');

  await pressButton(page, 'Choose a take for Chorus, line 1');
  await expect(
    page.getByRole('dialog', { name: 'This section was deleted' })
  ).toBeVisible();
  await captureScene(page, 'composition-conflict-section');
  await pressButton(page, 'Restore with my take');
  await expect(page.getByRole('dialog', { name: 'This line has changed' })).toBeVisible();
  await captureScene(page, 'composition-conflict-changed');
  await pressButton(page, 'Keep the line');
  await expectStoredLines(id, [
    'Hold the last ferry for me',
    'One more mile of open sea',
    'The harbour lights go out in pairs',
  ]);
});

test('an edit that the server refused', async ({ openApp }) => {
  const [tess, idris] = await createWriters();
  const { id } = await createProject(tess, { title: 'Last Ferry', cowriters: [idris] });
  await createLyrics(id, tess, [{ kind: 'chorus', lines: ['Hold the last ferry'] }]);
  const page = await openApp(tess, `/project/${id}`);
  await page.route('**/applyLyricEdits', (route) =>
    route.fulfill({
      status: 400,
      headers: { 'access-control-allow-origin': '*' },
      json: {
        error: { status: 'INVALID_ARGUMENT', details: { reason: 'invalidRequest' } },
      },
    })
  );

  await appendToLine(page, 'Chorus, line 1', ' for me');
  await pressButton(page, 'Choose a take for Chorus, line 1');
  await expect(page.getByRole('button', { name: 'Copy my text' })).toBeVisible();
  await captureScene(page, 'composition-conflict-refused');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await expectStoredLines(id, ['Hold the last ferry for me']);
});

test('a song that the server refused to create', async ({ openApp }) => {
  const [tess, idris] = await createWriters();
  const page = await openApp(tess);
  await expect(page.getByText('No songs yet')).toBeVisible();
  await goOffline(page);
  await createFromMenu(page, 'New project', 'Tunnel Song');
  await getLineInput(page, 'Write your first line').click();
  await page.keyboard.type('No bars below the river\nJust wheels and yellow light');

  const projectId = new URL(page.url()).pathname.replace('/project/', '');
  await callAs(idris, createProjectCallable, { projectId, title: 'Same id' });
  await goOnline(page);

  await expect(page.getByText('This song couldn’t be created')).toBeVisible();
  await expect(page.getByText('These words are only on this phone.')).toBeVisible();
  await expect(page.getByText('Just wheels and yellow light')).toBeVisible();
  await captureScene(page, 'composition-not-created');
});

test('an empty song', async ({ openApp }) => {
  const [tess] = await createWriters();
  const { id } = await createProject(tess, { title: 'Second Key' });
  const page = await openApp(tess, `/project/${id}`);

  await expect(getLineInput(page, 'Write your first line')).toBeVisible();
  await captureScene(page, 'composition-empty');
});
