import range from 'lodash/range';
import simplify from 'simplify-js';

import { getDistanceM, toPosition } from '../utils/geo';
import {
  findFarthestPoint,
  getPointAtOffset,
  measurePolyline,
  projectPolyline,
  slicePath,
} from '../utils/polyline';

const MAX_WAYPOINT_COUNT = 8;
const INITIAL_TOLERANCE_DEG = 0.0001;
const TOLERANCE_GROWTH_FACTOR = 1.2;
const ROUND_TRIP_END_GAP_M = 50;
const MAX_START_DISTANCE_M = 100;
const MIN_APPLE_WAYPOINT_VERSION = { major: 18, minor: 4 };

function formatPoint([lat, lon]) {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

/** Returns the at most 8 interior points that best preserve the polyline's shape. */
function chooseWaypoints(polyline) {
  let vertices = projectPolyline(polyline);
  let toleranceDeg = INITIAL_TOLERANCE_DEG;
  do {
    vertices = simplify(vertices, toleranceDeg, true);
    toleranceDeg *= TOLERANCE_GROWTH_FACTOR;
  } while (vertices.length - 2 > MAX_WAYPOINT_COUNT);
  return vertices.slice(1, -1).map(({ point }) => point);
}

/** Shortens a round trip in steps of 50 m until its last point differs from its first. */
function trimRoundTrip(polyline) {
  const path = measurePolyline(polyline);
  const endM = range(path.lengthM - ROUND_TRIP_END_GAP_M, 0, -ROUND_TRIP_END_GAP_M).find(
    (offsetM) => formatPoint(getPointAtOffset(path, offsetM)) !== formatPoint(polyline[0]),
  );
  return slicePath(path, 0, endM);
}

/**
 * Lists the maps apps that can show directions, the system's first. 'appleLegacy' is Apple Maps before
 * iOS 18.4, whose links take no waypoints.
 *
 * @returns {('apple' | 'appleLegacy' | 'google')[]}
 */
export function listMapsApps({ platform, osVersion, isGoogleMapsInstalled }) {
  if (platform !== 'ios') return ['google'];
  const [major, minor = 0] = osVersion.split('.').map(Number);
  const hasWaypoints =
    major === MIN_APPLE_WAYPOINT_VERSION.major
      ? minor >= MIN_APPLE_WAYPOINT_VERSION.minor
      : major > MIN_APPLE_WAYPOINT_VERSION.major;
  const systemApp = hasWaypoints ? 'apple' : 'appleLegacy';
  return isGoogleMapsInstalled ? [systemApp, 'google'] : [systemApp];
}

/** @returns {'waypoints' | 'endPoint' | 'farthestPoint'} The part of a route that its link carries. */
export function getDirectionsScope({ routeType }, mapsApp) {
  if (mapsApp !== 'appleLegacy') return 'waypoints';
  return routeType === 'oneWay' ? 'endPoint' : 'farthestPoint';
}

/** Returns the link's points after the origin: any waypoints, then the destination. */
function listStops(route, mapsApp) {
  const { polyline, routeType } = route;
  const scope = getDirectionsScope(route, mapsApp);
  if (scope === 'endPoint') return [polyline.at(-1)];
  if (scope === 'farthestPoint') return [findFarthestPoint(polyline)];
  const points = routeType === 'oneWay' ? polyline : trimRoundTrip(polyline);
  return [...chooseWaypoints(points), points.at(-1)];
}

/** Appends the `[name, value]` parameters that have a value. */
function createUrl(baseUrl, parameters) {
  return `${baseUrl}?${new URLSearchParams(parameters.filter(([, value]) => value))}`;
}

const URL_FACTORIES = {
  apple: ({ origin, waypoints, destination }) =>
    createUrl('https://maps.apple.com/directions', [
      ['source', origin],
      ...waypoints.map((waypoint) => ['waypoint', waypoint]),
      ['destination', destination],
      ['mode', 'walking'],
    ]),
  appleLegacy: ({ origin, destination }) =>
    createUrl('https://maps.apple.com/', [
      ['saddr', origin],
      ['daddr', destination],
      ['dirflg', 'w'],
    ]),
  google: ({ origin, waypoints, destination }) =>
    createUrl('https://www.google.com/maps/dir/', [
      ['api', '1'],
      ['travelmode', 'walking'],
      ['origin', origin],
      ['destination', destination],
      ['waypoints', waypoints.join('|')],
    ]),
};

/**
 * Creates a walking-directions link. It has no origin when `userPosition` (or null) is at the route's
 * start, because a maps app only previews a route from any origin but the user's position.
 */
export function createDirectionsUrl({ route, mapsApp, userPosition }) {
  const [start] = route.polyline;
  const isUserAtStart =
    userPosition && getDistanceM(userPosition, toPosition(start)) <= MAX_START_DISTANCE_M;
  const stops = listStops(route, mapsApp).map(formatPoint);
  return URL_FACTORIES[mapsApp]({
    origin: isUserAtStart ? null : formatPoint(start),
    waypoints: stops.slice(0, -1),
    destination: stops.at(-1),
  });
}
