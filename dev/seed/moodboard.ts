import {
  generatePosition,
  saveMoodItemCallable,
  setMainTrackCallable,
  type MediaFile,
  type MoodItemContent,
  type Profile,
} from '@couplet/domain';

import { buildSeededAudio, callAs, storeUploadedAsset } from '../backend';
import { SEEDED_CLIP_ID, SEEDED_IMAGE_ID, SEEDED_TRACK_ID } from '../media/seededMedia';
import type { SeedData } from './seedData';

const SEEDED_IMAGE: MediaFile = {
  id: SEEDED_IMAGE_ID,
  name: 'Photo',
  mime: 'image/jpeg',
  byteCount: 12_000,
  origin: 'imported',
  durationSeconds: null,
  waveform: null,
  aspectRatio: 640 / 680,
};

/** Gives a project a playable main track and one mood item of each kind. */
export async function fillMoodBoard(
  projectId: string,
  writer: Profile,
  cowriter: Profile
): Promise<void> {
  await storeUploadedAsset(
    cowriter,
    projectId,
    await buildSeededAudio(SEEDED_TRACK_ID, 'Kitchen demo 2')
  );
  await storeUploadedAsset(
    cowriter,
    projectId,
    await buildSeededAudio(SEEDED_CLIP_ID, 'Bridge tune')
  );
  await storeUploadedAsset(writer, projectId, SEEDED_IMAGE);
  let position = generatePosition(null, null);
  await callAs(cowriter, setMainTrackCallable, {
    projectId,
    mediaId: SEEDED_TRACK_ID,
    replacedPosition: position,
  });

  const items: [Profile, Omit<MoodItemContent, 'position'>][] = [
    [writer, { id: SEEDED_IMAGE_ID, kind: 'image', text: null, url: null }],
    [
      writer,
      {
        id: 'seeded-note',
        kind: 'note',
        text: 'Two in the morning, one lamp on. Hold the drums back until the second verse.',
        url: null,
      },
    ],
    [cowriter, { id: SEEDED_CLIP_ID, kind: 'audio', text: null, url: null }],
    [
      cowriter,
      {
        id: 'seeded-link',
        kind: 'link',
        text: 'Brushed snare',
        url: 'https://example.com/brushed-snare',
      },
    ],
  ];
  for (const [author, item] of items) {
    position = generatePosition(position, null);
    await callAs(author, saveMoodItemCallable, {
      projectId,
      item: { ...item, position },
    });
  }
}

export function seedMoodBoard({ writers, songs }: SeedData): Promise<void> {
  return fillMoodBoard(songs.porchLight.id, writers.tess, writers.idris);
}
