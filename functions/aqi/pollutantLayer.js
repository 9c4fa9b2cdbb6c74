import { createSeriesCorrector } from './correction.js';
import { interpolateObservations } from './monitorInterpolation.js';
import { listObservations } from './observations.js';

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
  const observations = listObservations({ pollutant, grid, forecast, network });
  const correctSeries = createSeriesCorrector({
    pollutant,
    hourCount: timesMs.length,
    currentHourIndex,
  });

  const sampleSeries = grid.positions.map((position) => {
    const series = forecast.interpolateSeries(pollutant, position, timesMs);
    const interpolation = interpolateObservations(observations, position);
    if (interpolation) correctSeries(series, interpolation);
    return series;
  });
  const centerForecastSeries = forecast.interpolateSeries(pollutant, grid.center, timesMs);
  return { pollutant, sampleSeries, centerForecastSeries, observations };
}
