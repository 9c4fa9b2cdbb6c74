// A window is a wall-clock rule. An occurrence is that rule on one date: `{ date, startMs, endMs }`.
import { addDays } from 'date-fns/addDays';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { getClockTime, getLocalDate, getTimeOnDayMs, toReferenceTimeMs } from '../utils/time';

// These days cover every window within 2 h of the next 48 h, including those across midnight.
const DAY_OFFSETS = range(-2, 4);

/** A window may cross midnight, but `start` and `end` must differ. */
export function isWindowValid({ start, end }) {
  return start !== end;
}

/**
 * Returns the window with a new `start` (`HH:MM`). A start inside the window shortens it, and any
 * other start moves it with its duration unchanged.
 */
export function moveWindowStart(outdoorWindow, start) {
  const durationMs = getWallClockDurationMs(outdoorWindow);
  const shortenedWindow = { ...outdoorWindow, start };
  if (getWallClockDurationMs(shortenedWindow) <= durationMs) return shortenedWindow;
  return { ...outdoorWindow, start, end: getClockTime(toReferenceTimeMs(start) + durationMs) };
}

/** Returns the window of a weekday (0 is Sunday), or null when it has none or is turned off. */
export function getWeekdayWindow(windows, weekday) {
  const outdoorWindow =
    windows.find((other) => other.weekday === weekday) ??
    windows.find((other) => other.weekday === null);
  return outdoorWindow?.isEnabled ? outdoorWindow : null;
}

function getWallClockDurationMs({ start, end }) {
  const endDate = end > start ? '1970-01-01' : '1970-01-02';
  return Date.parse(`${endDate}T${end}:00Z`) - Date.parse(`1970-01-01T${start}:00Z`);
}

function createOccurrence({ start, end }, day) {
  const startMs = getTimeOnDayMs(day, start);
  const endMs = getTimeOnDayMs(end > start ? day : addDays(day, 1), end);
  return {
    date: getLocalDate(day),
    startMs,
    // A start inside the skipped daylight-saving hour moves forward, possibly past the end.
    endMs: endMs > startMs ? endMs : startMs + getWallClockDurationMs({ start, end }),
  };
}

/** Returns the occurrences from two days before `timeMs` to three days after it, in order. */
export function listWindowOccurrences(windows, timeMs) {
  const noonMs = getTimeOnDayMs(timeMs, '12:00');
  return DAY_OFFSETS.flatMap((dayOffset) => {
    const day = addDays(noonMs, dayOffset);
    const outdoorWindow = getWeekdayWindow(windows, day.getDay());
    return outdoorWindow ? [createOccurrence(outdoorWindow, day)] : [];
  });
}

/** Returns the occurrence that is running at `nowMs`, else the next one, else null. */
export function findNextOccurrence(occurrences, nowMs) {
  return occurrences.find(({ endMs }) => endMs > nowMs) ?? null;
}

/** Returns the occurrence that starts on the local day of `timeMs`, or null. */
export function findOccurrenceOnDay(occurrences, timeMs) {
  const localDate = getLocalDate(timeMs);
  return occurrences.find(({ date }) => date === localDate) ?? null;
}

/** Returns the share of an activity that is inside a window, or 1 when its day has no window. */
export function getTimeFit({ startMs, endMs, occurrences }) {
  const overlapMs = sumBy(occurrences, (occurrence) =>
    Math.max(0, Math.min(endMs, occurrence.endMs) - Math.max(startMs, occurrence.startMs)),
  );
  if (overlapMs > 0) return Math.min(1, overlapMs / (endMs - startMs));
  return findOccurrenceOnDay(occurrences, startMs) ? 0 : 1;
}
