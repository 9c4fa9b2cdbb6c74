import { MAX_PREFIX_KEY_LENGTH } from '../../functions/regions/gazetteer/tokenIndex.js';

// A posting's scores estimate, in tenths, the score that a search would give the tile's best match.
const SCORE_SCALE = 10;
const WHOLE_NAME_SCORE = 4;
const PREFIX_PENALTY = 1.4;
/** By context tier. */
const CONTEXT_SCORES = [9, 8, 6];

/** Returns the highest `getScore(rowIndex, offset)` of each token of a table, by token index. */
function findMaxScores({ offsets, values, rowCount }, tokenCount, getScore) {
  const maxScores = new Float32Array(tokenCount);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    for (let offset = offsets[rowIndex]; offset < offsets[rowIndex + 1]; offset++) {
      maxScores[values[offset]] = Math.max(maxScores[values[offset]], getScore(rowIndex, offset));
    }
  }
  return maxScores;
}

/** Returns `{ nameScore, contextScore }` by key of the token index. */
function scoreKeys({ tokens, variants, contexts, arrays }) {
  const nameScores = findMaxScores(variants, tokens.rowCount, (variantIndex) => {
    const importance = arrays.placeImportances[arrays.variantPlaceIndices[variantIndex]];
    const tokenCount = variants.offsets[variantIndex + 1] - variants.offsets[variantIndex];
    return importance + WHOLE_NAME_SCORE / tokenCount;
  });
  const contextScores = findMaxScores(
    contexts,
    tokens.rowCount,
    (contextIndex, offset) => CONTEXT_SCORES[arrays.contextTiers[offset]],
  );

  const scoresByKey = new Map();
  function addKey(key, tokenIndex, penalty) {
    const scores = scoresByKey.get(key) ?? { nameScore: 0, contextScore: 0 };
    scores.nameScore = Math.max(scores.nameScore, nameScores[tokenIndex] - penalty);
    scores.contextScore = Math.max(scores.contextScore, contextScores[tokenIndex] - penalty);
    scoresByKey.set(key, scores);
  }
  for (let tokenIndex = 0; tokenIndex < tokens.rowCount; tokenIndex++) {
    const token = tokens.getString(tokenIndex);
    addKey(token, tokenIndex, 0);
    for (let length = 1; length <= MAX_PREFIX_KEY_LENGTH; length++) {
      addKey(token.slice(0, length), tokenIndex, PREFIX_PENALTY);
    }
  }
  return scoresByKey;
}

/**
 * Appends one tile to the postings of each key that its gazetteer contains.
 * @param {Map<string, import('../../functions/regions/gazetteer/tokenIndex.js').Postings>} postingsByKey
 */
export function addTilePostings(postingsByKey, tileIndex, gazetteer) {
  for (const [key, { nameScore, contextScore }] of scoreKeys(gazetteer)) {
    if (!postingsByKey.has(key)) {
      postingsByKey.set(key, { tileIndices: [], nameScores: [], contextScores: [] });
    }
    const postings = postingsByKey.get(key);
    postings.tileIndices.push(tileIndex);
    postings.nameScores.push(Math.ceil(nameScore * SCORE_SCALE));
    postings.contextScores.push(Math.ceil(contextScore * SCORE_SCALE));
  }
}
