// A score is the variant's importance (log10 of a population, or its equivalent), plus
// NAME_COVERAGE_SCORE × the weighted share of the name that the query covers, minus penalties.
export const NAME_COVERAGE_SCORE = 4;

/** The matched tokens of a variant are tracked in one 32-bit mask. */
export const MAX_VARIANT_TOKEN_COUNT = 32;

const PREFIX_COVERAGE = 0.65;
const CONTEXT_PREFIX_PENALTY = 1.5;
const MAX_HOUSE_NUMBER_DIFFERENCE = 100;
const MIN_POSTAL_CODE_LENGTH = 4;
const POSTAL_CODE_PENALTY = 4;

/** The penalty, by term kind, for a term that matches nothing. Other kinds must match. */
const IGNORED_TERM_PENALTIES = { stopWord: 1.5 };
const IGNORED_STREET_TERM_PENALTIES = { ...IGNORED_TERM_PENALTIES, streetType: 1, number: 2 };

/** Returns 1 if `term` matches the whole token, PREFIX_COVERAGE if it is a prefix, and else 0. */
function getTokenCoverage({ tokenIndices, prefixRange }, tokenIndex) {
  if (tokenIndices.includes(tokenIndex)) return 1;
  return tokenIndex >= prefixRange.start && tokenIndex < prefixRange.end ? PREFIX_COVERAGE : 0;
}

function getContextCoverage(arrays, placeIndex, term) {
  const { contextOffsets, contextValues, placeContextIndices } = arrays;
  const contextIndex = placeContextIndices[placeIndex];
  const end = contextOffsets[contextIndex + 1];
  let coverage = 0;
  for (let offset = contextOffsets[contextIndex]; offset < end; offset++) {
    coverage = Math.max(coverage, getTokenCoverage(term, contextValues[offset]));
  }
  return coverage;
}

function getIgnoredTermPenalty({ kind, text }, isStreet) {
  if (isStreet) return IGNORED_STREET_TERM_PENALTIES[kind];
  const isPostalCode = kind === 'number' && text.length >= MIN_POSTAL_CODE_LENGTH;
  return isPostalCode ? POSTAL_CODE_PENALTY : IGNORED_TERM_PENALTIES[kind];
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
  let score = arrays.variantImportances[variantIndex] + NAME_COVERAGE_SCORE * nameCoverage;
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

    const contextCoverage = getContextCoverage(arrays, placeIndex, term);
    if (contextCoverage > 0) {
      if (contextCoverage < 1) score -= CONTEXT_PREFIX_PENALTY;
      continue;
    }

    const penalty = getIgnoredTermPenalty(term, arrays.placeStreetFlags[placeIndex]);
    if (penalty === undefined) return null;
    score -= penalty;
    ignoredTermCount += 1;
  }
  return { score, placeIndex, address, ignoredTermCount };
}
