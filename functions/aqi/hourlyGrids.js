import { estimateConcentrations } from './concentrations.js';
import { getMedianObservedAtMs } from './monitorInterpolation.js';
import { POLLUTANTS } from './pollutants.js';
import { computeSubIndex, computeSubIndices } from './subIndex.js';
import { listHourStartsMs, MINUTE_MS, PAST_HOUR_COUNT } from './time.js';

const MAX_OBSERVED_AGE_MS = 90 * MINUTE_MS;

/** Unlike Math.max, skips NaN. */
function findPeak(values) {
  let peak = 0;
  for (let index = 0; index < values.length; index++) {
    if (values[index] > peak) peak = values[index];
  }
  return peak;
}

/**
 * Returns the highest sub-index that a missing value is assumed to hide: unbounded for PM2.5, and
 * otherwise the pollutant's peak in the area at any hour.
 */
function computeGapBound({ pollutant, pointSeries, readings }, subIndices) {
  if (pollutant === 'pm25') return Infinity;
  const inputs = Float64Array.of(
    ...pointSeries.flat(),
    ...readings.map((reading) => reading.concentration),
  );
  return Math.max(computeSubIndex(pollutant, findPeak(inputs)), findPeak(subIndices));
}

/** Returns one pollutant's `gapBound` and `subIndices[sampleIndex * hourCount + hourIndex]`. */
function computeLayer(pollutant, { grid, roadProximities, forecast, readings, timesMs }) {
  const background = {
    pollutant,
    pointSeries: forecast.points.map((point) =>
      timesMs.map((timeMs) => point[pollutant].get(timeMs) ?? NaN),
    ),
    latticeCenter: forecast.latticeCenter,
    readings: readings[pollutant],
  };
  const concentrations = estimateConcentrations(background, grid.positions, roadProximities);
  const subIndices = computeSubIndices(pollutant, concentrations);
  return { pollutant, subIndices, gapBound: computeGapBound(background, subIndices) };
}

/** Returns the highest sub-index, or null where a missing pollutant could have been higher. */
function combineLayers(layers, valueIndex) {
  let aqi = 0;
  let maxGapBound = 0;
  for (const { subIndices, gapBound } of layers) {
    const subIndex = subIndices[valueIndex];
    if (Number.isNaN(subIndex)) maxGapBound = Math.max(maxGapBound, gapBound);
    else if (subIndex > aqi) aqi = subIndex;
  }
  return aqi >= maxGapBound ? aqi : null;
}

function findDominantPollutant(layers, valueIndex) {
  const aqi = combineLayers(layers, valueIndex);
  return layers.find((layer) => layer.subIndices[valueIndex] === aqi)?.pollutant ?? null;
}

/**
 * Dates the current hour by the monitors of its dominant pollutant, or else those of PM2.5.
 * Monitors of any other pollutant did not shape the figure, so they do not make it `observed`.
 */
function describeObservation({ readings, dominantPollutant, center, nowMs }) {
  const observedAtMs =
    getMedianObservedAtMs(readings[dominantPollutant] ?? [], center) ??
    getMedianObservedAtMs(readings.pm25, center);
  if (observedAtMs === undefined) return {};
  return {
    source: nowMs - observedAtMs <= MAX_OBSERVED_AGE_MS ? 'observed' : 'forecast',
    observedAt: new Date(observedAtMs).toISOString(),
  };
}

/**
 * Builds the reply's `hourlyGrids`. `forecast` comes from the forecast source, and `readings` from
 * the observation source.
 */
export function buildHourlyGrids({ grid, roadProximities, forecast, readings, hours, nowMs }) {
  const timesMs = listHourStartsMs(nowMs, hours);
  const layers = POLLUTANTS.map((pollutant) =>
    computeLayer(pollutant, { grid, roadProximities, forecast, readings, timesMs }),
  );
  const center = grid.positions[grid.centerIndex];

  return timesMs.map((timeMs, hourIndex) => {
    const getValueIndex = (sampleIndex) => sampleIndex * timesMs.length + hourIndex;
    const dominantPollutant = findDominantPollutant(layers, getValueIndex(grid.centerIndex));
    const isCurrentHour = hourIndex === PAST_HOUR_COUNT;
    return {
      time: new Date(timeMs).toISOString(),
      source: 'forecast',
      observedAt: null,
      ...(isCurrentHour && describeObservation({ readings, dominantPollutant, center, nowMs })),
      dominantPollutant,
      aqiValues: grid.positions.map((_, index) => combineLayers(layers, getValueIndex(index))),
    };
  });
}
