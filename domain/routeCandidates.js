import minBy from 'lodash/minBy';

import { getAqiCategory } from './aqi';
import { createRouteAqiSeries, getEstimate } from './aqiSeries';
import { rankRoutes } from './ranking';
import { explainRanking } from './reasons';
import { getTargetDistanceM } from './routeRequest';
import { TIER_LIMITS } from './tiers';
import {
  findFarthestPoint,
  getCompassDirection,
  getPointAtOffset,
  measurePolyline,
} from '../utils/polyline';

/** Returns the point that carries a route's rank on the map. One-way routes can share their end. */
function getLabelPoint({ polyline, routeType }) {
  if (routeType !== 'oneWay') return findFarthestPoint(polyline);
  const path = measurePolyline(polyline);
  return getPointAtOffset(path, path.lengthM / 2);
}

/** Does all the per-point work on routes once, so that ranking any hour needs only lookups. */
export function createCandidates(routes, grid) {
  return routes.map((route) => ({
    ...route,
    labelPoint: getLabelPoint(route),
    compassDirection: getCompassDirection(route.polyline),
    aqiSeries: createRouteAqiSeries(route.polyline, grid),
  }));
}

/**
 * Ranks every candidate for a start at `startMs`, cuts the list to the tier's limit, and explains
 * what remains. The route with `requiredRouteId` is kept even when it ranks below the limit.
 */
export function rankCandidates({
  candidates,
  request,
  startMs,
  occurrences,
  tier,
  requiredRouteId,
}) {
  if (candidates.length === 0) return [];
  const routes = candidates.map((candidate) => {
    const estimate = getEstimate(candidate.aqiSeries, startMs);
    const { meanAqi, estAqi } = estimate;
    return { ...candidate, estimate, meanAqi, estAqi, category: getAqiCategory(estAqi) };
  });
  const hasDestination = Boolean(request.destination);
  const targetDistanceM = hasDestination
    ? minBy(routes, 'distanceM').distanceM
    : getTargetDistanceM(request);
  const visibleRoutes = rankRoutes({ routes, targetDistanceM, startMs, occurrences }).filter(
    ({ id }, index) => index < TIER_LIMITS[tier].routeCount || id === requiredRouteId,
  );
  return explainRanking(visibleRoutes, { targetDistanceM, hasDestination });
}

/**
 * Builds the routes × hours table. `bestCell` has the lowest AQI among the hours that have a
 * baseline (around a window, or daytime without one), so that it is never a night-time outlier.
 *
 * @returns {{ rows: { route, cells: { routeId, hour, estAqi }[] }[], bestCell }}
 */
export function createRouteHourTable(routes, hours) {
  const rows = routes.map((route) => ({
    route,
    cells: hours.map((hour) => {
      const { estAqi, meanAqi } = getEstimate(route.aqiSeries, hour.startMs);
      return { routeId: route.id, hour, estAqi, meanAqi };
    }),
  }));
  const comparableCells = rows.flatMap(({ cells }) => cells).filter(({ hour }) => hour.baseline);
  return { rows, bestCell: minBy(comparableCells, 'meanAqi') ?? null };
}
