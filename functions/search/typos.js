const CORRECTABLE_PATTERN = /^[a-z]{5,16}$/;
const MAX_CORRECTED_TERM_COUNT = 2;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Returns `text` and every string one deletion, transposition, substitution or insertion away. */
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
  return [...edits];
}

/** Resolves to those of `tokens` that the world's cities or any tile contain. */
async function findIndexedTokens(store, tokens) {
  const filterTokens = (table, candidates) =>
    table.findIndices(candidates).map((index) => table.getString(index));
  const indexedTokens = filterTokens((await store.loadWorld()).tokens, tokens);
  for (const [shardIndex, keys] of (await store.loadTokenIndex()).groupByShard(tokens)) {
    indexedTokens.push(...filterTokens((await store.loadTokenShard(shardIndex)).keys, keys));
  }
  return [...new Set(indexedTokens)];
}

async function listCorrections(store, { text, role }) {
  const indexedTokens = await findIndexedTokens(store, listSingleEdits(text));
  // In "artigas 1234, salto", an uncovered Salto must not become a covered Santo.
  if (role === 'area' && indexedTokens.includes(text)) return [];
  return indexedTokens.filter((token) => token !== text);
}

/**
 * Resolves to the indexed tokens that are one typo, after the first letter, from each of the
 * longest terms of `query`.
 * @param {import('./parseQuery.js').Query} query
 * @returns {Promise<Map<string, string[]>>} By term text, without the terms that have none.
 */
export async function findCorrections(store, query) {
  const correctionsByText = new Map();
  for (const term of query.terms.slice(0, MAX_CORRECTED_TERM_COUNT)) {
    if (!CORRECTABLE_PATTERN.test(term.text)) continue;
    const corrections = await listCorrections(store, term);
    if (corrections.length > 0) correctionsByText.set(term.text, corrections);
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
