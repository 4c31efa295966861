import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { initializeApp } from 'firebase/app';

import type { AppDependencies } from '@/lib/dependencies';
import { createAuthPersistence } from '@/production/authPersistence';
import { readAssetText } from '@/production/assetFiles';
import { netInfoConnectivity } from '@/production/connectivity';
import { documentFiles } from '@/production/documentFiles';
import { nativePdfExporter } from '@/production/pdfExporter';

import { DEV_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from '../emulatorProject';
import { createFakeSocialSignIn } from '../fakes/createFakeSocialSignIn';
import { connectToEmulators } from './connectToEmulators';
import { createDevMediaStore } from './createDevMediaStore';

/** The emulators run on the computer from which the phone loaded this bundle. */
function getMetroHost(): string {
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
}

function writeTemporaryFile(bytes: Uint8Array): string {
  const file = new File(Paths.cache, randomUUID());
  file.write(bytes);
  return file.uri;
}

export function createPhoneDependencies(): AppDependencies {
  const firebase = connectToEmulators(initializeApp(FIREBASE_OPTIONS), {
    host: getMetroHost(),
    ports: DEV_PORTS,
    persistence: createAuthPersistence(),
  });
  return {
    firebase,
    localFiles: documentFiles,
    mediaStore: createDevMediaStore(firebase, documentFiles, writeTemporaryFile),
    openSystemSettings: openSettings,
    connectivity: netInfoConnectivity,
    pdf: nativePdfExporter,
    readAssetText,
    socialSignIn: createFakeSocialSignIn(),
  };
}
