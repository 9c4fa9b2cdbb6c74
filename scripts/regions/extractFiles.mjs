import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const DEFAULT_EXTRACT_DIRECTORY = fileURLToPath(new URL('../../regions', import.meta.url));

const BYTES_PER_MB = 1_000_000;
/** The largest extract that the build benchmark has measured, rounded up. */
const MAX_EXTRACT_MB = 520;

const EXTRACT_SUFFIX = /(\.osm)?\.pbf$/i;
const ELEVATION_MODEL_SUFFIX = /\.(?:geo)?tiff?$/i;

/**
 * Files that people download for the same purpose, which the build must not pass over in silence.
 */
const UNSUPPORTED_FORMATS = [
  {
    suffix: /\.(?:os[mhc]|o5[mc]|opl|osm\.xml)(?:\.(?:bz2|gz|xz|zip))?$/i,
    convertedSuffix: EXTRACT_SUFFIX,
    getProblem: (fileName, stem) =>
      `is not in PBF format. Convert it with \`osmium cat ${fileName} -o ${stem}.osm.pbf\`.`,
  },
  {
    suffix: /\.(?:hgt|asc|dem|bil|dt[012])(?:\.(?:gz|zip))?$/i,
    convertedSuffix: ELEVATION_MODEL_SUFFIX,
    getProblem: (fileName, stem) =>
      `is not a GeoTIFF. Convert it with \`gdal_translate ${fileName} ${stem}.tif\`.`,
  },
  {
    suffix: /(?<=\.(?:pbf|tiff?))\.(?:bz2|gz|xz|zip)$/i,
    convertedSuffix: /$/,
    getProblem: () => 'is an archive. Unpack it.',
  },
  {
    suffix: /(?<=\.(?:pbf|tiff?))\.(?:part|crdownload|download)$/i,
    convertedSuffix: /$/,
    getProblem: () => 'is an unfinished download.',
  },
];

/** @typedef {{ filePath: string, fileName: string, size: number, mtimeMs: number }} InputFile */

function getStats(filePath) {
  return stat(filePath).catch((cause) => {
    const problem = cause.code === 'ENOENT' ? 'does not exist' : `cannot be read (${cause.code})`;
    throw new Error(`${filePath} ${problem}.`, { cause });
  });
}

async function describeFile(filePath) {
  const { size, mtimeMs } = await getStats(filePath);
  if (size === 0) throw new Error(`${filePath} is empty.`);
  return { filePath, fileName: path.basename(filePath), size, mtimeMs };
}

async function describeExtract(filePath) {
  const file = await describeFile(filePath);
  if (file.size <= MAX_EXTRACT_MB * BYTES_PER_MB) return file;
  throw new Error(
    `${filePath} is ${Math.ceil(file.size / BYTES_PER_MB)} MB, above the limit of ` +
      `${MAX_EXTRACT_MB} MB. Use the extracts of its parts instead: they join up.`,
  );
}

/** Throws for a file in another format, unless its conversion is among `filePaths` too. */
function assertSupportedFormat(filePath, filePaths) {
  const format = UNSUPPORTED_FORMATS.find(({ suffix }) => suffix.test(filePath));
  if (!format) return;
  const stem = filePath.replace(format.suffix, '');
  if (filePaths.some((otherPath) => otherPath.replace(format.convertedSuffix, '') === stem)) return;
  throw new Error(`${filePath} ${format.getProblem(path.basename(filePath), path.basename(stem))}`);
}

async function listVisiblePaths(directory) {
  const fileNames = (await readdir(directory)).filter((fileName) => !fileName.startsWith('.'));
  return fileNames.sort().map((fileName) => path.join(directory, fileName));
}

/** Returns `inputPath` itself if it is a file, or the extracts in it if it is a directory. */
export async function listExtractPaths(inputPath) {
  const isDirectory = (await getStats(inputPath)).isDirectory();
  const filePaths = isDirectory ? await listVisiblePaths(inputPath) : [inputPath];
  for (const filePath of filePaths) assertSupportedFormat(filePath, filePaths);
  if (!isDirectory) return filePaths;

  const extractPaths = filePaths.filter((filePath) => EXTRACT_SUFFIX.test(filePath));
  if (extractPaths.length === 0) throw new Error(`${inputPath} contains no .osm.pbf file.`);
  return extractPaths;
}

/**
 * Lists the extracts at `inputPath` and the elevation models in the same directory. Throws if one
 * is empty, too large or in an unsupported format.
 * @returns {Promise<{ extracts: InputFile[], elevationModels: InputFile[] }>}
 */
export async function listInputFiles(inputPath) {
  const extractPaths = await listExtractPaths(inputPath);
  const siblingPaths = await listVisiblePaths(path.dirname(extractPaths[0]));
  const modelPaths = siblingPaths.filter((filePath) => ELEVATION_MODEL_SUFFIX.test(filePath));
  return {
    extracts: await Promise.all(extractPaths.map(describeExtract)),
    elevationModels: await Promise.all(modelPaths.map(describeFile)),
  };
}

/** `regions/san-francisco.osm.pbf` has the id `san-francisco`. */
export const getRegionId = (extractPath) => path.basename(extractPath).replace(EXTRACT_SUFFIX, '');

/** Drops the suffix of a download: `san_francisco-latest.osm (1)` is named "San Francisco". */
export function getRegionName(regionId) {
  return regionId
    .replace(/(?:\.osm)? ?\(\d+\)$/, '')
    .replace(/-(?:latest|\d{6})$/, '')
    .split(/[-_\s]+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}
