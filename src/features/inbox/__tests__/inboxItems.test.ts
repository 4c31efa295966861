import { buildProject, type Project } from '@couplet/domain';

import { buildInboxItems } from '../services/inboxItems';

function buildProjectWith(fields: Partial<Project>): Project {
  const owner = { id: 'owner', displayName: 'Owner' };
  return {
    ...buildProject({ projectId: 'project', title: 'Tin Roof', owner, createdAt: 0 }),
    ...fields,
  };
}

test('lists a split that waits for the user', () => {
  const project = buildProjectWith({ pendingApproverIds: ['user'] });

  expect(buildInboxItems('user', [], [project])).toMatchObject([
    { kind: 'split', project },
  ]);
});

test('leaves out a split that waits only for others', () => {
  const project = buildProjectWith({ pendingApproverIds: ['other'] });

  expect(buildInboxItems('user', [], [project])).toEqual([]);
});

test('leaves out the split of a deleted project', () => {
  const project = buildProjectWith({ pendingApproverIds: ['user'], deletedAt: 1 });

  expect(buildInboxItems('user', [], [project])).toEqual([]);
});
