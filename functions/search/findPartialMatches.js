import { isSettlementKind, PLACE_KINDS } from '../regions/gazetteer/Gazetteer.js';
import { getDistanceM } from '../regions/gazetteer/placeGeometry.js';
import { findPlaces } from './findPlaces.js';
import { createQuery, isAddress, isSelectiveWord } from './parseQuery.js';
import { hasKind } from './termRoles.js';

/** About 5,000 people. Almost any word is the name of a smaller town somewhere. */
const MIN_TOWN_IMPORTANCE = 3.7;
/** "new york" covers this much of New York City. */
const MIN_TOWN_NAME_COVERAGE = 0.9;
/** "canterbury, kent" means Canterbury, but "central park, new york" no village Central Park. */
const MAX_IMPORTANCE_DIFFERENCE = 2;
/** "co" of "Co. Dublin" does not start Coolock. */
const MIN_AREA_PREFIX_LENGTH = 4;
/** People also name the suburb or the town next to the right one. */
const AREA_RADIUS_M = 5000;

const isNamedTown = ({ kind, nameCoverage }) =>
  kind === PLACE_KINDS.town && nameCoverage >= MIN_TOWN_NAME_COVERAGE;

function createAreaQuery(terms) {
  const query = createQuery(terms);
  for (const term of query.terms) term.isPrefix &&= term.text.length >= MIN_AREA_PREFIX_LENGTH;
  return query;
}

/** After a comma, the area is a settlement or else any place. Without one, it is a town. */
function selectAreas(places, { isAfterComma, hasNumber }) {
  if (!isAfterComma) {
    return places.filter((place) => isNamedTown(place) && place.importance >= MIN_TOWN_IMPORTANCE);
  }
  const settlements = places.filter(({ kind }) => isSettlementKind(kind));
  return settlements.length > 0 || hasNumber ? settlements : places;
}

/** Resolves to the `areas` that the longest suffix of `words` names, and that suffix. */
async function findAreas(store, { words, hasNumber }, biasPosition) {
  for (let start = 1; start < words.length; start++) {
    const areaTerms = words.slice(start);
    const isAfterComma = words[start].segmentIndex > words[start - 1].segmentIndex;
    if (!isAfterComma && !areaTerms.some(isSelectiveWord)) continue;
    const places = await findPlaces(store, createAreaQuery(areaTerms), biasPosition);
    const areas = selectAreas(places, { isAfterComma, hasNumber });
    if (areas.length > 0) return { areas, areaTerms };
  }
  return { areas: [], areaTerms: [] };
}

/**
 * Resolves to the matches of a part of `query`, for a query that has none as a whole: of its words
 * without its numbers, or else of its name near its area, followed by that area. Terms between the
 * two, such as a building, are ignored, and an address in an uncovered town finds only the town.
 * @param {import('./parseQuery.js').Query} query
 */
export async function findPartialMatches(store, { terms, isNameTermRequired }, biasPosition) {
  const words = terms.filter(({ kind }) => kind !== 'number' && kind !== 'postalCode');
  const hasNumber = words.length < terms.length;
  // A street has already been tried without its number.
  if (hasNumber && !hasKind(terms, 'streetType')) {
    const places = await findPlaces(store, createQuery(words, isNameTermRequired), biasPosition);
    if (places.length > 0) return places;
  }

  const { areas, areaTerms } = await findAreas(store, { words, hasNumber }, biasPosition);
  const [area] = areas;
  const nameTerms = terms.filter(
    (term) => term.segmentIndex === 0 && term.role !== 'area' && !areaTerms.includes(term),
  );
  if (nameTerms.length === terms.length) return [];
  const places = await findPlaces(store, createQuery(nameTerms), area ?? biasPosition);
  if (!area) return places;

  const isInArea = (place) =>
    getDistanceM(place, area) <= AREA_RADIUS_M || place.description.split(', ').includes(area.name);
  const isLikelyTown = (place) =>
    !isAddress(nameTerms) &&
    isNamedTown(place) &&
    area.importance - place.importance < MAX_IMPORTANCE_DIFFERENCE;
  return [...places.filter((place) => isInArea(place) || isLikelyTown(place)), ...areas];
}
