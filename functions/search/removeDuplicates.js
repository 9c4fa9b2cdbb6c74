import { PLACE_KINDS } from '../regions/gazetteer/Gazetteer.js';
import { getDistanceM, getUrbanRadiusM } from '../regions/gazetteer/placeGeometry.js';
import { tokenizeText } from '../regions/gazetteer/tokenize.js';
import { listSynonyms } from './vocabulary.js';

const DUPLICATE_RADIUS_M = 2500;
/** Each tile that a postal code reaches has a place for it. */
const POSTAL_CODE_RADIUS_M = 50_000;

/**
 * @typedef {object} SearchResult The result of `Gazetteer.getPlace`, at the position to show.
 * @property {string} label The name to show, with the house number of an address.
 * @property {number} [nameCoverage] The share of the name, 0 to 1, that the query covers.
 */

function isSameName(leftTokens, rightTokens) {
  return (
    leftTokens.length === rightTokens.length &&
    leftTokens.every((token, index) => listSynonyms(token).includes(rightTokens[index]))
  );
}

function getDuplicateRadiusM(left, right) {
  const sharedKind = left.kind === right.kind ? left.kind : null;
  if (sharedKind === PLACE_KINDS.postalCode) return POSTAL_CODE_RADIUS_M;
  if (sharedKind !== PLACE_KINDS.town) return DUPLICATE_RADIUS_M;
  return Math.max(getUrbanRadiusM(Math.max(left.importance, right.importance)), DUPLICATE_RADIUS_M);
}

/** Whether two places of the same name are one place, or could not be told apart in a list. */
const isSameLocation = (left, right) =>
  left.description === right.description ||
  getDistanceM(left, right) < getDuplicateRadiusM(left, right);

/**
 * Returns the first `maxCount` of `results` that do not repeat an earlier one.
 * @param {SearchResult[]} results
 */
export function removeDuplicates(results, maxCount) {
  const kept = [];
  for (const result of results) {
    const nameTokens = tokenizeText(result.name);
    const isDuplicate = kept.some(
      (other) => isSameName(nameTokens, other.nameTokens) && isSameLocation(result, other.result),
    );
    if (!isDuplicate) kept.push({ nameTokens, result });
    if (kept.length === maxCount) break;
  }
  return kept.map(({ result }) => result);
}
