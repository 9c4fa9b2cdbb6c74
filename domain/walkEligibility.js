import { getAgeMs } from './dataState';
import { HOUR_MS } from '../constants/time';

/** A guided walk must be shorter than this. */
export const WALK_DISTANCE_LIMIT_M = 15_000;

const MAX_ROUTE_AGE_MS = 6 * HOUR_MS;

/**
 * `routeSet` is the latest reply to the route's request, or null. It renews a stored route even if
 * the server now prefers other routes.
 *
 * @returns {'tooLong' | 'tooOld' | null} null when the route is eligible for a guided walk.
 */
export function getIneligibilityReason({ route, routeSet, nowMs }) {
  if (route.distanceM >= WALK_DISTANCE_LIMIT_M) return 'tooLong';
  const isRecent = ({ fetchedAt }) => getAgeMs(fetchedAt, nowMs) <= MAX_ROUTE_AGE_MS;
  return isRecent(route) || (routeSet && isRecent(routeSet)) ? null : 'tooOld';
}
