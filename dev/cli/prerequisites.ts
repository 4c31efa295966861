import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import which from 'which';

import { LOOPBACK_HOST } from '../emulatorProject';

/** Throws a one-line error for the first program that the emulators need and lack. */
export function assertEmulatorPrerequisites(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error(
      'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14'
    );
  }
  // macOS has a `java` on PATH even when no runtime is installed, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on PATH. The Firestore emulator needs Java 17 or later.'
    );
  }
}

/** Tries to listen, and resolves to whether another process already does. */
function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(true));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(false)));
  });
}

export async function assertPortsFree(
  portByServerName: Record<string, number>
): Promise<void> {
  for (const [serverName, port] of Object.entries(portByServerName)) {
    if (await isPortInUse(port)) {
      throw new Error(
        `Port ${port} (${serverName}) is in use. Stop the program that listens on it, such as another npm run dev.`
      );
    }
  }
}
