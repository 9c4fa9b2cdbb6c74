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

/** The name runs to the end of its segment, or to the first number that follows a word. */
function getRole(term, nameSegment) {
  const index = nameSegment.indexOf(term);
  if (index === -1) return isGeneric(term) ? 'generic' : 'area';
  // "Crescent Road" has only generic words.
  if (isGeneric(term)) return hasKind(nameSegment, 'word') ? 'generic' : 'name';

  const [, ...laterTerms] = nameSegment.filter((other) => !isGeneric(other));
  const houseNumberIndex = nameSegment.indexOf(laterTerms.find(({ kind }) => kind === 'number'));
  if (houseNumberIndex === -1 || index < houseNumberIndex) return 'name';
  return index === houseNumberIndex ? 'houseNumber' : 'area';
}

/** Returns the terms of `segments`, the first of which has the name, with `role` and `segmentIndex`. */
export function listTermsWithRoles(segments) {
  return segments.flatMap((terms, segmentIndex) =>
    terms.map((term) => ({ ...term, role: getRole(term, segments[0]), segmentIndex })),
  );
}
