import { AreaForecast } from '../../functions/aqi/AreaForecast.js';
import { getLatticeCell, listAreaCells } from '../../functions/aqi/forecastLattice.js';
import { createGrid } from '../../functions/aqi/gridGeometry.js';
import { buildHourlyGrids } from '../../functions/aqi/hourlyGrids.js';
import { createNetworks } from '../../functions/aqi/MonitorNetwork.js';
import { FORECAST_VARIABLE_NAMES, parseForecast } from '../../functions/aqi/parseForecast.js';
import { parseObservations } from '../../functions/aqi/parseObservations.js';
import { listHourStartsMs } from '../../functions/aqi/time.js';
import { formatObservationFile } from '../aqiUpstream/observationFormat.mjs';

const TIME_RANGE = { nowMs: Date.UTC(2025, 0, 1), pastHourCount: 1, futureHourCount: 0 };
const TIMES_MS = listHourStartsMs(TIME_RANGE);

function createUniformForecast(position, forecastUgm3) {
  const hourly = { time: TIMES_MS.map((timeMs) => timeMs / 1000) };
  for (const name of FORECAST_VARIABLE_NAMES)
    hourly[name] = TIMES_MS.map(() => forecastUgm3[name] ?? 0);
  const centerCell = getLatticeCell(position);
  const cells = listAreaCells(centerCell, []);
  const locations = cells.map(() => ({ hourly }));
  const points = parseForecast(JSON.stringify(locations), locations.length);
  return new AreaForecast({ centerCell, cells, points, timesMs: TIMES_MS });
}

/**
 * Runs both parsers and the estimate for one hour of steady air, without HTTP or caches.
 *
 * @param options.forecastUgm3 Open-Meteo variables by name; an absent one is 0.
 * @param options.sites The monitors, as `formatObservationFile` takes them.
 * @returns The current hour's `aqiValues` around `position`, and the `centerAqi` among them.
 */
export function estimateAqis({ position: { lat, lon }, forecastUgm3 = {}, sites = [] }) {
  const grid = createGrid({ lat, lon, radiusM: 5000 });
  const { aqiValues } = buildHourlyGrids({
    grid,
    forecast: createUniformForecast({ lat, lon }, forecastUgm3),
    networks: createNetworks(parseObservations(formatObservationFile(sites, TIMES_MS[0])).readings),
    timeRange: TIME_RANGE,
  }).at(-1);
  return { aqiValues, centerAqi: aqiValues[grid.centerIndex] };
}
