import { tokenizeText } from '../regions/gazetteer/tokenize.js';
import { findCorners } from './findCorners.js';
import { findPlaces } from './findPlaces.js';
import { listSubqueries, parseQuery } from './parseQuery.js';
import { addTypoAlternatives } from './typos.js';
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

/**
 * Resolves to the corners that `text` can mean, then to its other matches.
 * @param {(text: string) => Query | Promise<Query>} readQuery
 */
async function findCornersAndPlaces(store, text, biasPosition, readQuery) {
  const places = await findPlaces(store, await readQuery(text), biasPosition);
  for (const sides of splitAtConnectors(text)) {
    if (places.length > 0 && isConnectorInName(sides, places[0])) continue;
    const corners = await findCorners(store, await Promise.all(sides.map(readQuery)), biasPosition);
    if (corners.length > 0) return [...corners, ...places];
  }
  return places;
}

/** Returns the queries that each leave out a part of `text`, the best first. */
function listPartialQueries(text) {
  const withoutCrossStreet = splitAtConnectors(text)
    .slice(-1)
    .map(([before, after]) => parseQuery(before + after.replace(/^[^,]*/, '')));
  const isCorner = withoutCrossStreet.length > 0;
  return [...withoutCrossStreet, ...listSubqueries(parseQuery(text), { isCorner })];
}

/**
 * Resolves to the results of the strictest reading of `text` that has any: as typed, with typos,
 * without a cross street, without its numbers, and its name or its area alone.
 * @returns {Promise<import('./removeDuplicates.js').SearchResult[]>}
 */
export async function searchText(store, text, biasPosition) {
  const parseWithTypos = (part) => addTypoAlternatives(store, parseQuery(part));
  for (const readQuery of [parseQuery, parseWithTypos]) {
    const results = await findCornersAndPlaces(store, text, biasPosition, readQuery);
    if (results.length > 0) return results;
  }
  for (const query of listPartialQueries(text)) {
    const results = await findPlaces(store, query, biasPosition);
    if (results.length > 0) return results;
  }
  return [];
}
