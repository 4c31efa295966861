import { EmailAuthProvider, reauthenticateWithCredential } from 'firebase/auth';

import type { Session } from '@/lib/session';

import { requestGoogleCredential } from './authentication';
import { describeUser } from './signedInUser';

/**
 * Signs the same user in again, which renews the ID token's `auth_time`. `password` is unused
 * for a Google account. Resolves to false when the user cancels.
 */
export async function reauthenticate(
  session: Session,
  password: string
): Promise<boolean> {
  const user = session.firebase.auth.currentUser;
  if (!user) {
    throw new Error(`uid ${session.uid} is no longer signed in`);
  }
  const { provider, email } = describeUser(user);
  const credential =
    provider === 'password'
      ? EmailAuthProvider.credential(email, password)
      : await requestGoogleCredential(session.dependencies);
  if (credential) {
    await reauthenticateWithCredential(user, credential);
  }
  return credential !== null;
}
