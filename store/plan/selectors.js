import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { getDefaultStartMs } from '../../domain/hours';
import { createLruSelector } from '../createLruSelector';
import { selectPendingChoice, selectSelectedRouteId, selectSelectedStartMs } from './slice';
import { selectNowMs } from '../device/slice';
import { selectIsPlanningBlocked } from '../entitlement/selectors';
import { selectCurrentPlaces } from '../places/selectors';
import { selectLastPlanPlaceId } from '../places/slice';
import { selectAqiGridEntry, selectRouteSetEntry } from '../resources/slice';
import { selectWindowOccurrences } from '../settings/selectors';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

/** The place that Plan shows, with the request to show as its `lastRequest`, or null. */
export function selectPlanPlace(state) {
  const currentPlaces = selectCurrentPlaces(state);
  return (
    selectPendingChoice(state)?.candidate ??
    currentPlaces.find(({ id }) => id === selectLastPlanPlaceId(state)) ??
    currentPlaces[0] ??
    null
  );
}

/** True when discarding the pending choice returns Plan to an earlier plan. */
export function selectCanDiscardChoice(state) {
  return selectPendingChoice(state) !== null && selectCurrentPlaces(state).length > 0;
}

/** True when a resource of `place` was never requested, is 30 min old, or failed 2 min ago. */
export function selectIsRefreshDue(state, place) {
  if (!place || selectIsPlanningBlocked(state)) return false;
  const entries = [selectRouteSetEntry(state, place), selectAqiGridEntry(state, place)];
  return entries.some(({ requestedAtMs, isFetching, isUnreachable }) => {
    if (requestedAtMs === null) return true;
    if (isFetching) return false;
    const intervalMs = isUnreachable ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS;
    return Math.abs(selectNowMs(state) - requestedAtMs) >= intervalMs;
  });
}

function selectPlanStartMs(state) {
  const nowMs = selectNowMs(state);
  const selectedStartMs = selectSelectedStartMs(state);
  const isSelectionCurrent = selectedStartMs !== null && nowMs - selectedStartMs < HOUR_MS;
  if (isSelectionCurrent) return selectedStartMs;
  return getDefaultStartMs(selectWindowOccurrences(state), nowMs);
}

/** Plan's argument to `selectPlanView`, or null when there is no place. */
export const selectPlanQuery = createLruSelector(
  [selectPlanPlace, selectPlanStartMs, selectSelectedRouteId],
  (place, startMs, routeId) => (place ? { place, startMs, routeId } : null),
);
