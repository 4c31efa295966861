import { useEffect, useState } from 'react';

import { useDependencies } from '@/lib/dependencies';

import { readLastUid, writeLastUid } from '../services/lastUid';
import { subscribeToUser } from '../services/signedInUser';

export type AuthState =
  | { status: 'restoring' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; uid: string }
  /** Signed out, after being signed in since the hook mounted. */
  | { status: 'sessionEnded' };

function readInitialState(): AuthState {
  const uid = readLastUid();
  return uid === null ? { status: 'restoring' } : { status: 'signedIn', uid };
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
        setAuthState(({ status }) =>
          user
            ? { status: 'signedIn', uid: user.uid }
            : { status: status === 'signedIn' ? 'sessionEnded' : 'signedOut' }
        );
      }),
    [firebase]
  );

  return authState;
}
