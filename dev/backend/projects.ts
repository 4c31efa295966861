import { randomUUID } from 'node:crypto';

import {
  buildMembershipAfterJoin,
  COLLECTIONS,
  createProjectCallable,
  type Profile,
  type Project,
} from '@couplet/domain';

import { callAs } from './callAs';
import { setStoredDocument } from './documents';

interface CreateProjectOptions extends Partial<Project> {
  cowriters?: readonly Profile[];
}

/** Stores the member document, and returns `project` with the co-writer added. */
async function addCowriter(project: Project, cowriter: Profile): Promise<Project> {
  await setStoredDocument(COLLECTIONS.members(project.id), {
    id: cowriter.id,
    role: 'cowriter',
    joinedAt: Date.now(),
  });
  return { ...project, ...buildMembershipAfterJoin(project, cowriter) };
}

/** Calls `createProject`, then stores the co-writers and other fields without invitations. */
export async function createProject(
  owner: Profile,
  {
    id = randomUUID(),
    title = 'Test Song',
    cowriters = [],
    ...fields
  }: CreateProjectOptions = {}
): Promise<Project> {
  let project = await callAs(owner, createProjectCallable, { projectId: id, title });
  for (const cowriter of cowriters) {
    project = await addCowriter(project, cowriter);
  }
  project = { ...project, ...fields };
  await setStoredDocument(COLLECTIONS.projects, project);
  return project;
}
