// A score is the place's importance (log10 of a population, or its equivalent), plus
// NAME_COVERAGE_SCORE × the weighted share of the name that the query covers, minus penalties.
import { isSettlementKind, PLACE_KINDS } from '../regions/gazetteer/Gazetteer.js';
import { getTokenCoverage, matchName, PREFIX_COVERAGE } from './matchName.js';

export const NAME_COVERAGE_SCORE = 4;

const ALIAS_PENALTY = 0.3;
const CONTEXT_PREFIX_PENALTY = 1.5;
/** By context tier: enclosing, adjacent, outer. */
const CONTEXT_TIER_PENALTIES = [0, 1.5, 4];
/** For the street Salto in the town of Artigas, when "artigas, salto" was typed. */
const SWAPPED_ROLES_PENALTY = 5;
const MAX_HOUSE_NUMBER_DIFFERENCE = 100;
const MIN_POSTAL_CODE_LENGTH = 4;
const MIN_POSTAL_PREFIX_LENGTH = 3;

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
  // A house number is not the start of a postal code.
  const minCoverage = term.kind === 'number' && term.role !== 'area' ? 1 : PREFIX_COVERAGE;
  let minPenalty = Infinity;
  for (let offset = contexts.offsets[contextIndex]; offset < end; offset++) {
    const coverage = getTokenCoverage(term, contexts.values[offset]);
    if (coverage < minCoverage) continue;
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

/** A partial match counts less for an alias, so that "p" does not find Beijing by "Peking". */
function getNameScore(nameCoverage, isAlias) {
  if (!isAlias) return NAME_COVERAGE_SCORE * nameCoverage;
  return NAME_COVERAGE_SCORE * nameCoverage ** 2 - ALIAS_PENALTY;
}

/** Returns the score of the name alone, or -Infinity if the query cannot mean this place. */
function scoreName(placeKind, isAlias, nameMatch, query) {
  const { nameCoverage, hasNameTerm, hasAreaTerm, remainingTerms } = nameMatch;
  if (nameCoverage === 0 || (query.isNameTermRequired && !hasNameTerm)) return -Infinity;
  // The start of a postal code is a house number beside a word, and a street's name if it is short.
  if (placeKind === PLACE_KINDS.postalCode && nameCoverage < 1) {
    if (remainingTerms.length > 0 || query.terms[0].text.length < MIN_POSTAL_PREFIX_LENGTH)
      return -Infinity;
  }
  // "rambla" means the Rambla República del Perú as much as a street that is called only Rambla.
  const isNamedByType = query.isStreetTypeOnly && placeKind === PLACE_KINDS.street;
  const isSwapped = hasAreaTerm && !hasNameTerm && !isSettlementKind(placeKind);
  return (
    getNameScore(isNamedByType ? 1 : nameCoverage, isAlias) -
    (isSwapped ? SWAPPED_ROLES_PENALTY : 0)
  );
}

/** Rises from 0.5 to 1. Even the next number can be far away, on the other side of the street. */
const getHouseNumberPenalty = (difference) =>
  difference === 0 ? 0 : (1 + Math.log(difference) / Math.log(MAX_HOUSE_NUMBER_DIFFERENCE)) / 2;

/**
 * Reads the first typed number that is in neither the street's name nor its context as the house
 * number; a short one may be in the context too, as in a suburb "6 de Diciembre". Returns
 * `{ term, address, penalty }`, or null if no address is near that number.
 */
function matchAddress(gazetteer, placeIndex, remainingTerms, { houseNumbers }) {
  if (houseNumbers.length === 0) return null;
  const numberTerms = houseNumbers.flatMap((number) =>
    remainingTerms.filter(({ text }) => text === number),
  );
  const term =
    numberTerms.find((numberTerm) => getContextPenalty(gazetteer, placeIndex, numberTerm) > 0) ??
    numberTerms.find(({ text }) => text.length < MIN_POSTAL_CODE_LENGTH);
  if (!term) return null;

  const houseNumber = parseInt(term.text, 10);
  const address = gazetteer.findNearestAddress(placeIndex, houseNumber);
  const difference = Math.abs((address?.houseNumber ?? Infinity) - houseNumber);
  if (difference > MAX_HOUSE_NUMBER_DIFFERENCE) return null;
  return {
    term,
    address,
    penalty: getHouseNumberPenalty(difference),
  };
}

/**
 * Matches a query against one variant. A term that is not in the name must be in the place's
 * context, be a house number on it, or be of a kind that may be ignored.
 *
 * @param {import('./parseQuery.js').Query} query With the `terms` that `findCandidates` resolved.
 * @returns {{ placeIndex, score, address, ignoredTermCount, isInNamedArea } | null}
 */
export function scoreVariant(gazetteer, variantIndex, query) {
  const { variantPlaceIndices, variantAliasFlags, placeKinds, placeImportances } = gazetteer.arrays;
  const placeIndex = variantPlaceIndices[variantIndex];
  const placeKind = placeKinds[placeIndex];
  const nameMatch = matchName(gazetteer, variantIndex, query.terms);
  const nameScore = scoreName(placeKind, variantAliasFlags[variantIndex], nameMatch, query);
  if (nameScore === -Infinity) return null;

  const addressMatch = matchAddress(gazetteer, placeIndex, nameMatch.remainingTerms, query);
  let score = placeImportances[placeIndex] + nameScore - (addressMatch?.penalty ?? 0);
  let ignoredTermCount = 0;
  let isInNamedArea = false;
  for (const term of nameMatch.remainingTerms) {
    if (term === addressMatch?.term) continue;
    const contextPenalty = getContextPenalty(gazetteer, placeIndex, term);
    const ignoredPenalty = getIgnoredTermPenalty(term, placeKind, query);
    score -= Math.min(contextPenalty, ignoredPenalty);
    if (score === -Infinity) return null;
    if (ignoredPenalty < contextPenalty && term.kind !== 'stopWord') ignoredTermCount += 1;
    isInNamedArea ||= term.role === 'area' && term.kind === 'word';
  }
  return { placeIndex, score, address: addressMatch?.address, ignoredTermCount, isInNamedArea };
}
