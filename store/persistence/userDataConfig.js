import attempt from 'lodash/attempt';
import get from 'lodash/get';
import pull from 'lodash/pull';
import { createMigrate, getStoredState } from 'redux-persist';

import { USER_DATA_SCHEMAS } from './userDataSchemas';
import { polylineTransform } from '../scheduledRoutes/polylineTransform';

/** A new field needs only a default in its schema. Any other change adds a version and a migration. */
const USER_DATA_VERSION = 2;

/** Per storage key, a map from a version to the function that upgrades stored state to it. */
const MIGRATIONS = {
  root: { 2: ({ cacheIndex, ...userData }) => userData },
  scheduledRoutes: {},
};

const TRANSFORMS = { root: [], scheduledRoutes: [polylineTransform] };

/** Removes from the lists in `value` each place, window or scheduled route that has an issue. */
function removeInvalidItems(value, issues) {
  const invalidItems = issues
    .filter(({ path }) => path.some(Number.isInteger))
    .map(({ path }) => {
      const depth = path.findIndex(Number.isInteger);
      const list = depth === 0 ? value : get(value, path.slice(0, depth));
      return { list, item: list[path[depth]] };
    });
  for (const { list, item } of invalidItems) pull(list, item);
}

/** Returns the valid part of `storedState`. `onDamage` receives an error per invalid field. */
function parseStoredState(storedState, schemasByField, onDamage) {
  const state = {};
  for (const [field, schema] of Object.entries(schemasByField)) {
    let result = schema.try(storedState[field]);
    if (!result.ok) {
      onDamage(new Error(`The stored field "${field}" is invalid: ${result.message}`));
      removeInvalidItems(storedState[field], result.issues);
      result = schema.try(storedState[field]);
    }
    if (result.ok) state[field] = result.value;
  }
  return state;
}

/**
 * Creates the redux-persist config of a key of `USER_DATA_SCHEMAS`. When stored data is unreadable
 * or invalid, `onReadFailure` receives the error and the state takes whatever is valid.
 */
export function createUserDataConfig({ key, storage, onReadFailure }) {
  async function readUserData(config) {
    try {
      const storedState = await getStoredState(config);
      if (storedState === undefined) return undefined;
      const migratedState = await createMigrate(MIGRATIONS[key])(storedState, USER_DATA_VERSION);
      return parseStoredState(migratedState, USER_DATA_SCHEMAS[key], onReadFailure);
    } catch (error) {
      onReadFailure(error);
      return undefined;
    }
  }

  return {
    key,
    storage,
    version: USER_DATA_VERSION,
    whitelist: Object.keys(USER_DATA_SCHEMAS[key]),
    transforms: TRANSFORMS[key],
    // Each field is its own JSON text. A syntax error becomes its value, and fails only its schema.
    deserialize: (json) => attempt(JSON.parse, json),
    getStoredState: readUserData,
    // After a read timeout, redux-persist would write the initial state over the stored data.
    timeout: 0,
  };
}
