import flatMap from 'lodash/flatMap.js';
import partition from 'lodash/partition.js';
import { createCoverageMask } from '../../functions/regions/coverageMask.js';
import { encodeGraphTile } from '../../functions/regions/graphTile.js';
import { getTileBounds, getTileBoxE6 } from '../../functions/regions/tileGrid.js';
import { EMPTY_COMPONENT_INDEX, findTileComponents, removeSmallComponents } from './components.mjs';
import { getEdgeAttributes } from './edgeAttributes.mjs';
import { findVertexElevations } from './elevation/vertexElevations.mjs';
import { Greenery } from './Greenery.mjs';
import { applyGrounds } from './grounds.mjs';
import { findLitEdges } from './lighting.mjs';
import { createRestrictionGetter } from './openingHours.mjs';
import { findParallelEdges } from './parallelEdges.mjs';
import { growBox } from './partition/points.mjs';
import { TILE_MARGIN_M } from './partition/tileFeatures.mjs';
import { createProjection } from './planarGeometry.mjs';
import { findClosedRoads, resolveSidewalks } from './sidewalks.mjs';
import { collectEndVertices, findDeadEndEntrances, getEndVertices } from './topology.mjs';
import { createTrafficModel } from './traffic.mjs';
import {
  createWalkableEdges,
  getEdgeTileId,
  mergeEdgeChains,
  splitEdge,
} from './walkableEdges.mjs';
import { createWayLines } from './wayLines.mjs';

const SORT_BAND_HEIGHT_M = 500;
/** Enough of a node's id to tell apart two nodes at one position, as on and under a bridge. */
const NODE_ID_MODULUS = 256;

/**
 * Returns whether a vertex is beyond the tile's margin, where it may have ways that the tile lacks.
 */
function createMarginTest([west, south, east, north]) {
  return ({ lonE6, latE6 }) => lonE6 <= west || lonE6 >= east || latE6 <= south || latE6 >= north;
}

/** Maps each vertex that the tile shares with another to a key that is equal in both. */
function findBoundaryKeys(tileVertices, marginEdges) {
  const marginVertices = collectEndVertices(marginEdges);
  const getKey = ({ lonE6, latE6, nodeId }) =>
    `${lonE6},${latE6},${nodeId & (NODE_ID_MODULUS - 1)}`;
  return new Map(
    tileVertices
      .filter((vertex) => marginVertices.has(vertex))
      .map((vertex) => [vertex, getKey(vertex)]),
  );
}

/** Neighbours on the map become neighbours in memory, which saves the search cache misses. */
function compareByPosition(a, b) {
  const getBand = ({ vertices }) => Math.floor(vertices[0].y / SORT_BAND_HEIGHT_M);
  return getBand(a) - getBand(b) || a.vertices[0].lonE6 - b.vertices[0].lonE6;
}

/** Lists the edges of the tile and of its margin. */
function createNetwork({ wayLines, features, projection, isBeyondMargin }) {
  const walkableEdges = createWalkableEdges(wayLines, features.nodes);
  const openEdges = applyGrounds(walkableEdges, features.areas, projection);
  const namedEdges = resolveSidewalks(openEdges, findClosedRoads(wayLines));
  return flatMap(removeSmallComponents(mergeEdgeChains(namedEdges), isBeyondMargin), splitEdge);
}

/**
 * Compiles the street graph of one tile from the features in it and in its margin.
 * @param {{ tileId: number, features: { ways, nodes, areas }, elevationPaths: string[] }} options
 * @returns {Promise<{ bytes: Buffer, components: object[], edges: object[] } | null>} The file with
 *   its TileComponents and TileEdges, or null if the tile has no walkable way.
 */
export async function compileGraphTile({ tileId, features, elevationPaths }) {
  const projection = createProjection(getTileBoxE6(tileId));
  const marginBox = growBox(getTileBoxE6(tileId), TILE_MARGIN_M);
  const isBeyondMargin = createMarginTest(marginBox);
  const wayLines = createWayLines(features.ways, projection, marginBox);
  const network = createNetwork({ wayLines, features, projection, isBeyondMargin });
  const [unsortedEdges, marginEdges] = partition(network, (edge) => getEdgeTileId(edge) === tileId);
  if (unsortedEdges.length === 0) return null;

  const tileEdges = unsortedEdges.sort(compareByPosition);
  const tileVertices = [...collectEndVertices(tileEdges)];
  const nodesByVertex = new Map(tileVertices.map((vertex, node) => [vertex, node]));
  const boundaryKeysByVertex = findBoundaryKeys(tileVertices, marginEdges);
  const { components, indicesByEdge, stepFreeIndicesByEdge } = findTileComponents(
    tileEdges,
    boundaryKeysByVertex,
  );
  const deadEndEntrances = findDeadEndEntrances(network, isBeyondMargin);
  const parallelEdges = findParallelEdges(tileEdges, marginEdges);
  const elevationsByVertex = await findVertexElevations({
    tileId,
    edges: network,
    elevationPaths,
    isBeyondMargin,
  });
  const { south, west, north, east } = getTileBounds(tileId);
  const surroundings = {
    greenery: new Greenery(features.areas, projection),
    measureTraffic: createTrafficModel(wayLines),
    litEdges: findLitEdges(network),
    getAccessRestrictions: createRestrictionGetter({
      lat: (south + north) / 2,
      lon: (west + east) / 2,
    }),
  };

  const nodes = tileVertices.map((vertex) => ({
    latE6: vertex.latE6,
    lonE6: vertex.lonE6,
    elevationM: elevationsByVertex.get(vertex) ?? NaN,
    boundaryKey: boundaryKeysByVertex.get(vertex) ?? null,
  }));
  const edges = tileEdges.map((edge, index) => {
    const [tail, head] = getEndVertices(edge);
    return {
      vertices: edge.vertices,
      tailNode: nodesByVertex.get(tail),
      headNode: nodesByVertex.get(head),
      isForwardDeadEnd: deadEndEntrances.get(edge) === tail,
      isBackwardDeadEnd: deadEndEntrances.get(edge) === head,
      component: indicesByEdge.get(edge),
      stepFreeComponent: stepFreeIndicesByEdge.get(edge) ?? EMPTY_COMPONENT_INDEX,
      attributes: getEdgeAttributes(edge, surroundings),
      ...parallelEdges[index],
    };
  });
  const coverageMask = createCoverageMask(tileId, tileEdges);
  return { bytes: encodeGraphTile({ nodes, edges, coverageMask }), components, edges };
}
