// Decides whether an object that only an older extract has was deleted since, or merely lies outside
// the newer extract. Headers cannot tell: their boxes are optional, and larger than the data.
import { least } from 'd3-array';
import { isWalkableWay } from '../footAccess.mjs';
import { createProjection, getBoundingBox, getDistanceM, sampleLine } from '../planarGeometry.mjs';
import { createBoxSearch, SegmentIndex } from '../spatialIndex.mjs';
import { findComponents } from '../topology.mjs';
import { getPointBox, isSegment, listLineRanges, listLines } from './points.mjs';

/** An extract's boundary is taken to be convex over this distance. */
const ENCLOSURE_RADIUS_M = 500;
/** Older ways that get no further than this from the newer ones add no coverage. */
const FRINGE_WIDTH_M = 300;
/** Two surveys of one street agree to within this distance. */
const MAX_SURVEY_ERROR_M = 12;
const DUPLICATE_SAMPLE_COUNT = 4;
/** An older way that is cut off is attached to a newer node within this distance. */
const MAX_JOIN_DISTANCE_M = 40;

const NO_FEATURES = { ways: [], nodes: [], areas: [], places: [] };

const projectLines = (ways, projectPoint) =>
  ways.flatMap(({ points, tags }) =>
    listLines(points).map((line) => ({ vertices: line.map(projectPoint), tags })),
  );

/**
 * Returns whether an extract certainly covers a vertex. Ways may run far beyond the boundary, but
 * each has a node inside it, so a vertex with a whole way in each of its four quadrants is inside.
 */
function createEnclosureTest(lines) {
  const findBoxes = createBoxSearch(
    lines.map(({ vertices }) => getBoundingBox(vertices)),
    (box) => box,
  );
  const getSide = (min, max, value) => Number(min > value) - Number(max < value);
  return (vertex) => {
    const quadrants = new Set();
    for (const [minX, minY, maxX, maxY] of findBoxes(
      getBoundingBox([vertex], ENCLOSURE_RADIUS_M),
    )) {
      const sideX = getSide(minX, maxX, vertex.x);
      const sideY = getSide(minY, maxY, vertex.y);
      if (sideX && sideY) quadrants.add(2 * sideX + sideY);
    }
    return quadrants.size === 4;
  };
}

/** Removes the segments that are superseded, and attaches what they connected to the newer ways. */
function cutWays(ways, isSuperseded, findJoinPoint) {
  const cutPositions = new Set();
  function isRetained(from, to) {
    if (!isSegment(from, to)) return false;
    if (!isSuperseded(from, to)) return true;
    cutPositions.add(from.join()).add(to.join());
    return false;
  }
  const parts = ways.flatMap((way) =>
    listLineRanges(way.points, isRetained).map((range) => ({ way, range })),
  );
  const attachPoint = (point) => (cutPositions.has(point.join()) && findJoinPoint(point)) || point;
  return parts.map(({ way, range }) => ({
    ...way,
    nodeIds: way.nodeIds.slice(...range),
    points: way.points.slice(...range).map(attachPoint),
  }));
}

/**
 * @param {import('./mergeExtracts.mjs').TileFeatures} features Those with no newer copy.
 * @param {object} options
 * @param {object[]} options.newerWays The ways of every extract that takes precedence.
 * @param {object[][]} options.laterWayLists The ways of each of those that has a later date.
 * @param {boolean} options.hasCommonWays False if no way has a newer copy, as in an extract that
 *   was rebuilt from vector tiles. Its streets are then matched by distance.
 */
export function removeSupersededFeatures(features, { newerWays, laterWayLists, hasCommonWays }) {
  if (newerWays.length === 0 || (hasCommonWays && laterWayLists.length === 0)) return features;

  const projection = createProjection(getPointBox(newerWays[0].points.filter(Boolean)));
  const projectPoint = (point) => projection.createVertex(point[0], point[1]);
  const newerIndex = new SegmentIndex(projectLines(newerWays, projectPoint));
  const enclosureTests = laterWayLists.map((ways) =>
    createEnclosureTest(projectLines(ways, projectPoint)),
  );
  const isEnclosed = (point) => enclosureTests.some((test) => test(projectPoint(point)));
  function isDuplicate(from, to) {
    const { xs, ys } = sampleLine([from, to].map(projectPoint), DUPLICATE_SAMPLE_COUNT);
    return xs.every((x, index) => newerIndex.hasSegmentWithin(x, ys[index], MAX_SURVEY_ERROR_M));
  }
  const isSuperseded = (from, to) =>
    (!hasCommonWays && isDuplicate(from, to)) || isEnclosed(from) || isEnclosed(to);
  function findJoinPoint(point) {
    const vertex = projectPoint(point);
    const candidates = newerIndex
      .findLines(getBoundingBox([vertex], MAX_JOIN_DISTANCE_M))
      .flatMap(({ vertices, tags }) => (isWalkableWay(tags) ? vertices : []))
      .filter((candidate) => getDistanceM(vertex, candidate) <= MAX_JOIN_DISTANCE_M);
    const nearest = least(candidates, (candidate) => getDistanceM(vertex, candidate));
    return nearest && [nearest.lonE6, nearest.latE6];
  }
  const remainingWays = cutWays(features.ways, isSuperseded, findJoinPoint);

  // Matching by distance leaves fragments throughout the overlap, so each is judged by itself.
  const groups = hasCommonWays
    ? [remainingWays]
    : findComponents(remainingWays, ({ nodeIds }) => nodeIds);
  const addsCoverage = ({ points }) =>
    points.map(projectPoint).some(({ x, y }) => !newerIndex.hasSegmentWithin(x, y, FRINGE_WIDTH_M));
  const ways = groups.filter((group) => group.some(addsCoverage)).flat();
  if (ways.length === 0) return NO_FEATURES;

  const removeEnclosed = (layer) => features[layer].filter(({ point }) => !isEnclosed(point));
  return {
    ways,
    nodes: removeEnclosed('nodes'),
    areas: removeEnclosed('areas'),
    places: removeEnclosed('places'),
  };
}
