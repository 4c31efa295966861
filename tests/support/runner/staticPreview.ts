import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { ROOT_DIRECTORY } from '../../../dev/cli/paths';
import { runProcess } from '../../../dev/cli/processes';
import type { CommandContext } from '../../../dev/cli/runCommand';
import { LOOPBACK_HOST } from '../../../dev/emulatorProject';
import { findFreePort } from './ports';

/** Exports the dev entry for the web, serves it, and returns its URL. */
export async function startStaticPreview(
  context: CommandContext,
  runDirectory: string
): Promise<string> {
  const outputDirectory = path.join(runDirectory, 'preview');
  await runProcess(context, {
    command: 'expo',
    workingDirectory: path.join(ROOT_DIRECTORY, 'dev'),
    args: ['export', '--platform=web', '--no-minify', `--output-dir=${outputDirectory}`],
  });

  const port = await findFreePort();
  const server = createServer(sirv(outputDirectory, { single: true, etag: true }));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  context.addCleanup(() => once(server.close(), 'close'));
  return `http://${LOOPBACK_HOST}:${port}`;
}
