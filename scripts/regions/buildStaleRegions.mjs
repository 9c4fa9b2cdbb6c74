import { existsSync } from 'node:fs';
import path from 'node:path';
import { readCompiledFile } from '../../functions/regions/compiledFile.js';
import {
  REGION_INDEX_FILE_NAME,
  REGION_INDEX_FORMAT,
} from '../../functions/regions/regionFiles.js';
import { DEFAULT_REGION_DIRECTORY } from '../../functions/regions/regionStore.js';
import { getBuildFingerprint } from './buildFingerprint.mjs';
import { buildRegions } from './buildRegions.mjs';
import { DEFAULT_EXTRACT_DIRECTORY, listExtractPaths } from './extractFiles.mjs';

export async function isOutputCurrent(inputPath, outputDirectory) {
  const indexPath = path.join(outputDirectory, REGION_INDEX_FILE_NAME);
  const index = await readCompiledFile(REGION_INDEX_FORMAT, indexPath).catch(() => null);
  return (
    index?.metadata.fingerprint ===
      (await getBuildFingerprint(await listExtractPaths(inputPath))) &&
    index.metadata.fileNames.every((fileName) => existsSync(path.join(outputDirectory, fileName)))
  );
}

/**
 * Runs the region build unless the output is complete and neither the extracts nor the build's
 * source changed since it was written. Resolves to whether it built.
 */
export async function buildStaleRegions({
  inputPath = DEFAULT_EXTRACT_DIRECTORY,
  outputDirectory = DEFAULT_REGION_DIRECTORY,
  log,
} = {}) {
  if (await isOutputCurrent(inputPath, outputDirectory)) return false;
  await buildRegions({ inputPath, outputDirectory, log });
  return true;
}
