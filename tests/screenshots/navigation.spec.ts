import { captureScene, createUser, expect, test } from '../support/preview';

test('not-found screen', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/unknown-route');

  await expect(page.getByRole('heading', { name: 'Nothing here' })).toBeVisible();

  await captureScene(page, 'navigation-not-found');
});
