import pick from 'lodash/pick';

import { createCalendarEvent, removeCalendarEvent } from './calendarEvents';
import { cancelReminder, scheduleReminder, syncReminders } from './reminders';
import { selectPendingScheduledRoutes, selectScheduledRouteById } from './selectors';
import { serializeThunk } from './serialization';
import {
  routeScheduled,
  scheduledRouteChanged,
  scheduledRouteDeleted,
  selectScheduledRoutes,
} from './slice';
import {
  findByRouteAndStart,
  findFulfilledByStart,
  getScheduleError,
} from '../../domain/scheduledRoutes';
import { formatRouteTitle } from '../../locales/routeText';
import { toIsoString } from '../../utils/time';
import { syncClock } from '../device/slice';
import { requestPermission } from '../device/thunks';
import { selectIsPlus } from '../entitlement/selectors';
import { flushUserData } from '../persistence/thunks';
import { toStoredRoute } from '../resources/cacheSchemas';
import { createFailure, createNotice, createPlusRequirement, SUCCESS } from '../results';

/** The item that the options of `scheduleRoute` change, or undefined when they add one. */
function selectReplacedItem(state, { scheduledRouteId, route, startMs }) {
  return (
    selectScheduledRouteById(state, scheduledRouteId) ??
    findByRouteAndStart(selectPendingScheduledRoutes(state), { routeId: route.id, startMs })
  );
}

function checkSchedule(options) {
  return (dispatch, getState) => {
    const { payload: nowMs } = dispatch(syncClock());
    if (!selectIsPlus(getState())) return createPlusRequirement('schedule');
    const replacedItem = selectReplacedItem(getState(), options);
    const error = getScheduleError({
      otherPendingRoutes: selectPendingScheduledRoutes(getState()).filter(
        ({ id }) => id !== replacedItem?.id,
      ),
      routeId: options.route.id,
      startMs: options.startMs,
      nowMs,
    });
    return error ? createFailure(error) : SUCCESS;
  };
}

function createItem(id, { place, route, startMs }) {
  return {
    id,
    routeId: route.id,
    startAt: toIsoString(startMs),
    status: 'scheduled',
    title: formatRouteTitle(route),
    place: pick(place, ['name', 'lat', 'lon', 'lastRequest']),
    route: toStoredRoute(route),
  };
}

/** Waits for storage. An event that remains blocks no change, but the user is told of it. */
function finishChange({ isEventRemoved }) {
  return async (dispatch) => {
    const result = await dispatch(flushUserData());
    return isEventRemoved || result.status !== 'success' ? result : createNotice('eventNotRemoved');
  };
}

/** Creates the new event and reminder first, so that a failure leaves the previous ones intact. */
function saveSchedule(options) {
  return serializeThunk(async (dispatch, getState, { device, log }) => {
    // `startMs` can pass, and the limit can be reached, during a permission prompt.
    const checkResult = dispatch(checkSchedule(options));
    if (checkResult.status !== 'success') return checkResult;

    const previous = selectReplacedItem(getState(), options) ?? {
      id: device.createId(),
      reminderId: null,
      calendarEventId: null,
    };
    const reminderId = options.hasReminder ? (previous.reminderId ?? device.createId()) : null;
    const item = { ...createItem(previous.id, options), reminderId };
    let newEventId = null;
    try {
      if (options.hasCalendarEvent) newEventId = await dispatch(createCalendarEvent(item));
      await dispatch(reminderId ? scheduleReminder(item) : cancelReminder(previous.reminderId));
    } catch (error) {
      log.reportError('saveSchedule', error);
      await dispatch(removeCalendarEvent(newEventId));
      return createFailure('scheduleFailed');
    }

    const isEventRemoved = await dispatch(removeCalendarEvent(previous.calendarEventId));
    const calendarEventId = newEventId ?? (isEventRemoved ? null : previous.calendarEventId);
    dispatch(routeScheduled({ item: { ...item, calendarEventId }, nowMs: Date.now() }));
    return dispatch(finishChange({ isEventRemoved }));
  });
}

/**
 * Adds a scheduled route, or changes the one with `scheduledRouteId` or the same route and start.
 *
 * @param {{ scheduledRouteId?, place, route, startMs, hasReminder, hasCalendarEvent }} options
 */
export function scheduleRoute(options) {
  return async (dispatch) => {
    const checkResult = dispatch(checkSchedule(options));
    if (checkResult.status !== 'success') return checkResult;
    if (options.hasReminder && !(await dispatch(requestPermission('notifications')))) {
      return createFailure('notificationsDenied');
    }
    if (options.hasCalendarEvent && !(await dispatch(requestPermission('calendar')))) {
      return createFailure('calendarDenied');
    }
    return dispatch(saveSchedule(options));
  };
}

/** Removes an item's reminder and event, then dispatches `finalAction`. */
function unscheduleRoute(id, finalAction) {
  return serializeThunk(async (dispatch, getState, { log }) => {
    if (!selectIsPlus(getState())) return createPlusRequirement('manageSchedule');
    const item = selectScheduledRouteById(getState(), id);
    if (!item) return SUCCESS;
    try {
      await dispatch(cancelReminder(item.reminderId));
    } catch (error) {
      log.reportError('cancelReminder', error);
      return createFailure('scheduleFailed');
    }

    const isEventRemoved = await dispatch(removeCalendarEvent(item.calendarEventId));
    const calendarEventId = isEventRemoved ? null : item.calendarEventId;
    dispatch(scheduledRouteChanged({ id, reminderId: null, calendarEventId }));
    dispatch(finalAction);
    return dispatch(finishChange({ isEventRemoved }));
  });
}

export function cancelScheduledRoute(id) {
  return unscheduleRoute(id, scheduledRouteChanged({ id, status: 'cancelled' }));
}

export function deleteScheduledRoute(id) {
  return unscheduleRoute(id, scheduledRouteDeleted(id));
}

/** Records that directions were opened. A reminder stays, since the user may not have left yet. */
export function markRouteStarted(routeId) {
  return (dispatch, getState) => {
    const start = { routeId, startType: 'directions', startedAtMs: Date.now() };
    const item = findFulfilledByStart(selectScheduledRoutes(getState()), start);
    if (item) dispatch(scheduledRouteChanged({ id: item.id, status: 'done' }));
  };
}

/** Records that a guided walk is under way, which makes a reminder for it redundant. */
export function markRouteWalked({ routeId, startedAt }) {
  return async (dispatch, getState) => {
    const start = { routeId, startType: 'guidedWalk', startedAtMs: Date.parse(startedAt) };
    const item = findFulfilledByStart(selectScheduledRoutes(getState()), start);
    if (!item) return;
    dispatch(scheduledRouteChanged({ id: item.id, status: 'done', reminderId: null }));
    await dispatch(syncReminders());
  };
}
