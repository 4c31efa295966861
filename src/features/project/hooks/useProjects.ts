import type { Project } from '@couplet/domain';
import { useMemo } from 'react';

import {
  mapLoadable,
  overlayQueuedWrites,
  useLiveQuery,
  type Loadable,
} from '@/lib/queries';
import { useIsOnline, usePendingPayloads, useSession } from '@/lib/session';

import {
  createProjectMutation,
  updateProjectDeletionMutation,
  updateProjectDetailsMutation,
  type ProjectDeletionUpdate,
  type ProjectDetailsUpdate,
} from '../services/projectMutations';
import { defineProjectsQuery } from '../services/projectQueries';

function applyQueuedChanges(
  storedProjects: Project[],
  queuedProjects: Project[],
  updates: (ProjectDetailsUpdate | ProjectDeletionUpdate)[]
): Project[] {
  const projectById = new Map(
    [...queuedProjects, ...storedProjects].map((project) => [project.id, project])
  );
  for (const { projectId, changes } of updates) {
    const project = projectById.get(projectId);
    if (project) {
      projectById.set(projectId, { ...project, ...changes });
    }
  }
  return [...projectById.values()];
}

/** Every project of the user, soft-deleted ones too, with queued changes applied. Unordered. */
export function useProjects(): Loadable<Project[]> {
  const stored = useLiveQuery(defineProjectsQuery(useSession().uid));
  const queuedProjects = usePendingPayloads(createProjectMutation);
  const detailsUpdates = usePendingPayloads(updateProjectDetailsMutation);
  const deletionUpdates = usePendingPayloads(updateProjectDeletionMutation);
  return useMemo(() => {
    const updates = [...detailsUpdates, ...deletionUpdates];
    return overlayQueuedWrites(
      stored,
      queuedProjects.length + updates.length,
      (projects) => applyQueuedChanges(projects, queuedProjects, updates)
    );
  }, [stored, queuedProjects, detailsUpdates, deletionUpdates]);
}

/** Its data is `null` once the server has confirmed that the user is not a member. */
export function useProject(projectId: string): Loadable<Project | null> {
  const projects = useProjects();
  const isOnline = useIsOnline();
  return useMemo(() => {
    const project = mapLoadable(
      projects,
      (data) => data.find(({ id }) => id === projectId) ?? null
    );
    const isUnconfirmed =
      project.status === 'ready' && project.data === null && !project.isLive;
    return isUnconfirmed ? { status: isOnline ? 'loading' : 'offline' } : project;
  }, [projects, projectId, isOnline]);
}

/** Listeners and uploads under a project wait for this: the rules refuse them until then. */
export function useIsProjectOnServer(projectId: string): boolean {
  return !usePendingPayloads(createProjectMutation).some(({ id }) => id === projectId);
}
