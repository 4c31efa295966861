import { randomUUID } from 'node:crypto';

import { generateAssistantReplyCallable } from '@couplet/domain';

import { createCallAs } from '../backend';
import { createFakeLanguageModel } from '../fakes/languageModel/createFakeLanguageModel';
import { createDevFunctions } from '../functions/createDevFunctions';
import type { SeedData } from './seedData';

/** Uses the fake even when a model is connected, so that seeding needs no network. */
export async function seedAssistant({ writers, songs }: SeedData): Promise<void> {
  const callAs = createCallAs(
    createDevFunctions({ languageModel: createFakeLanguageModel() })
  );
  await callAs(writers.tess, generateAssistantReplyCallable, {
    projectId: songs.porchLight.id,
    messageId: randomUUID(),
    text: 'The bridge stops too soon',
  });
}
