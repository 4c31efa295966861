import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { toMerged } from 'es-toolkit';

import devConfig from '../../firebase.dev.json';
import { watchFunctions } from '../../functions/build/bundleFunctions';
import { DEV_PORTS } from '../emulatorProject';
import { getEmulatorEnvironment, startEmulators } from './emulators';
import { DEV_FUNCTIONS_ENTRY_PATH, ROOT_DIRECTORY } from './paths';
import { runProcess } from './processes';
import type { CommandContext } from './runCommand';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.emulator-data');

/** Function logs, warnings, password-reset links and errors; the rest is only in the log file. */
const PRINTED_LINE_PATTERN = /^(⚠|Error|>(?!.*"severity":"DEBUG"))|reset the password/;

interface DevBackendOptions {
  isPhoneEnabled: boolean;
  logDirectory: string;
}

/** The CLI has no host option, and refuses paths outside the directory of its config. */
async function writePhoneConfig(context: CommandContext): Promise<string> {
  const configPath = path.join(ROOT_DIRECTORY, 'firebase.phone.json');
  const anyHost = { host: '0.0.0.0' };
  const emulators = { auth: anyHost, firestore: anyHost, functions: anyHost };
  await writeFile(configPath, JSON.stringify(toMerged(devConfig, { emulators })));
  context.addCleanup(() => rm(configPath, { force: true }));
  return configPath;
}

/** Starts the emulators with the saved data, or seeds them when there is none. */
export async function startDevBackend(
  context: CommandContext,
  { isPhoneEnabled, logDirectory }: DevBackendOptions
): Promise<void> {
  const hasSavedData = existsSync(DATA_DIRECTORY);
  let isSeeded = hasSavedData;
  // Runs after the emulators' export, so that a partial seed is not imported next time.
  context.addCleanup(async () => {
    if (!isSeeded) {
      await rm(DATA_DIRECTORY, { recursive: true, force: true });
    }
  });

  context.addCleanup(
    await watchFunctions({
      entryPath: DEV_FUNCTIONS_ENTRY_PATH,
      outputDirectory: path.join(ROOT_DIRECTORY, devConfig.functions.source),
    })
  );
  await startEmulators(context, {
    configPath: isPhoneEnabled
      ? await writePhoneConfig(context)
      : path.join(ROOT_DIRECTORY, 'firebase.dev.json'),
    emulatorNames: ['auth', 'firestore', 'functions'],
    workingDirectory: logDirectory,
    args: [
      `--export-on-exit=${DATA_DIRECTORY}`,
      ...(hasSavedData ? [`--import=${DATA_DIRECTORY}`] : []),
    ],
    onOutputLine: (line) => {
      if (PRINTED_LINE_PATTERN.test(line)) {
        console.log(line);
      }
    },
  });

  if (!isSeeded) {
    console.log('Adding the sample data…');
    await runProcess(context, {
      command: process.execPath,
      args: ['--import=tsx', 'dev/seed/index.ts'],
      environment: getEmulatorEnvironment(DEV_PORTS),
    });
    isSeeded = true;
  }
}
