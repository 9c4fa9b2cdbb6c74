import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import round from 'lodash/round';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';
import { METERS_PER_DISTANCE_UNIT, METERS_PER_SHORT_DISTANCE_UNIT } from '../constants/units';
import { toReferenceTimeMs } from '../utils/time';

const DAY_KEY_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const DATE_PATTERN = 'EEE d MMM';
const MAX_SHORT_DISTANCE_VALUE = 1000;

/** Joins the non-empty parts of a line of facts. */
export function joinFacts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts of a screen-reader label. */
export function joinLabel(...parts) {
  return parts.filter(Boolean).join(', ');
}

/** Formats a duration in hours and minutes, and as at least 1 min. */
export function formatDuration(durationS) {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (values.hours === 0) return t('units.minutes', values);
  return t(values.minutes === 0 ? 'units.hours' : 'units.hoursAndMinutes', values);
}

/** Formats an age in its largest whole unit; hours are used up to 48. */
export function formatAge(ageMs) {
  const hours = Math.floor(ageMs / HOUR_MS);
  if (hours === 0) return t('units.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
  return hours < 48
    ? t('units.hours', { hours })
    : t('units.days', { days: Math.floor(hours / 24) });
}

/** Formats a stopwatch reading: `M:SS` or `H:MM:SS`. */
export function formatElapsedTime(elapsedMs) {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const padNumber = (value) => String(value).padStart(2, '0');
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatPercent(share) {
  return t('units.percent', { percent: Math.round(share * 100) });
}

export function formatFullDate(timeMs) {
  return format(timeMs, 'd MMM yyyy');
}

function getDayKey(timeMs, nowMs) {
  return DAY_KEY_BY_OFFSET[differenceInCalendarDays(timeMs, nowMs)];
}

/** "Today", "Tomorrow", "Yesterday" or "Sat 9 Jan". */
export function formatDay(timeMs, nowMs) {
  const dayKey = getDayKey(timeMs, nowMs);
  return dayKey ? t(`time.${dayKey}`) : format(timeMs, DATE_PATTERN);
}

function createDistanceFormatter(units) {
  const toUnits = (distanceM) => distanceM / METERS_PER_DISTANCE_UNIT[units];
  // `toFixed` alone rounds some halves down: 3.05 becomes "3.0".
  const toDecimal = (distanceM, decimalCount) =>
    round(toUnits(distanceM), decimalCount).toFixed(decimalCount);
  const appendUnit = (value) => t(`units.distance.${units}`, { value });
  const formatDistance = (distanceM) => appendUnit(toDecimal(distanceM, 1));
  return {
    /** "3.0 km" */
    formatDistance,
    /** "3 km" or "3.5 km" */
    formatCompactDistance: (distanceM) => appendUnit(round(toUnits(distanceM), 1)),
    /** "3.04 km" */
    formatPreciseDistance: (distanceM) => appendUnit(toDecimal(distanceM, 2)),
    /** "1.2–1.6 km" */
    formatDistanceRange(startM, endM) {
      const [start, end] = [startM, endM].map((offsetM) => toDecimal(offsetM, 1));
      return appendUnit(start === end ? end : `${start}–${end}`);
    },
    /** "42 m" or "138 ft" */
    formatHeight: (heightM) =>
      t(`units.shortDistance.${units}`, {
        value: Math.round(heightM / METERS_PER_SHORT_DISTANCE_UNIT[units]),
      }),
    /** "240 m", or "1.2 km" from 1,000 m or ft. */
    formatShortDistance(distanceM) {
      const value = round(distanceM / METERS_PER_SHORT_DISTANCE_UNIT[units], -1);
      if (value >= MAX_SHORT_DISTANCE_VALUE) return formatDistance(distanceM);
      return t(`units.shortDistance.${units}`, { value });
    },
  };
}

function createTimeFormatter(uses24HourClock) {
  const formatTime = (timeMs) => format(timeMs, uses24HourClock ? 'HH:mm' : 'h:mm a');
  const formatRelativeTime = (keyPrefix, timeMs, nowMs) =>
    t(`${keyPrefix}.${getDayKey(timeMs, nowMs) ?? 'other'}`, {
      day: format(timeMs, DATE_PATTERN),
      time: formatTime(timeMs),
    });
  return {
    formatTime,
    /** "07:00–08:00", from a window's `HH:MM` times. */
    formatWindow: ({ start, end }) => [start, end].map(toReferenceTimeMs).map(formatTime).join('–'),
    /** "Tomorrow, 07:00" */
    formatDayAndTime: (timeMs, nowMs) =>
      t('time.dayAndTime', { day: formatDay(timeMs, nowMs), time: formatTime(timeMs) }),
    /** "at 07:00" or "tomorrow at 07:00", for use inside a sentence. */
    formatTimePhrase: (timeMs, nowMs) => formatRelativeTime('time.phrase', timeMs, nowMs),
    /** "13:00" or "13:00 tomorrow", for use after "until" or "by". */
    formatTimeWithDay: (timeMs, nowMs) => formatRelativeTime('time.withDay', timeMs, nowMs),
    /** A column heading: "07", "7 AM", "07:30", or the weekday at midnight. */
    formatHour(timeMs) {
      const date = new Date(timeMs);
      if (date.getMinutes() !== 0) return format(date, uses24HourClock ? 'HH:mm' : 'h:mm');
      if (date.getHours() === 0) return format(date, 'EEE');
      return format(date, uses24HourClock ? 'HH' : 'h a');
    },
  };
}

/** Creates the formatting functions that depend on the user's units and clock. */
export function createFormatter({ units, uses24HourClock }) {
  return { ...createDistanceFormatter(units), ...createTimeFormatter(uses24HourClock) };
}
