// A request has the fields of `DEFAULT_REQUEST`. `targetDurationS` can replace `targetDistanceM`,
// and a `destination` (`{ lat, lon, name }`) overrides either target. `isReversed` routes run from
// the destination back to the place.
import clamp from 'lodash/clamp';
import pick from 'lodash/pick';

import { FORECAST_HOUR_COUNT } from './hours';
import { getDistanceM, roundPosition } from '../utils/geo';

export const DEFAULT_REQUEST = {
  mode: 'walk',
  targetDistanceM: 3000,
  loop: true,
  avoidStairs: false,
  avoidHills: false,
  preferLit: false,
  variationIndex: 0,
  isReversed: false,
};

/** Level-ground speeds, until the user sets a pace. */
export const DEFAULT_SPEED_MPS_BY_MODE = { walk: 5000 / 3600, jog: 2.5 };

export const TARGET_DISTANCE_RANGE_M = { min: 500, max: 30_000 };
export const DESTINATION_RANGE_M = { min: 100, max: 15_000 };

/** The server moves a start to a path at most this far away. */
export const MAX_START_SNAP_M = 500;

const ROUTE_DECIMAL_COUNT = 4;
const AQI_DECIMAL_COUNT = 3;
const NEARBY_REGION_DISTANCE_M = 50_000;
const RADIUS_STEP_M = 500;
const MAX_RADIUS_M = 30_000;
// Alternatives to a destination stay within this multiple of the straight-line distance.
const DESTINATION_REACH_FACTOR = 1.5;

/** A stored duration is clamped, because a change of pace can take it out of the routable range. */
export function getTargetDurationS(request, speedMpsByMode) {
  const speedMps = speedMpsByMode[request.mode];
  if (request.targetDistanceM) return request.targetDistanceM / speedMps;
  const { min, max } = TARGET_DISTANCE_RANGE_M;
  return clamp(request.targetDurationS, Math.ceil(min / speedMps), Math.floor(max / speedMps));
}

export function getTargetDistanceM(request, speedMpsByMode) {
  const speedMps = speedMpsByMode[request.mode];
  return request.targetDistanceM ?? getTargetDurationS(request, speedMpsByMode) * speedMps;
}

/** @returns {'tooNear' | 'tooFar' | null} */
export function getDestinationError(start, destination) {
  const distanceM = getDistanceM(start, destination);
  if (distanceM < DESTINATION_RANGE_M.min) return 'tooNear';
  return distanceM > DESTINATION_RANGE_M.max ? 'tooFar' : null;
}

/** Returns `request` as a one-way trip to a `{ name, lat, lon }` destination. */
export function setDestination(request, destination) {
  return { ...request, destination, loop: false, isReversed: false, variationIndex: 0 };
}

/** Turns a trip to a destination into a loop of the request's target. Other requests are kept. */
export function removeDestination({ destination, ...request }) {
  return destination ? { ...request, loop: true, isReversed: false } : request;
}

/** Returns where a place's routes begin and end: `{ start, destination }`, the latter or null. */
export function getEndpoints(place, request = place.lastRequest) {
  const { destination = null, isReversed } = request;
  return isReversed ? { start: destination, destination: place } : { start: place, destination };
}

/** Returns a `no-coverage` reply's `nearestRegion` if it is within 50 km of `start`, else null. */
export function findNearbyRegion(start, nearestRegion) {
  const isNearby = nearestRegion && getDistanceM(start, nearestRegion) <= NEARBY_REGION_DISTANCE_M;
  return isNearby ? nearestRegion : null;
}

/** Builds the `getRoutes` parameters: rounded coordinates, and no name or identifier. */
export function createRouteParams(place, request, speedMpsByMode) {
  const { start, destination } = getEndpoints(place, request);
  const { targetDistanceM } = request;
  const params = {
    ...roundPosition(start, ROUTE_DECIMAL_COUNT),
    ...pick(request, ['mode', 'loop', 'avoidStairs', 'avoidHills', 'preferLit', 'variationIndex']),
    speedMps: speedMpsByMode[request.mode],
  };
  if (destination) {
    return { ...params, destination: roundPosition(destination, ROUTE_DECIMAL_COUNT) };
  }
  if (targetDistanceM) return { ...params, targetDistanceM };
  return { ...params, targetDurationS: getTargetDurationS(request, speedMpsByMode) };
}

function getMaxReachM(start, request, speedMpsByMode) {
  if (request.destination) {
    return getDistanceM(start, request.destination) * DESTINATION_REACH_FACTOR;
  }
  return getTargetDistanceM(request, speedMpsByMode) / (request.loop ? 2 : 1);
}

/** Builds the `getAqiGrid` parameters, with a radius that covers every route of the request. */
export function createAqiGridParams(start, request, speedMpsByMode) {
  const reachM = getMaxReachM(start, request, speedMpsByMode) + MAX_START_SNAP_M;
  return {
    ...roundPosition(start, AQI_DECIMAL_COUNT),
    hours: FORECAST_HOUR_COUNT,
    radiusM: clamp(Math.ceil(reachM / RADIUS_STEP_M) * RADIUS_STEP_M, MAX_RADIUS_M),
  };
}
