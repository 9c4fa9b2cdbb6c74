import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import concaveman from 'concaveman';
import { greatest, pairs } from 'd3-array';
import simplify from 'simplify-js';

import {
  DEFAULT_EXTRACT_DIRECTORY,
  listExtractPaths,
} from '../../scripts/regions/extractFiles.mjs';
import { MISSING_NODE } from '../../scripts/regions/osmData.mjs';
import { readExtract } from '../../scripts/regions/readExtract.mjs';
import { projectCoordinate } from './projection.mjs';

const SCRIPT_PATH = fileURLToPath(import.meta.url);
const DEFAULT_OUTPUT_PATH = fileURLToPath(new URL('../public/basemap.json', import.meta.url));

// Lengths are in the world units of projection.mjs.
const SIMPLIFY_TOLERANCE = 2;
const MIN_HULL_EDGE_LENGTH = 300;

const matchesTag = (value, ...expectedValues) => expectedValues.includes(value);

function getLayerName({ highway, natural, waterway, leisure, landuse }) {
  if (/^(motorway|trunk|primary|secondary)/.test(highway)) return 'majorRoads';
  if (matchesTag(highway, 'footway', 'path', 'steps', 'cycleway', 'track', 'service'))
    return 'paths';
  if (highway) return matchesTag(highway, 'proposed', 'construction') ? null : 'streets';
  if (natural === 'water' || waterway === 'riverbank') return 'water';
  if (matchesTag(waterway, 'river', 'stream', 'canal')) return 'streams';
  if (matchesTag(natural, 'beach', 'sand', 'bare_rock')) return 'beaches';
  const isPark =
    matchesTag(leisure, 'park', 'garden', 'golf_course', 'nature_reserve') ||
    matchesTag(landuse, 'grass', 'recreation_ground', 'forest', 'meadow');
  return isPark ? 'parks' : null;
}

const projectNode = (latitude, longitude) =>
  projectCoordinate({ latitude, longitude }).map(Math.round);

const measureSegment = ([[x1, y1], [x2, y2]]) => Math.hypot(x2 - x1, y2 - y1);

function simplifyPoints(points) {
  const vertices = points.map(([x, y]) => ({ x, y }));
  return simplify(vertices, SIMPLIFY_TOLERANCE).map(({ x, y }) => [x, y]);
}

/** Returns `{ shapes: [{ layer, points }], labels: [{ name, point } | { name, segment }] }`. */
function createRegionBasemap({ nodeLats, nodeLons, nodes, ways }) {
  const shapes = [];
  const labels = nodes
    .filter(({ tags }) => tags.name && matchesTag(tags.place, 'suburb', 'neighbourhood'))
    .map(({ lat, lon, tags }) => ({ name: tags.name, point: projectNode(lat, lon) }));
  const mappedPoints = [];

  for (const { tags, nodeIndices } of ways) {
    const layer = getLayerName(tags);
    const indices = nodeIndices.filter((index) => index !== MISSING_NODE);
    if (!layer || indices.length < 2) continue;
    const wayPoints = indices.map((index) => projectNode(nodeLats[index], nodeLons[index]));
    mappedPoints.push(...wayPoints);
    const points = simplifyPoints(wayPoints);
    shapes.push({ layer, points });
    if (tags.highway && tags.name) {
      labels.push({ name: tags.name, segment: greatest(pairs(points), measureSegment) });
    }
  }

  // An extract need not hold a coastline, so the land is the outline of everything that is mapped.
  shapes.push({ layer: 'land', points: concaveman(mappedPoints, 1.5, MIN_HULL_EDGE_LENGTH) });
  return { shapes, labels };
}

async function describeFile(filePath) {
  const { size, mtimeMs } = await stat(filePath);
  return `${path.basename(filePath)}:${size}:${mtimeMs}`;
}

/** Resolves to null when the output is missing or truncated. */
async function readOutputFingerprint(outputPath) {
  try {
    return JSON.parse(await readFile(outputPath, 'utf8')).fingerprint;
  } catch {
    return null;
  }
}

/** Writes the basemap of the extracts that the region build reads, unless it is up to date. */
export async function buildPreviewBasemap({
  extractDirectory = DEFAULT_EXTRACT_DIRECTORY,
  outputPath = DEFAULT_OUTPUT_PATH,
} = {}) {
  const extractPaths = await listExtractPaths(extractDirectory);
  const fingerprint = (await Promise.all([SCRIPT_PATH, ...extractPaths].map(describeFile))).join();
  if (fingerprint === (await readOutputFingerprint(outputPath))) return;

  const regions = [];
  for (const extractPath of extractPaths) {
    regions.push(createRegionBasemap(await readExtract(extractPath)));
  }
  const shapes = regions.flatMap((region) => region.shapes);
  const labels = regions.flatMap((region) => region.labels);
  await writeFile(outputPath, JSON.stringify({ fingerprint, shapes, labels }));
}
