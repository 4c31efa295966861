import type { CollectionPath, StoredDocument } from '@couplet/domain';
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

export function getCollectionRef<Document extends StoredDocument>(
  collection: CollectionPath<Document>
): CollectionReference<Document> {
  return getFirestore().collection(collection.path) as CollectionReference<Document>;
}

export function getDocumentRef<Document extends StoredDocument>(
  collection: CollectionPath<Document>,
  id: string
): DocumentReference<Document> {
  return getCollectionRef(collection).doc(id);
}

/** Resolves to `undefined` when the document does not exist. */
export async function readDocument<Document>(
  ref: DocumentReference<Document>,
  transaction?: Transaction
): Promise<Document | undefined> {
  const snapshot = await (transaction ? transaction.get(ref) : ref.get());
  return snapshot.data();
}

export async function readDocuments<Document>(
  query: Query<Document>,
  transaction?: Transaction
): Promise<Document[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

export function runTransaction<Result>(
  update: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  return getFirestore().runTransaction(update);
}
