// The entry point for a phone in Expo Go.
import Constants from 'expo-constants';

import { createCommonServices } from '../services/commonServices';
import { createLocation } from '../services/location';
import { nativeComponents } from '../services/nativeComponents';
import { startApp } from '../startApp';
import { createEmulatorApi, readEmulatorPort } from './emulatorApi';
import { createFakeBackgroundTask } from './fakeBackgroundTask';
import { createFakeBilling } from './fakeBilling';
import { createFakeHealth } from './fakeHealth';
import { createLocationWatchTracker } from './locationWatchTracker';

// The emulator runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);

const services = {
  ...createCommonServices(),
  api: createEmulatorApi({ host: hostname, port: readEmulatorPort() }),
  backgroundTask: createFakeBackgroundTask(),
  billing: createFakeBilling(),
  health: createFakeHealth(),
  location: createLocation(createLocationWatchTracker()),
};

startApp({ services, components: nativeComponents });
