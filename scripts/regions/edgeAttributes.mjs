import { EdgeFlag, FULL_SHARE, TRAFFIC_LEVEL_SCALE } from '../../functions/regions/edgeFacts.js';
import { getShareAtMost, sampleLine } from './planarGeometry.mjs';
import { MAJOR_ROAD_DISTANCE_M, ROADSIDE_TRAFFIC_LEVEL } from './traffic.mjs';

/** An edge is measured in equal parts of at most this length, each at two samples. */
const MAX_PART_LENGTH_M = 25;
/** A gentler bend is no turn to a walker. */
const MAX_FREE_BEND_DEG = 30;

export const encodeShare = (share) => Math.round(Math.min(share, 1) * FULL_SHARE);

/** Sums the corners inside an edge, which the search does not see as junctions. */
function getCornerAngleDeg({ xs, ys, vertices }) {
  if (vertices.length === 2) return 0;
  let totalDeg = 0;
  let previousDeg = 0;
  for (let i = 2; i < xs.length; i += 2) {
    const bearingDeg = (Math.atan2(xs[i] - xs[i - 2], ys[i] - ys[i - 2]) * 180) / Math.PI;
    const changeDeg = i > 2 ? Math.abs(bearingDeg - previousDeg) : 0;
    totalDeg += Math.max(Math.min(changeDeg, 360 - changeDeg) - MAX_FREE_BEND_DEG, 0);
    previousDeg = bearingDeg;
  }
  return Math.round(totalDeg);
}

function encodeTrafficLevels(sampleLevels) {
  const levels = [];
  for (let i = 0; i < sampleLevels.length; i += 2) {
    levels.push(Math.round(((sampleLevels[i] + sampleLevels[i + 1]) / 2) * TRAFFIC_LEVEL_SCALE));
  }
  return levels;
}

/**
 * Computes what a tile stores about an edge besides its geometry and connections.
 * @param {import('./walkableEdges.mjs').Edge} edge
 * @param {{ greenery, measureTraffic, litEdges, getAccessRestrictions }} surroundings
 */
export function getEdgeAttributes(
  edge,
  { greenery, measureTraffic, litEdges, getAccessRestrictions },
) {
  const { vertices, lengthM, profile } = edge;
  const samples = sampleLine(vertices, 2 * (Math.ceil(lengthM / MAX_PART_LENGTH_M) || 1));
  const { levels, majorRoadDistancesM } = measureTraffic(samples, profile);
  const greeneryFacts = greenery.describeSamples(samples, profile);
  const greenSamples = greeneryFacts.greenSamples.filter(
    (isGreen, index) => isGreen && levels[index] < ROADSIDE_TRAFFIC_LEVEL,
  );

  return {
    name: profile.name ?? greeneryFacts.enclosingParkName,
    outdoorPlaceName: greeneryFacts.outdoorPlaceName,
    highwayClass: profile.highwayClass,
    wayType: profile.wayType,
    flags:
      profile.flags |
      (litEdges.has(edge) ? 0 : EdgeFlag.UNLIT) |
      (greeneryFacts.isInLargePark ? EdgeFlag.LARGE_PARK : 0),
    cornerAngleDeg: getCornerAngleDeg(samples),
    trafficLevels: encodeTrafficLevels(levels),
    majorRoadShare: encodeShare(getShareAtMost(majorRoadDistancesM, MAJOR_ROAD_DISTANCE_M)),
    greenShare: encodeShare(greenSamples.length / levels.length),
    waterfrontShare: encodeShare(greeneryFacts.waterfrontShare),
    accessRestrictions: getAccessRestrictions(profile.schedules),
  };
}
