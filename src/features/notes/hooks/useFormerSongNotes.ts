import type { PrivateNote } from '@couplet/domain';

import { useProjects } from '@/features/project';
import { mapLoadable, useLiveQuery, type Loadable } from '@/lib/queries';
import { usePendingPayloads, useSession } from '@/lib/session';

import {
  defineAllNotesQuery,
  findQueuedBody,
  savePrivateNoteMutation,
} from '../services/privateNotes';

/** The user's notes on songs that they have left or that were deleted, newest first. */
export function useFormerSongNotes(): Loadable<PrivateNote[]> {
  const notes = useLiveQuery(defineAllNotesQuery(useSession().uid));
  const writes = usePendingPayloads(savePrivateNoteMutation);
  const projects = useProjects();
  if (projects.status !== 'ready') {
    return projects;
  }
  const activeProjectIds = new Set(
    projects.data.filter(({ deletedAt }) => deletedAt === null).map(({ id }) => id)
  );
  return mapLoadable(notes, (allNotes) =>
    allNotes
      .map((note) => ({ ...note, body: findQueuedBody(writes, note.id) ?? note.body }))
      .filter(({ id, body }) => !activeProjectIds.has(id) && body.trim() !== '')
      .sort((first, second) => second.updatedAt - first.updatedAt)
  );
}
