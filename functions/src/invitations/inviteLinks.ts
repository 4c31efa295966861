import { createHash, randomBytes } from 'node:crypto';

import {
  COLLECTIONS,
  encodeInviteCode,
  getInviteLinkExpiry,
  INVITE_CODE_LENGTH,
  type acceptInviteLinkCallable,
  type createInviteLinkCallable,
  type InviteLink,
  type InviteLinkPreview,
  type previewInviteLinkCallable,
  type Profile,
  type Project,
  type RequestOf,
  type ResponseOf,
  type revokeInviteLinkCallable,
} from '@couplet/domain';
import type { Transaction } from 'firebase-admin/firestore';

import {
  consumeRateLimit,
  createCallableError,
  getDocumentRef,
  readDocument,
  readOwnedProject,
  runTransaction,
} from '../core';
import { addMember, assertProjectNotFull, readProjectInvitations } from '../members';
import { readInvitedProject } from './readInvitedProject';

function hashInviteCode(code: string): string {
  return createHash('sha256').update(code).digest('hex');
}

function assertLinkUsable({ id, status, expiresAt }: InviteLink): void {
  if (status === 'accepted') {
    throw createCallableError('inviteLinkUsed', `invite link ${id} has been used`);
  }
  if (status === 'revoked') {
    throw createCallableError('invitationClosed', `invite link ${id} is revoked`);
  }
  if (expiresAt <= Date.now()) {
    throw createCallableError(
      'inviteLinkExpired',
      `invite link ${id} expired at ${expiresAt}`
    );
  }
}

/** A current member gets the project whatever the link's state, so old links still open it. */
async function resolveInviteCode(
  code: string,
  uid: string,
  transaction?: Transaction
): Promise<{ link: InviteLink; project: Project; isMember: boolean }> {
  const linkId = hashInviteCode(code);
  const ref = getDocumentRef(COLLECTIONS.inviteLinks, linkId);
  const link = await readDocument(ref, transaction);
  if (!link) {
    throw createCallableError(
      'inviteLinkNotFound',
      `invite link ${linkId} does not exist`
    );
  }
  const project = await readInvitedProject(link.projectId, transaction);
  const isMember = project.memberIds.includes(uid);
  if (!isMember) {
    assertLinkUsable(link);
  }
  return { link, project, isMember };
}

export async function createInviteLink(
  { projectId }: RequestOf<typeof createInviteLinkCallable>,
  caller: Profile
): Promise<ResponseOf<typeof createInviteLinkCallable>> {
  await readOwnedProject(projectId, caller.id);
  const { time: createdAt } = await consumeRateLimit(caller.id, 'invitation');
  const code = encodeInviteCode(randomBytes(INVITE_CODE_LENGTH));
  const link: InviteLink = {
    id: hashInviteCode(code),
    projectId,
    ownerId: caller.id,
    fromId: caller.id,
    status: 'pending',
    createdAt,
    expiresAt: getInviteLinkExpiry(createdAt),
  };
  await runTransaction(async (transaction) => {
    const project = await readOwnedProject(projectId, caller.id, transaction);
    assertProjectNotFull(project, await readProjectInvitations(transaction, projectId));
    transaction.create(getDocumentRef(COLLECTIONS.inviteLinks, link.id), link);
  });
  return { code, link };
}

export function revokeInviteLink(
  { projectId, linkId }: RequestOf<typeof revokeInviteLinkCallable>,
  caller: Profile
): Promise<null> {
  const ref = getDocumentRef(COLLECTIONS.inviteLinks, linkId);
  return runTransaction(async (transaction) => {
    await readOwnedProject(projectId, caller.id, transaction);
    const link = await readDocument(ref, transaction);
    if (link?.projectId !== projectId) {
      throw createCallableError(
        'inviteLinkNotFound',
        `linkId ${linkId} is no invite link of project ${projectId}`
      );
    }
    if (link.status === 'accepted') {
      throw createCallableError('inviteLinkUsed', `invite link ${linkId} has been used`);
    }
    transaction.update(ref, { status: 'revoked' });
    return null;
  });
}

export async function previewInviteLink(
  { code }: RequestOf<typeof previewInviteLinkCallable>,
  caller: Profile
): Promise<InviteLinkPreview> {
  const { project, isMember } = await resolveInviteCode(code, caller.id);
  return {
    projectId: project.id,
    projectTitle: project.title,
    ownerName: project.participants[project.ownerId]?.displayName ?? '',
    memberCount: project.memberIds.length,
    isMember,
  };
}

export function acceptInviteLink(
  { code }: RequestOf<typeof acceptInviteLinkCallable>,
  caller: Profile
): Promise<Project> {
  return runTransaction(async (transaction) => {
    const { link, project, isMember } = await resolveInviteCode(
      code,
      caller.id,
      transaction
    );
    if (isMember) {
      return project;
    }
    const joinedProject = await addMember(transaction, project, caller);
    transaction.update(getDocumentRef(COLLECTIONS.inviteLinks, link.id), {
      status: 'accepted',
    });
    return joinedProject;
  });
}
