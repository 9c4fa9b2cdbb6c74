import { max, rollup, sort, union } from 'd3-array';
import chunk from 'lodash/chunk.js';
import pMap from 'p-map';
import { readPbfLayout, withExtractPath } from '../pbf/blobs.mjs';
import { createNodeStore } from './nodeStore.mjs';
import { groupChunksByKey } from './spillFile.mjs';

// Batches are small enough to keep each worker's heap small, and to keep all workers busy.
const NODE_BLOBS_PER_TASK = 4;
const WAY_BLOBS_PER_TASK = 2;
const RELATIONS_PER_TASK = 250;
/** The latest edits of two parts of one download can be this far apart. */
const LATEST_EDIT_ERROR_S = 14 * 24 * 3600;

/**
 * @typedef {{ fileName: string, chunks: object[], laterSourceCount: number }} TileSource What one
 *   extract has of one tile, and how many of the tile's other sources are certainly newer.
 */

/** The spill key, in place of a tile id, of the elements whose geometry the extract has in part. */
export const PARTIAL_ELEMENT_KEY = -1;

/** Lists, by ascending way id, the batch of each relation that a way is a member of. */
function createMemberIndex(relationBatches) {
  const entries = sort(
    relationBatches.flatMap((relations, batchIndex) =>
      relations.flatMap(({ members }) => members.map(({ id }) => ({ id, batchIndex }))),
    ),
    ({ id }) => id,
  );
  return {
    wayIds: Float64Array.from(entries, ({ id }) => id),
    batchIndices: Int32Array.from(entries, ({ batchIndex }) => batchIndex),
  };
}

/**
 * Streams an extract into temporary files of features grouped by tile.
 * @param {{ filePath: string, fileName: string, dataBlobs: object[], timestampS: number }} extract
 * @param {import('../buildContext.mjs').BuildContext} context
 * @returns {Promise<object>} Its `timestampS` is the date in the extract's header, or else that of
 *   its latest edit, or else 0.
 */
async function partitionExtract(extract, { runTasks, workDirectory }) {
  const { filePath: extractPath, fileName, dataBlobs } = extract;
  const nodeResults = await runTasks(
    `${fileName}: reading nodes`,
    'partitionNodes',
    chunk(dataBlobs, NODE_BLOBS_PER_TASK).map((blobs) => ({ extractPath, blobs, workDirectory })),
  );

  const nodeFiles = nodeResults.map(({ nodeFile }) => nodeFile);
  const nodeStore = createNodeStore(nodeFiles);
  const relationBatches = chunk(
    nodeResults.flatMap(({ relations }) => relations),
    RELATIONS_PER_TASK,
  );
  const memberIndex = createMemberIndex(relationBatches);
  const wayBatches = chunk(
    nodeResults.flatMap(({ wayBlobs }) => wayBlobs),
    WAY_BLOBS_PER_TASK,
  );
  const wayResults = await runTasks(
    `${fileName}: reading ways`,
    'partitionWays',
    wayBatches.map((blobs) => ({ extractPath, blobs, nodeStore, memberIndex, workDirectory })),
  );

  const memberChunksByBatch = groupChunksByKey(wayResults.map(({ memberSpill }) => memberSpill));
  const relationResults = await runTasks(
    `${fileName}: reading relations`,
    'partitionRelations',
    relationBatches.map((relations, batchIndex) => ({
      relations,
      memberChunks: memberChunksByBatch.get(batchIndex) ?? [],
      workDirectory,
    })),
  );

  const results = [...nodeResults, ...wayResults, ...relationResults];
  const chunksByTileId = groupChunksByKey(results.map(({ featureSpill }) => featureSpill));
  const partialChunks = chunksByTileId.get(PARTIAL_ELEMENT_KEY) ?? [];
  chunksByTileId.delete(PARTIAL_ELEMENT_KEY);
  return {
    fileName,
    chunksByTileId,
    partialChunks,
    nodeFiles,
    timestampS: extract.timestampS || (max(results, (result) => result.maxTimestampS) ?? 0),
    timestampErrorS: extract.timestampS ? 0 : LATEST_EDIT_ERROR_S,
    maxNodeId: nodeStore.ids.at(-1) ?? 0,
  };
}

/** Streams `extracts` into temporary files, one extract at a time. */
export async function partitionExtracts(extracts, context) {
  const addLayout = async (extract) => ({
    ...extract,
    ...(await withExtractPath(extract.filePath, () => readPbfLayout(extract.filePath))),
  });
  // Every file's framing is checked before minutes are spent on the first.
  const checkedExtracts = await pMap(extracts, addLayout, { concurrency: 1 });
  return pMap(checkedExtracts, (extract) => partitionExtract(extract, context), { concurrency: 1 });
}

const isLater = (partition, other) =>
  partition.timestampS > other.timestampS + other.timestampErrorS;

/**
 * Completes the partial elements of `partitions` from each other, and groups all features by tile.
 * @returns {Promise<Map<number, TileSource[]>>} By tile id, newest first. Among extracts with no
 *   date, the one with the highest node id counts as the newest.
 */
export async function groupSourcesByTile(partitions, { runTask, workDirectory }) {
  const sortedPartitions = sort(
    partitions,
    ({ timestampS }) => -timestampS,
    ({ maxNodeId }) => -maxNodeId,
    ({ fileName }) => fileName,
  );
  const spills = await runTask('partitionPartialElements', {
    partitions: sortedPartitions.map(({ partialChunks, nodeFiles }) => ({
      partialChunks,
      nodeFiles,
    })),
    workDirectory,
  });

  const entries = sortedPartitions.flatMap((partition, index) => {
    const chunkMaps = [partition.chunksByTileId, groupChunksByKey([spills[index]])];
    return [...union(...chunkMaps.map((chunkMap) => chunkMap.keys()))].map((tileId) => ({
      tileId,
      partition,
      chunks: chunkMaps.flatMap((chunkMap) => chunkMap.get(tileId) ?? []),
    }));
  });
  const createSources = (tileEntries) =>
    tileEntries.map(({ partition, chunks }) => ({
      fileName: partition.fileName,
      chunks,
      laterSourceCount: tileEntries.filter((other) => isLater(other.partition, partition)).length,
    }));
  return rollup(entries, createSources, ({ tileId }) => tileId);
}
