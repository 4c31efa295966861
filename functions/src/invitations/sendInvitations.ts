import {
  COLLECTIONS,
  findInviteRefusal,
  getInvitationId,
  type Invitation,
  type inviteByHandleCallable,
  type inviteProfileCallable,
  type Profile,
  type RequestOf,
  type revokeInvitationCallable,
} from '@couplet/domain';

import {
  consumeRateLimit,
  createCallableError,
  getDocumentRef,
  readDocument,
  readOwnedProject,
  runTransaction,
} from '../core';
import { readProjectInvitations } from '../members';

/** A recipient who blocked the sender reads as missing, so that no error names the block. */
async function readRecipient(
  recipientId: string,
  senderId: string
): Promise<Profile | undefined> {
  const [recipient, block] = await Promise.all([
    readDocument(getDocumentRef(COLLECTIONS.profiles, recipientId)),
    readDocument(getDocumentRef(COLLECTIONS.blockedProfiles(recipientId), senderId)),
  ]);
  return block ? undefined : recipient;
}

async function createInvitation(
  projectId: string,
  sender: Profile,
  recipient: Profile
): Promise<Invitation> {
  await consumeRateLimit(sender.id, 'invitation');
  return runTransaction(async (transaction) => {
    const project = await readOwnedProject(projectId, sender.id, transaction);
    const invitations = await readProjectInvitations(transaction, projectId);
    const createdAt = Date.now();
    const refusal = findInviteRefusal(project, invitations, recipient.id, createdAt);
    if (refusal) {
      throw createCallableError(
        refusal.reason,
        `handle ${recipient.handle} cannot be invited to project ${projectId}: ${refusal.reason}`,
        'retryAt' in refusal ? { retryAt: refusal.retryAt } : {}
      );
    }

    const invitation: Invitation = {
      id: getInvitationId(projectId, recipient.id),
      projectId,
      projectTitle: project.title,
      ownerId: sender.id,
      fromId: sender.id,
      fromName: sender.displayName,
      toId: recipient.id,
      toHandle: recipient.handle,
      toName: recipient.searchable ? recipient.displayName : null,
      status: 'pending',
      createdAt,
      closedAt: null,
    };
    transaction.set(getDocumentRef(COLLECTIONS.invitations, invitation.id), invitation);
    return invitation;
  });
}

export async function inviteProfile(
  { projectId, toId }: RequestOf<typeof inviteProfileCallable>,
  caller: Profile
): Promise<Invitation> {
  await readOwnedProject(projectId, caller.id);
  const recipient = await readRecipient(toId, caller.id);
  if (!recipient?.searchable) {
    throw createCallableError('profileNotFound', `toId ${toId} is no searchable profile`);
  }
  return createInvitation(projectId, caller, recipient);
}

export async function inviteByHandle(
  { projectId, handle }: RequestOf<typeof inviteByHandleCallable>,
  caller: Profile
): Promise<Invitation> {
  await readOwnedProject(projectId, caller.id);
  await consumeRateLimit(caller.id, 'handleLookup');
  const reservation = await readDocument(getDocumentRef(COLLECTIONS.handles, handle));
  const recipient =
    reservation && (await readRecipient(reservation.profileId, caller.id));
  if (!recipient) {
    throw createCallableError('handleNotFound', `handle ${handle} has no profile`);
  }
  return createInvitation(projectId, caller, recipient);
}

/** Only a pending invitation changes, so revoking cannot shorten the delay after a decline. */
export function revokeInvitation(
  { projectId, toId }: RequestOf<typeof revokeInvitationCallable>,
  caller: Profile
): Promise<null> {
  const ref = getDocumentRef(COLLECTIONS.invitations, getInvitationId(projectId, toId));
  return runTransaction(async (transaction) => {
    const project = await readOwnedProject(projectId, caller.id, transaction);
    if (project.memberIds.includes(toId)) {
      throw createCallableError(
        'alreadyMember',
        `toId ${toId} has joined project ${projectId}`
      );
    }
    const invitation = await readDocument(ref, transaction);
    if (invitation?.status === 'pending') {
      transaction.update(ref, { status: 'revoked', closedAt: Date.now() });
    }
    return null;
  });
}
