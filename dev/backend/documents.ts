import type { CollectionPath, StoredDocument } from '@couplet/domain';

import {
  getCollectionRef,
  getDocumentRef,
  readDocument,
  readDocuments,
} from '../../functions/src/core';

// These use the Admin SDK, to which firestore.rules does not apply.

export function getStoredDocument<Document extends StoredDocument>(
  collection: CollectionPath<Document>,
  id: string
): Promise<Document | undefined> {
  return readDocument(getDocumentRef(collection, id));
}

export function listStoredDocuments<Document extends StoredDocument>(
  collection: CollectionPath<Document>
): Promise<Document[]> {
  return readDocuments(getCollectionRef(collection));
}

export async function setStoredDocument<Document extends StoredDocument>(
  collection: CollectionPath<Document>,
  document: NoInfer<Document>
): Promise<void> {
  await getDocumentRef(collection, document.id).set(document);
}

/** Replaces the top-level fields in `changes`. Rejects when the document does not exist. */
export async function updateStoredDocument<Document extends StoredDocument>(
  collection: CollectionPath<Document>,
  id: string,
  changes: Partial<NoInfer<Document>>
): Promise<void> {
  await getDocumentRef<StoredDocument>({ path: collection.path }, id).update(changes);
}

export async function deleteStoredDocument<Document extends StoredDocument>(
  collection: CollectionPath<Document>,
  id: string
): Promise<void> {
  await getDocumentRef(collection, id).delete();
}
