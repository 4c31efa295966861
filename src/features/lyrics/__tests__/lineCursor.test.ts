import { createFakeStorage } from '../../../../tests/support/createFakeStorage';
import {
  advanceLineCursor,
  MAX_COMMIT_DELAY_MS,
  MIN_DROPPED_LINE_COUNT,
  readLineCursor,
} from '../services/lineCursor';

const NOW = 1_800_000_000_000;
const OLDEST_POSSIBLE_COMMIT = NOW - MAX_COMMIT_DELAY_MS;

function readCursorAfter(updateTimes: number[]) {
  const storage = createFakeStorage();
  advanceLineCursor(storage, 'project', updateTimes);
  return readLineCursor(storage, 'project');
}

test('the cursor trails the newest line by the longest commit delay', () => {
  const oldTimes = Array(MIN_DROPPED_LINE_COUNT).fill(OLDEST_POSSIBLE_COMMIT - 1);

  expect(readCursorAfter([...oldTimes, NOW])).toBe(OLDEST_POSSIBLE_COMMIT);
});

test('the cursor stays while every line is within the commit delay', () => {
  const recentTimes = Array(MIN_DROPPED_LINE_COUNT).fill(OLDEST_POSSIBLE_COMMIT);

  expect(readCursorAfter([...recentTimes, NOW])).toBe(0);
});

test('the cursor stays when it would drop only a few lines', () => {
  const oldTimes = Array(MIN_DROPPED_LINE_COUNT - 1).fill(OLDEST_POSSIBLE_COMMIT - 1);

  expect(readCursorAfter([...oldTimes, NOW])).toBe(0);
});

test('the cursor stays in an empty song', () => {
  expect(readCursorAfter([])).toBe(0);
});
