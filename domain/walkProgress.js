import { advanceHypotheses, createInitialHypotheses } from './walkMatching';
import { getDistanceM, toPosition } from '../utils/geo';

/** A shorter walk is no workout, and does not make a scheduled route done. */
export const MIN_WALK_DISTANCE_M = 50;

const MAX_ACCURACY_M = 50;
const MIN_STEP_M = 10;
const STEP_ACCURACY_FACTOR = 3;
const ENDPOINT_RADIUS_M = 25;
// A round trip ends where it starts, so only the distance walked tells a finish from a return.
const MIN_FINISH_SHARE = 2 / 3;

export const INITIAL_PROGRESS = {
  /** The position along the planned route, and the direction of travel. */
  offsetM: 0,
  isReversed: false,
  isOffRoute: false,
  hasArrived: false,
  /** The distance covered in all, and since the user joined the route or last left its start. */
  walkedM: 0,
  departedM: 0,
  /** The sample that ended the last step. */
  stepSample: null,
  /** `{ position, hypotheses }` of the last step on the route, or null before the first. */
  match: null,
};

function getAccuracyM(sample) {
  return sample.accuracyM ?? 0;
}

export function isSampleAccurate(sample) {
  return getAccuracyM(sample) <= MAX_ACCURACY_M;
}

/** Returns the distance to the end of the route that the user is walking towards. */
export function getRemainingM({ offsetM, isReversed }, { path }) {
  return isReversed ? offsetM : path.lengthM - offsetM;
}

/** False when the end ahead is only a return to the start. */
export function isFinishAhead(progress, route) {
  if (route.routeType === 'oneWay') return !progress.isReversed;
  const totalM = progress.departedM + getRemainingM(progress, route);
  return totalM >= route.path.lengthM * MIN_FINISH_SHARE;
}

/** Returns 0 until the distance is long relative to the GPS error, so that jitter is no step. */
function getStepM({ stepSample }, sample) {
  const distanceM = stepSample ? getDistanceM(stepSample, sample) : 0;
  const minStepM = Math.max(MIN_STEP_M, getAccuracyM(sample) * STEP_ACCURACY_FACTOR);
  return distanceM >= minStepM ? distanceM : 0;
}

/** Keeps the hypotheses only at a step, so that standing still adds no cost to any of them. */
function matchSample({ match }, sample, { path, isStep }) {
  const accuracyM = getAccuracyM(sample);
  const hypotheses = advanceHypotheses(
    match?.hypotheses ?? createInitialHypotheses(path, accuracyM),
    {
      path,
      position: sample,
      movedM: match ? getDistanceM(match.position, sample) : 0,
      accuracyM,
    },
  );
  if (hypotheses.length === 0) return { isOffRoute: true };
  const [{ offsetM, isReversed }] = hypotheses;
  return {
    offsetM,
    isReversed,
    isOffRoute: false,
    match: isStep || !match ? { position: sample, hypotheses } : match,
  };
}

function restartRoute(progress, sample, { path }) {
  const match = {
    position: toPosition(path.polyline[0]),
    hypotheses: createInitialHypotheses(path, getAccuracyM(sample)),
  };
  return { ...progress, offsetM: 0, isReversed: false, departedM: 0, match };
}

/**
 * Returns the progress after a location sample. `route` is `{ routeType, path }`, where `path` is
 * a result of `measurePolyline`.
 */
export function advanceProgress(previous, sample, route) {
  const stepM = getStepM(previous, sample);
  const isStep = stepM > 0;
  const distances = {
    walkedM: previous.walkedM + stepM,
    departedM: previous.match ? previous.departedM + stepM : 0,
    stepSample: isStep ? sample : (previous.stepSample ?? sample),
  };
  if (previous.hasArrived) return { ...previous, ...distances };

  const progress = {
    ...previous,
    ...distances,
    ...matchSample(previous, sample, { path: route.path, isStep }),
  };
  if (progress.isOffRoute) return progress;
  const isAtEnd = getRemainingM(progress, route) <= ENDPOINT_RADIUS_M;
  if (isAtEnd && isFinishAhead(progress, route)) return { ...progress, hasArrived: true };
  const isAtStart = isAtEnd || progress.offsetM <= ENDPOINT_RADIUS_M;
  return isAtStart ? restartRoute(progress, sample, route) : progress;
}
