// A score is the place's importance (log10 of a population, or its equivalent), plus
// NAME_COVERAGE_SCORE × the weighted share of the name that the query covers, minus penalties.
export const NAME_COVERAGE_SCORE = 4;

/** The matched tokens of a variant are tracked in one 32-bit mask. */
export const MAX_VARIANT_TOKEN_COUNT = 32;

const PREFIX_COVERAGE = 0.65;
const ALIAS_PENALTY = 0.3;
const CONTEXT_PREFIX_PENALTY = 1.5;
const ADJACENT_AREA_PENALTY = 0.8;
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
};

/** Returns 1 if `term` matches the whole token, PREFIX_COVERAGE if it is a prefix, and else 0. */
function getTokenCoverage({ tokenIndices, prefixRange }, tokenIndex) {
  if (tokenIndices.includes(tokenIndex)) return 1;
  return tokenIndex >= prefixRange.start && tokenIndex < prefixRange.end ? PREFIX_COVERAGE : 0;
}

/** Returns the lowest penalty at which `term` matches the place's context, or Infinity. */
function getContextPenalty(arrays, placeIndex, term) {
  const { contextOffsets, contextValues, contextEnclosingCounts, placeContextIndices } = arrays;
  const contextIndex = placeContextIndices[placeIndex];
  const start = contextOffsets[contextIndex];
  let minPenalty = Infinity;
  for (let offset = start; offset < contextOffsets[contextIndex + 1]; offset++) {
    const coverage = getTokenCoverage(term, contextValues[offset]);
    if (coverage === 0) continue;
    const isEnclosing = offset - start < contextEnclosingCounts[contextIndex];
    const penalty =
      (coverage < 1 ? CONTEXT_PREFIX_PENALTY : 0) + (isEnclosing ? 0 : ADJACENT_AREA_PENALTY);
    minPenalty = Math.min(minPenalty, penalty);
  }
  return minPenalty;
}

/** Returns the penalty for ignoring a term, or Infinity if the term must match. */
function getIgnoredTermPenalty({ kind, text }, isStreet) {
  const penalties = IGNORED_TERM_PENALTIES;
  if (kind === 'stopWord') {
    return text.length === 2 ? penalties.twoLetterStopWord : penalties.stopWord;
  }
  if (kind === 'streetType' && isStreet) return penalties.streetType;
  if (kind === 'number' && isStreet) return penalties.houseNumber;
  if (kind === 'number' && text.length >= MIN_POSTAL_CODE_LENGTH) return penalties.postalCode;
  return Infinity;
}

/** A partial match counts less for an alias, so that "p" does not find Beijing by "Peking". */
function getNameScore(nameCoverage, isAlias) {
  if (!isAlias) return NAME_COVERAGE_SCORE * nameCoverage;
  return NAME_COVERAGE_SCORE * nameCoverage ** 2 - ALIAS_PENALTY;
}

/** Assigns each term to the unassigned name token that it covers best. */
function matchName({ variantOffsets, variantValues, tokenWeights }, variantIndex, terms) {
  const start = variantOffsets[variantIndex];
  const tokenCount = variantOffsets[variantIndex + 1] - start;
  const remainingTerms = [];
  let assignedMask = 0;
  let coveredWeight = 0;

  for (const term of terms) {
    let bestCoverage = 0;
    let bestPosition = 0;
    for (let position = 0; position < tokenCount; position++) {
      if (assignedMask & (1 << position)) continue;
      const coverage = getTokenCoverage(term, variantValues[start + position]);
      if (coverage <= bestCoverage) continue;
      bestCoverage = coverage;
      bestPosition = position;
    }
    if (bestCoverage === 0) {
      remainingTerms.push(term);
    } else {
      assignedMask |= 1 << bestPosition;
      coveredWeight += bestCoverage * tokenWeights[variantValues[start + bestPosition]];
    }
  }

  let totalWeight = 0;
  for (let position = 0; position < tokenCount; position++) {
    totalWeight += tokenWeights[variantValues[start + position]];
  }
  return { nameCoverage: coveredWeight / totalWeight, remainingTerms };
}

/**
 * Matches `terms` against one variant. A term that is not in the name must be in the place's
 * context, be a house number on it, or be of a kind that may be ignored.
 *
 * @param {import('./Gazetteer.js').Gazetteer} gazetteer
 * @param {object[]} terms Query terms with their `tokenIndices` and `prefixRange` in `gazetteer`.
 * @returns {{ score, placeIndex, address, ignoredTermCount } | null}
 */
export function scoreVariant(gazetteer, variantIndex, terms) {
  const { arrays } = gazetteer;
  const placeIndex = arrays.variantPlaceIndices[variantIndex];
  const { nameCoverage, remainingTerms } = matchName(arrays, variantIndex, terms);
  const nameScore = getNameScore(nameCoverage, arrays.variantAliasFlags[variantIndex]);
  let score = arrays.placeImportances[placeIndex] + nameScore;
  let address = null;
  let ignoredTermCount = 0;

  for (const term of remainingTerms) {
    if (term.kind === 'number' && !address) {
      const houseNumber = parseInt(term.text, 10);
      const nearestAddress = gazetteer.findNearestAddress(placeIndex, houseNumber);
      const difference = Math.abs((nearestAddress?.houseNumber ?? Infinity) - houseNumber);
      if (difference <= MAX_HOUSE_NUMBER_DIFFERENCE) {
        address = nearestAddress;
        score -= Math.log1p(difference) / Math.log1p(MAX_HOUSE_NUMBER_DIFFERENCE);
        continue;
      }
    }

    const contextPenalty = getContextPenalty(arrays, placeIndex, term);
    const ignoredPenalty = getIgnoredTermPenalty(term, arrays.placeStreetFlags[placeIndex]);
    score -= Math.min(contextPenalty, ignoredPenalty);
    if (score === -Infinity) return null;
    if (ignoredPenalty < contextPenalty && term.kind !== 'stopWord') ignoredTermCount += 1;
  }
  return { score, placeIndex, address, ignoredTermCount };
}
