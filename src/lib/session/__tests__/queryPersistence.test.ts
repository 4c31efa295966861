import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';

import { createOfflineSession } from '../../../../tests/support/createOfflineSession';
import { createPersistOptions, persistQueriesOnBackground } from '../queryPersistence';

test('restores data that was cached just before the app entered the background', async () => {
  const session = createOfflineSession();
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  persistQueriesOnBackground(session);
  session.queryClient.setQueryData(['songs'], ['Greenhouse']);

  addEventListener.mock.lastCall?.[1]('background');

  const restartedSession = createOfflineSession([], session.uid);
  const { queryClient } = restartedSession;
  await persistQueryClientRestore({
    queryClient,
    ...createPersistOptions(restartedSession),
  });
  expect(queryClient.getQueryData(['songs'])).toEqual(['Greenhouse']);
});
