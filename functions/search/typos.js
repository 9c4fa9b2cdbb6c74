const CORRECTABLE_PATTERN = /^[a-z]{5,16}$/;
const MAX_CORRECTED_TERM_COUNT = 2;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Returns every string one deletion, transposition, substitution or insertion from `text`. */
function listSingleEdits(text) {
  const edits = new Set();
  for (let index = 1; index <= text.length; index++) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.add(head + letter + tail.slice(1));
      edits.add(head + letter + tail);
    }
  }
  edits.delete(text);
  return [...edits];
}

/** Resolves to the set of `tokens` that the world's cities or any tile contain. */
async function findIndexedTokens(store, tokens) {
  const filterTokens = (table, candidates) =>
    table.findIndices(candidates).map((index) => table.getString(index));
  const indexedTokens = filterTokens((await store.loadWorld()).tokens, tokens);
  for (const [shardIndex, keys] of (await store.loadTokenIndex()).groupByShard(tokens)) {
    indexedTokens.push(...filterTokens((await store.loadTokenShard(shardIndex)).keys, keys));
  }
  return new Set(indexedTokens);
}

/**
 * Resolves to the indexed tokens that are one typo, after the first letter, from the terms of
 * `query` that are likeliest to have one: those that no place contains, and then the longest.
 * @param {import('./parseQuery.js').Query} query
 * @returns {Promise<Map<string, string[]>>} By term text, without the terms that have none.
 */
export async function findCorrections(store, query) {
  const terms = query.terms.filter(({ text }) => CORRECTABLE_PATTERN.test(text));
  const knownWords = await findIndexedTokens(
    store,
    terms.map(({ text }) => text),
  );
  const words = terms
    // In "artigas 1234, salto", an uncovered Salto must not become a covered Santo.
    .filter(({ text, role }) => role !== 'area' || !knownWords.has(text))
    .map(({ text }) => text)
    .sort(
      (left, right) => knownWords.has(left) - knownWords.has(right) || right.length - left.length,
    );

  const correctionsByText = new Map();
  for (const word of words.slice(0, MAX_CORRECTED_TERM_COUNT)) {
    const corrections = await findIndexedTokens(store, listSingleEdits(word));
    if (corrections.size > 0) correctionsByText.set(word, [...corrections]);
  }
  return correctionsByText;
}

/** Returns `query` with each term also matching its corrections. */
export function addCorrections(query, correctionsByText) {
  const terms = query.terms.map((term) => ({
    ...term,
    alternatives: [...term.alternatives, ...(correctionsByText.get(term.text) ?? [])],
  }));
  return { ...query, terms };
}
