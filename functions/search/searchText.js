import { tokenizeText } from '../regions/gazetteer/tokenize.js';
import { findCorners } from './findCorners.js';
import { findPartialMatches } from './findPartialMatches.js';
import { findPlaces } from './findPlaces.js';
import { parseQuery } from './parseQuery.js';
import { addCorrections, findCorrections } from './typos.js';
import { STOP_WORDS } from './vocabulary.js';

const CONNECTOR_PATTERN =
  /[&＆/@+]|\s(?:and|at|x|y|e(?=\s+h?i)|con|casi|esquina|esq|und|ecke|et)(?:\s|(?<=esq)\.)/gi;
/** "A between B and C" is read as the corner of A and B. Entre Ríos is a name. */
const BLOCK_PATTERN = /\s(?:between|entre(?! r[ií]os))\s([^,]+?)\s(?:and|y|e|&)\s[^,]+/i;
const CORNER_LABEL_PATTERN =
  /^\s*(?:(?:corner|cnr|intersection|esquina|ecke)\b\.?(?: of| de)?|con\b)/i;
/** Street names contain connectors too, as in "Treinta y Tres y Batlle y Ordóñez". */
const MAX_CONNECTOR_COUNT = 3;

/** Returns the texts before and after each connector that could join two streets. */
function splitAtConnectors(typedText) {
  const text = typedText.replace(BLOCK_PATTERN, ' & $1');
  return [...text.matchAll(CONNECTOR_PATTERN)]
    .slice(0, MAX_CONNECTOR_COUNT)
    .map((match) => [text.slice(0, match.index), text.slice(match.index + match[0].length)])
    .map((sides) => sides.map((side) => side.replace(CORNER_LABEL_PATTERN, '')))
    .filter((sides) => sides.every((side) => tokenizeText(side).length > 0));
}

/** Whether the connector is part of the name of `place` or of its town, as in "Treinta y Tres". */
function isConnectorInName([before, after], { name, description }) {
  const previousToken = tokenizeText(before).at(-1);
  const [nextToken] = tokenizeText(after);
  return tokenizeText(`${name} ${description}`).some(
    (token, index, tokens) =>
      token === previousToken &&
      STOP_WORDS.has(tokens[index + 1]) &&
      tokens[index + 2]?.startsWith(nextToken),
  );
}

/** Resolves to the corners that `text` can mean, followed by its other matches. */
async function findCornersAndPlaces(store, text, biasPosition, correctionsByText = new Map()) {
  const readQuery = (part) => addCorrections(parseQuery(part), correctionsByText);
  const places = await findPlaces(store, readQuery(text), biasPosition);
  for (const sides of splitAtConnectors(text)) {
    if (places.length > 0 && isConnectorInName(sides, places[0])) continue;
    const corners = await findCorners(store, sides.map(readQuery), biasPosition);
    if (corners.length > 0) return [...corners, ...places];
  }
  return places;
}

/**
 * Yields the results of each reading of `text`, strictest first: as typed, with typos, without a
 * cross street, and in part.
 */
async function* generateResultLists(store, text, biasPosition) {
  yield findCornersAndPlaces(store, text, biasPosition);

  const query = parseQuery(text);
  const correctionsByText = await findCorrections(store, query);
  if (correctionsByText.size > 0) {
    yield findCornersAndPlaces(store, text, biasPosition, correctionsByText);
  }

  const [street, crossStreet] = splitAtConnectors(text).at(-1) ?? [];
  if (crossStreet) {
    const area = crossStreet.replace(/^[^,]*/, '');
    yield findPlaces(store, parseQuery(street + area), biasPosition);
  }
  yield findPartialMatches(store, query, biasPosition);
}

/**
 * Resolves to the results of the strictest reading of `text` that has any.
 * @returns {Promise<import('./removeDuplicates.js').SearchResult[]>}
 */
export async function searchText(store, text, biasPosition) {
  for await (const results of generateResultLists(store, text, biasPosition)) {
    if (results.length > 0) return results;
  }
  return [];
}
