import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { createOsmData } from './osmData.mjs';

const BYTES_PER_MB = 1_000_000;
const MAX_EXTRACT_MB = 100;

/** Returns the file's size in MB. Throws if it is missing, empty or above MAX_EXTRACT_MB. */
export async function getExtractSizeMb(extractPath) {
  const { size } = await stat(extractPath).catch((cause) => {
    throw new Error(`${extractPath} cannot be read (${cause.code}).`, { cause });
  });
  if (size === 0) throw new Error(`${extractPath} is empty.`);
  if (size > MAX_EXTRACT_MB * BYTES_PER_MB) {
    throw new Error(
      `${extractPath} is ${Math.ceil(size / BYTES_PER_MB)} MB, above the limit of ` +
        `${MAX_EXTRACT_MB} MB. Use an extract of a smaller area.`,
    );
  }
  return size / BYTES_PER_MB;
}

/**
 * Reads an `.osm.pbf` file into memory. Throws an error that names the file if it is unreadable,
 * truncated or in another format.
 * @returns {Promise<import('./osmData.mjs').OsmData>}
 */
export async function readExtract(extractPath) {
  // OSMTransform throws synchronously from write(). `pipeline` catches that only when its source is
  // an iterator; with a stream as the source it would be an uncaught exception.
  const chunks = createReadStream(extractPath).iterator();
  try {
    return await pipeline(chunks, new OSMTransform(), createOsmData);
  } catch (cause) {
    const problem = cause.syscall
      ? `cannot be read (${cause.code})`
      : 'is truncated or is not an OpenStreetMap PBF file';
    throw new Error(`${extractPath} ${problem}.`, { cause });
  }
}
