import { onCall } from 'firebase-functions/https';
import { defineSecret } from 'firebase-functions/params';

import { createRegionStore, DEFAULT_REGION_DIRECTORY } from './regions/regionStore.js';

/** The app abandons a call after 10 s, so the reply of a much longer one is never received. */
const TIMEOUT_SECONDS = 15;

const aqiForecastUrl = defineSecret('AQI_FORECAST_URL');
const regionStore = createRegionStore({
  directory: process.env.COMPILED_REGION_DIRECTORY || DEFAULT_REGION_DIRECTORY,
});

/**
 * Defines a callable whose handler is created on its first call. Each callable is deployed as its
 * own service, so an instance never loads the code or the data of the other two.
 */
function defineCallable(options, createHandler) {
  let handlerPromise;
  return onCall({ timeoutSeconds: TIMEOUT_SECONDS, ...options }, async ({ data }) => {
    handlerPromise ??= createHandler();
    const handleRequest = await handlerPromise;
    return handleRequest(data);
  });
}

// The callables have no sign-in, so maxInstances is the bound on their cost.

export const getRoutes = defineCallable(
  { maxInstances: 5, memory: '1GiB', concurrency: 4 },
  async () => {
    const { createGetRoutes } = await import('./routing/getRoutes.js');
    return createGetRoutes({ regionStore });
  },
);

export const getAqiGrid = defineCallable(
  { maxInstances: 2, memory: '512MiB', concurrency: 16, secrets: [aqiForecastUrl] },
  async () => {
    const { createGetAqiGrid } = await import('./aqi/getAqiGrid.js');
    return createGetAqiGrid({
      forecastUrl: aqiForecastUrl.value(),
      observationsBaseUrl: process.env.AQI_OBSERVATIONS_BASE_URL,
      attribution: process.env.AQI_ATTRIBUTION,
      maxFetchesPerHour: process.env.AQI_MAX_FETCHES_PER_HOUR,
    });
  },
);

export const searchPlace = defineCallable(
  { maxInstances: 2, memory: '512MiB', concurrency: 16 },
  async () => {
    const { createSearchPlace } = await import('./search/searchPlace.js');
    return createSearchPlace({ regionStore });
  },
);
