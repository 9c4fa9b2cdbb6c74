import { assert, property } from 'fast-check';

import { getActivityRecommendation } from '../../domain/activityRecommendation';
import { createRouteAqiSeries } from '../../domain/aqiSeries';
import { estimateHours, listHours } from '../../domain/hours';
import { listWindowOccurrences } from '../../domain/windows';
import { getClockTime, getLocalDate } from '../../utils/time';
import { createAqiGrid, createRoute, START } from '../support/builders';

export const PROPERTY_SEED = 20270107;

/** Checks a fast-check property with a fixed seed. Takes the arbitraries, then the predicate. */
export function assertProperty(...args) {
  assert(property(...args), { seed: PROPERTY_SEED, numRuns: 300 });
}

/** Parses a local `YYYY-MM-DDTHH:MM`, or `HH:MM` on Thursday 2027-01-07. */
export function parseLocalTime(text) {
  return Date.parse(text.includes('T') ? text : `2027-01-07T${text}`);
}

export function formatLocalTime(timeMs) {
  return `${getLocalDate(timeMs)}T${getClockTime(timeMs)}`;
}

export function createWindow(start, end, overrides) {
  return { weekday: null, isEnabled: true, start, end, ...overrides };
}

/** Creates a window occurrence from two arguments of `parseLocalTime`. */
export function createOccurrence(start, end) {
  const startMs = parseLocalTime(start);
  return { date: getLocalDate(startMs), startMs, endMs: parseLocalTime(end) };
}

/**
 * Creates a spatially uniform grid. The keys of `aqiByTime` are arguments of `parseLocalTime` that
 * fall on whole UTC hours.
 */
export function createHourlyAqiGrid({ nowMs, aqiByTime = {}, defaultAqi = 70, ...gridOptions }) {
  const aqiByTimeMs = new Map(
    Object.entries(aqiByTime).map(([time, aqi]) => [parseLocalTime(time), aqi]),
  );
  const getAqi = ({ timeMs }) => (aqiByTimeMs.has(timeMs) ? aqiByTimeMs.get(timeMs) : defaultAqi);
  return createAqiGrid({ nowMs, sideCount: 3, getAqi, ...gridOptions });
}

/**
 * Creates the argument of `getActivityRecommendation` at the local time `now`, for a route that takes
 * `durationS` from `start`. The default window is 07:00–08:00.
 */
function createRecommendationInputs({
  now,
  start = now,
  durationS = 1800,
  windows = [createWindow('07:00', '08:00')],
  isSensitiveGroup = false,
  tier = 'starter',
  ...gridOptions
}) {
  const nowMs = parseLocalTime(now);
  const grid = createHourlyAqiGrid({ nowMs, ...gridOptions });
  const aqiSeries = createRouteAqiSeries(createRoute({ durationS }), grid);
  const occurrences = listWindowOccurrences(windows, nowMs);
  const inputs = { aqiSeries, nowMs, isSensitiveGroup, tier, startMs: parseLocalTime(start) };
  const hours = listHours({ position: START, grid, occurrences, nowMs });
  return { ...inputs, hours: estimateHours({ ...inputs, hours }) };
}

export function estimateLocalHours(scenario) {
  return createRecommendationInputs(scenario).hours;
}

export function getLocalRecommendation(scenario) {
  return getActivityRecommendation(createRecommendationInputs({ now: '10:00', ...scenario }));
}
