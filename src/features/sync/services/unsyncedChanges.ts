import { sumBy } from 'es-toolkit';

import { discardUnresolvedLyrics, type UnresolvedLyrics } from '@/features/lyrics';
import { i18n } from '@/lib/i18n';
import type { Session } from '@/lib/session';
import type { Mutation, RefusedMutation } from '@/lib/sync';

/** A write that is only on this phone, in the form that the user reads. */
export interface UnsyncedChange {
  id: string;
  status: 'pending' | 'refused' | 'conflict';
  /** The project's id, when the change belongs to a project. */
  orderingKey: string;
  /** Empty for a change without words, such as a move. */
  text: string;
  explanation?: string;
  discard?: () => void;
}

export function countChanges(session: Session, mutations: readonly Mutation[]): number {
  return sumBy(
    mutations,
    ({ type, payload }) =>
      session.mutationQueue.getDefinition(type).countChanges?.(payload) ?? 1
  );
}

export function describePendingMutation(
  session: Session,
  { sequence, type, orderingKey, payload }: Mutation
): UnsyncedChange {
  return {
    id: `mutation/${sequence}`,
    status: 'pending',
    orderingKey,
    text: session.mutationQueue.getDefinition(type).getUserText?.(payload) ?? '',
  };
}

export function describeRefusedMutation(
  session: Session,
  mutation: RefusedMutation
): UnsyncedChange {
  return {
    ...describePendingMutation(session, mutation),
    status: 'refused',
    explanation: i18n.t(mutation.reason, { ns: 'errors' }),
    discard: () => session.mutationQueue.dismissRefused(mutation.sequence),
  };
}

export function describeUnresolvedLyrics(
  session: Session,
  { projectId, text, isRefused }: UnresolvedLyrics
): UnsyncedChange {
  const status = isRefused ? 'refused' : 'conflict';
  return {
    id: `lyrics/${projectId}`,
    status,
    orderingKey: projectId,
    text,
    explanation: i18n.t(`change.${status}Hint`, { ns: 'sync' }),
    discard: () => discardUnresolvedLyrics(session, projectId),
  };
}
