import { encodeCompiledFile } from '../compiledFile.js';
import { createPointIndex } from './placeGeometry.js';
import {
  createUintArray,
  encodeStringTable,
  encodeTable,
  invertTable,
  StringTable,
  Table,
} from './tables.js';

/** The format of each tile's places, and of the two shared files below. */
export const GAZETTEER_FORMAT = { kind: 'gazetteer', version: 3, isDeflated: true };
export const WORLD_GAZETTEER_NAME = 'world-cities';
export const REGION_GAZETTEER_NAME = 'region-names';

/** A district is a part of a town, such as a suburb. */
export const PLACE_KINDS = { town: 0, district: 1, landmark: 2, street: 3, postalCode: 4 };

export const isSettlementKind = (kind) =>
  kind === PLACE_KINDS.town || kind === PLACE_KINDS.district;

export const isLocalKind = (kind) => kind === PLACE_KINDS.street || kind === PLACE_KINDS.landmark;

/**
 * How well the name of an area locates a place: the area contains the place, is next to it, or is
 * only in its wider surroundings, as a street's state or a larger town nearby is.
 */
export const CONTEXT_TIERS = { enclosing: 0, adjacent: 1, outer: 2 };

/** A search tracks the matched tokens of a variant in one 32-bit mask. */
export const MAX_VARIANT_TOKEN_COUNT = 32;

/** Coordinates are stored as multiples of 1 / COORDINATE_SCALE degrees, about 1 m. */
export const COORDINATE_SCALE = 1e5;

/**
 * @typedef {{ lat: number, lon: number }} Position
 *
 * @typedef {object} Context The surroundings that nearby places share.
 * @property {string} description
 * @property {string} areaCode The GeoNames code of the country and state, such as "US.WA".
 * @property {Map<string, number>} tiersByToken The areas' names and codes, with their CONTEXT_TIERS.
 *
 * @typedef {Position & object} IndexedPlace
 * @property {string} name
 * @property {number} kind One of PLACE_KINDS.
 * @property {number} importance log10 of a population, or its equivalent.
 * @property {{ tokens: string[], isAlias: boolean }[]} variants One for each way to type its names.
 * @property {Context} context Stored once for all places that share the object.
 * @property {(Position & { houseNumber: number })[]} addresses Sorted by `houseNumber`.
 * @property {Position[]} junctions Streets that meet share the object.
 */

/** Returns the ISO 3166 code of the country of a context's `areaCode`. */
export const getCountryCode = (areaCode) => areaCode.slice(0, 2);

const scaleCoordinate = (degrees) => Math.round(degrees * COORDINATE_SCALE);
const createIndexMap = (values) => new Map(values.map((value, index) => [value, index]));

// Zigzag coding maps 0, -1, 1, -2, … to 0, 1, 2, 3, …
const encodeZigzag = (value) => (value << 1) ^ (value >> 31);
const decodeZigzag = (value) => (value >>> 1) ^ -(value & 1);

/** Encodes rows of tokens as a table of token indices, and its inverse as `<tableName>Posting`. */
function encodeTokenTable(tableName, tokenRows, indexByToken) {
  const arrays = encodeTable(tableName, tokenRows, (tokens, index) =>
    indexByToken.get(tokens[index]),
  );
  return {
    ...arrays,
    ...invertTable(`${tableName}Posting`, new Table(arrays, tableName), indexByToken.size),
  };
}

/** Returns three values per address: its differences from the previous one, or from the street. */
function encodeAddresses({ lat, lon, addresses }) {
  const row = [];
  let previous = { houseNumber: 0, lat, lon };
  for (const address of addresses) {
    row.push(
      address.houseNumber - previous.houseNumber,
      encodeZigzag(scaleCoordinate(address.lat) - scaleCoordinate(previous.lat)),
      encodeZigzag(scaleCoordinate(address.lon) - scaleCoordinate(previous.lon)),
    );
    previous = address;
  }
  return row;
}

/**
 * Returns the compiled file that `Gazetteer` reads.
 * @param {IndexedPlace[]} places
 */
