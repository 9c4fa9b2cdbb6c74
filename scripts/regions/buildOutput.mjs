// The output directory, and the manifest in it from which the next build learns what it can keep.
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import pMap from 'p-map';
import {
  DATA_DIRECTORY_NAME,
  encodeRegionIndex,
  getDataFilePath,
  getTileFileName,
  isDataFileName,
  REGION_INDEX_FILE_NAME,
} from '../../functions/regions/regionIndex.js';
import { getDigest, getSourceFingerprint } from './buildFingerprint.mjs';
import { labelComponents } from './components.mjs';

const MANIFEST_FILE_NAME = 'build-manifest.json.gz';
/** The files of the layout before tiles, which had one set of files for each extract. */
const UNTILED_FILE_PATTERN =
  /(?:\.(?:graph|road-proximity|coverage|gazetteer)|^world-cities)\.bin$/;
const FILE_CONCURRENCY = 16;

/**
 * @typedef {object} Manifest
 * @property {string} sourceFingerprint
 * @property {string} inputFingerprint
 * @property {{ fileName: string, fingerprint: string, tileIds: number[] }[]} extracts
 * @property {import('./compileTile.mjs').TileRecord[]} tiles By ascending id.
 * @property {Record<string, number>} sharedFileHashes
 */

/** Writes a file where the output directory will have it, and resolves to its content hash. */
export async function stageDataFile(workDirectory, name, bytes) {
  const contentHash = parseInt(getDigest([bytes]).slice(0, 8), 16) || 1;
  await mkdir(path.join(workDirectory, DATA_DIRECTORY_NAME), { recursive: true });
  await writeFile(path.join(workDirectory, getDataFilePath(name, contentHash)), bytes);
  return contentHash;
}

/** Returns the path of a data file that this build has staged or that it keeps. */
export function locateDataFile({ workDirectory, outputDirectory }, name, contentHash) {
  const filePath = getDataFilePath(name, contentHash);
  return [workDirectory, outputDirectory]
    .map((directory) => path.join(directory, filePath))
    .find(existsSync);
}

function listDataFilePaths({ tiles, sharedFileHashes }) {
  const tileFiles = tiles.flatMap(({ id, graphHash, gazetteerHash }) => [
    [getTileFileName(id, 'graph'), graphHash],
    [getTileFileName(id, 'gazetteer'), gazetteerHash],
  ]);
  return [...tileFiles, ...Object.entries(sharedFileHashes)]
    .filter(([, contentHash]) => contentHash)
    .map(([name, contentHash]) => getDataFilePath(name, contentHash));
}

/**
 * Resolves to the previous build's Manifest, or to null if nothing of that build can be kept: there
 * was none, the build's source has changed since, or one of its files is gone.
 */
export async function readManifest(outputDirectory) {
  const manifest = await readFile(path.join(outputDirectory, MANIFEST_FILE_NAME))
    .then((bytes) => JSON.parse(gunzipSync(bytes)))
    .catch(() => null);
  if (manifest?.sourceFingerprint !== (await getSourceFingerprint())) return null;
  const filePaths = [REGION_INDEX_FILE_NAME, ...listDataFilePaths(manifest)];
  return filePaths.every((filePath) => existsSync(path.join(outputDirectory, filePath)))
    ? manifest
    : null;
}

async function removeObsoleteFiles(outputDirectory, dataFilePaths) {
  const currentPaths = new Set(dataFilePaths);
  const dataFileNames = await readdir(path.join(outputDirectory, DATA_DIRECTORY_NAME));
  const obsoletePaths = [
    ...(await readdir(outputDirectory)).filter((fileName) => UNTILED_FILE_PATTERN.test(fileName)),
    ...dataFileNames
      .filter(isDataFileName)
      .map((fileName) => path.join(DATA_DIRECTORY_NAME, fileName))
      .filter((filePath) => !currentPaths.has(filePath)),
  ];
  const removeFile = (filePath) => rm(path.join(outputDirectory, filePath), { force: true });
  await pMap(obsoletePaths, removeFile, { concurrency: FILE_CONCURRENCY });
}

/**
 * Adds the staged files to `outputDirectory`, replaces its index, and only then removes the files
 * of the previous index. The output is therefore whole wherever this is interrupted.
 * @param {{ manifest: Manifest, regions: object[] }} build
 */
export async function commitOutput({ workDirectory, outputDirectory }, { manifest, regions }) {
  const labelLists = labelComponents(manifest.tiles.map(({ components }) => components));
  const tiles = manifest.tiles.map((tile, index) => ({
    ...tile,
    componentLabels: labelLists[index],
  }));
  const index = encodeRegionIndex({ regions, sharedFileHashes: manifest.sharedFileHashes, tiles });
  await writeFile(path.join(workDirectory, REGION_INDEX_FILE_NAME), index);
  await writeFile(path.join(workDirectory, MANIFEST_FILE_NAME), gzipSync(JSON.stringify(manifest)));

  // The directories may be on different file systems, across which a rename is not possible.
  async function publishFile(filePath) {
    const temporaryPath = path.join(outputDirectory, `${filePath}.${process.pid}.tmp`);
    await copyFile(path.join(workDirectory, filePath), temporaryPath);
    await rename(temporaryPath, path.join(outputDirectory, filePath));
  }
  const dataFilePaths = listDataFilePaths(manifest);
  const stagedPaths = dataFilePaths.filter((filePath) =>
    existsSync(path.join(workDirectory, filePath)),
  );
  await mkdir(path.join(outputDirectory, DATA_DIRECTORY_NAME), { recursive: true });
  await pMap(stagedPaths, publishFile, { concurrency: FILE_CONCURRENCY });
  await rm(path.join(outputDirectory, MANIFEST_FILE_NAME), { force: true });
  await publishFile(REGION_INDEX_FILE_NAME);
  await publishFile(MANIFEST_FILE_NAME);
  await removeObsoleteFiles(outputDirectory, dataFilePaths);
}
