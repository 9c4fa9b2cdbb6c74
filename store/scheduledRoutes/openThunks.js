import { selectScheduledRouteById } from './selectors';
import { getStartMs } from '../../domain/scheduledRoutes';
import { syncClock } from '../device/slice';
import { loadPlanResources } from '../resources/thunks';

/**
 * Starts fetching a scheduled route's data and returns its `selectPlanView` query. Returns null for
 * an item that is deleted or has no `route`.
 */
export function openScheduledRoute(scheduledRouteId) {
  return (dispatch, getState) => {
    dispatch(syncClock());
    const item = selectScheduledRouteById(getState(), scheduledRouteId);
    if (!item?.route) return null;
    const { place, routeId, route } = item;
    dispatch(loadPlanResources(place));
    return { place, routeId, storedRoute: route, startMs: getStartMs(item) };
  };
}

/** Calls `onOpen` with the result of `openScheduledRoute`. Returns the unsubscribe function. */
export function subscribeToReminderTaps(onOpen) {
  return (dispatch, getState, { notifications }) =>
    notifications.subscribeToReminderTaps((id) => onOpen(dispatch(openScheduledRoute(id))));
}
