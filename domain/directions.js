import range from 'lodash/range';
import simplify from 'simplify-js';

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

// The Apple Maps link form that works on every iOS version takes no waypoints.
function createAppleMapsLink({ polyline, routeType }) {
  const isOneWay = routeType === 'oneWay';
  const query = new URLSearchParams({
    saddr: formatPoint(polyline[0]),
    daddr: formatPoint(isOneWay ? polyline.at(-1) : findFarthestPoint(polyline)),
    dirflg: 'w',
  });
  return {
    url: `https://maps.apple.com/?${query}`,
    scope: isOneWay ? 'endPoint' : 'farthestPoint',
  };
}

/** Shortens a round trip in steps of 50 m until its last point differs from its first. */
function trimRoundTrip(polyline) {
  const path = measurePolyline(polyline);
  const endM = range(path.lengthM - ROUND_TRIP_END_GAP_M, 0, -ROUND_TRIP_END_GAP_M).find(
    (offsetM) => formatPoint(getPointAtOffset(path, offsetM)) !== formatPoint(polyline[0]),
  );
  return slicePath(path, 0, endM);
}

function createGoogleMapsLink({ polyline, routeType }) {
  const points = routeType === 'oneWay' ? polyline : trimRoundTrip(polyline);
  const waypoints = chooseWaypoints(points).map(formatPoint).join('|');
  const query = new URLSearchParams({
    api: '1',
    travelmode: 'walking',
    origin: formatPoint(points[0]),
    destination: formatPoint(points.at(-1)),
    ...(waypoints && { waypoints }),
  });
  return { url: `https://www.google.com/maps/dir/?${query}`, scope: 'waypoints' };
}

/**
 * Creates a walking-directions link for the system maps app of `platform`.
 *
 * @returns {{ url: string, scope: 'endPoint' | 'farthestPoint' | 'waypoints' }} `scope` is the
 *   part of the route that the link carries.
 */
export function createDirectionsLink(route, platform) {
  return platform === 'ios' ? createAppleMapsLink(route) : createGoogleMapsLink(route);
}
