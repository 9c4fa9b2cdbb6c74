import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import { getAqiCategory, MIN_SIGNIFICANT_AQI_DIFFERENCE } from './aqi';
import { findLabelSides } from './routeLabels';
import { averageSegmentAqi } from './segments';
import {
  collapseReturn,
  listStreetNames,
  listStreetRanges,
  mergeStreetRanges,
} from './streetRanges';
import { isMainRoadLevel, PROFILE_INTERVAL_M } from './traffic';
import { toPosition } from '../utils/geo';
import { getPointAtOffset, measurePolyline, slicePath } from '../utils/polyline';

// Neighbouring segments within this many points of an extreme belong to its range.
const RANGE_AQI_TOLERANCE = 1;
// A main-road range no longer than this is a crossing, or a brief pass, and not a walk along it.
const MAX_CROSSING_M = 100;

function listMainRoadRanges({ trafficLevels = [], durationS }, { streetRanges, path }) {
  const ranges = [];
  trafficLevels.forEach((level, index) => {
    if (!isMainRoadLevel(level)) return;
    const startM = index * PROFILE_INTERVAL_M;
    const endM = Math.min(startM + PROFILE_INTERVAL_M, path.lengthM);
    if (ranges.at(-1)?.endM === startM) ranges.at(-1).endM = endM;
    else if (endM > startM) ranges.push({ startM, endM });
  });
  return ranges.map(({ startM, endM }) => ({
    startM,
    endM,
    durationS: (durationS * (endM - startM)) / path.lengthM,
    isCrossing: endM - startM <= MAX_CROSSING_M,
    streetNames: listStreetNames(streetRanges, { startM, endM }),
    polyline: slicePath(path, startM, endM),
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
    streetName: listStreetNames(streetRanges, { startM, endM })[0] ?? null,
    midpoint: toPosition(getPointAtOffset(path, (startM + endM) / 2)),
  };
}

function findExtremeRanges(context) {
  const highestSegment = maxBy(context.segments, 'estAqi');
  const lowestSegment = minBy(context.segments, 'estAqi');
  if (!highestSegment) return null;
  if (highestSegment.estAqi - lowestSegment.estAqi < MIN_SIGNIFICANT_AQI_DIFFERENCE) return null;
  const highest = expandToSegmentRange(highestSegment, context);
  const lowest = expandToSegmentRange(lowestSegment, context);
  const sides = findLabelSides(context.path, [highest.midpoint, lowest.midpoint]);
  return {
    highest: { ...highest, labelSide: sides[0] },
    lowest: { ...lowest, labelSide: sides[1] },
  };
}

/**
 * Divides a route by street, by main road, by AQI category and by its extremes. `segments` is the
 * result of `getSegmentEstimates`. `extremeRanges` is `{ highest, lowest }`, or null when the
 * segments with a value differ by less than 3. Every range has offsets `startM` and `endM`.
 */
export function analyzeRoute(route, segments) {
  const path = measurePolyline(route.polyline);
  const streetRanges = listStreetRanges(route, path);
  return {
    path,
    segments,
    streetRanges: collapseReturn(mergeStreetRanges(streetRanges), path),
    mainRoadRanges: listMainRoadRanges(route, { streetRanges, path }),
    categoryRanges: listCategoryRanges(segments, path),
    extremeRanges: findExtremeRanges({ segments, streetRanges, path }),
  };
}
