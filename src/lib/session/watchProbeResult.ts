export const PROBE_INTERVAL_MS = 10_000;

/**
 * Runs `probe` repeatedly, one call at a time, and calls `onChange` whenever its result differs
 * from the previous one. The first result is compared with `true`. Returns the stop function.
 */
export function watchProbeResult(
  probe: () => Promise<boolean>,
  onChange: () => void
): () => void {
  let previousResult = true;
  let isStopped = false;
  let timer = setTimeout(runProbe, PROBE_INTERVAL_MS);

  async function runProbe(): Promise<void> {
    const result = await probe();
    if (isStopped) {
      return;
    }
    if (result !== previousResult) {
      onChange();
    }
    previousResult = result;
    timer = setTimeout(runProbe, PROBE_INTERVAL_MS);
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
