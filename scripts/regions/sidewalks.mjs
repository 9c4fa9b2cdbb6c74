import { greatest, rollups, sum } from 'd3-array';
import FlatQueue from 'flatqueue';
import { isThroughRoad, isTunnel, isWalkableWay } from './footAccess.mjs';
import { SegmentIndex } from './spatialIndex.mjs';
import { getEndVertices, getOppositeVertex, groupByEndVertex } from './topology.mjs';

const MAX_SIDEWALK_OFFSET_M = 25;
const MAX_UNTAGGED_SIDEWALK_OFFSET_M = 16;
const MIN_PARALLEL_SHARE = 0.6;
/** Kerb ramps and crossings of this length belong to a junction whatever their direction. */
const MAX_CONNECTOR_LENGTH_M = 15;

const isRoad = ({ profile }) => profile.wayType === 'street' && !profile.isSidewalk;

/** Lists the through roads that are closed to walkers, whose sidewalks still take their name. */
export function findClosedRoads(lines) {
  return lines
    .filter(({ tags }) => isThroughRoad(tags) && !isWalkableWay(tags) && !isTunnel(tags))
    .map(({ vertices, tags }) => ({
      vertices,
      profile: { name: tags.name, wayType: 'street', isMinorStreet: false },
    }));
}

/** Returns the profile of the street that `edge` mostly runs beside, if there is one. */
function findAdjacentStreet(edge, streetIndex) {
  const maxOffsetM = edge.profile.isSidewalk
    ? MAX_SIDEWALK_OFFSET_M
    : MAX_UNTAGGED_SIDEWALK_OFFSET_M;
  const streets = rollups(
    streetIndex.getParallelLengthsM(edge.vertices, maxOffsetM),
    (entries) => ({ profile: entries[0][0].profile, lengthM: sum(entries, (entry) => entry[1]) }),
    ([street]) => street.profile.name,
  ).map(([, street]) => street);
  const street = greatest(streets, ({ lengthM }) => lengthM);
  return street?.lengthM >= MIN_PARALLEL_SHARE * edge.lengthM ? street.profile : undefined;
}

/**
 * Returns the edges of the shortest path that leaves `origin` by `firstEdge` and reaches one of
 * `targets`, or every reachable edge if there is no such path.
 */
function findConnection({ origin, firstEdge, targets, edgesByVertex }) {
  const reachedEdges = [];
  const settledVertices = new Set([origin]);
  const queue = new FlatQueue();
  queue.push({ from: origin, path: [firstEdge] }, firstEdge.lengthM);
  while (queue.length > 0) {
    const lengthM = queue.peekValue();
    const { from, path } = queue.pop();
    const vertex = getOppositeVertex(path.at(-1), from);
    if (targets.has(vertex)) return path;
    reachedEdges.push(path.at(-1));
    if (settledVertices.has(vertex)) continue;
    settledVertices.add(vertex);
    for (const edge of edgesByVertex.get(vertex)) {
      queue.push({ from: vertex, path: [...path, edge] }, lengthM + edge.lengthM);
    }
  }
  return reachedEdges;
}

/** Removes `redundantEdges`, except those that connect a remaining way to a minor street. */
function removeRedundantEdges(edges, redundantEdges) {
  const retainedEdges = new Set(edges.filter((edge) => !redundantEdges.has(edge)));
  const edgesByVertex = groupByEndVertex(redundantEdges);
  const getVertices = (predicate) =>
    new Set([...retainedEdges].filter(predicate).flatMap(getEndVertices));
  const targets = getVertices((edge) => edge.profile.isMinorStreet);
  // A driveway or side road that crosses the sidewalk reaches the street by itself.
  const sideRoadVertices = getVertices(
    (edge) =>
      isRoad(edge) &&
      edge.lengthM <= MAX_SIDEWALK_OFFSET_M &&
      getEndVertices(edge).some((vertex) => targets.has(vertex)),
  );

  for (const origin of getVertices((edge) => !edge.profile.isMinorStreet)) {
    if (targets.has(origin) || sideRoadVertices.has(origin)) continue;
    for (const firstEdge of edgesByVertex.get(origin) ?? []) {
      const connection = findConnection({ origin, firstEdge, targets, edgesByVertex });
      for (const edge of connection) retainedEdges.add(edge);
    }
  }
  return edges.filter((edge) => retainedEdges.has(edge));
}

/**
 * Names each sidewalk, crossing and roadside path after the street beside it, and replaces the
 * sidewalks of minor streets by the street's centre line. Routes then do not zigzag at every kerb.
 * @param {import('./walkableEdges.mjs').Edge[]} edges Their profiles are updated in place.
 * @param {object[]} closedRoads The result of `findClosedRoads`.
 */
export function resolveSidewalks(edges, closedRoads) {
  const candidates = edges.filter(
    ({ profile }) => profile.isSidewalk || (profile.wayType === 'path' && !profile.name),
  );
  if (candidates.length === 0) return edges;
  const streetIndex = new SegmentIndex(
    [...edges, ...closedRoads].filter((line) => isRoad(line) && line.profile.name),
  );
  const redundantEdges = new Set();
  for (const edge of candidates) {
    const { name, isSidewalk } = edge.profile;
    const street = findAdjacentStreet(edge, streetIndex);
    if (street && !name) edge.profile = edge.profile.with({ name: street.name, wayType: 'street' });
    const isRedundant = street ? street.isMinorStreet : edge.lengthM <= MAX_CONNECTOR_LENGTH_M;
    if (isSidewalk && isRedundant) redundantEdges.add(edge);
  }
  return redundantEdges.size > 0 ? removeRedundantEdges(edges, redundantEdges) : edges;
}
