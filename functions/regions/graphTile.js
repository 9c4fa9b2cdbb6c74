// The street graph of one tile. A segment of a way belongs to the tile that holds its midpoint, so
// adjacent tiles share nodes and no edge. What follows from other fields is derived on load.
import CheapRuler from 'cheap-ruler';
import { encodeCompiledFile } from './compiledFile.js';
import { ArcFlag, EdgeFlag, HIGHWAY_CLASSES, WAY_TYPES } from './edgeFacts.js';
import { decodeDeltas, encodeDeltas, packColumns, unpackColumns } from './packedColumns.js';
import { decodeGeometry } from './tileGeometry.js';
import { getTileBounds } from './tileGrid.js';
import { getListOffsets } from './typedArrays.js';

export const GRAPH_TILE_FORMAT = { kind: 'graph-tile', version: 1 };

const DECIMETERS_PER_METER = 10;
const NO_ELEVATION_DM = -10_000;

/**
 * @typedef {object} TileNode
 * @property {number} latE6
 * @property {number} lonE6
 * @property {number} elevationM NaN where no model covers the node.
 * @property {string | null} boundaryKey Equal in every tile that has this node; null if no other has.
 *
 * @typedef {object} EdgeAttributes Shares and traffic levels are the integers of edgeFacts.js.
 * @property {string} highwayClass
 * @property {string} wayType
 * @property {number} flags
 * @property {number} cornerAngleDeg
 * @property {number} greenShare
 * @property {number} waterfrontShare
 * @property {number} majorRoadShare
 * @property {number[]} trafficLevels For equal parts of the edge, from the tail.
 * @property {string | null} name
 * @property {string | null} outdoorPlaceName
 * @property {object[]} accessRestrictions Edges with equal lists share one array.
 *
 * @typedef {object} TileEdge
 * @property {number} tailNode
 * @property {number} headNode
 * @property {{ latE6: number, lonE6: number }[]} vertices From the tail to the head.
 * @property {boolean} isForwardDeadEnd
 * @property {boolean} isBackwardDeadEnd
 * @property {number} component An index into the tile's component labels in the region index.
 * @property {number} stepFreeComponent Likewise, for the network without WHEEL_UNFIT edges.
 * @property {EdgeAttributes} attributes
 * @property {{ edge: number, share: number }[]} parallels The tile's edges that run beside this one,
 *   each with the share of this edge's length over which it does.
 * @property {{ segmentKey: string, share: number }[]} externalParallels Likewise, in other tiles.
 * @property {string[]} segmentKeys By which the `externalParallels` of other tiles find this edge.
 */

/** Returns the distinct `values`, and the index among them of each value. */
function internValues(values) {
  const table = [...new Set(values)];
  const indicesByValue = new Map(table.map((value, index) => [value, index]));
  return { table, indices: values.map((value) => indicesByValue.get(value)) };
}

/** @param {{ nodes: TileNode[], edges: TileEdge[], coverageMask: Uint8Array }} tile */
export function encodeGraphTile({ nodes, edges, coverageMask }) {
  const listAttribute = (key) => edges.map(({ attributes }) => attributes[key]);
  const listInnerPointDeltas = (key) =>
    edges.map(({ vertices }) => encodeDeltas(vertices.map((point) => point[key])).slice(1, -1));
  const encodeElevation = ({ elevationM }) =>
    Number.isNaN(elevationM) ? NO_ELEVATION_DM : Math.round(elevationM * DECIMETERS_PER_METER);
  const names = internValues([...listAttribute('name'), ...listAttribute('outdoorPlaceName')]);
  const restrictionLists = internValues(listAttribute('accessRestrictions'));

  const metadata = {
    hasElevation: nodes.some(({ elevationM }) => !Number.isNaN(elevationM)),
    names: names.table,
    restrictionLists: restrictionLists.table,
    boundaryNodes: nodes.flatMap(({ boundaryKey: key }, node) => (key ? [{ key, node }] : [])),
    boundarySegments: edges.flatMap(({ segmentKeys }, edge) =>
      segmentKeys.map((key) => ({ key, edge })),
    ),
    externalParallels: edges.flatMap(({ externalParallels }, edge) =>
      externalParallels.map((parallel) => ({ ...parallel, edge })),
    ),
  };
  const columns = {
    nodeLats: encodeDeltas(nodes.map(({ latE6 }) => latE6)),
    nodeLons: encodeDeltas(nodes.map(({ lonE6 }) => lonE6)),
    nodeElevations: encodeDeltas(nodes.map(encodeElevation)),
    arcHeadNodes: encodeDeltas(edges.flatMap(({ tailNode, headNode }) => [headNode, tailNode])),
    arcDeadEnds: edges
      .flatMap((edge) => [edge.isForwardDeadEnd, edge.isBackwardDeadEnd])
      .map(Number),
    pointCounts: edges.map(({ vertices }) => vertices.length),
    innerLatDeltas: listInnerPointDeltas('latE6'),
    innerLonDeltas: listInnerPointDeltas('lonE6'),
    components: edges.map(({ component }) => component),
    stepFreeComponents: edges.map(({ stepFreeComponent }) => stepFreeComponent),
    highwayClasses: listAttribute('highwayClass').map((name) => HIGHWAY_CLASSES.indexOf(name)),
    wayTypes: listAttribute('wayType').map((name) => WAY_TYPES.indexOf(name)),
    flags: listAttribute('flags'),
    cornerAngles: listAttribute('cornerAngleDeg'),
    greenShares: listAttribute('greenShare'),
    waterfrontShares: listAttribute('waterfrontShare'),
    majorRoadShares: listAttribute('majorRoadShare'),
    trafficCounts: listAttribute('trafficLevels').map(({ length }) => length),
    trafficLevels: listAttribute('trafficLevels'),
    names: names.indices.slice(0, edges.length),
    outdoorPlaces: names.indices.slice(edges.length),
    restrictionLists: restrictionLists.indices,
    parallelCounts: edges.map(({ parallels }) => parallels.length),
    parallelDeltas: edges.map(({ parallels }, i) => parallels.map(({ edge }) => edge - i)),
    parallelShares: edges.map(({ parallels }) => parallels.map(({ share }) => share)),
  };
  const arrays = { coverageMask, packedGraph: packColumns({ metadata, columns }) };
  return encodeCompiledFile(GRAPH_TILE_FORMAT, { arrays });
}

