// A polyline is an array of `[lat, lon]` points. An offset is a distance along it from its start.
// Polylines are never mutated, so results are memoized by their identity.
import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import sortedLastIndex from 'lodash/sortedLastIndex';
import { weakMapMemoize } from 'reselect';

import { createRuler, getBearingDeg, toPosition } from './geo';

const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
];

/** Returns `{ polyline, offsetsM, lengthM }`, where `offsetsM[i]` is the offset of point `i`. */
export const measurePolyline = weakMapMemoize((polyline) => {
  const ruler = createRuler(polyline[0][0]);
  const offsetsM = [0];
  for (let index = 1; index < polyline.length; index += 1) {
    const [fromLat, fromLon] = polyline[index - 1];
    const [toLat, toLon] = polyline[index];
    offsetsM.push(offsetsM[index - 1] + ruler.distance([fromLon, fromLat], [toLon, toLat]));
  }
  return { polyline, offsetsM, lengthM: offsetsM.at(-1) };
});

/** Returns the index of the first point of the edge that contains `offsetM`. */
export function getEdgeIndex({ offsetsM }, offsetM) {
  return clamp(sortedLastIndex(offsetsM, offsetM) - 1, 0, offsetsM.length - 2);
}

/** Returns the `[lat, lon]` point at `offsetM`. `path` is a result of `measurePolyline`. */
export function getPointAtOffset(path, offsetM) {
  const index = getEdgeIndex(path, offsetM);
  const edgeLengthM = path.offsetsM[index + 1] - path.offsetsM[index];
  const fraction = edgeLengthM && clamp((offsetM - path.offsetsM[index]) / edgeLengthM, 0, 1);
  const [fromLat, fromLon] = path.polyline[index];
  const [toLat, toLon] = path.polyline[index + 1];
  return [fromLat + (toLat - fromLat) * fraction, fromLon + (toLon - fromLon) * fraction];
}

/** Returns the polyline between two offsets. `path` is a result of `measurePolyline`. */
export function slicePath(path, startM, endM) {
  return [
    getPointAtOffset(path, startM),
    ...path.polyline.slice(getEdgeIndex(path, startM) + 1, getEdgeIndex(path, endM) + 1),
    getPointAtOffset(path, endM),
  ];
}

/** Returns `{ x, y, point }` per point, on a plane whose unit is one degree of latitude. */
export function projectPolyline(polyline) {
  const lonScale = Math.cos((polyline[0][0] * Math.PI) / 180);
  return polyline.map((point) => ({ x: point[1] * lonScale, y: point[0], point }));
}

/** Returns the point with the greatest straight-line distance from the first point. */
export function findFarthestPoint(polyline) {
  const ruler = createRuler(polyline[0][0]);
  const start = [polyline[0][1], polyline[0][0]];
  return maxBy(polyline, (point) => ruler.distance(start, [point[1], point[0]]));
}

/** Returns one of eight compass directions, from the first point to the farthest point. */
export const getCompassDirection = weakMapMemoize((polyline) => {
  const farthest = toPosition(findFarthestPoint(polyline));
  const bearingDeg = getBearingDeg(toPosition(polyline[0]), farthest);
  return COMPASS_DIRECTIONS[Math.round(bearingDeg / 45) % COMPASS_DIRECTIONS.length];
});

/** True when a polyline's second half retraces its first exactly. */
export function isRetraced(polyline) {
  return polyline.every((point, index) => isEqual(point, polyline.at(-1 - index)));
}
