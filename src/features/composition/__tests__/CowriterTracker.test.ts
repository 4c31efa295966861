import type { Presence } from '@couplet/domain';

import {
  CowriterTracker,
  OFFLINE_STATE,
  PRESENCE_TIMEOUT_MS,
  TYPING_TIMEOUT_MS,
} from '../services/presence/CowriterTracker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTracker() {
  let state = OFFLINE_STATE;
  const tracker = new CowriterTracker((nextState) => (state = nextState));
  return { tracker, getState: () => state };
}

function buildPresence(lineId: string, text: string | null): Presence {
  return {
    id: 'writer-a',
    subscriptionId: 'subscription-1',
    writeCount: 1,
    cursor: { lineId, offset: 0 },
    draftLine:
      text === null
        ? null
        : { id: lineId, sectionId: 'section-1', position: 'a0', text, baseRev: 1 },
  };
}

test('reports typing until the draft stops changing', () => {
  const { tracker, getState } = createTracker();
  tracker.receive(buildPresence('line-1', 'low'));
  expect(getState().status).toBe('typing');

  jest.advanceTimersByTime(TYPING_TIMEOUT_MS - 1);
  tracker.receive(buildPresence('line-1', 'low'));
  jest.advanceTimersByTime(1);

  expect(getState().status).toBe('online');
});

test('retains the draft of a line that the co-writer has left', () => {
  const { tracker, getState } = createTracker();

  tracker.receive(buildPresence('line-1', 'low'));
  tracker.receive(buildPresence('line-2', 'tide'));

  expect(getState().drafts).toMatchObject([
    { text: 'low', isLatest: false },
    { text: 'tide', isLatest: true },
  ]);
});

test('drops a draft that the co-writer withdraws on the same line', () => {
  const { tracker, getState } = createTracker();

  tracker.receive(buildPresence('line-1', 'low'));
  tracker.receive(buildPresence('line-1', null));

  expect(getState().drafts).toEqual([]);
});

test('drops a retained draft whose commit never arrives', () => {
  const { tracker, getState } = createTracker();
  tracker.receive(buildPresence('line-1', 'low'));

  for (let index = 0; index < 2; index += 1) {
    jest.advanceTimersByTime(PRESENCE_TIMEOUT_MS - 1);
    tracker.receive(buildPresence('line-2', null));
  }

  expect(getState()).toMatchObject({ status: 'online', drafts: [] });
});

test('keeps the draft but not the cursor of a co-writer who closes the song', () => {
  const { tracker, getState } = createTracker();

  tracker.receive(buildPresence('line-1', 'low'));
  tracker.receive(null);

  expect(getState()).toMatchObject({
    status: 'offline',
    cursor: null,
    drafts: [{ text: 'low' }],
  });
});

test('expires a co-writer whose heartbeat lapses', () => {
  const { tracker, getState } = createTracker();
  tracker.receive(buildPresence('line-1', 'low'));

  jest.advanceTimersByTime(PRESENCE_TIMEOUT_MS);

  expect(getState()).toEqual(OFFLINE_STATE);
});
