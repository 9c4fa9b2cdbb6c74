import { cumsum, extent, sort, sum } from 'd3-array';
import Flatbush from 'flatbush';
import simplify from 'simplify-js';
import {
  ArcFlag,
  FULL_SHARE,
  getEdge,
  NO_COMPONENT,
  reverseArc,
  WAY_TYPES,
} from '../../functions/routing/StreetGraph.js';
import { getEdgeAttributes } from './edgeAttributes.mjs';
import { getLineLength } from './planarGeometry.mjs';
import { SegmentIndex } from './spatialIndex.mjs';
import { findComponents, findDeadEndEntrances, getEndVertices } from './topology.mjs';

const MIN_COMPONENT_LENGTH_M = 1000;
/** Edges this close, such as opposite sidewalks or carriageways, count as the same street. */
const MAX_PARALLEL_DISTANCE_M = 35;
const MIN_PARALLEL_SHARE = 0.1;
/** Edges are compared segment by segment, so they are first simplified to within this distance. */
const PARALLEL_TOLERANCE_M = 2;
const SORT_BAND_HEIGHT_M = 1000;

/** Lists the connected components of at least MIN_COMPONENT_LENGTH_M, longest first. */
export function findRoutableComponents(edges) {
  const getTotalLength = (component) => sum(component, ({ lengthM }) => lengthM);
  const components = findComponents(edges).filter(
    (component) => getTotalLength(component) >= MIN_COMPONENT_LENGTH_M,
  );
  return sort(components, (component) => -getTotalLength(component));
}

/** List `i` of `lists.flat()` runs from offset `i` up to offset `i + 1`. */
const getListOffsets = (lists) => Uint32Array.from(cumsum([[], ...lists], (list) => list.length));

const encodeShare = (share) => Math.round(Math.min(share, 1) * FULL_SHARE);

function compileTopology(edges) {
  const tailVertices = edges.flatMap(getEndVertices);
  const nodeVertices = [...new Set(tailVertices)];
  const nodesByVertex = new Map(nodeVertices.map((vertex, node) => [vertex, node]));
  const arcsByNode = nodeVertices.map(() => []);
  tailVertices.forEach((vertex, arc) => arcsByNode[nodesByVertex.get(vertex)].push(arc));

  const deadEndEntrances = findDeadEndEntrances(edges);
  const getFlags = (tailVertex, arc) => {
    const edge = edges[getEdge(arc)];
    return (
      (edge.profile.wayType === 'steps' ? ArcFlag.STEPS : 0) |
      (edge.profile.isLastResort ? ArcFlag.LAST_RESORT : 0) |
      (deadEndEntrances.get(edge) === tailVertex ? ArcFlag.DEAD_END : 0)
    );
  };
  return {
    nodeXs: Float32Array.from(nodeVertices, ({ x }) => x),
    nodeYs: Float32Array.from(nodeVertices, ({ y }) => y),
    nodeArcOffsets: getListOffsets(arcsByNode),
    outgoingArcs: Int32Array.from(arcsByNode.flat()),
    arcHeadNodes: Int32Array.from(tailVertices.keys(), (arc) =>
      nodesByVertex.get(tailVertices[reverseArc(arc)]),
    ),
    arcFlags: Uint8Array.from(tailVertices, getFlags),
  };
}

function compileComponents(edges) {
  const labelComponents = (usableEdges) => {
    const labels = new Map();
    findRoutableComponents(usableEdges).forEach((component, label) => {
      for (const edge of component) labels.set(edge, label);
    });
    return Int32Array.from(edges, (edge) => labels.get(edge) ?? NO_COMPONENT);
  };
  return {
    edgeComponents: labelComponents(edges),
    edgeStepFreeComponents: labelComponents(
      edges.filter(({ profile }) => profile.wayType !== 'steps'),
    ),
  };
}

