export const HOUR_MS = 3_600_000;

const WEATHER_CYCLE_HOURS = 113;

/**
 * Invented monitors. `excess` is the PM2.5, in µg/m³, that local sources add to the regional
 * forecast: least on the shore and most inland. All read above the forecast, as urban monitors
 * tend to do against a coarse model.
 */
export const MONITORS = [
  { name: 'Playa Pocitos', lat: -34.9135, lon: -56.1435, excess: 1.5 },
  { name: 'Punta Carretas', lat: -34.9245, lon: -56.1575, excess: 1 },
  { name: 'Avenida Brasil', lat: -34.909, lon: -56.154, excess: 8 },
  { name: 'Avenida Rivera', lat: -34.9025, lon: -56.1455, excess: 10.5 },
  { name: 'Tres Cruces', lat: -34.894, lon: -56.166, excess: 9 },
  { name: 'Parque Rodó', lat: -34.9165, lon: -56.17, excess: 2 },
  { name: 'Puerto del Buceo', lat: -34.909, lon: -56.135, excess: 2 },
  { name: 'Centro', lat: -34.9055, lon: -56.19, excess: 7 },
  { name: 'Ciudad Vieja', lat: -34.907, lon: -56.208, excess: 4 },
  { name: 'Prado', lat: -34.86, lon: -56.203, excess: 3 },
  { name: 'La Teja', lat: -34.866, lon: -56.232, excess: 8 },
  { name: 'Cerro', lat: -34.888, lon: -56.257, excess: 3.5 },
  { name: 'Colón', lat: -34.803, lon: -56.222, excess: 5 },
  { name: 'Maroñas', lat: -34.857, lon: -56.128, excess: 7.5 },
  { name: 'Malvín', lat: -34.894, lon: -56.102, excess: 3 },
  { name: 'Carrasco', lat: -34.886, lon: -56.057, excess: 2.5 },
];

/** A daily bell curve that is 1 at `peakHour`. */
function computeDailyPeak(solarHour, peakHour, widthHours) {
  const hourDistance = ((solarHour - peakHour + 36) % 24) - 12;
  return Math.exp(-0.5 * (hourDistance / widthHours) ** 2);
}

/**
 * Returns the regional air at any position and hour: PM2.5 and PM10 in µg/m³, O3 and NO2 in ppb.
 * Two rush hours raise it, the afternoon breeze clears it, and the weather varies it by the day.
 */
export function simulateForecast({ lat, lon, timeMs }) {
  const epochHour = timeMs / HOUR_MS;
  const solarHour = (epochHour + lon / 15) % 24;
  const traffic = computeDailyPeak(solarHour, 6.7, 1.5) + computeDailyPeak(solarHour, 18.3, 1.9);
  const afternoon = computeDailyPeak(solarHour, 13.5, 2.6);
  const weather = 1 + 0.05 * Math.sin((2 * Math.PI * epochHour) / WEATHER_CYCLE_HOURS + lat);
  const pm25 = weather * (6.5 + 8 * traffic - 3.5 * afternoon);
  return { pm25, pm10: 1.8 * pm25, o3: 12 + 9 * afternoon - 4 * traffic, no2: 6 + 16 * traffic };
}

/** Returns what `monitor` measures in the hour that starts at `timeMs`, in the same units. */
export function simulateObservation({ lat, lon, excess }, timeMs) {
  const { pm25, pm10, o3, no2 } = simulateForecast({ lat, lon, timeMs: timeMs + HOUR_MS / 2 });
  return { pm25: pm25 + excess, pm10: pm10 + 1.8 * excess, o3, no2: no2 + excess };
}
