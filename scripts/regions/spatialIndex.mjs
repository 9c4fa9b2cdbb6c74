import Flatbush from 'flatbush';
import { getBoundingBox, getDistanceM } from './planarGeometry.mjs';

const MIN_PARALLEL_COSINE = Math.cos((25 * Math.PI) / 180);

/** Returns `findItems(box)`, which lists the `items` whose `getBox(item)` intersects `box`. */
export function createBoxSearch(items, getBox) {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...getBox(item));
  index.finish();
  return (box) => index.search(box[0], box[1], box[2], box[3]).map((itemIndex) => items[itemIndex]);
}

/** From the point (`x`, `y`) to the segment from the origin to (`dx`, `dy`). */
function getSquaredDistance(x, y, dx, dy) {
  const fraction = Math.min(Math.max((x * dx + y * dy) / (dx * dx + dy * dy || 1), 0), 1);
  const offsetX = dx * fraction - x;
  const offsetY = dy * fraction - y;
  return offsetX * offsetX + offsetY * offsetY;
}

/**
 * A spatial index of the segments of lines, which are `{ vertices }`. The build spends most of its
 * time here, so segments are indices into typed arrays, and the inner loops allocate nothing.
 */
export class SegmentIndex {
  #index = null;
  #lines = [];
  /** For each segment: the x and y of its start, and the x and y from there to its end. */
  #coordinates;

  /** A search also finds the segments that lie up to `line.reachM` outside its box. */
  constructor(lines) {
    let segmentCount = 0;
    for (const { vertices } of lines) segmentCount += vertices.length - 1;
    this.#coordinates = new Float64Array(4 * segmentCount);
    if (segmentCount === 0) return;

    this.#index = new Flatbush(segmentCount);
    for (const line of lines) this.#addLine(line, line.vertices, line.reachM ?? 0);
    this.#index.finish();
  }

  #addLine(line, vertices, reachM) {
    for (let i = 1; i < vertices.length; i++) {
      const from = vertices[i - 1];
      const to = vertices[i];
      const offset = 4 * this.#lines.length;
      this.#lines.push(line);
      this.#coordinates[offset] = from.x;
      this.#coordinates[offset + 1] = from.y;
      this.#coordinates[offset + 2] = to.x - from.x;
      this.#coordinates[offset + 3] = to.y - from.y;
      this.#index.add(
        Math.min(from.x, to.x) - reachM,
        Math.min(from.y, to.y) - reachM,
        Math.max(from.x, to.x) + reachM,
        Math.max(from.y, to.y) + reachM,
      );
    }
  }

  #findSegments(box) {
    return this.#index?.search(box[0], box[1], box[2], box[3]) ?? [];
  }

  #getSquaredDistance(segment, x, y) {
    const coordinates = this.#coordinates;
    const offset = 4 * segment;
    return getSquaredDistance(
      x - coordinates[offset],
      y - coordinates[offset + 1],
      coordinates[offset + 2],
      coordinates[offset + 3],
    );
  }

  /** Lists the lines with a segment in `box`, once for each such segment. */
  findLines(box) {
    return this.#findSegments(box).map((segment) => this.#lines[segment]);
  }

  hasSegmentWithin(x, y, distanceM) {
    const box = [x - distanceM, y - distanceM, x + distanceM, y + distanceM];
    for (const segment of this.#findSegments(box)) {
      if (this.#getSquaredDistance(segment, x, y) <= distanceM * distanceM) return true;
    }
    return false;
  }

  /**
   * Maps each `line.group` with a segment in `box` to every sample's distance from those segments.
   * `ignoredGroup` is left out.
   * @param {import('./planarGeometry.mjs').Samples} samples
   * @returns {Map<any, number[]>}
   */
  measureDistancesM({ xs, ys }, box, ignoredGroup) {
    const distancesByGroup = new Map();
    for (const segment of this.#findSegments(box)) {
      const { group } = this.#lines[segment];
      if (group === ignoredGroup) continue;
      if (!distancesByGroup.has(group))
        distancesByGroup.set(
          group,
          xs.map(() => Infinity),
        );
      const distancesM = distancesByGroup.get(group);
      for (let i = 0; i < xs.length; i++) {
        const distanceM = Math.sqrt(this.#getSquaredDistance(segment, xs[i], ys[i]));
        if (distanceM < distancesM[i]) distancesM[i] = distanceM;
      }
    }
    return distancesByGroup;
  }

  /** Length of the part of the line through `vertices` that `segment` runs beside. */
  #getParallelLengthM(vertices, segment, maxDistanceM) {
    const x = this.#coordinates[4 * segment];
    const y = this.#coordinates[4 * segment + 1];
    const dx = this.#coordinates[4 * segment + 2];
    const dy = this.#coordinates[4 * segment + 3];
    const minProjectionM = MIN_PARALLEL_COSINE * Math.sqrt(dx * dx + dy * dy);
    let totalM = 0;
    for (let i = 1; i < vertices.length; i++) {
      const from = vertices[i - 1];
      const lengthM = getDistanceM(from, vertices[i]);
      const unitX = (vertices[i].x - from.x) / lengthM;
      const unitY = (vertices[i].y - from.y) / lengthM;
      const projectionM = dx * unitX + dy * unitY;
      // The comparison is also false for NaN, which a part of zero length gives.
      if (!(Math.abs(projectionM) >= minProjectionM)) continue;

      const offsetM = (x - from.x) * unitX + (y - from.y) * unitY;
      const startM = Math.max(Math.min(offsetM, offsetM + projectionM), 0);
      const endM = Math.min(Math.max(offsetM, offsetM + projectionM), lengthM);
      const middleM = (startM + endM) / 2;
      const squaredGap = this.#getSquaredDistance(
        segment,
        from.x + unitX * middleM,
        from.y + unitY * middleM,
      );
      if (endM > startM && squaredGap <= maxDistanceM * maxDistanceM) totalM += endM - startM;
    }
    return totalM;
  }

  /** Maps each line that runs beside `vertices` to the length in metres over which it does. */
  getParallelLengthsM(vertices, maxDistanceM) {
    const lengthsByLine = new Map();
    for (const segment of this.#findSegments(getBoundingBox(vertices, maxDistanceM))) {
      const line = this.#lines[segment];
      if (line.vertices === vertices) continue;
      const lengthM = this.#getParallelLengthM(vertices, segment, maxDistanceM);
      if (lengthM > 0) lengthsByLine.set(line, (lengthsByLine.get(line) ?? 0) + lengthM);
    }
    return lengthsByLine;
  }
}
