import {
  acceptInvitationCallable,
  declineInvitationCallable,
  inviteByHandleCallable,
  inviteProfileCallable,
  revokeInvitationCallable,
  type Invitation,
  type RequestOf,
} from '@couplet/domain';

import { cacheProject } from '@/features/project';
import { callFunction } from '@/lib/firebase';
import { writeCachedListItem } from '@/lib/queries';
import type { Session } from '@/lib/session';

import {
  defineReceivedInvitationsQuery,
  defineSentInvitationsQuery,
} from './invitationQueries';

export type InvitationRequest =
  RequestOf<typeof inviteProfileCallable> | RequestOf<typeof inviteByHandleCallable>;

/** A recipient who is not searchable is known by their handle alone. */
export function getRecipientName({ toName, toHandle }: Invitation): string {
  return toName ?? `@${toHandle}`;
}

export async function sendInvitation(
  session: Session,
  request: InvitationRequest
): Promise<Invitation> {
  const invitation = await ('handle' in request
    ? callFunction(session, inviteByHandleCallable, request)
    : callFunction(session, inviteProfileCallable, request));
  const sentQuery = defineSentInvitationsQuery(session.uid);
  writeCachedListItem(session, sentQuery, invitation.id, invitation);
  return invitation;
}

export async function revokeInvitation(
  session: Session,
  { id, projectId, toId }: Invitation
): Promise<void> {
  await callFunction(session, revokeInvitationCallable, { projectId, toId });
  writeCachedListItem(session, defineSentInvitationsQuery(session.uid), id, null);
}

export async function acceptInvitation(
  session: Session,
  { id, projectId }: Invitation
): Promise<void> {
  const project = await callFunction(session, acceptInvitationCallable, { projectId });
  cacheProject(session, project);
  writeCachedListItem(session, defineReceivedInvitationsQuery(session.uid), id, null);
}

export async function declineInvitation(
  session: Session,
  { id, projectId }: Invitation
): Promise<void> {
  await callFunction(session, declineInvitationCallable, { projectId });
  writeCachedListItem(session, defineReceivedInvitationsQuery(session.uid), id, null);
}
