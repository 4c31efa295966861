import {
  acceptInviteLinkCallable,
  createInviteLinkCallable,
  formatInviteCode,
  previewInviteLinkCallable,
  revokeInviteLinkCallable,
  type InviteLink,
  type InviteLinkPreview,
} from '@couplet/domain';
import { createURL } from 'expo-linking';

import { cacheProject } from '@/features/project';
import { callFunction } from '@/lib/firebase';
import { writeCachedListItem } from '@/lib/queries';
import type { Session } from '@/lib/session';

import { defineInviteLinksQuery } from './invitationQueries';

/** Known only to the phone that created the link, and never stored. */
export interface ShareableInvite {
  url: string;
  formattedCode: string;
  expiresAt: number;
}

export async function createInviteLink(
  session: Session,
  projectId: string
): Promise<ShareableInvite> {
  const { code, link } = await callFunction(session, createInviteLinkCallable, {
    projectId,
  });
  writeCachedListItem(session, defineInviteLinksQuery(session.uid), link.id, link);
  return {
    url: createURL(`invite/${code}`),
    formattedCode: formatInviteCode(code),
    expiresAt: link.expiresAt,
  };
}

export async function revokeInviteLink(
  session: Session,
  { id, projectId }: InviteLink
): Promise<void> {
  await callFunction(session, revokeInviteLinkCallable, { projectId, linkId: id });
  writeCachedListItem(session, defineInviteLinksQuery(session.uid), id, null);
}

export function fetchInviteLinkPreview(
  session: Session,
  code: string
): Promise<InviteLinkPreview> {
  return callFunction(session, previewInviteLinkCallable, { code });
}

export async function acceptInviteLink(session: Session, code: string): Promise<void> {
  cacheProject(session, await callFunction(session, acceptInviteLinkCallable, { code }));
}
