import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { deleteSectionAs } from '../support/lyricEdits';
import { createLyrics, createSharedProject, renderApp } from '../support/screens';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

async function renderSong(lines: string[]) {
  const { project, owner, cowriter } = await createSharedProject();
  await createLyrics(project.id, owner, [{ kind: 'verse', lines }]);
  await renderApp({ user: owner, path: `/project/${project.id}` });
  await screen.findByLabelText(`Verse, line ${lines.length}`);
  return { project, cowriter };
}

function listInputProps() {
  return screen.getAllByLabelText(/^Verse, line \d+$/).map((input) => input.props);
}

test('a keystroke re-renders one row', async () => {
  await renderSong(['Gulls', 'Rope', 'Nets']);
  const input = screen.getByLabelText('Verse, line 2');
  fireEvent(input, 'focus');
  const propsBefore = listInputProps();

  fireEvent.changeText(input, 'Ropes');

  // A row creates new handlers each time it renders.
  const hasRendered = listInputProps().map(
    (props, index) => props.onChangeText !== propsBefore[index]?.onChangeText
  );
  expect(hasRendered).toEqual([false, true, false]);
});

test('keys that reach the native input before a split renders go to the new line', async () => {
  await renderSong(['Gulls']);
  const input = screen.getByLabelText('Verse, line 1');
  fireEvent(input, 'focus');
  const { onChangeText } = input.props;

  act(() => {
    ['Gulls\n', 'Gulls\nR', 'Gulls\nRo', 'Gulls\nRo\n', 'Gulls\nRo\nN'].forEach(
      onChangeText
    );
  });

  expect(listInputProps().map((props) => props.value)).toEqual(['Gulls', 'Ro', 'N']);
  expect(screen.getByLabelText('Verse, line 3')).toBe(input);
});

test('the focused input outlasts the deletion of its section by a co-writer', async () => {
  const { project, cowriter } = await renderSong(['Gulls', 'Rope']);
  const input = screen.getByLabelText('Verse, line 2');
  fireEvent(input, 'focus');

  await deleteSectionAs(cowriter, project.id, 'verse');
  await waitFor(() => expect(screen.queryByDisplayValue('Gulls')).toBeNull());
  fireEvent.changeText(input, 'Rope holds');

  expect(await screen.findByLabelText(/^Choose a take/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Rope holds')).toBe(input);
});

test('the paste button fills an empty song from the clipboard', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('[Chorus]\nHaul away');
  const { project, owner } = await createSharedProject();
  await renderApp({ user: owner, path: `/project/${project.id}` });

  fireEvent.press(await screen.findByRole('button', { name: 'Paste lyrics' }));

  expect(await screen.findByLabelText('Chorus, line 1')).toHaveDisplayValue('Haul away');
});
