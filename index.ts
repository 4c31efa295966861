import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { netInfoConnectivity } from '@/production/connectivity';
import { connectToFirebase } from '@/production/firebaseConnection';
import { createGoogleSignIn } from '@/production/googleSignIn';

registerRootComponent(
  createApp({
    firebase: connectToFirebase(),
    connectivity: netInfoConnectivity,
    socialSignIn: createGoogleSignIn(),
  })
);
