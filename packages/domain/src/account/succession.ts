import type { Project } from '../project';

/** What deleting an account does to a project that it is a member of. */
export type ProjectSuccession =
  { kind: 'purge' } | { kind: 'transfer'; successorId: string } | { kind: 'leave' };

/** An owned project passes to its longest-standing other member, or is purged without one. */
export function getProjectSuccession(
  { ownerId, memberIds }: Pick<Project, 'ownerId' | 'memberIds'>,
  uid: string
): ProjectSuccession {
  if (ownerId !== uid) {
    return { kind: 'leave' };
  }
  const successorId = memberIds.find((memberId) => memberId !== uid);
  return successorId === undefined
    ? { kind: 'purge' }
    : { kind: 'transfer', successorId };
}
