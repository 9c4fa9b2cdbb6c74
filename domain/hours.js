// An hour is a start time that the user can pick. `startMs` is the exact start, and `hourStartMs`
// the start of the local clock hour that contains it.
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import { getPosition as getSunPosition } from 'suncalc';

import { estimateActivity } from './activity';
import { getEstimate } from './aqiSeries';
import { hasCoverage } from './dataState';
import { getPlaceTime } from './placeTime';
import { findNextOccurrence, findOccurrenceOnDay } from './windows';
import { HOUR_MS } from '../constants/time';
import { getLocalHourStartMs } from '../utils/time';

export const FORECAST_HOUR_COUNT = 48;
export const VISIBLE_HOUR_COUNT = 24;

const WINDOW_MARGIN_MS = 2 * HOUR_MS;
const MIN_CLEANER_AQI_DECREASE = 10;
const DAYTIME = { firstMinute: 6 * 60, lastMinute: 21 * 60 };
const DEFAULT_START_LOOKAHEAD_MS = 12 * HOUR_MS;
const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;

/** Returns the next window's start if it is within 12 h and none is running, else `nowMs`. */
export function getDefaultStartMs(occurrences, nowMs) {
  const occurrence = findNextOccurrence(occurrences, nowMs);
  if (!occurrence || occurrence.startMs - nowMs > DEFAULT_START_LOOKAHEAD_MS) return nowMs;
  return Math.max(occurrence.startMs, nowMs);
}

function listStartTimesInHour(hourStartMs, occurrences, nowMs) {
  const windowStartMs = occurrences.find(
    ({ startMs }) => startMs > nowMs && startMs >= hourStartMs && startMs < hourStartMs + HOUR_MS,
  )?.startMs;
  if (hourStartMs > nowMs) return [windowStartMs ?? hourStartMs];
  return windowStartMs ? [nowMs, windowStartMs] : [nowMs];
}

/** True when the sun is more than 6° below the horizon at a `{ lat, lon }` position. */
export function isDarkAt({ lat, lon }, timeMs) {
  return getSunPosition(new Date(timeMs), lat, lon).altitude < CIVIL_TWILIGHT_ALTITUDE_DEG;
}

/** Returns the nearest occurrence if it is within 2 h of an hour, else null. */
function findNearbyOccurrence({ startMs, hourStartMs }, occurrences) {
  const getGapMs = (occurrence) =>
    Math.max(0, occurrence.startMs - startMs, hourStartMs - occurrence.endMs);
  const nearest = minBy(occurrences, getGapMs);
  return nearest && getGapMs(nearest) <= WINDOW_MARGIN_MS ? nearest : null;
}

/** True when a daytime hour is compared with the current one, because its day has no window. */
function hasDaytimeBaseline(hourStartMs, occurrences, nowMs) {
  if (findOccurrenceOnDay(occurrences, hourStartMs)) return false;
  // The hours that remain around today's window take priority over a later day without a window.
  const today = findOccurrenceOnDay(occurrences, nowMs);
  return !today || getLocalHourStartMs(nowMs) > today.endMs + WINDOW_MARGIN_MS;
}

function createHour({ startMs, hourStartMs }, { position, grid, occurrences, nowMs }) {
  const { minuteOfDay, isDeviceTimeZone } = getPlaceTime(grid, startMs);
  const isDaytime = minuteOfDay >= DAYTIME.firstMinute && minuteOfDay <= DAYTIME.lastMinute;
  const nearbyOccurrence = findNearbyOccurrence({ startMs, hourStartMs }, occurrences);

  let baseline = null;
  if (nearbyOccurrence) {
    baseline = { scope: 'window', startMs: nearbyOccurrence.startMs };
  } else if (isDaytime && hasDaytimeBaseline(hourStartMs, occurrences, nowMs)) {
    baseline = { scope: 'daytime', startMs: nowMs };
  }
  return {
    startMs,
    hourStartMs,
    isNow: startMs === nowMs,
    isInWindow: occurrences.some(
      (occurrence) => startMs >= occurrence.startMs && startMs < occurrence.endMs,
    ),
    isDark: isDarkAt(position, startMs),
    // Windows are in the device's zone, so they make no night hour of another zone eligible.
    isEligibleTime: isDaytime || (nearbyOccurrence !== null && isDeviceTimeZone),
    baseline,
  };
}

/**
 * Lists the next 48 hours at `position`, beginning with a start at `nowMs`. The hour in which a
 * window begins starts with that window, at 07:30 for example. `grid` gives the position's time zone.
 * `isEligibleTime` marks the times of day that advice may name, and `baseline` is the
 * `{ scope, startMs }` that the hour is compared with, or null.
 *
 * @param {{ position, grid, occurrences, nowMs }} context
 * @returns {{ startMs, hourStartMs, isNow, isInWindow, isDark, isEligibleTime, baseline }[]}
 */
export function listHours(context) {
  const { occurrences, nowMs } = context;
  const currentHourStartMs = getLocalHourStartMs(nowMs);
  return range(FORECAST_HOUR_COUNT).flatMap((hourIndex) => {
    const hourStartMs = currentHourStartMs + hourIndex * HOUR_MS;
    return listStartTimesInHour(hourStartMs, occurrences, nowMs).map((startMs) =>
      createHour({ startMs, hourStartMs }, context),
    );
  });
}

/** Returns the rounded AQI of the hour that contains `startMs`, or null when it lacks coverage. */
function getCoveredAqi(aqiSeries, startMs) {
  const estimate = getEstimate(aqiSeries, startMs);
  return hasCoverage(estimate) ? estimate.estAqi : null;
}

function estimateBaseline(baseline, aqiSeries, nowMs) {
  const startMs = getCoveredAqi(aqiSeries, baseline.startMs) === null ? nowMs : baseline.startMs;
  const estAqi = getCoveredAqi(aqiSeries, startMs);
  return estAqi === null ? null : { ...baseline, startMs, estAqi, isNow: startMs === nowMs };
}

/**
 * Adds the fields of `estimateActivity`, `isCleaner` and `isRecommendable` to the result of
 * `listHours`. Each `baseline` gains its own `estAqi`, or becomes null when either hour lacks coverage.
 */
export function estimateHours({ hours, aqiSeries, nowMs, isSensitiveGroup }) {
  return hours.map((hour) => {
    const { startMs } = hour;
    const activity = estimateActivity({ aqiSeries, startMs, nowMs, isSensitiveGroup });
    const isComparable = hour.baseline !== null && getCoveredAqi(aqiSeries, startMs) !== null;
    const baseline = isComparable ? estimateBaseline(hour.baseline, aqiSeries, nowMs) : null;
    return {
      ...hour,
      ...activity,
      baseline,
      isCleaner: baseline !== null && baseline.estAqi - activity.estAqi >= MIN_CLEANER_AQI_DECREASE,
      isRecommendable: hour.isEligibleTime && activity.hasAcceptableAqi,
    };
  });
}

/** Returns the first 24 clock hours of the result of `listHours`. */
export function getVisibleHours(hours) {
  const endMs = hours[0].hourStartMs + VISIBLE_HOUR_COUNT * HOUR_MS;
  return hours.filter(({ hourStartMs }) => hourStartMs < endMs);
}

/** Returns the hour that contains `startMs`, or null. The current clock hour can have two. */
export function findHour(hours, startMs) {
  const hourStartMs = getLocalHourStartMs(startMs);
  const matchingHours = hours.filter((hour) => hour.hourStartMs === hourStartMs);
  return matchingHours.findLast((hour) => hour.startMs <= startMs) ?? matchingHours[0] ?? null;
}
