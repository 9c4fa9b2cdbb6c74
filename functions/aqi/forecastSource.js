import { AreaForecast } from './AreaForecast.js';
import { createDistanceMeasurer } from './distance.js';
import {
  getCellCenter,
  getCellKey,
  getLatticeCell,
  listAreaCells,
  MAX_CELL_RADIUS_M,
} from './forecastLattice.js';
import { MAX_MONITOR_DISTANCE_M } from './monitorInterpolation.js';
import { FORECAST_VARIABLE_NAMES, parseForecast } from './parseForecast.js';
import { POLLUTANTS } from './pollutants.js';
import { HOUR_MS, listHourStartsMs, MAX_FUTURE_HOUR_COUNT, MAX_PAST_HOUR_COUNT } from './time.js';
import { createUpstreamCache } from './upstreamCache.js';
import { createUpstreamClient } from './upstreamClient.js';

// The models run every 12 h or less often.
const REFRESH_INTERVAL_MS = 3 * HOUR_MS;
// No area takes more than one fetch of the hourly limit.
const INCOMPLETE_REFRESH_INTERVAL_MS = HOUR_MS;
const MAX_FORECAST_AGE_MS = 48 * HOUR_MS;
const MAX_CACHED_CELL_COUNT = 100_000;
const MAX_MONITOR_SITE_COUNT = 40;
const MAX_BODY_BYTES = 2_000_000;

// 24 h more than a reply needs, so that a forecast of the previous day still fills one.
const FETCHED_FUTURE_HOUR_COUNT = MAX_FUTURE_HOUR_COUNT + 24;

function buildRequestUrl(forecastUrl, points) {
  const url = new URL(forecastUrl);
  const parameters = {
    latitude: points.map((point) => point.lat).join(','),
    longitude: points.map((point) => point.lon).join(','),
    hourly: FORECAST_VARIABLE_NAMES.join(','),
    past_hours: MAX_PAST_HOUR_COUNT,
    forecast_hours: 1 + FETCHED_FUTURE_HOUR_COUNT,
    timeformat: 'unixtime',
    timezone: 'GMT',
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return url;
}

/** Lists the monitor sites that can correct a position in `centerCell`, nearest first. */
function listMonitorSites(centerCell, networks) {
  const center = getCellCenter(centerCell);
  const measureDistanceM = createDistanceMeasurer(center);
  const monitors = Object.values(networks).flatMap((network) =>
    network.findMonitors(center, MAX_MONITOR_DISTANCE_M + MAX_CELL_RADIUS_M),
  );
  return [...new Map(monitors.map((monitor) => [monitor.siteId, monitor])).values()]
    .sort((a, b) => measureDistanceM(a) - measureDistanceM(b))
    .slice(0, MAX_MONITOR_SITE_COUNT);
}

/** Describes the values from the current hour to the end of the longest reply. */
function describeCoverage(forecast) {
  const timesMs = listHourStartsMs({
    nowMs: forecast.fetchedAtMs,
    pastHourCount: 0,
    futureHourCount: MAX_FUTURE_HOUR_COUNT,
  });
  const valueArrays = POLLUTANTS.map((pollutant) => forecast.getValues(pollutant, timesMs));
  return {
    isEmpty: valueArrays.every((values) => values.every(Number.isNaN)),
    isComplete: valueArrays.every((values) => values.every(Number.isFinite)),
  };
}

/**
 * Creates the cached forecast reader. `getForecast(position, networks)` resolves to an AreaForecast,
 * which is an older one while the upstream fails, or rejects with UpstreamError. One fetch covers
 * the area and its monitors, so that their residuals refer to the same model run. The upstream
 * receives cell centers only, never `position`.
 */
export function createForecastSource({ forecastUrl, maxFetchesPerHour }) {
  const client = createUpstreamClient({ maxFetchesPerHour, maxBodyBytes: MAX_BODY_BYTES });
  const cache = createUpstreamCache({
    upstreamName: 'Forecast',
    maxSize: MAX_CACHED_CELL_COUNT,
    getSize: (forecast) => forecast.cellCount,
    maxAgeMs: MAX_FORECAST_AGE_MS,
  });

  async function fetchForecast(centerCell, networks) {
    const cells = listAreaCells(centerCell, listMonitorSites(centerCell, networks));
    const url = buildRequestUrl(forecastUrl, cells.map(getCellCenter));
    const points = await client.fetchValue(url, (text) => parseForecast(text, cells.length));
    const fetchedAtMs = Date.now();
    const timesMs = listHourStartsMs({
      nowMs: fetchedAtMs,
      pastHourCount: MAX_PAST_HOUR_COUNT,
      futureHourCount: FETCHED_FUTURE_HOUR_COUNT,
    });
    return new AreaForecast({ centerCell, cells, points, timesMs, fetchedAtMs });
  }

  function getForecast(position, networks) {
    const centerCell = getLatticeCell(position);
    return cache.getOrLoad(getCellKey(centerCell), async (previousForecast) => {
      const forecast = await fetchForecast(centerCell, networks);
      const { isEmpty, isComplete } = describeCoverage(forecast);
      return {
        value: isEmpty ? (previousForecast ?? forecast) : forecast,
        refreshIntervalMs: isComplete ? REFRESH_INTERVAL_MS : INCOMPLETE_REFRESH_INTERVAL_MS,
      };
    });
  }

  return { getForecast };
}
