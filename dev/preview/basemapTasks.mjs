// The tasks that buildBasemap.mjs runs in worker threads.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import concaveman from 'concaveman';
import { extent, greatest, pairs } from 'd3-array';
import simplify from 'simplify-js';

import { getTileBoxE6, toDegrees } from '../../functions/regions/tileGrid.js';
import { getGreenKind } from '../../scripts/regions/greenTags.mjs';
import { decodeFeatures, mergeExtracts } from '../../scripts/regions/partition/mergeExtracts.mjs';
import { listLines } from '../../scripts/regions/partition/points.mjs';
import { readChunk } from '../../scripts/regions/partition/spillFile.mjs';
import { projectCoordinate } from './projection.mjs';

export * from '../../scripts/regions/partition/partitionTasks.mjs';

// Lengths are in the world units of projection.mjs.
const SIMPLIFY_TOLERANCE = 2;
const MIN_HULL_EDGE_LENGTH = 300;
const HULL_CONCAVITY = 1.5;

const PATH_HIGHWAYS = new Set(['footway', 'path', 'steps', 'cycleway', 'track', 'service']);
const UNBUILT_HIGHWAYS = new Set(['proposed', 'construction']);
const LABELED_PLACES = new Set(['suburb', 'neighbourhood', 'village']);
const LAYERS_BY_GREEN_KIND = { park: 'parks', water: 'water', waterLine: 'streams' };

function getWayLayer({ highway }) {
  if (/^(motorway|trunk|primary|secondary)/.test(highway)) return 'majorRoads';
  if (PATH_HIGHWAYS.has(highway)) return 'paths';
  return UNBUILT_HIGHWAYS.has(highway) ? null : 'streets';
}

function getAreaLayer(tags) {
  if (tags.natural === 'beach') return 'beaches';
  return tags.leisure === 'golf_course' ? 'parks' : LAYERS_BY_GREEN_KIND[getGreenKind(tags)];
}

const projectPoint = ([lonE6, latE6]) =>
  projectCoordinate({ latitude: toDegrees(latE6), longitude: toDegrees(lonE6) }).map(Math.round);

function projectLine(points) {
  const vertices = points.map(projectPoint).map(([x, y]) => ({ x, y }));
  return simplify(vertices, SIMPLIFY_TOLERANCE).map(({ x, y }) => [x, y]);
}

const getSegmentLength = ([[x1, y1], [x2, y2]]) => Math.hypot(x2 - x1, y2 - y1);

const createShape = (layer, lines, name) => ({ layer, name, lines: lines.map(projectLine) });

function listLabels(places, shapes) {
  const placeLabels = places
    .filter(({ tags }) => tags.name && LABELED_PLACES.has(tags.place))
    .map(({ tags, point }) => ({ name: tags.name, point: projectPoint(point) }));
  const streetLabels = shapes
    .filter(({ name }) => name)
    .map(({ name, lines }) => ({ name, segment: greatest(pairs(lines[0]), getSegmentLength) }));
  return [...placeLabels, ...streetLabels];
}

/** An extract need not hold a coastline, so the land is the outline of everything mapped on it. */
function getLandOutline(shapes) {
  const points = shapes
    .filter(({ layer }) => layer !== 'water')
    .flatMap(({ lines }) => lines.flat());
  return points.length > 2 ? concaveman(points, HULL_CONCAVITY, MIN_HULL_EDGE_LENGTH) : [];
}

/**
 * Writes `{ shapes: [{ layer, lines }], labels: [{ name, point } | { name, segment }] }`, and
 * resolves to the tile's entry in the basemap's index.
 */
export async function writeBasemapTile({ tileId, sources, hasAllNeighbors, outputDirectory }) {
  const { ways, areas, places } = mergeExtracts(
    sources.map(({ laterSourceCount, chunks }) => ({
      laterSourceCount,
      features: decodeFeatures(chunks.map(readChunk)),
    })),
  );
  const shapes = [
    ...areas.map(({ tags, rings, lines }) =>
      createShape(getAreaLayer(tags), rings.length > 0 ? rings : lines),
    ),
    ...ways.map(({ tags, points }) => createShape(getWayLayer(tags), listLines(points), tags.name)),
  ].filter(({ layer, lines }) => layer && lines.length > 0);

  const [west, south, east, north] = getTileBoxE6(tileId);
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ].map(projectPoint);
  const isInland = hasAllNeighbors && !areas.some(({ tags }) => tags.natural === 'coastline');
  const land = { layer: 'land', lines: [isInland ? corners : getLandOutline(shapes)] };

  const fileName = `${tileId}.json`;
  const tile = {
    shapes: [land, ...shapes.map(({ name, ...shape }) => shape)],
    labels: listLabels(places, shapes),
  };
  await writeFile(path.join(outputDirectory, fileName), JSON.stringify(tile));
  return { fileName, bounds: [0, 1].map((axis) => extent(corners, (corner) => corner[axis])) };
}
