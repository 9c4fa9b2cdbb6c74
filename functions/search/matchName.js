import { GENERIC_TOKENS } from './vocabulary.js';

const PREFIX_COVERAGE = 0.65;
/** Any other token of a name weighs 1. */
const GENERIC_TOKEN_WEIGHT = 0.1;

const tokenWeightsByGazetteer = new WeakMap();

function getTokenWeights(gazetteer) {
  if (!tokenWeightsByGazetteer.has(gazetteer)) {
    const weights = new Float32Array(gazetteer.tokens.rowCount).fill(1);
    for (const index of gazetteer.tokens.findIndices(GENERIC_TOKENS)) {
      weights[index] = GENERIC_TOKEN_WEIGHT;
    }
    tokenWeightsByGazetteer.set(gazetteer, weights);
  }
  return tokenWeightsByGazetteer.get(gazetteer);
}

/** Returns 1 if `term` matches the whole token, PREFIX_COVERAGE if it is a prefix, and else 0. */
export function getTokenCoverage({ tokenIndices, prefixRange }, tokenIndex) {
  if (tokenIndices.includes(tokenIndex)) return 1;
  return tokenIndex >= prefixRange.start && tokenIndex < prefixRange.end ? PREFIX_COVERAGE : 0;
}

/**
 * Assigns each term to the unassigned token of the variant that it covers best. Returns the weighted
 * `nameCoverage` (0-1), whether terms with the roles 'name' and 'area' are among those assigned,
 * and the `remainingTerms`.
 */
export function matchName(gazetteer, variantIndex, terms) {
  const tokenWeights = getTokenWeights(gazetteer);
  const { offsets, values } = gazetteer.variants;
  const start = offsets[variantIndex];
  const tokenCount = offsets[variantIndex + 1] - start;
  const remainingTerms = [];
  let assignedMask = 0;
  let coveredWeight = 0;
  let hasNameTerm = false;
  let hasAreaTerm = false;

  for (const term of terms) {
    let bestCoverage = 0;
    let bestPosition = 0;
    for (let position = 0; position < tokenCount; position++) {
      if (assignedMask & (1 << position)) continue;
      const coverage = getTokenCoverage(term, values[start + position]);
      if (coverage <= bestCoverage) continue;
      bestCoverage = coverage;
      bestPosition = position;
    }
    if (bestCoverage === 0 || term.kind === 'areaCode') {
      remainingTerms.push(term);
    } else {
      assignedMask |= 1 << bestPosition;
      coveredWeight += bestCoverage * tokenWeights[values[start + bestPosition]];
      hasNameTerm ||= term.role === 'name';
      hasAreaTerm ||= term.role === 'area';
    }
  }

  let totalWeight = 0;
  for (let position = 0; position < tokenCount; position++) {
    totalWeight += tokenWeights[values[start + position]];
  }
  return { nameCoverage: coveredWeight / totalWeight, hasNameTerm, hasAreaTerm, remainingTerms };
}
