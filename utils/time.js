import { format } from 'date-fns/format';
import { set } from 'date-fns/set';

import { HOUR_MS, MINUTE_MS } from '../constants/time';

/** Returns the ISO date, `YYYY-MM-DD`, of `timeMs` in the device's time zone. */
export function getLocalDate(timeMs) {
  return format(timeMs, 'yyyy-MM-dd');
}

/** Returns the wall-clock time, `HH:MM`, of `timeMs` in the device's time zone. */
export function getClockTime(timeMs) {
  return format(timeMs, 'HH:mm');
}

/** Returns the timestamp at which the local day of `day` reaches `clockTime` (`HH:MM`). */
export function getTimeOnDayMs(day, clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
}

/** Returns `clockTime` (`HH:MM`) on a fixed day without a clock change, for pickers and labels. */
export function toReferenceTimeMs(clockTime) {
  return getTimeOnDayMs(new Date(2024, 0, 10), clockTime);
}

/**
 * Returns the start of the local clock hour that contains `timeMs`. date-fns's `startOfHour` is
 * unsuitable: it maps the second occurrence of a repeated daylight-saving hour to the first.
 */
export function getLocalHourStartMs(timeMs) {
  return timeMs - new Date(timeMs).getMinutes() * MINUTE_MS - (timeMs % MINUTE_MS);
}

/** Returns the count of whole UTC hours from the Unix epoch to `timeMs`. */
export function getEpochHour(timeMs) {
  return Math.floor(timeMs / HOUR_MS);
}

export function toIsoString(timeMs) {
  return new Date(timeMs).toISOString();
}
