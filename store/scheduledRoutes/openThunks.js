import { selectScheduledRouteById } from './selectors';
import { createPlanQuery } from '../../domain/scheduledRoutes';
import { syncClock } from '../device/slice';
import { loadPlanResources } from '../resources/thunks';

// Holds a tapped reminder's scheduledRouteId across the reload after a change of time zone.
const TAP_STORAGE_KEY = 'reminderTap';

/**
 * Starts fetching a scheduled route's data and returns its `selectPlanView` query. Returns null for
 * an item that is deleted or has no `route`.
 */
export function openScheduledRoute(scheduledRouteId) {
  return (dispatch, getState) => {
    dispatch(syncClock());
    const item = selectScheduledRouteById(getState(), scheduledRouteId);
    if (!item?.route) return null;
    dispatch(loadPlanResources(item.place));
    return createPlanQuery(item);
  };
}

async function replayStoredTap(storage, openRoute) {
  const scheduledRouteId = await storage.getItem(TAP_STORAGE_KEY);
  if (scheduledRouteId === null) return;
  await storage.removeItem(TAP_STORAGE_KEY);
  openRoute(scheduledRouteId);
}

/** Calls `onOpen` with the result of `openScheduledRoute`. Returns the unsubscribe function. */
export function subscribeToReminderTaps(onOpen) {
  return (dispatch, getState, { device, log, notifications, storage }) => {
    const openRoute = (id) => onOpen(dispatch(openScheduledRoute(id)));
    const reportError = (error) => log.reportError('storeReminderTap', error);
    replayStoredTap(storage, openRoute).catch(reportError);
    return notifications.subscribeToReminderTaps((id) => {
      if (device.getHasTimeZoneChanged()) storage.setItem(TAP_STORAGE_KEY, id).catch(reportError);
      openRoute(id);
    });
  };
}
