import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';
import { getLocalHourStartMs, toIsoString } from '../utils/time';

const PREPARATION_LEAD_MS = 12 * HOUR_MS;
const REFRESH_LEAD_MS = 30 * MINUTE_MS;

/** True from 12 h before `occurrence`, when its summaries are prepared. */
export function isPreparationOpen(occurrence, nowMs) {
  return nowMs >= occurrence.startMs - PREPARATION_LEAD_MS;
}

/** True when the time to prepare or to refresh the summaries has come since `requestedMs`. */
export function isSummaryRefreshDue({ occurrence, requestedMs, nowMs }) {
  if (!occurrence) return false;
  return [PREPARATION_LEAD_MS, REFRESH_LEAD_MS]
    .map((leadMs) => occurrence.startMs - leadMs)
    .some((dueMs) => requestedMs < dueMs && dueMs <= nowMs);
}

/** Lists the starts that are left in `occurrence`: the first possible one, then each whole hour. */
export function listRemainingStartTimes(occurrence, nowMs) {
  const firstStartMs = Math.max(occurrence.startMs, nowMs);
  const nextHourStartMs = getLocalHourStartMs(firstStartMs) + HOUR_MS;
  return [firstStartMs, ...range(nextHourStartMs, occurrence.endMs, HOUR_MS)];
}

function getOverrunMs({ startMs, selectedRoute }, occurrence) {
  const endMs = startMs + (selectedRoute?.durationS ?? 0) * SECOND_MS;
  return Math.max(0, endMs - occurrence.endMs);
}

/**
 * Chooses the start that a summary shows from the plan views of `listRemainingStartTimes`. The
 * default is the first start whose air is known, and only a cleaner one that may be recommended
 * competes with it. Unrestricted air comes first, then a finish inside the window, then peak AQI.
 */
export function chooseSummaryStart(planViews, occurrence) {
  const defaultView =
    planViews.find(({ activityRecommendation }) => activityRecommendation.code !== 'unknown') ??
    planViews[0];
  const cleanerViews = planViews.filter(
    ({ activityRecommendation: { isRecommendable, peakAqi } }) =>
      isRecommendable && peakAqi < defaultView.activityRecommendation.peakAqi,
  );
  const [bestView] = sortBy(
    [defaultView, ...cleanerViews],
    ({ activityRecommendation }) => !activityRecommendation.isRecommendable,
    ({ activityRecommendation }) => activityRecommendation.code !== 'unrestricted',
    (planView) => getOverrunMs(planView, occurrence),
    'activityRecommendation.peakAqi',
  );
  return bestView;
}

export function getSummaryId(place, occurrence) {
  return `${place.id}:${occurrence.date}`;
}

/**
 * Creates the record of a summary whose grid has just been received. `refreshedAt` stays null until
 * the user refreshes it, or a grid arrives from 30 min before the window's start.
 *
 * @returns {import('./types').DailySummary}
 */
export function createDailySummary({
  planView,
  occurrence,
  previousSummary,
  receivedAt,
  isManualRefresh,
}) {
  const isRefreshed =
    isManualRefresh ||
    Boolean(previousSummary?.refreshedAt) ||
    Date.parse(receivedAt) >= occurrence.startMs - REFRESH_LEAD_MS;
  return {
    id: getSummaryId(planView.place, occurrence),
    placeId: planView.place.id,
    date: occurrence.date,
    bestWindowStart: toIsoString(planView.startMs),
    bestRouteId: planView.selectedRoute?.id ?? null,
    estAqi: planView.estAqi,
    dataState: planView.freshness.dataState,
    preparedAt: previousSummary?.preparedAt ?? receivedAt,
    refreshedAt: isRefreshed ? receivedAt : null,
  };
}
