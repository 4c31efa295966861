import type { FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { FirebaseConnection } from '@/lib/firebase';

import type { EmulatorPorts } from '../emulatorProject';

interface ConnectionOptions {
  host: string;
  ports: EmulatorPorts;
  persistence: Persistence;
}

export function connectToEmulators(
  app: FirebaseApp,
  { host, ports, persistence }: ConnectionOptions
): FirebaseConnection {
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, ports.firestore);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { auth, firestore, functions };
}
