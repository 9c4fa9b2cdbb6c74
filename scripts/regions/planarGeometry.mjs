import CheapRuler from 'cheap-ruler';
import { toDegrees } from '../../functions/regions/tileGrid.js';

/** @typedef {{ xs: number[], ys: number[], vertices: Vertex[] }} Samples Along `vertices`. */

/**
 * A position in microdegrees, and in metres east (`x`) and north (`y`) of a tile's centre. Ways
 * that share a node share the vertex object.
 */
export class Vertex {
  constructor(x, y, lonE6, latE6, nodeId) {
    this.x = x;
    this.y = y;
    this.lonE6 = lonE6;
    this.latE6 = latE6;
    this.nodeId = nodeId;
  }

  /** A spread copy would have its own hidden class in V8, and slow every geometry loop. */
  clone() {
    return new Vertex(this.x, this.y, this.lonE6, this.latE6, this.nodeId);
  }
}

/** An equirectangular projection centred on `[west, south, east, north]` in microdegrees. */
export function createProjection([west, south, east, north]) {
  const originLonE6 = (west + east) / 2;
  const originLatE6 = (south + north) / 2;
  const ruler = new CheapRuler(toDegrees(originLatE6), 'meters');
  const metersPerLonE6 = ruler.distance([0, 0], [toDegrees(1), 0]);
  const metersPerLatE6 = ruler.distance([0, 0], [0, toDegrees(1)]);
  return {
    createVertex(lonE6, latE6, nodeId = 0) {
      const x = (lonE6 - originLonE6) * metersPerLonE6;
      const y = (latE6 - originLatE6) * metersPerLatE6;
      return new Vertex(x, y, lonE6, latE6, nodeId);
    },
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

/** Divides a line into `count` equal parts. @returns {Samples} The midpoint of each. */
export function sampleLine(vertices, count) {
  const stepM = getLineLengthM(vertices) / count;
  const xs = [];
  const ys = [];
  let offsetM = stepM / 2;
  for (let i = 1; i < vertices.length; i++) {
    const from = vertices[i - 1];
    const to = vertices[i];
    const lengthM = getDistanceM(from, to);
    for (; offsetM <= lengthM && xs.length < count; offsetM += stepM) {
      const fraction = offsetM / (lengthM || 1);
      xs.push(from.x + (to.x - from.x) * fraction);
      ys.push(from.y + (to.y - from.y) * fraction);
    }
    offsetM -= lengthM;
  }
  return { xs, ys, vertices };
}

/** The share of `distancesM` that are at most `maxDistanceM`. */
export function getShareAtMost(distancesM, maxDistanceM) {
  let count = 0;
  for (let i = 0; i < distancesM.length; i++) if (distancesM[i] <= maxDistanceM) count++;
  return count / distancesM.length;
}
