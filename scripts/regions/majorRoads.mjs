import { getHighwayClass, isTunnel } from './footAccess.mjs';
import { joinLines } from './topology.mjs';

/** A road's proximity at a distance is `weight * exp(-distanceM / decayM)`. */
const PROXIMITY_PARAMETERS = {
  motorway: { weight: 1, decayM: 150 },
  trunk: { weight: 1, decayM: 150 },
  primary: { weight: 0.7, decayM: 50 },
  secondary: { weight: 0.4, decayM: 50 },
};

/** A position within this distance of a major road counts towards `majorRoadShare`. */
export const MAJOR_ROAD_DISTANCE_M = 50;

/** Lists the major roads that are not in tunnels, as `{ vertices, weight, decayM }`. */
export function findMajorRoads({ ways }, wayGeometry) {
  return Object.entries(PROXIMITY_PARAMETERS).flatMap(([highway, { weight, decayM }]) => {
    const lines = ways
      .filter(({ tags }) => getHighwayClass(tags) === highway && !isTunnel(tags))
      .flatMap((way) => wayGeometry.getLines(way).map((vertices) => ({ vertices })));
    return joinLines(lines, () => true).map(({ vertices }) => ({ vertices, weight, decayM }));
  });
}
