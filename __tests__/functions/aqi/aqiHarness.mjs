import {
  formatObservationFile,
  parseFileHourMs,
} from '../../../dev/aqiUpstream/observationFormat.mjs';
import { startLoopbackServer } from '../../../dev/aqiUpstream/startLoopbackServer.mjs';
import { createGetAqiGrid } from '../../../functions/aqi/getAqiGrid.js';
import { HOUR_MS } from '../../../functions/aqi/time.js';

export const API_KEY = 'secret-api-key';
/** A point of the forecast lattice. */
export const CENTER = { lat: 45.55, lon: -122.65 };

const NOW_MS = Date.parse('2026-03-10T12:20:00Z');
const CURRENT_HOUR_MS = Date.parse('2026-03-10T12:00:00Z');

/**
 * Builds an Open-Meteo body for `url`. `getValues({ lat, lon, hourOffset })` gives variables in
 * µg/m³, with `hourOffset` counted from 12:00. By default PM2.5 is 5 (AQI 28) and the rest 0.
 */
export function buildForecastBody(url, getValues = () => ({}), nowMs = Date.now()) {
  const getNumbers = (name) => url.searchParams.get(name).split(',').map(Number);
  const [pastHourCount] = getNumbers('past_hours');
  const timesMs = Array.from(
    { length: pastHourCount + getNumbers('forecast_hours')[0] },
    (_, index) => (Math.floor(nowMs / HOUR_MS) - pastHourCount + index) * HOUR_MS,
  );
  const locations = getNumbers('latitude').map((lat, index) => {
    const lon = getNumbers('longitude')[index];
    const steps = timesMs.map((timeMs) => ({
      ...{ time: timeMs / 1000, pm2_5: 5, pm10: 0, ozone: 0, nitrogen_dioxide: 0 },
      ...getValues({ lat, lon, hourOffset: (timeMs - CURRENT_HOUR_MS) / HOUR_MS }),
    }));
    const columns = Object.keys(steps[0]).map((name) => [name, steps.map((step) => step[name])]);
    return { hourly: Object.fromEntries(columns) };
  });
  return JSON.stringify(locations);
}

/** A monitor at CENTER, in the file of the hour that starts `hourOffset` from 12:00. */
export function createSite(overrides) {
  return { siteId: 'A', ...CENTER, hourOffset: -1, ...overrides };
}

export function getLatNorthOfCenter(distanceKm) {
  return CENTER.lat + distanceKm / 111.14;
}

/** A monitor `distanceKm` north of CENTER, with a PM2.5 value for each hour, newest first. */
export function createSiteHistory(distanceKm, pm25Values) {
  const lat = getLatNorthOfCenter(distanceKm);
  return pm25Values.map((pm25, index) =>
    createSite({ siteId: `${distanceKm} km`, lat, pm25, hourOffset: -1 - index }),
  );
}

/** One monitor for each PM2.5 value: the first at CENTER, and each next one 4 km farther north. */
export function createSites(pm25Values, hourOffset = -1) {
  return pm25Values.map((pm25, siteId) =>
    createSite({ siteId, lat: getLatNorthOfCenter(4 * siteId), pm25, hourOffset }),
  );
}

export const sendStatus503 = (url, response) => response.writeHead(503).end();

/**
 * Freezes the clock at 2026-03-10 12:20 UTC, captures the log, and connects a new handler to a
 * loopback upstream. A test can replace `sendForecast` and `sendObservations` on the result.
 */
export async function startHarness(context, { getValues, sites = [], ...options } = {}) {
  context.mock.timers.enable({ apis: ['Date'], now: NOW_MS });
  const writeLog = context.mock.method(process.stderr, 'write', () => true);

  const harness = {
    forecastUrls: [],
    observationUrls: [],
    getLog: () => writeLog.mock.calls.map((call) => call.arguments[0]).join(''),
    getAqiGrid: (request) => handleRequest({ ...CENTER, hours: 48, ...request }),
    sendForecast: (url, response) => response.end(buildForecastBody(url, getValues)),
    sendObservations(url, response) {
      const hourMs = parseFileHourMs(url.pathname);
      const rows = sites.filter((site) => CURRENT_HOUR_MS + site.hourOffset * HOUR_MS === hourMs);
      if (rows.length === 0) response.writeHead(404).end();
      else response.end(formatObservationFile(rows, hourMs));
    },
  };

  const server = await startLoopbackServer((url, response) => {
    if (url.pathname === '/forecast') {
      harness.forecastUrls.push(url);
      harness.sendForecast(url, response);
    } else {
      harness.observationUrls.push(url);
      harness.sendObservations(url, response);
    }
  });
  context.after(server.close);

  const handleRequest = createGetAqiGrid({
    forecastUrl: `${server.origin}/forecast?apikey=${API_KEY}`,
    observationsBaseUrl: `${server.origin}/airnow/?token=${API_KEY}`,
    attribution: 'Test data',
    ...options,
  });
  return harness;
}

/** Returns the reply's hour that is `hourOffset` after its current hour. */
export function getHourlyGrid(reply, hourOffset = 0) {
  return reply.hourlyGrids[6 + hourOffset];
}

export function getCenterAqi(reply, hourOffset = 0) {
  const { aqiValues } = getHourlyGrid(reply, hourOffset);
  return aqiValues[(aqiValues.length - 1) / 2];
}

export function listCenterAqis(reply, hourOffsets) {
  return hourOffsets.map((hourOffset) => getCenterAqi(reply, hourOffset));
}

export function listDistinctAqis(reply) {
  return [...new Set(reply.hourlyGrids.flatMap((hourlyGrid) => hourlyGrid.aqiValues))];
}
