import { buildProject } from '@couplet/domain';

import { readCachedData } from '@/lib/queries';

import { createOfflineSession } from '../../../../tests/support/createOfflineSession';
import { cacheProject, defineProjectsQuery } from '../services/projectQueries';

const PROJECT = buildProject({
  projectId: 'song',
  title: 'Cached',
  owner: { id: 'owner', displayName: 'Owner' },
  createdAt: 100,
});

test.each([
  {
    description: 'stores a response that is as new as',
    updatedAt: 100,
    expectedTitle: 'Response',
  },
  {
    description: 'drops a response that is older than',
    updatedAt: 99,
    expectedTitle: 'Cached',
  },
])('cacheProject $description the cached project', ({ updatedAt, expectedTitle }) => {
  const session = createOfflineSession();
  cacheProject(session, PROJECT);

  cacheProject(session, { ...PROJECT, title: 'Response', updatedAt });

  expect(readCachedData(session, defineProjectsQuery(session.uid))).toMatchObject([
    { title: expectedTitle },
  ]);
});
