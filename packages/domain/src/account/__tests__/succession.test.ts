import { getProjectSuccession } from '../succession';

test('purges a project whose owner is its only member', () => {
  expect(getProjectSuccession({ ownerId: 'a', memberIds: ['a'] }, 'a')).toEqual({
    kind: 'purge',
  });
});

test('transfers an owned project to the other member who joined first', () => {
  const project = { ownerId: 'b', memberIds: ['a', 'b', 'c'] };

  expect(getProjectSuccession(project, 'b')).toEqual({
    kind: 'transfer',
    successorId: 'a',
  });
});

test('leaves a project that another member owns', () => {
  const project = { ownerId: 'a', memberIds: ['a', 'b'] };

  expect(getProjectSuccession(project, 'b')).toEqual({ kind: 'leave' });
});
