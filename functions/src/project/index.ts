import {
  createProjectCallable,
  deleteProjectCallable,
  duplicateProjectCallable,
  restoreProjectCallable,
  updateProjectDetailsCallable,
} from '@couplet/domain';
import { onSchedule } from 'firebase-functions/scheduler';

import { implementCallable } from '../core';
import type { ObjectStorage } from '../media';
import { createProject } from './createProject';
import { duplicateProject } from './duplicateProject';
import { deleteProject, restoreProject } from './projectDeletion';
import { purgeExpiredProjects } from './purgeProject';
import { updateProjectDetails } from './updateProjectDetails';

export { purgeProject } from './purgeProject';

export function createProjectFunctions(
  objectStorage: ObjectStorage
): Record<string, unknown> {
  return {
    ...implementCallable(createProjectCallable, createProject),
    ...implementCallable(updateProjectDetailsCallable, updateProjectDetails),
    ...implementCallable(deleteProjectCallable, deleteProject),
    ...implementCallable(restoreProjectCallable, restoreProject),
    ...implementCallable(duplicateProjectCallable, (request, caller) =>
      duplicateProject(objectStorage, request, caller)
    ),
    purgeExpiredProjects: onSchedule(
      { schedule: 'every day 03:00', timeoutSeconds: 1800, retryCount: 3 },
      () => purgeExpiredProjects(objectStorage, Date.now())
    ),
  };
}
