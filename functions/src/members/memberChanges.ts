/**
 * The only code that changes who belongs to an existing project, and in which role. Each
 * function takes a `project` that was read in `transaction`. It reads before it writes, so
 * call it after the transaction's other reads and before its other writes.
 */
import {
  buildMembershipAfterJoin,
  buildMembershipAfterRemoval,
  COLLECTIONS,
  isProjectFull,
  LIMITS,
  type Invitation,
  type Profile,
  type Project,
  type ProjectMembership,
} from '@couplet/domain';
import { partition } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import {
  createCallableError,
  getCollectionRef,
  getDocumentRef,
  readDocuments,
} from '../core';
import { invalidateSplit } from '../splits';

export function readProjectInvitations(
  transaction: Transaction,
  projectId: string
): Promise<Invitation[]> {
  return readDocuments(
    getCollectionRef(COLLECTIONS.invitations).where('projectId', '==', projectId),
    transaction
  );
}

export function assertProjectNotFull(project: Project, invitations: Invitation[]): void {
  if (isProjectFull(project, invitations)) {
    throw createCallableError(
      'projectFull',
      `project ${project.id} has ${LIMITS.memberCount} members and pending invitations`
    );
  }
}

function assertIsMember(project: Project, memberId: string): void {
  if (!project.memberIds.includes(memberId)) {
    throw createCallableError(
      'memberNotFound',
      `memberId ${memberId} is not a member of project ${project.id}`
    );
  }
}

/** The first write of every join, leave and removal. */
async function updateMembership(
  transaction: Transaction,
  project: Project,
  membership: ProjectMembership
): Promise<Project> {
  const updatedProject = await invalidateSplit(transaction, project);
  transaction.update(getDocumentRef(COLLECTIONS.projects, project.id), membership);
  return { ...updatedProject, ...membership };
}

/** Adds a co-writer and marks their pending invitation accepted. A member is left as is. */
export async function addMember(
  transaction: Transaction,
  project: Project,
  profile: Profile
): Promise<Project> {
  if (project.memberIds.includes(profile.id)) {
    return project;
  }
  const [[ownInvitation], otherInvitations] = partition(
    await readProjectInvitations(transaction, project.id),
    ({ toId }) => toId === profile.id
  );
  assertProjectNotFull(project, otherInvitations);

  const membership = buildMembershipAfterJoin(project, profile);
  const updatedProject = await updateMembership(transaction, project, membership);
  const joinedAt = Date.now();
  transaction.create(getDocumentRef(COLLECTIONS.members(project.id), profile.id), {
    id: profile.id,
    role: 'cowriter',
    joinedAt,
  });
  if (ownInvitation) {
    transaction.update(getDocumentRef(COLLECTIONS.invitations, ownInvitation.id), {
      status: 'accepted',
      closedAt: joinedAt,
    });
  }
  return updatedProject;
}

/** Ends a co-writer's access, whether they leave or are removed. Their credit stays. */
export async function removeMember(
  transaction: Transaction,
  project: Project,
  memberId: string
): Promise<Project> {
  assertIsMember(project, memberId);
  if (memberId === project.ownerId) {
    throw createCallableError(
      'ownerCannotLeave',
      `memberId ${memberId} owns project ${project.id}`
    );
  }

  const membership = buildMembershipAfterRemoval(project, memberId);
  const updatedProject = await updateMembership(transaction, project, membership);
  transaction.delete(getDocumentRef(COLLECTIONS.members(project.id), memberId));
  transaction.delete(getDocumentRef(COLLECTIONS.presence(project.id), memberId));
  return updatedProject;
}

/** The previous owner stays as a co-writer. Invitations and links pass to the new owner. */
export async function transferOwnership(
  transaction: Transaction,
  project: Project,
  ownerId: string
): Promise<Project> {
  assertIsMember(project, ownerId);
  if (ownerId === project.ownerId) {
    return project;
  }
  const invitations = await readProjectInvitations(transaction, project.id);
  const links = await readDocuments(
    getCollectionRef(COLLECTIONS.inviteLinks).where('projectId', '==', project.id),
    transaction
  );

  const members = COLLECTIONS.members(project.id);
  transaction.update(getDocumentRef(COLLECTIONS.projects, project.id), { ownerId });
  transaction.update(getDocumentRef(members, project.ownerId), { role: 'cowriter' });
  transaction.update(getDocumentRef(members, ownerId), { role: 'owner' });
  for (const { id } of invitations) {
    transaction.update(getDocumentRef(COLLECTIONS.invitations, id), { ownerId });
  }
  for (const { id } of links) {
    transaction.update(getDocumentRef(COLLECTIONS.inviteLinks, id), { ownerId });
  }
  return { ...project, ownerId };
}
