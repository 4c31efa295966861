import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';

import { FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../../dev/emulatorProject';
import { createUniqueId, type TestAccount } from '../backend';
import { getTestPorts } from '../emulatorPorts';

/** Signs in from Node, and returns the localStorage item in which Auth persists a session. */
export async function createAuthStorageItem({
  email,
  password,
}: TestAccount): Promise<{ name: string; value: string }> {
  const app = initializeApp(FIREBASE_OPTIONS, createUniqueId());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${getTestPorts().auth}`, {
    disableWarnings: true,
  });
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  const value = JSON.stringify(user);
  await deleteApp(app);
  return { name: `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`, value };
}
