const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

/** A feature imports only the features listed before it, which rules out cycles. */
const FEATURES_IN_IMPORT_ORDER = [
  'profile',
  'project',
  'lyrics',
  'sync',
  'media',
  'notes',
  'rhymes',
  'lineHistory',
  'moodboard',
  'versions',
  'invitations',
  'splits',
  'sharing',
  'composition',
  'ideas',
  'search',
  'members',
  'assistant',
  'translation',
  'workspace',
  'catalog',
  'inbox',
  'auth',
  'settings',
  'shell',
];

const TEST_FILES = ['**/__tests__/**', 'tests/**'];

/** Each zone lists the directories that `target` must not import. */
const IMPORT_ZONES = [
  {
    target: ['./src', './functions', './packages', './index.ts'],
    from: ['./dev', './tests', './benchmarks'],
  },
  { target: './packages', from: ['./src', './functions'] },
  { target: './functions', from: './src' },
  { target: './src', from: './functions' },
  {
    target: ['./src/components', './src/lib', './src/constants'],
    from: ['./src/features', './src/app', './src/production'],
  },
  { target: './src/features', from: ['./src/app', './src/production'] },
  ...FEATURES_IN_IMPORT_ORDER.slice(0, -1).map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: FEATURES_IN_IMPORT_ORDER.slice(index + 1).map(
      (name) => `./src/features/${name}`
    ),
    message: 'See FEATURES_IN_IMPORT_ORDER in eslint.config.js.',
  })),
];

const BARREL_IMPORTS = [
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/archivo',
].map((name) => ({
  name,
  allowTypeImports: true,
  message:
    'Import the single module: the barrel file adds the whole package to the bundle.',
}));

const FEATURE_INTERNALS = {
  regex: '^@/features/[^/]+/',
  message:
    'Import another feature through its index.ts, and your own by a relative path.',
};

const FIREBASE_SDK = {
  group: ['firebase/*'],
  message: 'Only services and lib/ call Firebase.',
};

const UNSUPPORTED_IN_HERMES = [
  ...['Segmenter', 'DisplayNames', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
    (property) => ({ object: 'Intl', property })
  ),
  { object: 'Object', property: 'groupBy' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'test-results',
    'screenshots',
    '.emulator-data',
    'tmp',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // These parse every imported package, and the compiler already reports what they find.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'tests/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...UNSUPPORTED_IN_HERMES],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'localStorage'],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: [FEATURE_INTERNALS] },
      ],
    },
  },
  {
    files: [
      'src/app/**/*.tsx',
      'src/components/**/*.{ts,tsx}',
      'src/features/*/{components,hooks}/**/*.{ts,tsx}',
    ],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: [FEATURE_INTERNALS, FIREBASE_SDK] },
      ],
    },
  },
]);
