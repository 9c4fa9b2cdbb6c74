import { bisectLeft } from 'd3-array';

/** The value in `nodeIndices` of a node that the extract does not contain. */
export const MISSING_NODE = -1;

const NO_TAGS = Object.freeze({});

/**
 * @typedef {{ id: number, index: number, lat: number, lon: number, tags: object }} OsmNode
 * @typedef {{ id: number, tags: object, nodeIndices: number[] }} OsmWay `nodeIndices` point into
 *   `nodeLats` and `nodeLons`, or are MISSING_NODE. `tags` is `{}` for an untagged way.
 * @typedef {{ id: number, tags: object, wayMembers: { role: string, way: OsmWay }[],
 *   nodeMembers: { role: string, index: number }[] }} OsmRelation Members that the extract does
 *   not contain are omitted.
 *
 * @typedef {object} OsmData
 * @property {Float64Array} nodeLats Latitude of every node, by node index.
 * @property {Float64Array} nodeLons Longitude of every node, by node index.
 * @property {OsmNode[]} nodes The named nodes, places, addresses and barriers, with all tags.
 * @property {OsmWay[]} ways Every way except buildings with no name and no address.
 * @property {OsmRelation[]} relations Named relations and multipolygons.
 */

const isSearchable = (tags) => tags.name || tags.place || tags['addr:housenumber'];
const isRetainedNode = (tags) => isSearchable(tags) || tags.barrier;
const isRetainedWay = (tags) => isSearchable(tags) || tags.highway || !tags.building;
const isRetainedRelation = (tags) => tags.name || tags.type === 'multipolygon';

async function collectElements(elementBatches) {
  const elements = { ids: [], lats: [], lons: [], nodes: [], ways: [], relations: [] };
  for await (const batch of elementBatches) {
    for (const { type, id, lat, lon, refs, members, tags = NO_TAGS } of batch) {
      if (type === 'node') {
        elements.ids.push(id);
        elements.lats.push(lat);
        elements.lons.push(lon);
        if (isRetainedNode(tags)) elements.nodes.push({ id, lat, lon, tags });
      } else if (type === 'way' && isRetainedWay(tags)) {
        elements.ways.push({ id, tags, refs });
      } else if (type === 'relation' && isRetainedRelation(tags)) {
        elements.relations.push({ id, tags, members });
      }
    }
  }
  return elements;
}

/**
 * Resolves the references between parsed elements, which may come in any order.
 * @param {AsyncIterable<object[]> | object[][]} elementBatches The output of `OSMTransform`.
 * @returns {Promise<OsmData>}
 */
export async function createOsmData(elementBatches) {
  const { ids, lats, lons, nodes, ways, relations } = await collectElements(elementBatches);

  const sortedIds = Float64Array.from(ids).sort();
  const getNodeIndex = (id) => {
    const index = bisectLeft(sortedIds, id);
    return sortedIds[index] === id ? index : MISSING_NODE;
  };
  const nodeLats = new Float64Array(ids.length);
  const nodeLons = new Float64Array(ids.length);
  ids.forEach((id, inputIndex) => {
    const index = sortedIds[inputIndex] === id ? inputIndex : getNodeIndex(id);
    nodeLats[index] = lats[inputIndex];
    nodeLons[index] = lons[inputIndex];
  });

  const waysById = new Map();
  for (const { id, tags, refs } of ways) {
    waysById.set(id, { id, tags, nodeIndices: refs.map(getNodeIndex) });
  }

  return {
    nodeLats,
    nodeLons,
    nodes: nodes.map((node) => ({ ...node, index: getNodeIndex(node.id) })),
    ways: [...waysById.values()],
    relations: relations.map(({ id, tags, members }) => ({
      id,
      tags,
      wayMembers: members
        .filter(({ type, ref }) => type === 'way' && waysById.has(ref))
        .map(({ role, ref }) => ({ role, way: waysById.get(ref) })),
      nodeMembers: members
        .filter(({ type }) => type === 'node')
        .map(({ role, ref }) => ({ role, index: getNodeIndex(ref) }))
        .filter(({ index }) => index !== MISSING_NODE),
    })),
  };
}
