// Tells an instrument fault from a real local difference. A doubtful high reading is kept, and a
// doubtful low one is dropped.
import { computeSubIndex, computeSubIndices } from './subIndex.js';

/** @typedef {{ pollutant, network, getForecastValue(monitor, reading) }} MonitorContext */

// Real plumes have reached 3 times, and 110 AQI points above, every comparable reading.
const MIN_EXCESS_RATIO = 4;
const MIN_SPIKE_AQI_DIFFERENCE = 150;
// Particle monitors report a failure as their full-scale value, about 1,000 µg/m³.
const MIN_EXTREME_AQI = 900;

const DROPOUT_NEIGHBOR_COUNT = 3;
const MIN_DROPOUT_AQI_DIFFERENCE = 50;
// The weaker the evidence of a fault, the higher a reference must be, as a multiple of the AQI.
const MIN_DROPOUT_AQI_RATIOS = { constantReadings: 1.5, twoReferences: 2.3, oneReference: 4.5 };

/** Returns the reading of `monitor` that is nearest in time to `reading`. */
function findConcurrentReading(monitor, reading) {
  const getGapMs = ({ observedAtMs }) => Math.abs(observedAtMs - reading.observedAtMs);
  return monitor.readings.reduce((a, b) => (getGapMs(b) < getGapMs(a) ? b : a));
}

function listConcurrentValues({ network }, monitor, reading) {
  return network
    .findNeighbors(monitor)
    .map((neighbor) => findConcurrentReading(neighbor, reading).concentration);
}

/** Returns whether `reading` is over 4 times each neighboring monitor and the forecast. */
export function isIsolatedExcess(context, monitor, reading) {
  const neighborValues = listConcurrentValues(context, monitor, reading);
  const referenceValue = Math.max(...neighborValues, context.getForecastValue(monitor, reading));
  return neighborValues.length > 0 && reading.concentration > MIN_EXCESS_RATIO * referenceValue;
}

/** Lists the measured concentrations that can confirm or contradict a high `reading`. */
function listSpikeReferenceValues(context, monitor, reading) {
  const neighborValues = listConcurrentValues(context, monitor, reading);
  const ownValues = monitor.readings
    .filter(({ observedAtMs }) => observedAtMs !== reading.observedAtMs)
    .map(({ concentration }) => concentration);
  const closeNeighbors = context.network.findCloseNeighbors(monitor);

  if (computeSubIndex(context.pollutant, reading.concentration) >= MIN_EXTREME_AQI) {
    // Beside a close neighbor, an exact repeat is a stuck instrument and not a confirmation.
    const isStuckValue = (value) => closeNeighbors.length > 0 && value === reading.concentration;
    return [...neighborValues, ...ownValues.filter((value) => !isStuckValue(value))];
  }
  // Clean air far away, or an hour earlier, does not contradict smoke that has just arrived.
  const hasCloseReading = closeNeighbors.some(
    ({ readings }) => readings[0].observedAtMs >= reading.observedAtMs,
  );
  return hasCloseReading ? [...neighborValues, ...ownValues] : [];
}

/** A spike is far above the neighbors, the monitor's other hours and the forecast. */
function isSpike(context, monitor, reading) {
  const aqi = computeSubIndex(context.pollutant, reading.concentration);
  if (aqi <= MIN_SPIKE_AQI_DIFFERENCE) return false;
  const values = listSpikeReferenceValues(context, monitor, reading);
  const isFarBelow = (value) =>
    reading.concentration > MIN_EXCESS_RATIO * value &&
    aqi - computeSubIndex(context.pollutant, value) > MIN_SPIKE_AQI_DIFFERENCE;
  return (
    values.length > 0 &&
    values.every(isFarBelow) &&
    isFarBelow(context.getForecastValue(monitor, reading))
  );
}

/** Lists the latest concentration of each neighbor, nearest first and without spikes. */
function listLatestNeighborValues(context, monitor) {
  return context.network
    .findNeighbors(monitor)
    .filter((neighbor) => !isSpike(context, neighbor, neighbor.readings[0]))
    .map((neighbor) => neighbor.readings[0].concentration);
}

function hasConstantReadings({ readings }) {
  const [latest, ...earlier] = readings.map(({ concentration }) => concentration);
  return earlier.length > 0 && earlier.every((value) => value === latest);
}

/**
 * A dropout is far below two of its references: the three nearest neighbors and the forecast. With
 * fewer than two neighbors, the first reference is sufficient.
 */
function isDropout(context, monitor, reading) {
  const aqi = computeSubIndex(context.pollutant, reading.concentration);
  const neighborValues = listLatestNeighborValues(context, monitor);
  const referenceAqis = computeSubIndices(context.pollutant, [
    ...neighborValues.slice(0, DROPOUT_NEIGHBOR_COUNT),
    context.getForecastValue(monitor, reading),
  ]);
  const isFarAbove = (referenceAqi, minRatio) =>
    referenceAqi > minRatio * aqi && referenceAqi - aqi > MIN_DROPOUT_AQI_DIFFERENCE;

  const { constantReadings, twoReferences, oneReference } = MIN_DROPOUT_AQI_RATIOS;
  if (neighborValues.length < 2 && isFarAbove(referenceAqis[0], oneReference)) return true;
  const minRatio = hasConstantReadings(monitor) ? constantReadings : twoReferences;
  return referenceAqis.filter((referenceAqi) => isFarAbove(referenceAqi, minRatio)).length >= 2;
}

/**
 * Returns the latest reading of `monitor` that is not an outlier, or undefined.
 *
 * @param {MonitorContext} context
 */
export function findLatestValidReading(context, monitor) {
  return monitor.readings.find(
    (reading) => !isSpike(context, monitor, reading) && !isDropout(context, monitor, reading),
  );
}
