import {
  buildProject,
  type createProjectCallable,
  type Profile,
  type Project,
  type RequestOf,
} from '@couplet/domain';

import { runTransaction } from '../core';
import { readCreatedProject, writeNewProject } from './projectCreation';

export function createProject(
  { projectId, title }: RequestOf<typeof createProjectCallable>,
  caller: Profile
): Promise<Project> {
  return runTransaction(async (transaction) => {
    const createdProject = await readCreatedProject(projectId, caller.id, transaction);
    if (createdProject) {
      return createdProject;
    }
    const project = buildProject({
      projectId,
      title,
      owner: caller,
      createdAt: Date.now(),
    });
    writeNewProject(transaction, project);
    return project;
  });
}
