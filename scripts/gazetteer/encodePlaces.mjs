import memoize from 'lodash/memoize.js';
import uniqBy from 'lodash/uniqBy.js';

import {
  CONTEXT_TIERS,
  encodeGazetteer,
  MAX_VARIANT_TOKEN_COUNT,
} from '../../functions/regions/gazetteer/Gazetteer.js';
import { groupNumerals } from '../../functions/regions/gazetteer/numerals.js';
import { tokenizeText } from '../../functions/regions/gazetteer/tokenize.js';

/**
 * @typedef {object} Surroundings A `Context` before tokenization; the lists are its CONTEXT_TIERS.
 * @property {string} description
 * @property {string} areaCode
 * @property {string[]} enclosing
 * @property {string[]} [adjacent]
 * @property {string[]} [outer]
 *
 * @typedef {object} GazetteerPlace An `IndexedPlace` before tokenization: in place of `variants`
 *   and `context` it has the two properties below, and only a street has `addresses` and `junctions`.
 * @property {string[]} aliases Other names that find the place.
 * @property {Surroundings} surroundings
 */

const EMPTY_LIST = [];

/** Importance is rounded to a multiple of this, so that it compresses. */
const IMPORTANCE_STEP = 1 / 128;

/** Matches before the street or landmark type that ends a German, Dutch or Nordic compound. */
const COMPOUND_BOUNDARY =
  /(?=(?:straße|strasse|platz|gasse|allee|anlage|weg|park|straat|laan|plein|gatan|gade)$)(?<=\p{L}{2})/u;

/** Each returns another common way to type a name. */
const SPELLING_RULES = [
  // Königstuhl → Koenigstuhl
  (name) => name.replace(/[äöü]/gi, '$&e'),
  // O'Farrell → O Farrell
  (name) => name.replace(/['’](?=\p{L}{2})/gu, ' '),
  // Hauptstraße → Haupt straße
  (name) => name.replace(COMPOUND_BOUNDARY, ' '),
  // Studio54 → Studio 54
  (name) => name.replace(/(?=\d)(?<=\p{L}{4})/gu, ' '),
  // Bergheimer Straße → BergheimerStraße
  (name) => name.replace(/[ -](?=(?:Straße|Strasse|Platz|Gasse|Allee|Anlage|Weg)$)/, ''),
];

/** Returns the tokens of each way to type `name`, starting with the name as it is written. */
function listSpellings(name) {
  const spellings = [name];
  for (const applyRule of SPELLING_RULES) {
    const spelling = applyRule(name);
    if (spelling !== name) spellings.push(spelling);
  }

  const tokenLists = [];
  for (const spelling of spellings) {
    const tokens = tokenizeText(spelling).slice(0, MAX_VARIANT_TOKEN_COUNT);
    const groups = groupNumerals(tokens);
    tokenLists.push(tokens);
    if (groups.every(({ numeral }) => numeral === null)) continue;
    tokenLists.push(groups.map((group) => group.numeral ?? group.tokens[0]));
  }
  return tokenLists;
}

function listVariants({ name, aliases }) {
  const variants = listSpellings(name).map((tokens) => ({ tokens, isAlias: false }));
  for (const alias of aliases) {
    if (alias === name) continue;
    for (const tokens of listSpellings(alias)) variants.push({ tokens, isAlias: true });
  }
  return uniqBy(variants, ({ tokens }) => tokens.join(' '));
}

function createContext(surroundings, listAreaTokens) {
  const tiersByToken = new Map();
  for (const [tierName, tier] of Object.entries(CONTEXT_TIERS)) {
    for (const areaName of surroundings[tierName] ?? []) {
      for (const token of listAreaTokens(areaName)) {
        if (!tiersByToken.has(token)) tiersByToken.set(token, tier);
      }
    }
  }
  return { description: surroundings.description, areaCode: surroundings.areaCode, tiersByToken };
}

/**
 * Tokenizes `places` and returns their compiled gazetteer.
 * @param {GazetteerPlace[]} places
 */
export function encodePlaces(places) {
  const listAreaTokens = memoize((areaName) => listSpellings(areaName).flat());
  const getContextByValue = memoize(
    (surroundings) => createContext(surroundings, listAreaTokens),
    JSON.stringify,
  );
  // Most world cities share a `surroundings` object, which is then serialized once.
  const getContext = memoize(getContextByValue);
  return encodeGazetteer(
    places.map((place) => ({
      name: place.name,
      kind: place.kind,
      lat: place.lat,
      lon: place.lon,
      addresses: place.addresses ?? EMPTY_LIST,
      junctions: place.junctions ?? EMPTY_LIST,
      importance: Math.round(place.importance / IMPORTANCE_STEP) * IMPORTANCE_STEP,
      variants: listVariants(place),
      context: getContext(place.surroundings),
    })),
  );
}