function decodeArcFlags({ arcDeadEnds, flags, wayTypes }) {
  const arcFlags = new Uint8Array(arcDeadEnds.length);
  for (let arc = 0; arc < arcFlags.length; arc++) {
    const edge = arc >> 1;
    arcFlags[arc] =
      (arcDeadEnds[arc] ? ArcFlag.DEAD_END : 0) |
      (WAY_TYPES[wayTypes[edge]] === 'steps' ? ArcFlag.STEPS : 0) |
      (flags[edge] & EdgeFlag.LAST_RESORT ? ArcFlag.LAST_RESORT : 0) |
      (flags[edge] & EdgeFlag.WHEEL_UNFIT ? ArcFlag.WHEEL_UNFIT : 0);
  }
  return arcFlags;
}

function decodeElevations({ nodeElevations }) {
  return new Float32Array(decodeDeltas(nodeElevations)).map((elevationDm) =>
    elevationDm === NO_ELEVATION_DM ? NaN : elevationDm / DECIMETERS_PER_METER,
  );
}

function decodeMeanTrafficLevels({ trafficCounts, trafficLevels }) {
  const offsets = getListOffsets(trafficCounts);
  const meanLevels = new Uint8Array(trafficCounts.length);
  for (let edge = 0; edge < meanLevels.length; edge++) {
    let sum = 0;
    for (let i = offsets[edge]; i < offsets[edge + 1]; i++) sum += trafficLevels[i];
    meanLevels[edge] = Math.round(sum / trafficCounts[edge]);
  }
  return meanLevels;
}

/** Lists pairs: `parallelShares[i]` of edge `parallelEdges[i]` runs beside `parallelSources[i]`. */
function decodeParallels({ parallelCounts, parallelDeltas, parallelShares }) {
  const parallelEdges = new Int32Array(parallelDeltas.length);
  const parallelSources = new Int32Array(parallelDeltas.length);
  for (let edge = 0, i = 0; edge < parallelCounts.length; edge++) {
    for (const end = i + parallelCounts[edge]; i < end; i++) {
      parallelEdges[i] = edge;
      parallelSources[i] = edge + parallelDeltas[i];
    }
  }
  return { parallelEdges, parallelSources, parallelShares: new Uint8Array(parallelShares) };
}

/**
 * Returns the arrays that `StreetGraph` joins, with indices that count from 0 in this tile.
 * @param {import('./compiledFile.js').FileContents} contents
 * @param {{ tileId: number, componentLabels: Int32Array }} indexEntry
 */
export function decodeGraphTile({ arrays }, { tileId, componentLabels }) {
  const { metadata, columns } = unpackColumns(arrays.packedGraph);
  const { south, north } = getTileBounds(tileId);
  const getLabel = (component) => componentLabels[component];
  const topology = {
    nodeLatsE6: decodeDeltas(columns.nodeLats),
    nodeLonsE6: decodeDeltas(columns.nodeLons),
    arcHeadNodes: decodeDeltas(columns.arcHeadNodes),
  };
  return {
    tileId,
    edgeCount: columns.flags.length,
    ...metadata,
    ...topology,
    ...decodeGeometry(topology, columns, new CheapRuler((south + north) / 2, 'meters')),
    ...decodeParallels(columns),
    nodeElevationsM: decodeElevations(columns),
    arcFlags: decodeArcFlags(columns),
    edgeComponents: columns.components.map(getLabel),
    edgeStepFreeComponents: columns.stepFreeComponents.map(getLabel),
    edgeHighwayClasses: new Uint8Array(columns.highwayClasses),
    edgeWayTypes: new Uint8Array(columns.wayTypes),
    edgeFlags: new Uint16Array(columns.flags),
    edgeCornerAnglesDeg: new Uint16Array(columns.cornerAngles),
    edgeGreenShares: new Uint8Array(columns.greenShares),
    edgeWaterfrontShares: new Uint8Array(columns.waterfrontShares),
    edgeMajorRoadShares: new Uint8Array(columns.majorRoadShares),
    edgeTrafficLevels: decodeMeanTrafficLevels(columns),
    edgeTrafficCounts: new Uint8Array(columns.trafficCounts),
    trafficLevels: new Uint8Array(columns.trafficLevels),
    edgeNameIndices: columns.names,
    edgeOutdoorPlaceIndices: columns.outdoorPlaces,
    edgeRestrictionIndices: columns.restrictionLists,
  };
}
