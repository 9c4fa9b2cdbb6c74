import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { encodeCompiledFile } from '../../functions/regions/compiledFile.js';
import {
  REGION_INDEX_FILE_NAME,
  REGION_INDEX_FORMAT,
} from '../../functions/regions/regionFiles.js';

const REGION_FILE_PATTERN = /\.(graph|road-proximity|coverage|gazetteer)\.bin$/;

/** Writes every file to a staging directory before renaming any into `outputDirectory`. */
async function replaceFiles(outputDirectory, files) {
  await mkdir(outputDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(outputDirectory, '.staging-'));
  try {
    for (const [fileName, bytes] of files) {
      await writeFile(path.join(stagingDirectory, fileName), bytes);
    }
    for (const fileName of files.keys()) {
      await rename(path.join(stagingDirectory, fileName), path.join(outputDirectory, fileName));
    }
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}

/**
 * Makes `outputDirectory` hold exactly `compiledRegions`, their index and `sharedFiles`. Files that
 * belong to no region stay.
 * @param {{ outputDirectory: string, compiledRegions: { region: object, files: Map }[],
 *   sharedFiles?: [string, Uint8Array][], fingerprint?: string }} options
 */
export async function writeCompiledRegions({
  outputDirectory,
  compiledRegions,
  sharedFiles = [],
  fingerprint,
}) {
  const files = new Map([
    ...compiledRegions.flatMap((compiled) => [...compiled.files]),
    ...sharedFiles,
  ]);
  const regions = compiledRegions.map(({ region }) => region);
  // The index comes last, so that it never lists a region whose files are not yet in place.
  const metadata = { regions, fingerprint, fileNames: [...files.keys()] };
  files.set(REGION_INDEX_FILE_NAME, encodeCompiledFile(REGION_INDEX_FORMAT, { metadata }));
  await replaceFiles(outputDirectory, files);

  for (const fileName of await readdir(outputDirectory)) {
    const isObsolete = REGION_FILE_PATTERN.test(fileName) && !files.has(fileName);
    if (isObsolete) await rm(path.join(outputDirectory, fileName), { force: true });
  }
}
