import type { CollectionPath, StoredDocument } from '@couplet/domain';
import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFirestoreEmulator, doc, getDoc, getFirestore } from 'firebase/firestore';

import { FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../../dev/emulatorProject';
import { createUniqueId, type TestAccount } from '../backend';
import { getTestPorts } from '../emulatorPorts';

export async function signInFromNode({
  email,
  password,
}: TestAccount): Promise<FirebaseApp> {
  const app = initializeApp(FIREBASE_OPTIONS, createUniqueId());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${getTestPorts().auth}`, {
    disableWarnings: true,
  });
  await signInWithEmailAndPassword(auth, email, password);
  return app;
}

/** Returns the localStorage item in which Auth persists the account's session. */
export async function createAuthStorageItem(
  account: TestAccount
): Promise<{ name: string; value: string }> {
  const app = await signInFromNode(account);
  const value = JSON.stringify(getAuth(app).currentUser);
  await deleteApp(app);
  return { name: `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`, value };
}

/** Reads the database directly with the account's own token, so that the rules apply. */
export async function readDocumentAs(
  account: TestAccount,
  { path }: CollectionPath<StoredDocument>,
  id: string
) {
  const app = await signInFromNode(account);
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, getTestPorts().firestore);
  try {
    return (await getDoc(doc(firestore, path, id))).data();
  } finally {
    await deleteApp(app);
  }
}
