import { getBiasPenalty } from './distancePenalty.js';
import { findCandidates } from './findCandidates.js';
import { isSelectiveWord } from './parseQuery.js';
import { scoreVariant } from './scoreVariant.js';
import { selectTiles } from './selectTiles.js';
import { hasKind } from './termRoles.js';

/** More than are returned, because a corner of divided roads has several junctions. */
const MAX_CORNER_COUNT = 32;

/**
 * Returns the best match among the streets of each junction, by junction index. Only streets with a
 * junction that passes `isCandidate` are scored.
 */
function matchJunctions(gazetteer, query, isCandidate) {
  const streetQuery = { ...query, isNameTermRequired: true };
  const { resolvedQuery, variantIndices } = findCandidates(gazetteer, streetQuery);
  const matchesByJunction = new Map();
  for (const variantIndex of variantIndices) {
    const placeIndex = gazetteer.arrays.variantPlaceIndices[variantIndex];
    const junctionIndices = gazetteer.placeJunctions.getValues(placeIndex);
    if (!junctionIndices.some(isCandidate)) continue;
    const match = scoreVariant(gazetteer, variantIndex, resolvedQuery);
    // In "ejido 1234 esq. colonia" the address is more precise than the corner.
    if (!match || match.address) continue;
    for (const junctionIndex of junctionIndices) {
      const bestScore = matchesByJunction.get(junctionIndex)?.score ?? -Infinity;
      if (match.score > bestScore) matchesByJunction.set(junctionIndex, match);
    }
  }
  return matchesByJunction;
}

function matchCorners(gazetteer, [firstQuery, secondQuery], biasPosition) {
  const firstMatches = matchJunctions(gazetteer, firstQuery, () => true);
  if (firstMatches.size === 0) return [];
  const secondMatches = matchJunctions(gazetteer, secondQuery, (index) => firstMatches.has(index));

  const corners = [];
  for (const [junctionIndex, second] of secondMatches) {
    const first = firstMatches.get(junctionIndex);
    if (!first || first.placeIndex === second.placeIndex) continue;
    const penalty = getBiasPenalty(gazetteer, second.placeIndex, secondQuery, biasPosition);
    const score = (first.score + second.score) / 2 - penalty;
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
  // Every junction would match "st & st".
  if (!terms.some(isSelectiveWord) && !hasKind(terms, 'number')) return [];
  return (await selectTiles(store, terms, biasPosition))
    .flatMap((gazetteer) => matchCorners(gazetteer, streetQueries, biasPosition))
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_CORNER_COUNT)
    .map(createResult);
}
