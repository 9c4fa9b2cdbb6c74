export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const MAX_PAST_HOUR_COUNT = 24;
export const MAX_FUTURE_HOUR_COUNT = 48;

/** Returns the start of the UTC hour that contains `timeMs`. */
export function floorToUtcHour(timeMs) {
  return Math.floor(timeMs / HOUR_MS) * HOUR_MS;
}

/** Lists the starts of the past hours, the current one (at index `pastHourCount`) and the future. */
export function listHourStartsMs({ nowMs, pastHourCount, futureHourCount }) {
  return Array.from(
    { length: pastHourCount + 1 + futureHourCount },
    (_, hourIndex) => floorToUtcHour(nowMs) + (hourIndex - pastHourCount) * HOUR_MS,
  );
}
