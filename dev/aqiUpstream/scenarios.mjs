// Invented air. A scenario gives the concentrations at `{ lat, lon, timeMs }`: PM2.5 and PM10 in
// µg/m³, O3 and NO2 in ppb, and NaN for no data.
import { HOUR_MS } from '../../functions/aqi/time.js';

const WEATHER_CYCLE_HOURS = 113;
const SMOKE_PEAK_PM25 = 170;
const SMOKE_DURATION_HOURS = 26;

const getSolarHour = ({ lon, timeMs }) => (timeMs / HOUR_MS + lon / 15) % 24;

/** A daily bell curve that is 1 at the solar hour `peakHour`. */
function computeDailyPeak(sample, peakHour, widthHours) {
  const hourDistance = ((getSolarHour(sample) - peakHour + 36) % 24) - 12;
  return Math.exp(-0.5 * (hourDistance / widthHours) ** 2);
}

/** Two Moderate rush hours, a Good afternoon and a weather cycle of several days. */
export function simulateOrdinaryDay(sample) {
  const trafficFactor = computeDailyPeak(sample, 6.7, 1.5) + computeDailyPeak(sample, 18.3, 1.9);
  const afternoonFactor = computeDailyPeak(sample, 13.5, 2.6);
  const weatherPhase = (2 * Math.PI * sample.timeMs) / HOUR_MS / WEATHER_CYCLE_HOURS + sample.lat;
  const pm25 =
    (1 + 0.05 * Math.sin(weatherPhase)) * (6.5 + 8 * trafficFactor - 3.5 * afternoonFactor);
  return {
    pm25,
    pm10: 1.8 * pm25,
    o3: 12 + 9 * afternoonFactor - 4 * trafficFactor,
    no2: 6 + 16 * trafficFactor,
  };
}

function simulateCleanDay(sample) {
  const { pm25, o3, no2 } = simulateOrdinaryDay(sample);
  return { pm25: 2 + pm25 / 10, pm10: 5, o3, no2: no2 / 3 };
}

function simulateOzoneAfternoon(sample) {
  return { ...simulateOrdinaryDay(sample), o3: 20 + 75 * computeDailyPeak(sample, 15, 3) };
}

function simulateSmoke(sample, onsetMs) {
  const { pm25, pm10, ...gases } = simulateOrdinaryDay(sample);
  const progress = (sample.timeMs - onsetMs) / HOUR_MS / SMOKE_DURATION_HOURS;
  const excess =
    progress > 0 && progress < 1 ? SMOKE_PEAK_PM25 * Math.sin(Math.PI * progress) ** 2 : 0;
  return { ...gases, pm25: pm25 + excess, pm10: pm10 + excess };
}

/** No ozone in the afternoon, and no particles in the late evening. */
function simulateGaps(sample) {
  const solarHour = getSolarHour(sample);
  return {
    ...simulateOrdinaryDay(sample),
    ...(solarHour >= 11 && solarHour < 16 && { o3: NaN }),
    ...(solarHour >= 20 && { pm25: NaN, pm10: NaN }),
  };
}

/** Each function takes the sample and `onsetMs`, which only smoke uses. */
export const SCENARIOS = {
  ordinary: simulateOrdinaryDay,
  clean: simulateCleanDay,
  ozone: simulateOzoneAfternoon,
  smoke: simulateSmoke,
  gaps: simulateGaps,
};
