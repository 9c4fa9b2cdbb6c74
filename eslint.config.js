const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** The app's layers, highest first. A layer imports only from itself and the layers below it. */
const APP_LAYERS = [
  ['startApp.js'],
  ['App.js'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'contexts'],
  ['store'],
  ['domain'],
  ['utils', 'constants', 'config', 'locales', 'assets'],
];
const APP_PATHS = APP_LAYERS.flat();

const importZones = [
  ...APP_LAYERS.slice(1).map((layerPaths, index) => ({
    target: layerPaths,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: 'Imports must point down the layers in APP_LAYERS.',
  })),
  { target: APP_PATHS, from: ['services'], message: 'Only entry points import services/.' },
  {
    target: ['services'],
    from: APP_LAYERS.slice(0, -1).flat(),
    message: 'services/ imports only from the lowest layer.',
  },
  {
    target: [...APP_PATHS, 'index.js', 'services'],
    from: ['functions', 'dev', 'scripts'],
    message: 'The app never imports functions/, dev/ or scripts/.',
  },
  {
    target: ['functions'],
    from: [...APP_PATHS, 'services', 'dev', 'scripts'],
    message: 'functions/ is deployed alone and imports nothing outside itself.',
  },
  {
    target: ['scripts'],
    from: [...APP_PATHS, 'services', 'dev'],
    message: 'scripts/ holds only the region build.',
  },
  {
    target: ['scripts', 'functions/regions'],
    from: 'functions',
    except: ['./regions', './node_modules'],
    message: 'The region build depends on functions/regions/ alone.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'android/', 'ios/', 'coverage/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-console': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react*', 'expo*'], message: 'domain/ holds pure functions.' }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take nowMs as an argument.' },
      ],
    },
  },
  {
    files: ['functions/**', '**/*.mjs', '**/*.config.js'],
    languageOptions: { globals: globals.node },
    // The plugin's resolver does not read a package's "exports" map; Node does at load time.
    rules: { 'import/no-unresolved': ['error', { ignore: ['^[^.]'] }] },
  },
  { files: ['scripts/**', 'dev/**/*.mjs'], rules: { 'no-console': 'off' } },
  {
    files: ['__tests__/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