export function encodeGazetteer(places) {
  const listValues = (objects, key) => objects.map((object) => object[key]);
  const variants = [];
  const variantPlaceIndices = [];
  places.forEach((place, placeIndex) => {
    for (const variant of place.variants) {
      variants.push(variant);
      variantPlaceIndices.push(placeIndex);
    }
  });
  const contexts = [...new Set(listValues(places, 'context'))];
  const junctions = [...new Set(places.flatMap((place) => place.junctions))];
  const variantRows = listValues(variants, 'tokens');
  const contextRows = contexts.map(({ tiersByToken }) => [...tiersByToken.keys()]);
  const distinctTokens = new Set();
  for (const row of [...variantRows, ...contextRows]) {
    for (const token of row) distinctTokens.add(token);
  }
  const tokens = [...distinctTokens].sort();

  const indexByToken = createIndexMap(tokens);
  const indexByContext = createIndexMap(contexts);
  const indexByJunction = createIndexMap(junctions);
  const junctionRows = places.map((place) =>
    place.junctions.map((junction) => indexByJunction.get(junction)),
  );

  const arrays = {
    ...encodeStringTable('token', tokens),
    ...encodeTokenTable('variant', variantRows, indexByToken),
    variantPlaceIndices: createUintArray(variantPlaceIndices),
    variantAliasFlags: new Uint8Array(listValues(variants, 'isAlias')),
    ...encodeTokenTable('context', contextRows, indexByToken),
    contextTiers: new Uint8Array(
      contexts.flatMap(({ tiersByToken }) => [...tiersByToken.values()]),
    ),
    ...encodeStringTable('description', listValues(contexts, 'description')),
    ...encodeStringTable('areaCode', listValues(contexts, 'areaCode')),
    ...encodeStringTable('name', listValues(places, 'name')),
    placeKinds: new Uint8Array(listValues(places, 'kind')),
    placeImportances: new Float32Array(listValues(places, 'importance')),
    placeLats: new Int32Array(listValues(places, 'lat').map(scaleCoordinate)),
    placeLons: new Int32Array(listValues(places, 'lon').map(scaleCoordinate)),
    placeContextIndices: createUintArray(places.map(({ context }) => indexByContext.get(context))),
    ...encodeTable('address', places.map(encodeAddresses)),
    ...encodeTable('placeJunction', junctionRows),
    junctionLats: new Int32Array(listValues(junctions, 'lat').map(scaleCoordinate)),
    junctionLons: new Int32Array(listValues(junctions, 'lon').map(scaleCoordinate)),
  };
  return encodeCompiledFile(GAZETTEER_FORMAT, { arrays });
}

const decodePosition = (scaledLat, scaledLon) => ({
  lat: scaledLat / COORDINATE_SCALE,
  lon: scaledLon / COORDINATE_SCALE,
});

/**
 * A read-only inverted index of place names. Tokens are sorted, so those with a common prefix have
 * consecutive indices. A token's postings are the variants, or the contexts, that contain it.
 */
export class Gazetteer {
  #names;
  #descriptions;
  #areaCodes;
  #addresses;
  #findNearest;

  constructor({ arrays }) {
    this.arrays = arrays;
    this.placeCount = arrays.placeKinds.length;
    this.tokens = new StringTable(arrays, 'token');
    this.variants = new Table(arrays, 'variant');
    this.variantPostings = new Table(arrays, 'variantPosting');
    this.contexts = new Table(arrays, 'context');
    this.contextPostings = new Table(arrays, 'contextPosting');
    this.placeJunctions = new Table(arrays, 'placeJunction');
    this.#names = new StringTable(arrays, 'name');
    this.#descriptions = new StringTable(arrays, 'description');
    this.#areaCodes = new StringTable(arrays, 'areaCode');
    this.#addresses = new Table(arrays, 'address');
  }

  getPosition(placeIndex) {
    return decodePosition(this.arrays.placeLats[placeIndex], this.arrays.placeLons[placeIndex]);
  }

  getJunctionPosition(junctionIndex) {
    const { junctionLats, junctionLons } = this.arrays;
    return decodePosition(junctionLats[junctionIndex], junctionLons[junctionIndex]);
  }

  /** Returns `{ name, kind, importance, description, areaCode, lat, lon }`. */
  getPlace(placeIndex) {
    const { placeKinds, placeImportances, placeContextIndices } = this.arrays;
    return {
      name: this.#names.getString(placeIndex),
      kind: placeKinds[placeIndex],
      importance: placeImportances[placeIndex],
      description: this.#descriptions.getString(placeContextIndices[placeIndex]),
      areaCode: this.#areaCodes.getString(placeContextIndices[placeIndex]),
      ...this.getPosition(placeIndex),
    };
  }

  /** Returns the street's `{ houseNumber, lat, lon }` numerically nearest `houseNumber`, or null. */
  findNearestAddress(placeIndex, houseNumber) {
    const row = this.#addresses.getValues(placeIndex);
    if (row.length === 0) return null;
    let nearestNumber = 0;
    let scaledLat = this.arrays.placeLats[placeIndex];
    let scaledLon = this.arrays.placeLons[placeIndex];
    for (let offset = 0; offset < row.length; offset += 3) {
      const nextNumber = nearestNumber + row[offset];
      if (offset > 0 && nextNumber - houseNumber >= houseNumber - nearestNumber) break;
      nearestNumber = nextNumber;
      scaledLat += decodeZigzag(row[offset + 1]);
      scaledLon += decodeZigzag(row[offset + 2]);
    }
    return { houseNumber: nearestNumber, ...decodePosition(scaledLat, scaledLon) };
  }

  /** Returns place indices, nearest first. `options` are those of `createPointIndex`. */
  findNearestPlaces(position, options) {
    this.#findNearest ??= createPointIndex(this.placeCount, (index) => this.getPosition(index));
    return this.#findNearest(position, options);
  }
}
