import {
  buildProject,
  COLLECTIONS,
  type createProjectCallable,
  type Profile,
  type Project,
  type RequestOf,
} from '@couplet/domain';

import {
  createCallableError,
  getDocumentRef,
  readDocument,
  runTransaction,
} from '../core';

export function createProject(
  { projectId, title }: RequestOf<typeof createProjectCallable>,
  caller: Profile
): Promise<Project> {
  const projectRef = getDocumentRef(COLLECTIONS.projects, projectId);
  return runTransaction(async (transaction) => {
    const storedProject = await readDocument(projectRef, transaction);
    if (storedProject?.memberIds.includes(caller.id)) {
      return storedProject;
    }
    if (storedProject) {
      throw createCallableError('projectIdTaken', `projectId ${projectId} is in use`);
    }

    const project = buildProject({
      projectId,
      title,
      owner: caller,
      createdAt: Date.now(),
    });
    transaction.create(projectRef, project);
    transaction.create(getDocumentRef(COLLECTIONS.members(projectId), caller.id), {
      id: caller.id,
      role: 'owner',
      joinedAt: project.createdAt,
    });
    return project;
  });
}
