// Carries the monitors' correction of the current hour into the other hours.

// Smoke and haze that a model misses stay for days. Ozone and NO2 have a daily cycle, so an error
// of the afternoon says little about the next morning.
const AREA_HALF_LIFE_HOURS = { pm25: 96, pm10: 96, o3: 6, no2: 6 };
const LOCAL_HALF_LIFE_HOURS = 6;

// Where the index is steep, even a slow decay would make one of the next hours look cleaner.
const AREA_DECAY_DELAY_HOURS = 3;

// A model's usual bias is a few units. A larger overestimate is more often pollution that is late,
// so the rest of it decays as the local correction does.
const MIN_AREA_CORRECTION = -4;

/** Returns the lowest allowed correction: `minCorrection` if it is negative, and 0 for NaN too. */
function getLowerBound(minCorrection) {
  return minCorrection < 0 ? minCorrection : 0;
}

/**
 * Returns `correctSeries(series, interpolation)` for one pollutant's series of `hourCount` hours.
 * It applies a result of `interpolateObservations` to a forecast series, in place.
 */
export function createSeriesCorrector({ pollutant, hourCount, currentHourIndex }) {
  const listDecayFactors = (halfLifeHours, delayHours) =>
    Array.from({ length: hourCount }, (_, hourIndex) => {
      const decayHours = Math.max(0, Math.abs(hourIndex - currentHourIndex) - delayHours);
      return 0.5 ** (decayHours / halfLifeHours);
    });
  const areaFactors = listDecayFactors(AREA_HALF_LIFE_HOURS[pollutant], AREA_DECAY_DELAY_HOURS);
  const localFactors = listDecayFactors(LOCAL_HALF_LIFE_HOURS, 0);

  return function correctSeries(series, interpolation) {
    const { concentration, influence, localCorrection } = interpolation;
    const areaCorrection = Math.max(interpolation.areaCorrection, MIN_AREA_CORRECTION);
    const currentValue = series[currentHourIndex];
    let minCorrection = -Infinity;

    for (let hourIndex = 0; hourIndex < hourCount; hourIndex++) {
      const correction =
        areaCorrection * areaFactors[hourIndex] +
        (localCorrection - areaCorrection) * localFactors[hourIndex];
      // No hour is lowered below the measured concentration.
      const measurementBound = getLowerBound(concentration - series[hourIndex]);
      if (hourIndex < currentHourIndex) {
        // A past hour is the baseline of cleaner hours, so decay must not raise it.
        series[hourIndex] += Math.max(Math.min(correction, localCorrection), measurementBound);
      } else {
        // Each unit that the forecast rises cancels a unit of a downward correction, permanently.
        const riseBound = getLowerBound(localCorrection + series[hourIndex] - currentValue);
        minCorrection = Math.max(minCorrection, measurementBound, riseBound);
        series[hourIndex] += Math.max(correction, minCorrection);
      }
    }
    if (Number.isNaN(currentValue) && influence === 1) series[currentHourIndex] = concentration;
  };
}
