import { LIMITS } from '@couplet/domain';

import { synthesizeMelody } from '../../../../dev/media/synthesizeAudio';
import { createMediaSession } from '../../../../tests/support/createMediaSession';
import { writeTemporaryFile } from '../../../../tests/support/createMemoryFiles';
import { audioDevice } from '../../../../tests/support/jest/expoAudioMock';
import { importAudio } from '../services/importMedia';

function importBytes(name: string, bytes: Uint8Array) {
  return importAudio(createMediaSession(), { name, uri: writeTemporaryFile(bytes) });
}

test('accepts a WAV file with an upper-case name, with its waveform', async () => {
  expect(await importBytes('TAKE 3.WAV', synthesizeMelody([60]))).toMatchObject({
    file: { name: 'TAKE 3', mime: 'audio/wav', waveform: expect.any(Array) },
  });
});

test('takes a compressed file’s duration from the player and invents no waveform', async () => {
  expect(await importBytes('mix.mp3', Buffer.from('ID3 frames'))).toMatchObject({
    file: { mime: 'audio/mpeg', durationSeconds: 30, waveform: null },
  });
});

test('refuses audio one byte over the limit, with its size and the limit', async () => {
  expect(
    await importBytes('stems.wav', new Uint8Array(LIMITS.audioByteCount + 1))
  ).toEqual({
    status: 'refused',
    message: 'That file is 100.1 MB. Audio can be up to 100 MB.',
  });
});

test('refuses an empty file', async () => {
  expect(await importBytes('take.wav', new Uint8Array(0))).toMatchObject({
    message: expect.stringContaining('empty'),
  });
});

test('refuses a file that is not audio', async () => {
  expect(await importBytes('lyrics.pdf', Buffer.from('%PDF-1.7'))).toMatchObject({
    message: expect.stringContaining('Use MP3'),
  });
});

test('refuses a file that the player cannot decode', async () => {
  audioDevice.durationSeconds = null;

  expect(await importBytes('broken.mp3', Buffer.from('ID3 noise'))).toMatchObject({
    message: expect.stringContaining('can’t be played'),
  });
});
