import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { NativeModules } from 'react-native';

import '../integration/mockLibraries';
import '../support/mockAndroidPickerModules';
import '../support/failOnDiagnostics';
import { taskControls } from '../integration/libraries/expoTaskManager';
import { flushUpdates } from '../support/fakeClock';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('react-native-maps', () => {
  const { MapView, ...overlays } = require('../support/fakeNativeComponents').fakeNativeComponents;
  return { __esModule: true, default: MapView, ...overlays };
});

// With a cold Jest cache, the first `require` transforms the whole app inside a test.
jest.setTimeout(300_000);

/** Loads an entry point, and renders the component that it registers. */
async function startEntryPoint(modulePath) {
  require(modulePath);
  const [RootComponent] = registerRootComponent.mock.lastCall;
  await renderAsync(<RootComponent />);
  await flushUpdates();
}

beforeEach(() => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: 'http://127.0.0.1:8081/dev/index.bundle' });
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch call.'));
});

describe.each([
  {
    name: 'the production entry point',
    modulePath: '../../index',
    variableName: 'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    value: 'demo-breezeway',
  },
  {
    name: 'the dev entry point in a native debug build',
    modulePath: '../../dev/index',
    variableName: 'EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT',
    value: '5001',
  },
])('$name', ({ modulePath, variableName, value }) => {
  test(`names ${variableName} when it is missing`, () => {
    delete process.env[variableName];

    expect(() => require(modulePath)).toThrow(`${variableName} is not set.`);
  });

  test('defines its background tasks and shows the first screen with no request', async () => {
    process.env[variableName] = value;

    await startEntryPoint(modulePath);

    expect(screen.getByRole('heading', { name: 'Breezeway' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
    expect(taskControls.listDefinedNames()).toEqual(['guided-walk-location', 'refresh-summaries']);
    expect(fetch).not.toHaveBeenCalled();
  });
});
