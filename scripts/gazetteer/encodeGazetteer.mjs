import { encodeCompiledFile } from '../../functions/regions/compiledFile.js';
import { COORDINATE_SCALE, GAZETTEER_FORMAT } from '../../functions/search/Gazetteer.js';
import { MAX_VARIANT_TOKEN_COUNT } from '../../functions/search/scoreVariant.js';
import { tokenizeText } from '../../functions/search/tokenize.js';
import { STOP_WORDS, STREET_TYPES } from '../../functions/search/vocabulary.js';

const GENERIC_TOKENS = new Set([...STOP_WORDS, ...STREET_TYPES]);
/** Any other token of a name weighs 1. */
const GENERIC_TOKEN_WEIGHT = 0.1;

/** Matches before the street or landmark type that ends a German, Dutch or Nordic compound. */
const COMPOUND_BOUNDARY =
  /(?<=\p{L}{2})(?=(?:straße|strasse|platz|gasse|allee|weg|park|straat|laan|plein|gatan|gade)$)/u;

/** Each returns another common way to type a name. */
const SPELLING_RULES = [
  // Königstuhl → Koenigstuhl
  (name) => name.replace(/[äöü]/gi, '$&e'),
  // O'Farrell → O Farrell
  (name) => name.replace(/['’](?=\p{L}{2})/gu, ' '),
  // Hauptstraße → Haupt straße
  (name) => name.replace(COMPOUND_BOUNDARY, ' '),
  // Bergheimer Straße → BergheimerStraße
  (name) => name.replace(/[ -](?=(?:Straße|Strasse|Platz|Gasse)$)/, ''),
];

/**
 * @typedef {object} GazetteerPlace
 * @property {string} name
 * @property {string[]} aliases Other names that find the place.
 * @property {string} description
 * @property {string[]} contextNames Names and codes of the areas that contain the place.
 * @property {string[]} [adjacentNames] Names of the areas next to it.
 * @property {number} importance log10 of a population, or its equivalent.
 * @property {number} lat
 * @property {number} lon
 * @property {boolean} [isStreet]
 * @property {{ houseNumber: number, lat: number, lon: number }[]} [addresses]
 */

const scaleCoordinate = (degrees) => Math.round(degrees * COORDINATE_SCALE);
const getTokenWeight = (token) => (GENERIC_TOKENS.has(token) ? GENERIC_TOKEN_WEIGHT : 1);
const createIndexMap = (values) => new Map(values.map((value, index) => [value, index]));

function listVariants({ name, aliases }, placeIndex) {
  return [...new Set([name, ...aliases])].flatMap((variantName) =>
    [...new Set([variantName, ...SPELLING_RULES.map((applyRule) => applyRule(variantName))])].map(
      (spelling) => ({
        placeIndex,
        tokens: tokenizeText(spelling).slice(0, MAX_VARIANT_TOKEN_COUNT),
        isAlias: variantName !== name,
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

/** Encodes rows of tokens as a table of token indices, and its inverse as `<tableName>Posting`. */
function encodeTokenTable(tableName, tokenRows, indexByToken) {
  const rows = tokenRows.map((tokens) => tokens.map((token) => indexByToken.get(token)));
  const postingRows = Array.from({ length: indexByToken.size }, () => []);
  rows.forEach((row, rowIndex) => {
    for (const tokenIndex of row) postingRows[tokenIndex].push(rowIndex);
  });
  return {
    ...encodeTable(tableName, Uint32Array, rows),
    ...encodeTable(`${tableName}Posting`, Uint32Array, postingRows),
  };
}

const serializeContext = ({ contextNames, adjacentNames = [] }) =>
  JSON.stringify([contextNames.join(' '), adjacentNames.join(' ')]);

function parseContext(serializedContext) {
  const [enclosingTokens, adjacentTokens] = JSON.parse(serializedContext).map(tokenizeText);
  return {
    tokens: [...new Set([...enclosingTokens, ...adjacentTokens])],
    enclosingCount: new Set(enclosingTokens).size,
  };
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
  const serializedContexts = internStrings(places.map(serializeContext));
  const contexts = serializedContexts.distinctStrings.map(parseContext);
  const getTokens = (row) => row.tokens;
  const tokens = [...new Set([...variants, ...contexts].flatMap(getTokens))].sort();
  const indexByToken = createIndexMap(tokens);
  const names = places.map(({ name }) => name);

  const arrays = {
    ...encodeStringTable('token', tokens),
    tokenWeights: Float32Array.from(tokens, getTokenWeight),
    ...encodeTokenTable('variant', variants.map(getTokens), indexByToken),
    variantPlaceIndices: Uint32Array.from(variants, ({ placeIndex }) => placeIndex),
    variantAliasFlags: Uint8Array.from(variants, ({ isAlias }) => (isAlias ? 1 : 0)),
    ...encodeTokenTable('context', contexts.map(getTokens), indexByToken),
    contextEnclosingCounts: Uint16Array.from(contexts, ({ enclosingCount }) => enclosingCount),
    ...encodeStringTable('description', descriptions.distinctStrings),
    ...encodeStringTable('name', names),
    ...encodeTable('address', Int32Array, places.map(encodeAddresses)),
    placeLats: Int32Array.from(places, ({ lat }) => scaleCoordinate(lat)),
    placeLons: Int32Array.from(places, ({ lon }) => scaleCoordinate(lon)),
    placeStreetFlags: Uint8Array.from(places, ({ isStreet }) => (isStreet ? 1 : 0)),
    placeImportances: Float32Array.from(places, ({ importance }) => importance),
    placeDescriptionIndices: descriptions.indices,
    placeContextIndices: serializedContexts.indices,
  };
  return encodeCompiledFile(GAZETTEER_FORMAT, { metadata, arrays });
}
