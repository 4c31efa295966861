import { range } from 'es-toolkit';

import {
  divideSharesEvenly,
  formatShare,
  parseShareBasisPoints,
  sumShares,
  TOTAL_BASIS_POINTS,
} from '../shares';

describe('parseShareBasisPoints', () => {
  test.each([
    ['33.33', 3333],
    ['33,33', 3333],
    ['33.33%', 3333],
    ['33,3 %', 3330],
    [' 50 ', 5000],
    ['50.', 5000],
    ['.5', 50],
    ['0.01', 1],
    ['100', 10_000],
    ['３３．３３％', 3333],
    ['٣٣٫٣٣', 3333],
  ])('parses %j as %i', (text, expectedBasisPoints) => {
    expect(parseShareBasisPoints(text)).toBe(expectedBasisPoints);
  });

  test.each([
    '',
    '.',
    '%',
    '0',
    '0.00',
    '-5',
    '100.01',
    '33.333',
    '1e1',
    '5 0',
    '1,000',
    '1.2.3',
    'half',
  ])('rejects %j', (text) => {
    expect(parseShareBasisPoints(text)).toBeNull();
  });

  test('reads back every share that formatShare writes', () => {
    const shares = range(1, TOTAL_BASIS_POINTS + 1);

    expect(shares.map(formatShare).map(parseShareBasisPoints)).toEqual(shares);
  });
});

describe('divideSharesEvenly', () => {
  test('gives the remainder to the first member', () => {
    expect(divideSharesEvenly(['a', 'b', 'c'])).toEqual({ a: 3334, b: 3333, c: 3333 });
  });

  test.each(range(1, 11))('totals 100 percent for %i members', (memberCount) => {
    const memberIds = range(memberCount).map(String);

    expect(sumShares(divideSharesEvenly(memberIds))).toBe(TOTAL_BASIS_POINTS);
  });
});
