import { initializeApp } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';

import { showToast } from '@/components/ui';
import type { AppDependencies } from '@/lib/dependencies';

import { DEV_PORTS, FIREBASE_OPTIONS, type EmulatorPorts } from '../emulatorProject';
import { fetchAsset } from '../fakes/browserAssets';
import { browserConnectivity } from '../fakes/browserConnectivity';
import { browserPdfExporter } from '../fakes/browserPdfExporter';
import { createBrowserFiles } from '../fakes/createBrowserFiles';
import { createFakeSocialSignIn } from '../fakes/createFakeSocialSignIn';
import { connectToEmulators } from './connectToEmulators';
import { createDevMediaStore } from './createDevMediaStore';

declare global {
  interface Window {
    /** Set by a test before the bundle loads, so that one bundle serves any backend. */
    emulatorPorts?: EmulatorPorts;
  }
}

export function createPreviewDependencies(): AppDependencies {
  const firebase = connectToEmulators(initializeApp(FIREBASE_OPTIONS), {
    host: window.location.hostname,
    ports: window.emulatorPorts ?? DEV_PORTS,
    persistence: browserLocalPersistence,
  });
  const localFiles = createBrowserFiles();
  return {
    firebase,
    localFiles,
    mediaStore: createDevMediaStore(firebase, localFiles, (bytes) =>
      URL.createObjectURL(new Blob([bytes]))
    ),
    openSystemSettings: async () =>
      showToast({ message: 'On a phone, this opens Settings.' }),
    connectivity: browserConnectivity,
    pdf: browserPdfExporter,
    readAssetText: async (assetModule) => (await fetchAsset(assetModule)).text(),
    socialSignIn: createFakeSocialSignIn(),
  };
}
