import { encodeCompiledFile } from '../../functions/regions/compiledFile.js';
import { COORDINATE_SCALE, GAZETTEER_FORMAT } from '../../functions/search/Gazetteer.js';
import { MAX_VARIANT_TOKEN_COUNT } from '../../functions/search/scoreVariant.js';
import { tokenizeText } from '../../functions/search/tokenize.js';
import { STOP_WORDS, STREET_TYPES } from '../../functions/search/vocabulary.js';

const ALIAS_PENALTY = 0.3;
/** The weight of a stop word or a street type in a name, where any other token weighs 1. */
const GENERIC_TOKEN_WEIGHT = 0.15;

/** Each returns another common way to type a name. */
const SPELLING_RULES = [
  // Königstuhl → Koenigstuhl
  (name) => name.replace(/[äöü]/gi, '$&e'),
  // O'Farrell → O Farrell
  (name) => name.replace(/['’](?=\p{L}{2})/gu, ' '),
  // Hauptstraße → Haupt straße
  (name) => name.replace(/(?<=\p{L})(?=(?:straße|strasse|platz|gasse)$)/u, ' '),
  // Bergheimer Straße → BergheimerStraße
  (name) => name.replace(/[ -](?=(?:Straße|Strasse|Platz|Gasse)$)/, ''),
];

/**
 * @typedef {object} GazetteerPlace
 * @property {string} name
 * @property {string[]} aliases Other names that find the place.
 * @property {string} description
 * @property {string[]} contextNames Names and codes of the areas around the place.
 * @property {number} importance log10 of a population, or its equivalent.
 * @property {number} lat
 * @property {number} lon
 * @property {boolean} [isStreet]
 * @property {{ houseNumber: number, lat: number, lon: number }[]} [addresses]
 */

const scaleCoordinate = (degrees) => Math.round(degrees * COORDINATE_SCALE);
const getTokenWeight = (token) =>
  STOP_WORDS.has(token) || STREET_TYPES.has(token) ? GENERIC_TOKEN_WEIGHT : 1;
const createIndexMap = (values) => new Map(values.map((value, index) => [value, index]));

function listVariants({ name, aliases, importance }, placeIndex) {
  return [...new Set([name, ...aliases])].flatMap((variantName) =>
    [...new Set([variantName, ...SPELLING_RULES.map((applyRule) => applyRule(variantName))])].map(
      (spelling) => ({
        placeIndex,
        tokens: tokenizeText(spelling).slice(0, MAX_VARIANT_TOKEN_COUNT),
        importance: variantName === name ? importance : importance - ALIAS_PENALTY,
      }),
    ),
  );
}

function encodeTable(tableName, ArrayType, rows) {
  const offsets = new Uint32Array(rows.length + 1);
  rows.forEach((row, index) => (offsets[index + 1] = offsets[index] + row.length));
  const values = new ArrayType(offsets.at(-1));
  rows.forEach((row, index) => values.set(row, offsets[index]));
  return { [`${tableName}Offsets`]: offsets, [`${tableName}Values`]: values };
}

function encodeStringTable(tableName, strings) {
  const rows = strings.map((text) => text.split('').map((unit) => unit.charCodeAt(0)));
  return encodeTable(tableName, Uint16Array, rows);
}

/** Returns the distinct `strings`, and each input string's index among them. */
function internStrings(strings) {
  const distinctStrings = [...new Set(strings)];
  const indexByString = createIndexMap(distinctStrings);
  return { distinctStrings, indices: Uint32Array.from(strings, (text) => indexByString.get(text)) };
}

function encodeAddresses({ addresses = [] }) {
  return addresses.flatMap(({ houseNumber, lat, lon }) => [
    houseNumber,
    scaleCoordinate(lat),
    scaleCoordinate(lon),
  ]);
}

/**
 * Returns the compiled file that `Gazetteer` reads.
 * @param {GazetteerPlace[]} places
 * @param {{ isHouseNumberFirst?: boolean }} [metadata]
 */
export function encodeGazetteer(places, metadata) {
  const variants = places.flatMap(listVariants);
  const descriptions = internStrings(places.map(({ description }) => description));
  const contexts = internStrings(places.map(({ contextNames }) => contextNames.join(' ')));
  const contextTokenRows = contexts.distinctStrings.map((text) => [...new Set(tokenizeText(text))]);
  const variantTokenRows = variants.map((variant) => variant.tokens);

  const tokens = [...new Set([...variantTokenRows, ...contextTokenRows].flat())].sort();
  const indexByToken = createIndexMap(tokens);
  const getTokenIndices = (row) => row.map((token) => indexByToken.get(token));

  const variantRows = variantTokenRows.map(getTokenIndices);
  const postingRows = tokens.map(() => []);
  variantRows.forEach((row, variantIndex) => {
    for (const tokenIndex of row) postingRows[tokenIndex].push(variantIndex);
  });

  const arrays = {
    ...encodeStringTable('token', tokens),
    tokenWeights: Float32Array.from(tokens, getTokenWeight),
    ...encodeTable('posting', Uint32Array, postingRows),
    ...encodeTable('variant', Uint32Array, variantRows),
    variantPlaceIndices: Uint32Array.from(variants, ({ placeIndex }) => placeIndex),
    variantImportances: Float32Array.from(variants, ({ importance }) => importance),
    ...encodeStringTable(
      'name',
      places.map(({ name }) => name),
    ),
    ...encodeTable('address', Int32Array, places.map(encodeAddresses)),
    placeLats: Int32Array.from(places, ({ lat }) => scaleCoordinate(lat)),
    placeLons: Int32Array.from(places, ({ lon }) => scaleCoordinate(lon)),
    placeStreetFlags: Uint8Array.from(places, ({ isStreet }) => (isStreet ? 1 : 0)),
    placeDescriptionIndices: descriptions.indices,
    ...encodeStringTable('description', descriptions.distinctStrings),
    placeContextIndices: contexts.indices,
    ...encodeTable('context', Uint32Array, contextTokenRows.map(getTokenIndices)),
  };
  return encodeCompiledFile(GAZETTEER_FORMAT, { metadata, arrays });
}
