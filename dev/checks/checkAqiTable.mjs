// Checks published concentration-to-AQI pairs, directly and through each path of the pipeline.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { getLatticeCenter, listLatticePoints } from '../../functions/aqi/forecastLattice.js';
import { createGrid } from '../../functions/aqi/gridGeometry.js';
import { buildHourlyGrids } from '../../functions/aqi/hourlyGrids.js';
import { parseForecast } from '../../functions/aqi/parseForecast.js';
import { mapPollutants } from '../../functions/aqi/pollutants.js';
import { computeSubIndex } from '../../functions/aqi/subIndex.js';
import { listHourStartsMs, PAST_HOUR_COUNT } from '../../functions/aqi/time.js';
import { csvNumberSchema, readCsvRows } from './readCsvRows.mjs';

const USAGE = 'Usage: node dev/checks/checkAqiTable.mjs <pairs.csv>';

/** `scale` converts the file's unit to the table's, and `ugm3PerUnit` that to the forecast's. */
const MEASURES = {
  pm25_24h_ugm3: { pollutant: 'pm25', variable: 'pm2_5', scale: 1, ugm3PerUnit: 1 },
  o3_8h_ppm: { pollutant: 'o3', variable: 'ozone', scale: 1000, ugm3PerUnit: 1.96 },
  no2_1h_ppb: { pollutant: 'no2', variable: 'nitrogen_dioxide', scale: 1, ugm3PerUnit: 1.88 },
};

const pairSchema = z.object({
  pollutant: z.enum(Object.keys(MEASURES)),
  concentration: csvNumberSchema,
  expected_aqi: csvNumberSchema,
});

// Arbitrary, but off the lattice, so that every sample has its own inexact weights.
const CENTER = { lat: 37.773, lon: -122.431 };
const NOW_MS = Date.UTC(2025, 0, 1);
const GRID = createGrid({ ...CENTER, radiusM: 12_000, maxSamplesPerSide: 25 });

/** Builds a forecast that is `valueUgm3` for `variable` everywhere, and otherwise clean. */
function createUniformForecast(variable, valueUgm3) {
  const time = listHourStartsMs(NOW_MS, 0).map((timeMs) => timeMs / 1000);
  const hourly = { time, pm2_5: time.map(() => 0), [variable]: time.map(() => valueUgm3) };
  const latticeCenter = getLatticeCenter(CENTER);
  const body = JSON.stringify(listLatticePoints(latticeCenter).map(() => ({ hourly })));
  return { latticeCenter, points: parseForecast(body) };
}

function createUniformReadings(concentration) {
  return [0.013, -0.071, 0.107].map((offsetDeg) => ({
    lat: CENTER.lat + offsetDeg,
    lon: CENTER.lon - offsetDeg / 3,
    observedAtMs: NOW_MS,
    concentration,
  }));
}

function computeCurrentAqis(forecast, readings) {
  const hourlyGrids = buildHourlyGrids({
    grid: GRID,
    roadProximities: new Float32Array(GRID.positions.length),
    forecast,
    readings: { ...mapPollutants(() => []), ...readings },
    hours: 0,
    nowMs: NOW_MS,
  });
  return hourlyGrids[PAST_HOUR_COUNT].aqiValues;
}

const PIPELINE_PATHS = {
  table: ({ pollutant }, concentration) => [computeSubIndex(pollutant, concentration)],
  'forecast in µg/m³, interpolated': ({ variable, ugm3PerUnit }, concentration) =>
    computeCurrentAqis(createUniformForecast(variable, concentration * ugm3PerUnit)),
  'monitors, interpolated': ({ pollutant }, concentration) =>
    computeCurrentAqis(createUniformForecast('pm2_5', 0), {
      [pollutant]: createUniformReadings(concentration),
    }),
};

function countMatches(pairs, pathName) {
  let matchCount = 0;
  for (const { pollutant, concentration, expected_aqi: expectedAqi } of pairs) {
    const measure = MEASURES[pollutant];
    const aqis = new Set(PIPELINE_PATHS[pathName](measure, concentration * measure.scale));
    if (aqis.size === 1 && aqis.has(expectedAqi)) {
      matchCount++;
    } else {
      const actual = JSON.stringify([...aqis]);
      console.error(
        `${pathName}: ${pollutant} ${concentration} gave ${actual}, expected ${expectedAqi}`,
      );
    }
  }
  return matchCount;
}

function checkAqiTable() {
  const { positionals: paths } = parseArgs({ allowPositionals: true });
  if (paths.length !== 1) throw new Error(USAGE);
  const pairs = readCsvRows(paths[0], pairSchema);
  for (const pathName of Object.keys(PIPELINE_PATHS)) {
    const matchCount = countMatches(pairs, pathName);
    console.log(`${pathName}: ${matchCount} of ${pairs.length} pairs match`);
    if (matchCount < pairs.length) process.exitCode = 1;
  }
}

try {
  checkAqiTable();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
