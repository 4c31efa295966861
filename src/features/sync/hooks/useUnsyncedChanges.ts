import { useStore } from 'zustand';

import { useUnresolvedLyrics } from '@/features/lyrics';
import { useSession } from '@/lib/session';

import {
  countChanges,
  describePendingMutation,
  describeRefusedMutation,
  describeUnresolvedLyrics,
  type UnsyncedChange,
} from '../services/unsyncedChanges';

function filterByProject<Change extends { orderingKey: string }>(
  changes: Change[],
  projectId: string | undefined
): Change[] {
  return changes.filter(
    ({ orderingKey }) => projectId === undefined || orderingKey === projectId
  );
}

/** Each hook of this file covers the whole account when `projectId` is omitted. */
export function usePendingChangeCount(projectId?: string): number {
  const session = useSession();
  return useStore(session.mutationQueue.store, ({ pendingMutations }) =>
    countChanges(session, filterByProject(pendingMutations, projectId))
  );
}

/** The changes that the server did not accept. They stay until the user decides. */
export function useRejectedChanges(projectId?: string): UnsyncedChange[] {
  const session = useSession();
  const refusedMutations = useStore(
    session.mutationQueue.store,
    (state) => state.refusedMutations
  );
  const unresolvedLyrics = useUnresolvedLyrics();
  return filterByProject(
    [
      ...unresolvedLyrics.map((lyrics) => describeUnresolvedLyrics(session, lyrics)),
      ...refusedMutations.map((mutation) => describeRefusedMutation(session, mutation)),
    ],
    projectId
  );
}

export function useRefusedChangeCount(): number {
  return useRejectedChanges().filter(({ status }) => status === 'refused').length;
}

/** The queued changes that hold the user's words. It re-renders on every queued edit. */
export function usePendingTextChanges(projectId?: string): UnsyncedChange[] {
  const session = useSession();
  const pendingMutations = useStore(
    session.mutationQueue.store,
    (state) => state.pendingMutations
  );
  return filterByProject(pendingMutations, projectId)
    .map((mutation) => describePendingMutation(session, mutation))
    .filter(({ text }) => text !== '');
}
