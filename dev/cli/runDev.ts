import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { mapValues, omit } from 'es-toolkit';

import devConfig from '../../firebase.dev.json';
import { startDevBackend } from './devBackend';
import { formatDevInstructions } from './devInstructions';
import { startMetro } from './metro';
import { TEMPORARY_DIRECTORY } from './paths';
import { assertEmulatorPrerequisites, assertPortsFree } from './prerequisites';
import { runCommand, waitForAbort } from './runCommand';

const METRO_PORT = 8081;
const LOG_DIRECTORY = path.join(TEMPORARY_DIRECTORY, 'dev');

void runCommand(async (context) => {
  const { values } = parseArgs({
    options: { phone: { type: 'boolean', default: false } },
  });
  const isPhoneEnabled = values.phone;

  assertEmulatorPrerequisites();
  await assertPortsFree({
    ...mapValues(omit(devConfig.emulators, ['ui']), ({ port }) => port),
    'firestore websocket': devConfig.emulators.firestore.websocketPort,
    metro: METRO_PORT,
  });
  await mkdir(LOG_DIRECTORY, { recursive: true });

  console.log('Starting the Firebase emulators…');
  await startDevBackend(context, { isPhoneEnabled, logDirectory: LOG_DIRECTORY });
  // Metro inlines it, and the app then uses the production MediaStore.
  process.env.EXPO_PUBLIC_HAS_OBJECT_STORAGE = process.env.STORAGE_BUCKET_URL
    ? 'true'
    : '';
  console.log('Starting Metro…');
  await startMetro(context, {
    port: METRO_PORT,
    args: [isPhoneEnabled ? '--lan' : '--localhost'],
    logDirectory: LOG_DIRECTORY,
    onOutputLine: console.log,
  });

  console.log(formatDevInstructions(METRO_PORT, isPhoneEnabled));
  context.addCleanup(async () => console.log('\nSaving the data and stopping…'));
  await waitForAbort(context);
});
