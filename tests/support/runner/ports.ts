import { randomInt } from 'node:crypto';

import getPort, { portNumbers } from 'get-port';

import { LOOPBACK_HOST } from '../../../dev/emulatorProject';

/** Below the ephemeral range, where an outgoing connection could take a port before its server. */
const MIN_PORT = 12_000;
const MAX_PORT = 32_000;

/** Starts at a random port, so that concurrent test runs choose different ones. */
export function findFreePort(): Promise<number> {
  const port = portNumbers(randomInt(MIN_PORT, MAX_PORT - 100), MAX_PORT);
  return getPort({ host: LOOPBACK_HOST, port });
}
