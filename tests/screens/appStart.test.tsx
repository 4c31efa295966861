import { screen } from '@testing-library/react-native';

import { createProject, createUser, renderApp } from '../support/screens';

test('opens Sign in when nobody is signed in', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test("opens the catalog with the signed-in user's song", async () => {
  const user = await createUser();
  await createProject(user, { title: 'Low Tide' });

  await renderApp({ user });

  expect(await screen.findByText('Low Tide')).toBeOnTheScreen();
});
