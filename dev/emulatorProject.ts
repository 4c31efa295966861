import devConfig from '../firebase.dev.json';

/** The `demo-` prefix keeps the Firebase CLI and SDKs from reaching a real project. */
export const PROJECT_ID = 'demo-couplet';

/** The Auth emulator accepts any API key. */
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

export const LOOPBACK_HOST = '127.0.0.1';

/** The password of every seeded and test account. */
export const TEST_PASSWORD = 'couplet-dev';

/** The ports to which the app connects. */
export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

/** The ports of `npm run dev`. */
export const DEV_PORTS: EmulatorPorts = {
  auth: devConfig.emulators.auth.port,
  firestore: devConfig.emulators.firestore.port,
  functions: devConfig.emulators.functions.port,
};
