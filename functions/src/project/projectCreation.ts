import { COLLECTIONS, type Project } from '@couplet/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { createCallableError, getDocumentRef, readDocument } from '../core';

/** Resolves to the project that an earlier attempt of the same request created, if any. */
export async function readCreatedProject(
  projectId: string,
  uid: string,
  transaction?: Transaction
): Promise<Project | undefined> {
  const ref = getDocumentRef(COLLECTIONS.projects, projectId);
  const project = await readDocument(ref, transaction);
  if (project && !project.memberIds.includes(uid)) {
    throw createCallableError('projectIdTaken', `projectId ${projectId} is in use`);
  }
  return project;
}

/** Writes the project together with its owner's member document. */
export function writeNewProject(transaction: Transaction, project: Project): void {
  transaction.create(getDocumentRef(COLLECTIONS.projects, project.id), project);
  transaction.create(getDocumentRef(COLLECTIONS.members(project.id), project.ownerId), {
    id: project.ownerId,
    role: 'owner',
    joinedAt: project.createdAt,
  });
}
