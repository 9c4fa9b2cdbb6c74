import { getLatticeCenter, listLatticePoints } from './forecastLattice.js';
import { FORECAST_VARIABLE_NAMES, parseForecast } from './parseForecast.js';
import {
  getHourStartMs,
  HOUR_MS,
  MAX_FUTURE_HOUR_COUNT,
  MINUTE_MS,
  PAST_HOUR_COUNT,
} from './time.js';
import { createUpstreamCache } from './upstreamCache.js';
import { createUpstreamClient } from './upstreamClient.js';
import { UpstreamError } from './upstreamError.js';

const CACHE_TTL_MS = 30 * MINUTE_MS;
const MAX_CACHED_AREA_COUNT = 200;
const MAX_FETCHES_PER_HOUR = 500;
const MAX_BODY_BYTES = 250_000;

// The current hour, the future hours, and one more for a cache entry that outlives its hour.
const FORECAST_HOUR_COUNT = 1 + MAX_FUTURE_HOUR_COUNT + 1;

function buildRequestUrl(forecastUrl, latticePoints) {
  const url = new URL(forecastUrl);
  const parameters = {
    latitude: latticePoints.map((point) => point.lat).join(','),
    longitude: latticePoints.map((point) => point.lon).join(','),
    hourly: FORECAST_VARIABLE_NAMES.join(','),
    past_hours: PAST_HOUR_COUNT,
    forecast_hours: FORECAST_HOUR_COUNT,
    timeformat: 'unixtime',
    timezone: 'GMT',
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return url;
}

/** A stale or all-null forecast is served with its gaps, but the next call asks again. */
function isCacheable({ points, fetchedAtMs }) {
  const currentHourMs = getHourStartMs(fetchedAtMs);
  return points.some(
    ({ pm25 }) =>
      pm25.has(currentHourMs + MAX_FUTURE_HOUR_COUNT * HOUR_MS) &&
      [...pm25].some(([timeMs, value]) => timeMs >= currentHourMs && !Number.isNaN(value)),
  );
}

/**
 * Creates the cached forecast reader. `getForecast(position)` resolves to
 * `{ latticeCenter, points, fetchedAtMs }` or rejects with UpstreamError. The upstream receives
 * lattice points only, never `position`.
 */
export function createForecastSource(forecastUrl) {
  const client = createUpstreamClient({
    maxFetchesPerHour: MAX_FETCHES_PER_HOUR,
    maxBodyBytes: MAX_BODY_BYTES,
  });
  const cache = createUpstreamCache({ maxEntryCount: MAX_CACHED_AREA_COUNT });

  async function loadForecast(latticeCenter) {
    const latticePoints = listLatticePoints(latticeCenter);
    const text = await client.fetchText(buildRequestUrl(forecastUrl, latticePoints));
    const points = parseForecast(text);
    if (points.length !== latticePoints.length) {
      throw new UpstreamError(
        `location count is ${points.length}, expected ${latticePoints.length}`,
      );
    }
    const forecast = { latticeCenter, points, fetchedAtMs: Date.now() };
    return { value: forecast, ttlMs: isCacheable(forecast) ? CACHE_TTL_MS : 0 };
  }

  function getForecast(position) {
    const latticeCenter = getLatticeCenter(position);
    const key = `${latticeCenter.latIndex},${latticeCenter.lonIndex}`;
    return cache.getOrLoad(key, () => loadForecast(latticeCenter));
  }

  return { getForecast };
}
