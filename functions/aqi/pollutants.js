/**
 * Throughout this directory PM2.5 and PM10 are in µg/m³, O3 and NO2 are in ppb, and a missing
 * value is NaN, which propagates through arithmetic where null would act as 0.
 */
export const POLLUTANTS = ['pm25', 'pm10', 'o3', 'no2'];

const MAX_PLAUSIBLE_CONCENTRATION = 50_000;

/** Returns `{ [pollutant]: getValue(pollutant) }` for every pollutant. */
export function mapPollutants(getValue) {
  return Object.fromEntries(POLLUTANTS.map((pollutant) => [pollutant, getValue(pollutant)]));
}

/** Returns NaN for a negative value or a fill value, and otherwise `concentration`. */
export function sanitizeConcentration(concentration) {
  return concentration >= 0 && concentration <= MAX_PLAUSIBLE_CONCENTRATION ? concentration : NaN;
}
