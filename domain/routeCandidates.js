import intersectionBy from 'lodash/intersectionBy';
import minBy from 'lodash/minBy';

import { estimateActivity } from './activity';
import { getAqiCategory, getTargetFit } from './aqi';
import { createRouteAqiSeries, getEstimate, getMeanEstimate } from './aqiSeries';
import { rankRoutes } from './ranking';
import { explainRanking } from './reasons';
import { getEndpoints } from './routeRequest';
import { isWaterfrontRoute } from './routeTraits';
import { getRouteWarnings } from './routeWarnings';
import { TIER_LIMITS } from './tiers';
import { compareWithDirectRoute, getMainRoadMinutes } from './traffic';
import { getCompassDirection, measurePolyline } from '../utils/polyline';

/** Does all the per-point work on routes once, so that ranking any hour needs only lookups. */
export function createCandidates(routes, grid) {
  return routes.map((route) => ({
    ...route,
    path: measurePolyline(route.polyline),
    compassDirection: getCompassDirection(route.polyline),
    mainRoadMinutes: getMainRoadMinutes(route),
    aqiSeries: createRouteAqiSeries(route, grid),
  }));
}

/** With a destination, the target is the shortest route. */
function getTarget(routes, { destination, targetDistanceM, targetDurationS }) {
  return destination
    ? { hasDestination: true, targetDistanceM: minBy(routes, 'distanceM').distanceM }
    : { hasDestination: false, targetDistanceM, targetDurationS };
}

/**
 * Keeps as many candidates as `tier` allows: those that rank best over all hours of the grid,
 * including one along the water if there is one. The result does not depend on a start time, so
 * every hour compares the same routes.
 */
export function limitCandidates({ candidates, request, tier }) {
  const { routeCount } = TIER_LIMITS[tier];
  if (candidates.length <= routeCount) return candidates;
  const routes = candidates.map((route) => ({
    ...route,
    estimate: getMeanEstimate(route.aqiSeries),
  }));
  const target = getTarget(routes, request);
  const rankedRoutes = rankRoutes({ routes, target, startMs: 0, occurrences: [] });
  const allowedRoutes = rankedRoutes.slice(0, routeCount);
  const waterfrontRoute = rankedRoutes.find(isWaterfrontRoute);
  if (waterfrontRoute && !allowedRoutes.includes(waterfrontRoute)) {
    allowedRoutes[routeCount - 1] = waterfrontRoute;
  }
  return intersectionBy(candidates, allowedRoutes, 'id');
}

/** Estimates, ranks and explains `candidates` for a start at `startMs`. */
export function rankCandidates({ candidates, request, directRoute, startMs, occurrences }) {
  if (candidates.length === 0) return [];
  const routes = candidates.map((route) => {
    const estimate = getEstimate(route.aqiSeries, startMs);
    const { estAqi } = estimate;
    const directComparison = directRoute ? compareWithDirectRoute(route, directRoute) : null;
    return { ...route, estimate, estAqi, category: getAqiCategory(estAqi), directComparison };
  });
  const target = getTarget(routes, request);
  return explainRanking(rankRoutes({ routes, target, startMs, occurrences }), target);
}

/**
 * Adds `activity`, `targetFit`, `warnings` and `isBestChoice` to the result of `rankCandidates`.
 * The first route is the best choice unless its air is `limited`, it may be closed, or the advice for
 * it or for the selected route is to stay indoors.
 */
export function assessRoutes({
  routes,
  selectedRouteId,
  place,
  grid,
  targetAqi,
  ...activityInputs
}) {
  const { destination } = getEndpoints(place);
  const assessedRoutes = routes.map((route) => {
    const activity = estimateActivity({ ...activityInputs, aqiSeries: route.aqiSeries });
    const { estAqi, isStartKnown, startMs } = activity;
    return {
      ...route,
      activity,
      targetFit: isStartKnown ? getTargetFit({ estAqi, targetAqi }) : null,
      warnings: getRouteWarnings({ route, destination, grid, startMs }),
    };
  });
  const selectedCode = assessedRoutes.find(({ id }) => id === selectedRouteId)?.activity.code;
  return assessedRoutes.map((route) => ({
    ...route,
    isBestChoice:
      route.rank === 1 &&
      route.activity.limitedCause === null &&
      !route.warnings.mayBeClosed &&
      ![route.activity.code, selectedCode].includes('stayIndoors'),
  }));
}
