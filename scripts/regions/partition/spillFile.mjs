// Temporary files of JSON records grouped by key. They keep a country's features out of memory
// between the tasks that read the extract and the tasks that compile its tiles.
import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/**
 * @typedef {{ filePath: string, offset: number, length: number }} Chunk The records of one key in
 *   one file.
 * @typedef {{ filePath: string, keys: number[], lengths: number[] }} Spill
 */

export const createSpillPath = (workDirectory) => path.join(workDirectory, randomUUID());

export class SpillWriter {
  #linesByKey = new Map();

  /** Stores `record` under each of `keys`. */
  add(keys, record) {
    const line = `${JSON.stringify(record)}\n`;
    for (const key of keys) {
      if (this.#linesByKey.has(key)) this.#linesByKey.get(key).push(line);
      else this.#linesByKey.set(key, [line]);
    }
  }

  /** @returns {Spill} */
  write(workDirectory) {
    const filePath = createSpillPath(workDirectory);
    const buffers = [...this.#linesByKey.values()].map((lines) => Buffer.from(lines.join('')));
    writeFileSync(filePath, Buffer.concat(buffers));
    const lengths = buffers.map(({ length }) => length);
    return { filePath, keys: [...this.#linesByKey.keys()], lengths };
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
  return buffer;
}

export function* readRecords(chunks) {
  for (const chunk of chunks) {
    for (const line of readChunk(chunk).toString().trimEnd().split('\n')) yield JSON.parse(line);
  }
}
