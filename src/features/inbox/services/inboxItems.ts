import type { Invitation, Project } from '@couplet/domain';
import { orderBy } from 'es-toolkit';

export type InboxItem =
  | { kind: 'invitation'; id: string; invitation: Invitation }
  | { kind: 'split'; id: string; project: Project };

/** Lists the invitations in their given order, then the splits that wait for `uid`. */
export function buildInboxItems(
  uid: string,
  invitations: readonly Invitation[],
  projects: readonly Project[]
): InboxItem[] {
  const waitingProjects = projects.filter(
    ({ deletedAt, pendingApproverIds }) =>
      deletedAt === null && pendingApproverIds.includes(uid)
  );
  return [
    ...invitations.map((invitation): InboxItem => ({
      kind: 'invitation',
      id: invitation.id,
      invitation,
    })),
    ...orderBy(waitingProjects, ['updatedAt'], ['desc']).map((project): InboxItem => ({
      kind: 'split',
      id: project.id,
      project,
    })),
  ];
}
