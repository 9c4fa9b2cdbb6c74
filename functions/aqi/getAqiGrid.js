import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import {
  createOptionalIntegerSchema,
  createRangeSchema,
  latSchema,
  lonSchema,
  parseRequest,
} from '../validation.js';
import { createForecastSource } from './forecastSource.js';
import { createGrid } from './gridGeometry.js';
import { buildHourlyGrids } from './hourlyGrids.js';
import { createObservationSource } from './observationSource.js';
import { MAX_FUTURE_HOUR_COUNT, MAX_PAST_HOUR_COUNT } from './time.js';
import { isUpstreamUrl, UPSTREAM_URL_REQUIREMENT } from './upstreamClient.js';
import { UpstreamError } from './upstreamError.js';

const DEFAULT_PAST_HOUR_COUNT = 6;
const DEFAULT_RADIUS_M = 2500;
const MAX_RADIUS_M = 30_000;
const DEFAULT_MAX_FETCHES_PER_HOUR = 3000;

const requestSchema = z.object({
  lat: latSchema,
  lon: lonSchema,
  hours: createOptionalIntegerSchema(1, MAX_FUTURE_HOUR_COUNT, MAX_FUTURE_HOUR_COUNT),
  pastHourCount: createOptionalIntegerSchema(0, MAX_PAST_HOUR_COUNT, DEFAULT_PAST_HOUR_COUNT),
  radiusM: createRangeSchema(1, MAX_RADIUS_M)
    .nullish()
    .transform((radiusM) => radiusM ?? DEFAULT_RADIUS_M),
});

/** Returns an error message, or null. It never quotes `forecastUrl`, which can hold a key. */
function findConfigurationError({ forecastUrl, maxFetchesPerHour }) {
  if (!isUpstreamUrl(forecastUrl)) {
    const state = forecastUrl ? 'malformed' : 'not set';
    return `AQI_FORECAST_URL is ${state}: expected ${UPSTREAM_URL_REQUIREMENT}.`;
  }
  if (!Number.isInteger(maxFetchesPerHour) || maxFetchesPerHour < 1) {
    return 'AQI_MAX_FETCHES_PER_HOUR is malformed: expected a positive integer such as 3000.';
  }
  return null;
}

function rethrowAsUnavailable(error) {
  if (!(error instanceof UpstreamError)) throw error;
  throw new HttpsError('unavailable', `Forecast upstream failed: ${error.message}.`);
}

/**
 * Creates the handler of the `getAqiGrid` callable, which owns the upstream caches and fetch
 * limits. The options are the values of the environment variables, and a wrong one fails each call.
 */
export function createGetAqiGrid({
  forecastUrl,
  observationsBaseUrl,
  attribution,
  maxFetchesPerHour,
}) {
  const forecastOptions = {
    forecastUrl,
    maxFetchesPerHour: Number(maxFetchesPerHour || DEFAULT_MAX_FETCHES_PER_HOUR),
  };
  const configurationError = findConfigurationError(forecastOptions);
  const forecastSource = createForecastSource(forecastOptions);
  const observationSource = createObservationSource(observationsBaseUrl);

  return async function getAqiGrid(data) {
    const { lat, lon, radiusM, hours, pastHourCount } = parseRequest(requestSchema, data);
    if (configurationError) {
      logger.error(configurationError);
      throw new HttpsError('failed-precondition', configurationError);
    }
    const networks = await observationSource.getNetworks();
    const forecast = await forecastSource
      .getForecast({ lat, lon }, networks)
      .catch(rethrowAsUnavailable);

    const grid = createGrid({ lat, lon, radiusM });
    const timeRange = { nowMs: Date.now(), pastHourCount, futureHourCount: hours };
    return {
      fetchedAt: new Date(forecast.fetchedAtMs).toISOString(),
      attribution: attribution ?? '',
      ...grid.geometry,
      hourlyGrids: buildHourlyGrids({ grid, forecast, networks, timeRange }),
    };
  };
}
