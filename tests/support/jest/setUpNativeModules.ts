import 'react-native-gesture-handler/jestSetup';

declare const nodeNetworkGlobals: Record<string, unknown>;

for (const [name, value] of Object.entries(nodeNetworkGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// Under Jest, MMKV uses an in-memory store and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

// The in-memory store starts empty on each call; on a phone, one id is always one file.
jest.mock('react-native-mmkv', () => {
  const mmkv = jest.requireActual('react-native-mmkv');
  const { memoize } = jest.requireActual('es-toolkit');
  const getCacheKey = (configuration?: { id: string }) => configuration?.id;
  return { ...mmkv, createMMKV: memoize(mmkv.createMMKV, { getCacheKey }) };
});

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomBytes: randomBytes,
    randomUUID,
  };
});

jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual('./trueSheetMock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-keyboard-controller', () => {
  const libraryMock = jest.requireActual('react-native-keyboard-controller/jest');
  // The library's mock is a plain ScrollView, without the real component's extra method.
  libraryMock.KeyboardAwareScrollView.prototype.assureFocusedInputVisible = () => {};
  return libraryMock;
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

jest.mock('expo-audio', () => jest.requireActual('./expoAudioMock'));
beforeEach(() => jest.requireActual('./expoAudioMock').resetAudioDevice());
