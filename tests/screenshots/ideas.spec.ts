import { fillIdeas } from '../../dev/seed/ideas';
import { pressButton } from '../support/editorPage';
import {
  captureScene,
  createProject,
  createUser,
  expect,
  goOffline,
  test,
} from '../support/preview';

test('Ideas in the catalog, the list and the detail screen', async ({ openApp }) => {
  const user = await createUser();
  const project = await createProject(user, { title: 'Last Ferry' });
  await fillIdeas(user, project.id);
  const page = await openApp(user);
  await expect(page.getByRole('button', { name: 'Play Stairwell hum' })).toBeVisible();
  await captureScene(page, 'ideas-strip');

  await pressButton(page, 'See all 5');
  await captureScene(page, 'ideas-list');
  await page.getByRole('button', { name: /^Stairwell hum/ }).click();
  await captureScene(page, 'ideas-audio');
  await pressButton(page, 'Add to a song');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Last Ferry/ })
    .click();
  await expect(page.getByRole('button', { name: 'Add to the mood board' })).toBeVisible();
  await captureScene(page, 'ideas-add-to-song');
  await pressButton(page, 'Add to the mood board');
  await expect(page.getByText('Added to “Last Ferry”')).toBeVisible();

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Last ferry out/ }).click();
  await captureScene(page, 'ideas-converted');
  await pressButton(page, 'Edit lyric');
  await captureScene(page, 'ideas-edit');
});

test('Ideas among the search results', async ({ openApp }) => {
  const user = await createUser();
  const project = await createProject(user, { title: 'Last Ferry' });
  await fillIdeas(user, project.id);
  const page = await openApp(user, '/search');

  await page.getByLabel('Search your catalog').last().fill('st');
  await expect(page.getByRole('button', { name: /^Radio song/ })).toBeVisible();
  await captureScene(page, 'ideas-search');
});

test('Capture, offline', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await expect(page.getByText('No songs yet')).toBeVisible();
  await goOffline(page);
  await pressButton(page, 'Record an idea');
  await expect(page.getByRole('timer')).toHaveText(/0:(0[4-9]|[1-5]\d)/);
  await captureScene(page, 'ideas-recording');

  await page.getByRole('tab', { name: 'Lyric' }).click();
  await page
    .getByRole('textbox', { name: 'Lyric' })
    .fill('The kettle knows\nwhen you’re leaving');
  await captureScene(page, 'ideas-lyric');
  await pressButton(page, 'Save idea');
  await captureScene(page, 'ideas-no-songs');
  await pressButton(page, 'See all 2');
  await captureScene(page, 'ideas-offline');
});

test('No ideas and no microphone', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/ideas', { microphone: 'denied' });
  await expect(page.getByText('No ideas yet')).toBeVisible();
  await captureScene(page, 'ideas-empty');

  await pressButton(page, 'Capture idea');
  await expect(page.getByRole('link', { name: 'Open Settings' })).toBeVisible();
  await captureScene(page, 'ideas-microphone-denied');
});
