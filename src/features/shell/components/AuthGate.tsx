import { useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { SignInScreen, type AuthState } from '@/features/auth';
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

/** Remounts the layout at its first route, so that the next account starts at the Catalog. */
function LayoutReset(): null {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  useEffect(() => {
    // Without these, the route inherits the target of the last link from its parent.
    const params = { screen: undefined, params: undefined };
    navigation.reset({ routes: [{ name: '(app)', params }] });
  }, [navigation]);
  return null;
}

interface AuthGateProps {
  authState: AuthState;
  children: ReactNode;
}

/** Renders `children` inside the signed-in account's session, or else Sign in. */
export function AuthGate({ authState, children }: AuthGateProps): ReactElement | null {
  switch (authState.status) {
    case 'restoring':
      return null;
    case 'signedOut':
    case 'sessionRejected':
      return <SignInScreen />;
    case 'sessionEnded':
      return <LayoutReset />;
    case 'signedIn':
      return (
        <AccountSession key={authState.uid} uid={authState.uid}>
          {children}
        </AccountSession>
      );
  }
}
