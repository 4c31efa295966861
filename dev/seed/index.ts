import { seedAssistant } from './assistant';
import { seedCatalog } from './catalog';
import { seedCollaboration } from './collaboration';
import { seedIdeas } from './ideas';
import { seedLyrics } from './lyrics';
import { seedMoodBoard } from './moodboard';
import { seedSplits } from './splits';
import { createSeedData, type SeedData } from './seedData';
import { seedTranslation } from './translation';
import { seedVersionsAndNotes } from './versions';

type SeedStep = (seedData: SeedData) => Promise<void>;

/** One step per feature. They run in this order, so a step can use the data of earlier ones. */
const SEED_STEPS: SeedStep[] = [
  seedLyrics,
  seedCatalog,
  seedCollaboration,
  seedMoodBoard,
  seedIdeas,
  seedVersionsAndNotes,
  seedSplits,
  seedAssistant,
  seedTranslation,
];

async function seedEmulators(): Promise<void> {
  const seedData = await createSeedData();
  for (const runStep of SEED_STEPS) {
    await runStep(seedData);
  }
}

// An unhandled rejection prints the error and exits with code 1.
void seedEmulators();
