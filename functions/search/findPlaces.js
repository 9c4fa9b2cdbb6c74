import CheapRuler from 'cheap-ruler';
import FlatQueue from 'flatqueue';

import { NAME_COVERAGE_SCORE, scoreVariant } from './scoreVariant.js';
import { tokenizeText } from './tokenize.js';

/** More than are returned, because several matches can be one place. */
const MAX_MATCH_COUNT = 48;
const DUPLICATE_RADIUS_M = 2500;

function resolveTerm(gazetteer, { text, kind, alternatives }) {
  return {
    text,
    kind,
    prefixRange: gazetteer.findPrefixRange(text),
    tokenIndices: gazetteer.findTokenIndices(alternatives),
  };
}

/**
 * Returns the token ranges whose postings are the candidates. A single letter is a prefix of too
 * many names to be worth expanding, unless it is the longest term.
 */
function listCandidateRanges(terms) {
  return terms.flatMap(({ text, prefixRange, tokenIndices }, termIndex) => {
    if (text === terms[termIndex - 1]?.text) return [];
    const wholeTokenRanges = tokenIndices.map((start) => ({ start, end: start + 1 }));
    const isExpanded = termIndex === 0 || text.length > 1;
    return isExpanded ? [...wholeTokenRanges, prefixRange] : wholeTokenRanges;
  });
}

/** Adds the matches in `gazetteer` to the min-heap `queue`, keeping the best MAX_MATCH_COUNT. */
function collectMatches(gazetteer, queryTerms, queue) {
  const terms = queryTerms.map((term) => resolveTerm(gazetteer, term));
  const { variantImportances } = gazetteer.arrays;
  const visitedFlags = new Uint8Array(variantImportances.length);

  for (const range of listCandidateRanges(terms)) {
    for (const variantIndex of gazetteer.getPostings(range)) {
      if (visitedFlags[variantIndex]) continue;
      visitedFlags[variantIndex] = 1;

      const minScore = queue.length < MAX_MATCH_COUNT ? -Infinity : queue.peekValue();
      if (variantImportances[variantIndex] + NAME_COVERAGE_SCORE <= minScore) continue;
      const match = scoreVariant(gazetteer, variantIndex, terms);
      if (!match || match.score <= minScore) continue;

      queue.push({ ...match, gazetteer }, match.score);
      if (queue.length > MAX_MATCH_COUNT) queue.pop();
    }
  }
}

function findMatches(gazetteers, terms) {
  const queue = new FlatQueue();
  for (const gazetteer of gazetteers) collectMatches(gazetteer, terms, queue);
  const matches = Array.from({ length: queue.length }, () => queue.pop()).reverse();
  return matches.filter((match) => match.ignoredTermCount <= matches[0].ignoredTermCount);
}

/** Whether two places of the same name are one place, or could not be told apart in a list. */
function isDuplicate(place, namesake) {
  if (place.description === namesake.description) return true;
  const ruler = new CheapRuler(place.lat, 'meters');
  return ruler.distance([place.lon, place.lat], [namesake.lon, namesake.lat]) < DUPLICATE_RADIUS_M;
}

/**
 * Returns the best `maxCount` distinct `{ name, description, lat, lon }` for `terms`, best first.
 * @param {import('./Gazetteer.js').Gazetteer[]} gazetteers
 * @param {import('./queryTerms.js').QueryTerm[]} terms
 */
export function findPlaces(gazetteers, terms, maxCount) {
  const results = [];
  for (const { gazetteer, placeIndex, address } of findMatches(gazetteers, terms)) {
    const place = gazetteer.getPlace(placeIndex, address);
    const nameKey = tokenizeText(place.name).join(' ');
    if (results.some((result) => result.nameKey === nameKey && isDuplicate(place, result.place))) {
      continue;
    }
    results.push({ nameKey, place });
    if (results.length === maxCount) break;
  }
  return results.map(({ place }) => place);
}
