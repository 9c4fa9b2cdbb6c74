// The entry point for a phone in Expo Go.
import Constants from 'expo-constants';
import { AppRegistry } from 'react-native';

import { createCommonServices } from '../services/commonServices';
import { createLocation } from '../services/location';
import { nativeComponents } from '../services/nativeComponents';
import { startApp } from '../startApp';
import { createEmulatorApi, readEmulatorPort } from './emulatorApi';
import { createFakeBackgroundTask } from './fakeBackgroundTask';
import { createFakeBilling } from './fakeBilling';
import { createFakeHealth } from './fakeHealth';
import { createLocationWatchTracker } from './locationWatchTracker';
import { DevMenu } from './menu/DevMenu';
import { EdgeTab } from './menu/EdgeTab';
import { createMenuServices } from './menu/menuServices';

// The emulator runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);

const services = createMenuServices({
  ...createCommonServices(),
  api: createEmulatorApi({ host: hostname, port: readEmulatorPort() }),
  backgroundTask: createFakeBackgroundTask(),
  billing: createFakeBilling(),
  health: createFakeHealth(),
  location: createLocation(createLocationWatchTracker()),
});

const store = startApp({ services, components: nativeComponents });

function RootWrapper({ children }) {
  return (
    <>
      {children}
      <DevMenu store={store} services={services} Launcher={EdgeTab} />
    </>
  );
}

AppRegistry.setWrapperComponentProvider(() => RootWrapper);
