import { createMigrate } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { polylineTransform } from '../scheduledRoutes/polylineTransform';

/** The stored format's version. A change to a persisted shape increments it and adds a migration. */
const SCHEMA_VERSION = 1;

/** Per storage key, a map from a version to the function that upgrades stored state to it. */
const MIGRATIONS = { root: {}, summaries: {}, scheduledRoutes: {} };

/** Per storage key, the state fields that are stored. */
const PERSISTED_FIELDS = {
  root: ['onboarding', 'settings', 'windows', 'entitlement', 'places', 'cacheIndex'],
  summaries: ['items', 'lastRefreshedAt'],
  scheduledRoutes: ['items'],
};

const TRANSFORMS = { root: [], summaries: [], scheduledRoutes: [polylineTransform] };

export function createPersistConfig(key, storage) {
  return {
    key,
    storage,
    whitelist: PERSISTED_FIELDS[key],
    transforms: TRANSFORMS[key],
    stateReconciler: autoMergeLevel2,
    version: SCHEMA_VERSION,
    migrate: createMigrate(MIGRATIONS[key]),
    // After a read timeout, redux-persist would write the initial state over the stored data.
    timeout: 0,
  };
}
