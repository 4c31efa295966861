import { readFile } from 'node:fs/promises';

import { fireEvent, screen } from '@testing-library/react-native';

import { createLyrics, createSharedProject, renderApp } from '../support/screens';

function readDictionary(): Promise<string> {
  return readFile('assets/rhymeDictionary.yaml', 'utf8');
}

async function renderSong(readAssetText: () => Promise<string>) {
  const { project, owner } = await createSharedProject();
  await createLyrics(project.id, owner, [{ kind: 'verse', lines: ['In the dark', ''] }]);
  await renderApp({
    user: owner,
    path: `/project/${project.id}`,
    dependencies: { readAssetText },
  });
  return screen.findByLabelText('Verse, line 2');
}

test('the dictionary is not read before a line has the caret', async () => {
  const readAssetText = jest.fn(readDictionary);

  await renderSong(readAssetText);

  expect(readAssetText).not.toHaveBeenCalled();
});

test('a dictionary that failed to open can be retried', async () => {
  const readAssetText = jest
    .fn(readDictionary)
    .mockRejectedValueOnce(new Error('asset is unreadable'));
  fireEvent(await renderSong(readAssetText), 'focus');

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Rhymes with dark')).toBeOnTheScreen();
});

test('a tap on a rhyme inserts it', async () => {
  const input = await renderSong(readDictionary);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, 'Only a');

  fireEvent.press(await screen.findByText('spark'));

  expect(await screen.findByDisplayValue('Only a spark')).toBe(input);
});
