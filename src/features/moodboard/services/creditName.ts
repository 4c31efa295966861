import { getFirstName, type Project } from '@couplet/domain';

import { getWriter } from '@/features/project';

/** A writer's first name, or all of "Former member". */
export function getCreditName(project: Project, uid: string): string {
  const { displayName } = getWriter(project, uid);
  return uid in project.participants ? getFirstName(displayName) : displayName;
}
