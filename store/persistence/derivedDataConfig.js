// Derived data can be computed again, so a value that cannot be read or written is only logged.
import { getStoredState } from 'redux-persist';
import * as v from '@badrap/valita';

import { CACHE_VERSION } from '../resources/cacheSchemas';
import { createEnumSchema, isoTimeSchema } from '../schemas';

const dailySummarySchema = v.object({
  id: v.string(),
  placeId: v.string(),
  date: v.string(),
  bestWindowStart: isoTimeSchema,
  bestRouteId: v.string().nullable(),
  estAqi: v.number().nullable(),
  dataState: v.string(),
  preparedAt: isoTimeSchema,
  refreshedAt: isoTimeSchema.nullable(),
});

/** Per storage key, its version and the schema of each stored state field. */
const DERIVED_DATA_FORMATS = {
  cacheIndex: {
    version: CACHE_VERSION,
    fields: { routeSets: v.array(v.string()), aqiGrids: v.array(v.string()) },
  },
  summaries: { version: 1, fields: { items: v.array(dailySummarySchema) } },
  aqiAlerts: {
    version: 1,
    fields: { codeByPlaceId: v.record(createEnumSchema(['reduceEffort', 'stayIndoors'])) },
  },
};

/** Creates the redux-persist config of a key of `DERIVED_DATA_FORMATS`. */
export function createDerivedDataConfig(key, { storage, log }) {
  const { version, fields } = DERIVED_DATA_FORMATS[key];

  async function readDerivedData(config) {
    try {
      const storedState = await getStoredState(config);
      if (storedState?._persist.version !== version) return undefined;
      return v.object(fields).parse(storedState, { mode: 'strip' });
    } catch (error) {
      log.reportError('readDerivedData', error);
      return undefined;
    }
  }

  return {
    key,
    version,
    storage: {
      getItem: (storageKey) => storage.getItem(storageKey),
      setItem: (storageKey, json) =>
        storage
          .setItem(storageKey, json)
          .catch((error) => log.reportError('writeDerivedData', error)),
    },
    whitelist: Object.keys(fields),
    getStoredState: readDerivedData,
    timeout: 0,
  };
}
