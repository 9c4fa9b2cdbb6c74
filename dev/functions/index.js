// The development entry point of the functions. `getAqiGrid` also takes the developer menu's
// `scenario: { name, onsetMs }`, and then reads a simulated upstream of its own.
import { onCall } from 'firebase-functions/https';

import * as callables from '../../functions/index.js';

export const { getRoutes, searchPlace } = callables;

export const getAqiGrid = onCall({ secrets: ['AQI_FORECAST_URL'] }, async (request) => {
  if (!request.data?.scenario) return callables.getAqiGrid.run(request);
  const { getScenarioAqiGrid } = await import('../aqiUpstream/getScenarioAqiGrid.mjs');
  return getScenarioAqiGrid(request.data);
});
