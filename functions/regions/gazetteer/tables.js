// A table `x` of variable-length rows is stored as two typed arrays: `xValues`, all rows end to
// end, and `xOffsets`, the start of each row followed by the end of the last.
import { getListOffsets } from '../typedArrays.js';

/** Returns the narrowest unsigned typed array that holds the non-negative integers `values`. */
export function createUintArray(values) {
  const maxValue = values.reduce((max, value) => Math.max(max, value), 0);
  if (maxValue <= 0xff) return new Uint8Array(values);
  return maxValue <= 0xffff ? new Uint16Array(values) : new Uint32Array(values);
}

function encodeRows(tableName, rows, getValue) {
  const offsets = getListOffsets(rows.map((row) => row.length));
  const values = new Uint32Array(offsets.at(-1));
  rows.forEach((row, rowIndex) => {
    for (let index = 0; index < row.length; index++) {
      values[offsets[rowIndex] + index] = getValue(row, index);
    }
  });
  return {
    [`${tableName}Offsets`]: createUintArray(offsets),
    [`${tableName}Values`]: createUintArray(values),
  };
}

/** Returns the arrays of a table whose `rows` are arrays of non-negative integers. */
export const encodeTable = (tableName, rows) =>
  encodeRows(tableName, rows, (row, index) => row[index]);

/** Returns the arrays of a table with one row of UTF-16 code units for each of `strings`. */
export const encodeStringTable = (tableName, strings) =>
  encodeRows(tableName, strings, (text, index) => text.charCodeAt(index));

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
