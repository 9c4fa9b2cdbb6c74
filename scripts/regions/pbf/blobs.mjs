// The container of an OpenStreetMap PBF file: https://wiki.openstreetmap.org/wiki/PBF_Format.
// Its blobs decode independently, which lets worker threads share one file.
import { open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { decompress as decompressZstd } from 'fzstd';
import lz4 from 'lz4js';
import { PbfReader } from 'pbf';

const LENGTH_PREFIX_BYTES = 4;
const MAX_BLOB_HEADER_BYTES = 64 * 1024;
const SUPPORTED_FEATURES = new Set(['OsmSchema-V0.6', 'DenseNodes', 'LocationsOnWays']);

/** A fault of an input file. Its message continues a sentence that starts with the file's path. */
class ExtractError extends Error {}

export const createHistoryError = () =>
  new ExtractError(
    'is a history file: it has deleted objects or several versions of one. ' +
      'Keep the current versions with `osmium time-filter`.',
  );

/** Runs `read`, and gives any error that it throws a message that names `extractPath`. */
export async function withExtractPath(extractPath, read) {
  try {
    return await read();
  } catch (cause) {
    let problem = `is corrupt (${cause.message}).`;
    if (cause instanceof ExtractError) problem = cause.message;
    else if (cause.syscall) problem = `cannot be read (${cause.code}).`;
    throw new Error(`${extractPath} ${problem}`, { cause });
  }
}

async function readBytes(file, { offset, length }) {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, offset);
  if (bytesRead < length) throw new ExtractError('is truncated. Download it again.');
  return buffer;
}

function readBlobHeaderField(field, header, reader) {
  if (field === 1) header.type = reader.readString();
  else if (field === 3) header.length = reader.readVarint();
}

function readBlobField(field, blob, reader) {
  if (field === 1) blob.raw = reader.readBytes();
  else if (field === 2) blob.rawLength = reader.readVarint();
  else if (field === 3) blob.zlib = reader.readBytes();
  else if (field === 6) blob.lz4 = reader.readBytes();
  else if (field === 7) blob.zstd = reader.readBytes();
}

function readFileHeaderField(field, header, reader) {
  if (field === 4) header.requiredFeatures.push(reader.readString());
  else if (field === 32) header.timestampS = reader.readVarint();
}

function decompressBlob(bytes) {
  const blob = new PbfReader(bytes).readFields(readBlobField, {});
  if (blob.raw) return blob.raw;
  if (blob.zlib) return inflateSync(blob.zlib);
  if (blob.zstd) return decompressZstd(blob.zstd);
  if (blob.lz4) {
    const output = new Uint8Array(blob.rawLength);
    lz4.decompressBlock(blob.lz4, output, 0, blob.lz4.length, 0);
    return output;
  }
  throw new ExtractError('is not compressed with zlib, lz4 or zstd. Convert it with `osmium cat`.');
}

async function listBlobs(file) {
  const { size } = await file.stat();
  const blobs = [];
  for (let offset = 0; offset < size;) {
    const length = (await readBytes(file, { offset, length: LENGTH_PREFIX_BYTES })).readUInt32BE();
    if (length === 0 || length > MAX_BLOB_HEADER_BYTES) {
      if (offset === 0) return [];
      throw new Error(`the blob header at byte ${offset} has a length of ${length}`);
    }
    offset += LENGTH_PREFIX_BYTES;
    const reader = new PbfReader(await readBytes(file, { offset, length }));
    const blob = reader.readFields(readBlobHeaderField, { offset: offset + length, length: 0 });
    blobs.push(blob);
    offset = blob.offset + blob.length;
    if (offset > size) throw new ExtractError('is truncated. Download it again.');
  }
  return blobs;
}

/**
 * Checks a file's framing and header, without decoding its data.
 * @returns {Promise<{ dataBlobs: { offset: number, length: number }[], timestampS: number }>}
 *   `timestampS` is the date of the data in Unix time, or 0 if the header gives none.
 */
export async function readPbfLayout(extractPath) {
  const file = await open(extractPath);
  try {
    const blobs = await listBlobs(file);
    if (blobs[0]?.type !== 'OSMHeader') throw new ExtractError('is not an OpenStreetMap PBF file.');
    const reader = new PbfReader(decompressBlob(await readBytes(file, blobs[0])));
    const header = reader.readFields(readFileHeaderField, { requiredFeatures: [], timestampS: 0 });

    if (header.requiredFeatures.includes('HistoricalInformation')) throw createHistoryError();
    const unknownFeature = header.requiredFeatures.find((name) => !SUPPORTED_FEATURES.has(name));
    if (unknownFeature)
      throw new ExtractError(`needs the unsupported feature "${unknownFeature}".`);
    return {
      dataBlobs: blobs.filter(({ type }) => type === 'OSMData'),
      timestampS: header.timestampS,
    };
  } finally {
    await file.close();
  }
}

/** Yields `decodeBlock(bytes)` for the decompressed bytes of each of `blobs`. */
export async function* readBlocks(extractPath, blobs, decodeBlock) {
  const file = await open(extractPath);
  try {
    for (const blob of blobs) {
      yield await withExtractPath(extractPath, async () =>
        decodeBlock(decompressBlob(await readBytes(file, blob))),
      );
    }
  } finally {
    await file.close();
  }
}
