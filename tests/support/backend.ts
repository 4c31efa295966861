import { COLLECTIONS, type Project } from '@couplet/domain';

import {
  createProject,
  createUser,
  getStoredDocument,
  type TestUser,
} from '../../dev/backend';

export * from '../../dev/backend';

export interface SharedProject {
  project: Project;
  owner: TestUser;
  cowriter: TestUser;
  /** Has a profile and is not a member. */
  stranger: TestUser;
}

export async function createSharedProject(
  fields: Partial<Project> = {}
): Promise<SharedProject> {
  const [owner, cowriter, stranger] = await Promise.all([
    createUser({ displayName: 'Odile Warren' }),
    createUser({ displayName: 'Caleb Ruiz' }),
    createUser({ displayName: 'Sunniva Teague' }),
  ]);
  const project = await createProject(owner, { ...fields, cowriters: [cowriter] });
  return { project, owner, cowriter, stranger };
}

export function reloadProject({ id }: Project): Promise<Project | undefined> {
  return getStoredDocument(COLLECTIONS.projects, id);
}
