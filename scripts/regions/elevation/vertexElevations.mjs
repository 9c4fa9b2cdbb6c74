import CheapRuler from 'cheap-ruler';
import { greatest } from 'd3-array';
import FlatQueue from 'flatqueue';
import { getTileBoxE6, toDegrees } from '../../../functions/regions/tileGrid.js';
import { growBox } from '../partition/points.mjs';
import { STRUCTURE_MARGIN_M } from '../partition/tileFeatures.mjs';
import { getOppositeVertex, groupByEndVertex } from '../topology.mjs';
import { readElevationGrid } from './elevationModel.mjs';
import { removeBuildings, sampleElevationM } from './groundSurface.mjs';

/** A wider hole in a model may hide a hill, so the ways in it get no elevation. */
const MAX_GAP_DISTANCE_M = 600;
/** Just over one cell of the worldwide models. */
const MAX_APPROACH_STEP_M = 35;

const isStructure = ({ profile }) => profile.isStructure;

/** Whether a structure passes through `vertex`, as opposed to starting there with two branches. */
function isMidSpan(vertex, edges) {
  const directions = edges.filter(isStructure).map(({ vertices }) => {
    const next = vertices[0] === vertex ? vertices[1] : vertices.at(-2);
    return { dx: next.x - vertex.x, dy: next.y - vertex.y };
  });
  return directions.some((a) => directions.some((b) => a.dx * b.dx + a.dy * b.dy < 0));
}

/** Whether the model shows something other than the way at this vertex, such as water or a hill. */
function isOffGround(vertex, edges, isBeyondMargin) {
  // Beyond the margin a tile has only the structures, so there the end of one stands on the ground.
  if (edges.length === 1 && isBeyondMargin(vertex)) return false;
  return edges.every(isStructure) || isMidSpan(vertex, edges);
}

const getLonLat = ({ lonE6, latE6 }) => [toDegrees(lonE6), toDegrees(latE6)];

/**
 * The cells at the end of a bridge or a tunnel already show part of the valley or the hill, so
 * there the elevation is extrapolated from two positions on the approach.
 */
function sampleGroundM(grid, vertex, edges) {
  const structure = edges.find(isStructure);
  const approach = greatest(
    edges.filter((edge) => !isStructure(edge)),
    ({ lengthM }) => lengthM,
  );
  if (!structure || !approach) return sampleElevationM(grid, getLonLat(vertex));

  const line = approach.vertices.map(getLonLat);
  if (approach.vertices[0] !== vertex) line.reverse();
  const ruler = new CheapRuler(line[0][1], 'meters');
  const stepM = Math.min(MAX_APPROACH_STEP_M, approach.lengthM / 2, structure.lengthM / 3);
  const sampleAt = (offsetM) => sampleElevationM(grid, ruler.along(line, offsetM));
  return 2 * sampleAt(stepM) - sampleAt(2 * stepM);
}

/** Finds the nearest vertex with a known elevation, leaving `origin` by `firstEdge`. */
function findNearestAnchor(origin, firstEdge, { edgesByVertex, groundElevations }) {
  const settledVertices = new Set([origin]);
  const queue = new FlatQueue();
  function followEdge(step, edge) {
    const distanceM = step.distanceM + edge.lengthM;
    const gapM = step.gapM + (edge.profile.isStructure ? 0 : edge.lengthM);
    if (gapM > MAX_GAP_DISTANCE_M) return;
    queue.push({ vertex: getOppositeVertex(edge, step.vertex), distanceM, gapM }, distanceM);
  }

  followEdge({ vertex: origin, distanceM: 0, gapM: 0 }, firstEdge);
  while (queue.length > 0) {
    const step = queue.pop();
    if (groundElevations.has(step.vertex)) return step;
    if (settledVertices.has(step.vertex)) continue;
    settledVertices.add(step.vertex);
    for (const edge of edgesByVertex.get(step.vertex)) followEdge(step, edge);
  }
  return null;
}

/**
 * Weights the nearest anchor in each direction by inverse distance, which is linear along a chain.
 */
function interpolateElevationM(vertex, network) {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const edge of network.edgesByVertex.get(vertex)) {
    const anchor = findNearestAnchor(vertex, edge, network);
    if (!anchor) continue;
    const weight = 1 / Math.max(anchor.distanceM, 1);
    weightedSum += weight * network.groundElevations.get(anchor.vertex);
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

/**
 * Maps the end vertices of `edges` to metres, or to NaN. On bridges, in tunnels and over missing
 * cells, the elevation is interpolated along the ways. The first model that covers a vertex wins.
 * @param {{ tileId: number, edges: import('../walkableEdges.mjs').Edge[], elevationPaths: string[],
 *   isBeyondMargin: (vertex: object) => boolean }} options
 */
export async function findVertexElevations({ tileId, edges, elevationPaths, isBeyondMargin }) {
  if (elevationPaths.length === 0) return new Map();
  const box = growBox(getTileBoxE6(tileId), STRUCTURE_MARGIN_M).map(toDegrees);
  const edgesByVertex = groupByEndVertex(edges);

  const groundElevations = new Map();
  for (const elevationPath of elevationPaths) {
    const grid = removeBuildings(await readElevationGrid(elevationPath, box));
    for (const [vertex, vertexEdges] of edgesByVertex) {
      if (groundElevations.has(vertex) || isOffGround(vertex, vertexEdges, isBeyondMargin))
        continue;
      const elevationM = sampleGroundM(grid, vertex, vertexEdges);
      if (!Number.isNaN(elevationM)) groundElevations.set(vertex, elevationM);
    }
  }

  // Steps from the middle of a bridge lead to the ground below, which says nothing of its height.
  const spanEdgesByVertex = new Map();
  for (const [vertex, vertexEdges] of edgesByVertex) {
    spanEdgesByVertex.set(
      vertex,
      isMidSpan(vertex, vertexEdges) ? vertexEdges.filter(isStructure) : vertexEdges,
    );
  }
  function getElevationM(vertex) {
    if (groundElevations.has(vertex)) return groundElevations.get(vertex);
    const elevationM = interpolateElevationM(vertex, {
      edgesByVertex: spanEdgesByVertex,
      groundElevations,
    });
    // A pier that is joined only from its side has no end on the ground.
    return Number.isNaN(elevationM)
      ? interpolateElevationM(vertex, { edgesByVertex, groundElevations })
      : elevationM;
  }
  return new Map([...edgesByVertex.keys()].map((vertex) => [vertex, getElevationM(vertex)]));
}
