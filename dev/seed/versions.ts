import { randomUUID } from 'node:crypto';

import { COLLECTIONS, saveVersionCallable } from '@couplet/domain';

import { callAs, setStoredDocument } from '../backend';
import type { SeedData } from './seedData';

export async function seedVersionsAndNotes({ writers, songs }: SeedData): Promise<void> {
  const { id: projectId, title } = songs.porchLight;
  await callAs(writers.idris, saveVersionCallable, {
    projectId,
    versionId: randomUUID(),
    name: 'After the Tuesday write',
  });
  await setStoredDocument(COLLECTIONS.privateNotes(writers.tess.id), {
    id: projectId,
    projectTitle: title,
    body: 'Not sold on “county line”. Ask Idris what he sees there.\n\nTry the last chorus with no drums.',
    rev: 1,
    updatedAt: Date.now(),
  });
}
