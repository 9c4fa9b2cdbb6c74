import { sum } from 'd3-array';
import { getWayProfile, isBlockingBarrier, isWalkableWay } from './footAccess.mjs';
import { getDistance, getLineLength, interpolateVertex } from './planarGeometry.mjs';
import { joinLines } from './topology.mjs';

/** Bounds the error of applying an edge's mean cost and shares to a part of that edge. */
const MAX_EDGE_LENGTH_M = 250;
const UNIFORM_PROFILE_KEYS = ['name', 'wayType', 'isLastResort'];

/**
 * @typedef {object} Edge A walkable line that meets other edges only at its ends.
 * @property {import('./planarGeometry.mjs').Vertex[]} vertices
 * @property {number} lengthM
 * @property {import('./footAccess.mjs').WayProfile} profile
 */

const createEdge = (vertices, profile) => ({ vertices, lengthM: getLineLength(vertices), profile });

/** Lists the walkable ways, with the outlines of pedestrian squares mapped as multipolygons. */
function findWalkableWays({ ways, relations }) {
  const outlinesById = new Map();
  for (const { tags, wayMembers } of relations) {
    if (tags.type !== 'multipolygon' || !isWalkableWay(tags)) continue;
    for (const { way } of wayMembers) {
      if (!way.tags.highway) outlinesById.set(way.id, { ...way, tags });
    }
  }
  return [...ways.filter(({ tags }) => isWalkableWay(tags)), ...outlinesById.values()];
}

/** @returns {Edge[]} The walkable ways, split at junctions and cut at blocking barriers. */
export function createWalkableEdges(osmData, wayGeometry) {
  const lines = findWalkableWays(osmData).flatMap((way) =>
    wayGeometry.getLines(way).map((vertices) => ({ vertices, tags: way.tags })),
  );
  const barriers = new Set(
    osmData.nodes
      .filter(({ tags }) => isBlockingBarrier(tags))
      .map(({ index }) => wayGeometry.getVertex(index)),
  );
  const visitedVertices = new Set();
  const splitVertices = new Set(barriers);
  for (const { vertices } of lines) {
    for (const vertex of vertices) {
      (visitedVertices.has(vertex) ? splitVertices : visitedVertices).add(vertex);
    }
  }

  // Each edge ends on its own copy of a barrier, so that it reaches the barrier but nothing beyond.
  const detachBarrier = (vertex) => (barriers.has(vertex) ? { ...vertex } : vertex);
  const edges = [];
  for (const { vertices, tags } of lines) {
    const profile = getWayProfile(tags, getLineLength(vertices));
    let startIndex = 0;
    for (let index = 1; index < vertices.length; index++) {
      if (index < vertices.length - 1 && !splitVertices.has(vertices[index])) continue;
      edges.push(createEdge(vertices.slice(startIndex, index + 1).map(detachBarrier), profile));
      startIndex = index;
    }
  }
  return edges;
}

/** Merges each chain of edges that has no junction and agrees in UNIFORM_PROFILE_KEYS. */
export function mergeEdgeChains(edges) {
  const canJoin = ([first, second, third]) =>
    !third && UNIFORM_PROFILE_KEYS.every((key) => first.profile[key] === second.profile[key]);

  return joinLines(edges, canJoin).map(({ vertices, lines }) => {
    if (lines.length === 1) return lines[0];
    const cost = sum(lines, ({ lengthM, profile }) => lengthM * profile.costFactor);
    const costFactor = cost / getLineLength(vertices) || 1;
    return createEdge(vertices, { ...lines[0].profile, costFactor });
  });
}

/** Splits an edge into parts of at most MAX_EDGE_LENGTH_M, at mapped vertices where possible. */
export function splitLongEdge(edge) {
  if (edge.lengthM <= MAX_EDGE_LENGTH_M) return [edge];

  const parts = [[edge.vertices[0]]];
  let partLengthM = 0;
  edge.vertices.slice(1).forEach((to, index) => {
    const from = edge.vertices[index];
    const stepCount = Math.ceil(getDistance(from, to) / MAX_EDGE_LENGTH_M) || 1;
    const stepM = getDistance(from, to) / stepCount;
    for (let step = 1; step <= stepCount; step++) {
      if (partLengthM + stepM > MAX_EDGE_LENGTH_M) {
        parts.push([parts.at(-1).at(-1)]);
        partLengthM = 0;
      }
      parts.at(-1).push(step === stepCount ? to : interpolateVertex(from, to, step / stepCount));
      partLengthM += stepM;
    }
  });
  return parts.map((vertices) => createEdge(vertices, edge.profile));
}
