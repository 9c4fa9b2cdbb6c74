export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Hours in a reply before the current one. Also the current hour's index in the reply. */
export const PAST_HOUR_COUNT = 6;
export const MAX_FUTURE_HOUR_COUNT = 48;

/** Returns the start of the UTC hour that contains `timeMs`. */
export function getHourStartMs(timeMs) {
  return Math.floor(timeMs / HOUR_MS) * HOUR_MS;
}

/** Returns the start of each hour of a reply: the past hours, the current one and the future. */
export function listHourStartsMs(nowMs, futureHourCount) {
  return Array.from(
    { length: PAST_HOUR_COUNT + 1 + futureHourCount },
    (_, hourIndex) => getHourStartMs(nowMs) + (hourIndex - PAST_HOUR_COUNT) * HOUR_MS,
  );
}
