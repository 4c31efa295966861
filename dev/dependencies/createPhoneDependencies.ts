import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';

import type { AppDependencies } from '@/lib/dependencies';
import { createAuthPersistence } from '@/production/authPersistence';
import { netInfoConnectivity } from '@/production/connectivity';

import { DEV_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from '../emulatorProject';
import { createFakeSocialSignIn } from '../fakes/createFakeSocialSignIn';
import { connectToEmulators } from './connectToEmulators';

/** The emulators run on the computer from which the phone loaded this bundle. */
function getMetroHost(): string {
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
}

export function createPhoneDependencies(): AppDependencies {
  return {
    firebase: connectToEmulators(initializeApp(FIREBASE_OPTIONS), {
      host: getMetroHost(),
      ports: DEV_PORTS,
      persistence: createAuthPersistence(),
    }),
    connectivity: netInfoConnectivity,
    socialSignIn: createFakeSocialSignIn(),
  };
}
