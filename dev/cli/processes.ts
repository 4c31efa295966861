import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';

import { ROOT_DIRECTORY } from './paths';
import type { CommandContext } from './runCommand';

const STOP_TIMEOUT_MS = 60_000;
const REPORTED_LINE_COUNT = 15;

/** Keeps the tools from contacting update, telemetry and cloud metadata servers. */
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  npm_config_offline: 'true',
};

export type Environment = Record<string, string>;

interface ProcessOptions {
  command: string;
  args: string[];
  workingDirectory?: string;
  environment?: Environment;
}

interface ServerOptions extends ProcessOptions {
  /** Matches the output line that tells that the server accepts requests. */
  readyPattern: RegExp;
  logPath: string;
  /** Receives each output line that follows the ready line. */
  onOutputLine?: (line: string) => void;
}

function isRunning(child: ChildProcess): boolean {
  return child.pid !== undefined && child.exitCode === null && child.signalCode === null;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) {
    return;
  }
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGINT');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

function spawnProcess(
  context: CommandContext,
  { command, args, workingDirectory = ROOT_DIRECTORY, environment }: ProcessOptions,
  spawnOptions: { stdio: StdioOptions; detached: boolean }
): ChildProcess {
  context.signal.throwIfAborted();
  const child = spawn(command, args, {
    ...spawnOptions,
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
  });
  context.addCleanup(() => stopProcess(child));
  return child;
}

/** Runs a process on this terminal. Rejects unless it exits with code 0. */
export async function runProcess(
  context: CommandContext,
  options: ProcessOptions
): Promise<void> {
  const child = spawnProcess(context, options, { stdio: 'inherit', detached: false });
  const [exitCode] = await once(child, 'exit', { signal: context.signal });
  if (exitCode !== 0) {
    throw new Error(`${options.command} exited with code ${exitCode}`);
  }
}

/**
 * Resolves when the server is ready, and fails the command if the server exits.
 *
 * The server has its own process group, so Ctrl-C reaches it once, through the cleanup: a
 * second SIGINT, or one during start-up, makes the Firebase CLI leave Java running.
 */
export function startServer(
  context: CommandContext,
  options: ServerOptions
): Promise<void> {
  const { command, readyPattern, logPath, onOutputLine } = options;
  const child = spawnProcess(context, options, {
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const log = createWriteStream(logPath);
  let recentLines: string[] = [];
  let isReady = false;

  return new Promise((resolve, reject) => {
    const handleLine = (line: string): void => {
      log.write(`${line}\n`);
      recentLines = [...recentLines, line].slice(-REPORTED_LINE_COUNT);
      if (isReady) {
        onOutputLine?.(line);
      } else if (readyPattern.test(line)) {
        isReady = true;
        resolve();
      }
    };
    for (const input of [child.stdout, child.stderr]) {
      if (input) {
        createInterface({ input }).on('line', handleLine);
      }
    }
    child.on('error', reject);
    child.on('close', (exitCode) => {
      const error = new Error(
        [...recentLines, `${command} exited with code ${exitCode}`].join('\n')
      );
      reject(error);
      context.fail(error);
    });
  });
}
