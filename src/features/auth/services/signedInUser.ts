import { EmailAuthProvider, onAuthStateChanged, type User } from 'firebase/auth';

import type { FirebaseConnection } from '@/lib/firebase';

export interface SignedInUser {
  uid: string;
  email: string;
  /** The name on the Google account, or empty. */
  displayName: string;
  provider: 'password' | 'google';
}

export function describeUser({
  uid,
  email,
  displayName,
  providerData,
}: User): SignedInUser {
  const hasPassword = providerData.some(
    ({ providerId }) => providerId === EmailAuthProvider.PROVIDER_ID
  );
  return {
    uid,
    email: email ?? '',
    displayName: displayName ?? '',
    provider: hasPassword ? 'password' : 'google',
  };
}

/** Calls `listener` once Auth has restored its user, and after each change. */
export function subscribeToUser(
  { auth }: FirebaseConnection,
  listener: (user: SignedInUser | null) => void
): () => void {
  return onAuthStateChanged(auth, (user) => listener(user && describeUser(user)));
}
