// Decides whether an object that only an older extract has was deleted since, or merely lies
// outside the newer extract. Headers cannot tell: their boxes are optional, and larger than the
// data.
import { least } from 'd3-array';
import mapValues from 'lodash/mapValues.js';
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

/** Compares the points of an older extract with the ways that take precedence over it. */
class NewerNetwork {
  #projectPoint;
  #index;
  #box;
  #enclosureTests;

  constructor(newerWays, laterWayLists) {
    this.#box = getPointBox(newerWays.flatMap(({ points }) => points).filter(Boolean));
    const projection = createProjection(this.#box);
    this.#projectPoint = (point) => projection.createVertex(point[0], point[1]);
    const projectWays = (ways) =>
      ways.flatMap(({ points, tags }) =>
        listLines(points).map((line) => ({ vertices: line.map(this.#projectPoint), tags })),
      );
    this.#index = new SegmentIndex(projectWays(newerWays));
    this.#enclosureTests = laterWayLists.map((ways) => createEnclosureTest(projectWays(ways)));
  }

  enclosesPoint(point) {
    return this.#enclosureTests.some((isEnclosed) => isEnclosed(this.#projectPoint(point)));
  }

  isInExtent([lonE6, latE6]) {
    const [west, south, east, north] = this.#box;
    return lonE6 >= west && lonE6 <= east && latE6 >= south && latE6 <= north;
  }

  isInFringe(point) {
    const { x, y } = this.#projectPoint(point);
    return this.#index.hasSegmentWithin(x, y, FRINGE_WIDTH_M);
  }

  hasWayAlong(points) {
    const { xs, ys } = sampleLine(points.map(this.#projectPoint), DUPLICATE_SAMPLE_COUNT);
    return xs.every((x, index) => this.#index.hasSegmentWithin(x, ys[index], MAX_SURVEY_ERROR_M));
  }

  findJoinPoint(point) {
    const vertex = this.#projectPoint(point);
    const candidates = this.#index
      .findLines(getBoundingBox([vertex], MAX_JOIN_DISTANCE_M))
      .flatMap(({ vertices, tags }) => (isWalkableWay(tags) ? vertices : []))
      .filter((candidate) => getDistanceM(vertex, candidate) <= MAX_JOIN_DISTANCE_M);
    const nearest = least(candidates, (candidate) => getDistanceM(vertex, candidate));
    return nearest && [nearest.lonE6, nearest.latE6];
  }
}

/** Removes the segments that are superseded, and attaches what they connected to the newer ways. */
function cutWays(ways, network, isMatchedByDistance) {
  const cutPositions = new Set();
  function isRetained(from, to) {
    if (!isSegment(from, to)) return false;
    const isDuplicate = isMatchedByDistance && network.hasWayAlong([from, to]);
    if (!isDuplicate && !network.enclosesPoint(from) && !network.enclosesPoint(to)) return true;
    cutPositions.add(from.join()).add(to.join());
    return false;
  }
  const parts = ways.flatMap((way) =>
    listLineRanges(way.points, isRetained).map((range) => ({ way, range })),
  );
  const attachPoint = (point) =>
    (cutPositions.has(point.join()) && network.findJoinPoint(point)) || point;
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
 * @param {boolean} options.hasCommonIds Whether the extracts number their objects alike.
 * @param {number} options.copyCount How many of the older extract's ways have a newer copy.
 */
export function removeSupersededFeatures(
  features,
  { newerWays, laterWayLists, hasCommonIds, copyCount },
) {
  if (newerWays.length === 0) return features;
  const network = new NewerNetwork(newerWays, laterWayLists);
  // With other ids and from another year, most streets match only by running along each other.
  const isNearCopy = ({ points }) => network.hasWayAlong(points.filter(Boolean));
  const isMatchedByDistance = !hasCommonIds && features.ways.filter(isNearCopy).length > copyCount;
  if (!isMatchedByDistance && laterWayLists.length === 0) return features;

  const remainingWays = cutWays(features.ways, network, isMatchedByDistance);
  // Matching by distance leaves fragments throughout the overlap, so each is judged by itself.
  const groups = isMatchedByDistance
    ? findComponents(remainingWays, ({ nodeIds }) => nodeIds)
    : [remainingWays];
  const isCovered = (point) =>
    network.isInFringe(point) && (isMatchedByDistance || network.isInExtent(point));
  const addsCoverage = ({ points }) => !points.every(isCovered);
  const ways = groups.filter((group) => group.some(addsCoverage)).flat();
  if (ways.length === 0) return mapValues(features, () => []);

  const removeEnclosed = (layer) =>
    features[layer].filter(({ point }) => !network.enclosesPoint(point));
  return {
    ways,
    nodes: removeEnclosed('nodes'),
    areas: removeEnclosed('areas'),
    places: removeEnclosed('places'),
  };
}
