// A table `x` of variable-length rows is stored as two typed arrays: `xValues`, all rows end to
// end, and `xOffsets`, the start of each row followed by the end of the last.
import { gatherValues, getListOffsets, groupIndicesByKey } from '../typedArrays.js';

/** Returns the narrowest unsigned typed array that holds the non-negative integers `values`. */
export function createUintArray(values) {
  let maxValue = 0;
  for (let index = 0; index < values.length; index++) maxValue = Math.max(maxValue, values[index]);
  if (maxValue <= 0xff) return new Uint8Array(values);
  return maxValue <= 0xffff ? new Uint16Array(values) : new Uint32Array(values);
}

const createTableArrays = (tableName, offsets, values) => ({
  [`${tableName}Offsets`]: createUintArray(offsets),
  [`${tableName}Values`]: createUintArray(values),
});

/** Returns the arrays of a table. `getValue` gives each item of a row as a non-negative integer. */
export function encodeTable(tableName, rows, getValue = (row, index) => row[index]) {
  const offsets = getListOffsets(rows.map((row) => row.length));
  const values = new Uint32Array(offsets.at(-1));
  rows.forEach((row, rowIndex) => {
    for (let index = 0; index < row.length; index++) {
      values[offsets[rowIndex] + index] = getValue(row, index);
    }
  });
  return createTableArrays(tableName, offsets, values);
}

/** Returns the arrays of a table with one row of UTF-16 code units for each of `strings`. */
export const encodeStringTable = (tableName, strings) =>
  encodeTable(tableName, strings, (text, index) => text.charCodeAt(index));

/** Returns the arrays of a table whose row `v` lists the rows of `table` that contain the value `v`. */
export function invertTable(tableName, table, valueCount) {
  const rowIndices = new Uint32Array(table.values.length);
  for (let rowIndex = 0; rowIndex < table.rowCount; rowIndex++) {
    rowIndices.fill(rowIndex, table.offsets[rowIndex], table.offsets[rowIndex + 1]);
  }
  const { offsets, indices } = groupIndicesByKey(table.values, valueCount);
  return createTableArrays(tableName, offsets, gatherValues(rowIndices, indices));
}

/** Reads the output of `encodeTable`. */
export class Table {
  constructor(arrays, tableName) {
    this.offsets = arrays[`${tableName}Offsets`];
    this.values = arrays[`${tableName}Values`];
    this.rowCount = this.offsets.length - 1;
  }

  /** Returns the values of the rows in the half-open range, by default of one row. */
  getValues(start, end = start + 1) {
    return this.values.subarray(this.offsets[start], this.offsets[end]);
  }
}

/** Reads the output of `encodeStringTable`. The `find` methods require sorted strings. */
export class StringTable extends Table {
  getString(rowIndex) {
    return String.fromCharCode.apply(null, this.getValues(rowIndex));
  }

  /** Returns the half-open index range of the strings that start with `prefix`. */
  findPrefixRange(prefix) {
    return { start: this.#bisect(prefix), end: this.#bisect(`${prefix}\uffff`) };
  }

  /** Returns the indices of those of `strings` that the table contains. */
  findIndices(strings) {
    const indices = [];
    for (const text of strings) {
      const index = this.#bisect(text);
      if (index < this.rowCount && this.#compare(index, text) === 0) indices.push(index);
    }
    return indices;
  }

  /** Returns the index of the last string that is not greater than `text`, or -1. */
  findFloorIndex(text) {
    return this.#bisect(`${text}\0`) - 1;
  }

  /** Compares a stored string with `text` by UTF-16 code unit, without creating a string. */
  #compare(rowIndex, text) {
    const offset = this.offsets[rowIndex];
    const rowLength = this.offsets[rowIndex + 1] - offset;
    for (let index = 0; index < Math.min(rowLength, text.length); index++) {
      const difference = this.values[offset + index] - text.charCodeAt(index);
      if (difference !== 0) return difference;
    }
    return rowLength - text.length;
  }

  /** Returns the index of the first string that is not less than `text`. */
  #bisect(text) {
    let low = 0;
    let high = this.rowCount;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.#compare(middle, text) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
