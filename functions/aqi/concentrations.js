import { addInterpolatedSeries } from './forecastLattice.js';
import { interpolateReadings } from './monitorInterpolation.js';
import { MAX_FUTURE_HOUR_COUNT, PAST_HOUR_COUNT } from './time.js';

const BIAS_HALF_LIFE_HOURS = 6;

/** The share of the observed-minus-forecast difference that remains, by hours from the current. */
const BIAS_SHARES = Float64Array.from(
  { length: MAX_FUTURE_HOUR_COUNT + 1 },
  (_, hourDistance) => 0.5 ** (hourDistance / BIAS_HALF_LIFE_HOURS),
);

// A corrected value keeps this share of the lower of its forecast and the observation. Otherwise
// subtracting a large overestimate from a falling forecast would invent an hour with AQI 0.
const MIN_CORRECTED_SHARE = 0.5;

/** The concentration added at a road proximity of 1, which is beside a motorway. */
const ROAD_INCREMENTS = { pm25: 1, pm10: 0, o3: 0, no2: 7 };

/** Returns the current hour's value or, where that is missing, the nearest hour's. */
function findReferenceValue(series) {
  for (let hourDistance = 0; hourDistance < series.length; hourDistance++) {
    const candidates = [
      series[PAST_HOUR_COUNT - hourDistance],
      series[PAST_HOUR_COUNT + hourDistance],
    ];
    const value = candidates.find(Number.isFinite);
    if (value !== undefined) return value;
  }
  return NaN;
}

/**
 * Sets the current hour of `series` to `observedValue` and carries the difference into the other
 * hours, in place. Without this, a model that reads low would make the next hour look cleaner.
 */
function applyObservation(series, observedValue) {
  const bias = observedValue - findReferenceValue(series);
  for (let hourIndex = 0; hourIndex < series.length; hourIndex++) {
    const forecastValue = series[hourIndex];
    series[hourIndex] = Math.max(
      forecastValue + bias * BIAS_SHARES[Math.abs(hourIndex - PAST_HOUR_COUNT)],
      MIN_CORRECTED_SHARE * Math.min(forecastValue, observedValue),
    );
  }
  series[PAST_HOUR_COUNT] = observedValue;
}

/**
 * Returns one pollutant's `concentrations[sampleIndex * hourCount + hourIndex]` at `positions`:
 * the forecast, corrected by the monitors' `readings`, plus the road increment for each sample's
 * entry in `roadProximities` (0 to 1).
 */
export function estimateConcentrations(background, positions, roadProximities) {
  const { pollutant, pointSeries, latticeCenter, readings } = background;
  const hourCount = pointSeries[0].length;
  const concentrations = new Float64Array(positions.length * hourCount);
  const series = new Float64Array(hourCount);

  positions.forEach((position, sampleIndex) => {
    addInterpolatedSeries(series.fill(0), pointSeries, latticeCenter, position);
    if (readings.length > 0) applyObservation(series, interpolateReadings(readings, position));
    const roadIncrement = ROAD_INCREMENTS[pollutant] * roadProximities[sampleIndex];
    for (let hourIndex = 0; hourIndex < hourCount; hourIndex++) {
      concentrations[sampleIndex * hourCount + hourIndex] = series[hourIndex] + roadIncrement;
    }
  });
  return concentrations;
}
