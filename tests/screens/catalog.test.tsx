import { COLLECTIONS } from '@couplet/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createFolder,
  createProject,
  createUser,
  getStoredDocument,
  renderApp,
} from '../support/screens';

test('a folder cannot be moved into its own child', async () => {
  const user = await createUser();
  await createFolder(user, 'Demos', { parent: await createFolder(user, 'Albums') });
  await renderApp({ user });

  fireEvent.press(await screen.findByRole('button', { name: 'Options for Albums' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Move' }));

  expect(await screen.findByRole('radio', { name: /Demos/ })).toBeDisabled();
});

test('Details saves a BPM', async () => {
  const user = await createUser();
  const project = await createProject(user);
  await renderApp({ user, path: `/project/${project.id}?tab=details` });

  fireEvent.press(await screen.findByRole('button', { name: /^Edit details/ }));
  fireEvent.changeText(await screen.findByLabelText('BPM'), '92');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(async () => {
    expect(await getStoredDocument(COLLECTIONS.projects, project.id)).toMatchObject({
      bpm: 92,
    });
  });
});
