import {
  buildAudioIdea,
  buildTextIdea,
  COLLECTIONS,
  listExpiredIdeas,
  type Idea,
  type MediaFile,
} from '@couplet/domain';
import { randomUUID } from 'expo-crypto';

import { removePrivateAsset, savePrivateAsset } from '@/features/media';
import {
  defineOwnCollection,
  deleteOwnDocument,
  readOwnDocuments,
  saveOwnDocument,
} from '@/lib/queries';
import type { Session } from '@/lib/session';

import { removeDraft } from './drafts';

// Every function here works offline.

export const ideaCollection = defineOwnCollection({
  mutationType: 'writeIdea',
  getCollection: COLLECTIONS.ideas,
  getUserText: (idea) => idea.text ?? idea.title,
});

export function readIdea(session: Session, ideaId: string): Idea | undefined {
  return readOwnDocuments(session, ideaCollection).find(({ id }) => id === ideaId);
}

export function saveIdea(session: Session, idea: Idea): void {
  saveOwnDocument(session, ideaCollection, idea);
}

/** Recovery after a crash can repeat a file, which then leaves its idea as it is. */
export function createAudioIdea(session: Session, file: MediaFile): Idea {
  const existingIdea = readIdea(session, file.id);
  if (existingIdea) {
    return existingIdea;
  }
  const idea = buildAudioIdea(file, Date.now());
  savePrivateAsset(session, file);
  saveIdea(session, idea);
  return idea;
}

export function createTextIdea(session: Session, text: string): Idea {
  const idea = buildTextIdea(randomUUID(), text, Date.now());
  saveIdea(session, idea);
  return idea;
}

/** Removes deleted ideas for good, with their audio. Copies in projects stay. */
export async function purgeExpiredIdeas(session: Session, now: number): Promise<void> {
  for (const idea of listExpiredIdeas(readOwnDocuments(session, ideaCollection), now)) {
    if (idea.kind === 'audio') {
      await removePrivateAsset(session, idea.mediaId);
    }
    removeDraft(session, idea.id);
    deleteOwnDocument(session, ideaCollection, idea.id);
  }
}
