const SAMPLE_RATE = 16_000;
const WAV_HEADER_LENGTH = 44;
const SECONDS_PER_STEP = 60 / 92 / 2;
const NOTE_SECONDS = 1.2;
/** The loudness of each phrase of 16 steps, so that the waveform has verses and a chorus. */
const PHRASE_GAINS = [0.45, 0.6, 0.95, 1, 0.55, 0.7, 1, 0.5];

function encodeWav(samples: Float32Array): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(WAV_HEADER_LENGTH + samples.length * 2);
  const view = new DataView(bytes.buffer);
  const writeText = (offset: number, text: string): void =>
    bytes.set(
      Array.from(text, (character) => character.charCodeAt(0)),
      offset
    );

  writeText(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk length
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * 2, true); // Bytes per second
  view.setUint16(32, 2, true); // Bytes per frame
  view.setUint16(34, 16, true); // Bits per sample
  writeText(36, 'data');
  view.setUint32(40, samples.length * 2, true);
  samples.forEach((sample, index) =>
    view.setInt16(WAV_HEADER_LENGTH + index * 2, Math.tanh(sample) * 32767, true)
  );
  return bytes;
}

/** Returns a WAV file that plays each MIDI note as a plucked eighth note at 92 BPM. */
export function synthesizeMelody(notes: readonly number[]): Uint8Array<ArrayBuffer> {
  const samples = new Float32Array(
    Math.ceil((notes.length * SECONDS_PER_STEP + NOTE_SECONDS) * SAMPLE_RATE)
  );
  notes.forEach((note, step) => {
    const radiansPerSecond = 2 * Math.PI * 440 * 2 ** ((note - 69) / 12);
    const accent = step % 4 === 0 ? 0.5 : 0.3;
    const gain =
      accent * (PHRASE_GAINS[Math.floor(step / 16) % PHRASE_GAINS.length] ?? 1);
    const firstIndex = Math.floor(step * SECONDS_PER_STEP * SAMPLE_RATE);
    for (let offset = 0; offset < NOTE_SECONDS * SAMPLE_RATE - 1; offset++) {
      const time = offset / SAMPLE_RATE;
      const envelope = Math.min(time * 200, 1) * Math.exp(-4.5 * time);
      const tone =
        Math.sin(radiansPerSecond * time) + 0.3 * Math.sin(2 * radiansPerSecond * time);
      samples[firstIndex + offset] =
        (samples[firstIndex + offset] ?? 0) + gain * envelope * tone;
    }
  });
  return encodeWav(samples);
}
