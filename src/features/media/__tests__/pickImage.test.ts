import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createMediaSession } from '../../../../tests/support/createMediaSession';
import { writeTemporaryFile } from '../../../../tests/support/createMemoryFiles';
import { pickImage } from '../services/importMedia';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** Returns the manipulator's native objects for the photo that the picker will return. */
function mockPhoto(size: { width: number; height: number }) {
  const buildPhoto = () => ({ ...size, uri: writeTemporaryFile(new Uint8Array(8)) });
  const image = { saveAsync: async () => buildPhoto(), release: jest.fn() };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [buildPhoto()] });
  return { context, image };
}

test('limits the longer edge of a large photo', async () => {
  const { context } = mockPhoto({ width: 3000, height: 4000 });

  await pickImage(createMediaSession());

  expect(context.resize).toHaveBeenCalledWith({ height: 2560 });
});

test('releases the native bitmaps after encoding', async () => {
  const { context, image } = mockPhoto({ width: 800, height: 600 });

  await pickImage(createMediaSession());

  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

test('refuses a photo that the phone cannot decode', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { context } = mockPhoto({ width: 800, height: 600 });
  context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

  expect(await pickImage(createMediaSession())).toMatchObject({ status: 'refused' });
});
