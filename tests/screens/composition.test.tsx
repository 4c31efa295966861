import { act, fireEvent, screen } from '@testing-library/react-native';

import { createLyrics, createSharedProject, renderApp } from '../support/screens';

async function renderSong(lines: string[]) {
  const { project, owner } = await createSharedProject();
  await createLyrics(project.id, owner, [{ kind: 'verse', lines }]);
  await renderApp({ user: owner, path: `/project/${project.id}` });
  await screen.findByLabelText(`Verse, line ${lines.length}`);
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
