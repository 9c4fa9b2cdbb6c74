import { registerRootComponent } from 'expo';
import { NativeModules } from 'react-native';

import '../support/mockAndroidPickerModules';
import '../support/fakeClock';

function mockMissingModule() {
  throw new Error('Expo Go has no such native module.');
}

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => true,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-notifications', () => require('../services/expoNotificationsMock'));
jest.mock('react-native-health-connect', () => mockMissingModule());
jest.mock('@kingstinct/react-native-healthkit', () => mockMissingModule());
jest.mock('react-native-maps', () => ({}));

// With a cold Jest cache, the `require` transforms the whole app inside the test.
jest.setTimeout(300_000);

test('the dev entry point starts in Expo Go, which lacks the health modules', () => {
  process.env.EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT = '5001';
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: 'http://127.0.0.1:8081/dev/index.bundle' });

  require('../../dev/index');

  expect(registerRootComponent).toHaveBeenCalledTimes(1);
});
