import { useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { SignInScreen, useAuthState } from '@/features/auth';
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

/** Forgets the route of an account that signed out, so that the next one starts at the Catalog. */
function useResetRouteOnSignOut(isSignedIn: boolean): void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const wasSignedIn = useRef(isSignedIn);
  useEffect(() => {
    if (wasSignedIn.current && !isSignedIn) {
      navigation.reset({ routes: [{ name: '(app)' }] });
    }
    wasSignedIn.current = isSignedIn;
  }, [isSignedIn, navigation]);
}

/** Renders `children` inside the signed-in account's session, or else Sign in. */
export function AuthGate({ children }: { children: ReactNode }): ReactElement | null {
  const authState = useAuthState();
  useResetRouteOnSignOut(authState.status === 'signedIn');

  switch (authState.status) {
    case 'restoring':
      return null;
    case 'signedOut':
      return <SignInScreen />;
    case 'signedIn':
      return (
        <AccountSession key={authState.uid} uid={authState.uid}>
          {children}
        </AccountSession>
      );
  }
}
