import { COLLECTIONS } from '@couplet/domain';
import { onSnapshot } from 'firebase/firestore';

import { createOfflineSession } from '../../../../tests/support/createOfflineSession';
import { defineLiveCollection } from '../liveQueries';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  query: jest.fn(),
  onSnapshot: jest.fn(),
}));
jest.mock('@/lib/firebase/documents');

function buildChange(type: string, id: string, oldIndex: number, newIndex: number) {
  return { type, oldIndex, newIndex, doc: { data: () => ({ id }) } };
}

function subscribeToFolders() {
  const onData = jest.fn();
  defineLiveCollection(COLLECTIONS.folders('uid')).subscribe(
    createOfflineSession(),
    onData,
    jest.fn()
  );
  const onNext = (onSnapshot as jest.Mock).mock.lastCall[2];
  const sendSnapshot = (changes: unknown[], fromCache = false) =>
    onNext({ docChanges: () => changes, metadata: { fromCache } });
  return { onData, sendSnapshot };
}

const INITIAL_CHANGES = ['a', 'b', 'c'].map((id, index) =>
  buildChange('added', id, -1, index)
);

test('applies a removal and a move to the previous result', () => {
  const { onData, sendSnapshot } = subscribeToFolders();
  sendSnapshot(INITIAL_CHANGES);

  sendSnapshot([buildChange('removed', 'a', 0, -1), buildChange('modified', 'c', 1, 0)]);

  expect(onData).toHaveBeenLastCalledWith([{ id: 'c' }, { id: 'b' }]);
});

test('reports the changes of a cached snapshot only once the server confirms them', () => {
  const { onData, sendSnapshot } = subscribeToFolders();

  sendSnapshot(INITIAL_CHANGES, true);
  sendSnapshot([]);

  expect(onData.mock.calls).toEqual([[[{ id: 'a' }, { id: 'b' }, { id: 'c' }]]]);
});
