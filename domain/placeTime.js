// Screens show times in the device's zone. These functions read the wall clock at the place instead.
import clamp from 'lodash/clamp';

import { MINUTE_MS } from '../constants/time';
import { getEpochHour } from '../utils/time';

/** Returns the offset of the grid's hour that is nearest to `timeMs`, or null when it has none. */
function findUtcOffsetMinutes(grid, timeMs) {
  if (!grid?.hourlyGrids.length) return null;
  const { hourlyGrids } = grid;
  const hourIndex = getEpochHour(timeMs) - getEpochHour(Date.parse(hourlyGrids[0].time));
  return hourlyGrids[clamp(hourIndex, 0, hourlyGrids.length - 1)].utcOffsetMinutes;
}

/**
 * Returns the wall clock at a grid's position, or the device's when the grid gives no offset.
 * `monthIndex` is 0 in January, and `weekdayIndex` 0 on Monday.
 *
 * @returns {{ monthIndex, weekdayIndex, minuteOfDay, isDeviceTimeZone: boolean }}
 */
export function getPlaceTime(grid, timeMs) {
  const deviceOffsetMinutes = -new Date(timeMs).getTimezoneOffset();
  const offsetMinutes = findUtcOffsetMinutes(grid, timeMs) ?? deviceOffsetMinutes;
  const date = new Date(timeMs + offsetMinutes * MINUTE_MS);
  return {
    monthIndex: date.getUTCMonth(),
    weekdayIndex: (date.getUTCDay() + 6) % 7,
    minuteOfDay: date.getUTCHours() * 60 + date.getUTCMinutes(),
    isDeviceTimeZone: offsetMinutes === deviceOffsetMinutes,
  };
}
