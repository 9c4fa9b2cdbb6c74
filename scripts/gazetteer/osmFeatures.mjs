import CheapRuler from 'cheap-ruler';
import { extent } from 'd3-array';

import { MISSING_NODE } from '../regions/osmData.mjs';

const AREA_RELATION_TYPES = new Set(['multipolygon', 'boundary']);
const ALIAS_KEY_PATTERN = /^(?:(?:alt|short|official|loc|int)_name|name:[a-z]{2,3}(?:-\w+)?)$/;

/**
 * @typedef {{ tags: object, lat: number, lon: number, sizeM: number, isNode?: boolean }} OsmFeature
 *   `sizeM` is the diagonal of the bounding box.
 */

export const hasAddress = (tags) => Boolean(tags['addr:housenumber'] && tags['addr:street']);

/** Returns the other names in `tags`: alternative, short, official and translated. */
export function listAliases(tags) {
  return Object.keys(tags)
    .filter((key) => ALIAS_KEY_PATTERN.test(key))
    .flatMap((key) => tags[key].split(';'));
}

/** Locates an area at the centre of its bounding box, and a line at its middle node. */
function createFeature({ nodeLats, nodeLons }, { tags, nodeIndices, isArea }) {
  const indices = nodeIndices.filter((index) => index !== MISSING_NODE);
  if (indices.length === 0) return null;

  const [south, north] = extent(indices, (index) => nodeLats[index]);
  const [west, east] = extent(indices, (index) => nodeLons[index]);
  const sizeM = new CheapRuler(south, 'meters').distance([west, south], [east, north]);
  if (isArea) return { tags, sizeM, lat: (south + north) / 2, lon: (west + east) / 2 };
  const middleIndex = indices[indices.length >> 1];
  return { tags, sizeM, lat: nodeLats[middleIndex], lon: nodeLons[middleIndex] };
}

/**
 * Returns every node, way and area relation with a name or a street address, as a point.
 * @returns {OsmFeature[]}
 */
export function listFeatures(osmData) {
  const isRelevant = ({ tags }) => tags.name || hasAddress(tags);
  const nodeFeatures = osmData.nodes
    .filter(isRelevant)
    .map(({ tags, lat, lon }) => ({ tags, lat, lon, sizeM: 0, isNode: true }));
  const wayFeatures = osmData.ways.filter(isRelevant).map(({ tags, nodeIndices }) => {
    const isArea = !tags.highway && nodeIndices[0] === nodeIndices.at(-1);
    return createFeature(osmData, { tags, nodeIndices, isArea });
  });
  const relationFeatures = osmData.relations
    .filter((relation) => isRelevant(relation) && AREA_RELATION_TYPES.has(relation.tags.type))
    .map(({ tags, wayMembers }) => {
      const nodeIndices = wayMembers.flatMap(({ way }) => way.nodeIndices);
      return createFeature(osmData, { tags, nodeIndices, isArea: true });
    });
  return [...nodeFeatures, ...wayFeatures, ...relationFeatures].filter(Boolean);
}
