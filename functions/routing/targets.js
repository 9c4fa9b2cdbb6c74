import { getTrimmedLengthM } from './paths.js';
import { getDurationFactor, getRoundTripDurationFactor } from './slopes.js';

/** Just under 5 %, so that the limit also holds for lengths measured on another earth model. */
const LENGTH_TOLERANCE_SHARE = 0.045;
/** About a minute's walk. A short loop has too few combinations of blocks for a closer fit. */
const MIN_LENGTH_TOLERANCE_M = 75;
/** Just under 10 %. The search only estimates a loop's duration, so it needs more margin. */
const DURATION_TOLERANCE_SHARE = 0.095;

/** The most by which a loop's effective length may differ from the request's `targetM`. */
export const getLengthToleranceM = ({ targetM }) =>
  Math.max(LENGTH_TOLERANCE_SHARE * targetM, MIN_LENGTH_TOLERANCE_M);

/** The length of a candidate's whole route. */
export const getDistanceM = ({ routeType, lengthM }) =>
  routeType === 'outAndBack' ? 2 * lengthM : lengthM;

/** The length of level ground that takes the same time as a candidate's whole route. */
export function getLevelDistanceM(graph, { routeType, path }) {
  let distanceM = 0;
  path.arcs.forEach((arc, arcIndex) => {
    const factor =
      routeType === 'outAndBack'
        ? 2 * getRoundTripDurationFactor(graph, arc)
        : getDurationFactor(graph, arc);
    distanceM += factor * getTrimmedLengthM(graph, path, arcIndex);
  });
  return distanceM;
}

/** Whether a candidate has the requested distance or duration, within the tolerance. */
export function meetsTarget({ graph, request }, candidate) {
  const { targetM, hasDurationTarget } = request;
  return hasDurationTarget
    ? Math.abs(getLevelDistanceM(graph, candidate) - targetM) <= DURATION_TOLERANCE_SHARE * targetM
    : Math.abs(getDistanceM(candidate) - targetM) <= getLengthToleranceM(request);
}
