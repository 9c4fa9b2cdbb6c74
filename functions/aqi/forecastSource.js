import { AreaForecast } from './AreaForecast.js';
import { getLatticeCell, listLatticePoints } from './forecastLattice.js';
import { FORECAST_VARIABLE_NAMES, parseForecast } from './parseForecast.js';
import { POLLUTANTS } from './pollutants.js';
import {
  HOUR_MS,
  listHourStartsMs,
  MAX_FUTURE_HOUR_COUNT,
  MAX_PAST_HOUR_COUNT,
  MINUTE_MS,
} from './time.js';
import { createUpstreamCache } from './upstreamCache.js';
import { createUpstreamClient } from './upstreamClient.js';

// The models run every 12 h or less often.
const REFRESH_INTERVAL_MS = 3 * HOUR_MS;
const INCOMPLETE_REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
const MAX_FORECAST_AGE_MS = 48 * HOUR_MS;
const MAX_CACHED_AREA_COUNT = 6000;
const MAX_BODY_BYTES = 250_000;

// 24 h more than a reply needs, so that a forecast of the previous day still fills one.
const FETCHED_FUTURE_HOUR_COUNT = MAX_FUTURE_HOUR_COUNT + 24;

function buildRequestUrl(forecastUrl, latticePoints) {
  const url = new URL(forecastUrl);
  const parameters = {
    latitude: latticePoints.map((point) => point.lat).join(','),
    longitude: latticePoints.map((point) => point.lon).join(','),
    hourly: FORECAST_VARIABLE_NAMES.join(','),
    past_hours: MAX_PAST_HOUR_COUNT,
    forecast_hours: 1 + FETCHED_FUTURE_HOUR_COUNT,
    timeformat: 'unixtime',
    timezone: 'GMT',
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return url;
}

/** Lists every value, NaN included, from the current hour to the end of the longest reply. */
function listUpcomingValues(forecast) {
  const timesMs = listHourStartsMs({
    nowMs: forecast.fetchedAtMs,
    pastHourCount: 0,
    futureHourCount: MAX_FUTURE_HOUR_COUNT,
  });
  return POLLUTANTS.flatMap((pollutant) =>
    forecast.getLattice(pollutant, timesMs).pointSeries.flat(),
  );
}

/**
 * Creates the cached forecast reader. `getForecast(position)` resolves to an AreaForecast, which is
 * an older one while the upstream fails, or rejects with UpstreamError. The upstream receives
 * lattice points only, never `position`.
 */
export function createForecastSource({ forecastUrl, maxFetchesPerHour }) {
  const client = createUpstreamClient({ maxFetchesPerHour, maxBodyBytes: MAX_BODY_BYTES });
  const cache = createUpstreamCache({
    upstreamName: 'Forecast',
    maxEntryCount: MAX_CACHED_AREA_COUNT,
    maxAgeMs: MAX_FORECAST_AGE_MS,
  });

  async function fetchForecast(latticeCell) {
    const latticePoints = listLatticePoints(latticeCell);
    const points = await client.fetchValue(buildRequestUrl(forecastUrl, latticePoints), (text) =>
      parseForecast(text, latticePoints.length),
    );
    const fetchedAtMs = Date.now();
    const timesMs = listHourStartsMs({
      nowMs: fetchedAtMs,
      pastHourCount: MAX_PAST_HOUR_COUNT,
      futureHourCount: FETCHED_FUTURE_HOUR_COUNT,
    });
    return new AreaForecast({ latticeCell, points, timesMs, fetchedAtMs });
  }

  async function loadForecast(latticeCell, previousForecast) {
    const forecast = await fetchForecast(latticeCell);
    const values = listUpcomingValues(forecast);
    return {
      value: values.every(Number.isNaN) ? (previousForecast ?? forecast) : forecast,
      refreshIntervalMs: values.some(Number.isNaN)
        ? INCOMPLETE_REFRESH_INTERVAL_MS
        : REFRESH_INTERVAL_MS,
    };
  }

  function getForecast(position) {
    const latticeCell = getLatticeCell(position);
    const key = `${latticeCell.latIndex},${latticeCell.lonIndex}`;
    return cache.getOrLoad(key, (previousForecast) => loadForecast(latticeCell, previousForecast));
  }

  return { getForecast };
}
