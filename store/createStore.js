import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { aqiAlertsSlice } from './aqiAlerts/slice';
import { deduplicationMiddleware } from './deduplication';
import { deviceSlice, readDeviceState } from './device/slice';
import { billingSlice, entitlementSlice } from './entitlement/slice';
import { guidedWalkSlice } from './guidedWalk/slice';
import { createDerivedDataConfig } from './persistence/derivedDataConfig';
import { createPersistenceMiddleware } from './persistence/middleware';
import { readFailed, storageStatusSlice } from './persistence/slice';
import { createUserDataConfig } from './persistence/userDataConfig';
import { createUserDataStorage } from './persistence/userDataStorage';
import { placesSlice } from './places/slice';
import { planSlice } from './plan/slice';
import { cacheIndexSlice } from './resources/cacheIndexSlice';
import { resourcesSlice } from './resources/slice';
import { watchedPlacesSlice } from './resources/watchedPlacesSlice';
import { scheduledRoutesSlice } from './scheduledRoutes/slice';
import { onboardingSlice } from './settings/onboardingSlice';
import { settingsSlice } from './settings/slice';
import { windowsSlice } from './settings/windowsSlice';
import { summariesSlice } from './summaries/slice';

// The development checks walk the whole state on every action; these hold grids and polylines.
const UNCHECKED_PATHS = ['resources', 'scheduledRoutes', 'guidedWalk'];

function createRootReducer({ services, userDataStorage: storage, onReadFailure }) {
  const persistUserData = (key, reducer) =>
    persistReducer(createUserDataConfig({ key, storage, onReadFailure }), reducer);
  const persistDerivedData = ({ name, reducer }) =>
    persistReducer(createDerivedDataConfig(name, services), reducer);
  const reducer = combineSlices(
    deviceSlice,
    storageStatusSlice,
    onboardingSlice,
    settingsSlice,
    windowsSlice,
    entitlementSlice,
    billingSlice,
    placesSlice,
    resourcesSlice,
    watchedPlacesSlice,
    planSlice,
    guidedWalkSlice,
    {
      cacheIndex: persistDerivedData(cacheIndexSlice),
      summaries: persistDerivedData(summariesSlice),
      aqiAlerts: persistDerivedData(aqiAlertsSlice),
      scheduledRoutes: persistUserData('scheduledRoutes', scheduledRoutesSlice.reducer),
    },
  );
  return persistUserData('root', reducer);
}

/**
 * Creates the store, with `services` as the thunks' extra argument, and starts reading stored data.
 *
 * @returns {{ store, persistor, rehydration: Promise<void> }} `rehydration` resolves when every
 *   read has succeeded or failed.
 */
export function createStore(services) {
  const userDataStorage = createUserDataStorage(services, () => store);
  function onReadFailure(error) {
    services.log.reportError('readUserData', error);
    store.dispatch(readFailed());
  }
  const listeners = createListenerMiddleware({
    extra: services,
    onError: (error) => services.log.reportError('runListener', error),
  });
  const { units } = services.device.getLocalePreferences();
  const store = configureStore({
    reducer: createRootReducer({ services, userDataStorage, onReadFailure }),
    preloadedState: {
      device: { ...deviceSlice.getInitialState(), ...readDeviceState(services.device) },
      settings: { ...settingsSlice.getInitialState(), units },
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: { ignoredPaths: UNCHECKED_PATHS },
        serializableCheck: { ignoredPaths: UNCHECKED_PATHS, ignoreActions: true },
      })
        .prepend(deduplicationMiddleware, listeners.middleware)
        .concat(createPersistenceMiddleware(userDataStorage)),
  });
  let persistor;
  const rehydration = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  return { store, persistor, rehydration };
}
