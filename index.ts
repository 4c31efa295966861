import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { netInfoConnectivity } from '@/production/connectivity';
import { connectToFirebase } from '@/production/firebaseConnection';

registerRootComponent(
  createApp({
    firebase: connectToFirebase(),
    connectivity: netInfoConnectivity,
  })
);
