import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import {
  createFakePdfExporter,
  createLyrics,
  createProject,
  createUser,
  renderApp,
} from '../support/screens';
import { createTranslation } from '../support/translation';

jest.mock('expo-keep-awake');

async function createSong() {
  const user = await createUser();
  const { id: projectId } = await createProject(user);
  await createLyrics(projectId, user, [{ kind: 'verse', lines: ['Kettle on'] }]);
  return { user, projectId };
}

test('a fourth language is refused', async () => {
  const { user, projectId } = await createSong();
  for (const language of ['es', 'ko', 'fr'] as const) {
    await createTranslation(user.id, projectId, language);
  }
  await renderApp({ user, path: `/project/${projectId}/translation` });
  fireEvent.press(await screen.findByRole('button', { name: 'Change' }));

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Afrikaans' }));

  expect(screen.getByText(/An export holds up to 3 languages/)).toBeTruthy();
  expect(
    screen.getByRole('checkbox', { name: 'Afrikaans', checked: false })
  ).toBeTruthy();
});

test('an Arabic line prints right to left', async () => {
  const { user, projectId } = await createSong();
  await createTranslation(user.id, projectId, 'ar');
  const pdf = createFakePdfExporter();
  await renderApp({
    user,
    path: `/project/${projectId}/translation`,
    dependencies: { pdf },
  });
  fireEvent.changeText(await screen.findByLabelText('Arabic, Verse, line 1'), 'الإبريق');

  fireEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));

  await waitFor(() =>
    expect(pdf.share).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining('dir="rtl">الإبريق') })
    )
  );
});

test('the reading view keeps the screen awake', async () => {
  const { user, projectId } = await createSong();

  await renderApp({ user, path: `/project/${projectId}/reading` });

  await screen.findByText('Kettle on');
  expect(useKeepAwake).toHaveBeenCalled();
});
