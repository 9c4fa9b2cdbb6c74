// A score is the place's importance (log10 of a population, or its equivalent), plus
// NAME_COVERAGE_SCORE × the weighted share of the name that the query covers, minus penalties.
import { isLocalKind, PLACE_KINDS } from '../regions/gazetteer/Gazetteer.js';
import { getTokenCoverage, matchName } from './matchName.js';
import { hasKind } from './termRoles.js';

export const NAME_COVERAGE_SCORE = 4;

const ALIAS_PENALTY = 0.3;
const CONTEXT_PREFIX_PENALTY = 1.5;
/** By context tier: enclosing, adjacent, outer. */
const CONTEXT_TIER_PENALTIES = [0, 1.5, 4];
/** For the street Salto in the town of Artigas, when "artigas, salto" was typed. */
const SWAPPED_ROLES_PENALTY = 5;
const MAX_HOUSE_NUMBER_DIFFERENCE = 100;
const MIN_POSTAL_CODE_LENGTH = 4;

/** The penalties for a term that is in neither the name nor the context. */
const IGNORED_TERM_PENALTIES = {
  stopWord: 0.3,
  // "in", "la" and "de" may be meant as the code of another state or country.
  twoLetterStopWord: 1.5,
  streetType: 1.5,
  houseNumber: 2,
  postalCode: 2.5,
  areaCode: 4,
};

/** Returns the lowest penalty at which `term` matches the place's context, or Infinity. */
function getContextPenalty({ contexts, arrays }, placeIndex, term) {
  const contextIndex = arrays.placeContextIndices[placeIndex];
  const end = contexts.offsets[contextIndex + 1];
  let minPenalty = Infinity;
  for (let offset = contexts.offsets[contextIndex]; offset < end; offset++) {
    const coverage = getTokenCoverage(term, contexts.values[offset]);
    if (coverage === 0) continue;
    const tierPenalty = CONTEXT_TIER_PENALTIES[arrays.contextTiers[offset]];
    minPenalty = Math.min(minPenalty, tierPenalty + (coverage < 1 ? CONTEXT_PREFIX_PENALTY : 0));
  }
  return minPenalty;
}

/** Returns the penalty for ignoring a term, or Infinity if the term must match. */
function getIgnoredTermPenalty({ kind, role, text }, placeKind, { hasArea }) {
  const penalties = IGNORED_TERM_PENALTIES;
  const isStreet = placeKind === PLACE_KINDS.street;
  if (kind === 'stopWord') {
    return text.length === 2 ? penalties.twoLetterStopWord : penalties.stopWord;
  }
  if (kind === 'postalCode' || kind === 'areaCode') return penalties[kind];
  if (kind === 'streetType' && isStreet) return penalties.streetType;
  if (kind === 'number' && isStreet) return penalties.houseNumber;
  if (kind !== 'number' || text.length < MIN_POSTAL_CODE_LENGTH) return Infinity;
  // In "artigas 1234, salto" the number is not the postal code of a suburb Artigas.
  return role === 'houseNumber' && hasArea ? Infinity : penalties.postalCode;
}

/** Returns the score of the name alone, or -Infinity if the query cannot mean this place. */
function scoreName(placeKind, isAlias, { nameCoverage, hasNameTerm, hasAreaTerm }, query) {
  if (nameCoverage === 0 || (query.isNameTermRequired && !hasNameTerm)) return -Infinity;
  // "d" does not mean the postal code D02.
  if (placeKind === PLACE_KINDS.postalCode && !hasKind(query.terms, 'number', 'postalCode')) {
    return -Infinity;
  }
  // A partial match counts less for an alias, so that "p" does not find Beijing by "Peking".
  const score = isAlias
    ? NAME_COVERAGE_SCORE * nameCoverage ** 2 - ALIAS_PENALTY
    : NAME_COVERAGE_SCORE * nameCoverage;
  const isSwapped = hasAreaTerm && !hasNameTerm && isLocalKind(placeKind);
  return isSwapped ? score - SWAPPED_ROLES_PENALTY : score;
}

/** Rises from 0.5 to 1. Even the next number can be far away, on the other side of the street. */
const getHouseNumberPenalty = (difference) =>
  difference === 0 ? 0 : (1 + Math.log(difference) / Math.log(MAX_HOUSE_NUMBER_DIFFERENCE)) / 2;

/**
 * Reads the first typed number that is in neither the street's name nor its context as the house
 * number; a short one may be in the context too, as in a suburb "6 de Diciembre". Returns
 * `{ term, address, penalty }`, or null if no address is near that number.
 */
function matchAddress(gazetteer, placeIndex, remainingTerms, query) {
  const numberTerms = query.numberTerms.filter((term) => remainingTerms.includes(term));
  const term =
    numberTerms.find((numberTerm) => getContextPenalty(gazetteer, placeIndex, numberTerm) > 0) ??
    numberTerms.find(({ text }) => text.length < MIN_POSTAL_CODE_LENGTH);
  if (!term) return null;

  const houseNumber = parseInt(term.text, 10);
  const address = gazetteer.findNearestAddress(placeIndex, houseNumber);
  const difference = Math.abs((address?.houseNumber ?? Infinity) - houseNumber);
  if (difference > MAX_HOUSE_NUMBER_DIFFERENCE) return null;
  return { term, address, penalty: getHouseNumberPenalty(difference) };
}

/**
 * Matches a query against one variant. A term that is not in the name must be in the place's
 * context, be a house number on it, or be of a kind that may be ignored.
 *
 * @param {object} query The `resolvedQuery` of `findCandidates`.
 * @returns {{ placeIndex, score, nameCoverage, address, ignoredTermCount } | null}
 */
export function scoreVariant(gazetteer, variantIndex, query) {
  const { variantPlaceIndices, variantAliasFlags, placeKinds, placeImportances } = gazetteer.arrays;
  const placeIndex = variantPlaceIndices[variantIndex];
  const placeKind = placeKinds[placeIndex];
  const nameMatch = matchName(gazetteer, variantIndex, query.terms);
  // "rambla" means the Rambla República del Perú as much as a street that is called only Rambla.
  if (query.isStreetTypeOnly && placeKind === PLACE_KINDS.street) nameMatch.nameCoverage = 1;
  const nameScore = scoreName(placeKind, variantAliasFlags[variantIndex], nameMatch, query);
  if (nameScore === -Infinity) return null;

  const addressMatch = matchAddress(gazetteer, placeIndex, nameMatch.remainingTerms, query);
  let score = placeImportances[placeIndex] + nameScore - (addressMatch?.penalty ?? 0);
  let ignoredTermCount = 0;
  for (const term of nameMatch.remainingTerms) {
    if (term === addressMatch?.term) continue;
    const contextPenalty = getContextPenalty(gazetteer, placeIndex, term);
    const ignoredPenalty = getIgnoredTermPenalty(term, placeKind, query);
    score -= Math.min(contextPenalty, ignoredPenalty);
    if (score === -Infinity) return null;
    if (ignoredPenalty < contextPenalty && term.kind !== 'stopWord') ignoredTermCount += 1;
  }
  const { nameCoverage } = nameMatch;
  return { placeIndex, score, nameCoverage, address: addressMatch?.address, ignoredTermCount };
}
