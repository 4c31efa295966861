import { useEffect, useState } from 'react';

import { useDependencies } from '@/lib/dependencies';

import { readLastUid, writeLastUid } from '../services/lastUid';
import { subscribeToUser } from '../services/signedInUser';

export type AuthState =
  | { status: 'restoring' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; uid: string; isConfirmed: boolean }
  /** Signed out, because Auth did not restore the user that the app started with. */
  | { status: 'sessionRejected' }
  /** Signed out, after Auth had confirmed a user since the hook mounted. */
  | { status: 'sessionEnded' };

function readInitialState(): AuthState {
  const uid = readLastUid();
  return uid === null
    ? { status: 'restoring' }
    : { status: 'signedIn', uid, isConfirmed: false };
}

function getSignedOutState(previousState: AuthState): AuthState {
  if (previousState.status !== 'signedIn') {
    return { status: 'signedOut' };
  }
  return { status: previousState.isConfirmed ? 'sessionEnded' : 'sessionRejected' };
}

/**
 * Starts from the last signed-in uid, because Auth asks the server before it reports a
 * restored user. Auth's answer then confirms or replaces that state.
 */
export function useAuthState(): AuthState {
  const { firebase } = useDependencies();
  const [authState, setAuthState] = useState(readInitialState);

  useEffect(
    () =>
      subscribeToUser(firebase, (user) => {
        writeLastUid(user?.uid ?? null);
        setAuthState((previousState) =>
          user
            ? { status: 'signedIn', uid: user.uid, isConfirmed: true }
            : getSignedOutState(previousState)
        );
      }),
    [firebase]
  );

  return authState;
}
