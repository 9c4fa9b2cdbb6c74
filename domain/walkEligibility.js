import { getAgeMs } from './dataState';
import { HOUR_MS } from '../constants/time';

/** A guided walk must be shorter than this. */
export const WALK_DISTANCE_LIMIT_M = 15_000;

const MAX_ROUTE_AGE_MS = 6 * HOUR_MS;

/** @returns {'tooLong' | 'tooOld' | null} null when the route is eligible for a guided walk. */
export function getIneligibilityReason({ distanceM, fetchedAt }, nowMs) {
  if (distanceM >= WALK_DISTANCE_LIMIT_M) return 'tooLong';
  return getAgeMs(fetchedAt, nowMs) > MAX_ROUTE_AGE_MS ? 'tooOld' : null;
}
