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

/** "3.0 km · 36 min · ↗ 40 m · Stairs". The `context` 'spoken' replaces the arrow with a word. */
export function formatRouteSize({ distanceM, durationS, ascentM, hasStairs }, formatter, context) {
  return joinFacts(
    formatter.formatDistance(distanceM),
    formatDuration(durationS),
    ascentM !== null && t('route.ascent', { height: formatter.formatHeight(ascentM), context }),
    hasStairs && t('route.hasStairs'),
  );
}

function formatDirectComparison({ extraMinutes, savedMainRoadMinutes }) {
  const outcome = savedMainRoadMinutes > 0 ? 'saving' : 'noSaving';
  return t(`route.detour.${outcome}`, { count: extraMinutes, savedMainRoadMinutes });
}

/** Words a reason from `explainRanking`. */
export function formatReason({ code, distanceM, durationS, direction, ...values }, formatter) {
  if (code === 'directComparison') return formatDirectComparison(values);
  return t(`reason.${code}`, {
    ...values,
    distance: distanceM && formatter.formatShortDistance(distanceM),
    duration: formatDuration(durationS ?? 0),
    direction: direction && t(`route.direction.${direction}`).toLowerCase(),
  });
}

/** "2 min by main roads", or null when the route's reason already says so. */
export function formatMainRoadTime({ mainRoadMinutes, reason }) {
  return reason.code === 'leastTraffic' ? null : t('route.mainRoads', { count: mainRoadMinutes });
}

/** Words a route's `directComparison`, or returns null without one or when that is its reason. */
export function formatDetour({ directComparison, reason }) {
  const isRedundant = reason.code === 'directComparison';
  return directComparison && !isRedundant ? formatDirectComparison(directComparison) : null;
}

/** Lists the short warnings of a card as `{ icon, label }`, from `getRouteWarnings`. */
export function listWarningTags({ mayBeClosed, isUnlitAfterDark, unlitDistanceM }, formatter) {
  const distance = formatter.formatShortDistance(unlitDistanceM);
  return [
    mayBeClosed && { icon: 'lock-closed', label: t('route.mayBeClosed') },
    isUnlitAfterDark && { icon: 'moon', label: t('route.unlitAfterDark', { distance }) },
  ].filter(Boolean);
}

/** The screen-reader label of a route card. */
export function formatRouteLabel(route, formatter) {
  return joinLabel(
    t('plan.routeNumber', { rank: route.rank }),
    formatRouteTitle(route),
    route.isBestChoice && t('route.bestChoice'),
    formatAqiDescription(route.estAqi, route.category, {
      isUncertain: !route.activity.isStartKnown,
    }),
    formatRouteSize(route, formatter, 'spoken'),
    route.targetFit && t(`aqi.targetFit.${route.targetFit}`),
    formatFreshness(route.freshness),
    formatReason(route.reason, formatter),
    formatMainRoadTime(route),
    formatDetour(route),
    ...listWarningTags(route.warnings, formatter).map(({ label }) => label),
  );
}
