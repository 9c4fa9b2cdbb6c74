import { tzOffset } from '@date-fns/tz';
import findTimeZone from '@photostructure/tz-lookup';

/** Returns the civil time's offset from UTC at a position, in minutes east, at each of `timesMs`. */
export function listUtcOffsetsMinutes({ lat, lon }, timesMs) {
  const timeZone = findTimeZone(lat, lon);
  return timesMs.map((timeMs) => tzOffset(timeZone, new Date(timeMs)));
}
