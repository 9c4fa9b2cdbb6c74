import { getMedianObservedAtMs, interpolateObservations } from './monitorInterpolation.js';
import { computePollutantLayer } from './pollutantLayer.js';
import { POLLUTANTS } from './pollutants.js';
import { computeSubIndices } from './subIndex.js';
import { listHourStartsMs, MINUTE_MS } from './time.js';
import { listUtcOffsetsMinutes } from './utcOffsets.js';

/** The concentration added at traffic level 1: Dublin's main roads minus its residential streets. */
const ROADSIDE_INCREMENTS = { pm25: 1.6, pm10: 1.6, o3: 0, no2: 10 };

// Any of these can dominate, so an hour without one has no AQI unless the rest already warns.
const REQUIRED_POLLUTANTS = new Set(['pm25', 'pm10', 'o3']);
const MAX_MODERATE_AQI = 100;

const MAX_OBSERVED_AGE_MS = 90 * MINUTE_MS;
const MIN_OBSERVED_INFLUENCE = 0.5;

/** Returns each hour's AQI or null, from one series of sub-indices for each of POLLUTANTS. */
function combineSubIndices(subIndexSeries) {
  return subIndexSeries[0].map((_, hourIndex) => {
    let aqi = 0;
    let isComplete = true;
    for (let pollutantIndex = 0; pollutantIndex < POLLUTANTS.length; pollutantIndex++) {
      const subIndex = subIndexSeries[pollutantIndex][hourIndex];
      if (!Number.isNaN(subIndex)) aqi = Math.max(aqi, subIndex);
      else if (REQUIRED_POLLUTANTS.has(POLLUTANTS[pollutantIndex])) isComplete = false;
    }
    return isComplete || aqi > MAX_MODERATE_AQI ? aqi : null;
  });
}

function computeSampleAqis(layers, sampleIndex) {
  const subIndexSeries = layers.map(({ pollutant, sampleSeries }) =>
    computeSubIndices(pollutant, sampleSeries[sampleIndex]),
  );
  const roadsideSubIndexSeries = layers.map(({ pollutant, sampleSeries }) =>
    computeSubIndices(pollutant, sampleSeries[sampleIndex], ROADSIDE_INCREMENTS[pollutant]),
  );
  return {
    subIndexSeries,
    aqis: combineSubIndices(subIndexSeries),
    roadsideAqis: combineSubIndices(roadsideSubIndexSeries),
  };
}

function findDominantPollutant({ subIndexSeries, aqis }, hourIndex) {
  return (
    POLLUTANTS.find((_, index) => subIndexSeries[index][hourIndex] === aqis[hourIndex]) ?? null
  );
}

/**
 * Dates the current hour by the monitors of its dominant pollutant, or else those of PM2.5. Other
 * monitors, and those too distant to outweigh the forecast, do not make it `observed`.
 */
function describeObservation({ layers, dominantPollutant, center, nowMs }) {
  const observations = [dominantPollutant, 'pm25']
    .map((name) => layers.find(({ pollutant }) => pollutant === name).observations)
    .find((items) => interpolateObservations(items, center)?.influence >= MIN_OBSERVED_INFLUENCE);
  if (!observations) return {};
  const observedAtMs = getMedianObservedAtMs(observations, center);
  return {
    source: nowMs - observedAtMs <= MAX_OBSERVED_AGE_MS ? 'observed' : 'forecast',
    observedAt: new Date(observedAtMs).toISOString(),
  };
}

/**
 * Builds the reply's `hourlyGrids` from an AreaForecast and each pollutant's MonitorNetwork.
 * `timeRange` is the argument of `listHourStartsMs`.
 */
export function buildHourlyGrids({ grid, forecast, networks, timeRange }) {
  const { nowMs, pastHourCount: currentHourIndex } = timeRange;
  const { center, centerIndex, positions } = grid;
  const timesMs = listHourStartsMs(timeRange);
  const layers = POLLUTANTS.map((pollutant) => {
    const network = networks[pollutant];
    return computePollutantLayer({ pollutant, grid, forecast, network, timesMs, currentHourIndex });
  });
  const samples = positions.map((_, sampleIndex) => computeSampleAqis(layers, sampleIndex));
  const centerForecastAqis = combineSubIndices(
    layers.map((layer) => computeSubIndices(layer.pollutant, layer.centerForecastSeries)),
  );
  const utcOffsetsMinutes = listUtcOffsetsMinutes(center, timesMs);

  return timesMs.map((timeMs, hourIndex) => {
    const dominantPollutant = findDominantPollutant(samples[centerIndex], hourIndex);
    const canBeObserved = hourIndex === currentHourIndex && dominantPollutant !== null;
    return {
      time: new Date(timeMs).toISOString(),
      utcOffsetMinutes: utcOffsetsMinutes[hourIndex],
      source: 'forecast',
      observedAt: null,
      ...(canBeObserved && describeObservation({ layers, dominantPollutant, center, nowMs })),
      isMonitorAdjusted: samples[centerIndex].aqis[hourIndex] !== centerForecastAqis[hourIndex],
      dominantPollutant,
      aqiValues: samples.map(({ aqis }) => aqis[hourIndex]),
      roadsideAqiValues: samples.map(({ roadsideAqis }) => roadsideAqis[hourIndex]),
    };
  });
}
