import flatten from 'lodash/flatten.js';
import { getBoundingBox } from './planarGeometry.mjs';
import { createBoxSearch, SegmentIndex } from './spatialIndex.mjs';

/** A ring's segments are grouped into rows of this height, so that a test reads only one row. */
const ROW_HEIGHT_M = 100;

const getRow = (y) => Math.floor(y / ROW_HEIGHT_M);

function groupSegmentsByRow(rings) {
  const segmentsByRow = new Map();
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const segment = { from: ring[i - 1], to: ring[i] };
      const lastRow = getRow(Math.max(segment.from.y, segment.to.y));
      for (let row = getRow(Math.min(segment.from.y, segment.to.y)); row <= lastRow; row++) {
        if (segmentsByRow.has(row)) segmentsByRow.get(row).push(segment);
        else segmentsByRow.set(row, [segment]);
      }
    }
  }
  return segmentsByRow;
}

/** The projected shape of an area feature, with the `properties` that its user needs. */
export class Area {
  #rings;
  #segmentsByRow;

  /** @param {import('./partition/areaShapes.mjs').Shape} shape */
  constructor({ rings, lines }, projection, properties) {
    const projectLine = (points) =>
      points.map((point) => projection.createVertex(point[0], point[1]));
    this.#rings = rings.map(projectLine);
    this.outlines = [...this.#rings, ...lines.map(projectLine)];
    this.properties = properties;
  }

  /** Even-odd test with a ray to the east. */
  containsPoint(x, y) {
    this.#segmentsByRow ??= groupSegmentsByRow(this.#rings);
    let isInside = false;
    for (const { from, to } of this.#segmentsByRow.get(getRow(y)) ?? []) {
      if (from.y > y === to.y > y) continue;
      if (x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y)) isInside = !isInside;
    }
    return isInside;
  }
}

export class AreaIndex {
  #findAreas;
  #outlineIndex;

  /** @param {Area[]} areas */
  constructor(areas) {
    this.#findAreas = createBoxSearch(areas, ({ outlines }) => getBoundingBox(flatten(outlines)));
    this.#outlineIndex = new SegmentIndex(
      areas.flatMap((area) => area.outlines.map((vertices) => ({ vertices, group: area }))),
    );
  }

  /** Whether the bounding box of `points` intersects that of an area. */
  hasAreaNear(points) {
    return this.#findAreas(getBoundingBox(points)).length > 0;
  }

  containsPoint(point) {
    return this.#findAreas(getBoundingBox([point])).some((area) =>
      area.containsPoint(point.x, point.y),
    );
  }

  /**
   * Measures the areas around `samples`, which should lie close together.
   * @returns {{ properties: object, distancesM: number[] }[]} For each area that has a sample
   *   inside it or within `maxDistanceM`, each sample's distance from its outline. It is negative
   *   inside, and exact up to `maxDistanceM`.
   */
  measureAreas(samples, maxDistanceM) {
    const box = getBoundingBox(samples.vertices, maxDistanceM);
    const areas = this.#findAreas(box);
    if (areas.length === 0) return [];
    const distancesByArea = this.#outlineIndex.measureDistancesM(samples, box);

    const { xs, ys } = samples;
    const measurements = [];
    for (const area of areas) {
      // With no outline nearby, all samples are on the same side of it.
      if (!distancesByArea.has(area)) {
        if (!area.containsPoint(xs[0], ys[0])) continue;
        measurements.push({ properties: area.properties, distancesM: xs.map(() => -Infinity) });
        continue;
      }
      const distancesM = distancesByArea.get(area);
      for (let i = 0; i < xs.length; i++) {
        if (area.containsPoint(xs[i], ys[i])) distancesM[i] = -distancesM[i];
      }
      if (distancesM.some((distanceM) => distanceM <= maxDistanceM)) {
        measurements.push({ properties: area.properties, distancesM });
      }
    }
    return measurements;
  }
}
