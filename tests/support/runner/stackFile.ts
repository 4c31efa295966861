import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { TEMPORARY_DIRECTORY } from '../../../dev/cli/paths';
import type { CommandContext } from '../../../dev/cli/runCommand';
import { LOOPBACK_HOST, type EmulatorPorts } from '../../../dev/emulatorProject';

const STACK_FILE_PATH = path.join(TEMPORARY_DIRECTORY, 'test-stack.json');

/** What `npm run test:stack` keeps running for the test commands of this checkout. */
export interface TestStack {
  pid: number;
  ports: EmulatorPorts;
  previewUrl?: string;
}

export async function publishStack(
  context: CommandContext,
  stack: TestStack
): Promise<void> {
  await writeFile(STACK_FILE_PATH, JSON.stringify(stack));
  context.addCleanup(() => rm(STACK_FILE_PATH, { force: true }));
}

/** Ignores the file of a stack that was killed before its cleanup. */
export async function findRunningStack(): Promise<TestStack | undefined> {
  if (!existsSync(STACK_FILE_PATH)) {
    return undefined;
  }
  const stack: TestStack = JSON.parse(await readFile(STACK_FILE_PATH, 'utf8'));
  return fetch(`http://${LOOPBACK_HOST}:${stack.ports.auth}`).then(
    () => stack,
    () => undefined
  );
}
