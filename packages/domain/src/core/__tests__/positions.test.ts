import {
  assignPositions,
  comparePositions,
  generatePositionAt,
  positionSchema,
} from '..';

function toSiblings(positions: string[]) {
  return positions.map((position) => ({ id: position, position }));
}

test.each<[string, (length: number) => number]>([
  ['at the end', (length) => length],
  ['at the start', () => 0],
  ['before the last item', (length) => Math.max(length - 1, 0)],
  ['after the first item', (length) => Math.min(length, 1)],
  ['in the middle', (length) => Math.floor(length / 2)],
])('keeps 2,000 inserts %s ordered and valid', (_name, getIndex) => {
  const siblings = toSiblings([]);
  for (let count = 0; count < 2_000; count += 1) {
    const index = getIndex(count);
    const position = generatePositionAt(siblings, index);
    siblings.splice(index, 0, { id: position, position });
  }

  const positions = siblings.map(({ position }) => position);
  expect([...new Set(positions)].sort()).toEqual(positions);
  expect(positions.filter((position) => !positionSchema.isValidSync(position))).toEqual(
    []
  );
});

test.each([
  ['a0', 'a01'],
  ['a0V', 'a0W'],
  ['a0zzz', 'a1'],
  [`a0${'1'.repeat(300)}`, 'a5'],
])('fits a position between the adjacent keys of case %#', (lower, upper) => {
  const position = generatePositionAt(toSiblings([lower, upper]), 1);

  expect(lower < position && position < upper).toBe(true);
});

test('inserts after neighbours that have equal positions', () => {
  const position = generatePositionAt(toSiblings(['a1', 'a1', 'a2']), 1);

  expect('a1' < position && position < 'a2').toBe(true);
});

test('does not interleave two runs that were inserted at the same index', () => {
  const siblings = toSiblings(['a0', 'a1']);
  const items = ['x', 'y'].flatMap((id) =>
    assignPositions([{ id }, { id }, { id }], siblings, 1)
  );

  const order = items.sort(comparePositions).map(({ id }) => id);

  expect(['xxxyyy', 'yyyxxx']).toContain(order.join(''));
});

test.each(['', '0', 'z', 'zzz', 'a00', 'a0/', 'a0 ', `a0${'1'.repeat(999)}`])(
  'refuses the malformed position of case %#',
  (position) => expect(positionSchema.isValidSync(position)).toBe(false)
);
