// Most ways have no `lit` tag. Streets among houses are taken to have lamps, and the other untagged
// ways to be lit only near such a street.
import once from 'lodash/once.js';
import { sampleLine } from './planarGeometry.mjs';
import { SegmentIndex } from './spatialIndex.mjs';

const URBAN_HIGHWAYS = new Set(['residential', 'living_street', 'pedestrian']);
/** A road this close to an urban street is in the built-up area. */
const BUILT_UP_DISTANCE_M = 250;
/** A path this close to a lit street is lit by the lamps of that street. */
const LAMP_RANGE_M = 25;

function isMiddleWithin({ vertices }, index, distanceM) {
  const { xs, ys } = sampleLine(vertices, 1);
  return index.hasSegmentWithin(xs[0], ys[0], distanceM);
}

const isUrban = ({ profile }) => URBAN_HIGHWAYS.has(profile.highwayClass) || profile.isSidewalk;
const isStreet = (edge) => edge.profile.wayType === 'street' || isUrban(edge);

/** @param {import('./walkableEdges.mjs').Edge[]} edges @returns {Set<object>} */
export function findLitEdges(edges) {
  const urbanIndex = new SegmentIndex(edges.filter(isUrban));
  const isLitStreet = (edge) =>
    edge.profile.isLit ?? (isUrban(edge) || isMiddleWithin(edge, urbanIndex, BUILT_UP_DISTANCE_M));
  const litStreets = edges.filter((edge) => isStreet(edge) && isLitStreet(edge));

  // Many rural tiles have no path.
  const getLitStreetIndex = once(() => new SegmentIndex(litStreets));
  const isLitPath = (edge) =>
    edge.profile.isLit ?? isMiddleWithin(edge, getLitStreetIndex(), LAMP_RANGE_M);
  return new Set(litStreets.concat(edges.filter((edge) => !isStreet(edge) && isLitPath(edge))));
}
