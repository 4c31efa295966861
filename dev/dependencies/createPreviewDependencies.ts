import { initializeApp } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';

import type { AppDependencies } from '@/lib/dependencies';

import { DEV_PORTS, FIREBASE_OPTIONS, type EmulatorPorts } from '../emulatorProject';
import { browserConnectivity } from '../fakes/browserConnectivity';
import { createFakeSocialSignIn } from '../fakes/createFakeSocialSignIn';
import { connectToEmulators } from './connectToEmulators';

declare global {
  interface Window {
    /** Set by a test before the bundle loads, so that one bundle serves any backend. */
    emulatorPorts?: EmulatorPorts;
  }
}

export function createPreviewDependencies(): AppDependencies {
  return {
    firebase: connectToEmulators(initializeApp(FIREBASE_OPTIONS), {
      host: window.location.hostname,
      ports: window.emulatorPorts ?? DEV_PORTS,
      persistence: browserLocalPersistence,
    }),
    connectivity: browserConnectivity,
    socialSignIn: createFakeSocialSignIn(),
  };
}
