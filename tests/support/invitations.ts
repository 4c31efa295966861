import {
  COLLECTIONS,
  inviteByHandleCallable,
  type Invitation,
  type Profile,
  type Project,
} from '@couplet/domain';
import { range } from 'es-toolkit';

import {
  callAs,
  createProject,
  createUser,
  setStoredDocument,
  type TestUser,
} from './backend';

export function inviteUser(project: Project, recipient: Profile): Promise<Invitation> {
  return callAs({ id: project.ownerId }, inviteByHandleCallable, {
    projectId: project.id,
    handle: recipient.handle,
  });
}

export async function blockUser(
  blocker: Profile,
  { id, displayName }: Profile
): Promise<void> {
  await setStoredDocument(COLLECTIONS.blockedProfiles(blocker.id), {
    id,
    displayName,
    createdAt: Date.now(),
  });
}

export async function createProjectWithMembers(
  memberCount: number
): Promise<{ project: Project; owner: TestUser }> {
  const owner = await createUser();
  const cowriters = await Promise.all(range(memberCount - 1).map(() => createUser()));
  return { project: await createProject(owner, { cowriters }), owner };
}
