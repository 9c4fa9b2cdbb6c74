import { selectScheduledRouteById } from './slice';
import { syncClock } from '../device/slice';
import { loadPlanResources } from '../resources/thunks';

/**
 * Starts fetching a pending scheduled route afresh and returns its `selectPlanView` query.
 * Returns null for one that is finished or deleted.
 */
export function openScheduledRoute(scheduledRouteId) {
  return (dispatch, getState) => {
    dispatch(syncClock());
    const item = selectScheduledRouteById(getState(), scheduledRouteId);
    if (!item?.route) return null;
    const { place, routeId, route, startAt } = item;
    dispatch(loadPlanResources(place));
    return { place, routeId, storedRoute: route, startMs: Date.parse(startAt) };
  };
}

/** Calls `onOpen` with the result of `openScheduledRoute`. Returns the unsubscribe function. */
export function subscribeToReminderTaps(onOpen) {
  return (dispatch, getState, { notifications }) =>
    notifications.subscribeToReminderTaps((id) => onOpen(dispatch(openScheduledRoute(id))));
}
