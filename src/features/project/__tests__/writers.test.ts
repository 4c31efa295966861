import { getWriter } from '../services/writers';

const PROJECT = {
  participants: { odile: { displayName: 'Odile Warren', colorIndex: 0 } },
};

test('shortens a participant to their first name', () => {
  expect(getWriter(PROJECT, 'odile').firstName).toBe('Odile');
});

test('does not shorten "Former member"', () => {
  expect(getWriter(PROJECT, 'deleted').firstName).toBe('Former member');
});
