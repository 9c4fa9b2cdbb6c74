import { PLACE_KINDS } from '../regions/gazetteer/Gazetteer.js';
import { getBiasPenalty } from './distancePenalty.js';
import { findCandidates } from './findCandidates.js';
import { scoreVariant } from './scoreVariant.js';
import { selectTiles } from './selectTiles.js';

/** More than are returned, because a corner of divided roads has several junctions. */
const MAX_CORNER_COUNT = 32;

/** Returns the best match among the streets of each junction, by junction index. */
function matchJunctions(gazetteer, query) {
  const { placeKinds, variantPlaceIndices } = gazetteer.arrays;
  const { terms, variantIndices } = findCandidates(gazetteer, query.terms);
  const resolvedQuery = { ...query, terms, isNameTermRequired: true };
  const streetsByJunction = new Map();

  for (const variantIndex of variantIndices) {
    const placeIndex = variantPlaceIndices[variantIndex];
    if (placeKinds[placeIndex] !== PLACE_KINDS.street) continue;
    const match = scoreVariant(gazetteer, variantIndex, resolvedQuery);
    // In "ejido 1234 esq. colonia" the address is more precise than the corner.
    if (!match || match.address) continue;

    for (const junctionIndex of gazetteer.placeJunctions.getValues(placeIndex)) {
      const bestScore = streetsByJunction.get(junctionIndex)?.score ?? -Infinity;
      if (match.score > bestScore) streetsByJunction.set(junctionIndex, match);
    }
  }
  return streetsByJunction;
}

function matchCorners(gazetteer, [firstQuery, secondQuery], biasPosition) {
  const firstStreets = matchJunctions(gazetteer, firstQuery);
  if (firstStreets.size === 0) return [];
  const corners = [];
  for (const [junctionIndex, second] of matchJunctions(gazetteer, secondQuery)) {
    const first = firstStreets.get(junctionIndex);
    if (!first || first.placeIndex === second.placeIndex) continue;
    const penalty = getBiasPenalty(gazetteer, second, biasPosition);
    const score = first.score + second.score - 2 * penalty;
    corners.push({ gazetteer, junctionIndex, first, second, score });
  }
  return corners;
}

/** @returns {import('./removeDuplicates.js').SearchResult} */
function createResult({ gazetteer, junctionIndex, first, second }) {
  const street = gazetteer.getPlace(first.placeIndex);
  const name = `${street.name} & ${gazetteer.getPlace(second.placeIndex).name}`;
  return { ...street, name, label: name, ...gazetteer.getJunctionPosition(junctionIndex) };
}

/**
 * Resolves to the junctions of a street that matches the first query with one that matches the
 * second, best first.
 * @param {import('./parseQuery.js').Query[]} streetQueries
 */
export async function findCorners(store, streetQueries, biasPosition) {
  const terms = streetQueries.flatMap((query) => query.terms);
  return (await selectTiles(store, terms, biasPosition))
    .flatMap((gazetteer) => matchCorners(gazetteer, streetQueries, biasPosition))
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_CORNER_COUNT)
    .map(createResult);
}
