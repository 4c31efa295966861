import type { Project } from '@couplet/domain';
import { useMemo } from 'react';

import {
  mapLoadable,
  overlayQueuedWrites,
  useLiveQuery,
  type Loadable,
} from '@/lib/queries';
import { usePendingPayloads, useSession } from '@/lib/session';

import {
  createProjectMutation,
  updateProjectDetailsMutation,
  type ProjectDetailsUpdate,
} from '../services/projectMutations';
import { defineProjectsQuery } from '../services/projectQueries';

function applyQueuedChanges(
  storedProjects: Project[],
  queuedProjects: Project[],
  updates: ProjectDetailsUpdate[]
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
  const updates = usePendingPayloads(updateProjectDetailsMutation);
  return useMemo(
    () =>
      overlayQueuedWrites(stored, queuedProjects.length + updates.length, (projects) =>
        applyQueuedChanges(projects, queuedProjects, updates)
      ),
    [stored, queuedProjects, updates]
  );
}

/** Its data is `null` when the user is not a member of the project. */
export function useProject(projectId: string): Loadable<Project | null> {
  const projects = useProjects();
  return useMemo(
    () =>
      mapLoadable(projects, (data) => data.find(({ id }) => id === projectId) ?? null),
    [projects, projectId]
  );
}

/** Listeners and uploads under a project wait for this: the rules refuse them until then. */
export function useIsProjectOnServer(projectId: string): boolean {
  return !usePendingPayloads(createProjectMutation).some(({ id }) => id === projectId);
}
