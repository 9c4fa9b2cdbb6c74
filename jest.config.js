const { transform } = require('jest-expo/ios/jest-preset');

// Keeps Node's fetch in place of jest-expo's stub, so that httpsCallable reaches the emulator.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@badrap',
  '@gorhom',
  '@kingstinct',
  '@reduxjs',
  'immer',
  'react-redux',
  'firebase',
  '@firebase',
  'cheap-ruler',
  'p-limit',
  'p-timeout',
  'suncalc',
  'yocto-queue',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test' : '\\.ios\\.test'],
    testEnvironment: '<rootDir>/__tests__/support/timeZoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupJest.js'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/__tests__/**/*.test.js']),
    createProject('android', [
      '<rootDir>/__tests__/{services,entryPoints,integration}/**/*.test.js',
      '<rootDir>/__tests__/**/*.android.test.js',
    ]),
  ],
};
