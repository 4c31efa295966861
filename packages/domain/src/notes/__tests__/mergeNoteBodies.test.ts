import { mergeNoteBodies } from '../mergeNoteBodies';

test('returns the local body when the stored body is unchanged', () => {
  const bodies = {
    baseBody: 'capo 2\nslower',
    localBody: 'capo 3',
    storedBody: 'capo 2\nslower',
  };

  expect(mergeNoteBodies(bodies)).toBe('capo 3');
});

test('appends the lines that another device added', () => {
  const bodies = {
    baseBody: 'capo 2',
    localBody: 'capo 2\nslower',
    storedBody: 'capo 2\nno drums',
  };

  expect(mergeNoteBodies(bodies)).toBe('capo 2\nslower\n\nno drums');
});

test('keeps both wordings of a line that both devices changed', () => {
  const bodies = { baseBody: 'capo 2', localBody: 'capo 3', storedBody: 'capo 4' };

  expect(mergeNoteBodies(bodies)).toBe('capo 3\n\ncapo 4');
});

test('keeps remote text when the local edit cleared the note', () => {
  const bodies = { baseBody: 'capo 2', localBody: '', storedBody: 'capo 2\nno drums' };

  expect(mergeNoteBodies(bodies)).toBe('no drums');
});

test('returns the same body when a merged write is sent again', () => {
  const write = { baseBody: 'capo 2', localBody: 'capo 3' };
  const mergedBody = mergeNoteBodies({ ...write, storedBody: 'capo 4' });

  expect(mergeNoteBodies({ ...write, storedBody: mergedBody })).toBe(mergedBody);
});
