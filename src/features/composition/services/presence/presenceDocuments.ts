import { COLLECTIONS, type Presence } from '@couplet/domain';
import { deleteDoc, onSnapshot, setDoc } from 'firebase/firestore';

import { getDocumentRef, getRefusalReason } from '@/lib/firebase';
import type { Session } from '@/lib/session';

/** Removal from the project denies presence first; the song screen reports the removal. */
function reportUnexpectedError(error: unknown): void {
  if (getRefusalReason(error) !== 'accessDenied') {
    console.warn('Presence request failed', error);
  }
}

export function writeOwnPresence(
  session: Session,
  projectId: string,
  fields: Omit<Presence, 'id'>
): Promise<void> {
  const reference = getDocumentRef(session, COLLECTIONS.presence(projectId), session.uid);
  return setDoc(reference, { id: session.uid, ...fields }).catch(reportUnexpectedError);
}

export function deleteOwnPresence(session: Session, projectId: string): void {
  const reference = getDocumentRef(session, COLLECTIONS.presence(projectId), session.uid);
  deleteDoc(reference).catch(reportUnexpectedError);
}

interface PresenceListener {
  /** The first snapshot may be hours old, so it only marks the start of listening. */
  onSubscribed: () => void;
  onChange: (presence: Presence | null) => void;
}

export function subscribeToPresence(
  session: Session,
  projectId: string,
  writerId: string,
  { onSubscribed, onChange }: PresenceListener
): () => void {
  let previousWriteId: string | null = null;
  return onSnapshot(
    getDocumentRef(session, COLLECTIONS.presence(projectId), writerId),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      const presence = snapshot.data() ?? null;
      const writeId = presence ? `${presence.subscriptionId}/${presence.writeCount}` : '';
      if (previousWriteId === null) {
        onSubscribed();
      } else if (writeId !== previousWriteId) {
        onChange(presence);
      }
      previousWriteId = writeId;
    },
    reportUnexpectedError
  );
}
