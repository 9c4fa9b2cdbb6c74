import CheapRuler from 'cheap-ruler';
import { toDegrees } from '../../functions/regions/tileGrid.js';

/**
 * @typedef {{ x: number, y: number }} Point Metres east and north of a tile's centre.
 * @typedef {Point & { lonE6: number, latE6: number, nodeId: number }} Vertex A point with its
 *   position in microdegrees. Ways that share a node share the vertex object.
 */

/** An equirectangular projection centred on `[west, south, east, north]` in microdegrees. */
export function createProjection([west, south, east, north]) {
  const originLonE6 = (west + east) / 2;
  const originLatE6 = (south + north) / 2;
  const ruler = new CheapRuler(toDegrees(originLatE6), 'meters');
  const metersPerLonE6 = ruler.distance([0, 0], [toDegrees(1), 0]);
  const metersPerLatE6 = ruler.distance([0, 0], [0, toDegrees(1)]);
  return {
    /** @returns {Vertex} */
    createVertex: (lonE6, latE6, nodeId = 0) => ({
      x: (lonE6 - originLonE6) * metersPerLonE6,
      y: (latE6 - originLatE6) * metersPerLatE6,
      lonE6,
      latE6,
      nodeId,
    }),
    unprojectPoint: ({ x, y }) => ({
      lonE6: originLonE6 + x / metersPerLonE6,
      latE6: originLatE6 + y / metersPerLatE6,
    }),
  };
}

// Math.hypot is several times slower, and the build calls this hundreds of millions of times.
const getNorm = (dx, dy) => Math.sqrt(dx * dx + dy * dy);

export const getDistanceM = (from, to) => getNorm(to.x - from.x, to.y - from.y);

export function getLineLengthM(points) {
  let lengthM = 0;
  for (let i = 1; i < points.length; i++) lengthM += getDistanceM(points[i - 1], points[i]);
  return lengthM;
}

/** Returns `[minX, minY, maxX, maxY]`, grown by `marginM` on every side. */
export function getBoundingBox(points, marginM = 0) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    box[0] = Math.min(box[0], x - marginM);
    box[1] = Math.min(box[1], y - marginM);
    box[2] = Math.max(box[2], x + marginM);
    box[3] = Math.max(box[3], y + marginM);
  }
  return box;
}

/** Divides a line into `count` equal parts and returns the midpoint of each. */
export function sampleLine(points, count) {
  const stepM = getLineLengthM(points) / count;
  if (stepM === 0) return Array(count).fill({ x: points[0].x, y: points[0].y });

  const samples = [];
  let offsetM = stepM / 2;
  for (let i = 1; i < points.length; i++) {
    const from = points[i - 1];
    const to = points[i];
    const lengthM = getDistanceM(from, to);
    for (; offsetM < lengthM; offsetM += stepM) {
      const fraction = offsetM / lengthM;
      samples.push({
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      });
    }
    offsetM -= lengthM;
  }
  return samples;
}

export function getDistanceToSegmentM({ x, y }, { from, to }) {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const projection = ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const fraction = Math.min(Math.max(projection, 0), 1);
  return getNorm(from.x + dx * fraction - x, from.y + dy * fraction - y);
}
