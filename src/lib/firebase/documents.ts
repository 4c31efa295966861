import type { CollectionPath, StoredDocument } from '@couplet/domain';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  type CollectionReference,
  type DocumentReference,
  type QueryConstraint,
} from 'firebase/firestore';

import type { AccountConnection } from './types';

export function getCollectionRef<Document extends StoredDocument>(
  { firebase }: AccountConnection,
  { path }: CollectionPath<Document>
): CollectionReference<Document> {
  return collection(firebase.firestore, path) as CollectionReference<Document>;
}

export function getDocumentRef<Document extends StoredDocument>(
  account: AccountConnection,
  collectionPath: CollectionPath<Document>,
  id: string
): DocumentReference<Document> {
  return doc(getCollectionRef(account, collectionPath), id);
}

/** Reads from the server, never from a cache. Resolves to `null` for a missing document. */
export async function fetchDocument<Document extends StoredDocument>(
  account: AccountConnection,
  collectionPath: CollectionPath<Document>,
  id: string
): Promise<Document | null> {
  const snapshot = await getDocFromServer(getDocumentRef(account, collectionPath, id));
  return snapshot.data() ?? null;
}

/** Reads from the server, never from a cache. */
export async function fetchDocuments<Document extends StoredDocument>(
  account: AccountConnection,
  collectionPath: CollectionPath<Document>,
  ...constraints: QueryConstraint[]
): Promise<Document[]> {
  const snapshot = await getDocsFromServer(
    query(getCollectionRef(account, collectionPath), ...constraints)
  );
  return snapshot.docs.map((document) => document.data());
}
