import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativePdfExporter } from '@/production/pdfExporter';

import {
  createAgreedSplit,
  createLyrics,
  createSharedProject,
  proposeSplitAs,
  pressButton,
  renderApp,
} from '../support/screens';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

function writeCacheFile(name: string, content: string): string {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

afterEach(() => jest.restoreAllMocks());

test('approving plays a haptic and agrees the split', async () => {
  const { project, owner, cowriter } = await createSharedProject();
  await proposeSplitAs(owner, project);
  await renderApp({ user: cowriter, path: `/project/${project.id}/splits` });

  await pressButton('Approve my 50.00%');
  await pressButton('Approve');

  expect(await screen.findByText('Agreed by everyone')).toBeOnTheScreen();
  await waitFor(() =>
    expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success)
  );
});

test('exporting prints the sheet and shares a PDF named after the song', async () => {
  const { project, owner } = await createSharedProject({ title: 'Kitchen / Radio' });
  await createLyrics(project.id, owner, [{ kind: 'verse', lines: ['Kettle on'] }]);
  await createAgreedSplit(project);
  await renderApp({
    user: owner,
    path: `/project/${project.id}/splits`,
    dependencies: { pdf: nativePdfExporter },
  });
  const exportButton = await screen.findByRole('button', { name: 'Export split sheet' });
  const fontAsset = Object.assign(Asset.fromURI('font.ttf'), {
    downloaded: true,
    localUri: writeCacheFile('font.ttf', 'font'),
  });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(fontAsset);
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: writeCacheFile('random.pdf', '%PDF'), numberOfPages: 1 });

  fireEvent.press(exportButton);

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[printOptions]] = jest.mocked(printToFileAsync).mock.calls;
  expect(printOptions?.html).toMatch(
    /base64,Zm9udA==.*Odile Warren.*Caleb Ruiz.*Kettle on/s
  );
  expect(printOptions?.margins).toEqual({ top: 48, right: 48, bottom: 48, left: 48 });
  expect(printOptions?.html?.includes('@page')).toBe(Platform.OS === 'android');
  const [[sharedUri, shareOptions]] = jest.mocked(shareAsync).mock.calls;
  expect(decodeURI(sharedUri)).toMatch(/\/Kitchen Radio - Split sheet\.pdf$/);
  expect(await new File(sharedUri).text()).toBe('%PDF');
  expect(shareOptions).toMatchObject({
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
