export const GAZETTEER_FORMAT = { kind: 'gazetteer', version: 2 };
export const WORLD_GAZETTEER_FILE_NAME = 'world-cities.bin';

/** Coordinates are stored as integer multiples of 1 / COORDINATE_SCALE degrees, about 1 m. */
export const COORDINATE_SCALE = 1e5;

/** An address is stored as its house number, latitude and longitude. */
const ADDRESS_STRIDE = 3;

/**
 * A read-only inverted index of place names, on the typed arrays of a compiled file.
 *
 * A place has one variant for each of its names, and one context: the tokens of the areas that
 * contain it, then of the areas next to it. Tokens are sorted, so those with a common prefix have
 * consecutive indices. A token's postings are the variants, or the contexts, that contain it. A
 * table `x` of variable-length rows is stored as `xOffsets` and `xValues`.
 */
export class Gazetteer {
  #isHouseNumberFirst;
  #tokenCount;

  constructor({ metadata, arrays }) {
    this.#isHouseNumberFirst = metadata.isHouseNumberFirst;
    this.arrays = arrays;
    this.#tokenCount = this.getRowCount('token');
  }

  /** Returns the half-open index range of the tokens that start with `prefix`. */
  findPrefixRange(prefix) {
    return { start: this.#bisectTokens(prefix), end: this.#bisectTokens(`${prefix}\uffff`) };
  }

  /** Returns the indices of those of `tokens` that the gazetteer contains. */
  findTokenIndices(tokens) {
    const tokenIndices = [];
    for (const token of tokens) {
      const index = this.#bisectTokens(token);
      const isFound = index < this.#tokenCount && this.#compareToken(index, token) === 0;
      if (isFound) tokenIndices.push(index);
    }
    return tokenIndices;
  }

  /** Returns the rows of the table 'variant' or 'context' with a token in the half-open range. */
  getPostings(tableName, { start, end }) {
    return this.#getRows(`${tableName}Posting`, start, end);
  }

  getRowCount(tableName) {
    return this.arrays[`${tableName}Offsets`].length - 1;
  }

  getName(placeIndex) {
    return this.#getString('name', placeIndex);
  }

  /** Returns the street's `{ houseNumber, lat, lon }` numerically nearest `houseNumber`, or null. */
  findNearestAddress(placeIndex, houseNumber) {
    const row = this.#getRows('address', placeIndex);
    if (row.length === 0) return null;
    let nearestOffset = 0;
    for (let offset = 0; offset < row.length; offset += ADDRESS_STRIDE) {
      if (Math.abs(row[offset] - houseNumber) < Math.abs(row[nearestOffset] - houseNumber)) {
        nearestOffset = offset;
      }
    }
    return {
      houseNumber: row[nearestOffset],
      lat: row[nearestOffset + 1] / COORDINATE_SCALE,
      lon: row[nearestOffset + 2] / COORDINATE_SCALE,
    };
  }

  /** Returns `{ name, description, lat, lon }` of a place, or of `address` on that street. */
  getPlace(placeIndex, address) {
    const { placeDescriptionIndices, placeLats, placeLons } = this.arrays;
    const name = this.getName(placeIndex);
    const description = this.#getString('description', placeDescriptionIndices[placeIndex]);
    if (!address) {
      const lat = placeLats[placeIndex] / COORDINATE_SCALE;
      const lon = placeLons[placeIndex] / COORDINATE_SCALE;
      return { name, description, lat, lon };
    }
    const { houseNumber, lat, lon } = address;
    const parts = this.#isHouseNumberFirst ? [houseNumber, name] : [name, houseNumber];
    return { name: parts.join(' '), description, lat, lon };
  }

  #getRows(tableName, start, end = start + 1) {
    const offsets = this.arrays[`${tableName}Offsets`];
    return this.arrays[`${tableName}Values`].subarray(offsets[start], offsets[end]);
  }

  #getString(tableName, rowIndex) {
    return String.fromCharCode.apply(null, this.#getRows(tableName, rowIndex));
  }

  /** Compares a stored token with `text` by UTF-16 code unit, without creating a string. */
  #compareToken(tokenIndex, text) {
    const { tokenOffsets, tokenValues } = this.arrays;
    const offset = tokenOffsets[tokenIndex];
    const tokenLength = tokenOffsets[tokenIndex + 1] - offset;
    for (let index = 0; index < Math.min(tokenLength, text.length); index++) {
      const difference = tokenValues[offset + index] - text.charCodeAt(index);
      if (difference !== 0) return difference;
    }
    return tokenLength - text.length;
  }

  /** Returns the index of the first token that is not less than `text`. */
  #bisectTokens(text) {
    let low = 0;
    let high = this.#tokenCount;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.#compareToken(middle, text) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
