import { createDistanceMeasurer } from './distance.js';
import { MAX_MONITOR_DISTANCE_M } from './monitorInterpolation.js';
import { findLatestValidReading, isIsolatedExcess } from './outliers.js';
import { HOUR_MS } from './time.js';

/**
 * @typedef {object} Observation One monitor's latest valid reading, compared with the forecast.
 * @property {number} lat
 * @property {number} lon
 * @property {number} observedAtMs
 * @property {number} concentration
 * @property {number} residual `concentration` minus the forecast for that position and hour.
 * @property {boolean} isIsolatedExcess Such a residual says nothing about the wider area.
 */

// The hours that can replace a gap in the forecast at a reading's own hour, nearest first.
const REFERENCE_HOUR_OFFSETS = [0, -1, 1, -2, 2, -3, 3];

/** Without a forecast the result is 0, so that a reading can only raise an estimate. */
function findForecastValue({ forecast, pollutant, position, timeMs }) {
  for (const hourOffset of REFERENCE_HOUR_OFFSETS) {
    const [value] = forecast.interpolateSeries(pollutant, position, [
      timeMs + hourOffset * HOUR_MS,
    ]);
    if (!Number.isNaN(value)) return value;
  }
  return 0;
}

/** Returns a memoized `getForecastValue(monitor, reading)`, for the reading's averaging hour. */
function createForecastLookup(forecast, pollutant) {
  const valuesByReading = new Map();
  return (position, reading) => {
    if (!valuesByReading.has(reading)) {
      const timeMs = reading.observedAtMs - HOUR_MS;
      valuesByReading.set(reading, findForecastValue({ forecast, pollutant, position, timeMs }));
    }
    return valuesByReading.get(reading);
  };
}

function computeResidual({ getForecastValue }, monitor, reading) {
  return reading.concentration - getForecastValue(monitor, reading);
}

/**
 * Returns the median rise of the close neighbors' residuals since `reading`, or 0. Without it, a
 * monitor that publishes late would hide pollution that the others already measure.
 */
function computeMissedRise(context, monitor, reading) {
  const isLater = ({ observedAtMs }) => observedAtMs > reading.observedAtMs;
  const rises = [];
  for (const neighbor of context.network.findCloseNeighbors(monitor)) {
    if (!isLater(neighbor.readings[0])) continue;
    const before = neighbor.readings.find((other) => !isLater(other));
    const after = findLatestValidReading(context, neighbor);
    if (!before || !after || !isLater(after)) continue;
    // A neighbor that only rises to this monitor's level shows no rise here.
    const baseline = Math.max(
      computeResidual(context, neighbor, before),
      computeResidual(context, monitor, reading),
    );
    rises.push(computeResidual(context, neighbor, after) - baseline);
  }
  const lowerMedian = rises.sort((a, b) => a - b)[Math.floor((rises.length - 1) / 2)];
  return Math.max(0, lowerMedian ?? 0);
}

/** @returns {Observation[]} Those of `network` that are in range of any sample of `grid`. */
export function listObservations({ pollutant, grid, forecast, network }) {
  const cornerDistanceM = createDistanceMeasurer(grid.center)(grid.positions[0]);
  const monitors = network.findMonitors(grid.center, cornerDistanceM + MAX_MONITOR_DISTANCE_M);
  const getForecastValue = createForecastLookup(forecast, pollutant);
  const context = { pollutant, network, getForecastValue };

  return monitors.flatMap((monitor) => {
    const reading = findLatestValidReading(context, monitor);
    if (!reading) return [];
    const rise = computeMissedRise(context, monitor, reading);
    return {
      lat: monitor.lat,
      lon: monitor.lon,
      observedAtMs: reading.observedAtMs,
      concentration: reading.concentration + rise,
      residual: computeResidual(context, monitor, reading) + rise,
      isIsolatedExcess: isIsolatedExcess(context, monitor, reading),
    };
  });
}
