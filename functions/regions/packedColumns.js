import { deflateSync, inflateSync } from 'node:zlib';
import { PbfReader, PbfWriter } from 'pbf';

/**
 * Compresses JSON `metadata` and named columns of 32-bit integers. Values near zero take the least
 * space, so callers store differences where neighbours are alike.
 * @param {{ metadata: object, columns: Record<string, number[] | number[][]> }} contents A column
 *   of lists is stored as their concatenation.
 * @returns {Buffer}
 */
export function packColumns({ metadata, columns }) {
  const writer = new PbfWriter();
  writer.writeString(JSON.stringify(metadata));
  for (const [name, column] of Object.entries(columns)) {
    const lists = Array.isArray(column[0]) ? column : [column];
    writer.writeString(name);
    writer.writeVarint(lists.reduce((count, { length }) => count + length, 0));
    for (const values of lists) {
      for (const value of values) writer.writeSVarint(value);
    }
  }
  return deflateSync(writer.finish());
}

/** Reverses `packColumns`. Each column is an Int32Array. */
export function unpackColumns(bytes) {
  const reader = new PbfReader(inflateSync(bytes));
  const metadata = JSON.parse(reader.readString());
  const columns = {};
  while (reader.pos < reader.length) {
    const name = reader.readString();
    const values = new Int32Array(reader.readVarint());
    for (let i = 0; i < values.length; i++) values[i] = reader.readSVarint();
    columns[name] = values;
  }
  return { metadata, columns };
}

/** Replaces each value by its difference from the one before. */
export const encodeDeltas = (values) =>
  values.map((value, i) => value - (i > 0 ? values[i - 1] : 0));

/** Reverses `encodeDeltas` in place. */
export function decodeDeltas(deltas) {
  for (let i = 1; i < deltas.length; i++) deltas[i] += deltas[i - 1];
  return deltas;
}
