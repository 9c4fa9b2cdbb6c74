// The rules for requesting an AQI grid and for accepting the reply.
import { HOUR_MS, MINUTE_MS } from '../constants/time';
import { getEpochHour, toIsoString } from '../utils/time';

const PAST_HOUR_COUNT = { default: 6, max: 24 };

// An hour that begins up to 2 h after a window's end is still compared with the window's start.
const BASELINE_RETENTION_MS = 3 * HOUR_MS;

// The server counts past hours from its own clock, which can be in the next hour already.
const SERVER_CLOCK_LEAD_MS = 15 * MINUTE_MS;

// The forecast models run every 12 h, so a grid that is older by less can hold the same run.
const MODEL_RUN_INTERVAL_MS = 12 * HOUR_MS;

/** Returns the `pastHourCount` that reaches the current window's start, or null if the default does. */
export function getPastHourCount(occurrences, nowMs) {
  const occurrence = occurrences.find(({ endMs }) => endMs + BASELINE_RETENTION_MS > nowMs);
  if (!occurrence) return null;
  const hourCount = getEpochHour(nowMs + SERVER_CLOCK_LEAD_MS) - getEpochHour(occurrence.startMs);
  return hourCount > PAST_HOUR_COUNT.default ? Math.min(hourCount, PAST_HOUR_COUNT.max) : null;
}

/** Caps `fetchedAt` and each `observedAt` at `nowMs`, for a device whose clock is behind. */
export function clampGridTimes(grid, nowMs) {
  const clampTime = (isoTime) => toIsoString(Math.min(Date.parse(isoTime), nowMs));
  return {
    ...grid,
    fetchedAt: clampTime(grid.fetchedAt),
    hourlyGrids: grid.hourlyGrids.map((hour) => ({
      ...hour,
      observedAt: hour.observedAt && clampTime(hour.observedAt),
    })),
  };
}

function hasValueFrom(grid, timeMs) {
  return grid.hourlyGrids
    .filter(({ time }) => getEpochHour(Date.parse(time)) >= getEpochHour(timeMs))
    .some(({ aqiValues }) => aqiValues.some((aqi) => aqi !== null));
}

/** Returns the time of the grid's newest input: its forecast or a monitor reading. */
function getNewestInputMs({ fetchedAt, hourlyGrids }) {
  const observationTimes = hourlyGrids.flatMap(({ observedAt }) => observedAt ?? []);
  return Math.max(...[fetchedAt, ...observationTimes].map((isoTime) => Date.parse(isoTime)));
}

/** Describes why `grid` must not replace `heldGrid` (which can be null), or returns null. */
export function getGridDefect({ grid, heldGrid, nowMs }) {
  if (!hasValueFrom(grid, nowMs)) return 'The grid has no AQI value from the current hour on.';
  if (!heldGrid) return null;
  const heldInputMs = getNewestInputMs(heldGrid);
  const isOutdated = heldInputMs - getNewestInputMs(grid) > MODEL_RUN_INTERVAL_MS;
  // After the clock is set back, the held grid's age is unknown, and any reply replaces it.
  return isOutdated && heldInputMs <= nowMs
    ? 'The grid is over 12 h older than the cached grid.'
    : null;
}
