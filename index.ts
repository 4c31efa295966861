import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';

import { createApp } from '@/createApp';
import { readAssetText } from '@/production/assetFiles';
import { netInfoConnectivity } from '@/production/connectivity';
import { documentFiles } from '@/production/documentFiles';
import { connectToFirebase } from '@/production/firebaseConnection';
import { createGoogleSignIn } from '@/production/googleSignIn';
import { nativePdfExporter } from '@/production/pdfExporter';
import {
  createCurrentUserCaller,
  createSignedUrlMediaStore,
} from '@/production/signedUrlMediaStore';

const firebase = connectToFirebase();

registerRootComponent(
  createApp({
    firebase,
    connectivity: netInfoConnectivity,
    localFiles: documentFiles,
    mediaStore: createSignedUrlMediaStore(
      createCurrentUserCaller(firebase),
      documentFiles
    ),
    openSystemSettings: openSettings,
    pdf: nativePdfExporter,
    readAssetText,
    socialSignIn: createGoogleSignIn(),
  })
);
