import { isLocalKind, PLACE_KINDS } from '../regions/gazetteer/Gazetteer.js';
import { getDistanceM } from '../regions/gazetteer/placeGeometry.js';

// A place's reach is the distance from the bias position up to which it loses little. People look
// for a street in their own town, and for a large city from anywhere.
export const LOCAL_REACH_M = 1000;
const POSTAL_CODE_REACH_M = 100_000;
const DISTRICT_REACH_M = 2000;
const PENALTY_PER_TENFOLD_DISTANCE = 1.5;

/** Less than NAME_COVERAGE_SCORE, so that a whole name still ranks before a part of one. */
const MAX_NEARBY_BONUS = 3;
const NEARBY_RADIUS_M = 15_000;

/** An area that the query names outweighs the bias position. */
const NAMED_AREA_BIAS_WEIGHT = 0.4;

export const getDistancePenalty = (distanceM, reachM) =>
  PENALTY_PER_TENFOLD_DISTANCE * Math.log10(1 + distanceM / reachM);

function getReachM(kind, importance) {
  if (isLocalKind(kind)) return LOCAL_REACH_M;
  if (kind === PLACE_KINDS.postalCode) return POSTAL_CODE_REACH_M;
  if (kind === PLACE_KINDS.district) return DISTRICT_REACH_M;
  // 17 km for 100,000 people, and 95 km for a million.
  return 3 * 10 ** (0.75 * importance);
}

/** Returns what a place's score loses for its distance from `biasPosition`, which may be null. */
export function getBiasPenalty(gazetteer, placeIndex, { hasArea }, biasPosition) {
  if (!biasPosition) return 0;
  const { placeKinds, placeImportances } = gazetteer.arrays;
  const distanceM = getDistanceM(biasPosition, gazetteer.getPosition(placeIndex));
  const reachM = getReachM(placeKinds[placeIndex], placeImportances[placeIndex]);
  return (hasArea ? NAMED_AREA_BIAS_WEIGHT : 1) * getDistancePenalty(distanceM, reachM);
}

/**
 * One word, such as "rambla" or "hospital", often means the nearest place of that type. Returns what
 * a street or a landmark near `biasPosition` regains for the part of its name that was not typed.
 */
export function getNearbyBonus(gazetteer, { placeIndex, nameCoverage }, biasPosition) {
  if (!biasPosition || !isLocalKind(gazetteer.arrays.placeKinds[placeIndex])) return 0;
  const distanceM = getDistanceM(biasPosition, gazetteer.getPosition(placeIndex));
  return MAX_NEARBY_BONUS * (1 - nameCoverage) * Math.max(1 - distanceM / NEARBY_RADIUS_M, 0);
}
