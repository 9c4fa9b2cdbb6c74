import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { getAqiCategory } from './aqi';
import { createRouteAqiSeries, getEstimate } from './aqiSeries';
import { rankRoutes } from './ranking';
import { explainRanking } from './reasons';
import { getTargetDistanceM } from './routeRequest';
import { TIER_LIMITS } from './tiers';
import { getCompassDirection } from '../utils/polyline';

/** Does all the per-point work on routes once, so that ranking any hour needs only lookups. */
export function createCandidates(routes, grid) {
  return routes.map((route) => ({
    ...route,
    compassDirection: getCompassDirection(route.polyline),
    aqiSeries: createRouteAqiSeries(route.polyline, grid),
  }));
}

/**
 * Ranks every candidate for a start at `startMs`, cuts the list to the tier's limit, and explains
 * what remains. The route with `requiredRouteId` takes the last position if it ranks below that.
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
  const rankedRoutes = rankRoutes({ routes, targetDistanceM, startMs, occurrences });
  const visibleRoutes = rankedRoutes.slice(0, TIER_LIMITS[tier].routeCount);
  const requiredRoute = rankedRoutes.find(({ id }) => id === requiredRouteId);
  if (requiredRoute && !visibleRoutes.includes(requiredRoute)) {
    visibleRoutes[visibleRoutes.length - 1] = requiredRoute;
  }
  return explainRanking(visibleRoutes, { targetDistanceM, hasDestination });
}

/**
 * Builds the routes × hours table. `bestCell` has the lowest AQI among the hours that have a
 * baseline (around a window, or daytime without one), so that it is never a night-time outlier.
 * The earliest hour wins a tie.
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
  const comparableCells = rows
    .flatMap(({ cells }) => cells)
    .filter(({ hour, estAqi }) => hour.baseline && estAqi !== null);
  const [bestCell = null] = sortBy(comparableCells, ['estAqi', 'hour.startMs', 'meanAqi']);
  return { rows, bestCell };
}
