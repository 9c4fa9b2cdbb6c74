import { DEFAULT_REGION_DIRECTORY } from '../../functions/regions/regionIndex.js';
import { getFileFingerprint } from './buildFingerprint.mjs';
import { readManifest } from './buildOutput.mjs';
import { buildRegions } from './buildRegions.mjs';
import { DEFAULT_EXTRACT_DIRECTORY, listInputFiles } from './extractFiles.mjs';

export async function isOutputCurrent(inputPath, outputDirectory) {
  const { extracts, elevationModels } = await listInputFiles(inputPath);
  const manifest = await readManifest(outputDirectory);
  return manifest?.inputFingerprint === getFileFingerprint([...extracts, ...elevationModels]);
}

/**
 * Runs the region build unless the output is complete and neither the input nor the build's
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
