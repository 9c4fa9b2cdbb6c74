import pMap from 'p-map';
import { WORLD_GAZETTEER_NAME } from '../../functions/regions/gazetteer/Gazetteer.js';
import { getTileFileName } from '../../functions/regions/regionIndex.js';
import { getTileBounds } from '../../functions/regions/tileGrid.js';
import { createWorkerPool } from './buildContext.mjs';
import { getFileFingerprint, getSourceFingerprint } from './buildFingerprint.mjs';
import { commitOutput, locateDataFile, readManifest, stageDataFile } from './buildOutput.mjs';
import { compileTiles, partitionChangedExtracts } from './compileTiles.mjs';
import { readModelBox } from './elevation/elevationModel.mjs';
import { listInputFiles } from './extractFiles.mjs';
import { createRegion } from './regionSummaries.mjs';

/** This worker runs beside the others, so its heap sets the build's peak memory. */
const WORLD_GAZETTEER_LIMITS = { maxOldGenerationSizeMb: 512 };

/** Resolves to the content hash of the world's cities, which depend on no extract. */
async function stageWorldGazetteer({ pool, workDirectory, previousManifest }) {
  const previousHash = previousManifest?.sharedFileHashes[WORLD_GAZETTEER_NAME];
  if (previousHash) return previousHash;
  const bytes = await pool.run({}, { name: 'compileWorldGazetteer' });
  return stageDataFile(workDirectory, WORLD_GAZETTEER_NAME, bytes);
}

const listGazetteerTiles = (directories, tiles) =>
  tiles
    .filter(({ gazetteerHash }) => gazetteerHash)
    .map(({ id, gazetteerHash }) => ({
      id,
      bounds: getTileBounds(id),
      filePath: locateDataFile(directories, getTileFileName(id, 'gazetteer'), gazetteerHash),
    }));

/**
 * The steps of the region build. `outputDirectory` is not touched before the last.
 * @param {{ inputPath: string, outputDirectory: string, hasGazetteer: boolean }} options
 * @param {import('./buildContext.mjs').BuildContext} context
 * @returns {Promise<{ regions: object[], tileCount: number, compiledTileCount: number }>}
 */
export async function compileRegions({ inputPath, outputDirectory, hasGazetteer }, context) {
  const { workDirectory } = context;
  const directories = { workDirectory, outputDirectory };
  const { extracts, elevationModels } = await listInputFiles(inputPath);
  const input = {
    extracts,
    elevationModels: await pMap(
      elevationModels,
      async (model) => ({ ...model, box: await readModelBox(model) }),
      { concurrency: 1 },
    ),
    previousManifest: await readManifest(outputDirectory),
  };

  // The lists of cities are large, so they are loaded in a worker that ends early.
  const pool = createWorkerPool(
    new URL('../gazetteer/worldGazetteer.mjs', import.meta.url),
    WORLD_GAZETTEER_LIMITS,
  );
  const [changes, worldHash] = await Promise.all([
    partitionChangedExtracts(input, context),
    hasGazetteer ? stageWorldGazetteer({ ...input, pool, workDirectory }) : null,
  ]).finally(() => pool.destroy());
  const worldGazetteerPath =
    worldHash && locateDataFile(directories, WORLD_GAZETTEER_NAME, worldHash);
  const { compiledTileCount, ...records } = await compileTiles(
    { ...input, ...changes, worldGazetteerPath },
    context,
  );
  const regions = extracts.map((extract) => createRegion(extract, records.tiles));

  let sharedFileHashes = {};
  if (hasGazetteer) {
    const tiles = listGazetteerTiles(directories, records.tiles);
    const [indexHashes] = await context.runTasks('Indexing place names', 'stageGazetteerIndex', [
      { tiles, regions, worldGazetteerPath, workDirectory },
    ]);
    sharedFileHashes = { [WORLD_GAZETTEER_NAME]: worldHash, ...indexHashes };
  }

  const manifest = {
    sourceFingerprint: await getSourceFingerprint(),
    inputFingerprint: getFileFingerprint([...extracts, ...elevationModels]),
    ...records,
    sharedFileHashes,
  };
  await commitOutput(directories, { manifest, regions });
  return { regions, tileCount: records.tiles.length, compiledTileCount };
}
