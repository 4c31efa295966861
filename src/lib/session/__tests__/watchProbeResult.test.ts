import { PROBE_INTERVAL_MS, watchProbeResult } from '../watchProbeResult';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test.each([
  { results: [true, true], changeCount: 0 },
  { results: [false, false], changeCount: 1 },
  { results: [false, true], changeCount: 2 },
])('reports $changeCount changes for $results', async ({ results, changeCount }) => {
  const probe = jest.fn();
  results.forEach((result) => probe.mockResolvedValueOnce(result));
  const onChange = jest.fn();
  watchProbeResult(probe, onChange);

  await jest.advanceTimersByTimeAsync(results.length * PROBE_INTERVAL_MS);

  expect(onChange).toHaveBeenCalledTimes(changeCount);
});

test('ignores a result that arrives after it was stopped', async () => {
  const onChange = jest.fn();
  const stop = watchProbeResult(async () => {
    stop();
    return false;
  }, onChange);

  await jest.advanceTimersByTimeAsync(2 * PROBE_INTERVAL_MS);

  expect(onChange).not.toHaveBeenCalled();
});
