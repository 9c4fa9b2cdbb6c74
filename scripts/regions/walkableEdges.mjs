import isEqual from 'lodash/isEqual.js';
import { EdgeFlag } from '../../functions/regions/edgeFacts.js';
import { getTileIdE6 } from '../../functions/regions/tileGrid.js';
import { listSchedules } from './accessTags.mjs';
import { isWalkableWay } from './footAccess.mjs';
import { isBlockingNode } from './nodeAccess.mjs';
import { getDistanceM, getLineLengthM } from './planarGeometry.mjs';
import { getEndVertices, groupByEndVertex, joinLines } from './topology.mjs';
import { MAX_EDGE_LENGTH_M } from './wayLines.mjs';
import { getWayProfile } from './wayProfile.mjs';
import { isWheelUnfit } from './wheelAccess.mjs';

const UNIFORM_PROFILE_KEYS = [
  'name',
  'highwayClass',
  'wayType',
  'flags',
  'isLit',
  'isTunnel',
  'isStructure',
  'isTowpath',
  'schedules',
];

/**
 * @typedef {object} Edge A walkable line that meets other edges only at its ends.
 * @property {import('./planarGeometry.mjs').Vertex[]} vertices
 * @property {number} lengthM
 * @property {import('./wayProfile.mjs').WayProfile} profile
 */

export const createEdge = (vertices, profile) => ({
  vertices,
  lengthM: getLineLengthM(vertices),
  profile,
});

/** Maps the id of each node that limits passage to `{ isBlocking, flags, schedules }`. */
function findObstacles(nodes) {
  const obstacles = nodes
    .map(({ id, tags }) => ({
      id,
      isBlocking: isBlockingNode(tags),
      flags: isWheelUnfit(tags) ? EdgeFlag.WHEEL_UNFIT : 0,
      schedules: listSchedules(tags),
    }))
    .filter(({ isBlocking, flags, schedules }) => isBlocking || flags || schedules.length > 0);
  return new Map(obstacles.map((obstacle) => [obstacle.id, obstacle]));
}

/** Lists the junctions, and each obstacle with its neighbours, which keep its edges short. */
function findSplitVertices(lines, obstaclesById) {
  const visitedVertices = new Set();
  const splitVertices = new Set();
  for (const { vertices } of lines) {
    vertices.forEach((vertex, index) => {
      (visitedVertices.has(vertex) ? splitVertices : visitedVertices).add(vertex);
      if (!obstaclesById.has(vertex.nodeId)) return;
      splitVertices
        .add(vertices[index - 1])
        .add(vertex)
        .add(vertices[index + 1]);
    });
  }
  return splitVertices;
}

/** Gives the limits of each stile or timed gate to the edges that meet it. */
function applyObstacles(edges, obstaclesById) {
  const isObstacle = ({ nodeId }) => obstaclesById.get(nodeId)?.isBlocking === false;
  const adjacentEdges = edges.filter((edge) => getEndVertices(edge).some(isObstacle));
  for (const [vertex, vertexEdges] of groupByEndVertex(adjacentEdges)) {
    if (!isObstacle(vertex)) continue;
    const { flags, schedules } = obstaclesById.get(vertex.nodeId);
    // A gate that is mapped on the junction of a path and a street stands on the path.
    const paths = vertexEdges.filter(({ profile }) => profile.wayType !== 'street');
    for (const edge of vertexEdges.length > 2 && paths.length > 0 ? paths : vertexEdges) {
      const { profile } = edge;
      edge.profile = profile.with({
        flags: profile.flags | flags,
        schedules: [...profile.schedules, ...schedules],
      });
    }
  }
}

/**
 * @param {import('./wayLines.mjs').WayLine[]} wayLines
 * @param {{ id: number, tags: object }[]} nodes
 * @returns {Edge[]} The walkable ways, split at junctions and cut at blocking barriers.
 */
export function createWalkableEdges(wayLines, nodes) {
  const lines = wayLines.filter(({ tags }) => isWalkableWay(tags));
  const obstaclesById = findObstacles(nodes);
  const splitVertices = findSplitVertices(lines, obstaclesById);

  // Each edge ends on its own copy of a barrier, so that it reaches the barrier but nothing beyond.
  const detachBarrier = (vertex) =>
    obstaclesById.get(vertex.nodeId)?.isBlocking ? vertex.clone() : vertex;
  const edges = [];
  for (const { vertices, tags } of lines) {
    const profile = getWayProfile(tags, getLineLengthM(vertices));
    let startIndex = 0;
    for (let index = 1; index < vertices.length; index++) {
      if (index < vertices.length - 1 && !splitVertices.has(vertices[index])) continue;
      edges.push(createEdge(vertices.slice(startIndex, index + 1).map(detachBarrier), profile));
      startIndex = index;
    }
  }
  applyObstacles(edges, obstaclesById);
  return edges;
}

/** Merges each chain of edges that has no junction and agrees in UNIFORM_PROFILE_KEYS. */
export function mergeEdgeChains(edges) {
  const canJoin = ([first, second, third]) =>
    !third && UNIFORM_PROFILE_KEYS.every((key) => isEqual(first.profile[key], second.profile[key]));

  return joinLines(edges, canJoin).map(({ vertices, lines }) =>
    lines.length === 1 ? lines[0] : createEdge(vertices, lines[0].profile),
  );
}

const getSegmentTileId = (from, to) =>
  getTileIdE6((from.lonE6 + to.lonE6) / 2, (from.latE6 + to.latE6) / 2);

/** The tile that stores a result of `splitEdge`. */
export const getEdgeTileId = ({ vertices }) => getSegmentTileId(vertices[0], vertices[1]);

/** Splits an edge at its vertices into parts of at most MAX_EDGE_LENGTH_M, each in one tile. */
export function splitEdge(edge) {
  const { vertices, profile } = edge;
  const parts = [];
  let startIndex = 0;
  let partLengthM = getDistanceM(vertices[0], vertices[1]);
  for (let i = 1; i < vertices.length - 1; i++) {
    const nextLengthM = getDistanceM(vertices[i], vertices[i + 1]);
    const isTileBoundary =
      getSegmentTileId(vertices[i - 1], vertices[i]) !==
      getSegmentTileId(vertices[i], vertices[i + 1]);
    if (isTileBoundary || partLengthM + nextLengthM > MAX_EDGE_LENGTH_M) {
      parts.push(createEdge(vertices.slice(startIndex, i + 1), profile));
      startIndex = i;
      partLengthM = 0;
    }
    partLengthM += nextLengthM;
  }
  return startIndex === 0 ? [edge] : [...parts, createEdge(vertices.slice(startIndex), profile)];
}
