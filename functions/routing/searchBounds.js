import CheapRuler from 'cheap-ruler';
import { MAX_SNAP_DISTANCE_M } from '../regions/StreetGraph.js';
import { MAX_DETOUR_RATIO } from './alternatives.js';
import { WIDE_PASS } from './loops.js';

/** A search settles the far end of its last edge, and an edge is at most 250 m long. */
const MARGIN_M = MAX_SNAP_DISTANCE_M + 250;
/** A gentle descent covers up to this multiple of a duration target's length on level ground. */
const MAX_DESCENT_SPEED_RATIO = 1.2;
// Within a town the shortest path is rarely longer than this multiple of the straight line, plus
// this length for the way to a bridge.
const USUAL_CIRCUITY = 1.5;
const USUAL_EXTRA_LENGTH_M = 1500;
/** More than a day's walk, and enough to go around a bay whose shores are 15 km apart. */
const MAX_DIRECT_LENGTH_M = 40_000;

const createBox = (point, radiusM) =>
  new CheapRuler(point[1], 'meters').bufferPoint(point, radiusM + MARGIN_M);

/**
 * @typedef {object} SearchBounds
 * @property {number[]} box `[west, south, east, north]`. It holds every way that the search can
 *   use, so the reply does not depend on which other tiles are loaded.
 * @property {number} [maxDirectLengthM] With a destination, the limit of the shortest path.
 */

/**
 * Lists the bounds within which to plan a request, until one has a route.
 * @param {import('./routeRequest.js').RouteRequest} request
 * @returns {SearchBounds[]}
 */
export function listSearchBounds({ lat, lon, loop, targetM, hasDurationTarget, destination }) {
  const start = [lon, lat];
  if (!destination) {
    const oneWayShare = hasDurationTarget ? MAX_DESCENT_SPEED_RATIO : 1;
    const radiusM = targetM * (loop ? WIDE_PASS.radiusShare : oneWayShare);
    return [{ box: createBox(start, radiusM) }];
  }

  const ruler = new CheapRuler(lat, 'meters');
  const line = [start, [destination.lon, destination.lat]];
  const distanceM = ruler.lineDistance(line);
  // Each attempt doubles the limit, so that a moderate detour loads few more tiles.
  const limitsM = [USUAL_CIRCUITY * distanceM + USUAL_EXTRA_LENGTH_M];
  while (limitsM.at(-1) < MAX_DIRECT_LENGTH_M) {
    limitsM.push(Math.min(2 * limitsM.at(-1), MAX_DIRECT_LENGTH_M));
  }
  return limitsM.map((maxDirectLengthM) => ({
    box: createBox(ruler.along(line, distanceM / 2), (MAX_DETOUR_RATIO * maxDirectLengthM) / 2),
    maxDirectLengthM,
  }));
}
