import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const DEFAULT_EXTRACT_DIRECTORY = fileURLToPath(new URL('../../regions', import.meta.url));

const EXTRACT_SUFFIX = /(\.osm)?\.pbf$/i;

/** Returns `inputPath` itself if it is a file, or the extracts in it if it is a directory. */
export async function listExtractPaths(inputPath) {
  const stats = await stat(inputPath).catch((cause) => {
    const problem = cause.code === 'ENOENT' ? 'does not exist' : `cannot be read (${cause.code})`;
    throw new Error(`${inputPath} ${problem}.`, { cause });
  });
  if (!stats.isDirectory()) return [inputPath];

  const fileNames = (await readdir(inputPath)).filter(
    (fileName) => EXTRACT_SUFFIX.test(fileName) && !fileName.startsWith('.'),
  );
  if (fileNames.length === 0) throw new Error(`${inputPath} contains no .osm.pbf file.`);
  return fileNames.sort().map((fileName) => path.join(inputPath, fileName));
}

/** `regions/san-francisco.osm.pbf` has the id `san-francisco`. */
export const getRegionId = (extractPath) => path.basename(extractPath).replace(EXTRACT_SUFFIX, '');

/** Drops the suffix of a download: `san_francisco-latest` is named "San Francisco". */
export function getRegionName(regionId) {
  return regionId
    .replace(/-(?:latest|\d{6})$/, '')
    .split(/[-_\s]+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}
