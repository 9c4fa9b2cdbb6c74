// Leave-one-out cross-validation: predicts each monitor's hourly PM2.5 from the other monitors.
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { group, least, mean } from 'd3-array';
import { z } from 'zod';
import {
  createDistanceMeasurer,
  filterNearbyReadings,
  interpolateReadings,
} from '../../functions/aqi/monitorInterpolation.js';
import { computeSubIndex } from '../../functions/aqi/subIndex.js';
import { csvNumberSchema, readCsvRows } from './readCsvRows.mjs';

const USAGE =
  'Usage: node dev/checks/checkInterpolation.mjs <stations.csv> <hourly.csv> [<stations.csv> <hourly.csv> …]';

const stationSchema = z.object({
  station_id: z.string(),
  latitude: csvNumberSchema,
  longitude: csvNumberSchema,
});

/** Returns one array of readings per hour. */
function readHourlyReadings(stationsPath, hourlyPath) {
  const positions = new Map(
    readCsvRows(stationsPath, stationSchema).map((row) => [
      row.station_id,
      { lat: row.latitude, lon: row.longitude },
    ]),
  );
  const readingSchema = z.object({
    station_id: z.enum([...positions.keys()]),
    time_utc: z.string(),
    pm25_ugm3: csvNumberSchema,
  });
  const rowsByHour = group(readCsvRows(hourlyPath, readingSchema), (row) => row.time_utc);
  return [...rowsByHour.values()].map((rows) =>
    rows.map((row) => ({ ...positions.get(row.station_id), concentration: row.pm25_ugm3 })),
  );
}

function predictEachReading(readings) {
  return readings.flatMap((heldOut) => {
    const neighbors = filterNearbyReadings(readings, heldOut).filter((other) => other !== heldOut);
    if (neighbors.length === 0) return [];
    return {
      actual: heldOut.concentration,
      interpolated: interpolateReadings(neighbors, heldOut),
      nearest: least(neighbors, createDistanceMeasurer(heldOut)).concentration,
    };
  });
}

function computeMeanAbsoluteErrors(predictions, method) {
  const computeError = (convert) =>
    mean(predictions, (entry) => Math.abs(convert(entry[method]) - convert(entry.actual)));
  return {
    ugm3: computeError((concentration) => concentration),
    aqi: computeError((concentration) => computeSubIndex('pm25', concentration)),
  };
}

const formatErrors = ({ ugm3, aqi }) => `${ugm3.toFixed(2)} µg/m³, ${aqi.toFixed(1)} AQI points`;

function checkEpisode(stationsPath, hourlyPath) {
  const predictions = readHourlyReadings(stationsPath, hourlyPath).flatMap(predictEachReading);
  if (predictions.length === 0) throw new Error(`${hourlyPath} has no monitors near each other`);
  const interpolated = computeMeanAbsoluteErrors(predictions, 'interpolated');
  const nearest = computeMeanAbsoluteErrors(predictions, 'nearest');

  console.log(`${basename(hourlyPath)}: mean absolute error of ${predictions.length} predictions`);
  console.log(`  interpolation:   ${formatErrors(interpolated)}`);
  console.log(`  nearest monitor: ${formatErrors(nearest)}`);
  if (interpolated.ugm3 >= nearest.ugm3) {
    console.error(`${hourlyPath}: the interpolation error is not below the nearest monitor's`);
    process.exitCode = 1;
  }
}

try {
  const { positionals: paths } = parseArgs({ allowPositionals: true });
  if (paths.length === 0 || paths.length % 2 !== 0) throw new Error(USAGE);
  for (let index = 0; index < paths.length; index += 2) {
    checkEpisode(paths[index], paths[index + 1]);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
