// Merges what several extracts hold of one tile. Of two copies of an object, the newer is kept. An
// object that only the older extract has is kept too, unless the newer one covers its position.
// Extracts may be renumbered, so an id counts only together with a position.
import isEqual from 'lodash/isEqual.js';
import { arePointsNear } from './points.mjs';
import { decodeRecords } from './recordCodec.mjs';
import { removeSupersededFeatures } from './supersededFeatures.mjs';

/** Added to an older extract's node ids, to keep them apart from unrelated nodes with equal ids. */
const NODE_ID_STRIDE = 2 ** 44;
/** A node with the same id in two extracts is the same node if it moved no further than this. */
const MAX_NODE_MOVE_M = 50;
/** Two extracts with one id this close together number their objects alike. */
const MAX_UNMOVED_DISTANCE_M = 1;
const POINT_LAYERS = ['nodes', 'areas', 'places'];

/**
 * @typedef {Record<'ways' | 'nodes' | 'areas' | 'places', import('./tileFeatures.mjs').Feature[]>}
 *   TileFeatures
 */

/** Decodes the results of `readChunk` for one extract and one tile. @returns {TileFeatures} */
export function decodeFeatures(sections) {
  const layers = { ways: [], nodes: [], areas: [], places: [] };
  for (const section of sections) {
    for (const feature of decodeRecords(section)) layers[feature.layer].push(feature);
  }
  // A concatenation of overlapping extracts repeats ways, as do squares that share a member.
  return { ...layers, ways: [...new Map(layers.ways.map((way) => [way.id, way])).values()] };
}

/** Finds a merged node, by the id that it had in its extract, in a way that is not merged yet. */
const findPoint = ({ nodeIds, points }, mergedNodeId) =>
  points[nodeIds.indexOf(mergedNodeId % NODE_ID_STRIDE)] ?? null;

const hasCommonNode = (way, mergedWay) =>
  mergedWay.nodeIds.some((nodeId, index) =>
    arePointsNear(mergedWay.points[index], findPoint(way, nodeId), MAX_NODE_MOVE_M),
  );

/** Returns the older ways that have no newer copy. A copy that lacks nodes gets them, in place. */
function findUniqueWays(newerWays, olderWays, hasCommonIds) {
  const newerWaysById = new Map(newerWays.map((way) => [way.id, way]));
  const newerGeometries = new Set(newerWays.map(({ points }) => points.join()));
  return olderWays.filter((way) => {
    const copy = hasCommonIds && newerWaysById.get(way.id);
    if (!copy || !hasCommonNode(way, copy)) return !newerGeometries.has(way.points.join());
    copy.points = copy.points.map((point, index) => point ?? findPoint(way, copy.nodeIds[index]));
    return false;
  });
}

/** Like `findUniqueWays`, for the other layers. A partial copy gets the older, whole geometry. */
function findUniqueFeatures(newerFeatures, olderFeatures, hasCommonIds) {
  const getIdKey = ({ type, id }) => `${type}/${id}`;
  const getContentKey = ({ point, tags }) => JSON.stringify([point, tags]);
  const newerFeaturesById = new Map(newerFeatures.map((feature) => [getIdKey(feature), feature]));
  const newerContentKeys = new Set(newerFeatures.map(getContentKey));
  return olderFeatures.filter((feature) => {
    const copy = newerFeaturesById.get(getIdKey(feature));
    const toleranceM = Math.max(MAX_NODE_MOVE_M, feature.sizeM ?? 0, copy?.sizeM ?? 0);
    const isRelated = hasCommonIds || isEqual(feature.tags, copy?.tags);
    if (!isRelated || !arePointsNear(feature.point, copy?.point, toleranceM)) {
      return !newerContentKeys.has(getContentKey(feature));
    }
    if (copy.isPartial && !feature.isPartial) Object.assign(copy, feature, { tags: copy.tags });
    return false;
  });
}

function indexNodes(ways) {
  const nodesById = new Map();
  const nodesByPosition = new Map();
  for (const { nodeIds, points } of ways) {
    points.forEach((point, index) => {
      if (!point) return;
      const node = { id: nodeIds[index], point };
      nodesById.set(node.id % NODE_ID_STRIDE, node);
      nodesByPosition.set(point.join(), node);
    });
  }
  return { nodesById, nodesByPosition };
}

const hasUnmovedNode = (ways, { nodesById }) =>
  ways.some(({ nodeIds, points }) =>
    nodeIds.some((id, index) =>
      arePointsNear(points[index], nodesById.get(id)?.point, MAX_UNMOVED_DISTANCE_M),
    ),
  );

/**
 * Gives the nodes of `older` the ids and positions that they have in the newer ways, or unused ids.
 */
function joinNodes(older, { nodesById, nodesByPosition }, { hasCommonIds, idOffset }) {
  function resolveNode(id, point) {
    const sameIdNode = nodesById.get(id);
    if (hasCommonIds && arePointsNear(point, sameIdNode?.point, MAX_NODE_MOVE_M)) return sameIdNode;
    return nodesByPosition.get(point?.join()) ?? { id: id + idOffset, point };
  }

  return {
    ...older,
    nodes: older.nodes.map((node) => ({ ...node, ...resolveNode(node.id, node.point) })),
    ways: older.ways.map((way) => {
      const nodes = way.nodeIds.map((id, index) => resolveNode(id, way.points[index]));
      return {
        ...way,
        nodeIds: nodes.map(({ id }) => id),
        points: nodes.map(({ point }) => point),
      };
    }),
  };
}

/** Orders ways and areas by position, so that the graph does not depend on how the data was cut. */
function sortFeatures({ ways, nodes, areas, places }) {
  const comparePoints = (a, b) => (a && b ? a[0] - b[0] || a[1] - b[1] : Boolean(a) - Boolean(b));
  const compareWays = (a, b) =>
    comparePoints(a.points[0], b.points[0]) ||
    comparePoints(a.points[1], b.points[1]) ||
    a.id - b.id;
  return {
    ways: ways.toSorted(compareWays),
    nodes,
    areas: areas.toSorted((a, b) => comparePoints(a.point, b.point) || a.id - b.id),
    places,
  };
}

/**
 * @param {{ features: TileFeatures, laterSourceCount: number }[]} sources Newest first.
 * @returns {TileFeatures}
 */
export function mergeExtracts(sources) {
  const merged = { ...sources[0].features };
  for (let index = 1; index < sources.length; index++) {
    const { features, laterSourceCount } = sources[index];
    const nodeIndex = indexNodes(merged.ways);
    const hasCommonIds = hasUnmovedNode(features.ways, nodeIndex);
    const unique = { ways: findUniqueWays(merged.ways, features.ways, hasCommonIds) };
    for (const layer of POINT_LAYERS) {
      unique[layer] = findUniqueFeatures(merged[layer], features[layer], hasCommonIds);
    }

    const remaining = removeSupersededFeatures(unique, {
      newerWays: merged.ways,
      laterWayLists: sources.slice(0, laterSourceCount).map((source) => source.features.ways),
      hasCommonIds,
      copyCount: features.ways.length - unique.ways.length,
    });
    const joined = joinNodes(remaining, nodeIndex, {
      hasCommonIds,
      idOffset: index * NODE_ID_STRIDE,
    });
    for (const layer of Object.keys(merged)) merged[layer] = merged[layer].concat(joined[layer]);
  }
  return sortFeatures(merged);
}
