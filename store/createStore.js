import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { deduplicationMiddleware } from './deduplication';
import { deviceSlice, readDeviceState } from './device/slice';
import { billingSequenceSlice, entitlementSlice } from './entitlement/slice';
import { guidedWalkSlice } from './guidedWalk/slice';
import { createListeners } from './listeners';
import { createPersistConfig } from './persistence/config';
import { createPersistenceMiddleware } from './persistence/middleware';
import { storageStatusSlice, writeStatusChanged } from './persistence/slice';
import { createUserDataStorage } from './persistence/userDataStorage';
import { placesSlice } from './places/slice';
import { planSlice } from './plan/slice';
import { cacheIndexSlice } from './resources/cacheIndexSlice';
import { resourcesSlice } from './resources/slice';
import { scheduledRoutesSlice } from './scheduledRoutes/slice';
import { onboardingSlice } from './settings/onboardingSlice';
import { settingsSlice } from './settings/slice';
import { windowsSlice } from './settings/windowsSlice';
import { summariesSlice } from './summaries/slice';

// The development checks walk the whole state on every action; these hold grids and polylines.
const UNCHECKED_PATHS = ['resources', 'summaries', 'scheduledRoutes', 'guidedWalk'];

function createRootReducer(storage) {
  const persistUnderKey = (key, reducer) =>
    persistReducer(createPersistConfig(key, storage), reducer);
  const reducer = combineSlices(
    deviceSlice,
    storageStatusSlice,
    onboardingSlice,
    settingsSlice,
    windowsSlice,
    entitlementSlice,
    billingSequenceSlice,
    placesSlice,
    cacheIndexSlice,
    resourcesSlice,
    planSlice,
    guidedWalkSlice,
    {
      summaries: persistUnderKey('summaries', summariesSlice.reducer),
      scheduledRoutes: persistUnderKey('scheduledRoutes', scheduledRoutesSlice.reducer),
    },
  );
  return persistUnderKey('root', reducer);
}

/**
 * Creates the store, with `services` as the thunks' extra argument, and starts reading stored data.
 *
 * @returns {{ store, persistor, rehydration: Promise<void> }} `rehydration` resolves when every
 *   read has succeeded or failed.
 */
export function createStore(services) {
  const userDataStorage = createUserDataStorage({
    storage: services.storage,
    onStatusChange: (hasUnsavedChanges) => store.dispatch(writeStatusChanged(hasUnsavedChanges)),
  });
  const { units } = services.device.getLocalePreferences();
  const store = configureStore({
    reducer: createRootReducer(userDataStorage),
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
        .prepend(deduplicationMiddleware, createListeners(services).middleware)
        .concat(createPersistenceMiddleware(userDataStorage)),
  });
  let persistor;
  const rehydration = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  return { store, persistor, rehydration };
}
