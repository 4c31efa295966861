import type { CollectionPath, StoredDocument } from '@couplet/domain';
import type { QueryKey } from '@tanstack/react-query';
import { onSnapshot, query, type QueryConstraint } from 'firebase/firestore';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { getCollectionRef, getDocumentRef } from '@/lib/firebase';
import type { Session } from '@/lib/session';

/** A Firestore listener whose results are kept in the persisted query cache. */
export interface LiveQuery<Data> {
  queryKey: QueryKey;
  subscribe: (
    session: Session,
    onData: (data: Data) => void,
    onError: (error: unknown) => void
  ) => () => void;
}

/**
 * Firestore's own cache starts empty, so `fromCache` snapshots are ignored: they would
 * replace the phone's copy with nothing. Metadata changes report the server's confirmation.
 */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function defineLiveCollection<Document extends StoredDocument>(
  collection: CollectionPath<Document>,
  filter: { name: string; constraints: QueryConstraint[] } = {
    name: 'all',
    constraints: [],
  }
): LiveQuery<Document[]> {
  return {
    queryKey: QUERY_KEYS.collectionQuery(collection.path, filter.name),
    subscribe: (session, onData, onError) => {
      // Only changed documents are decoded, so the others keep their identity.
      const documents: Document[] = [];
      return onSnapshot(
        query(getCollectionRef(session, collection), ...filter.constraints),
        LISTEN_OPTIONS,
        (snapshot) => {
          for (const { type, doc, oldIndex, newIndex } of snapshot.docChanges()) {
            if (type !== 'added') documents.splice(oldIndex, 1);
            if (type !== 'removed') documents.splice(newIndex, 0, doc.data());
          }
          if (!snapshot.metadata.fromCache) {
            onData([...documents]);
          }
        },
        onError
      );
    },
  };
}

/** Its data is `null` when the document does not exist. */
export function defineLiveDocument<Document extends StoredDocument>(
  collection: CollectionPath<Document>,
  id: string
): LiveQuery<Document | null> {
  return {
    queryKey: QUERY_KEYS.document(collection.path, id),
    subscribe: (session, onData, onError) =>
      onSnapshot(
        getDocumentRef(session, collection, id),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (!snapshot.metadata.fromCache) {
            onData(snapshot.data() ?? null);
          }
        },
        onError
      ),
  };
}

export function readCachedData<Data>(
  session: Session,
  liveQuery: LiveQuery<Data>
): Data | undefined {
  return session.queryClient.getQueryData<Data>(liveQuery.queryKey);
}

export function writeCachedData<Data>(
  session: Session,
  liveQuery: LiveQuery<Data>,
  data: NoInfer<Data>
): void {
  session.queryClient.setQueryData<Data>(liveQuery.queryKey, data);
}

/** Stores an acknowledged write, so that it shows before the next snapshot. `null` removes. */
export function writeCachedListItem<Document extends StoredDocument>(
  session: Session,
  liveQuery: LiveQuery<Document[]>,
  id: string,
  document: NoInfer<Document> | null
): void {
  const otherDocuments = (readCachedData(session, liveQuery) ?? []).filter(
    (cachedDocument) => cachedDocument.id !== id
  );
  writeCachedData(
    session,
    liveQuery,
    document ? [...otherDocuments, document] : otherDocuments
  );
}
