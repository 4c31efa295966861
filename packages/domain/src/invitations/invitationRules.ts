import { DAY_MS, LIMITS } from '../core';
import type { Project } from '../project';
import type { Invitation } from './types';

export const INVITE_LINK_VALIDITY_DAYS = 7;

export type InviteRefusal =
  | { reason: 'alreadyMember' | 'alreadyInvited' | 'projectFull' }
  | { reason: 'recentlyDeclined'; retryAt: number };

type ProjectMembers = Pick<Project, 'id' | 'memberIds'>;

/** The separator cannot occur in an id, so two different pairs never collide. */
export function getInvitationId(projectId: string, toId: string): string {
  return `${projectId}:${toId}`;
}

export function getInviteLinkExpiry(createdAt: number): number {
  return createdAt + INVITE_LINK_VALIDITY_DAYS * DAY_MS;
}

/** When a declined invitation can be sent again, or `null` if no decline delays it. */
export function getResendTime(
  { status, closedAt }: Invitation,
  now: number
): number | null {
  const resendTime = status === 'declined' && closedAt !== null ? closedAt + DAY_MS : now;
  return resendTime > now ? resendTime : null;
}

/** Pending invitations count toward the member limit. Those of other projects are ignored. */
export function isProjectFull(
  project: ProjectMembers,
  invitations: readonly Invitation[]
): boolean {
  const pendingCount = invitations.filter(
    ({ projectId, status }) => projectId === project.id && status === 'pending'
  ).length;
  return project.memberIds.length + pendingCount >= LIMITS.memberCount;
}

/** Returns why `toId` cannot be invited to the project, or `null` when they can. */
export function findInviteRefusal(
  project: ProjectMembers,
  invitations: readonly Invitation[],
  toId: string,
  now: number
): InviteRefusal | null {
  if (project.memberIds.includes(toId)) {
    return { reason: 'alreadyMember' };
  }
  const invitationId = getInvitationId(project.id, toId);
  const invitation = invitations.find(({ id }) => id === invitationId);
  if (invitation?.status === 'pending') {
    return { reason: 'alreadyInvited' };
  }
  const retryAt = invitation ? getResendTime(invitation, now) : null;
  if (retryAt !== null) {
    return { reason: 'recentlyDeclined', retryAt };
  }
  return isProjectFull(project, invitations) ? { reason: 'projectFull' } : null;
}
