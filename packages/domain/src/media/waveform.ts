import { clamp, range } from 'es-toolkit';

/** firestore.rules repeats it. */
export const WAVEFORM_LENGTH = 96;
export const MAX_WAVEFORM_LEVEL = 100;

/** Input below this level is drawn as silence. */
const NOISE_FLOOR_DECIBELS = -55;

/** Maps dBFS to a level from 0 to MAX_WAVEFORM_LEVEL. Squaring keeps room noise small. */
export function convertDecibelsToLevel(decibels: number): number {
  const fraction = clamp(1 - decibels / NOISE_FLOOR_DECIBELS, 0, 1);
  return Math.round(fraction ** 2 * MAX_WAVEFORM_LEVEL);
}

/** Returns `length` levels, each the peak of its share of `levels`. */
export function resampleLevels(levels: readonly number[], length: number): number[] {
  return range(length).map((index) => {
    const start = Math.floor((index * levels.length) / length);
    const end = Math.floor(((index + 1) * levels.length) / length);
    return Math.max(0, ...levels.slice(start, Math.max(end, start + 1)));
  });
}

/** Scales the peak to MAX_WAVEFORM_LEVEL. Returns `null` when nothing was measured. */
export function buildWaveform(levels: readonly number[]): number[] | null {
  const resampledLevels = resampleLevels(levels, WAVEFORM_LENGTH);
  const peakLevel = Math.max(...resampledLevels);
  return peakLevel > 0
    ? resampledLevels.map((level) => Math.round((level / peakLevel) * MAX_WAVEFORM_LEVEL))
    : null;
}
