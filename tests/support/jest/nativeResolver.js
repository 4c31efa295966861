const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

/** Their React Native builds are untransformed ES modules. */
const NODE_BUILD_PATTERN =
  /^(firebase\/|@firebase\/(?!auth$|firestore$)|lucide-react-native|jose$|uuid$)/;

module.exports = (request, options) => {
  if (NODE_BUILD_PATTERN.test(request)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  if (`${options.basedir} ${request}`.includes('react-native-worklets')) {
    return resolveForWorklets(request, options);
  }
  return resolveForReactNative(request, options);
};
