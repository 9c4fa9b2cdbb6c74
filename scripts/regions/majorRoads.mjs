import { getHighwayClass, isTunnel } from './footAccess.mjs';

/** A road's proximity at a distance is `weight * exp(-distanceM / decayM)`. */
const PROXIMITY_PARAMETERS = new Map([
  ['motorway', { weight: 1, decayM: 150 }],
  ['trunk', { weight: 1, decayM: 150 }],
  ['primary', { weight: 0.7, decayM: 50 }],
  ['secondary', { weight: 0.4, decayM: 50 }],
]);

/** A position within this distance of a major road counts towards `majorRoadShare`. */
export const MAJOR_ROAD_DISTANCE_M = 50;

/** Lists the major roads that are not in tunnels, as `{ vertices, weight, decayM }`. */
export function findMajorRoads({ ways }, wayGeometry) {
  return ways.flatMap((way) => {
    const parameters = PROXIMITY_PARAMETERS.get(getHighwayClass(way.tags));
    if (!parameters || isTunnel(way.tags)) return [];
    return wayGeometry.getLines(way).map((vertices) => ({ vertices, ...parameters }));
  });
}
