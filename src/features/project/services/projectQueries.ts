import { COLLECTIONS, type Project } from '@couplet/domain';
import { where } from 'firebase/firestore';

import { defineLiveCollection, writeCachedListItem, type LiveQuery } from '@/lib/queries';
import type { Session } from '@/lib/session';

export function defineProjectsQuery(uid: string): LiveQuery<Project[]> {
  return defineLiveCollection(COLLECTIONS.projects, {
    name: 'member',
    constraints: [where('memberIds', 'array-contains', uid)],
  });
}

/** Stores a project that a callable returned, so that it opens before the next snapshot. */
export function cacheProject(session: Session, project: Project): void {
  writeCachedListItem(session, defineProjectsQuery(session.uid), project.id, project);
}
