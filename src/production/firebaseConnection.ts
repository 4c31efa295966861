import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseConnection } from '@/lib/firebase';

import { createAuthPersistence } from './authPersistence';
import { readFirebaseOptions } from './firebaseOptions';

export function connectToFirebase(): FirebaseConnection {
  const app = initializeApp(readFirebaseOptions());
  return {
    auth: initializeAuth(app, { persistence: createAuthPersistence() }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
