import { EdgeFlag, FULL_SHARE, TRAFFIC_LEVEL_SCALE } from '../../functions/regions/edgeFacts.js';
import { sampleLine } from './planarGeometry.mjs';
import { MAJOR_ROAD_DISTANCE_M, ROADSIDE_DISTANCE_M } from './traffic.mjs';

/** An edge is measured in equal parts of at most this length, each at two samples. */
const MAX_PART_LENGTH_M = 25;
/** A gentler bend is no turn to a walker. */
const MAX_FREE_BEND_DEG = 30;

export const encodeShare = (share) => Math.round(Math.min(share, 1) * FULL_SHARE);

const getBearingDeg = (from, to) => (Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI;

/** Sums the corners inside an edge, which the search does not see as junctions. */
function getCornerAngleDeg(samples) {
  let totalDeg = 0;
  for (let i = 4; i < samples.length; i += 2) {
    const changeDeg = Math.abs(
      getBearingDeg(samples[i - 2], samples[i]) - getBearingDeg(samples[i - 4], samples[i - 2]),
    );
    totalDeg += Math.max(Math.min(changeDeg, 360 - changeDeg) - MAX_FREE_BEND_DEG, 0);
  }
  return Math.round(totalDeg);
}

function encodeTrafficLevels(traffic) {
  const levels = [];
  for (let i = 0; i < traffic.length; i += 2) {
    levels.push(Math.round(((traffic[i].level + traffic[i + 1].level) / 2) * TRAFFIC_LEVEL_SCALE));
  }
  return levels;
}

/**
 * Computes what a tile stores about an edge besides its geometry and connections.
 * @param {import('./walkableEdges.mjs').Edge} edge
 * @param {{ greenery, measureTraffic, unlitEdges, getAccessRestrictions }} surroundings
 */
export function getEdgeAttributes(
  edge,
  { greenery, measureTraffic, unlitEdges, getAccessRestrictions },
) {
  const { vertices, lengthM, profile } = edge;
  const samples = sampleLine(vertices, 2 * (Math.ceil(lengthM / MAX_PART_LENGTH_M) || 1));
  const traffic = measureTraffic(samples, profile);
  const greeneryFacts = greenery.describeSamples(samples, profile);
  const getShare = (predicate) => encodeShare(traffic.filter(predicate).length / samples.length);

  return {
    name: profile.name ?? greeneryFacts.enclosingParkName,
    outdoorPlaceName: greeneryFacts.outdoorPlaceName,
    highwayClass: profile.highwayClass,
    wayType: profile.wayType,
    flags:
      profile.flags |
      (unlitEdges.has(edge) ? EdgeFlag.UNLIT : 0) |
      (greeneryFacts.isInLargePark ? EdgeFlag.LARGE_PARK : 0),
    cornerAngleDeg: getCornerAngleDeg(samples),
    trafficLevels: encodeTrafficLevels(traffic),
    majorRoadShare: getShare(
      ({ majorRoadDistanceM }) => majorRoadDistanceM <= MAJOR_ROAD_DISTANCE_M,
    ),
    greenShare: getShare(
      ({ majorRoadDistanceM }, index) =>
        greeneryFacts.greenSamples[index] && majorRoadDistanceM > ROADSIDE_DISTANCE_M,
    ),
    waterfrontShare: encodeShare(greeneryFacts.waterfrontShare),
    accessRestrictions: getAccessRestrictions(profile.schedules),
  };
}
