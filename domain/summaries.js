import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { createPositionAqiSeries, getEstimate } from './aqiSeries';
import { createCandidates, rankCandidates } from './routeCandidates';
import { HOUR_MS, MINUTE_MS } from '../constants/time';
import { getHourStartMs } from '../utils/time';

const PREPARATION_LEAD_MS = 12 * HOUR_MS;
const REFRESH_MARGIN_MS = 30 * MINUTE_MS;

/** Returns the earliest time at which the summaries of a window occurrence are prepared. */
export function getPreparationStartMs(occurrence) {
  return occurrence.startMs - PREPARATION_LEAD_MS;
}

export function isNearWindowStart(occurrence, timeMs) {
  return Math.abs(timeMs - occurrence.startMs) <= REFRESH_MARGIN_MS;
}

/** Returns the summary that was made for this place, its last request and this occurrence. */
export function findSummary({ summaries, place, occurrence }) {
  const matchingSummary = summaries.find(
    (summary) =>
      summary.placeId === place.id &&
      Date.parse(summary.windowStart) === occurrence.startMs &&
      Date.parse(summary.windowEnd) === occurrence.endMs &&
      isEqual(summary.request, place.lastRequest),
  );
  return matchingSummary ?? null;
}

/** True when a summary (or null) must be prepared, or refreshed because the window is near. */
export function isSummaryDue({ summary, occurrence, nowMs }) {
  const preparationStartMs = getPreparationStartMs(occurrence);
  if (nowMs < preparationStartMs) return false;
  if (summary === null || summary.isCached) return true;

  const updatedMs = Date.parse(summary.refreshedAt ?? summary.preparedAt);
  if (updatedMs < preparationStartMs) return true;
  if (Date.parse(summary.bestWindowStart) < getHourStartMs(nowMs)) return true;
  return isNearWindowStart(occurrence, nowMs) && !isNearWindowStart(occurrence, updatedMs);
}

function listRemainingStartTimes(occurrence, nowMs) {
  const firstStartMs = Math.max(occurrence.startMs, nowMs);
  const nextHourStartMs = getHourStartMs(firstStartMs) + HOUR_MS;
  return [firstStartMs, ...range(nextHourStartMs, occurrence.endMs, HOUR_MS)];
}

/**
 * Finds the lowest-AQI start that is left inside `occurrence`, the earliest on a tie.
 *
 * @returns {{ startMs: number, route: object | null, estimate: object }} `route` is the
 *   first-ranked route for that start, or null when `routes` is empty.
 */
export function findBestStart({ place, routes, grid, occurrence, tier, nowMs }) {
  const candidates = createCandidates(routes, grid);
  const placeAqiSeries = createPositionAqiSeries(place, grid);
  const starts = listRemainingStartTimes(occurrence, nowMs).map((startMs) => {
    const [route = null] = rankCandidates({
      candidates,
      request: place.lastRequest,
      startMs,
      occurrences: [occurrence],
      tier,
    });
    return { startMs, route, estimate: route?.estimate ?? getEstimate(placeAqiSeries, startMs) };
  });
  return minBy(starts, ({ estimate }) => estimate.estAqi) ?? starts[0];
}
