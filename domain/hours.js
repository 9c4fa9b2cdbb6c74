// An hour is a start time that the user can pick. `startMs` is the exact start, and `hourStartMs`
// the start of the local clock hour that contains it.
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { getPosition as getSunPosition } from 'suncalc';

import { getAqiCategory } from './aqi';
import { getEstimate } from './aqiSeries';
import { findNextOccurrence, findOccurrenceOnDay } from './windows';
import { HOUR_MS } from '../constants/time';
import { getHourStartMs } from '../utils/time';

export const FORECAST_HOUR_COUNT = 48;
const VISIBLE_HOUR_COUNT = 24;

const WINDOW_MARGIN_MS = 2 * HOUR_MS;
const MIN_CLEANER_AQI_DECREASE = 10;
const DAYTIME = { firstHour: 6, lastHour: 21 };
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

/** Returns the `{ scope, startMs }` that an hour is compared with, or null when it has none. */
function findBaseline({ startMs, hourStartMs }, occurrences, nowMs) {
  const getGapMs = (occurrence) =>
    Math.max(0, occurrence.startMs - startMs, hourStartMs - occurrence.endMs);
  const nearest = minBy(occurrences, getGapMs);
  if (nearest && getGapMs(nearest) <= WINDOW_MARGIN_MS) {
    return { scope: 'window', startMs: nearest.startMs };
  }
  const clockHour = new Date(hourStartMs).getHours();
  const isDaytime = clockHour >= DAYTIME.firstHour && clockHour <= DAYTIME.lastHour;
  if (!isDaytime || findOccurrenceOnDay(occurrences, hourStartMs)) return null;

  // The hours that remain around today's window take priority over a later day without a window.
  const today = findOccurrenceOnDay(occurrences, nowMs);
  const hasWindowHoursLeft = today && getHourStartMs(nowMs) <= today.endMs + WINDOW_MARGIN_MS;
  return hasWindowHoursLeft ? null : { scope: 'daytime', startMs: nowMs };
}

/**
 * Lists the next 48 hours at `position`, beginning with a start at `nowMs`. The hour in which a
 * window begins starts with that window, at 07:30 for example.
 *
 * @returns {{ startMs, hourStartMs, isNow, isInWindow, isDark, baseline }[]}
 */
export function listHours({ position, occurrences, nowMs }) {
  const currentHourStartMs = getHourStartMs(nowMs);
  return range(FORECAST_HOUR_COUNT).flatMap((hourIndex) => {
    const hourStartMs = currentHourStartMs + hourIndex * HOUR_MS;
    return listStartTimesInHour(hourStartMs, occurrences, nowMs).map((startMs) => {
      const sun = getSunPosition(new Date(startMs), position.lat, position.lon);
      return {
        startMs,
        hourStartMs,
        isNow: startMs === nowMs,
        isInWindow: occurrences.some(
          (occurrence) => startMs >= occurrence.startMs && startMs < occurrence.endMs,
        ),
        isDark: sun.altitude < CIVIL_TWILIGHT_ALTITUDE_DEG,
        baseline: findBaseline({ startMs, hourStartMs }, occurrences, nowMs),
      };
    });
  });
}

function estimateBaseline(baseline, aqiSeries, nowMs) {
  const hasValue = getEstimate(aqiSeries, baseline.startMs).estAqi !== null;
  const startMs = hasValue ? baseline.startMs : nowMs;
  const { estAqi } = getEstimate(aqiSeries, startMs);
  return estAqi === null ? null : { ...baseline, startMs, estAqi, isNow: startMs === nowMs };
}

/**
 * Adds `estAqi`, `category` and `isCleaner` to the result of `listHours`. Each `baseline` gains its
 * own `estAqi`, and becomes null when the hour cannot be compared.
 */
export function estimateHours({ hours, aqiSeries, nowMs }) {
  return hours.map((hour) => {
    const { estAqi } = getEstimate(aqiSeries, hour.startMs);
    const isComparable = hour.baseline !== null && estAqi !== null;
    const baseline = isComparable ? estimateBaseline(hour.baseline, aqiSeries, nowMs) : null;
    const isCleaner = baseline !== null && baseline.estAqi - estAqi >= MIN_CLEANER_AQI_DECREASE;
    return { ...hour, estAqi, category: getAqiCategory(estAqi), baseline, isCleaner };
  });
}

/** Returns the first 24 clock hours of the result of `listHours`. */
export function getVisibleHours(hours) {
  const endMs = hours[0].hourStartMs + VISIBLE_HOUR_COUNT * HOUR_MS;
  return hours.filter(({ hourStartMs }) => hourStartMs < endMs);
}

/** Returns the hour that contains `startMs`, or null. The current clock hour can have two. */
export function findHour(hours, startMs) {
  const hourStartMs = getHourStartMs(startMs);
  const matchingHours = hours.filter((hour) => hour.hourStartMs === hourStartMs);
  return matchingHours.findLast((hour) => hour.startMs <= startMs) ?? matchingHours[0] ?? null;
}

/** Returns the cleaner hours after the current one, lowest AQI first and earliest on a tie. */
export function listCleanerLaterHours(estimatedHours) {
  return sortBy(
    estimatedHours.filter(({ isCleaner, isNow }) => isCleaner && !isNow),
    'estAqi',
  );
}
