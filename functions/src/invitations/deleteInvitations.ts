import { COLLECTIONS } from '@couplet/domain';
import type { Query } from 'firebase-admin/firestore';

import { getCollectionRef } from '../core';

async function deleteMatchingDocuments(queries: Query[]): Promise<void> {
  const snapshots = await Promise.all(queries.map((query) => query.select().get()));
  await Promise.all(snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.delete())));
}

/** For a purge: these documents are outside the project's subtree. Safe to repeat. */
export function deleteProjectInvitations(projectId: string): Promise<void> {
  return deleteMatchingDocuments([
    getCollectionRef(COLLECTIONS.invitations).where('projectId', '==', projectId),
    getCollectionRef(COLLECTIONS.inviteLinks).where('projectId', '==', projectId),
  ]);
}

/** For an account deletion: all that the user sent or received. Safe to repeat. */
export function deleteUserInvitations(uid: string): Promise<void> {
  return deleteMatchingDocuments([
    getCollectionRef(COLLECTIONS.invitations).where('toId', '==', uid),
    getCollectionRef(COLLECTIONS.invitations).where('fromId', '==', uid),
    getCollectionRef(COLLECTIONS.inviteLinks).where('fromId', '==', uid),
  ]);
}
