import type { EmulatorPorts } from '../../dev/emulatorProject';

function parsePort(address: string | undefined): number {
  if (!address) {
    throw new Error(
      'An emulator address is not set: run the tests through an npm script'
    );
  }
  return Number(address.split(':')[1]);
}

/** The ports of the emulators that the test runner started. */
export function getTestPorts(): EmulatorPorts {
  return {
    auth: parsePort(process.env.FIREBASE_AUTH_EMULATOR_HOST),
    firestore: parsePort(process.env.FIRESTORE_EMULATOR_HOST),
    functions: parsePort(process.env.FUNCTIONS_EMULATOR_HOST),
  };
}
