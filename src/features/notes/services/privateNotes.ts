import {
  COLLECTIONS,
  LIMITS,
  mergeNoteBodies,
  type PrivateNote,
  type Project,
} from '@couplet/domain';
import { delay } from 'es-toolkit';
import { runTransaction } from 'firebase/firestore';

import { assertSignedIn, getDocumentRef } from '@/lib/firebase';
import {
  defineLiveCollection,
  defineLiveDocument,
  readCachedData,
  writeCachedData,
  type LiveQuery,
} from '@/lib/queries';
import { readPendingPayloads, type Session, type SessionMutation } from '@/lib/session';

/** Keystrokes coalesce in the queue during this pause, which bounds the write rate. */
const WRITE_INTERVAL_MS = 800;

export type NoteSubject = Pick<Project, 'id' | 'title'>;

export interface NoteWrite {
  projectId: string;
  projectTitle: string;
  /** The text on screen before this change. */
  baseBody: string;
  body: string;
}

export function defineNoteQuery(
  uid: string,
  projectId: string
): LiveQuery<PrivateNote | null> {
  return defineLiveDocument(COLLECTIONS.privateNotes(uid), projectId);
}

export function defineAllNotesQuery(uid: string): LiveQuery<PrivateNote[]> {
  return defineLiveCollection(COLLECTIONS.privateNotes(uid));
}

function commitNoteWrite(session: Session, write: NoteWrite): Promise<PrivateNote> {
  const ref = getDocumentRef(
    session,
    COLLECTIONS.privateNotes(session.uid),
    write.projectId
  );
  return runTransaction(session.firebase.firestore, async (transaction) => {
    const storedNote = (await transaction.get(ref)).data();
    const note: PrivateNote = {
      id: write.projectId,
      projectTitle: write.projectTitle,
      body: mergeNoteBodies({
        baseBody: write.baseBody,
        localBody: write.body,
        storedBody: storedNote?.body ?? '',
      }),
      rev: (storedNote?.rev ?? 0) + 1,
      updatedAt: Date.now(),
    };
    transaction.set(ref, note);
    return note;
  });
}

export const savePrivateNoteMutation: SessionMutation<NoteWrite> = {
  type: 'savePrivateNote',
  getOrderingKey: ({ projectId }) => `privateNotes/${projectId}`,
  coalesce: ({ baseBody }, write) => ({ ...write, baseBody }),
  getUserText: ({ body }) => body,
  send: async (session, write) => {
    await delay(WRITE_INTERVAL_MS);
    await assertSignedIn(session);
    const note = await commitNoteWrite(session, write);
    writeCachedData(session, defineNoteQuery(session.uid, write.projectId), note);
  },
};

export function findQueuedBody(
  writes: NoteWrite[],
  projectId: string
): string | undefined {
  return writes.filter((write) => write.projectId === projectId).at(-1)?.body;
}

export function saveNoteBody(
  session: Session,
  project: NoteSubject,
  change: Pick<NoteWrite, 'baseBody' | 'body'>
): void {
  session.mutationQueue.enqueue(savePrivateNoteMutation, {
    projectId: project.id,
    projectTitle: project.title,
    ...change,
  });
}

/** Adds a paragraph to the user's note. Returns false, and saves nothing, past the limit. */
export function appendToPrivateNote(
  session: Session,
  project: NoteSubject,
  text: string
): boolean {
  const baseBody =
    findQueuedBody(readPendingPayloads(session, savePrivateNoteMutation), project.id) ??
    readCachedData(session, defineNoteQuery(session.uid, project.id))?.body ??
    '';
  const body = baseBody === '' ? text : `${baseBody}\n\n${text}`;
  if (body.length > LIMITS.longTextLength) {
    return false;
  }
  saveNoteBody(session, project, { baseBody, body });
  return true;
}
