import sortBy from 'lodash/sortBy';

import { estimateActivity } from './activity';
import { isRecommendedOver } from './activityRecommendation';

/**
 * Estimates every candidate at every hour. A cell has the fields of `estimateActivity`, and
 * `routeId`, `hour` and `isRecommendable`.
 *
 * @returns {Object<string, object[]>} The cells in hour order, by route id.
 */
export function estimateCells({ candidates, hours, nowMs, isSensitiveGroup }) {
  function estimateCell({ id, aqiSeries }, hour) {
    const { startMs, isEligibleTime } = hour;
    const activity = estimateActivity({ aqiSeries, startMs, nowMs, isSensitiveGroup });
    const isRecommendable = isEligibleTime && activity.hasAcceptableAqi;
    return { ...activity, routeId: id, hour, isRecommendable };
  }
  return Object.fromEntries(
    candidates.map((route) => [route.id, hours.map((hour) => estimateCell(route, hour))]),
  );
}

/**
 * Returns the recommendable cell with the lowest peak among the hours that have a baseline, if it is
 * the selection or may be recommended over it, else null. A tie goes to the earlier hour, then to
 * the better rank.
 */
export function findBestCell({ cellsByRouteId, routes, selectedRoute }) {
  const cells = routes
    .flatMap(({ id }) => cellsByRouteId[id])
    .filter(({ hour, isRecommendable }) => isRecommendable && hour.baseline !== null);
  const [cell] = sortBy(cells, ['peakAqi', 'startMs']);
  if (!cell) return null;
  const { id, activity } = selectedRoute;
  const isSelected = cell.routeId === id && cell.startMs === activity.startMs;
  return isSelected || isRecommendedOver(cell, activity) ? cell : null;
}
