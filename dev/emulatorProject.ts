/** The `demo-` prefix keeps the Firebase CLI and SDKs from reaching a real project. */
export const PROJECT_ID = 'demo-couplet';

/** The Auth emulator accepts any API key. */
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

export const LOOPBACK_HOST = '127.0.0.1';

/** The ports to which the app connects. */
export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}
