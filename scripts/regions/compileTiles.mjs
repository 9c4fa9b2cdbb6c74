// Decides which extracts must be read again, and compiles their tiles.
import { index, sort, sum } from 'd3-array';
import { getTileBounds } from '../../functions/regions/tileGrid.js';
import { getFileFingerprint } from './buildFingerprint.mjs';
import { groupSourcesByTile, partitionExtracts } from './partition/partitionExtracts.mjs';

/**
 * @typedef {object} TileInput
 * @property {import('./extractFiles.mjs').InputFile[]} extracts
 * @property {(import('./extractFiles.mjs').InputFile & { box: number[] })[]} elevationModels
 * @property {import('./buildOutput.mjs').Manifest | null} previousManifest
 */

function isModelOverTile({ box }, tileId) {
  const { south, west, north, east } = getTileBounds(tileId);
  return box[0] < east && box[1] < north && box[2] > west && box[3] > south;
}

const listModelsOver = (elevationModels, tileIds) =>
  elevationModels.filter((model) => tileIds.some((tileId) => isModelOverTile(model, tileId)));

const createExtractRecord = (extract, tileIds, elevationModels) => ({
  fileName: extract.fileName,
  fingerprint: getFileFingerprint([extract, ...listModelsOver(elevationModels, tileIds)]),
  tileIds,
});

/**
 * Partitions the extracts that are new or changed. An unchanged extract is read again only if it
 * shares a tile with one that is read or removed; the records of the others are kept.
 * @param {TileInput} input
 */
export async function partitionChangedExtracts(
  { extracts, elevationModels, previousManifest },
  context,
) {
  const previousRecords = previousManifest?.extracts ?? [];
  const isUnchanged = ({ fingerprint, tileIds }) =>
    extracts.some(
      (extract) =>
        createExtractRecord(extract, tileIds, elevationModels).fingerprint === fingerprint,
    );
  const staleTileIds = new Set(
    previousRecords.filter((record) => !isUnchanged(record)).flatMap(({ tileIds }) => tileIds),
  );

  const partitions = [];
  let sourcesByTileId = new Map();
  const isAffected = (tileId) => staleTileIds.has(tileId) || sourcesByTileId.has(tileId);
  while (true) {
    const keptRecords = previousRecords.filter(({ tileIds }) => !tileIds.some(isAffected));
    const settledNames = new Set([...keptRecords, ...partitions].map(({ fileName }) => fileName));
    const pendingExtracts = extracts.filter(({ fileName }) => !settledNames.has(fileName));
    if (pendingExtracts.length === 0) return { keptRecords, sourcesByTileId };
    partitions.push(...(await partitionExtracts(pendingExtracts, context)));
    sourcesByTileId = await groupSourcesByTile(partitions, context);
  }
}

/**
 * Compiles each tile of `sourcesByTileId` whose input differs from that of the previous build.
 * @param {TileInput & { keptRecords, sourcesByTileId, worldGazetteerPath: string | null }} input
 * @param {import('./buildContext.mjs').BuildContext} context
 * @returns {Promise<{ extracts: object[], tiles: object[], compiledTileCount: number }>} The first
 *   two are those of the new Manifest.
 */
export async function compileTiles(input, { runTasks, workDirectory }) {
  const { elevationModels, keptRecords, sourcesByTileId, worldGazetteerPath } = input;
  const previousTilesById = index(input.previousManifest?.tiles ?? [], ({ id }) => id);
  const tasks = [...sourcesByTileId].map(([tileId, sources]) => ({
    tileId,
    sources,
    byteLength: sum(
      sources.flatMap(({ chunks }) => chunks),
      ({ length }) => length,
    ),
    elevationModels: listModelsOver(elevationModels, [tileId]),
    worldGazetteerPath,
    previousInputDigest: previousTilesById.get(tileId)?.inputDigest,
    workDirectory,
  }));
  // The largest tiles start first, so that no worker is left alone with a city at the end.
  const results = await runTasks(
    'Compiling tiles',
    'compileTile',
    sort(tasks, (task) => -task.byteLength),
  );
  const compiledTilesById = index(results.filter(Boolean), ({ id }) => id);

  const extracts = input.extracts.map((extract) => {
    const hasFileName = ({ fileName }) => fileName === extract.fileName;
    const tileIds = tasks
      .filter(({ sources }) => sources.some(hasFileName))
      .map(({ tileId }) => tileId);
    return keptRecords.find(hasFileName) ?? createExtractRecord(extract, tileIds, elevationModels);
  });
  const tiles = sort(new Set(extracts.flatMap(({ tileIds }) => tileIds))).map(
    (tileId) => compiledTilesById.get(tileId) ?? previousTilesById.get(tileId),
  );
  return { extracts, tiles, compiledTileCount: compiledTilesById.size };
}
