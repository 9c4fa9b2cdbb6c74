import Flatbush from 'flatbush';
import { getBoundingBox, getDistanceM, getDistanceToSegmentM } from './planarGeometry.mjs';

const MIN_PARALLEL_COSINE = Math.cos((25 * Math.PI) / 180);

/** Returns `findItems(box)`, which lists the `items` whose `getBox(item)` intersects `box`. */
export function createBoxSearch(items, getBox) {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...getBox(item));
  index.finish();
  return (box) => index.search(...box).map((itemIndex) => items[itemIndex]);
}

/** Length of the part of the segment `from`-`to` that `other` runs beside. */
function getParallelLengthM(from, to, other, maxDistanceM) {
  const lengthM = getDistanceM(from, to);
  const unitX = (to.x - from.x) / lengthM;
  const unitY = (to.y - from.y) / lengthM;
  const fromOffsetM = (other.from.x - from.x) * unitX + (other.from.y - from.y) * unitY;
  const toOffsetM = (other.to.x - from.x) * unitX + (other.to.y - from.y) * unitY;
  const cosine = Math.abs(toOffsetM - fromOffsetM) / getDistanceM(other.from, other.to);
  const startM = Math.max(Math.min(fromOffsetM, toOffsetM), 0);
  const endM = Math.min(Math.max(fromOffsetM, toOffsetM), lengthM);
  // The comparisons are also false for NaN, which a segment of zero length gives.
  if (!(cosine >= MIN_PARALLEL_COSINE && endM > startM)) return 0;

  const middleM = (startM + endM) / 2;
  const middle = { x: from.x + unitX * middleM, y: from.y + unitY * middleM };
  return getDistanceToSegmentM(middle, other) <= maxDistanceM ? endM - startM : 0;
}

/** A spatial index of the segments `{ from, to, line }` of lines, which are `{ vertices }`. */
export class SegmentIndex {
  /** `findSegments(box)` also finds the segments that lie up to `getMarginM(line)` outside `box`. */
  constructor(lines, getMarginM = () => 0) {
    const segments = [];
    for (const line of lines) {
      const { vertices } = line;
      for (let i = 1; i < vertices.length; i++) {
        segments.push({ from: vertices[i - 1], to: vertices[i], line });
      }
    }
    this.findSegments = createBoxSearch(segments, ({ from, to, line }) =>
      getBoundingBox([from, to], getMarginM(line)),
    );
  }

  hasSegmentWithin(point, distanceM) {
    return this.findSegments(getBoundingBox([point], distanceM)).some(
      (segment) => getDistanceToSegmentM(point, segment) <= distanceM,
    );
  }

  /** Maps each line that runs beside `vertices` to the length in metres over which it does. */
  getParallelLengths(vertices, maxDistanceM) {
    const lengthsByLine = new Map();
    for (const other of this.findSegments(getBoundingBox(vertices, maxDistanceM))) {
      if (other.line.vertices === vertices) continue;
      let lengthM = 0;
      for (let i = 1; i < vertices.length; i++) {
        lengthM += getParallelLengthM(vertices[i - 1], vertices[i], other, maxDistanceM);
      }
      if (lengthM === 0) continue;
      lengthsByLine.set(other.line, (lengthsByLine.get(other.line) ?? 0) + lengthM);
    }
    return lengthsByLine;
  }
}
