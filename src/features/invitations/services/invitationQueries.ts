import { COLLECTIONS, type Invitation, type InviteLink } from '@couplet/domain';
import { where } from 'firebase/firestore';

import { defineLiveCollection, type LiveQuery } from '@/lib/queries';

export function defineReceivedInvitationsQuery(uid: string): LiveQuery<Invitation[]> {
  return defineLiveCollection(COLLECTIONS.invitations, {
    name: 'received',
    constraints: [where('toId', '==', uid), where('status', '==', 'pending')],
  });
}

/** The invitations to the user's own projects that can keep someone from being invited. */
export function defineSentInvitationsQuery(uid: string): LiveQuery<Invitation[]> {
  return defineLiveCollection(COLLECTIONS.invitations, {
    name: 'sent',
    constraints: [
      where('ownerId', '==', uid),
      where('status', 'in', ['pending', 'declined']),
    ],
  });
}

export function defineInviteLinksQuery(uid: string): LiveQuery<InviteLink[]> {
  return defineLiveCollection(COLLECTIONS.inviteLinks, {
    name: 'usable',
    constraints: [
      where('ownerId', '==', uid),
      where('status', '==', 'pending'),
      where('expiresAt', '>', Date.now()),
    ],
  });
}
