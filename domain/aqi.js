/** The US AQI categories in ascending order, each with its inclusive range. */
export const AQI_BANDS = [
  { category: 'good', minAqi: 0, maxAqi: 50 },
  { category: 'moderate', minAqi: 51, maxAqi: 100 },
  { category: 'unhealthyForSensitiveGroups', minAqi: 101, maxAqi: 150 },
  { category: 'unhealthy', minAqi: 151, maxAqi: 200 },
  { category: 'veryUnhealthy', minAqi: 201, maxAqi: 300 },
  { category: 'hazardous', minAqi: 301, maxAqi: Infinity },
];

/** A smaller difference between two rounded AQI values is reported as "about the same". */
export const MIN_SIGNIFICANT_AQI_DIFFERENCE = 3;

const NEAR_TARGET_MARGIN = 10;
const MAX_MODERATE_AQI = 100;

/** True above the Moderate band, where the air is unhealthy at least for sensitive groups. */
export function isAqiUnhealthy(estAqi) {
  return estAqi !== null && estAqi > MAX_MODERATE_AQI;
}

/** Returns the category of a rounded AQI, or null when `estAqi` is null. */
export function getAqiCategory(estAqi) {
  if (estAqi === null) return null;
  return AQI_BANDS.find((band) => estAqi <= band.maxAqi).category;
}

/** @returns {'meets' | 'near' | 'above' | null} null when `estAqi` is null. */
export function getTargetFit({ estAqi, targetAqi }) {
  if (estAqi === null) return null;
  if (estAqi <= targetAqi) return 'meets';
  return estAqi <= targetAqi + NEAR_TARGET_MARGIN ? 'near' : 'above';
}
