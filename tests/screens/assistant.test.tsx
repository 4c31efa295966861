import { LIMITS } from '@couplet/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { createProject, createUser, renderApp } from '../support/screens';

async function renderAssistant() {
  const user = await createUser();
  const project = await createProject(user);
  await renderApp({ user, path: `/project/${project.id}` });
  fireEvent.press(await screen.findByRole('button', { name: 'Assistant' }));
}

test('a starter prompt is answered with a question', async () => {
  await renderAssistant();

  fireEvent.press(await screen.findByRole('button', { name: 'I need a bridge' }));

  expect(await screen.findByText(/^What does the singer know .*\?$/)).toBeOnTheScreen();
});

test('a message past the limit says so and cannot be sent', async () => {
  await renderAssistant();

  fireEvent.changeText(
    await screen.findByLabelText('Where are you stuck?'),
    'a'.repeat(LIMITS.shortTextLength + 3)
  );

  expect(await screen.findByText(/holds 1,000 characters\. Cut 3/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
