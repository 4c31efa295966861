import type { CollectionPath, StoredDocument } from '@couplet/domain';
import { deleteDoc, setDoc } from 'firebase/firestore';
import { useMemo } from 'react';

import { assertSignedIn, getDocumentRef } from '@/lib/firebase';
import {
  readPendingPayloads,
  usePendingPayloads,
  useSession,
  type Session,
  type SessionMutation,
} from '@/lib/session';

import { defineLiveCollection, readCachedData, writeCachedListItem } from './liveQueries';
import { overlayQueuedWrites, type Loadable } from './loadable';
import { useLiveQuery } from './useLiveQuery';

/** The target state of one document. `null` deletes it. */
interface DocumentWrite<Document> {
  id: string;
  document: Document | null;
}

/** A collection under `users/{uid}` that its owner writes directly, offline too. */
export interface OwnCollection<Document extends StoredDocument> {
  getCollection: (uid: string) => CollectionPath<Document>;
  /** Register it in the shell's `MUTATION_DEFINITIONS`. */
  mutation: SessionMutation<DocumentWrite<Document>>;
}

interface OwnCollectionOptions<Document extends StoredDocument> {
  mutationType: string;
  getCollection: (uid: string) => CollectionPath<Document>;
  getUserText?: (document: Document) => string;
}

export function defineOwnCollection<Document extends StoredDocument>({
  mutationType,
  getCollection,
  getUserText,
}: OwnCollectionOptions<Document>): OwnCollection<Document> {
  return {
    getCollection,
    mutation: {
      type: mutationType,
      getOrderingKey: ({ id }) => `${mutationType}/${id}`,
      coalesce: (_waitingWrite, write) => write,
      getUserText: ({ document }) => (document && getUserText?.(document)) ?? '',
      send: async (session, { id, document }) => {
        await assertSignedIn(session);
        const collection = getCollection(session.uid);
        const ref = getDocumentRef(session, collection, id);
        await (document ? setDoc(ref, document) : deleteDoc(ref));
        writeCachedListItem(session, defineLiveCollection(collection), id, document);
      },
    },
  };
}

export function saveOwnDocument<Document extends StoredDocument>(
  session: Session,
  { mutation }: OwnCollection<Document>,
  document: NoInfer<Document>
): void {
  session.mutationQueue.enqueue(mutation, { id: document.id, document });
}

export function deleteOwnDocument<Document extends StoredDocument>(
  session: Session,
  { mutation }: OwnCollection<Document>,
  id: string
): void {
  session.mutationQueue.enqueue(mutation, { id, document: null });
}

function overlayWrites<Document extends StoredDocument>(
  storedDocuments: Document[],
  writes: DocumentWrite<Document>[]
): Document[] {
  const documentById = new Map<string, Document | null>(
    storedDocuments.map((document) => [document.id, document])
  );
  writes.forEach(({ id, document }) => documentById.set(id, document));
  return [...documentById.values()].filter((document) => document !== null);
}

/** The phone's copy with queued writes applied, in no particular order. */
export function readOwnDocuments<Document extends StoredDocument>(
  session: Session,
  { getCollection, mutation }: OwnCollection<Document>
): Document[] {
  return overlayWrites(
    readCachedData(session, defineLiveCollection(getCollection(session.uid))) ?? [],
    readPendingPayloads(session, mutation)
  );
}

/** Like `readOwnDocuments`, and live. Offline with no copy, it holds the queued writes alone. */
export function useOwnDocuments<Document extends StoredDocument>({
  getCollection,
  mutation,
}: OwnCollection<Document>): Loadable<Document[]> {
  const stored = useLiveQuery(defineLiveCollection(getCollection(useSession().uid)));
  const writes = usePendingPayloads(mutation);
  return useMemo(
    () =>
      overlayQueuedWrites(stored, writes.length, (documents) =>
        overlayWrites(documents, writes)
      ),
    [stored, writes]
  );
}
