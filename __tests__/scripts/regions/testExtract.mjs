import CheapRuler from 'cheap-ruler';
import { writeArrayBuffer } from 'geotiff';
import pickBy from 'lodash/pickBy.js';
import { encodeDataBlob, encodeHeaderBlob } from '../../../dev/benchmarks/build/encodePbf.mjs';
import { toMicrodegrees } from '../../../functions/regions/tileGrid.js';

// Tests draw their maps in metres east and north of ORIGIN, as "x,y x,y …". Ways that have a point
// in common share a node there, and "?" is a node that the extract lacks. Four tiles meet at
// ORIGIN, so most maps also cross tile boundaries.

const ORIGIN = [10, 45];
const ruler = new CheapRuler(ORIGIN[1], 'meters');

/**
 * A model of 1 arc-second cells that reaches 3.9 km east and west of ORIGIN, and further north and
 * south.
 */
const MODEL_CELL_SIZE_DEG = 1 / 3600;
const MODEL_CELLS_PER_SIDE = 360;

export function getPosition(point) {
  const [lon, lat] = ruler.offset(ORIGIN, ...point.split(',').map(Number));
  return { lat, lon };
}

const getOffsetsM = (lat, lon) => [
  Math.sign(lon - ORIGIN[0]) * ruler.distance(ORIGIN, [lon, ORIGIN[1]]),
  Math.sign(lat - ORIGIN[1]) * ruler.distance(ORIGIN, [ORIGIN[0], lat]),
];

export const formatPoint = ([lat, lon]) => getOffsetsM(lat, lon).map(Math.round).join();

export const createWay = (points, tags) => ({ type: 'way', points: points.split(' '), tags });
export const createStreet = (points, name) => createWay(points, { highway: 'residential', name });
export const createNode = (point, tags) => ({ type: 'node', points: [point], tags });

export function createMultipolygon({ outer, inner = [] }, tags) {
  const createMembers = (role, lines) => lines.map((points) => ({ role, way: createWay(points) }));
  const members = [...createMembers('outer', outer), ...createMembers('inner', inner)];
  return { type: 'relation', members, tags: { type: 'multipolygon', ...tags } };
}

/** A grid of 100 m blocks from -`radiusM` to `radiusM`, with streets such as "Row -200". */
export function createStreetGrid(radiusM) {
  const offsets = Array.from({ length: radiusM / 50 + 1 }, (value, index) => index * 100 - radiusM);
  return offsets.flatMap((offset) => [
    createStreet(offsets.map((x) => `${x},${offset}`).join(' '), `Row ${offset}`),
    createStreet(offsets.map((y) => `${offset},${y}`).join(' '), `Column ${offset}`),
  ]);
}

/** Numbers drawn elements from 1, in their order, and returns `{ nodes, ways, relations }`. */
export function createOsmData(elements) {
  const nodesByPoint = new Map();
  const ways = [];
  const relations = [];
  function getNode(point) {
    if (!nodesByPoint.has(point)) {
      const { lat, lon } = getPosition(point);
      const id = nodesByPoint.size + 1;
      nodesByPoint.set(point, { id, latE6: toMicrodegrees(lat), lonE6: toMicrodegrees(lon) });
    }
    return nodesByPoint.get(point);
  }
  function addWay({ points, tags }) {
    const nodeIds = points.map((point) => (point === '?' ? 0 : getNode(point).id));
    return ways.push({ id: ways.length + 1, tags: pickBy(tags), nodeIds });
  }

  for (const element of elements) {
    if (element.type === 'node') getNode(element.points[0]).tags = element.tags;
    if (element.type === 'way') addWay(element);
    if (element.type === 'relation') {
      const members = element.members.map(({ role, way }) => ({
        type: 'way',
        role,
        id: addWay(way),
      }));
      relations.push({ id: relations.length + 1, tags: element.tags, members });
    }
  }
  return { nodes: [...nodesByPoint.values()], ways, relations };
}

/**
 * Returns a PBF file of the result of `createOsmData`. `options` are those of `encodeHeaderBlob`.
 */
export const encodeExtract = (osmData, options = {}) =>
  Buffer.concat([encodeHeaderBlob(options), encodeDataBlob(osmData, options.codec)]);

/** Returns a GeoTIFF whose cells hold `getElevationM(x, y)`. `metadata` overrides its tags. */
export function encodeElevationModel(getElevationM, metadata = {}) {
  const west = ORIGIN[0] - (MODEL_CELLS_PER_SIDE / 2) * MODEL_CELL_SIZE_DEG;
  const north = ORIGIN[1] + (MODEL_CELLS_PER_SIDE / 2) * MODEL_CELL_SIZE_DEG;
  const values = Float32Array.from({ length: MODEL_CELLS_PER_SIDE ** 2 }, (value, index) => {
    const lat = north - (Math.floor(index / MODEL_CELLS_PER_SIDE) + 0.5) * MODEL_CELL_SIZE_DEG;
    const lon = west + ((index % MODEL_CELLS_PER_SIDE) + 0.5) * MODEL_CELL_SIZE_DEG;
    return getElevationM(...getOffsetsM(lat, lon));
  });
  return Buffer.from(
    writeArrayBuffer(values, {
      width: MODEL_CELLS_PER_SIDE,
      height: MODEL_CELLS_PER_SIDE,
      ModelPixelScale: [MODEL_CELL_SIZE_DEG, MODEL_CELL_SIZE_DEG, 0],
      ModelTiepoint: [0, 0, 0, west, north, 0],
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
      ...metadata,
    }),
  );
}
