import {
  buildProject,
  createProjectCallable,
  deleteProjectCallable,
  duplicateProjectCallable,
  restoreProjectCallable,
  updateProjectDetailsCallable,
  type Profile,
  type Project,
  type ProjectDetails,
  type RequestOf,
} from '@couplet/domain';
import { randomUUID } from 'expo-crypto';

import { callFunction } from '@/lib/firebase';
import type { Session, SessionMutation } from '@/lib/session';

import { cacheProject } from './projectQueries';

export interface ProjectDetailsUpdate {
  projectId: string;
  changes: Partial<ProjectDetails>;
}

/** `deletedAt: null` restores the project. */
export interface ProjectDeletionUpdate {
  projectId: string;
  changes: Pick<Project, 'deletedAt' | 'deletedById'>;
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

/** Queued behind the project's edits, which the server would refuse after the deletion. */
export const updateProjectDeletionMutation: SessionMutation<ProjectDeletionUpdate> = {
  type: 'updateProjectDeletion',
  getOrderingKey: ({ projectId }) => projectId,
  send: async (session, { projectId, changes }) => {
    const callable =
      changes.deletedAt === null ? restoreProjectCallable : deleteProjectCallable;
    cacheProject(session, await callFunction(session, callable, { projectId }));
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

export function deleteProject(session: Session, projectId: string): void {
  session.mutationQueue.enqueue(updateProjectDeletionMutation, {
    projectId,
    changes: { deletedAt: Date.now(), deletedById: session.uid },
  });
}

export function restoreProject(session: Session, projectId: string): void {
  session.mutationQueue.enqueue(updateProjectDeletionMutation, {
    projectId,
    changes: { deletedAt: null, deletedById: null },
  });
}

/** Needs a connection. Sends the project's queued changes first, so that the copy has them. */
export async function duplicateProject(
  session: Session,
  request: RequestOf<typeof duplicateProjectCallable>
): Promise<void> {
  await session.mutationQueue.flush(request.projectId);
  cacheProject(session, await callFunction(session, duplicateProjectCallable, request));
}
