import {
  leaveProjectCallable,
  removeMemberCallable,
  transferOwnershipCallable,
} from '@couplet/domain';

import { flushLyrics } from '@/features/lyrics';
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

/** Sends the user's unsynced lines first, while the server still accepts them. */
export async function leaveProject(session: Session, projectId: string): Promise<void> {
  await flushLyrics(session, projectId);
  await callFunction(session, leaveProjectCallable, { projectId });
}
