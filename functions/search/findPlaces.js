import CheapRuler from 'cheap-ruler';
import FlatQueue from 'flatqueue';

import { NAME_COVERAGE_SCORE, scoreVariant } from './scoreVariant.js';
import { tokenizeText } from './tokenize.js';
import { listSynonyms } from './vocabulary.js';

/** More than are returned, because several matches can be one place. */
const MAX_MATCH_COUNT = 48;
const DUPLICATE_RADIUS_M = 2500;

function resolveTerm(gazetteer, { text, kind, isRequired, isPrefix, alternatives }) {
  return {
    text,
    kind,
    isRequired,
    prefixRange: isPrefix ? gazetteer.findPrefixRange(text) : { start: 0, end: 0 },
    tokenIndices: gazetteer.findTokenIndices(alternatives),
  };
}

const isAbsent = ({ prefixRange, tokenIndices }) =>
  prefixRange.start === prefixRange.end && tokenIndices.length === 0;

/**
 * Returns the `rowIndices` of a table that contain any term, and `masks`, where bit `i` of
 * `masks[rowIndex]` is set if that row contains `terms[i]`.
 */
function findRows(gazetteer, tableName, terms) {
  const masks = new Uint16Array(gazetteer.getRowCount(tableName));
  const rowIndices = [];
  terms.forEach(({ prefixRange, tokenIndices }, termIndex) => {
    const ranges = [prefixRange, ...tokenIndices.map((start) => ({ start, end: start + 1 }))];
    for (const range of ranges) {
      const postings = gazetteer.getPostings(tableName, range);
      for (let offset = 0; offset < postings.length; offset++) {
        const rowIndex = postings[offset];
        if (masks[rowIndex] === 0) rowIndices.push(rowIndex);
        masks[rowIndex] |= 1 << termIndex;
      }
    }
  });
  return { rowIndices, masks };
}

/** Adds the matches in `gazetteer` to the min-heap `queue`, keeping the best MAX_MATCH_COUNT. */
function collectMatches(gazetteer, queryTerms, queue) {
  const { placeContextIndices, placeImportances, variantPlaceIndices } = gazetteer.arrays;
  const terms = queryTerms.map((term) => resolveTerm(gazetteer, term));
  if (terms.some((term) => term.isRequired && isAbsent(term))) return;

  const variants = findRows(gazetteer, 'variant', terms);
  const contexts = findRows(gazetteer, 'context', terms);
  const requiredMask = terms.reduce(
    (mask, term, termIndex) => (term.isRequired ? mask | (1 << termIndex) : mask),
    0,
  );

  for (const variantIndex of variants.rowIndices) {
    const placeIndex = variantPlaceIndices[variantIndex];
    const termMask = variants.masks[variantIndex] | contexts.masks[placeContextIndices[placeIndex]];
    if ((termMask & requiredMask) !== requiredMask) continue;

    const minScore = queue.length < MAX_MATCH_COUNT ? -Infinity : queue.peekValue();
    if (placeImportances[placeIndex] + NAME_COVERAGE_SCORE <= minScore) continue;
    const match = scoreVariant(gazetteer, variantIndex, terms);
    if (!match || match.score <= minScore) continue;

    queue.push({ ...match, gazetteer }, match.score);
    if (queue.length > MAX_MATCH_COUNT) queue.pop();
  }
}

/** Returns the matches, best first, without those that ignore more terms than the best does. */
function findMatches(gazetteers, terms) {
  const queue = new FlatQueue();
  for (const gazetteer of gazetteers) collectMatches(gazetteer, terms, queue);
  const matches = Array.from({ length: queue.length }, () => queue.pop()).reverse();
  return matches.filter((match) => match.ignoredTermCount <= matches[0].ignoredTermCount);
}

function isSameName(leftTokens, rightTokens) {
  return (
    leftTokens.length === rightTokens.length &&
    leftTokens.every((token, index) => listSynonyms(token).includes(rightTokens[index]))
  );
}

/** Whether two places of the same name are one place, or could not be told apart in a list. */
function isSameLocation(left, right) {
  if (left.description === right.description) return true;
  const ruler = new CheapRuler(left.lat, 'meters');
  return ruler.distance([left.lon, left.lat], [right.lon, right.lat]) < DUPLICATE_RADIUS_M;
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
    const nameTokens = tokenizeText(gazetteer.getName(placeIndex));
    const isDuplicate = results.some(
      (result) => isSameName(nameTokens, result.nameTokens) && isSameLocation(place, result.place),
    );
    if (!isDuplicate) results.push({ nameTokens, place });
    if (results.length === maxCount) break;
  }
  return results.map(({ place }) => place);
}
