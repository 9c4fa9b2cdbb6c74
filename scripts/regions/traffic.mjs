// The one traffic model, behind both the search cost and the air estimate. The level at a position
// is the maximum, over the roads that are not in tunnels, of
// weight * exp(-max(distanceM - KERB_DISTANCE_M, 0) / decayM).
import { getHighwayClass, isTunnel } from './footAccess.mjs';
import { getBoundingBox } from './planarGeometry.mjs';
import { SegmentIndex } from './spatialIndex.mjs';

/** The weights follow the median NO2 excess measured by road class in four cities. */
const ROAD_CLASSES = new Map([
  ['motorway', { weight: 2, decayM: 80, isMajor: true }],
  ['trunk', { weight: 2, decayM: 80, isMajor: true }],
  ['primary', { weight: 1.2, decayM: 25, isMajor: true }],
  ['secondary', { weight: 1, decayM: 25, isMajor: true }],
  ['tertiary', { weight: 0.55, decayM: 25, isMajor: false }],
  ['unclassified', { weight: 0.5, decayM: 25, isMajor: false }],
]);
/** From a road's centre line to its sidewalk. */
const KERB_DISTANCE_M = 10;
/** A lower level counts as 0, which keeps a motorway's reach within a tile's margin. */
const MIN_TRAFFIC_LEVEL = 0.02;

/** A position within this distance of a major road counts towards `majorRoadShare`. */
export const MAJOR_ROAD_DISTANCE_M = 50;
/** From this level a position is not green, so that the green override promotes no roadside. */
export const ROADSIDE_TRAFFIC_LEVEL = 0.5;

const getReachM = ({ weight, decayM }) =>
  KERB_DISTANCE_M + decayM * Math.log(weight / MIN_TRAFFIC_LEVEL);

/**
 * Returns `measureTraffic(samples, profile)`, which gives the `levels` and the
 * `majorRoadDistancesM` of an edge's samples.
 * @param {import('./wayLines.mjs').WayLine[]} wayLines
 */
export function createTrafficModel(wayLines) {
  const roads = wayLines.flatMap(({ vertices, tags }) => {
    const roadClass = ROAD_CLASSES.get(getHighwayClass(tags));
    return roadClass && !isTunnel(tags)
      ? { vertices, group: roadClass, reachM: getReachM(roadClass) }
      : [];
  });
  const roadIndex = new SegmentIndex(roads);

  return function measureTraffic(samples, { highwayClass }) {
    // A road in a tunnel reaches no other way, but it does reach whoever walks along it.
    const ownClass = ROAD_CLASSES.get(highwayClass);
    const levels = samples.xs.map(() => ownClass?.weight ?? 0);
    const majorRoadDistancesM = samples.xs.map(() => Infinity);
    // On a minor road, other roads of its class can change neither result.
    const ignoredClass = ownClass?.isMajor ? null : ownClass;
    const distancesByClass = roadIndex.measureDistancesM(
      samples,
      getBoundingBox(samples.vertices),
      ignoredClass,
    );
    for (const [{ weight, decayM, isMajor }, distancesM] of distancesByClass) {
      for (let i = 0; i < levels.length; i++) {
        if (isMajor) majorRoadDistancesM[i] = Math.min(majorRoadDistancesM[i], distancesM[i]);
        if (weight <= levels[i]) continue;
        const level = weight * Math.exp(-Math.max(distancesM[i] - KERB_DISTANCE_M, 0) / decayM);
        if (level >= MIN_TRAFFIC_LEVEL) levels[i] = Math.max(levels[i], level);
      }
    }
    return { levels, majorRoadDistancesM };
  };
}
