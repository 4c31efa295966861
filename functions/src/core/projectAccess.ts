import { COLLECTIONS, type Project } from '@couplet/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getDocumentRef, readDocument } from './database';
import { createCallableError } from './errors';

/**
 * Reads a project that `uid` is a member of, soft-deleted or not. A missing project gives
 * the same error as a foreign one, so that project ids cannot be probed.
 */
export async function readMemberProject(
  projectId: string,
  uid: string,
  transaction?: Transaction
): Promise<Project> {
  const ref = getDocumentRef(COLLECTIONS.projects, projectId);
  const project = await readDocument(ref, transaction);
  if (!project?.memberIds.includes(uid)) {
    throw createCallableError(
      'notMember',
      `uid ${uid} is not a member of project ${projectId}`
    );
  }
  return project;
}

/** Like `readMemberProject`, and refuses a soft-deleted project. */
export async function readActiveProject(
  projectId: string,
  uid: string,
  transaction?: Transaction
): Promise<Project> {
  const project = await readMemberProject(projectId, uid, transaction);
  if (project.deletedAt !== null) {
    throw createCallableError('projectDeleted', `project ${projectId} is deleted`);
  }
  return project;
}

export function assertOwner(project: Project, uid: string): void {
  if (project.ownerId !== uid) {
    throw createCallableError(
      'notOwner',
      `uid ${uid} is not the owner of project ${project.id}`
    );
  }
}

/** Like `readActiveProject`, and refuses anyone but the owner. */
export async function readOwnedProject(
  projectId: string,
  uid: string,
  transaction?: Transaction
): Promise<Project> {
  const project = await readActiveProject(projectId, uid, transaction);
  assertOwner(project, uid);
  return project;
}
