import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOOPBACK_HOST, PROJECT_ID, type EmulatorPorts } from '../emulatorProject';
import { startServer, type Environment } from './processes';
import type { CommandContext } from './runCommand';

interface EmulatorOptions {
  configPath: string;
  emulatorNames: readonly (keyof EmulatorPorts)[];
  /** Receives the log files. */
  workingDirectory: string;
  args?: string[];
  onOutputLine?: (line: string) => void;
}

/**
 * Gives the CLI its own settings and temporary files. It then uses no signed-in account,
 * skips its message-of-the-day request, and does not see other instances of the project.
 */
async function createCliEnvironment(context: CommandContext): Promise<Environment> {
  // Not under the checkout: it holds Unix sockets, whose paths are limited to 104 bytes.
  const directory = await mkdtemp(path.join(tmpdir(), 'couplet-'));
  context.addCleanup(() => rm(directory, { recursive: true, force: true }));
  await mkdir(path.join(directory, 'configstore'));
  await writeFile(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } })
  );
  return { XDG_CONFIG_HOME: directory, TMPDIR: directory };
}

export async function startEmulators(
  context: CommandContext,
  {
    configPath,
    emulatorNames,
    workingDirectory,
    args = [],
    onOutputLine,
  }: EmulatorOptions
): Promise<void> {
  await startServer(context, {
    command: 'firebase',
    args: [
      'emulators:start',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
      `--only=${emulatorNames.join(',')}`,
      ...args,
    ],
    workingDirectory,
    environment: {
      ...(await createCliEnvironment(context)),
      JAVA_TOOL_OPTIONS: '-Xmx1g -XX:+UseSerialGC',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    readyPattern: /All emulators ready/,
    logPath: path.join(workingDirectory, 'emulators.log'),
    onOutputLine,
  });
}

/** The variables that point the Admin SDK and the test support at the emulators. */
export function getEmulatorEnvironment(ports: EmulatorPorts): Environment {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
  };
}
