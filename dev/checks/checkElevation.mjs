// Compares the rise of each street block in the compiled graph with its rise in a lidar survey. The
// elevation model is compiled as the region build does it; the survey is read only here.
import { symlink } from 'node:fs/promises';
import path from 'node:path';
import { mean, sum } from 'd3-array';
import round from 'lodash/round.js';
import { z } from 'zod';
import { createRegionStore } from '../../functions/regions/regionStore.js';
import { findSnaps } from '../../functions/routing/snapping.js';
import { buildRegions } from '../../scripts/regions/buildRegions.mjs';
import { runCommand } from '../tooling/runCommand.mjs';
import { createTemporaryDirectory } from '../tooling/temporaryDirectory.mjs';
import { csvNumberSchema, readCsvRows } from './readCsvRows.mjs';

const USAGE =
  'Usage: node dev/checks/checkElevation.mjs <extract.osm.pbf> <model.tif> <lidar_slopes.csv>';

const WORLD_BOX = [-180, -90, 180, 90];
const MIN_BLOCK_LENGTH_M = 150;
const MAX_MEAN_ERROR_M = 3.5;
/** A surveyed end that is further than this from the graph is on a way that walkers cannot use. */
const MAX_MATCH_DISTANCE_M = 15;

const COLUMN_NAMES = [
  'lat1',
  'lon1',
  'lat2',
  'lon2',
  'length_m',
  'slope_pct',
  'elev1_m',
  'elev2_m',
];
const blockSchema = z.object(
  Object.fromEntries(COLUMN_NAMES.map((name) => [name, csvNumberSchema])),
);

async function compileGraph({ extractPath, modelPath }, addCleanup) {
  const inputPath = await createTemporaryDirectory(addCleanup);
  const outputDirectory = await createTemporaryDirectory(addCleanup);
  await symlink(path.resolve(extractPath), path.join(inputPath, 'city.osm.pbf'));
  await symlink(path.resolve(modelPath), path.join(inputPath, 'city.tif'));
  await buildRegions({ inputPath, outputDirectory, hasGazetteer: false, log: () => {} });
  return createRegionStore({ directory: outputDirectory }).loadGraph(WORLD_BOX);
}

function getElevationM(graph, lat, lon) {
  const [snap] = findSnaps(graph, { lat, lon }, { avoidStairs: false });
  return snap?.distanceM <= MAX_MATCH_DISTANCE_M
    ? graph.getElevationM(snap.edge, snap.offsetM)
    : NaN;
}

function summarizeBlocks(blocks) {
  return {
    blocks: blocks.length,
    'mean error m': round(
      mean(blocks, ({ riseM, surveyedRiseM }) => Math.abs(riseM - surveyedRiseM)),
      2,
    ),
    'total rise / surveyed': round(
      sum(blocks, ({ riseM }) => Math.abs(riseM)) /
        sum(blocks, ({ surveyedRiseM }) => Math.abs(surveyedRiseM)),
      2,
    ),
  };
}

await runCommand(async (addCleanup) => {
  const [extractPath, modelPath, csvPath] = process.argv.slice(2);
  if (!csvPath) throw new Error(USAGE);
  const rows = readCsvRows(csvPath, blockSchema);
  const graph = await compileGraph({ extractPath, modelPath }, addCleanup);

  const blocks = rows
    .map((row) => ({
      lengthM: row.length_m,
      slopePercent: row.slope_pct,
      surveyedRiseM: row.elev2_m - row.elev1_m,
      riseM: getElevationM(graph, row.lat2, row.lon2) - getElevationM(graph, row.lat1, row.lon1),
    }))
    .filter(({ riseM }) => !Number.isNaN(riseM));
  const longBlockFigures = summarizeBlocks(
    blocks.filter(({ lengthM }) => lengthM >= MIN_BLOCK_LENGTH_M),
  );
  console.log(`${blocks.length} of ${rows.length} surveyed blocks are in the graph`);
  console.table({
    [`${MIN_BLOCK_LENGTH_M} m or longer (target ${MAX_MEAN_ERROR_M} m)`]: longBlockFigures,
    All: summarizeBlocks(blocks),
    'Slope under 2 %': summarizeBlocks(blocks.filter(({ slopePercent }) => slopePercent < 2)),
    'Slope over 10 %': summarizeBlocks(blocks.filter(({ slopePercent }) => slopePercent > 10)),
  });
  return longBlockFigures['mean error m'] <= MAX_MEAN_ERROR_M ? 0 : 1;
});
