import { createByteSource } from '../../../../../dev/media/createByteSource';
import { synthesizeMelody } from '../../../../../dev/media/synthesizeAudio';
import {
  buildWaveform,
  deriveMediaName,
  detectAudioMime,
  measurePcmAudio,
  WAVEFORM_LENGTH,
} from '..';

function encodeLatin1(text: string): Buffer {
  return Buffer.from(text, 'latin1');
}

/** One second of 24-bit mono audio at 44.1 kHz, silent in its first half. */
function buildAiff(): Buffer {
  const samples = Buffer.alloc(44_100 * 3).fill(0x40, 22_050 * 3);
  const soundLength = Buffer.alloc(4);
  soundLength.writeUInt32BE(samples.length + 8);
  return Buffer.concat([
    encodeLatin1('FORM\0\0\0\0AIFFCOMM\0\0\0\x12'),
    Buffer.from('00010000ac440018400eac44000000000000', 'hex'),
    encodeLatin1('SSND'),
    soundLength,
    Buffer.alloc(8),
    samples,
  ]);
}

describe('detectAudioMime', () => {
  test.each([
    ['TAKE 3.WAV', 'RIFF\n\0\0\0WAVE', 'audio/wav'],
    ['démo été.aif', 'FORM\0\0\0\0AIFF', 'audio/aiff'],
    ['mix.FLAC', 'fLaC\0\0\0\x22', 'audio/flac'],
    ['tagged.flac', 'ID3\x04\0\0', 'audio/flac'],
    ['Voice Memo.m4a', '\0\0\0\x1cftypM4A ', 'audio/mp4'],
    ['no extension', 'ID3\x03\0\0', 'audio/mpeg'],
    ['untagged', '\xff\xfb\x90\0', 'audio/mpeg'],
    ['misnamed.mp3', 'RIFF\0\0\0\0WAVE', 'audio/wav'],
  ])('reads the format of %s', (fileName, signature, expectedMime) => {
    expect(detectAudioMime(encodeLatin1(signature), fileName)).toBe(expectedMime);
  });

  test('rejects a document that is named like audio', () => {
    expect(detectAudioMime(encodeLatin1('%PDF-1.7'), 'take.wav')).toBeNull();
  });
});

describe('measurePcmAudio', () => {
  test('reads the duration of a WAV file', async () => {
    const wav = synthesizeMelody([60, 64]);

    const measurement = await measurePcmAudio(createByteSource(wav));

    expect(measurement?.durationSeconds).toBeCloseTo((wav.length - 44) / 2 / 16_000);
  });

  test('draws the waveform of an AIFF file from its samples', async () => {
    const measurement = await measurePcmAudio(createByteSource(buildAiff()));

    expect(measurement?.durationSeconds).toBe(1);
    expect([measurement?.waveform?.at(0), measurement?.waveform?.at(-1)]).toEqual([
      0, 100,
    ]);
  });

  test.each([12, 30, 44])(
    'rejects a WAV file that ends after %i bytes',
    async (byteCount) => {
      const wav = synthesizeMelody([60]).subarray(0, byteCount);

      expect(await measurePcmAudio(createByteSource(wav))).toBeNull();
    }
  );
});

describe('buildWaveform', () => {
  test('keeps a single peak of a long recording', () => {
    const waveform = buildWaveform([...Array(7000).fill(10), 50]);

    expect(waveform).toEqual([...Array(WAVEFORM_LENGTH - 1).fill(20), 100]);
  });

  test('invents no waveform without levels', () => {
    expect(buildWaveform([])).toBeNull();
  });
});

describe('deriveMediaName', () => {
  test('drops the extension and composes accents', () => {
    expect(deriveMediaName(' de\u0301mo v1.2.WAV ')).toBe('démo v1.2');
  });

  test('does not split an emoji at the length limit', () => {
    expect(deriveMediaName(`${'a'.repeat(99)}🎸.mp3`)).toBe('a'.repeat(99));
  });
});
