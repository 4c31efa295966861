import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { startEmulators } from '../../../dev/cli/emulators';
import {
  DEV_FUNCTIONS_ENTRY_PATH,
  ROOT_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from '../../../dev/cli/paths';
import { assertEmulatorPrerequisites } from '../../../dev/cli/prerequisites';
import type { CommandContext } from '../../../dev/cli/runCommand';
import {
  LOOPBACK_HOST,
  PROJECT_ID,
  type EmulatorPorts,
} from '../../../dev/emulatorProject';
import {
  bundleFunctions,
  watchFunctions,
} from '../../../functions/build/bundleFunctions';
import { findFreePort } from './ports';

/** `none` leaves out the Functions emulator; `watch` rebuilds the functions on change. */
export type FunctionsMode = 'none' | 'build' | 'watch';

/** The directory is inside the checkout, so that the bundled functions find node_modules. */
export async function createRunDirectory(context: CommandContext): Promise<string> {
  await mkdir(TEMPORARY_DIRECTORY, { recursive: true });
  const directory = await mkdtemp(path.join(TEMPORARY_DIRECTORY, 'test-'));
  context.addCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

async function writeFirebaseConfig(
  configPath: string,
  ports: EmulatorPorts
): Promise<void> {
  const host = LOOPBACK_HOST;
  const config = {
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: await findFreePort() },
      functions: { host, port: ports.functions },
      hub: { host, port: await findFreePort() },
      logging: { host, port: await findFreePort() },
      eventarc: { host, port: await findFreePort() },
      tasks: { host, port: await findFreePort() },
      ui: { enabled: false },
    },
  };
  await writeFile(configPath, JSON.stringify(config));
}

/** Starts empty emulators on free ports. Call `loadFirestoreRules` before using them. */
export async function startTestBackend(
  context: CommandContext,
  runDirectory: string,
  functionsMode: FunctionsMode
): Promise<EmulatorPorts> {
  assertEmulatorPrerequisites();
  const ports = {
    auth: await findFreePort(),
    firestore: await findFreePort(),
    functions: await findFreePort(),
  };
  const configPath = path.join(runDirectory, 'firebase.json');
  await writeFirebaseConfig(configPath, ports);

  const bundleOptions = {
    entryPath: DEV_FUNCTIONS_ENTRY_PATH,
    outputDirectory: path.join(runDirectory, 'functions'),
  };
  if (functionsMode === 'watch') {
    context.addCleanup(await watchFunctions(bundleOptions));
  } else if (functionsMode === 'build') {
    await bundleFunctions(bundleOptions);
  }

  await startEmulators(context, {
    configPath,
    workingDirectory: runDirectory,
    emulatorNames:
      functionsMode !== 'none'
        ? ['auth', 'firestore', 'functions']
        : ['auth', 'firestore'],
  });
  return ports;
}

export async function loadFirestoreRules(ports: EmulatorPorts): Promise<void> {
  const content = await readFile(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${PROJECT_ID}:securityRules`,
    { method: 'PUT', body: JSON.stringify({ rules: { files: [{ content }] } }) }
  );
  if (!response.ok) {
    throw new Error(`firestore.rules was rejected: ${await response.text()}`);
  }
}
