import path from 'node:path';

import { startServer } from './processes';
import type { CommandContext } from './runCommand';

interface MetroOptions {
  port: number;
  args: string[];
  logDirectory: string;
  onOutputLine?: (line: string) => void;
}

/** Serves the dev entry to the browser preview and to development builds. */
export function startMetro(
  context: CommandContext,
  { port, args, logDirectory, onOutputLine }: MetroOptions
): Promise<void> {
  return startServer(context, {
    command: 'expo',
    args: ['start', 'dev', '--dev-client', `--port=${port}`, ...args],
    // With CI set, Metro does not watch for changes. Headless mode skips a DevTools download.
    environment: { CI: 'false', EXPO_UNSTABLE_HEADLESS: '1' },
    readyPattern: /Waiting on http/,
    logPath: path.join(logDirectory, 'metro.log'),
    onOutputLine,
  });
}
