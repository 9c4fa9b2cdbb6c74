import memoize from 'lodash/memoize.js';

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

/** Importance is rounded to a multiple of this, so that it compresses. */
const IMPORTANCE_STEP = 1 / 128;

/** Matches before the street or landmark type that ends a German, Dutch or Nordic compound. */
const COMPOUND_BOUNDARY =
  /(?=(?:straße|strasse|platz|gasse|allee|weg|park|straat|laan|plein|gatan|gade)$)(?<=\p{L}{2})/u;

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
  (name) => name.replace(/[ -](?=(?:Straße|Strasse|Platz|Gasse)$)/, ''),
];

/** Returns the tokens of each way to type `name`, starting with the name as it is written. */
function listSpellings(name) {
  const spellings = new Set([name, ...SPELLING_RULES.map((applyRule) => applyRule(name))]);
  return [...spellings].flatMap((spelling) => {
    const tokens = tokenizeText(spelling).slice(0, MAX_VARIANT_TOKEN_COUNT);
    const groups = groupNumerals(tokens);
    if (groups.every(({ numeral }) => numeral === null)) return [tokens];
    return [tokens, groups.map((group) => group.numeral ?? group.tokens[0])];
  });
}

function listVariants({ name, aliases }) {
  const variantsByText = new Map();
  for (const variantName of new Set([name, ...aliases])) {
    for (const tokens of listSpellings(variantName)) {
      const text = tokens.join(' ');
      if (variantsByText.has(text)) continue;
      variantsByText.set(text, { tokens, isAlias: variantName !== name });
    }
  }
  return [...variantsByText.values()];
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
  const getContext = memoize(
    (surroundings) => createContext(surroundings, listAreaTokens),
    JSON.stringify,
  );
  return encodeGazetteer(
    places.map((place) => ({
      name: place.name,
      kind: place.kind,
      lat: place.lat,
      lon: place.lon,
      addresses: place.addresses ?? [],
      junctions: place.junctions ?? [],
      importance: Math.round(place.importance / IMPORTANCE_STEP) * IMPORTANCE_STEP,
      variants: listVariants(place),
      context: getContext(place.surroundings),
    })),
  );
}
