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

async function addCorrections(store, term) {
  const corrections = await findIndexedTokens(store, listSingleEdits(term.text));
  // In "artigas 1234, salto", an uncovered Salto must not become a covered Santo.
  if (term.role === 'area' && corrections.includes(term.text)) return term;
  return { ...term, alternatives: [...term.alternatives, ...corrections] };
}

/**
 * Resolves to `query` with its longest terms also matching the indexed tokens that are one typo
 * away, after the first letter.
 * @param {import('./parseQuery.js').Query} query
 */
export async function addTypoAlternatives(store, query) {
  const terms = query.terms.map((term, index) =>
    index < MAX_CORRECTED_TERM_COUNT && CORRECTABLE_PATTERN.test(term.text)
      ? addCorrections(store, term)
      : term,
  );
  return { ...query, terms: await Promise.all(terms) };
}
