import { range } from 'es-toolkit';

import { synthesizeMelody } from './synthesizeAudio';

/** A minor, F, C and G, as MIDI notes. */
const CHORDS = [
  [57, 64, 69, 72],
  [53, 60, 65, 69],
  [48, 55, 64, 67],
  [55, 62, 67, 71],
];

export const SEEDED_TRACK_ID = 'seeded-track';
export const SEEDED_CLIP_ID = 'seeded-clip';
export const SEEDED_HUM_ID = 'seeded-hum';
export const SEEDED_RIFF_ID = 'seeded-riff';
export const SEEDED_IMAGE_ID = 'seeded-image';

const NOTES_BY_ASSET_ID: Record<string, number[]> = {
  [SEEDED_TRACK_ID]: range(4).flatMap(() =>
    CHORDS.flatMap((chord) => [...chord, ...[...chord].reverse()])
  ),
  [SEEDED_HUM_ID]: [64, 67, 69, 67, 64, 62, 64, 64, 67, 69, 72, 71, 69, 67, 69, 69],
  [SEEDED_RIFF_ID]: range(6).flatMap(() => [45, 52, 57, 52, 43, 50]),
  [SEEDED_CLIP_ID]: [
    69, 72, 76, 74, 72, 74, 69, 67, 69, 72, 76, 79, 77, 76, 74, 72, 74, 71, 69, 69,
  ],
};

/** Returns the WAV file of a seeded asset, or `null` for any other id. */
export function synthesizeSeededAudio(assetId: string): Uint8Array<ArrayBuffer> | null {
  const notes = NOTES_BY_ASSET_ID[assetId];
  return notes ? synthesizeMelody(notes) : null;
}
