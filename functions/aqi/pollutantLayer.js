import { createSeriesCorrector } from './correction.js';
import { createDistanceMeasurer } from './distance.js';
import { interpolateSeries } from './forecastLattice.js';
import { interpolateObservations, MAX_MONITOR_DISTANCE_M } from './monitorInterpolation.js';
import { findLatestValidReading, isIsolatedExcess } from './outliers.js';
import { HOUR_MS } from './time.js';

// The hours that can stand in for a gap in the forecast at a reading's own hour, nearest first.
const REFERENCE_HOUR_OFFSETS = [0, -1, 1, -2, 2, -3, 3];

/**
 * Returns `getForecastValue(monitor, reading)`: the forecast for the reading's position and
 * averaging hour. Without a forecast it is 0, so that the reading can only raise an estimate.
 */
function createForecastLookup(forecast, pollutant) {
  const latticesByTime = new Map();
  return (monitor, { observedAtMs }) => {
    if (!latticesByTime.has(observedAtMs)) {
      const timesMs = REFERENCE_HOUR_OFFSETS.map((offset) => observedAtMs + (offset - 1) * HOUR_MS);
      latticesByTime.set(observedAtMs, forecast.getLattice(pollutant, timesMs));
    }
    return interpolateSeries(latticesByTime.get(observedAtMs), monitor).find(Number.isFinite) ?? 0;
  };
}

/** @returns {import('./monitorInterpolation.js').Observation[]} Those in range of any sample. */
function listObservations({ pollutant, grid, forecast, network }) {
  const { center } = grid;
  const cornerDistanceM = createDistanceMeasurer(center)(grid.positions[0]);
  const monitors = network.findMonitors(center, cornerDistanceM + MAX_MONITOR_DISTANCE_M);
  const context = {
    pollutant,
    network,
    getForecastValue: createForecastLookup(forecast, pollutant),
  };

  return monitors.flatMap((monitor) => {
    const reading = findLatestValidReading(context, monitor);
    if (!reading) return [];
    return {
      lat: monitor.lat,
      lon: monitor.lon,
      observedAtMs: reading.observedAtMs,
      concentration: reading.concentration,
      residual: reading.concentration - context.getForecastValue(monitor, reading),
      isIsolatedExcess: isIsolatedExcess(context, monitor, reading),
    };
  });
}

/**
 * Estimates one pollutant's background concentration at each sample of `grid`.
 *
 * @returns `sampleSeries[sampleIndex][hourIndex]`, the uncorrected `centerForecastSeries`, and the
 *   `observations` that corrected the samples.
 */
export function computePollutantLayer({
  pollutant,
  grid,
  forecast,
  network,
  timesMs,
  currentHourIndex,
}) {
  const lattice = forecast.getLattice(pollutant, timesMs);
  const observations = listObservations({ pollutant, grid, forecast, network });
  const correctSeries = createSeriesCorrector({
    pollutant,
    hourCount: timesMs.length,
    currentHourIndex,
  });

  const sampleSeries = grid.positions.map((position) => {
    const series = interpolateSeries(lattice, position);
    const interpolation = interpolateObservations(observations, position);
    if (interpolation) correctSeries(series, interpolation);
    return series;
  });
  const centerForecastSeries = interpolateSeries(lattice, grid.center);
  return { pollutant, sampleSeries, centerForecastSeries, observations };
}
