import { COLLECTIONS, type Project } from '@couplet/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { createCallableError, getDocumentRef, readDocument } from '../core';

/** Reads a project for a caller who holds an invitation or an invite link to it. */
export async function readInvitedProject(
  projectId: string,
  transaction?: Transaction
): Promise<Project> {
  const ref = getDocumentRef(COLLECTIONS.projects, projectId);
  const project = await readDocument(ref, transaction);
  if (!project || project.deletedAt !== null) {
    throw createCallableError('projectDeleted', `project ${projectId} is deleted`);
  }
  return project;
}
