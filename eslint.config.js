const babelParser = require('@babel/eslint-parser');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const ROLE_FEATURES = ['auth', 'onboarding', 'teacher', 'provider', 'verifier'];
const SHARED_FEATURES = ['account', 'jobs', 'notifications', 'questions'];
const getFeaturePath = (feature) => `src/features/${feature}`;

// Lowest layer first. A layer imports only from the layers before it.
const APP_LAYERS = [
  ['src/api', 'src/i18n', 'src/theme'],
  ['src/common'],
  SHARED_FEATURES.map(getFeaturePath),
  ROLE_FEATURES.map(getFeaturePath),
  ['src/navigation', 'src/redux'],
];
const SERVER_LAYERS = [
  'common',
  'config',
  'database',
  'mail',
  'events',
  'tasks',
  'health',
  'users',
  'auth',
  'files',
  'localities',
  'notifications',
  'teachers',
  'organisations',
  'matching',
  'jobs',
  'questions',
  'applications',
  'bookings',
  'verification',
  'profiles',
  'privacy',
  'realtime',
].map((moduleName) => [`server/src/${moduleName}`]);

const createLayerZones = (layers) =>
  layers.slice(0, -1).map((layer, index) => ({
    target: layer,
    from: layers.slice(index + 1).flat(),
  }));

const importZones = [
  ...createLayerZones(APP_LAYERS),
  ...createLayerZones(SERVER_LAYERS),
  ...ROLE_FEATURES.map((feature) => ({
    target: getFeaturePath(feature),
    from: ROLE_FEATURES.filter((other) => other !== feature).map(getFeaturePath),
  })),
  {
    target: [...APP_LAYERS.flat(), 'src/App.js', 'src/AppProviders.js', 'src/AppRoot.js'],
    from: 'src/device',
  },
  { target: ['src', 'index.js'], from: ['dev', 'e2e', 'server'] },
  { target: 'server/src', from: ['server/dev', 'server/test', 'server/benchmarks'] },
];

const HERMES_MESSAGE = 'It works in a browser and in Jest, but is missing or unreliable on Hermes.';

const HERMES_RESTRICTED_GLOBALS = [
  'crypto',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'Temporal',
  'window',
];

const HERMES_RESTRICTED_STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DateTimeFormat',
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
};

const HERMES_RESTRICTED_METHODS = [
  'difference',
  'formatToParts',
  'intersection',
  'toLocaleDateString',
  'toLocaleTimeString',
  'toSorted',
  'union',
];

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...HERMES_RESTRICTED_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(HERMES_RESTRICTED_STATICS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
    ),
    ...HERMES_RESTRICTED_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // The default pre-pass parses every package that is imported, which takes minutes.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  { files: ['index.js', 'src/**'], ignores: ['**/*.test.js'], rules: hermesRules },
  {
    files: ['server/**/*.js'],
    languageOptions: {
      globals: globals.nodeBuiltin,
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { configFile: false, parserOpts: { plugins: ['decorators-legacy'] } },
      },
    },
    settings: { 'import/resolver': { typescript: true } },
  },
  {
    files: ['**/*.config.js', 'e2e/**', 'scripts/**', 'dev/scripts/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{src,dev}/**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: [
      'scripts/**',
      'dev/scripts/**',
      'e2e/benchmarks/**',
      'server/{dev,benchmarks}/**',
      'server/src/commands/**',
    ],
    rules: { 'no-console': 'off' },
  },
]);
