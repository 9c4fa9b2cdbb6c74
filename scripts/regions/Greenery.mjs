import { greatest, least, rollups, sum } from 'd3-array';
import { getGreenKind } from './greenTags.mjs';
import { getBoundingBox, getDistance, getLineLength, getRingArea } from './planarGeometry.mjs';
import { createBoxSearch, SegmentIndex } from './spatialIndex.mjs';
import { joinLines } from './topology.mjs';

const GREEN_DISTANCE_M = 30;
const MIN_AREA_M2 = 5000;
/** A ring that the extract's boundary cut open is closed if the gap is at most this share of it. */
const MAX_RING_GAP_SHARE = 0.35;

/** Returns `{ kind, name, outlines, rings, areaM2, box }`; `rings` are the closed `outlines`. */
function createFeature({ tags, wayMembers }, wayGeometry) {
  const kind = getGreenKind(tags);
  const memberLines = wayMembers.flatMap(({ role, way }) =>
    wayGeometry.getLines(way).map((vertices) => ({ vertices, role })),
  );
  const outlines = joinLines(memberLines, () => true);
  const rings = outlines
    .filter(({ vertices }) => {
      const gapM = getDistance(vertices[0], vertices.at(-1));
      return kind !== 'waterLine' && gapM <= MAX_RING_GAP_SHARE * getLineLength(vertices);
    })
    .map(({ vertices, lines }) => ({ vertices: [...vertices, vertices[0]], role: lines[0].role }));
  return {
    kind,
    name: tags.natural === 'coastline' ? null : (tags.name ?? null),
    outlines,
    rings,
    areaM2: sum(rings, ({ vertices, role }) => getRingArea(vertices) * (role === 'inner' ? -1 : 1)),
    box: getBoundingBox(outlines.flatMap(({ vertices }) => vertices)),
  };
}

function createFeatures({ ways, relations }, wayGeometry) {
  const isRelevant = ({ tags }) => getGreenKind(tags) !== null;
  const isArea = ({ tags }) => tags.type === 'multipolygon' || tags.type === 'boundary';
  return [
    ...ways.filter(isRelevant).map((way) => ({ tags: way.tags, wayMembers: [{ way }] })),
    ...relations.filter(isArea).filter(isRelevant),
  ].map((element) => createFeature(element, wayGeometry));
}

function createFeatureIndex(features, getLines) {
  return new SegmentIndex(
    features.flatMap((feature) => getLines(feature).map(({ vertices }) => ({ vertices, feature }))),
  );
}

/** Returns the name that occurs in at least half of `nameLists`, or null. */
function findDominantName(nameLists) {
  const counts = rollups(
    nameLists.flatMap((names) => [...new Set(names)].filter(Boolean)),
    (occurrences) => occurrences.length,
    (name) => name,
  );
  const [name, count] = greatest(counts, (entry) => entry[1]) ?? [];
  return count >= nameLists.length / 2 ? name : null;
}

/** The parks, woods and watersides of an extract. */
export class Greenery {
  #findAreas;
  #ringIndex;
  #outlineIndex;
  #greenFeatures;

  constructor(osmData, wayGeometry) {
    const features = createFeatures(osmData, wayGeometry).filter(
      ({ kind, outlines, rings, areaM2 }) =>
        kind === 'excluded' || areaM2 >= MIN_AREA_M2 || rings.length < outlines.length,
    );
    const areas = features.filter(({ areaM2 }) => areaM2 > 0);
    this.#findAreas = createBoxSearch(areas, ({ box }) => box);
    this.#ringIndex = createFeatureIndex(areas, ({ rings }) => rings);

    const greenFeatures = features.filter((feature) => !this.#isExcluded(feature));
    this.#greenFeatures = new Set(greenFeatures);
    this.#outlineIndex = createFeatureIndex(greenFeatures, ({ outlines }) => outlines);
  }

  /** True for an excluded area and for what lies inside one, such as a wood in a cemetery. */
  #isExcluded({ kind, outlines }) {
    const isInExcludedArea = (point) =>
      this.#findAreasAt(point).some((area) => area.kind === 'excluded');
    return (
      kind === 'excluded' || outlines.every(({ vertices }) => vertices.every(isInExcludedArea))
    );
  }

  /** Even-odd test with a ray from the point to the east side of each area's box. */
  #findAreasAt({ x, y }) {
    const crossesRay = ({ from, to }) =>
      from.y > y !== to.y > y && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y);
    return this.#findAreas([x, y, x, y]).filter((area) => {
      const crossings = this.#ringIndex
        .findSegments([x, y, area.box[2], y])
        .filter((segment) => segment.line.feature === area && crossesRay(segment));
      return crossings.length % 2 === 1;
    });
  }

  /**
   * Describes the surroundings of an edge from evenly spaced `samples` along it.
   * @returns {{ greenShare: number, enclosingParkName: ?string, outdoorPlaceName: ?string }}
   *   `outdoorPlaceName` is the park or water that most of the edge is in or beside.
   */
  describeSamples(samples) {
    const nearSegments = this.#outlineIndex.findSegmentsNearEach(samples, GREEN_DISTANCE_M);
    const surroundings = samples.map((sample, index) => {
      const areas = this.#findAreasAt(sample);
      if (areas.some(({ kind }) => kind === 'excluded')) return { features: [] };
      const greenAreas = areas.filter((area) => this.#greenFeatures.has(area));
      const namedParks = greenAreas.filter(({ kind, name }) => kind === 'park' && name);
      return {
        features: [...greenAreas, ...nearSegments[index].map(({ line }) => line.feature)],
        parkName: least(namedParks, ({ areaM2 }) => areaM2)?.name,
      };
    });

    const greenCount = surroundings.filter(({ features }) => features.length > 0).length;
    if (greenCount === 0) return { greenShare: 0, enclosingParkName: null, outdoorPlaceName: null };
    const enclosingParkName = findDominantName(surroundings.map(({ parkName }) => [parkName]));
    const nearbyNames = surroundings.map(({ features }) => features.map(({ name }) => name));
    return {
      greenShare: greenCount / samples.length,
      enclosingParkName,
      outdoorPlaceName: enclosingParkName ?? findDominantName(nearbyNames),
    };
  }
}
