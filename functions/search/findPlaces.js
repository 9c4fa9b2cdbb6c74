import FlatQueue from 'flatqueue';

import { getCountryCode } from '../regions/gazetteer/Gazetteer.js';
import { getBiasPenalty, getNearbyBonus } from './distancePenalty.js';
import { findCandidates } from './findCandidates.js';
import { NAME_COVERAGE_SCORE, scoreVariant } from './scoreVariant.js';
import { selectTiles } from './selectTiles.js';

/** More than are returned, because several matches can be one place. */
const MAX_MATCH_COUNT = 48;
/** Countries where an address is written "12 Main Street", not "Main Street 12". */
const HOUSE_NUMBER_FIRST_COUNTRIES = new Set('AU CA FR GB IE IN NZ PH SG US ZA'.split(' '));

async function selectGazetteers(store, terms, biasPosition) {
  const sharedGazetteers = await Promise.all([store.loadRegions(), store.loadWorld()]);
  const requiredTerms = terms.filter(({ isRequired }) => isRequired);
  // One letter starts up to a tenth of all names, so it finds either nearby places or cities.
  if (biasPosition && requiredTerms.length === 1 && /^[a-z]$/.test(requiredTerms[0].text)) {
    const nearbyGazetteers = await store.loadTilesAround(biasPosition);
    return nearbyGazetteers.length > 0 ? nearbyGazetteers : sharedGazetteers;
  }
  return [...sharedGazetteers, ...(await selectTiles(store, terms, biasPosition))];
}

/** Adds the matches in `gazetteer` to the min-heap `queue`, keeping the best MAX_MATCH_COUNT. */
function collectMatches(gazetteer, query, biasPosition, queue) {
  const { placeImportances, variantPlaceIndices } = gazetteer.arrays;
  const { resolvedQuery, variantIndices } = findCandidates(gazetteer, query);

  for (const variantIndex of variantIndices) {
    const placeIndex = variantPlaceIndices[variantIndex];
    const minScore = queue.length < MAX_MATCH_COUNT ? -Infinity : queue.peekValue();
    const maxScore = placeImportances[placeIndex] + NAME_COVERAGE_SCORE;
    if (maxScore <= minScore) continue;
    const penalty = getBiasPenalty(gazetteer, placeIndex, query, biasPosition);
    if (maxScore - penalty <= minScore) continue;

    const match = scoreVariant(gazetteer, variantIndex, resolvedQuery);
    if (!match) continue;
    const bonus = query.isSingleWord ? getNearbyBonus(gazetteer, match, biasPosition) : 0;
    const score = match.score + bonus - penalty;
    if (score <= minScore) continue;

    queue.push({ ...match, gazetteer }, score);
    if (queue.length > MAX_MATCH_COUNT) queue.pop();
  }
}

/** @returns {import('./removeDuplicates.js').SearchResult} */
function createResult({ gazetteer, placeIndex, nameCoverage, address }) {
  const place = { ...gazetteer.getPlace(placeIndex), nameCoverage };
  if (!address) return { ...place, label: place.name };
  const { houseNumber, lat, lon } = address;
  const isNumberFirst = HOUSE_NUMBER_FIRST_COUNTRIES.has(getCountryCode(place.areaCode));
  const label = isNumberFirst ? `${houseNumber} ${place.name}` : `${place.name} ${houseNumber}`;
  return { ...place, label, lat, lon };
}

/**
 * Resolves to the places that match `query`, best first, without those that ignore more of its
 * terms than the best does.
 * @param {import('./parseQuery.js').Query} query
 */
export async function findPlaces(store, query, biasPosition) {
  const queue = new FlatQueue();
  for (const gazetteer of await selectGazetteers(store, query.terms, biasPosition)) {
    collectMatches(gazetteer, query, biasPosition, queue);
  }
  const matches = Array.from({ length: queue.length }, () => queue.pop()).reverse();
  return matches
    .filter((match) => match.ignoredTermCount <= matches[0].ignoredTermCount)
    .map(createResult);
}
