import {
  findInviteRefusal,
  getResendTime,
  type Invitation,
  type InviteLink,
  type Project,
} from '@couplet/domain';
import { sortBy } from 'es-toolkit';

import { formatDateTime, formatRelativeTime, i18n } from '@/lib/i18n';

export interface InviteStatus {
  /** Fits beside a name. */
  shortText: string;
  text: string;
}

function describeDecline(resendTime: number): string {
  const time = formatDateTime(resendTime);
  return i18n.t('status.declinedUntil', { ns: 'invitations', time });
}

/** Says why the user `uid` cannot invite `toId` to the project, or `null` when they can. */
export function getInviteStatus(
  project: Project,
  sentInvitations: readonly Invitation[],
  { uid, toId, now }: { uid: string; toId: string; now: number }
): InviteStatus | null {
  const refusal = findInviteRefusal(project, sentInvitations, toId, now);
  const reason =
    project.ownerId === uid || refusal?.reason === 'alreadyMember'
      ? refusal?.reason
      : 'notOwner';
  if (!reason) {
    return null;
  }
  const shortText = i18n.t(`status.${reason}`, { ns: 'invitations' });
  return {
    shortText,
    text:
      refusal?.reason === 'recentlyDeclined'
        ? describeDecline(refusal.retryAt)
        : shortText,
  };
}

/** The project's pending invitations, and declined ones that cannot be sent again yet. */
export function listOpenInvitations(
  sentInvitations: readonly Invitation[],
  projectId: string,
  now: number
): { invitation: Invitation; statusText: string }[] {
  const invitations = sentInvitations.filter((sent) => sent.projectId === projectId);
  return sortBy(invitations, ['createdAt']).flatMap((invitation) => {
    if (invitation.status === 'pending') {
      const time = formatRelativeTime(invitation.createdAt, now);
      const statusText = i18n.t('pending.invited', { ns: 'invitations', time });
      return { invitation, statusText };
    }
    const resendTime = getResendTime(invitation, now);
    return resendTime === null
      ? []
      : { invitation, statusText: describeDecline(resendTime) };
  });
}

/** The listener's own expiry filter is fixed at the time when it started. */
export function listUsableLinks(
  links: readonly InviteLink[],
  projectId: string,
  now: number
): InviteLink[] {
  return sortBy(
    links.filter((link) => link.projectId === projectId && link.expiresAt > now),
    ['createdAt']
  );
}
