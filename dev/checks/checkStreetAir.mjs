// Compares the app's cards with NO2 that was measured street by street. Routes and grids come from
// the callables' handlers under uniform background air, and the order from the app's ranking.
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';
import { z } from 'zod';
import { createGetAqiGrid } from '../../functions/aqi/getAqiGrid.js';
import { createRegionStore } from '../../functions/regions/regionStore.js';
import { createGetRoutes } from '../../functions/routing/getRoutes.js';
import { buildRegions } from '../../scripts/regions/buildRegions.mjs';
import { startAqiUpstream } from '../aqiUpstream/startAqiUpstream.mjs';
import { readReferenceMap } from '../benchmarks/routing/referenceMap.mjs';
import { runCommand } from '../tooling/runCommand.mjs';
import { createTemporaryDirectory } from '../tooling/temporaryDirectory.mjs';
import { csvNumberSchema, readCsvRows } from './readCsvRows.mjs';
import {
  computeCorrectOrder,
  computeSaving,
  computeSegmentCorrelation,
} from './streetAir/figures.mjs';
import { runTrials } from './streetAir/runTrials.mjs';

const USAGE =
  'Usage: node dev/checks/checkStreetAir.mjs <extract.osm.pbf> <street_means.csv> [--seed <integer>]';

/** An ordinary day in a clean city: particles in µg/m³ and gases in ppb, for an AQI of 32. */
const BACKGROUND_CONCENTRATIONS = { pm25: 5.8, pm10: 11, o3: 22, no2: 6 };

const FIGURES = [
  { figure: 'Correct order', compute: computeCorrectOrder, target: 0.65 },
  { figure: 'Segment correlation', compute: computeSegmentCorrelation, target: 0.45 },
  { figure: 'NO2 saved by the first card', compute: computeSaving, target: 0.22 },
];

const streetSchema = z.object({
  osm_id: csvNumberSchema,
  NO2_ugm3: z.union([z.literal(''), csvNumberSchema]),
});

function readNo2ByWayId(csvPath) {
  const rows = readCsvRows(csvPath, streetSchema).filter((row) => row.NO2_ugm3 !== '');
  return new Map(rows.map((row) => [row.osm_id, row.NO2_ugm3]));
}

async function createRouteRanker(addCleanup) {
  const outfile = path.join(await createTemporaryDirectory(addCleanup), 'appRanking.mjs');
  const entryPoints = [fileURLToPath(new URL('streetAir/appRanking.mjs', import.meta.url))];
  await build({ entryPoints, outfile, bundle: true, platform: 'node', format: 'esm' });
  const { rankRoutesAsApp } = await import(pathToFileURL(outfile));

  const upstream = await startAqiUpstream({ getConcentrations: () => BACKGROUND_CONCENTRATIONS });
  addCleanup(upstream.close);
  const getAqiGrid = createGetAqiGrid({ forecastUrl: upstream.forecastUrl });
  return async ({ routes, position, targetDistanceM }) => {
    const grid = await getAqiGrid({ ...position, hours: 1, radiusM: targetDistanceM });
    return rankRoutesAsApp({ routes, grid, targetDistanceM, startMs: Date.now() });
  };
}

await runCommand(async (addCleanup) => {
  const { values, positionals } = parseArgs({
    options: { seed: { type: 'string', default: '1' } },
    allowPositionals: true,
  });
  const seed = Number(values.seed);
  if (positionals.length !== 2 || !Number.isInteger(seed)) throw new Error(USAGE);
  const [extractPath, csvPath] = positionals;

  const no2ByWayId = readNo2ByWayId(csvPath);
  const directory = await createTemporaryDirectory(addCleanup);
  await buildRegions({
    inputPath: extractPath,
    outputDirectory: directory,
    hasGazetteer: false,
    log: () => {},
  });
  const trials = await runTrials({
    referenceMap: await readReferenceMap(extractPath),
    no2ByWayId,
    getRoutes: createGetRoutes({ regionStore: createRegionStore({ directory }) }),
    rankRoutes: await createRouteRanker(addCleanup),
    seed,
  });

  const rows = FIGURES.map(({ compute, ...row }) => ({ ...row, ...compute(trials) }));
  console.log(`${trials.length} requests for 3 and 8 km loops, seed ${seed}`);
  console.table(rows.map((row) => ({ ...row, value: Number(row.value?.toFixed(3)) })));
  return rows.every(({ value, target }) => value >= target) ? 0 : 1;
});
