const { Agent } = require('node:http');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const NodeXMLHttpRequest = require('xhr2');

const NETWORK_GLOBAL_NAMES = [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'TextDecoder',
  'URL',
  'URLSearchParams',
];

// The emulator closes each connection without a `Connection: close` header. A request on a
// reused socket therefore fails, and WebChannel then backs off for 5 to 15 seconds.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

/**
 * Lets Firestore use WebChannel, as on a phone. Its Node build uses gRPC, on which the emulator
 * sometimes corrupts a listener's messages.
 */
class XMLHttpRequest extends NodeXMLHttpRequest {
  // WebChannel passes an empty string with GET, about which xhr2 warns.
  send(body) {
    super.send(body || undefined);
  }
}

/** Saves Node's networking globals, which the presets replace with inert native mocks. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworkGlobals = {
      ...Object.fromEntries(NETWORK_GLOBAL_NAMES.map((name) => [name, globalThis[name]])),
      XMLHttpRequest,
    };
  }
};
