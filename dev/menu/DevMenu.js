import { useReducer } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ModalSheet } from '../../components/common/ModalSheet';
import { AqiScenarioControls } from './AqiScenarioControls';
import { BillingControls } from './BillingControls';
import { DataControls } from './DataControls';
import { DeviceControls } from './DeviceControls';

/**
 * The developer menu, for mounting beside the app. `store` must have been created with `services`,
 * a result of `createMenuServices`. `Launcher` receives `onToggle`.
 */
export function DevMenu({ store, services, Launcher }) {
  const [isOpen, toggleMenu] = useReducer((value) => !value, false);
  return (
    <Provider store={store}>
      <Launcher onToggle={toggleMenu} />
      {isOpen && (
        <SafeAreaProvider style={StyleSheet.absoluteFill}>
          <ModalSheet title="Developer menu" onClose={toggleMenu}>
            <BillingControls services={services} />
            <AqiScenarioControls services={services} />
            <DataControls services={services} />
            <DeviceControls services={services} />
          </ModalSheet>
        </SafeAreaProvider>
      )}
    </Provider>
  );
}
