import { parseArgs } from 'node:util';

import { startMetro } from '../../../dev/cli/metro';
import {
  runCommand,
  waitForAbort,
  type CommandContext,
} from '../../../dev/cli/runCommand';
import { findFreePort } from './ports';
import { findRunningStack, publishStack } from './stackFile';
import { createRunDirectory, startTestBackend } from './testBackend';

async function startLivePreview(
  context: CommandContext,
  logDirectory: string
): Promise<string> {
  const port = await findFreePort();
  await startMetro(context, {
    port,
    // Like the static export, the bundle then has no error overlay and no hot reloading.
    args: ['--no-dev', '--localhost', '--max-workers=2'],
    logDirectory,
  });
  return `http://localhost:${port}`;
}

void runCommand(async (context) => {
  const { values } = parseArgs({ options: { 'backend-only': { type: 'boolean' } } });
  const runningStack = await findRunningStack();
  if (runningStack) {
    throw new Error(`The test stack already runs as process ${runningStack.pid}.`);
  }

  const runDirectory = await createRunDirectory(context);
  const previewUrl = values['backend-only']
    ? undefined
    : await startLivePreview(context, runDirectory);
  const ports = await startTestBackend(context, runDirectory, 'watch');
  await publishStack(context, { pid: process.pid, ports, previewUrl });

  console.log(`Test stack ready as process ${process.pid}. Logs: ${runDirectory}`);
  await waitForAbort(context);
});
