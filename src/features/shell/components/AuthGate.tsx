import { useState, type ReactElement, type ReactNode } from 'react';

import { useAuthState } from '@/features/auth';
import { useDependencies } from '@/lib/dependencies';
import { createSession, SessionProvider } from '@/lib/session';

import { MUTATION_DEFINITIONS } from '../services/mutationDefinitions';

interface AccountSessionProps {
  uid: string;
  children: ReactNode;
}

function AccountSession({ uid, children }: AccountSessionProps): ReactElement {
  const dependencies = useDependencies();
  const [session] = useState(() =>
    createSession(uid, dependencies, MUTATION_DEFINITIONS)
  );
  return <SessionProvider session={session}>{children}</SessionProvider>;
}

/** Renders `children` inside the signed-in account's session, or else Sign in. */
export function AuthGate({ children }: { children: ReactNode }): ReactElement | null {
  const authState = useAuthState();

  switch (authState.status) {
    case 'restoring':
    case 'signedOut':
      return null;
    case 'signedIn':
      return (
        <AccountSession key={authState.uid} uid={authState.uid}>
          {children}
        </AccountSession>
      );
  }
}
