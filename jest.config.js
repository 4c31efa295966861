const { availableParallelism } = require('node:os');

const { mapValues, omit } = require('es-toolkit');
const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');
const nodePreset = require('jest-expo/node/jest-preset');

const SUPPORT_DIRECTORY = '<rootDir>/tests/support/jest';
const ROOTS = ['dev', 'functions', 'packages', 'src', 'tests'].map(
  (name) => `<rootDir>/${name}`
);

/** Prefixes of the packages that are published as ES modules, JSX or Flow. */
const ESM_PACKAGES = [
  'syllable',
  'normalize-strings',
  'cmu-pronouncing-dictionary',
  'fractional-indexing',
];
const NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@lodev09',
  '@shopify/flash-list',
  '@firebase/firestore',
];

const SHARED_OPTIONS = {
  roots: ROOTS,
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?functions/dist/'],
};

function replaceBabelJest(transform) {
  return mapValues(transform, (transformer) =>
    transformer[0] === 'babel-jest'
      ? [`${SUPPORT_DIRECTORY}/babelTransformer.js`, transformer[1]]
      : transformer
  );
}

function defineNodeProject(displayName, testMatch, setupFilesAfterEnv = []) {
  return {
    ...SHARED_OPTIONS,
    displayName,
    testMatch,
    setupFilesAfterEnv,
    testEnvironment: 'node',
    transform: nodePreset.transform,
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  };
}

function defineNativeProject(displayName, preset, testMatch, setupFilesAfterEnv = []) {
  return {
    ...omit(preset, ['watchPlugins']),
    ...SHARED_OPTIONS,
    displayName,
    testMatch,
    testEnvironment: `${SUPPORT_DIRECTORY}/nativeEnvironment.js`,
    resolver: `${SUPPORT_DIRECTORY}/nativeResolver.js`,
    setupFilesAfterEnv: [
      `${SUPPORT_DIRECTORY}/setUpNativeModules.ts`,
      ...setupFilesAfterEnv,
    ],
    transform: replaceBabelJest(preset.transform),
    // Names the transform cache. The default is a hash of the checkout's path.
    id: `couplet-${displayName}`,
    transformIgnorePatterns: [
      `/node_modules/(?!${[...NATIVE_PACKAGES, ...ESM_PACKAGES].join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const EMULATOR_SET_UP = [`${SUPPORT_DIRECTORY}/closeAdminApp.ts`];
const SCREEN_TESTS = ['<rootDir>/tests/screens/**/*.test.tsx'];

module.exports = {
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 60_000,
  projects: [
    defineNodeProject('unit', ['<rootDir>/{dev,functions,packages}/**/*.test.ts']),
    defineNativeProject('unit-app', iosPreset, ['<rootDir>/src/**/*.test.{ts,tsx}']),
    defineNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts'], EMULATOR_SET_UP),
    defineNodeProject(
      'functions',
      ['<rootDir>/tests/functions/**/*.test.ts'],
      EMULATOR_SET_UP
    ),
    defineNodeProject(
      'storage',
      ['<rootDir>/tests/storage/**/*.test.ts'],
      EMULATOR_SET_UP
    ),
    defineNativeProject('ios', iosPreset, SCREEN_TESTS, EMULATOR_SET_UP),
    defineNativeProject('android', androidPreset, SCREEN_TESTS, EMULATOR_SET_UP),
  ],
};
