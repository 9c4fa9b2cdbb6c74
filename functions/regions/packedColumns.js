import { inflateSync } from 'node:zlib';
import { PbfReader, PbfWriter } from 'pbf';
import { deflateBytes } from './compiledFile.js';

/** Writes a column of 32-bit integers. Values near zero take the least space. */
class ColumnWriter {
  writer = new PbfWriter();
  length = 0;
  #previousValue = 0;

  add(value) {
    this.writer.writeSVarint(value);
    this.length++;
  }

  /** Stores the difference from the previous value, which `decodeDeltas` reverses. */
  addDelta(value) {
    this.add(value - this.#previousValue);
    this.#previousValue = value;
  }
}

export const createColumns = (names) =>
  Object.fromEntries(names.map((name) => [name, new ColumnWriter()]));

/** Compresses JSON `metadata` and the result of `createColumns` into one buffer. */
export function packColumns({ metadata, columns }) {
  const writer = new PbfWriter();
  writer.writeString(JSON.stringify(metadata));
  for (const [name, column] of Object.entries(columns)) {
    writer.writeString(name);
    writer.writeVarint(column.length);
    writer.writeBytes(column.writer.finish());
  }
  return deflateBytes(writer.finish());
}

function readColumn(reader) {
  const values = new Int32Array(reader.readVarint());
  const valueReader = new PbfReader(reader.readBytes());
  for (let i = 0; i < values.length; i++) values[i] = valueReader.readSVarint();
  return values;
}

/** Reverses `packColumns`. Each column is an Int32Array. */
export function unpackColumns(bytes) {
  const reader = new PbfReader(inflateSync(bytes));
  const metadata = JSON.parse(reader.readString());
  const columns = {};
  while (reader.pos < reader.length) {
    const name = reader.readString();
    columns[name] = readColumn(reader);
  }
  return { metadata, columns };
}

/** Replaces differences by their running sums, in place. */
export function decodeDeltas(deltas) {
  for (let i = 1; i < deltas.length; i++) deltas[i] += deltas[i - 1];
  return deltas;
}
