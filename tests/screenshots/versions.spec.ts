import { COLLECTIONS, saveVersionCallable } from '@couplet/domain';

import {
  callAs,
  captureScene,
  createLyrics,
  createSharedProject,
  createUniqueId,
  expect,
  goOffline,
  setStoredDocument,
  test,
  updateStoredDocument,
} from '../support/preview';

test('versions', async ({ openApp }) => {
  const { project, owner, cowriter } = await createSharedProject({
    title: 'Kitchen Radio',
  });
  const projectId = project.id;
  const { lines } = await createLyrics(projectId, owner, [
    {
      kind: 'verse',
      lines: [
        'Kettle on and the radio low',
        'Frost on the inside pane',
        'You hum the parts that you don’t know',
      ],
    },
    { kind: 'chorus', lines: [{ text: 'Stay for the shipping news', author: cowriter }] },
  ]);
  const page = await openApp(owner, `/project/${projectId}/versions`);
  await expect(page.getByText('No versions yet')).toBeVisible();
  await captureScene(page, 'versions-empty');

  await callAs(cowriter, saveVersionCallable, {
    projectId,
    versionId: createUniqueId(),
    name: 'Before the new chorus, when it was still a waltz',
  });
  await page.getByRole('button', { name: 'Save version' }).click();
  await page.getByRole('textbox', { name: 'Version name' }).fill('First draft');
  await captureScene(page, 'versions-save');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Version saved')).toBeVisible();
  await captureScene(page, 'versions-list');

  await page.getByRole('button', { name: /^First draft/ }).click();
  await expect(page.getByText('Frost on the inside pane')).toBeVisible();
  await captureScene(page, 'versions-lyrics');

  await page.getByRole('button', { name: 'Restore this version' }).click();
  await captureScene(page, 'versions-restore');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await updateStoredDocument(COLLECTIONS.lines(projectId), lines[1].id, {
    text: 'Steam on the kitchen pane',
    rev: 2,
  });
  await page.getByRole('tab', { name: 'Compare with now' }).click();
  await expect(page.getByText('Steam on the kitchen pane')).toBeVisible();
  await goOffline(page);
  await captureScene(page, 'versions-compare-offline');
});

test('private notes', async ({ openApp }) => {
  const { project, owner } = await createSharedProject({ title: 'Kitchen Radio' });
  const body =
    'Capo 2, drop the drums for the last chorus.\n\nSpare line: the toaster knows my name';
  await setStoredDocument(COLLECTIONS.privateNotes(owner.id), {
    id: createUniqueId(),
    projectTitle: 'Paper Moon Motel',
    body,
    rev: 1,
    updatedAt: Date.now(),
  });
  const page = await openApp(owner, `/project/${project.id}`);
  await page.getByRole('button', { name: 'Private notes' }).click();
  await captureScene(page, 'notes-empty');

  await page.getByRole('textbox', { name: 'Your private notes' }).fill(body);
  await captureScene(page, 'notes-written');

  await page.goto('/settings/notes');
  await expect(page.getByText('Paper Moon Motel')).toBeVisible();
  await captureScene(page, 'notes-past-songs');
});
