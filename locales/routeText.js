import { t } from 'i18next';

import { formatAqiDescription, formatFreshness } from './aqiText';
import { formatDuration, joinFacts, joinLabel } from './formatter';
import { getCompassDirection } from '../utils/polyline';

export function formatRouteTitle({ name, routeType, polyline }) {
  if (name) return t(`route.title.${routeType}`, { name });
  const direction = t(`route.direction.${getCompassDirection(polyline)}`);
  const key = routeType === 'oneWay' ? 'route.unnamedOneWay' : `route.title.${routeType}`;
  return t(key, { name: direction });
}

/** "3.0 km · 36 min", with "Stairs" when the route has any. */
export function formatRouteSize({ distanceM, durationS, hasStairs }, formatter) {
  return joinFacts(
    formatter.formatDistance(distanceM),
    formatDuration(durationS),
    hasStairs && t('route.hasStairs'),
  );
}

/** "3 km" or "45 min" */
export function formatRequestTarget({ targetDistanceM, targetDurationS }, formatter) {
  return targetDurationS
    ? formatDuration(targetDurationS)
    : formatter.formatCompactDistance(targetDistanceM);
}

function formatTrait({ code, direction, ...values }) {
  return t(`reason.trait.${code}`, {
    ...values,
    direction: direction && t(`route.direction.${direction}`).toLowerCase(),
  });
}

/** Words a reason from `explainRanking`. */
export function formatReason({ code, trait, distanceM, durationS, ...values }, formatter) {
  const reason = t(`reason.${code}`, {
    ...values,
    distance: distanceM && formatter.formatShortDistance(distanceM),
    duration: durationS && formatDuration(durationS),
  });
  return trait ? t('reason.withTrait', { reason, trait: formatTrait(trait) }) : reason;
}

/** The screen-reader label of a route card. */
export function formatRouteLabel(route, formatter) {
  return joinLabel(
    t('plan.routeNumber', { rank: route.rank }),
    formatRouteTitle(route),
    ...route.badges.map((badge) => t(`route.badge.${badge}`)),
    formatAqiDescription(route.estAqi, route.category),
    formatRouteSize(route, formatter),
    route.targetFit && t(`aqi.targetFit.${route.targetFit}`),
    formatFreshness(route.freshness),
    formatReason(route.reason, formatter),
  );
}
