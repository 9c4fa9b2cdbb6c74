import { estimateConcentrations } from './concentrations.js';
import { getMedianObservedAtMs } from './monitorInterpolation.js';
import { POLLUTANTS } from './pollutants.js';
import { computeSubIndex } from './subIndex.js';
import { listHourStartsMs, MINUTE_MS, PAST_HOUR_COUNT } from './time.js';

const MAX_OBSERVED_AGE_MS = 90 * MINUTE_MS;

/**
 * Returns one pollutant's `subIndices[hourIndex * sampleCount + sampleIndex]`, and `gapBound`, the
 * highest sub-index that a missing value is assumed to hide: the pollutant's peak in the area at
 * any hour, and unbounded for PM2.5.
 */
function computeLayer(pollutant, { grid, roadProximities, forecast, readings, timesMs }) {
  const pointSeries = forecast.points.map((point) =>
    timesMs.map((timeMs) => point[pollutant].get(timeMs) ?? NaN),
  );
  const { latticeCenter } = forecast;
  const background = { pollutant, pointSeries, latticeCenter, readings: readings[pollutant] };

  const inputConcentrations = [
    ...pointSeries.flat().filter(Number.isFinite),
    ...background.readings.map((reading) => reading.concentration),
  ];
  let peakSubIndex = computeSubIndex(pollutant, Math.max(0, ...inputConcentrations));

  const sampleCount = grid.positions.length;
  const subIndices = new Float32Array(timesMs.length * sampleCount);
  grid.positions.forEach((position, sampleIndex) => {
    const series = estimateConcentrations(background, position, roadProximities[sampleIndex]);
    for (let hourIndex = 0; hourIndex < series.length; hourIndex++) {
      const subIndex = computeSubIndex(pollutant, series[hourIndex]);
      subIndices[hourIndex * sampleCount + sampleIndex] = subIndex;
      if (subIndex > peakSubIndex) peakSubIndex = subIndex;
    }
  });
  return { pollutant, subIndices, gapBound: pollutant === 'pm25' ? Infinity : peakSubIndex };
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
    const offset = hourIndex * grid.positions.length;
    const dominantPollutant = findDominantPollutant(layers, offset + grid.centerIndex);
    const isCurrentHour = hourIndex === PAST_HOUR_COUNT;
    return {
      time: new Date(timeMs).toISOString(),
      source: 'forecast',
      observedAt: null,
      ...(isCurrentHour && describeObservation({ readings, dominantPollutant, center, nowMs })),
      dominantPollutant,
      aqiValues: grid.positions.map((_, index) => combineLayers(layers, offset + index)),
    };
  });
}
