import {
  COLLECTIONS,
  type Profile,
  type Project,
  type RequestOf,
  type updateProjectDetailsCallable,
} from '@couplet/domain';

import { getDocumentRef, readActiveProject, runTransaction } from '../core';

export function updateProjectDetails(
  { projectId, changes }: RequestOf<typeof updateProjectDetailsCallable>,
  caller: Profile
): Promise<Project> {
  return runTransaction(async (transaction) => {
    const project = await readActiveProject(projectId, caller.id, transaction);
    const update = { ...changes, updatedAt: Date.now() };
    transaction.update(getDocumentRef(COLLECTIONS.projects, projectId), update);
    return { ...project, ...update };
  });
}
