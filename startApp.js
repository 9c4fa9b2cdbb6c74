import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import { initLocalization } from './locales/initLocalization';
import { createStore } from './store/createStore';
import { runBackgroundRefresh } from './store/refresh';

/**
 * Starts the app and returns its store. Each entry point calls this once, while its module loads.
 *
 * @param {object} options.services The adapters that thunks receive as their extra argument.
 * @param {object} options.components `{ MapView, Polyline, Marker, DateTimePicker }`.
 */
export function startApp({ services, components }) {
  SplashScreen.preventAutoHideAsync();
  initLocalization();
  const { store, persistor, rehydration } = createStore(services);
  services.backgroundTask.defineRefreshTask(() =>
    runBackgroundRefresh({ store, persistor, rehydration }),
  );
  registerRootComponent(() => <App store={store} persistor={persistor} components={components} />);
  return store;
}
