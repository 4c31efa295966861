import { once } from 'node:events';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const INTERRUPTED_EXIT_CODE = 130;

type Cleanup = () => Promise<unknown>;

export interface CommandContext {
  /** Aborted by a stop signal or by `fail`. */
  signal: AbortSignal;
  /** Cleanups run in reverse order when the command ends, whatever the outcome. */
  addCleanup: (cleanup: Cleanup) => void;
  /** Ends the command from outside its call stack, as when a server process exits. */
  fail: (error: Error) => void;
}

function reportError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

/** Rejects with the abort reason once the command is interrupted or has failed. */
export async function waitForAbort({ signal }: CommandContext): Promise<void> {
  if (!signal.aborted) {
    await once(signal, 'abort');
  }
  signal.throwIfAborted();
}

/** Runs the main function of a command-line script, then its cleanups, and sets the exit code. */
export async function runCommand(
  main: (context: CommandContext) => Promise<void>
): Promise<void> {
  const controller = new AbortController();
  const interruption = new Error('interrupted by a signal');
  const cleanups: Cleanup[] = [];
  STOP_SIGNALS.forEach((name) => process.on(name, () => controller.abort(interruption)));

  try {
    await main({
      signal: controller.signal,
      addCleanup: (cleanup) => cleanups.unshift(cleanup),
      fail: (error) => controller.abort(error),
    });
  } catch (error) {
    if (controller.signal.reason === interruption) {
      process.exitCode = INTERRUPTED_EXIT_CODE;
    } else {
      reportError(controller.signal.reason ?? error);
    }
  }
  for (const cleanup of cleanups) {
    await cleanup().catch(reportError);
  }
}
