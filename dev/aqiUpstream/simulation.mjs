import { HOUR_MS } from '../../functions/aqi/time.js';

const WEATHER_CYCLE_HOURS = 113;

/**
 * Invented monitors. `pm25Excess` is the PM2.5, in µg/m³, that local sources add to the regional
 * forecast: least on the shore and most inland. All read above the forecast, as urban monitors
 * tend to do against a coarse model.
 */
export const MONITORS = [
  { name: 'Playa Pocitos', lat: -34.9135, lon: -56.1435, pm25Excess: 1.5 },
  { name: 'Punta Carretas', lat: -34.9245, lon: -56.1575, pm25Excess: 1 },
  { name: 'Avenida Brasil', lat: -34.909, lon: -56.154, pm25Excess: 8 },
  { name: 'Avenida Rivera', lat: -34.9025, lon: -56.1455, pm25Excess: 10.5 },
  { name: 'Tres Cruces', lat: -34.894, lon: -56.166, pm25Excess: 9 },
  { name: 'Parque Rodó', lat: -34.9165, lon: -56.17, pm25Excess: 2 },
  { name: 'Puerto del Buceo', lat: -34.909, lon: -56.135, pm25Excess: 2 },
  { name: 'Centro', lat: -34.9055, lon: -56.19, pm25Excess: 7 },
  { name: 'Ciudad Vieja', lat: -34.907, lon: -56.208, pm25Excess: 4 },
  { name: 'Prado', lat: -34.86, lon: -56.203, pm25Excess: 3 },
  { name: 'La Teja', lat: -34.866, lon: -56.232, pm25Excess: 8 },
  { name: 'Cerro', lat: -34.888, lon: -56.257, pm25Excess: 3.5 },
  { name: 'Colón', lat: -34.803, lon: -56.222, pm25Excess: 5 },
  { name: 'Maroñas', lat: -34.857, lon: -56.128, pm25Excess: 7.5 },
  { name: 'Malvín', lat: -34.894, lon: -56.102, pm25Excess: 3 },
  { name: 'Carrasco', lat: -34.886, lon: -56.057, pm25Excess: 2.5 },
];

/** A daily bell curve that is 1 at `peakHour`. */
function computeDailyPeak(solarHour, peakHour, widthHours) {
  const hourDistance = ((solarHour - peakHour + 36) % 24) - 12;
  return Math.exp(-0.5 * (hourDistance / widthHours) ** 2);
}

/**
 * Returns the regional concentrations at any position and hour: PM2.5 and PM10 in µg/m³, O3 and NO2
 * in ppb. They have two rush-hour peaks, an afternoon minimum and a weather cycle of several days.
 */
export function simulateForecast({ lat, lon, timeMs }) {
  const epochHour = timeMs / HOUR_MS;
  const solarHour = (epochHour + lon / 15) % 24;
  const trafficFactor =
    computeDailyPeak(solarHour, 6.7, 1.5) + computeDailyPeak(solarHour, 18.3, 1.9);
  const afternoonFactor = computeDailyPeak(solarHour, 13.5, 2.6);
  const weatherFactor = 1 + 0.05 * Math.sin((2 * Math.PI * epochHour) / WEATHER_CYCLE_HOURS + lat);
  const pm25 = weatherFactor * (6.5 + 8 * trafficFactor - 3.5 * afternoonFactor);
  return {
    pm25,
    pm10: 1.8 * pm25,
    o3: 12 + 9 * afternoonFactor - 4 * trafficFactor,
    no2: 6 + 16 * trafficFactor,
  };
}

/** Returns what `monitor` measures in the hour that starts at `timeMs`, in the same units. */
export function simulateObservation({ lat, lon, pm25Excess }, timeMs) {
  const { pm25, pm10, o3, no2 } = simulateForecast({ lat, lon, timeMs: timeMs + HOUR_MS / 2 });
  return { pm25: pm25 + pm25Excess, pm10: pm10 + 1.8 * pm25Excess, o3, no2: no2 + pm25Excess };
}
