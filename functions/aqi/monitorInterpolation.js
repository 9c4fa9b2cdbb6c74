import CheapRuler from 'cheap-ruler';

const MAX_MONITOR_DISTANCE_M = 40_000;

// Keeps the weight finite at a monitor's own position.
const MIN_MONITOR_DISTANCE_M = 1;

/** Returns a function for the distance from `position` to `{ lat, lon }`, across ±180° too. */
export function createDistanceMeasurer(position) {
  const ruler = new CheapRuler(position.lat, 'meters');
  const origin = [position.lon, position.lat];
  return ({ lat, lon }) => ruler.distance(origin, [lon, lat]);
}

/** Keeps the readings of monitors within 40 km of `position`. */
export function filterNearbyReadings(readings, position) {
  const measureDistanceM = createDistanceMeasurer(position);
  return readings.filter((reading) => measureDistanceM(reading) <= MAX_MONITOR_DISTANCE_M);
}

function computeWeightedMean(readings, position, getValue) {
  const measureDistanceM = createDistanceMeasurer(position);
  let weightedSum = 0;
  let weightSum = 0;
  for (const reading of readings) {
    const distanceM = Math.max(measureDistanceM(reading), MIN_MONITOR_DISTANCE_M);
    const weight = 1 / (distanceM * distanceM);
    weightedSum += weight * getValue(reading);
    weightSum += weight;
  }
  return weightedSum / weightSum;
}

/** Returns the inverse-distance-squared mean of `readings` at `position`, or NaN with none. */
export function interpolateReadings(readings, position) {
  return computeWeightedMean(readings, position, (reading) => reading.concentration);
}

/**
 * Returns the weighted median `observedAtMs` of the readings behind the mean at `position`, or
 * undefined with none. One distant monitor that reports early thus cannot make the mean look
 * fresh, and one that reports late cannot make it look stale.
 */
export function getMedianObservedAtMs(readings, position) {
  const getWeightShareSince = (timeMs) =>
    computeWeightedMean(readings, position, (reading) => (reading.observedAtMs >= timeMs ? 1 : 0));
  return [...new Set(readings.map((reading) => reading.observedAtMs))]
    .sort((first, second) => second - first)
    .find((timeMs) => getWeightShareSince(timeMs) >= 0.5);
}
