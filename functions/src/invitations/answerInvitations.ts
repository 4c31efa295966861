import {
  COLLECTIONS,
  getInvitationId,
  type acceptInvitationCallable,
  type declineInvitationCallable,
  type Profile,
  type Project,
  type RequestOf,
} from '@couplet/domain';

import {
  createCallableError,
  getDocumentRef,
  readDocument,
  runTransaction,
} from '../core';
import { addMember } from '../members';
import { readInvitedProject } from './readInvitedProject';

export function acceptInvitation(
  { projectId }: RequestOf<typeof acceptInvitationCallable>,
  caller: Profile
): Promise<Project> {
  const invitationId = getInvitationId(projectId, caller.id);
  const ref = getDocumentRef(COLLECTIONS.invitations, invitationId);
  return runTransaction(async (transaction) => {
    const status = (await readDocument(ref, transaction))?.status;
    if (status === 'pending' || status === 'accepted') {
      const project = await readInvitedProject(projectId, transaction);
      // An accepted invitation answers a repeated request, but readmits no former member.
      if (status === 'pending' || project.memberIds.includes(caller.id)) {
        return addMember(transaction, project, caller);
      }
    }
    throw createCallableError(
      'invitationClosed',
      `invitation ${invitationId} has status ${status ?? 'none'}, expected pending`
    );
  });
}

/** Declining an invitation that is no longer pending succeeds and changes nothing. */
export function declineInvitation(
  { projectId }: RequestOf<typeof declineInvitationCallable>,
  caller: Profile
): Promise<null> {
  const invitationId = getInvitationId(projectId, caller.id);
  const ref = getDocumentRef(COLLECTIONS.invitations, invitationId);
  return runTransaction(async (transaction) => {
    const invitation = await readDocument(ref, transaction);
    if (invitation?.status === 'pending') {
      transaction.update(ref, { status: 'declined', closedAt: Date.now() });
    }
    return null;
  });
}
