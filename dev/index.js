// The entry point for a phone, in Expo Go or in a native debug build.
import { isRunningInExpoGo } from 'expo';
import { AppRegistry, NativeModules } from 'react-native';

import { createCommonServices } from '../services/commonServices';
import { nativeComponents } from '../services/nativeComponents';
import { startApp } from '../startApp';
import { createEmulatorApi, readEmulatorPort } from './emulatorApi';
import { createFakeBilling } from './fakeBilling';
import { DevMenu } from './menu/DevMenu';
import { EdgeTab } from './menu/EdgeTab';
import { createMenuServices } from './menu/menuServices';
import { createDebugBuildServices, createExpoGoServices } from './phoneServices';

// The emulator runs on the computer that serves this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);

const commonServices = createCommonServices();
const services = createMenuServices({
  ...commonServices,
  ...(isRunningInExpoGo() ? createExpoGoServices() : createDebugBuildServices(commonServices.log)),
  api: createEmulatorApi({ host: hostname, port: readEmulatorPort() }),
  billing: createFakeBilling(),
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
