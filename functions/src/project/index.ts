import { createProjectCallable, updateProjectDetailsCallable } from '@couplet/domain';

import { implementCallable, type CallableFunctions } from '../core';
import { createProject } from './createProject';
import { updateProjectDetails } from './updateProjectDetails';

export function createProjectFunctions(): CallableFunctions {
  return {
    ...implementCallable(createProjectCallable, createProject),
    ...implementCallable(updateProjectDetailsCallable, updateProjectDetails),
  };
}
