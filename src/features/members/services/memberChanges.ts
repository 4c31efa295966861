import {
  leaveProjectCallable,
  removeMemberCallable,
  transferOwnershipCallable,
} from '@couplet/domain';

import { cacheProject } from '@/features/project';
import { callFunction } from '@/lib/firebase';
import type { Session } from '@/lib/session';

export async function removeMember(
  session: Session,
  projectId: string,
  memberId: string
): Promise<void> {
  const request = { projectId, memberId };
  cacheProject(session, await callFunction(session, removeMemberCallable, request));
}

export async function transferOwnership(
  session: Session,
  projectId: string,
  memberId: string
): Promise<void> {
  const request = { projectId, memberId };
  cacheProject(session, await callFunction(session, transferOwnershipCallable, request));
}

export async function leaveProject(session: Session, projectId: string): Promise<void> {
  await callFunction(session, leaveProjectCallable, { projectId });
}
