import type { RequestFailure } from '@/lib/firebase';

import { createFakeStorage } from '../../../../tests/support/createFakeStorage';
import { MutationQueue, type MutationDefinition } from '..';

interface Payload {
  key: string;
  text: string;
}

const UNREACHABLE: RequestFailure = { kind: 'unreachable' };

function createQueue(
  overrides: Partial<MutationDefinition<null, Payload>> = {},
  storage = createFakeStorage()
) {
  const send = jest.fn(async (_payload: Payload) => {});
  const definition: MutationDefinition<null, Payload> = {
    type: 'write',
    getOrderingKey: ({ key }) => key,
    send: (_context, payload) => send(payload),
    ...overrides,
  };
  const queue = new MutationQueue<null>({
    storage,
    definitions: [definition],
    getContext: () => null,
    classifyError: (error) => error as RequestFailure,
  });
  return {
    queue,
    storage,
    send,
    enqueue: (text: string, key = 'song') => queue.enqueue(definition, { key, text }),
    upsert: (text: string) => queue.upsert(definition, { key: 'song', text }, 700),
    listSentTexts: () => send.mock.calls.map(([payload]) => payload.text),
  };
}

const createPendingPromise = () => new Promise<void>(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('replays stored mutations in order after a restart', async () => {
  const before = createQueue();
  const texts = Array.from({ length: 12 }, (_, index) => `text ${index}`);
  texts.forEach((text) => before.enqueue(text));

  const after = createQueue({}, before.storage);
  after.queue.resume();
  await after.queue.flush('song');

  expect(after.listSentTexts()).toEqual(texts);
});

test('holds back only the mutations with the ordering key of an open request', () => {
  const { queue, send, enqueue, listSentTexts } = createQueue();
  send.mockImplementation(createPendingPromise);
  queue.resume();

  enqueue('first');
  enqueue('second');
  enqueue('other', 'otherSong');

  expect(listSentTexts()).toEqual(['first', 'other']);
});

test('keeps retrying an unanswered request, at most 10 seconds apart', async () => {
  const { queue, send, enqueue } = createQueue();
  send.mockRejectedValue(UNREACHABLE);
  queue.resume();
  enqueue('first');
  await jest.advanceTimersByTimeAsync(600_000);
  send.mockClear();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(send).toHaveBeenCalledTimes(3);
});

test('reports an unreachable backend until a request is answered', async () => {
  const { queue, send, enqueue } = createQueue();
  send.mockRejectedValueOnce(UNREACHABLE);
  queue.resume();

  enqueue('first');
  await jest.advanceTimersByTimeAsync(0);
  expect(queue.store.getState().isBackendUnreachable).toBe(true);

  await jest.advanceTimersByTimeAsync(500);
  expect(queue.store.getState().isBackendUnreachable).toBe(false);
});

test('keeps a refused mutation across a restart and goes on with the next', async () => {
  const { queue, send, storage, enqueue, listSentTexts } = createQueue();
  send.mockRejectedValueOnce({ kind: 'refused', reason: 'notMember' });
  enqueue('refused');
  enqueue('next');

  queue.resume();
  await queue.flush('song');

  expect(listSentTexts()).toEqual(['refused', 'next']);
  expect(createQueue({}, storage).queue.store.getState().refusedMutations).toMatchObject([
    { payload: { text: 'refused' }, reason: 'notMember' },
  ]);
});

test('retries a request that was refused for an expired token', async () => {
  const { queue, send, enqueue, listSentTexts } = createQueue();
  send.mockRejectedValueOnce({ kind: 'refused', reason: 'unauthenticated' });
  queue.resume();

  enqueue('first');
  await jest.advanceTimersByTimeAsync(500);

  expect(listSentTexts()).toEqual(['first', 'first']);
});

test('coalesces with a waiting mutation but not with one that is being sent', async () => {
  const { queue, enqueue, listSentTexts } = createQueue({
    coalesce: (_waiting, payload) => payload,
  });
  queue.resume();

  ['a', 'ab', 'abc'].forEach((text) => enqueue(text));
  await queue.flush('song');

  expect(listSentTexts()).toEqual(['a', 'abc']);
});

test('does not coalesce with a mutation that was sent before a restart', async () => {
  const overrides = { coalesce: (_waiting: Payload, payload: Payload) => payload };
  const before = createQueue(overrides);
  before.send.mockImplementation(createPendingPromise);
  before.queue.resume();
  before.enqueue('a');

  const after = createQueue(overrides, before.storage);
  ['ab', 'abc'].forEach((text) => after.enqueue(text));
  after.queue.resume();
  await after.queue.flush('song');

  expect(after.listSentTexts()).toEqual(['a', 'abc']);
});

test('rejects a flush while paused', async () => {
  const { queue, enqueue } = createQueue();
  enqueue('first');

  await expect(queue.flush('song')).rejects.toThrow('paused');
});

describe('upsert', () => {
  test('sends the latest payload when the delay of the first one ends', async () => {
    const { queue, upsert, listSentTexts } = createQueue();
    queue.resume();

    upsert('a');
    await jest.advanceTimersByTimeAsync(600);
    upsert('ab');
    await jest.advanceTimersByTimeAsync(100);

    expect(listSentTexts()).toEqual(['ab']);
  });

  test('sends without the delay on sendNow', () => {
    const { queue, upsert, listSentTexts } = createQueue();
    queue.resume();

    upsert('a');
    queue.sendNow('song');

    expect(listSentTexts()).toEqual(['a']);
  });

  test('keeps one pending mutation while a request is open', () => {
    const { queue, send, upsert } = createQueue();
    send.mockImplementation(createPendingPromise);
    upsert('a');
    queue.resume();

    upsert('ab');

    expect(queue.store.getState().pendingMutations).toMatchObject([
      { payload: { text: 'ab' } },
    ]);
  });
});
