import minBy from 'lodash/minBy';

import { createRuler, getDistanceM } from '../utils/geo';

const MAX_ACCURACY_M = 50;
const MIN_STEP_M = 10;
const STEP_ACCURACY_FACTOR = 3;
const MAX_DEVIATION_M = 40;
const CUE_PASSED_MARGIN_M = 10;
const ARRIVAL_RADIUS_M = 25;

// A route can pass one position several times. A match costs its deviation from the route plus
// these penalties, in metres, for moving along the route by more than the user has moved.
const FORWARD_PENALTY_PER_M = 0.3;
const FORWARD_JUMP_PENALTY_M = 60;
const BACKWARD_JUMP_PENALTY_M = 70;
const MAX_BACKWARD_DRIFT_M = 100;

/**
 * `offsetM` is the position along the planned route and `walkedM` the distance actually covered.
 * `matchedSample` is the last sample on the route, and `anchorSample` the last one in `walkedM`.
 */
export const INITIAL_PROGRESS = {
  offsetM: 0,
  walkedM: 0,
  isOffRoute: false,
  matchedSample: null,
  anchorSample: null,
};

/** Projects a position on every edge within 40 m. Returns `{ offsetM, deviationM }` for each. */
function listMatches({ polyline, offsetsM }, { lat, lon }) {
  const ruler = createRuler(lat);
  const matches = [];
  for (let index = 1; index < polyline.length; index += 1) {
    const from = [polyline[index - 1][1], polyline[index - 1][0]];
    const to = [polyline[index][1], polyline[index][0]];
    const deviationM = ruler.pointToSegmentDistance([lon, lat], from, to);
    if (deviationM <= MAX_DEVIATION_M) {
      const { t: fraction } = ruler.pointOnLine([from, to], [lon, lat]);
      const edgeLengthM = offsetsM[index] - offsetsM[index - 1];
      matches.push({ offsetM: offsetsM[index - 1] + fraction * edgeLengthM, deviationM });
    }
  }
  return matches;
}

function getPenaltyM(advanceM, movedM) {
  if (advanceM < -MAX_BACKWARD_DRIFT_M) return BACKWARD_JUMP_PENALTY_M;
  if (advanceM < 0) return -advanceM;
  return Math.min(Math.abs(advanceM - movedM) * FORWARD_PENALTY_PER_M, FORWARD_JUMP_PENALTY_M);
}

function matchToRoute({ offsetM, matchedSample }, sample, path) {
  const movedM = matchedSample ? getDistanceM(matchedSample, sample) : 0;
  // A walk joins in the first half, so approaching a loop's start along its end is not an arrival.
  const maxOffsetM = matchedSample ? path.lengthM : path.lengthM / 2;
  const match = minBy(
    listMatches(path, sample).filter((candidate) => candidate.offsetM <= maxOffsetM),
    (candidate) => candidate.deviationM + getPenaltyM(candidate.offsetM - offsetM, movedM),
  );
  if (!match) return { isOffRoute: true };
  const isDrift = match.offsetM < offsetM && offsetM - match.offsetM <= MAX_BACKWARD_DRIFT_M;
  return { isOffRoute: false, matchedSample: sample, offsetM: isDrift ? offsetM : match.offsetM };
}

/** Counts only steps that are long relative to the GPS error, so that jitter adds no distance. */
function accumulateDistance({ walkedM, anchorSample }, sample) {
  if (!anchorSample) return { anchorSample: sample };
  const stepM = getDistanceM(anchorSample, sample);
  if (stepM < Math.max(MIN_STEP_M, (sample.accuracyM ?? 0) * STEP_ACCURACY_FACTOR)) return {};
  return { walkedM: walkedM + stepM, anchorSample: sample };
}

export function isSampleAccurate({ accuracyM }) {
  return (accuracyM ?? 0) <= MAX_ACCURACY_M;
}

/** Returns the progress after a location sample. `path` is a result of `measurePolyline`. */
export function advanceProgress(progress, sample, path) {
  return {
    ...progress,
    ...matchToRoute(progress, sample, path),
    ...accumulateDistance(progress, sample),
  };
}

/**
 * Returns what the user must do next.
 *
 * @returns {{ type: 'goToStart' | 'offRoute' | 'arrived' } | { type: 'finish', distanceM }
 *   | { type: 'turn', distanceM, pointIndex, turnDirection, streetName }}
 */
export function getNextInstruction({ progress, path, turnCues }) {
  if (progress.isOffRoute) return { type: progress.matchedSample ? 'offRoute' : 'goToStart' };
  const getRemainingM = ({ pointIndex }) => path.offsetsM[pointIndex] - progress.offsetM;
  const cue = turnCues.find((candidate) => getRemainingM(candidate) > -CUE_PASSED_MARGIN_M);
  if (cue) return { type: 'turn', distanceM: Math.max(0, getRemainingM(cue)), ...cue };
  const distanceM = path.lengthM - progress.offsetM;
  return distanceM <= ARRIVAL_RADIUS_M ? { type: 'arrived' } : { type: 'finish', distanceM };
}
