import { sumBy } from 'es-toolkit';

import type { Session } from '@/lib/session';
import type { Mutation } from '@/lib/sync';

export function countChanges(session: Session, mutations: readonly Mutation[]): number {
  return sumBy(
    mutations,
    ({ type, payload }) =>
      session.mutationQueue.getDefinition(type).countChanges?.(payload) ?? 1
  );
}

/** Empty for a change without words, such as a move. */
export function getMutationText(session: Session, { type, payload }: Mutation): string {
  return session.mutationQueue.getDefinition(type).getUserText?.(payload) ?? '';
}
