import type { EmulatorPorts } from '../../dev/emulatorProject';

function readPort(variableName: string): number {
  const address = process.env[variableName];
  if (!address) {
    throw new Error(`${variableName} is not set: run the tests through an npm script`);
  }
  return Number(address.split(':')[1]);
}

/** The ports of the emulators that the test runner started. */
export function getTestPorts(): EmulatorPorts {
  return {
    auth: readPort('FIREBASE_AUTH_EMULATOR_HOST'),
    firestore: readPort('FIRESTORE_EMULATOR_HOST'),
    functions: readPort('FUNCTIONS_EMULATOR_HOST'),
  };
}
