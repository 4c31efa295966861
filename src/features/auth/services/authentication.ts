import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type AuthCredential,
} from 'firebase/auth';

import type { AppDependencies } from '@/lib/dependencies';

import { normalizeEmail, type Credentials } from './credentials';

export async function signInWithPassword(
  { firebase }: AppDependencies,
  { email, password }: Credentials
): Promise<void> {
  await signInWithEmailAndPassword(firebase.auth, normalizeEmail(email), password);
}

export async function createAccount(
  { firebase }: AppDependencies,
  { email, password }: Credentials
): Promise<void> {
  await createUserWithEmailAndPassword(firebase.auth, normalizeEmail(email), password);
}

/** Also resolves for an unknown email, so that the form does not reveal who has an account. */
export async function sendPasswordReset(
  { firebase }: AppDependencies,
  { email }: Pick<Credentials, 'email'>
): Promise<void> {
  try {
    await sendPasswordResetEmail(firebase.auth, normalizeEmail(email));
  } catch (error) {
    if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) {
      throw error;
    }
  }
}

/** Resolves to `null` when the user cancels. */
export async function requestGoogleCredential({
  socialSignIn,
}: AppDependencies): Promise<AuthCredential | null> {
  if (!socialSignIn) {
    throw new Error(
      'dependencies.socialSignIn is null: no Google client id is configured'
    );
  }
  const idToken = await socialSignIn.requestGoogleIdToken();
  return idToken === null ? null : GoogleAuthProvider.credential(idToken);
}

export async function signInWithGoogleCredential(
  { firebase }: AppDependencies,
  credential: AuthCredential
): Promise<void> {
  await signInWithCredential(firebase.auth, credential);
}

/** Needs no connection, and keeps the account's data on this phone. */
export function signOutAccount({ firebase }: AppDependencies): Promise<void> {
  return signOut(firebase.auth);
}
