// A warning is a fact other than the air that can rule a route out for one start time.
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';

import { isDarkAt } from './hours';
import { getPlaceTime } from './placeTime';
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { getDistanceM, toPosition } from '../utils/geo';

const MINUTES_PER_DAY = 24 * 60;
const CLOSURE_SAMPLE_INTERVAL_MS = 15 * MINUTE_MS;
const DELAY_MARGIN_MS = 10 * MINUTE_MS;
const MIN_NOTABLE_DISTANCE_M = 100;

function isOpenAt({ openIntervalsByMonth }, { monthIndex, weekdayIndex, minuteOfDay }) {
  const minuteOfWeek = weekdayIndex * MINUTES_PER_DAY + minuteOfDay;
  return openIntervalsByMonth[monthIndex].some(
    ([startMinute, endMinute]) => minuteOfWeek >= startMinute && minuteOfWeek < endMinute,
  );
}

/** Lists times from entering a restriction to leaving it, allowing for a late finish. */
function listPassingTimes({ pointIndex, endPointIndex }, { route, startMs }) {
  const { offsetsM, lengthM } = route.path;
  const getArrivalMs = (offsetM) => startMs + (offsetM / lengthM) * route.durationS * SECOND_MS;
  const exitMs = getArrivalMs(offsetsM[endPointIndex] ?? lengthM) + DELAY_MARGIN_MS;
  return [...range(getArrivalMs(offsetsM[pointIndex]), exitMs, CLOSURE_SAMPLE_INTERVAL_MS), exitMs];
}

function mayBeClosedOnPassing(restriction, { route, grid, startMs }) {
  return (
    restriction.openIntervalsByMonth === null ||
    listPassingTimes(restriction, { route, startMs }).some(
      (timeMs) => !isOpenAt(restriction, getPlaceTime(grid, timeMs)),
    )
  );
}

/** Lists each gate, way or park of `accessRestrictions` once, however often the route passes it. */
function listRestrictions(context) {
  const passesByKey = groupBy(context.route.accessRestrictions, ({ name, openingHours }) =>
    JSON.stringify([name, openingHours]),
  );
  return Object.values(passesByKey).map((passes) => ({
    name: passes[0].name,
    openingHours: passes[0].openingHours,
    mayBeClosed: passes.some((pass) => mayBeClosedOnPassing(pass, context)),
  }));
}

function getNotableDistanceM(distanceM) {
  return distanceM >= MIN_NOTABLE_DISTANCE_M ? distanceM : 0;
}

/**
 * `route` is from `createCandidates`, `destination` is a position or null, and `grid` gives the
 * place's time zone. Distances under 100 m are returned as 0.
 *
 * @returns {{ restrictions: { name, openingHours, mayBeClosed }[], mayBeClosed: boolean,
 *   unlitDistanceM: number, isUnlitAfterDark: boolean, startOffsetM: number, endOffsetM: number }}
 */
export function getRouteWarnings({ route, destination, grid, startMs }) {
  const restrictions = listRestrictions({ route, grid, startMs });
  const unlitDistanceM = getNotableDistanceM(route.unlitShare * route.distanceM);
  const end = toPosition(route.polyline.at(-1));
  const endMs = startMs + route.durationS * SECOND_MS;
  return {
    restrictions,
    mayBeClosed: restrictions.some(({ mayBeClosed }) => mayBeClosed),
    unlitDistanceM,
    isUnlitAfterDark: unlitDistanceM > 0 && (isDarkAt(end, startMs) || isDarkAt(end, endMs)),
    startOffsetM: getNotableDistanceM(route.startOffsetM),
    endOffsetM: destination ? getNotableDistanceM(getDistanceM(end, destination)) : 0,
  };
}
