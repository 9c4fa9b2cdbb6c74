import minBy from 'lodash/minBy';

import { getEndpoints } from './routeRequest';
import { HOUR_MS, MINUTE_MS } from '../constants/time';

export const MAX_PENDING_COUNT = 50;

const EXPIRY_DELAY_MS = HOUR_MS;

// Directions are also opened for a look at the route, so they count only close to the start.
const MAX_LEAD_MS_BY_START_TYPE = { directions: 10 * MINUTE_MS, guidedWalk: HOUR_MS };

export function getStartMs(scheduledRoute) {
  return Date.parse(scheduledRoute.startAt);
}

/** The name of where the route begins, which for a reversed request is the destination. */
export function getStartName(scheduledRoute) {
  return getEndpoints(scheduledRoute.place).start.name;
}

/** Returns the `selectPlanView` query of a scheduled route that has its `route`. */
export function createPlanQuery(scheduledRoute) {
  const { place, routeId, route } = scheduledRoute;
  return { place, routeId, storedRoute: route, startMs: getStartMs(scheduledRoute) };
}

export function isPending(scheduledRoute) {
  return scheduledRoute.status === 'scheduled';
}

/** True from 1 h after `startAt` for a route that was never started. */
export function hasExpired(scheduledRoute, nowMs) {
  return isPending(scheduledRoute) && nowMs - getStartMs(scheduledRoute) >= EXPIRY_DELAY_MS;
}

export function hasUpcomingReminder(scheduledRoute, nowMs) {
  return scheduledRoute.reminderId !== null && getStartMs(scheduledRoute) > nowMs;
}

/**
 * Returns the scheduled route that a start makes done, or undefined. `startType` is 'directions'
 * or 'guidedWalk'.
 */
export function findFulfilledByStart(scheduledRoutes, { routeId, startType, startedAtMs }) {
  const getLeadMs = (item) => getStartMs(item) - startedAtMs;
  const itemsInRange = scheduledRoutes
    .filter((item) => item.routeId === routeId && isPending(item) && !hasExpired(item, startedAtMs))
    .filter((item) => getLeadMs(item) <= MAX_LEAD_MS_BY_START_TYPE[startType]);
  return minBy(itemsInRange, (item) => Math.abs(getLeadMs(item)));
}

export function findByRouteAndStart(scheduledRoutes, { routeId, startMs }) {
  return scheduledRoutes.find((item) => item.routeId === routeId && getStartMs(item) === startMs);
}

/**
 * `otherPendingRoutes` excludes the scheduled route that is being changed.
 *
 * @returns {'pastTime' | 'duplicate' | 'pendingLimit' | null}
 */
export function getScheduleError({ otherPendingRoutes, routeId, startMs, nowMs }) {
  if (startMs <= nowMs) return 'pastTime';
  if (findByRouteAndStart(otherPendingRoutes, { routeId, startMs })) return 'duplicate';
  return otherPendingRoutes.length >= MAX_PENDING_COUNT ? 'pendingLimit' : null;
}
