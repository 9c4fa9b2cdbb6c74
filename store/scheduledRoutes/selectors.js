import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { selectScheduledRoutes } from './slice';
import { HOUR_MS } from '../../constants/time';
import { FORECAST_HOUR_COUNT } from '../../domain/hours';
import {
  getStartMs,
  hasExpired,
  hasUpcomingReminder,
  isPending,
} from '../../domain/scheduledRoutes';
import { createLruSelector } from '../createLruSelector';
import { selectNowMs } from '../device/slice';

/**
 * The items in start order, with their status now. Expiry is never stored, so it ends when a wrong
 * clock is corrected.
 */
export const selectScheduledRouteViews = createLruSelector(
  [selectScheduledRoutes, selectNowMs],
  (items, nowMs) =>
    sortBy(items, 'startAt').map((item) =>
      hasExpired(item, nowMs) ? { ...item, status: 'expired' } : item,
    ),
);

export const selectPendingScheduledRoutes = createLruSelector(
  [selectScheduledRouteViews],
  (items) => items.filter(isPending),
);

export function selectScheduledRouteById(state, scheduledRouteId) {
  return selectScheduledRouteViews(state).find(({ id }) => id === scheduledRouteId) ?? null;
}

/** The pending item of `routeId` that starts nearest to `startMs`, or undefined. */
export function selectNearestPendingItem(state, { routeId, startMs }) {
  const items = selectPendingScheduledRoutes(state).filter((item) => item.routeId === routeId);
  return minBy(items, (item) => Math.abs(getStartMs(item) - startMs));
}

/** The places of the reminders that are due within the forecast's range. */
export const selectReminderPlaces = createLruSelector(
  [selectScheduledRoutes, selectNowMs],
  (items, nowMs) =>
    items
      .filter((item) => hasUpcomingReminder(item, nowMs))
      .filter((item) => getStartMs(item) - nowMs <= FORECAST_HOUR_COUNT * HOUR_MS)
      .map(({ place }) => place),
);
