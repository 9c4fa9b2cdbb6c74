// Temporary files of records grouped by key. They keep a country's features out of memory
// between the tasks that read the extract and the tasks that compile its tiles.
import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import flatMap from 'lodash/flatMap.js';
import { decodeRecords, RecordEncoder, splitSections } from './recordCodec.mjs';

/**
 * @typedef {{ filePath: string, offset: number, length: number }} Chunk The records of one key in
 *   one file.
 * @typedef {{ filePath: string, keys: number[], lengths: number[] }} Spill
 */

export const createSpillPath = (workDirectory) => path.join(workDirectory, randomUUID());

export class SpillWriter {
  #encodersByKey = new Map();

  /** Stores `record` under each of `keys`. */
  add(keys, record) {
    for (const key of keys) {
      if (!this.#encodersByKey.has(key)) this.#encodersByKey.set(key, new RecordEncoder());
      this.#encodersByKey.get(key).add(record);
    }
  }

  /** @returns {Spill} */
  write(workDirectory) {
    const filePath = createSpillPath(workDirectory);
    const buffers = [...this.#encodersByKey.values()].map((encoder) => encoder.finish());
    writeFileSync(filePath, Buffer.concat(buffers));
    const lengths = buffers.map(({ length }) => length);
    return { filePath, keys: [...this.#encodersByKey.keys()], lengths };
  }
}

/** @returns {Map<number, Chunk[]>} The chunks of each key, in the order of `spills`. */
export function groupChunksByKey(spills) {
  const chunksByKey = new Map();
  for (const { filePath, keys, lengths } of spills) {
    let offset = 0;
    keys.forEach((key, index) => {
      if (!chunksByKey.has(key)) chunksByKey.set(key, []);
      chunksByKey.get(key).push({ filePath, offset, length: lengths[index] });
      offset += lengths[index];
    });
  }
  return chunksByKey;
}

export function readChunk({ filePath, offset, length }) {
  const buffer = Buffer.allocUnsafe(length);
  const descriptor = openSync(filePath);
  try {
    readSync(descriptor, buffer, 0, length, offset);
  } finally {
    closeSync(descriptor);
  }
  return splitSections(buffer);
}

export const readRecords = (chunks) => flatMap(chunks, (chunk) => decodeRecords(readChunk(chunk)));
