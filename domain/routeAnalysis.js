import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import { getAqiCategory, MIN_SIGNIFICANT_AQI_DIFFERENCE } from './aqi';
import { averageSegmentAqi } from './segments';
import { toPosition } from '../utils/geo';
import { getPointAtOffset, measurePolyline, slicePath } from '../utils/polyline';

// Neighbouring segments within this many points of an extreme belong to its range.
const RANGE_AQI_TOLERANCE = 1;
// A turn cue this close to the start of a street is the turn into that street.
const MAX_CUE_GAP_M = 25;
// A street names a range only if it covers this much of it, or half of a shorter range.
const MIN_STREET_OVERLAP_M = 50;

function findTurnDirection(turnCues, pointIndex, { offsetsM }) {
  const getGapM = (cue) => Math.abs(offsetsM[cue.pointIndex] - offsetsM[pointIndex]);
  const nearestCue = minBy(turnCues, getGapM);
  const isAtStreetStart = pointIndex > 0 && nearestCue && getGapM(nearestCue) <= MAX_CUE_GAP_M;
  return isAtStreetStart ? nearestCue.turnDirection : null;
}

function listStreetRanges({ streets, turnCues }, path) {
  return streets.map(({ name, wayType, pointIndex }, index) => ({
    name,
    wayType,
    turnDirection: findTurnDirection(turnCues, pointIndex, path),
    startM: path.offsetsM[pointIndex],
    endM: index + 1 < streets.length ? path.offsetsM[streets[index + 1].pointIndex] : path.lengthM,
  }));
}

/** Splits a street's range at each turn inside it, where the route turns but the name stays. */
function splitAtTurns(streetRange, turnCues, { offsetsM }) {
  const turns = turnCues
    .map(({ pointIndex, turnDirection }) => ({ startM: offsetsM[pointIndex], turnDirection }))
    .filter(
      ({ startM }) =>
        startM > streetRange.startM + MAX_CUE_GAP_M && startM < streetRange.endM - MAX_CUE_GAP_M,
    );
  return [streetRange, ...turns].map((part, index) => ({
    ...streetRange,
    ...part,
    endM: turns[index]?.startM ?? streetRange.endM,
  }));
}

function listCategoryRanges(segments, path) {
  const ranges = [];
  for (const { startM, endM, estAqi } of segments) {
    const category = getAqiCategory(estAqi);
    if (ranges.at(-1)?.category === category) ranges.at(-1).endM = endM;
    else ranges.push({ category, startM, endM });
  }
  return ranges.map((range) => ({ ...range, polyline: slicePath(path, range.startM, range.endM) }));
}

function findDominantStreetName(streetRanges, startM, endM) {
  const getOverlapM = (street) => Math.min(endM, street.endM) - Math.max(startM, street.startM);
  const minOverlapM = Math.min(MIN_STREET_OVERLAP_M, (endM - startM) / 2);
  const namedStreets = streetRanges.filter(
    (street) => street.name && getOverlapM(street) >= minOverlapM,
  );
  return maxBy(namedStreets, getOverlapM)?.name ?? null;
}

function expandToSegmentRange(extremeSegment, { segments, streetRanges, path }) {
  const isSimilar = (segment) =>
    Number.isFinite(segment?.estAqi) &&
    Math.abs(segment.estAqi - extremeSegment.estAqi) <= RANGE_AQI_TOLERANCE;
  let firstIndex = segments.indexOf(extremeSegment);
  let lastIndex = firstIndex;
  while (isSimilar(segments[firstIndex - 1])) firstIndex -= 1;
  while (isSimilar(segments[lastIndex + 1])) lastIndex += 1;

  const { startM } = segments[firstIndex];
  const { endM } = segments[lastIndex];
  return {
    startM,
    endM,
    estAqi: averageSegmentAqi(segments.slice(firstIndex, lastIndex + 1)).estAqi,
    streetName: findDominantStreetName(streetRanges, startM, endM),
    midpoint: toPosition(getPointAtOffset(path, (startM + endM) / 2)),
  };
}

function findExtremeRanges(context) {
  const highestSegment = maxBy(context.segments, 'estAqi');
  const lowestSegment = minBy(context.segments, 'estAqi');
  if (!highestSegment) return null;
  if (highestSegment.estAqi - lowestSegment.estAqi < MIN_SIGNIFICANT_AQI_DIFFERENCE) return null;
  return {
    highest: expandToSegmentRange(highestSegment, context),
    lowest: expandToSegmentRange(lowestSegment, context),
  };
}

/**
 * Divides a route by street, by AQI category and by its extremes. `segments` is the result of
 * `getSegmentEstimates`. `extremeRanges` is `{ highest, lowest }`, or null when the segments with
 * a value differ by less than 3 points. Every range has offsets `startM` and `endM`.
 */
export function analyzeRoute(route, segments) {
  const path = measurePolyline(route.polyline);
  const streetRanges = listStreetRanges(route, path);
  return {
    path,
    segments,
    streetRanges: streetRanges.flatMap((range) => splitAtTurns(range, route.turnCues, path)),
    categoryRanges: listCategoryRanges(segments, path),
    extremeRanges: findExtremeRanges({ segments, streetRanges, path }),
  };
}
