import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { createRangeSchema, latSchema, lonSchema, parseRequest } from '../validation.js';
import { createForecastSource } from './forecastSource.js';
import { createGrid } from './gridGeometry.js';
import { buildHourlyGrids } from './hourlyGrids.js';
import { createObservationSource } from './observationSource.js';
import { MAX_FUTURE_HOUR_COUNT } from './time.js';
import { isUpstreamUrl, UPSTREAM_URL_REQUIREMENT } from './upstreamClient.js';
import { UpstreamError } from './upstreamError.js';

const DEFAULT_RADIUS_M = 2500;
const MAX_RADIUS_M = 30_000;
const MAX_REPLY_BYTES = 150_000;

// The fine grid fits MAX_REPLY_BYTES with three-digit values. The coarse one fits with any, and
// serves when many values are longer, as "null" is.
const FINE_SAMPLES_PER_SIDE = 25;
const COARSE_SAMPLES_PER_SIDE = 13;

const requestSchema = z.object({
  lat: latSchema,
  lon: lonSchema,
  hours: createRangeSchema(1, MAX_FUTURE_HOUR_COUNT)
    .refine(Number.isInteger, `must be an integer from 1 to ${MAX_FUTURE_HOUR_COUNT}`)
    .nullish()
    .transform((hours) => hours ?? MAX_FUTURE_HOUR_COUNT),
  radiusM: createRangeSchema(1, MAX_RADIUS_M)
    .nullish()
    .transform((radiusM) => radiusM ?? DEFAULT_RADIUS_M),
});

/** The message never quotes `forecastUrl`, which can hold a key. */
function assertForecastUrl(forecastUrl) {
  if (isUpstreamUrl(forecastUrl)) return;
  const state = forecastUrl ? 'malformed' : 'not set';
  const message = `AQI_FORECAST_URL is ${state}: expected ${UPSTREAM_URL_REQUIREMENT}.`;
  logger.error(message);
  throw new HttpsError('failed-precondition', message);
}

function rethrowAsUnavailable(error) {
  if (!(error instanceof UpstreamError)) throw error;
  const message = `Forecast upstream failed: ${error.message}.`;
  logger.warn(message);
  throw new HttpsError('unavailable', message);
}

/**
 * Creates the handler of the `getAqiGrid` callable, which owns the upstream caches and fetch
 * limits. A wrong `forecastUrl` fails each call instead of this factory, so that the other
 * callables still load.
 */
export function createGetAqiGrid({ regionStore, forecastUrl, observationsBaseUrl, attribution }) {
  const forecastSource = createForecastSource(forecastUrl);
  const observationSource = createObservationSource(observationsBaseUrl);

  async function buildReply({ lat, lon, hours, radiusM, forecast, readings }, maxSamplesPerSide) {
    const grid = createGrid({ lat, lon, radiusM, maxSamplesPerSide });
    const roadProximities = await regionStore.getRoadProximityGrid(grid.geometry);
    const nowMs = Date.now();
    return {
      fetchedAt: new Date(forecast.fetchedAtMs).toISOString(),
      attribution: attribution ?? '',
      ...grid.geometry,
      hourlyGrids: buildHourlyGrids({ grid, roadProximities, forecast, readings, hours, nowMs }),
    };
  }

  return async function getAqiGrid(data) {
    const request = parseRequest(requestSchema, data);
    assertForecastUrl(forecastUrl);
    const [forecast, readings] = await Promise.all([
      forecastSource.getForecast(request).catch(rethrowAsUnavailable),
      observationSource.getNearbyReadings(request),
    ]);

    const inputs = { ...request, forecast, readings };
    const reply = await buildReply(inputs, FINE_SAMPLES_PER_SIDE);
    if (Buffer.byteLength(JSON.stringify(reply)) <= MAX_REPLY_BYTES) return reply;
    return buildReply(inputs, COARSE_SAMPLES_PER_SIDE);
  };
}
