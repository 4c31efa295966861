import {
  HEARTBEAT_INTERVAL_MS,
  PRESENCE_THROTTLE_MS,
  PresencePublisher,
} from '../services/presence/PresencePublisher';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Its first write, made by `start`, has offset 0. */
function startPublisher(acknowledgement: Promise<void> = Promise.resolve()) {
  const writtenOffsets: (number | undefined)[] = [];
  let offset = 0;
  const publisher = new PresencePublisher({
    readFields: () => ({
      subscriptionId: 'subscription-1',
      cursor: { lineId: 'line-1', offset },
      draftLine: null,
    }),
    write: ({ cursor }) => {
      writtenOffsets.push(cursor?.offset);
      return acknowledgement;
    },
  });
  publisher.start();
  const typeKey = async (delayMs: number) => {
    await jest.advanceTimersByTimeAsync(delayMs);
    offset += 1;
    publisher.publish();
  };
  return { publisher, writtenOffsets, typeKey };
}

test('writes a key at once after a pause', async () => {
  const { writtenOffsets, typeKey } = startPublisher();

  await typeKey(2 * PRESENCE_THROTTLE_MS);

  expect(writtenOffsets).toEqual([0, 1]);
});

test('writes only the last state of a burst, at the end of the throttle interval', async () => {
  const { writtenOffsets, typeKey } = startPublisher();

  await typeKey(PRESENCE_THROTTLE_MS / 4);
  await typeKey(PRESENCE_THROTTLE_MS / 4);
  await jest.advanceTimersByTimeAsync(PRESENCE_THROTTLE_MS / 2);

  expect(writtenOffsets).toEqual([0, 2]);
});

test('holds back a third write until an acknowledgement, then sends the latest', async () => {
  let acknowledge = () => {};
  const { writtenOffsets, typeKey } = startPublisher(
    new Promise((resolve) => (acknowledge = resolve))
  );
  for (let index = 0; index < 4; index += 1) await typeKey(2 * PRESENCE_THROTTLE_MS);
  expect(writtenOffsets).toEqual([0, 1]);

  acknowledge();
  await jest.advanceTimersByTimeAsync(PRESENCE_THROTTLE_MS);

  expect(writtenOffsets).toEqual([0, 1, 4]);
});

test('writes a heartbeat while idle', async () => {
  const { writtenOffsets } = startPublisher();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(writtenOffsets).toHaveLength(2);
});

test('writes nothing while stopped', async () => {
  const { publisher, writtenOffsets, typeKey } = startPublisher();

  publisher.stop();
  await typeKey(HEARTBEAT_INTERVAL_MS);

  expect(writtenOffsets).toEqual([0]);
});
