// Most ways have no `lit` tag. Streets among houses are taken to have lamps, and the other untagged
// ways to be lit only near such a street.
import { sampleLine } from './planarGeometry.mjs';
import { SegmentIndex } from './spatialIndex.mjs';

const URBAN_HIGHWAYS = new Set(['residential', 'living_street', 'pedestrian']);
/** A road this close to an urban street is in the built-up area. */
const BUILT_UP_DISTANCE_M = 250;
/** A path this close to a lit street is lit by the lamps of that street. */
const LAMP_RANGE_M = 25;
const SAMPLE_COUNT = 3;

const isMostlyWithin = ({ vertices }, index, distanceM) =>
  sampleLine(vertices, SAMPLE_COUNT).filter((sample) => index.hasSegmentWithin(sample, distanceM))
    .length >
  SAMPLE_COUNT / 2;

/** @param {import('./walkableEdges.mjs').Edge[]} edges @returns {Set<object>} */
export function findUnlitEdges(edges) {
  const isUrban = ({ profile }) => URBAN_HIGHWAYS.has(profile.highwayClass) || profile.isSidewalk;
  const isStreet = (edge) => edge.profile.wayType === 'street' || isUrban(edge);
  const urbanIndex = new SegmentIndex(edges.filter(isUrban));
  const isLitStreet = (edge) =>
    edge.profile.isLit ??
    (isUrban(edge) ||
      urbanIndex.hasSegmentWithin(sampleLine(edge.vertices, 1)[0], BUILT_UP_DISTANCE_M));

  const litStreets = new Set(edges.filter(isStreet).filter(isLitStreet));
  const litStreetIndex = new SegmentIndex(litStreets);
  const isLitPath = (edge) =>
    edge.profile.isLit ?? isMostlyWithin(edge, litStreetIndex, LAMP_RANGE_M);
  return new Set(
    edges.filter((edge) => !(isStreet(edge) ? litStreets.has(edge) : isLitPath(edge))),
  );
}
