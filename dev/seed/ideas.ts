import {
  buildAudioIdea,
  buildMediaAsset,
  buildTextIdea,
  COLLECTIONS,
  type Idea,
  type MediaFile,
  type Profile,
} from '@couplet/domain';

import { buildSeededAudio, setStoredDocument } from '../backend';
import { SEEDED_HUM_ID, SEEDED_RIFF_ID } from '../media/seededMedia';
import type { SeedData } from './seedData';

const HOUR_MS = 60 * 60 * 1000;

/** Stores an audio idea as it is after its upload. */
async function storeAudioIdea(
  owner: Profile,
  file: MediaFile,
  createdAt: number = Date.now()
): Promise<Idea> {
  const idea = buildAudioIdea(file, createdAt);
  await setStoredDocument(COLLECTIONS.privateMediaAssets(owner.id), {
    ...buildMediaAsset(file, { ownerId: owner.id, projectId: null, createdAt }),
    uploadState: 'done',
  });
  await setStoredDocument(COLLECTIONS.ideas(owner.id), idea);
  return idea;
}

/** Gives `owner` two audio ideas and three text ideas, one of them converted. */
export async function fillIdeas(
  owner: Profile,
  convertedProjectId: string
): Promise<void> {
  const now = Date.now();
  await storeAudioIdea(
    owner,
    await buildSeededAudio(SEEDED_HUM_ID, 'Stairwell hum'),
    now - 2 * HOUR_MS
  );
  await storeAudioIdea(
    owner,
    await buildSeededAudio(SEEDED_RIFF_ID, 'Low piano riff'),
    now - 70 * HOUR_MS
  );
  const textIdeas = [
    buildTextIdea(
      'seeded-line',
      'I still salt the steps for you\nevery year the first frost comes',
      now - 26 * HOUR_MS
    ),
    {
      ...buildTextIdea(
        'seeded-chorus',
        'Chorus:\nLeave the radio on in the kitchen\nso the house has someone to talk to\n\nBridge:\nAll that static sounds like rain',
        now - 200 * HOUR_MS
      ),
      title: 'Radio song',
    },
    {
      ...buildTextIdea(
        'seeded-title',
        'Last ferry out, and nobody waves',
        now - 900 * HOUR_MS
      ),
      convertedProjectId,
    },
  ];
  for (const idea of textIdeas) {
    await setStoredDocument(COLLECTIONS.ideas(owner.id), idea);
  }
}

export function seedIdeas({ writers, songs }: SeedData): Promise<void> {
  return fillIdeas(writers.tess, songs.lastFerry.id);
}
