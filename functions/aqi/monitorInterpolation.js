import { createDistanceMeasurer } from './distance.js';

export const MAX_MONITOR_DISTANCE_M = 60_000;

// A monitor's influence falls linearly from 1 to 0 over these distances, so that no estimate jumps
// with the position. Clean air far away is weaker evidence than polluted air far away.
const UPWARD_RANGE = { fullM: 25_000, zeroM: MAX_MONITOR_DISTANCE_M };
const DOWNWARD_RANGE = { fullM: 10_000, zeroM: 40_000 };

// Keeps the weight finite at a monitor's own position.
const MIN_MONITOR_DISTANCE_M = 1;

function getInfluence(distanceM, { fullM, zeroM }) {
  return Math.max(0, Math.min(1, (zeroM - distanceM) / (zeroM - fullM)));
}

function weighObservations(observations, position) {
  const measureDistanceM = createDistanceMeasurer(position);
  return observations
    .map((observation) => {
      const distanceM = Math.max(measureDistanceM(observation), MIN_MONITOR_DISTANCE_M);
      const areaWeight = getInfluence(distanceM, UPWARD_RANGE);
      return { observation, distanceM, areaWeight, localWeight: areaWeight / distanceM ** 2 };
    })
    .filter(({ areaWeight }) => areaWeight > 0);
}

function computeWeightedMean(entries, getWeight, getValue) {
  let weightedSum = 0;
  let weightSum = 0;
  for (const entry of entries) {
    weightedSum += getWeight(entry) * getValue(entry.observation);
    weightSum += getWeight(entry);
  }
  return weightedSum / weightSum;
}

const computeLocalMean = (entries, getValue) =>
  computeWeightedMean(entries, ({ localWeight }) => localWeight, getValue);
const computeAreaMean = (entries, getValue) =>
  computeWeightedMean(entries, ({ areaWeight }) => areaWeight, getValue);

/** Returns the share of `residual` to apply. Several distant monitors count for more than one. */
function combineInfluences(entries, residual) {
  const range = residual < 0 ? DOWNWARD_RANGE : UPWARD_RANGE;
  return (
    1 - entries.reduce((rest, { distanceM }) => rest * (1 - getInfluence(distanceM, range)), 1)
  );
}

/**
 * Interpolates `observations` at `position`, or returns null when none is within range.
 *
 * @returns {{ concentration, influence, localCorrection, areaCorrection } | null} `concentration`
 *   and `localCorrection` are weighted by inverse squared distance, and `areaCorrection` evenly.
 *   The corrections are mean residuals scaled by the monitors' `influence`, from 0 to 1.
 */
export function interpolateObservations(observations, position) {
  const entries = weighObservations(observations, position);
  if (entries.length === 0) return null;
  const localResidual = computeLocalMean(entries, ({ residual }) => residual);
  // An isolated excess persists only as far as it reaches the position.
  const areaResidual = computeAreaMean(entries, ({ residual, isIsolatedExcess }) =>
    isIsolatedExcess ? Math.min(residual, localResidual) : residual,
  );
  const influence = combineInfluences(entries, localResidual);
  return {
    concentration: computeLocalMean(entries, ({ concentration }) => concentration),
    influence,
    localCorrection: localResidual * influence,
    areaCorrection: areaResidual * combineInfluences(entries, areaResidual),
  };
}

/**
 * Returns the weighted median `observedAtMs` of the observations in range of `position`. One
 * distant monitor that reports early thus cannot make the mean look fresh, and one that reports
 * late cannot make it look stale.
 */
export function getMedianObservedAtMs(observations, position) {
  const entries = weighObservations(observations, position);
  const getWeightShareSince = (timeMs) =>
    computeLocalMean(entries, ({ observedAtMs }) => (observedAtMs >= timeMs ? 1 : 0));
  return [...new Set(observations.map(({ observedAtMs }) => observedAtMs))]
    .sort((first, second) => second - first)
    .find((timeMs) => getWeightShareSince(timeMs) >= 0.5);
}
