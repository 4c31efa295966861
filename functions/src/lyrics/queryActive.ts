import type { CollectionPath, Line, Section } from '@couplet/domain';
import type { Query } from 'firebase-admin/firestore';

import { getCollectionRef } from '../core';

/** The lines or sections that are not deleted. */
export function queryActive<Document extends Line | Section>(
  collection: CollectionPath<Document>
): Query<Document> {
  return getCollectionRef(collection).where('deletedAt', '==', null);
}
