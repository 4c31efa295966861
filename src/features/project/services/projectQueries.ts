import { COLLECTIONS, type Project } from '@couplet/domain';
import { where } from 'firebase/firestore';

import {
  defineLiveCollection,
  readCachedData,
  writeCachedListItem,
  type LiveQuery,
} from '@/lib/queries';
import type { Session } from '@/lib/session';

export function defineProjectsQuery(uid: string): LiveQuery<Project[]> {
  return defineLiveCollection(COLLECTIONS.projects, {
    name: 'member',
    constraints: [where('memberIds', 'array-contains', uid)],
  });
}

/**
 * Stores a project that a callable returned, so that it shows before the next snapshot.
 * A response that arrives after the snapshot of a later change is dropped.
 */
export function cacheProject(session: Session, project: Project): void {
  const projectsQuery = defineProjectsQuery(session.uid);
  const cachedProject = readCachedData(session, projectsQuery)?.find(
    ({ id }) => id === project.id
  );
  if (!cachedProject || cachedProject.updatedAt <= project.updatedAt) {
    writeCachedListItem(session, projectsQuery, project.id, project);
  }
}
