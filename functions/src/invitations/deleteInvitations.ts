import { COLLECTIONS } from '@couplet/domain';

import { deleteMatchingDocuments, getCollectionRef } from '../core';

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
