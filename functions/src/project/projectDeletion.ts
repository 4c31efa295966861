import {
  COLLECTIONS,
  getPurgeCutoff,
  type deleteProjectCallable,
  type Profile,
  type Project,
  type RequestOf,
  type restoreProjectCallable,
} from '@couplet/domain';

import {
  assertOwner,
  createCallableError,
  getDocumentRef,
  readMemberProject,
  runTransaction,
} from '../core';

export function deleteProject(
  { projectId }: RequestOf<typeof deleteProjectCallable>,
  caller: Profile
): Promise<Project> {
  return runTransaction(async (transaction) => {
    const project = await readMemberProject(projectId, caller.id, transaction);
    assertOwner(project, caller.id);
    if (project.deletedAt !== null) {
      return project;
    }
    const update = { deletedAt: Date.now(), deletedById: caller.id };
    transaction.update(getDocumentRef(COLLECTIONS.projects, projectId), update);
    return { ...project, ...update };
  });
}

/** Refuses a project that is due for the purge, so a purge never races with a restore. */
export function restoreProject(
  { projectId }: RequestOf<typeof restoreProjectCallable>,
  caller: Profile
): Promise<Project> {
  return runTransaction(async (transaction) => {
    const project = await readMemberProject(projectId, caller.id, transaction);
    assertOwner(project, caller.id);
    if (project.deletedAt !== null && project.deletedAt <= getPurgeCutoff(Date.now())) {
      throw createCallableError(
        'retentionExpired',
        `project ${projectId} with deletedAt ${project.deletedAt} is due for the purge`
      );
    }
    const update = { deletedAt: null, deletedById: null };
    transaction.update(getDocumentRef(COLLECTIONS.projects, projectId), update);
    return { ...project, ...update };
  });
}
