// Checks published concentration-to-AQI pairs, directly and through each path of the pipeline.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { computeSubIndex } from '../../functions/aqi/subIndex.js';
import { runCommand } from '../tooling/runCommand.mjs';
import { estimateAqis } from './estimateAqis.mjs';
import { csvNumberSchema, readCsvRows } from './readCsvRows.mjs';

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
const POSITION = { lat: 37.773, lon: -122.431 };

function listUniformSites(pollutant, concentration) {
  return [0.013, -0.071, 0.107].map((offsetDeg, siteId) => ({
    siteId,
    lat: POSITION.lat + offsetDeg,
    lon: POSITION.lon - offsetDeg / 3,
    [pollutant]: concentration,
  }));
}

/** Each path gives AQI values for the concentrations that it accepts as data. */
const PIPELINE_PATHS = {
  table: {
    isAccepted: () => true,
    computeAqis: ({ pollutant }, concentration) => [computeSubIndex(pollutant, concentration)],
  },
  'forecast in µg/m³, interpolated': {
    isAccepted: (concentration) => concentration >= 0,
    computeAqis: ({ variable, ugm3PerUnit }, concentration) =>
      estimateAqis({
        position: POSITION,
        forecastUgm3: { [variable]: concentration * ugm3PerUnit },
      }).aqiValues,
  },
  'monitors, interpolated': {
    isAccepted: (concentration) => concentration > 0,
    computeAqis: ({ pollutant }, concentration) =>
      estimateAqis({ position: POSITION, sites: listUniformSites(pollutant, concentration) })
        .aqiValues,
  },
};

function isMatch({ pollutant, concentration, expected_aqi: expectedAqi }, computeAqis) {
  const measure = MEASURES[pollutant];
  return computeAqis(measure, concentration * measure.scale).every((aqi) => aqi === expectedAqi);
}

await runCommand(async () => {
  const { positionals: paths } = parseArgs({ allowPositionals: true });
  if (paths.length !== 1) throw new Error('Expected the argument <pairs.csv>.');
  const allPairs = readCsvRows(paths[0], pairSchema);

  for (const [pathName, { isAccepted, computeAqis }] of Object.entries(PIPELINE_PATHS)) {
    const pairs = allPairs.filter(({ concentration }) => isAccepted(concentration));
    const mismatches = pairs.filter((pair) => !isMatch(pair, computeAqis));
    console.log(`${pathName}: ${pairs.length - mismatches.length} of ${pairs.length} pairs match`);
    if (mismatches.length > 0) throw new Error(`Mismatches: ${JSON.stringify(mismatches)}`);
  }
});
