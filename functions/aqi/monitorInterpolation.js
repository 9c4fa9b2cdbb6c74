import CheapRuler from 'cheap-ruler';

const MAX_MONITOR_DISTANCE_M = 40_000;

// Keeps the weight finite at a monitor's own position.
const MIN_MONITOR_DISTANCE_M = 1;

/** Returns the distance from `position` to each reading's monitor, across the antimeridian too. */
export function measureDistancesM(readings, position) {
  const ruler = new CheapRuler(position.lat, 'meters');
  return readings.map(({ lat, lon }) => ruler.distance([position.lon, position.lat], [lon, lat]));
}

/** Keeps the readings of monitors within 40 km of `position`. */
export function filterNearbyReadings(readings, position) {
  const distancesM = measureDistancesM(readings, position);
  return readings.filter((_, index) => distancesM[index] <= MAX_MONITOR_DISTANCE_M);
}

function computeWeightedMean(readings, position, getValue) {
  let weightedSum = 0;
  let weightSum = 0;
  measureDistancesM(readings, position).forEach((distanceM, index) => {
    const weight = 1 / Math.max(distanceM, MIN_MONITOR_DISTANCE_M) ** 2;
    weightedSum += weight * getValue(readings[index]);
    weightSum += weight;
  });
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
