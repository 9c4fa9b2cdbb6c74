// A warning is a fact other than the air that can rule a route out for one start time.
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';

import { isDarkAt } from './hours';
import { getPlaceTime } from './placeTime';
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { toPosition } from '../utils/geo';

const MINUTES_PER_DAY = 24 * 60;
const CLOSURE_SAMPLE_INTERVAL_MS = 15 * MINUTE_MS;
const MIN_UNLIT_DISTANCE_M = 100;
const MIN_START_OFFSET_M = 100;

function isOpenAt({ openIntervalsByMonth }, { monthIndex, weekdayIndex, minuteOfDay }) {
  const minuteOfWeek = weekdayIndex * MINUTES_PER_DAY + minuteOfDay;
  return openIntervalsByMonth[monthIndex].some(
    ([startMinute, endMinute]) => minuteOfWeek >= startMinute && minuteOfWeek < endMinute,
  );
}

/**
 * Lists a route's distinct `accessRestrictions`, each with `mayBeClosed`: its hours are unreadable,
 * or it is closed at some time between the start and the finish. A restriction gives only the point
 * at which it begins, and a loop can be walked either way, so the time of passing it is unknown.
 */
function listRestrictions({ accessRestrictions }, { grid, startMs, endMs }) {
  if (accessRestrictions.length === 0) return [];
  const placeTimes = [...range(startMs, endMs, CLOSURE_SAMPLE_INTERVAL_MS), endMs - 1].map(
    (timeMs) => getPlaceTime(grid, timeMs),
  );
  return uniqBy(accessRestrictions, ({ name, openingHours }) => `${name}:${openingHours}`).map(
    (restriction) => ({
      name: restriction.name,
      openingHours: restriction.openingHours,
      mayBeClosed:
        restriction.openIntervalsByMonth === null ||
        placeTimes.some((placeTime) => !isOpenAt(restriction, placeTime)),
    }),
  );
}

/**
 * `unlitDistanceM` and `startOffsetM` are 0 when they are too small to mention. `grid` gives the
 * place's time zone.
 *
 * @returns {{ restrictions: { name, openingHours, mayBeClosed }[], mayBeClosed: boolean,
 *   unlitDistanceM: number, isUnlitAfterDark: boolean, startOffsetM: number }}
 */
export function getRouteWarnings({ route, grid, startMs }) {
  const endMs = startMs + route.durationS * SECOND_MS;
  const restrictions = listRestrictions(route, { grid, startMs, endMs });
  const unlitDistanceM = route.unlitShare * route.distanceM;
  const isUnlit = unlitDistanceM >= MIN_UNLIT_DISTANCE_M;
  const start = toPosition(route.polyline[0]);
  return {
    restrictions,
    mayBeClosed: restrictions.some(({ mayBeClosed }) => mayBeClosed),
    unlitDistanceM: isUnlit ? unlitDistanceM : 0,
    isUnlitAfterDark: isUnlit && (isDarkAt(start, startMs) || isDarkAt(start, endMs)),
    startOffsetM: route.startOffsetM >= MIN_START_OFFSET_M ? route.startOffsetM : 0,
  };
}
