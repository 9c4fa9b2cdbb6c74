// Turns OpenStreetMap elements into features, and assigns each to the tiles that need it.
import flatMap from 'lodash/flatMap.js';
import { listTileIdsE6 } from '../../../functions/regions/tileGrid.js';
import { isGazetteerTagKey, isSearchable } from '../../gazetteer/searchableTags.mjs';
import { getGreenKind, hasMinGreenArea } from '../greenTags.mjs';
import { isRestrictedArea } from '../groundsTags.mjs';
import { isPassageNode } from '../nodeAccess.mjs';
import { assembleShape, closeRing, splitShapeByTile } from './areaShapes.mjs';
import { getPointBox, getPointDistanceM, growBox, listLines } from './points.mjs';

/** A tile gets every way and area within this distance, so it sees what its neighbours see. */
export const TILE_MARGIN_M = 500;
/** The elevation on a bridge or in a tunnel comes from both of its ends. */
export const STRUCTURE_MARGIN_M = 3000;
/** A suburb or a village names the places around it. */
const SETTLEMENT_MARGIN_M = 5000;
const AREA_RELATION_TYPES = new Set(['multipolygon', 'boundary']);

/**
 * @typedef {{ wayId: number, role?: string, isHighway?: boolean, nodeIds: number[],
 *   points: (number[] | null)[] }} Part A way's geometry. It is empty if the extract lacks the way.
 * @typedef {{ type: 'way' | 'relation', id: number, tags: object, parts: Part[] }} Element
 *
 * @typedef {object} Feature
 * @property {'ways' | 'nodes' | 'areas' | 'places'} layer
 * @property {'node' | 'way' | 'relation'} type
 * @property {number} id
 * @property {object} tags
 * @property {number[]} [nodeIds] In `ways`, which are the ways with a `highway` tag.
 * @property {(number[] | null)[]} [points] In `ways`.
 * @property {number[]} [point] In the other layers: the position, or the centre of the whole
 *   element.
 * @property {number} [sizeM] In `places` and `areas`: the diagonal of the bounding box.
 * @property {boolean} [isPartial] In `places` and `areas`: the extract lacks part of the geometry.
 *   An area also has the fields of `assembleShape`.
 */

const isRelevantArea = (tags) => getGreenKind(tags) !== null || isRestrictedArea(tags);

export const isRelevantWay = (tags) =>
  Boolean(tags.highway) || isRelevantArea(tags) || isSearchable(tags);

export const isRelevantRelation = (tags) =>
  AREA_RELATION_TYPES.has(tags.type) && isRelevantWay(tags);

export const isPartialElement = ({ parts }) =>
  parts.some(({ points }) => points.length === 0 || points.includes(null));

const listTilesNear = (points, marginM) => listTileIdsE6(growBox(getPointBox(points), marginM));

/** Locates an area at the centre of its bounding box, and a line at its middle node. */
export function locatePoints(points, { isArea }) {
  const [west, south, east, north] = getPointBox(points);
  const center = [Math.round((west + east) / 2), Math.round((south + north) / 2)];
  return {
    point: isArea ? center : points[points.length >> 1],
    sizeM: Math.round(getPointDistanceM([west, south], [east, north])),
  };
}

function pickPlaceTags(tags) {
  const placeTags = {};
  for (const key in tags) if (isGazetteerTagKey(key)) placeTags[key] = tags[key];
  return placeTags;
}

function addHighway(writer, tags, { wayId, nodeIds, points }) {
  const marginM = tags.bridge || tags.tunnel ? STRUCTURE_MARGIN_M : TILE_MARGIN_M;
  const tileIds = new Set(listLines(points).flatMap((line) => listTilesNear(line, marginM)));
  writer.add(tileIds, { layer: 'ways', type: 'way', id: wayId, tags, nodeIds, points });
}

/** @param {import('./spillFile.mjs').SpillWriter} writer Keyed by tile id. */
export function addNodeFeatures(writer, { id, tags, point }) {
  if (isPassageNode(tags)) {
    writer.add(listTilesNear([point], TILE_MARGIN_M), {
      layer: 'nodes',
      type: 'node',
      id,
      tags,
      point,
    });
  }
  if (isSearchable(tags)) {
    const tileIds = listTilesNear([point], tags.place ? SETTLEMENT_MARGIN_M : TILE_MARGIN_M);
    writer.add(tileIds, { layer: 'places', type: 'node', id, tags: pickPlaceTags(tags), point });
  }
}

/** Like `addNodeFeatures`, for a way or a relation. @param {Element} element */
export function addElementFeatures(writer, element) {
  const { type, id, tags, parts } = element;
  const isClosed = type === 'relation' || parts[0].nodeIds[0] === parts[0].nodeIds.at(-1);
  if (tags.highway) {
    // The members of a pedestrian square become ways, unless they are ways already.
    for (const part of parts) if (!part.isHighway) addHighway(writer, tags, part);
    if (!isClosed) return;
  }

  const isArea = isRelevantArea(tags);
  const isPlace = !tags.highway && isSearchable(tags);
  if (!isArea && !isPlace) return;
  const points = flatMap(parts, (part) => part.points).filter(Boolean);
  if (points.length === 0) return;
  const location = locatePoints(points, { isArea: isClosed });
  const feature = { type, id, tags, ...location, isPartial: isPartialElement(element) };

  if (isPlace)
    writer.add(listTilesNear([location.point], TILE_MARGIN_M), {
      layer: 'places',
      ...feature,
      tags: pickPlaceTags(tags),
    });
  if (isArea) {
    // Closing what an extract has of a large lake's shore could enclose a peninsula instead.
    const kind = getGreenKind(tags);
    const isLinear = kind === 'waterLine' || (kind === 'water' && feature.isPartial);
    // A closed way that lacks nodes still encloses what lies between the others.
    const isRing = type === 'way' && isClosed && !isLinear;
    const shape = assembleShape(isRing ? [{ points: closeRing(points) }] : parts, { isLinear });
    const isNeededAtAnySize = feature.isPartial || kind === 'excluded' || isRestrictedArea(tags);
    if (!isNeededAtAnySize && !hasMinGreenArea(shape)) return;
    for (const [tileId, tileShape] of splitShapeByTile(shape, TILE_MARGIN_M)) {
      writer.add([tileId], { layer: 'areas', ...feature, areaM2: shape.areaM2, ...tileShape });
    }
  }
}
