import { LIMITS, type PrivateNote } from '@couplet/domain';
import { useState } from 'react';

import { getLoadedData, useLiveQuery } from '@/lib/queries';
import { usePendingPayloads, useSession } from '@/lib/session';

import {
  defineNoteQuery,
  findQueuedBody,
  saveNoteBody,
  savePrivateNoteMutation,
  type NoteSubject,
} from '../services/privateNotes';

type NoteSaveStatus = 'saved' | 'queued' | 'tooLong';

export interface PrivateNoteEditor {
  body: string;
  status: NoteSaveStatus;
  setBody: (body: string) => void;
}

/** Text past the limit, which the rules would refuse. It stays on the phone until shortened. */
interface OverlongDraft {
  baseBody: string;
  body: string;
}

/** An acknowledgement can overtake the listener, whose older snapshot must not show. */
function useNewestNote(note: PrivateNote | null | undefined): PrivateNote | undefined {
  const [newestNote, setNewestNote] = useState<PrivateNote>();
  if (note && note.rev > (newestNote?.rev ?? 0)) {
    setNewestNote(note);
    return note;
  }
  return newestNote;
}

/** Typing is safe before the note has loaded: the write merges with what is stored. */
export function usePrivateNote(project: NoteSubject): PrivateNoteEditor {
  const session = useSession();
  const draftKey = `privateNotes/overlong/${project.id}`;
  const [draft, setDraft] = useState(() => session.storage.read<OverlongDraft>(draftKey));
  const storedNote = useNewestNote(
    getLoadedData(useLiveQuery(defineNoteQuery(session.uid, project.id)))
  );
  const queuedBody = findQueuedBody(
    usePendingPayloads(savePrivateNoteMutation),
    project.id
  );
  const savedBody = queuedBody ?? storedNote?.body ?? '';

  const setBody = (body: string): void => {
    const change = { baseBody: draft?.baseBody ?? savedBody, body };
    if (body.length > LIMITS.longTextLength) {
      session.storage.write(draftKey, change);
      setDraft(change);
    } else {
      saveNoteBody(session, project, change);
      session.storage.remove(draftKey);
      setDraft(undefined);
    }
  };

  if (draft) {
    return { body: draft.body, status: 'tooLong', setBody };
  }
  return {
    body: savedBody,
    status: queuedBody === undefined ? 'saved' : 'queued',
    setBody,
  };
}
