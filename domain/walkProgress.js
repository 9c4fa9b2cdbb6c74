import minBy from 'lodash/minBy';

import { createRuler, getDistanceM } from '../utils/geo';

const MAX_ACCURACY_M = 50;
const MIN_STEP_M = 10;
const STEP_ACCURACY_FACTOR = 3;
const MAX_DEVIATION_M = 40;
const CUE_PASSED_MARGIN_M = 10;
const ARRIVAL_RADIUS_M = 25;
const DEPARTURE_OFFSET_M = 100;

// A route can pass one position several times. A match costs its deviation from the route plus
// these penalties, in metres, for moving along the route by more than the user has moved.
const FORWARD_PENALTY_PER_M = 0.3;
const FORWARD_JUMP_PENALTY_M = 60;
const BACKWARD_JUMP_PENALTY_M = 70;
const MAX_BACKWARD_DRIFT_M = 100;
// Two samples can err in opposite directions, so the three limits above grow by twice `accuracyM`.
const JUMP_ACCURACY_FACTOR = 2;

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

function getAccuracyM(sample) {
  return sample.accuracyM ?? 0;
}

/** Projects a sample on every edge within 40 m plus its accuracy, as `{ offsetM, deviationM }`. */
function listMatches({ polyline, offsetsM }, sample) {
  const { lat, lon } = sample;
  const ruler = createRuler(lat);
  const matches = [];
  for (let index = 1; index < polyline.length; index += 1) {
    const from = [polyline[index - 1][1], polyline[index - 1][0]];
    const to = [polyline[index][1], polyline[index][0]];
    const deviationM = ruler.pointToSegmentDistance([lon, lat], from, to);
    if (deviationM <= MAX_DEVIATION_M + getAccuracyM(sample)) {
      const { t: fraction } = ruler.pointOnLine([from, to], [lon, lat]);
      const edgeLengthM = offsetsM[index] - offsetsM[index - 1];
      matches.push({ offsetM: offsetsM[index - 1] + fraction * edgeLengthM, deviationM });
    }
  }
  return matches;
}

function isBackwardDrift(advanceM, toleranceM) {
  return advanceM < 0 && -advanceM <= MAX_BACKWARD_DRIFT_M + toleranceM;
}

function getPenaltyM(advanceM, movedM, toleranceM) {
  if (isBackwardDrift(advanceM, toleranceM)) return -advanceM;
  if (advanceM < 0) return BACKWARD_JUMP_PENALTY_M + toleranceM;
  const penaltyM = Math.abs(advanceM - movedM) * FORWARD_PENALTY_PER_M;
  return Math.min(penaltyM, FORWARD_JUMP_PENALTY_M + toleranceM);
}

function matchToRoute({ offsetM, walkedM, matchedSample }, sample, path) {
  const movedM = matchedSample ? getDistanceM(matchedSample, sample) : 0;
  const toleranceM = getAccuracyM(sample) * JUMP_ACCURACY_FACTOR;
  // Before departure a round trip's last edges do not match, so walking on them is not an arrival.
  const maxOffsetM = offsetM < DEPARTURE_OFFSET_M ? path.lengthM / 2 + walkedM : Infinity;
  const match = minBy(
    listMatches(path, sample).filter((candidate) => candidate.offsetM <= maxOffsetM),
    (candidate) =>
      candidate.deviationM + getPenaltyM(candidate.offsetM - offsetM, movedM, toleranceM),
  );
  if (!match) return { isOffRoute: true };
  const isDrift = isBackwardDrift(match.offsetM - offsetM, toleranceM);
  return { isOffRoute: false, matchedSample: sample, offsetM: isDrift ? offsetM : match.offsetM };
}

/** Counts only steps that are long relative to the GPS error, so that jitter adds no distance. */
function accumulateDistance({ walkedM, anchorSample }, sample) {
  if (!anchorSample) return { anchorSample: sample };
  const stepM = getDistanceM(anchorSample, sample);
  if (stepM < Math.max(MIN_STEP_M, getAccuracyM(sample) * STEP_ACCURACY_FACTOR)) return {};
  return { walkedM: walkedM + stepM, anchorSample: sample };
}

export function isSampleAccurate(sample) {
  return getAccuracyM(sample) <= MAX_ACCURACY_M;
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
  const distanceM = path.lengthM - progress.offsetM;
  if (distanceM <= ARRIVAL_RADIUS_M) return { type: 'arrived' };
  if (progress.isOffRoute) return { type: progress.matchedSample ? 'offRoute' : 'goToStart' };
  const getRemainingM = ({ pointIndex }) => path.offsetsM[pointIndex] - progress.offsetM;
  const cue = turnCues.find((candidate) => getRemainingM(candidate) > -CUE_PASSED_MARGIN_M);
  if (cue) return { type: 'turn', distanceM: Math.max(0, getRemainingM(cue)), ...cue };
  return { type: 'finish', distanceM };
}
