import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { audioDevice } from '../support/jest/expoAudioMock';
import { createProject, createUser, pressButton, renderApp } from '../support/screens';

async function renderAudioTab() {
  const user = await createUser();
  const project = await createProject(user);
  return renderApp({ user, path: `/project/${project.id}?tab=audio` });
}

test('a recording whose upload failed is uploaded by Retry', async () => {
  const { mediaStore } = await renderAudioTab();
  const put = jest
    .spyOn(mediaStore, 'put')
    .mockRejectedValueOnce(new Error('status 503'));
  await pressButton('Record');
  await screen.findByText(/^0:(?!00)/);
  await pressButton('Stop and save');
  await screen.findByText('Upload failed. It’s safe on this phone.');

  await pressButton('Retry');

  await waitFor(() => expect(put).toHaveBeenCalledTimes(2));
  expect(screen.queryByText(/Upload failed/)).toBeNull();
});

test('a denied microphone links to the system settings', async () => {
  audioDevice.isPermissionGranted = false;
  const { openSystemSettings } = await renderAudioTab();
  await pressButton('Record');

  fireEvent.press(await screen.findByRole('link', { name: 'Open Settings' }));

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});
