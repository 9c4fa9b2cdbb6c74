// A street range is a part of a route on one street: `{ name, wayType, turnDirection, startM, endM }`.
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { isRetraced } from '../utils/polyline';

// A turn cue this close to the start of a street is the turn into that street.
const MAX_CUE_GAP_M = 25;
// A street that resumes within this distance, after a crossing or a square, counts as one range.
const MAX_INTERRUPTION_M = 120;
// A street names a part of the route only if it covers this much of it, or half of a shorter part.
const MIN_STREET_OVERLAP_M = 50;

function findTurnDirection(turnCues, pointIndex, { offsetsM }) {
  const getGapM = (cue) => Math.abs(offsetsM[cue.pointIndex] - offsetsM[pointIndex]);
  const nearestCue = minBy(turnCues, getGapM);
  const isAtStreetStart = pointIndex > 0 && nearestCue && getGapM(nearestCue) <= MAX_CUE_GAP_M;
  return isAtStreetStart ? nearestCue.turnDirection : null;
}

/** Returns a route's `streets`, with an entry added wherever it turns around on a street. */
function listStreetStarts({ streets, turnCues }) {
  const reversals = turnCues
    .filter(({ turnDirection }) => turnDirection === 'uTurn')
    .filter(({ pointIndex }) => !streets.some((street) => street.pointIndex === pointIndex))
    .map(({ pointIndex }) => ({
      ...streets.findLast((street) => street.pointIndex < pointIndex),
      pointIndex,
    }));
  return sortBy([...streets, ...reversals], 'pointIndex');
}

/** Lists a route's street ranges in order. `path` is its `measurePolyline` result. */
export function listStreetRanges(route, path) {
  return listStreetStarts(route).map(({ name, wayType, pointIndex }, index, starts) => ({
    name,
    wayType,
    turnDirection: findTurnDirection(route.turnCues, pointIndex, path),
    startM: path.offsetsM[pointIndex],
    endM: index + 1 < starts.length ? path.offsetsM[starts[index + 1].pointIndex] : path.lengthM,
  }));
}

/** Returns the index of the earlier range that `range` continues, or -1. */
function findContinuedIndex(earlierRanges, range) {
  const index = earlierRanges.findLastIndex(
    ({ name, wayType }) => name === range.name && (name !== null || wayType === range.wayType),
  );
  if (index === -1 || range.startM - earlierRanges[index].endM > MAX_INTERRUPTION_M) return -1;
  const mustStayListed = [...earlierRanges.slice(index + 1), range].some(
    ({ turnDirection, wayType }) => turnDirection === 'uTurn' || wayType === 'steps',
  );
  return mustStayListed ? -1 : index;
}

/** Joins the ranges of a street that repeats at once or after a short interruption. */
export function mergeStreetRanges(streetRanges) {
  let mergedRanges = [];
  for (const range of streetRanges) {
    const index = findContinuedIndex(mergedRanges, range);
    mergedRanges =
      index === -1
        ? [...mergedRanges, range]
        : [...mergedRanges.slice(0, index), { ...mergedRanges[index], endM: range.endM }];
  }
  return mergedRanges;
}

/** Replaces the second half of a route that retraces its first with one range of type 'return'. */
export function collapseReturn(streetRanges, { polyline, offsetsM, lengthM }) {
  if (!isRetraced(polyline)) return streetRanges;
  const turnM = offsetsM[Math.floor(polyline.length / 2)];
  return [
    ...streetRanges
      .filter(({ startM }) => startM < turnM)
      .map((range) => ({ ...range, endM: Math.min(range.endM, turnM) })),
    { name: null, wayType: 'return', turnDirection: 'uTurn', startM: turnM, endM: lengthM },
  ];
}

/** Returns the names of the streets between two offsets, the longest overlap first. */
export function listStreetNames(streetRanges, { startM, endM }) {
  const getOverlapM = (street) => Math.min(endM, street.endM) - Math.max(startM, street.startM);
  const minOverlapM = Math.min(MIN_STREET_OVERLAP_M, (endM - startM) / 2);
  const namedStreets = streetRanges.filter(
    (street) => street.name && getOverlapM(street) >= minOverlapM,
  );
  return uniq(sortBy(namedStreets, (street) => -getOverlapM(street)).map(({ name }) => name));
}
