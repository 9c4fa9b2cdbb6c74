import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { index } from 'd3-array';
import chunk from 'lodash/chunk.js';
import { z } from 'zod';
import { csvNumberSchema, readCsvRows } from './readCsvRows.mjs';

const stationSchema = z.object({
  station_id: z.string(),
  latitude: csvNumberSchema,
  longitude: csvNumberSchema,
});

function readEpisode([stationsPath, hourlyPath]) {
  const stations = index(readCsvRows(stationsPath, stationSchema), (row) => row.station_id);
  const readingSchema = z.object({
    station_id: z.enum([...stations.keys()]),
    time_utc: z.iso.datetime({ precision: -1 }),
    pm25_ugm3: csvNumberSchema,
  });
  const sites = readCsvRows(hourlyPath, readingSchema).map((row) => ({
    siteId: row.station_id,
    lat: stations.get(row.station_id).latitude,
    lon: stations.get(row.station_id).longitude,
    timeMs: Date.parse(row.time_utc),
    pm25: row.pm25_ugm3,
  }));
  sites.sort((a, b) => a.timeMs - b.timeMs);
  return {
    name: basename(hourlyPath),
    sitesByHour: index(
      sites,
      ({ timeMs }) => timeMs,
      ({ siteId }) => siteId,
    ),
  };
}

/**
 * Reads the pairs of CSV files that the command line names.
 *
 * @returns {{ name: string, sitesByHour: Map<number, Map<string, object>> }[]} Each
 *   `{ siteId, lat, lon, pm25 }` by the start of its hour, in order, and then by `siteId`.
 */
export function readEpisodes() {
  const { positionals: paths } = parseArgs({ allowPositionals: true });
  if (paths.length === 0 || paths.length % 2 !== 0) {
    throw new Error('Expected the arguments <stations.csv> <hourly.csv>, once for each episode.');
  }
  return chunk(paths, 2).map(readEpisode);
}
