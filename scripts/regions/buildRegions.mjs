import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { encodeCompiledFile } from '../../functions/regions/compiledFile.js';
import {
  REGION_INDEX_FILE_NAME,
  REGION_INDEX_FORMAT,
} from '../../functions/regions/regionFiles.js';
import { WORLD_GAZETTEER_FILE_NAME } from '../../functions/search/Gazetteer.js';
import { compileWorldGazetteer } from '../gazetteer/compileGazetteer.mjs';
import { getBuildFingerprint } from './buildFingerprint.mjs';
import { compileExtract } from './compileExtract.mjs';
import { getRegionId, listExtractPaths } from './extractFiles.mjs';
import { getExtractSizeMb } from './readExtract.mjs';

const REGION_FILE_PATTERN = /\.(graph|road-proximity|coverage|gazetteer)\.bin$/;

/**
 * Writes all `files` to a staging directory before renaming any into `outputDirectory`, then
 * removes the files of regions that are gone. Unrelated files stay.
 * @param {Map<string, Uint8Array>} files
 */
export async function replaceCompiledFiles(outputDirectory, files) {
  await mkdir(outputDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(outputDirectory, '.staging-'));
  try {
    for (const [fileName, buffer] of files) {
      await writeFile(path.join(stagingDirectory, fileName), buffer);
    }
    for (const fileName of files.keys()) {
      await rename(path.join(stagingDirectory, fileName), path.join(outputDirectory, fileName));
    }
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }

  for (const fileName of await readdir(outputDirectory)) {
    const isObsolete = REGION_FILE_PATTERN.test(fileName) && !files.has(fileName);
    if (isObsolete) await rm(path.join(outputDirectory, fileName), { force: true });
  }
}

/**
 * Compiles the extract, or the directory of extracts, at `inputPath`. `outputDirectory` is not
 * touched until every extract has compiled.
 * @param {{ inputPath: string, outputDirectory: string, log?: (line: string) => void }} options
 */
export async function buildRegions({ inputPath, outputDirectory, log = console.log }) {
  const extractPaths = await listExtractPaths(inputPath);
  // Refuses an empty or oversized extract before minutes are spent on the others.
  for (const extractPath of extractPaths) await getExtractSizeMb(extractPath);
  const fingerprint = await getBuildFingerprint(extractPaths);

  const regions = [];
  const files = new Map();
  for (const [index, extractPath] of extractPaths.entries()) {
    const label = `[${index + 1}/${extractPaths.length}] ${getRegionId(extractPath)}`;
    const compiled = await compileExtract(extractPath, (stepName) => log(`${label}: ${stepName}`));
    regions.push(compiled.region);
    for (const [fileName, buffer] of compiled.files) files.set(fileName, buffer);
  }

  log('Indexing world cities');
  files.set(WORLD_GAZETTEER_FILE_NAME, compileWorldGazetteer());

  // The index comes last, so that it never lists a region whose files are not yet in place.
  const metadata = { regions, fingerprint, fileNames: [...files.keys()] };
  files.set(REGION_INDEX_FILE_NAME, encodeCompiledFile(REGION_INDEX_FORMAT, { metadata }));
  await replaceCompiledFiles(outputDirectory, files);
  log(`Compiled ${regions.map(({ name }) => name).join(', ')} into ${outputDirectory}`);
}
