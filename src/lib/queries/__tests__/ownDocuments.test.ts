import { COLLECTIONS } from '@couplet/domain';

import { createOfflineSession } from '../../../../tests/support/createOfflineSession';
import { defineLiveCollection, writeCachedData } from '../liveQueries';
import {
  defineOwnCollection,
  deleteOwnDocument,
  readOwnDocuments,
  saveOwnDocument,
} from '../ownDocuments';

const entryCollection = defineOwnCollection({
  mutationType: 'writeEntry',
  getCollection: COLLECTIONS.catalogEntries,
});

function createSessionWithStoredEntry() {
  const session = createOfflineSession([entryCollection.mutation]);
  const liveQuery = defineLiveCollection(COLLECTIONS.catalogEntries(session.uid));
  writeCachedData(session, liveQuery, [{ id: 'song', folderId: 'stored' }]);
  return session;
}

test('shows a queued write over the stored document', () => {
  const session = createSessionWithStoredEntry();

  saveOwnDocument(session, entryCollection, { id: 'song', folderId: 'queued' });

  expect(readOwnDocuments(session, entryCollection)).toEqual([
    { id: 'song', folderId: 'queued' },
  ]);
});

test('hides a document whose deletion is queued', () => {
  const session = createSessionWithStoredEntry();

  deleteOwnDocument(session, entryCollection, 'song');

  expect(readOwnDocuments(session, entryCollection)).toEqual([]);
});

test('shows a queued write after a restart', () => {
  const session = createOfflineSession([entryCollection.mutation]);
  saveOwnDocument(session, entryCollection, { id: 'song', folderId: 'queued' });

  const restartedSession = createOfflineSession([entryCollection.mutation], session.uid);

  expect(readOwnDocuments(restartedSession, entryCollection)).toHaveLength(1);
});

test('shows a second account nothing of the first', () => {
  saveOwnDocument(createSessionWithStoredEntry(), entryCollection, {
    id: 'song',
    folderId: 'queued',
  });

  const secondSession = createOfflineSession([entryCollection.mutation]);

  expect(readOwnDocuments(secondSession, entryCollection)).toEqual([]);
});
