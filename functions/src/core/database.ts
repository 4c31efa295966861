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

export function setDocuments<Document extends StoredDocument>(
  transaction: Transaction,
  collection: CollectionPath<Document>,
  documents: readonly Document[]
): void {
  for (const document of documents) {
    transaction.set(getDocumentRef(collection, document.id), document);
  }
}

/** Not atomic, and safe to repeat. */
export async function deleteMatchingDocuments(queries: readonly Query[]): Promise<void> {
  const snapshots = await Promise.all(queries.map((query) => query.select().get()));
  const writer = getFirestore().bulkWriter();
  const deletions = snapshots.flatMap(({ docs }) =>
    docs.map(({ ref }) => writer.delete(ref))
  );
  await Promise.all([...deletions, writer.close()]);
}

export function runTransaction<Result>(
  update: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  return getFirestore().runTransaction(update);
}
