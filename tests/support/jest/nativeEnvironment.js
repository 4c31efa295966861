const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const NETWORK_GLOBAL_NAMES = [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'TextDecoder',
  'URL',
  'URLSearchParams',
];

/** Saves Node's networking globals, which the presets replace with inert native mocks. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworkGlobals = Object.fromEntries(
      NETWORK_GLOBAL_NAMES.map((name) => [name, globalThis[name]])
    );
  }
};
