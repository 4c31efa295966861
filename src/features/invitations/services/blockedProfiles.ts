import { COLLECTIONS, type BlockedProfile } from '@couplet/domain';

import { defineOwnCollection, deleteOwnDocument, saveOwnDocument } from '@/lib/queries';
import type { Session } from '@/lib/session';

export type BlockTarget = Pick<BlockedProfile, 'id' | 'displayName'>;

export const blockedProfilesCollection = defineOwnCollection<BlockedProfile>({
  mutationType: 'writeBlockedProfile',
  getCollection: COLLECTIONS.blockedProfiles,
});

export function blockProfile(session: Session, { id, displayName }: BlockTarget): void {
  saveOwnDocument(session, blockedProfilesCollection, {
    id,
    displayName,
    createdAt: Date.now(),
  });
}

export function unblockProfile(session: Session, profileId: string): void {
  deleteOwnDocument(session, blockedProfilesCollection, profileId);
}
