import { readFile } from 'node:fs/promises';

import { cleanup, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { createMMKV } from 'react-native-mmkv';

import { DependenciesContext, type AppDependencies } from '@/lib/dependencies';

import { connectToEmulators } from '../../../dev/dependencies/connectToEmulators';
import { FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../../dev/emulatorProject';
import { createFakeMediaStore } from '../../../dev/fakes/createFakeMediaStore';
import { createFakeSocialSignIn } from '../../../dev/fakes/createFakeSocialSignIn';
import { createUniqueId, type TestAccount } from '../backend';
import { createMemoryFiles, writeTemporaryFile } from '../createMemoryFiles';
import { getTestPorts } from '../emulatorPorts';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakePdfExporter } from './createFakePdfExporter';

interface RenderAppOptions {
  /** Without a user, the app starts signed out. */
  user?: TestAccount;
  path?: string;
  dependencies?: Partial<AppDependencies>;
}

// Long enough for a function's cold start.
configure({ asyncUtilTimeout: 20_000 });

const routeContext = getMockContext('./src/app');
// Loading every route now keeps the time to compile them out of the first test's timeout.
routeContext.keys().forEach((key) => routeContext(key));

afterEach(async () => {
  cleanup();
  await Promise.all(getApps().map(deleteApp));
  // Every other store belongs to one account, and each test has its own accounts.
  createMMKV({ id: 'device' }).clearAll();
});

/** Renders the whole app against the emulators, and returns the dependencies that it got. */
export async function renderApp({
  user,
  path = '/',
  dependencies: overrides,
}: RenderAppOptions = {}): Promise<AppDependencies> {
  const app = initializeApp(FIREBASE_OPTIONS, createUniqueId());
  // The XMLHttpRequest of these tests delivers a response only once it is complete.
  initializeFirestore(app, { experimentalForceLongPolling: true });
  const firebase = connectToEmulators(app, {
    host: LOOPBACK_HOST,
    ports: getTestPorts(),
    persistence: inMemoryPersistence,
  });
  if (user) {
    await signInWithEmailAndPassword(firebase.auth, user.email, user.password);
  }
  const dependencies: AppDependencies = {
    firebase,
    connectivity: createFakeConnectivity(),
    localFiles: createMemoryFiles(),
    mediaStore: createFakeMediaStore(createMemoryFiles(), writeTemporaryFile),
    openSystemSettings: jest.fn(),
    pdf: createFakePdfExporter(),
    // Jest gives every asset the same id, and the dictionary is the only one with text.
    readAssetText: () => readFile('assets/rhymeDictionary.yaml', 'utf8'),
    socialSignIn: createFakeSocialSignIn(),
    ...overrides,
  };

  // Snapshots arrive at any time, so React must not require `act` around every update.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={routeContext} location={path} />
    </DependenciesContext>
  );
  return dependencies;
}
