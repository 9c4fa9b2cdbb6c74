import { HOUR_MS, MINUTE_MS } from '../constants/time';

const MAX_MISSING_SHARE = 0.3;
const MAX_DATA_AGE_MS = 24 * HOUR_MS;
const MAX_OBSERVATION_AGE_MS = 90 * MINUTE_MS;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Returns the age of an ISO time, or Infinity when it is more than 5 min after `nowMs`. */
export function getAgeMs(isoTime, nowMs) {
  const ageMs = nowMs - Date.parse(isoTime);
  return ageMs >= -MAX_CLOCK_SKEW_MS ? Math.max(0, ageMs) : Infinity;
}

/** True when at most 30 % of an estimate's segments have no sample. */
export function hasCoverage({ missingShare }) {
  return missingShare <= MAX_MISSING_SHARE;
}

/** @returns {'noData' | 'age' | 'beyondForecast' | 'coverage' | null} null unless `limited`. */
export function getLimitedCause({ estimate, fetchedAt, nowMs }) {
  if (fetchedAt === null) return 'noData';
  if (getAgeMs(fetchedAt, nowMs) > MAX_DATA_AGE_MS) return 'age';
  if (hasCoverage(estimate)) return null;
  return estimate.source === null ? 'beyondForecast' : 'coverage';
}

/**
 * Classifies an estimate. `fetchedAt` is when the grid's forecast was read upstream (null without a
 * grid), and `isCached` is true when the device is offline or the last refresh failed. `ageMs` is
 * the age of the observation for `recent`, and of the forecast otherwise.
 *
 * @returns {{ dataState: 'recent' | 'forecast' | 'cached' | 'limited', ageMs: number,
 *   limitedCause?: string }}
 */
export function getFreshness({ estimate, fetchedAt, isCached, nowMs }) {
  const ageMs = fetchedAt === null ? Infinity : getAgeMs(fetchedAt, nowMs);
  const limitedCause = getLimitedCause({ estimate, fetchedAt, nowMs });
  if (limitedCause) return { dataState: 'limited', limitedCause, ageMs };
  if (isCached) return { dataState: 'cached', ageMs };
  if (estimate.source === 'observed') {
    const observationAgeMs = getAgeMs(estimate.observedAt, nowMs);
    if (observationAgeMs <= MAX_OBSERVATION_AGE_MS) {
      return { dataState: 'recent', ageMs: observationAgeMs };
    }
  }
  return { dataState: 'forecast', ageMs };
}
