import { getPointDistanceM, isSegment, listLineRanges } from './partition/points.mjs';

/** Bounds the error of applying an edge's mean values to a part of that edge. */
export const MAX_EDGE_LENGTH_M = 250;

/**
 * @typedef {{ vertices: import('./planarGeometry.mjs').Vertex[], tags: object }} WayLine A way, or
 *   a part of one between missing nodes.
 */

/** Appends the vertices that divide a long segment evenly. They are equal in every tile. */
function appendInnerVertices(vertices, from, to, projection) {
  const partCount = Math.ceil(getPointDistanceM(from, to) / MAX_EDGE_LENGTH_M);
  for (let part = 1; part < partCount; part++) {
    const interpolate = (axis) =>
      Math.round(from[axis] + ((to[axis] - from[axis]) * part) / partCount);
    vertices.push(projection.createVertex(interpolate(0), interpolate(1)));
  }
}

/**
 * Projects a tile's ways into metres, creating each node's vertex once. Segments outside
 * `[west, south, east, north]` are left out, except on bridges and in tunnels, whose elevation comes
 * from both of their ends.
 * @returns {WayLine[]}
 */
export function createWayLines(ways, projection, [west, south, east, north]) {
  const isSegmentInBox = (from, to) =>
    isSegment(from, to) &&
    Math.max(from[0], to[0]) >= west &&
    Math.min(from[0], to[0]) <= east &&
    Math.max(from[1], to[1]) >= south &&
    Math.min(from[1], to[1]) <= north;
  const verticesByNodeId = new Map();
  function getVertex(nodeId, [lonE6, latE6]) {
    let vertex = verticesByNodeId.get(nodeId);
    if (!vertex) {
      vertex = projection.createVertex(lonE6, latE6, nodeId);
      verticesByNodeId.set(nodeId, vertex);
    }
    return vertex;
  }

  return ways.flatMap(({ tags, nodeIds, points }) =>
    listLineRanges(points, tags.bridge || tags.tunnel ? isSegment : isSegmentInBox)
      .map(([start, end]) => {
        const vertices = [getVertex(nodeIds[start], points[start])];
        for (let i = start + 1; i < end; i++) {
          if (nodeIds[i] === nodeIds[i - 1]) continue;
          appendInnerVertices(vertices, points[i - 1], points[i], projection);
          vertices.push(getVertex(nodeIds[i], points[i]));
        }
        return { vertices, tags };
      })
      .filter(({ vertices }) => vertices.length > 1),
  );
}
