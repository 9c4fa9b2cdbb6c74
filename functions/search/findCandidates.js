/** Adds the term's `prefixRange` and `tokenIndices` among the tokens of `gazetteer`. */
function resolveTerm({ tokens }, { text, kind, role, isPrefix, isRequired, alternatives }) {
  return {
    text,
    kind,
    role,
    isRequired,
    prefixRange: isPrefix ? tokens.findPrefixRange(text) : { start: 0, end: 0 },
    tokenIndices: tokens.findIndices(alternatives),
  };
}

const isAbsent = ({ prefixRange, tokenIndices }) =>
  prefixRange.start === prefixRange.end && tokenIndices.length === 0;

/**
 * Returns the `rowIndices` of `table` that contain any term, and `masks`, where bit `i` of
 * `masks[rowIndex]` is set if that row contains `terms[i]`.
 */
function findRows(table, postingTable, terms) {
  const masks = new Uint16Array(table.rowCount);
  const rowIndices = [];
  terms.forEach(({ prefixRange, tokenIndices }, termIndex) => {
    const ranges = [prefixRange, ...tokenIndices.map((start) => ({ start, end: start + 1 }))];
    for (const { start, end } of ranges) {
      const postings = postingTable.getValues(start, end);
      for (let offset = 0; offset < postings.length; offset++) {
        const rowIndex = postings[offset];
        if (masks[rowIndex] === 0) rowIndices.push(rowIndex);
        masks[rowIndex] |= 1 << termIndex;
      }
    }
  });
  return { rowIndices, masks };
}

/**
 * Returns the `variantIndices` that contain a term and, together with their place's context, every
 * required term. Also returns the `terms`, resolved against the tokens of `gazetteer`.
 * @param {import('./parseQuery.js').QueryTerm[]} queryTerms
 */
export function findCandidates(gazetteer, queryTerms) {
  const terms = queryTerms.map((term) => resolveTerm(gazetteer, term));
  if (terms.some((term) => term.isRequired && isAbsent(term))) return { terms, variantIndices: [] };

  const { placeContextIndices, variantPlaceIndices } = gazetteer.arrays;
  const variants = findRows(gazetteer.variants, gazetteer.variantPostings, terms);
  const contexts = findRows(gazetteer.contexts, gazetteer.contextPostings, terms);
  const requiredMask = terms.reduce(
    (mask, term, termIndex) => (term.isRequired ? mask | (1 << termIndex) : mask),
    0,
  );
  const variantIndices = variants.rowIndices.filter((variantIndex) => {
    const contextIndex = placeContextIndices[variantPlaceIndices[variantIndex]];
    return (
      ((variants.masks[variantIndex] | contexts.masks[contextIndex]) & requiredMask) ===
      requiredMask
    );
  });
  return { terms, variantIndices };
}
