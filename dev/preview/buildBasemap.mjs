import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { getTileBoxE6, listTileIdsE6 } from '../../functions/regions/tileGrid.js';
import { createWorkerPool, withBuildContext } from '../../scripts/regions/buildContext.mjs';
import { getDigest, getFileFingerprint } from '../../scripts/regions/buildFingerprint.mjs';
import { DEFAULT_EXTRACT_DIRECTORY, listInputFiles } from '../../scripts/regions/extractFiles.mjs';
import {
  groupSourcesByTile,
  partitionExtracts,
} from '../../scripts/regions/partition/partitionExtracts.mjs';
import { growBox } from '../../scripts/regions/partition/points.mjs';

const TASKS_URL = new URL('./basemapTasks.mjs', import.meta.url);
const DEFAULT_OUTPUT_DIRECTORY = fileURLToPath(new URL('../public/basemap', import.meta.url));

/** Resolves to null when the index is missing or truncated. */
async function readOutputFingerprint(indexPath) {
  try {
    return JSON.parse(await readFile(indexPath, 'utf8')).fingerprint;
  } catch {
    return null;
  }
}

async function writeTiles({ extracts, outputDirectory }, context) {
  const sourcesByTileId = await groupSourcesByTile(
    await partitionExtracts(extracts, context),
    context,
  );
  const tasks = [...sourcesByTileId].map(([tileId, sources]) => {
    const neighborIds = listTileIdsE6(growBox(getTileBoxE6(tileId), 1));
    const hasAllNeighbors = neighborIds.every((neighborId) => sourcesByTileId.has(neighborId));
    return { tileId, sources, hasAllNeighbors, outputDirectory };
  });
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  return context.runTasks('Drawing tiles', 'writeBasemapTile', tasks);
}

/** Writes the basemap of the extracts that the region build reads, unless it is up to date. */
export async function buildPreviewBasemap({
  extractDirectory = DEFAULT_EXTRACT_DIRECTORY,
  outputDirectory = DEFAULT_OUTPUT_DIRECTORY,
  log = (line) => console.log(`Preview map: ${line}`),
} = {}) {
  const { extracts } = await listInputFiles(extractDirectory);
  const indexPath = path.join(outputDirectory, 'index.json');
  const fingerprint = getDigest([await readFile(TASKS_URL), getFileFingerprint(extracts)]);
  if (fingerprint === (await readOutputFingerprint(indexPath))) return;

  const tiles = await withBuildContext({ pool: createWorkerPool(TASKS_URL), log }, (context) =>
    writeTiles({ extracts, outputDirectory }, context),
  );
  await writeFile(indexPath, JSON.stringify({ fingerprint, tiles }));
}
