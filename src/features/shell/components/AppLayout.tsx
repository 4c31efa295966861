import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAuthState } from '@/features/auth';
import { MediaProvider } from '@/features/media';

import { useLatestLinkPath } from '../hooks/useLatestLinkPath';
import { AuthGate } from './AuthGate';
import { PendingLinkOpener } from './PendingLinkOpener';
import { ProfileGate } from './ProfileGate';
import { SessionComponents } from './SessionComponents';

/**
 * The gates render Sign in and Profile setup in place of the stack and never redirect, so
 * the router keeps the requested route and opens it once the stack mounts.
 */
export function AppLayout(): ReactElement {
  const authState = useAuthState();
  const linkPath = useLatestLinkPath(authState.status === 'sessionRejected');
  return (
    <AuthGate authState={authState}>
      <ProfileGate>
        <MediaProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen
              name="capture/index"
              options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
            />
          </Stack>
          <PendingLinkOpener linkPath={linkPath} />
          <SessionComponents />
        </MediaProvider>
      </ProfileGate>
    </AuthGate>
  );
}
