// Tells an instrument fault from a real local difference. A doubtful high reading is kept, and a
// doubtful low one is dropped.
import { computeSubIndex } from './subIndex.js';

// Real plumes have reached 3 times, and 110 AQI points above, every comparable reading.
const MIN_SPIKE_RATIO = 4;
const MIN_SPIKE_AQI_EXCESS = 150;

// In smoke, about 1 real reading in 500 is below a fifth of the median of its neighbors.
const MIN_SHARE_OF_MEDIAN = 0.2;
// A single neighbor or the forecast is weaker evidence than a median.
const MIN_SHARE_OF_SINGLE_VALUE = 0.1;
const MAX_GOOD_AQI = 50;

/** Returns the reading of `monitor` that is nearest in time to `reading`. */
function findConcurrentReading(monitor, reading) {
  const getGapMs = ({ observedAtMs }) => Math.abs(observedAtMs - reading.observedAtMs);
  return monitor.readings.reduce((a, b) => (getGapMs(b) < getGapMs(a) ? b : a));
}

function isFarAbove(pollutant, { concentration }, referenceValue) {
  return (
    concentration > MIN_SPIKE_RATIO * referenceValue &&
    computeSubIndex(pollutant, concentration) - computeSubIndex(pollutant, referenceValue) >
      MIN_SPIKE_AQI_EXCESS
  );
}

/** Returns whether `reading` is far above each neighboring monitor and the forecast. */
export function isIsolatedExcess({ pollutant, network, getForecastValue }, monitor, reading) {
  const neighbors = network.findNeighbors(monitor);
  return (
    neighbors.length > 0 &&
    neighbors.every((neighbor) =>
      isFarAbove(pollutant, reading, findConcurrentReading(neighbor, reading).concentration),
    ) &&
    isFarAbove(pollutant, reading, getForecastValue(monitor, reading))
  );
}

/** A spike is an isolated excess that none of the monitor's other hours confirms. */
function isSpike(context, monitor, reading) {
  return (
    monitor.readings.every(
      (other) => other === reading || isFarAbove(context.pollutant, reading, other.concentration),
    ) && isIsolatedExcess(context, monitor, reading)
  );
}

function listNeighborValues(context, monitor, reading) {
  const values = [];
  for (const neighbor of context.network.findNeighbors(monitor)) {
    const neighborReading = findConcurrentReading(neighbor, reading);
    if (!isSpike(context, neighbor, neighborReading)) values.push(neighborReading.concentration);
  }
  return values.sort((a, b) => a - b);
}

/** A dropout is far below neighbors that are not Good or, with no neighbor, such a forecast. */
function isDropout(context, monitor, reading) {
  const values = listNeighborValues(context, monitor, reading);
  const lowerMedian = values[Math.floor((values.length - 1) / 2)];
  const referenceValue = lowerMedian ?? context.getForecastValue(monitor, reading);
  const minShare = values.length > 1 ? MIN_SHARE_OF_MEDIAN : MIN_SHARE_OF_SINGLE_VALUE;
  return (
    reading.concentration < minShare * referenceValue &&
    computeSubIndex(context.pollutant, referenceValue) > MAX_GOOD_AQI
  );
}

/**
 * Returns the latest reading of `monitor` that is not an outlier, or undefined.
 *
 * @param context `{ pollutant, network, getForecastValue(monitor, reading) }`
 */
export function findLatestValidReading(context, monitor) {
  return monitor.readings.find(
    (reading) => !isSpike(context, monitor, reading) && !isDropout(context, monitor, reading),
  );
}
