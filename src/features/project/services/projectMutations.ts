import {
  buildProject,
  createProjectCallable,
  updateProjectDetailsCallable,
  type Profile,
  type Project,
  type ProjectDetails,
} from '@couplet/domain';
import { randomUUID } from 'expo-crypto';

import { callFunction } from '@/lib/firebase';
import type { Session, SessionMutation } from '@/lib/session';

import { cacheProject } from './projectQueries';

export interface ProjectDetailsUpdate {
  projectId: string;
  changes: Partial<ProjectDetails>;
}

export const createProjectMutation: SessionMutation<Project> = {
  type: 'createProject',
  getOrderingKey: (project) => project.id,
  getUserText: (project) => project.title,
  send: async (session, { id, title }) => {
    const project = await callFunction(session, createProjectCallable, {
      projectId: id,
      title,
    });
    cacheProject(session, project);
  },
};

export const updateProjectDetailsMutation: SessionMutation<ProjectDetailsUpdate> = {
  type: 'updateProjectDetails',
  getOrderingKey: ({ projectId }) => projectId,
  getUserText: ({ changes }) => changes.title ?? '',
  send: async (session, update) => {
    cacheProject(
      session,
      await callFunction(session, updateProjectDetailsCallable, update)
    );
  },
};

/** Works offline. Returns the new project's id. */
export function createProject(session: Session, owner: Profile, title: string): string {
  const project = buildProject({
    projectId: randomUUID(),
    title,
    owner,
    createdAt: Date.now(),
  });
  session.mutationQueue.enqueue(createProjectMutation, project);
  return project.id;
}

export function updateProjectDetails(
  session: Session,
  update: ProjectDetailsUpdate
): void {
  session.mutationQueue.enqueue(updateProjectDetailsMutation, update);
}
