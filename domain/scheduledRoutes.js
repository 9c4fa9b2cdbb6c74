import { HOUR_MS } from '../constants/time';

const MAX_PENDING_COUNT = 50;

const START_TOLERANCE_MS = HOUR_MS;

export function isPending(scheduledRoute) {
  return scheduledRoute.status === 'scheduled';
}

/** True from 1 h after `startAt` for a route that was never started. */
export function hasExpired(scheduledRoute, nowMs) {
  const elapsedMs = nowMs - Date.parse(scheduledRoute.startAt);
  return isPending(scheduledRoute) && elapsedMs >= START_TOLERANCE_MS;
}

/** True when starting the route `routeId` at `nowMs` fulfils `scheduledRoute`. */
export function isFulfilledByStart(scheduledRoute, { routeId, nowMs }) {
  const deviationMs = Math.abs(nowMs - Date.parse(scheduledRoute.startAt));
  return (
    isPending(scheduledRoute) &&
    scheduledRoute.routeId === routeId &&
    deviationMs <= START_TOLERANCE_MS
  );
}

/** @returns {'pastTime' | 'duplicate' | 'pendingLimit' | null} */
export function getScheduleError({ scheduledRoutes, routeId, startMs, nowMs }) {
  if (startMs <= nowMs) return 'pastTime';
  const pendingRoutes = scheduledRoutes.filter(isPending);
  const isDuplicate = pendingRoutes.some(
    (pending) => pending.routeId === routeId && Date.parse(pending.startAt) === startMs,
  );
  if (isDuplicate) return 'duplicate';
  return pendingRoutes.length >= MAX_PENDING_COUNT ? 'pendingLimit' : null;
}
