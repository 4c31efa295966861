import { spawnSync } from 'node:child_process';

import which from 'which';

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
