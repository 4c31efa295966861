import {
  applyTranslationChange,
  COLLECTIONS,
  getTranslationId,
  type Translation,
  type TranslationChange,
} from '@couplet/domain';
import { runTransaction, where } from 'firebase/firestore';

import { assertSignedIn, getDocumentRef } from '@/lib/firebase';
import {
  defineLiveCollection,
  readCachedData,
  writeCachedListItem,
  type LiveQuery,
} from '@/lib/queries';
import { readPendingPayloads, type Session, type SessionMutation } from '@/lib/session';

export function defineTranslationsQuery(
  uid: string,
  projectId: string
): LiveQuery<Translation[]> {
  return defineLiveCollection(COLLECTIONS.translations(uid), {
    name: `project/${projectId}`,
    constraints: [where('projectId', '==', projectId)],
  });
}

function commitChange(session: Session, change: TranslationChange): Promise<Translation> {
  const ref = getDocumentRef(
    session,
    COLLECTIONS.translations(session.uid),
    getTranslationId(change)
  );
  return runTransaction(session.firebase.firestore, async (transaction) => {
    const translation = applyTranslationChange(
      (await transaction.get(ref)).data(),
      change
    );
    transaction.set(ref, translation);
    return translation;
  });
}

export const changeTranslationMutation: SessionMutation<TranslationChange> = {
  type: 'changeTranslation',
  getOrderingKey: (change) => `translations/${getTranslationId(change)}`,
  coalesce: (waiting, change) =>
    waiting.type === 'edit' && change.type === 'edit' && waiting.lineId === change.lineId
      ? change
      : null,
  getUserText: (change) => (change.type === 'edit' ? change.line.text : ''),
  send: async (session, change) => {
    await assertSignedIn(session);
    const translation = await commitChange(session, change);
    const query = defineTranslationsQuery(session.uid, change.projectId);
    writeCachedListItem(session, query, translation.id, translation);
  },
};

export function overlayChanges(
  projectId: string,
  stored: readonly Translation[],
  changes: readonly TranslationChange[]
): Translation[] {
  const translationByLanguage = new Map(
    stored.map((translation) => [translation.language, translation])
  );
  for (const change of changes.filter((queued) => queued.projectId === projectId)) {
    const translation = translationByLanguage.get(change.language);
    translationByLanguage.set(
      change.language,
      applyTranslationChange(translation, change)
    );
  }
  return [...translationByLanguage.values()];
}

/** The phone's copy with queued changes applied. */
export function readTranslations(session: Session, projectId: string): Translation[] {
  return overlayChanges(
    projectId,
    readCachedData(session, defineTranslationsQuery(session.uid, projectId)) ?? [],
    readPendingPayloads(session, changeTranslationMutation)
  );
}