function compileGeometry(edges) {
  const edgeIndex = new Flatbush(edges.length, undefined, Int32Array);
  for (const { vertices } of edges) {
    const [south, north] = extent(vertices, ({ latE6 }) => latE6);
    const [west, east] = extent(vertices, ({ lonE6 }) => lonE6);
    edgeIndex.add(west, south, east, north);
  }
  edgeIndex.finish();

  const vertexLists = edges.map(({ vertices }) => vertices);
  const points = vertexLists.flat();
  return {
    edgePointOffsets: getListOffsets(vertexLists),
    pointLatsE6: Int32Array.from(points, ({ latE6 }) => latE6),
    pointLonsE6: Int32Array.from(points, ({ lonE6 }) => lonE6),
    edgeIndexBytes: new Uint8Array(edgeIndex.data),
  };
}

function compileParallelEdges(edges) {
  const lines = edges.map(({ vertices }) => ({
    vertices: simplify(vertices, PARALLEL_TOLERANCE_M, true),
    parallels: [],
  }));
  const lineIndex = new SegmentIndex(lines);
  lines.forEach(({ vertices }, edge) => {
    const lengthM = getLineLength(vertices);
    const parallelLengths = lineIndex.getParallelLengths(vertices, MAX_PARALLEL_DISTANCE_M);
    for (const [line, parallelLengthM] of parallelLengths) {
      const share = parallelLengthM / lengthM;
      if (share >= MIN_PARALLEL_SHARE) line.parallels.push({ edge, share: encodeShare(share) });
    }
  });

  const parallelLists = lines.map(({ parallels }) => parallels);
  const allParallels = parallelLists.flat();
  return {
    edgeParallelOffsets: getListOffsets(parallelLists),
    parallelEdges: Int32Array.from(allParallels, ({ edge }) => edge),
    parallelShares: Uint8Array.from(allParallels, ({ share }) => share),
  };
}

function compileAttributes(edges, surroundings) {
  const rows = edges.map((edge) => getEdgeAttributes(edge, surroundings));
  const names = [...new Set(rows.flatMap((row) => [row.name, row.outdoorPlaceName]))];
  const nameIndices = new Map(names.map((name, index) => [name, index]));
  const getNameIndices = (key) => Uint32Array.from(rows, (row) => nameIndices.get(row[key]));
  return {
    names,
    edgeLengthsM: Float32Array.from(rows, ({ lengthM }) => lengthM),
    edgeCosts: Float32Array.from(rows, ({ cost }) => cost),
    edgeGreenShares: Uint8Array.from(rows, (row) => encodeShare(row.greenShare)),
    edgeMajorRoadShares: Uint8Array.from(rows, (row) => encodeShare(row.majorRoadShare)),
    edgeWayTypes: Uint8Array.from(edges, ({ profile }) => WAY_TYPES.indexOf(profile.wayType)),
    edgeNameIndices: getNameIndices('name'),
    edgeOutdoorPlaceIndices: getNameIndices('outdoorPlaceName'),
    arcHeadings: Uint8Array.from(rows.flatMap((row) => [row.forwardHeading, row.backwardHeading])),
  };
}

/**
 * Returns the file contents that `StreetGraph` reads.
 * @param {import('./walkableEdges.mjs').Edge[]} unsortedEdges
 * @param {{ greenery, majorRoadIndex, roadProximity }} surroundings
 */
export function compileGraph(unsortedEdges, surroundings) {
  // Neighbours on the map become neighbours in memory, which saves the search cache misses.
  const edges = sort(
    unsortedEdges,
    ({ vertices }) => Math.floor(vertices[0].y / SORT_BAND_HEIGHT_M),
    ({ vertices }) => vertices[0].x,
  );
  const { names, ...attributeArrays } = compileAttributes(edges, surroundings);
  return {
    metadata: { names },
    arrays: {
      ...attributeArrays,
      ...compileTopology(edges),
      ...compileComponents(edges),
      ...compileGeometry(edges),
      ...compileParallelEdges(edges),
    },
  };
}
