import { initializeApp } from 'firebase-admin/app';

import { PROJECT_ID } from '../emulatorProject';

// Without these variables the Admin SDK would look for credentials and a real project.
for (const name of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
  if (!process.env[name]) {
    throw new Error(`${name} is not set: use an npm script that starts the emulators`);
  }
}

initializeApp({ projectId: PROJECT_ID });
