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

/**
 * Classifies an estimate. `fetchedAt` is when the device received the grid (null without one), and
 * `isCached` is true when the device is offline or the last refresh failed. `ageMs` is the age of
 * the observation for `recent`, and of the grid otherwise.
 *
 * @returns {{ dataState: 'recent' | 'forecast' | 'cached' | 'limited', ageMs: number,
 *   limitedCause?: 'noData' | 'age' | 'beyondForecast' | 'coverage' }}
 */
export function getFreshness({ estimate, fetchedAt, isCached, nowMs }) {
  if (fetchedAt === null) return { dataState: 'limited', limitedCause: 'noData', ageMs: Infinity };
  const ageMs = getAgeMs(fetchedAt, nowMs);
  if (ageMs > MAX_DATA_AGE_MS) return { dataState: 'limited', limitedCause: 'age', ageMs };
  if (estimate.missingShare > MAX_MISSING_SHARE) {
    const limitedCause = estimate.source === null ? 'beyondForecast' : 'coverage';
    return { dataState: 'limited', limitedCause, ageMs };
  }
  if (isCached) return { dataState: 'cached', ageMs };
  if (estimate.source === 'observed') {
    const observationAgeMs = getAgeMs(estimate.observedAt, nowMs);
    if (observationAgeMs <= MAX_OBSERVATION_AGE_MS) {
      return { dataState: 'recent', ageMs: observationAgeMs };
    }
  }
  return { dataState: 'forecast', ageMs };
}
