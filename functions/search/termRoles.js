// A segment is the terms between two commas. The order of segments and numbers tells the name of a
// place from its area: "artigas 1234, salto" is the street Artigas in the town of Salto.

const MAX_HOUSE_NUMBER_LENGTH = 4;
/** A longer number at the start of a segment is a postal code, as in "9494 Schaan". */
const MAX_LEADING_NUMBER_LENGTH = 3;

export const hasKind = (terms, ...kinds) => terms.some(({ kind }) => kinds.includes(kind));

const isGeneric = ({ kind }) => kind === 'streetType' || kind === 'stopWord';

const isHouseNumber = ({ kind, text }, index) =>
  kind === 'number' &&
  text.length <= (index === 0 ? MAX_LEADING_NUMBER_LENGTH : MAX_HOUSE_NUMBER_LENGTH);

/** Returns the segment that looks most like a street address, or else the first. */
export function findNameSegment(segments) {
  const [firstSegment = []] = segments;
  const numberedSegments = segments.filter((terms) => terms.some(isHouseNumber));
  if (numberedSegments[0] === firstSegment) return firstSegment;
  const candidates = [...numberedSegments, firstSegment];
  return candidates.find((terms) => hasKind(terms, 'streetType')) ?? candidates[0];
}

/**
 * Sets `role` and `isInNameSegment` of `terms`, which are in typed order. The name runs to the end
 * of its segment, or to the first number that follows a word.
 */
export function addRoles(terms, nameSegment) {
  const specificTerms = nameSegment.filter((term) => !isGeneric(term));
  const numberTerm = specificTerms.slice(1).find(({ kind }) => kind === 'number');
  const nameEndIndex = numberTerm ? terms.indexOf(numberTerm) : Infinity;

  function getRole(term, index) {
    if (!nameSegment.includes(term)) return isGeneric(term) ? 'generic' : 'area';
    // "Crescent Road" has only generic words.
    if (isGeneric(term)) return hasKind(nameSegment, 'word') ? 'generic' : 'name';
    if (term === numberTerm) return 'houseNumber';
    return index < nameEndIndex ? 'name' : 'area';
  }
  return terms.map((term, index) => ({
    ...term,
    role: getRole(term, index),
    isInNameSegment: nameSegment.includes(term),
  }));
}
