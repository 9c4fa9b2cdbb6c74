import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { constants, deflateSync, inflateSync } from 'node:zlib';

// Layout: MAGIC, the header's byte length (uint32 LE), the JSON header, then each array. The header
// and the arrays are padded to ALIGNMENT_BYTES, so that decoding creates views and copies nothing.
// A deflated file is DEFLATED_MAGIC followed by the zlib stream of all of that.
const MAGIC = 'BRZW';
const DEFLATED_MAGIC = 'BRZZ';
const HEADER_OFFSET = 8;
const ALIGNMENT_BYTES = 8;
export const REBUILD_HINT = 'Run `npm run regions:build`.';
const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

/**
 * @typedef {{ kind: string, version: number, isDeflated?: boolean }} FileFormat Increment `version`
 *   whenever the contents of that kind of file change in layout or meaning.
 * @typedef {{ metadata: object, arrays: Record<string, ArrayBufferView> }} FileContents
 */

/** The default level is slower, and makes these files only 5 % smaller. */
export const deflateBytes = (bytes) => deflateSync(bytes, { level: constants.Z_BEST_SPEED });

const alignByteLength = (byteLength) => Math.ceil(byteLength / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;

/**
 * Serializes JSON metadata and named typed arrays.
 * @param {FileFormat} format
 * @param {Partial<FileContents>} contents
 * @returns {Buffer}
 */
export function encodeCompiledFile({ kind, version, isDeflated }, { metadata = {}, arrays = {} }) {
  const layout = Object.entries(arrays).map(([name, array]) => ({
    name,
    type: array[Symbol.toStringTag],
    length: array.length,
  }));
  const header = Buffer.from(JSON.stringify({ kind, version, layout, metadata }));
  const prefix = Buffer.alloc(HEADER_OFFSET, MAGIC);
  prefix.writeUInt32LE(header.length, MAGIC.length);

  const bytes = Buffer.concat(
    [prefix, header, ...Object.values(arrays)].flatMap(({ buffer, byteOffset, byteLength }) => [
      new Uint8Array(buffer, byteOffset, byteLength),
      new Uint8Array(alignByteLength(byteLength) - byteLength),
    ]),
  );
  return isDeflated ? Buffer.concat([Buffer.from(DEFLATED_MAGIC), deflateBytes(bytes)]) : bytes;
}

const hasMagic = (buffer, magic) => buffer.toString('latin1', 0, magic.length) === magic;

function inflateFile(fileBuffer, createError) {
  if (!hasMagic(fileBuffer, DEFLATED_MAGIC)) return fileBuffer;
  try {
    // A small result is a view of zlib's 16 KB chunk, which a cached file would keep in memory.
    return Buffer.from(
      new Uint8Array(inflateSync(fileBuffer.subarray(DEFLATED_MAGIC.length))).buffer,
    );
  } catch ({ message }) {
    throw createError(`is truncated or corrupt (${message})`);
  }
}

/**
 * Reverses `encodeCompiledFile`. Throws an error that names `fileName` if the buffer is truncated
 * or has another magic number, kind or version.
 * @param {FileFormat} format
 * @param {Buffer} fileBuffer
 * @returns {FileContents & { byteLength: number }} `byteLength` is the size in memory.
 */
export function decodeCompiledFile(format, fileBuffer, fileName = 'The buffer') {
  const createError = (problem) => new Error(`${fileName} ${problem}. ${REBUILD_HINT}`);
  const buffer = inflateFile(fileBuffer, createError);
  const assertByteLength = (byteLength) => {
    if (buffer.length >= byteLength) return;
    throw createError(`is truncated: got ${buffer.length} bytes, expected at least ${byteLength}`);
  };

  assertByteLength(HEADER_OFFSET);
  if (!hasMagic(buffer, MAGIC)) {
    throw createError(`is not a compiled file: the magic number "${MAGIC}" is missing`);
  }
  const headerEnd = HEADER_OFFSET + buffer.readUInt32LE(MAGIC.length);
  assertByteLength(headerEnd);
  const header = JSON.parse(buffer.toString('utf8', HEADER_OFFSET, headerEnd));
  if (header.kind !== format.kind || header.version !== format.version) {
    throw createError(
      `has format ${header.kind} version ${header.version}, ` +
        `expected ${format.kind} version ${format.version}`,
    );
  }

  const arrays = {};
  let offset = alignByteLength(headerEnd);
  for (const { name, type, length } of header.layout) {
    const ArrayType = ARRAY_TYPES[type];
    const endOffset = offset + alignByteLength(length * ArrayType.BYTES_PER_ELEMENT);
    assertByteLength(endOffset);
    arrays[name] = new ArrayType(buffer.buffer, buffer.byteOffset + offset, length);
    offset = endOffset;
  }
  return { metadata: header.metadata, arrays, byteLength: buffer.length };
}

/**
 * Reads and decodes the file at `filePath`. Errors name the file but not its directory.
 * @param {FileFormat} format
 * @returns {Promise<FileContents & { byteLength: number }>}
 */
export async function readCompiledFile(format, filePath) {
  const fileName = path.basename(filePath);
  const buffer = await readFile(filePath).catch((cause) => {
    throw new Error(`${fileName} cannot be read (${cause.code}). ${REBUILD_HINT}`, { cause });
  });
  return decodeCompiledFile(format, buffer, fileName);
}
