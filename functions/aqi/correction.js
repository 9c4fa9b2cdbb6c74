// Carries the monitors' correction of the current hour into the other hours.

// Smoke and haze that a model misses stay for days. Ozone and NO2 have a daily cycle, so an error
// of the afternoon says little about the next morning.
const AREA_HALF_LIFE_HOURS = { pm25: 96, pm10: 96, o3: 6, no2: 6 };
const LOCAL_HALF_LIFE_HOURS = 6;

// A model's usual bias is a few units. A larger overestimate is more often pollution that is late,
// so the rest of it decays as the local correction does.
const MIN_AREA_CORRECTION = -4;

/**
 * Returns `correctSeries(series, interpolation)` for one pollutant's series of `hourCount` hours.
 * It applies a result of `interpolateObservations` to a forecast series, in place.
 */
export function createSeriesCorrector({ pollutant, hourCount, currentHourIndex }) {
  const listDecayFactors = (halfLifeHours) =>
    Array.from(
      { length: hourCount },
      (_, hourIndex) => 0.5 ** (Math.abs(hourIndex - currentHourIndex) / halfLifeHours),
    );
  const areaFactors = listDecayFactors(AREA_HALF_LIFE_HOURS[pollutant]);
  const localFactors = listDecayFactors(LOCAL_HALF_LIFE_HOURS);

  return function correctSeries(series, interpolation) {
    const { concentration, influence, localCorrection } = interpolation;
    const areaCorrection = Math.max(interpolation.areaCorrection, MIN_AREA_CORRECTION);
    let minCorrection = 0;

    for (let hourIndex = 0; hourIndex < hourCount; hourIndex++) {
      // No hour is lowered below the measured concentration. From the current hour on this bound
      // only tightens, so a rise that follows a dip in the forecast shows in full.
      const bound = Math.min(0, concentration - series[hourIndex]) || 0;
      minCorrection = hourIndex > currentHourIndex ? Math.max(minCorrection, bound) : bound;
      const correction =
        areaCorrection * areaFactors[hourIndex] +
        (localCorrection - areaCorrection) * localFactors[hourIndex];
      series[hourIndex] += Math.max(correction, minCorrection);
    }
    if (Number.isNaN(series[currentHourIndex]) && influence === 1) {
      series[currentHourIndex] = concentration;
    }
  };
}
