import { countDaysUntilPurge } from '../retention';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOW = Date.UTC(2027, 0, 10);

test.each([
  { elapsedDays: 0, expectedDayCount: 30 },
  { elapsedDays: 29.5, expectedDayCount: 1 },
  { elapsedDays: 31, expectedDayCount: 0 },
])(
  'counts $expectedDayCount days left after $elapsedDays days',
  ({ elapsedDays, expectedDayCount }) => {
    expect(countDaysUntilPurge(NOW - elapsedDays * DAY_MS, NOW)).toBe(expectedDayCount);
  }
);

test('counts at most 30 days when deletedAt is ahead of the clock', () => {
  expect(countDaysUntilPurge(NOW + 5_000, NOW)).toBe(30);
});
