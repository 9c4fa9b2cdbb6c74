/** Adds the term's `prefixRange` and `tokenIndices` among the tokens of `gazetteer`. */
const resolveTerm = ({ tokens }, term) => ({
  prefixRange: term.isPrefix ? tokens.findPrefixRange(term.text) : { start: 0, end: 0 },
  tokenIndices: tokens.findIndices(term.alternatives),
  ...term,
});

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

/** Returns the variants that contain a term and, with their place's context, every required term. */
function findVariantIndices(gazetteer, terms) {
  if (terms.some((term) => term.isRequired && isAbsent(term))) return [];
  const variants = findRows(gazetteer.variants, gazetteer.variantPostings, terms);
  if (terms.length === 1) return variants.rowIndices;

  const { placeContextIndices, variantPlaceIndices } = gazetteer.arrays;
  const contexts = findRows(gazetteer.contexts, gazetteer.contextPostings, terms);
  const requiredMask = terms.reduce(
    (mask, term, termIndex) => (term.isRequired ? mask | (1 << termIndex) : mask),
    0,
  );
  return variants.rowIndices.filter((variantIndex) => {
    const contextIndex = placeContextIndices[variantPlaceIndices[variantIndex]];
    const mask = variants.masks[variantIndex] | contexts.masks[contextIndex];
    return (mask & requiredMask) === requiredMask;
  });
}

/**
 * Returns the `variantIndices` of `gazetteer` that can match `query`, and the `resolvedQuery` with
 * which `scoreVariant` scores them.
 * @param {import('./parseQuery.js').Query} query
 */
export function findCandidates(gazetteer, query) {
  const terms = query.terms.map((term) => resolveTerm(gazetteer, term));
  const resolvedQuery = {
    ...query,
    // A short prefix must not take the token that a longer term needs.
    terms: terms.toSorted((left, right) => right.text.length - left.text.length),
    numberTerms: terms.filter(({ kind, segmentIndex }) => kind === 'number' && segmentIndex === 0),
  };
  return { resolvedQuery, variantIndices: findVariantIndices(gazetteer, terms) };
}
