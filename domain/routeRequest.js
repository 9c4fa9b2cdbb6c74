// A request is `{ mode, targetDistanceM | targetDurationS, loop, avoidStairs, destination? }`.
import clamp from 'lodash/clamp';

import { FORECAST_HOUR_COUNT } from './hours';
import { getDistanceM, roundPosition } from '../utils/geo';

export const DEFAULT_REQUEST = {
  mode: 'walk',
  targetDistanceM: 3000,
  loop: true,
  avoidStairs: false,
};

export const DESTINATION_RANGE_M = { min: 100, max: 15_000 };

/** The server moves a start to a path at most this far away. */
export const MAX_START_SNAP_M = 500;

const SPEEDS_M_PER_S = { walk: 5000 / 3600, jog: 9000 / 3600 };
const ROUTE_DECIMAL_COUNT = 4;
const AQI_DECIMAL_COUNT = 3;
const NEARBY_REGION_DISTANCE_M = 50_000;
const RADIUS_STEP_M = 500;
const MAX_RADIUS_M = 30_000;
// Alternatives to a destination stay within this multiple of the straight-line distance.
const DESTINATION_REACH_FACTOR = 1.5;

export function getTargetDistanceM({ mode, targetDistanceM, targetDurationS }) {
  return targetDistanceM ?? targetDurationS * SPEEDS_M_PER_S[mode];
}

export function getTargetDurationS({ mode, targetDistanceM, targetDurationS }) {
  return targetDurationS ?? targetDistanceM / SPEEDS_M_PER_S[mode];
}

/** @returns {'tooNear' | 'tooFar' | null} */
export function getDestinationError(start, destination) {
  const distanceM = getDistanceM(start, destination);
  if (distanceM < DESTINATION_RANGE_M.min) return 'tooNear';
  return distanceM > DESTINATION_RANGE_M.max ? 'tooFar' : null;
}

/** Returns a `no-coverage` reply's `nearestRegion` if it is within 50 km of `start`, else null. */
export function findNearbyRegion(start, nearestRegion) {
  const isNearby = nearestRegion && getDistanceM(start, nearestRegion) <= NEARBY_REGION_DISTANCE_M;
  return isNearby ? nearestRegion : null;
}

/** Builds the `getRoutes` parameters: rounded coordinates, and no name or identifier. */
export function createRouteParams(start, { destination, ...request }) {
  const position = roundPosition(start, ROUTE_DECIMAL_COUNT);
  const { mode, loop, avoidStairs, targetDistanceM, targetDurationS } = request;
  const params = { ...position, mode, loop, avoidStairs };
  if (destination) {
    return { ...params, destination: roundPosition(destination, ROUTE_DECIMAL_COUNT) };
  }
  return targetDistanceM ? { ...params, targetDistanceM } : { ...params, targetDurationS };
}

function getMaxReachM(start, request) {
  if (request.destination) {
    return getDistanceM(start, request.destination) * DESTINATION_REACH_FACTOR;
  }
  return getTargetDistanceM(request) / (request.loop ? 2 : 1);
}

/** Builds the `getAqiGrid` parameters, with a radius that covers every route of the request. */
export function createAqiGridParams(start, request) {
  const reachM = getMaxReachM(start, request) + MAX_START_SNAP_M;
  return {
    ...roundPosition(start, AQI_DECIMAL_COUNT),
    hours: FORECAST_HOUR_COUNT,
    radiusM: clamp(Math.ceil(reachM / RADIUS_STEP_M) * RADIUS_STEP_M, MAX_RADIUS_M),
  };
}
