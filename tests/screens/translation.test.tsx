import { LIMITS } from '@couplet/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chunk, range } from 'es-toolkit';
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

async function createSong(texts = ['Kettle on']) {
  const user = await createUser();
  const { id: projectId } = await createProject(user);
  await createLyrics(
    projectId,
    user,
    chunk(texts, 6).map((lines) => ({ kind: 'verse', lines }))
  );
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

test('the PDF holds text that was typed just before sharing', async () => {
  const { user, projectId } = await createSong();
  await createTranslation(user.id, projectId, 'es');
  const pdf = createFakePdfExporter();
  await renderApp({
    user,
    path: `/project/${projectId}/translation`,
    dependencies: { pdf },
  });
  const input = await screen.findByLabelText('Spanish, Verse, line 1');
  fireEvent.changeText(input, 'La tetera');
  const shareButton = await screen.findByRole('button', { name: 'Share PDF' });
  fireEvent.changeText(input, 'La tetera al fuego');

  fireEvent.press(shareButton);

  await waitFor(() =>
    expect(pdf.share).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining('La tetera al fuego') })
    )
  );
});

test('a 600-line song mounts only its first rows', async () => {
  const { user, projectId } = await createSong(
    range(LIMITS.lineCount).map((index) => `Kettle number ${index}`)
  );
  await createTranslation(user.id, projectId, 'es');

  await renderApp({ user, path: `/project/${projectId}/translation` });

  expect((await screen.findAllByLabelText(/^Spanish, Verse/)).length).toBeLessThan(50);
});

test('the reading view keeps the screen awake', async () => {
  const { user, projectId } = await createSong();

  await renderApp({ user, path: `/project/${projectId}/reading` });

  await screen.findByText('Kettle on');
  expect(useKeepAwake).toHaveBeenCalled();
});
