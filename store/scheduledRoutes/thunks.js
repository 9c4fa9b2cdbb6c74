import { t } from 'i18next';
import pick from 'lodash/pick';

import {
  routeScheduled,
  scheduledRouteChanged,
  scheduledRouteDeleted,
  selectScheduledRouteById,
  selectScheduledRoutes,
} from './slice';
import { SECOND_MS } from '../../constants/time';
import { getScheduleError, isFulfilledByStart } from '../../domain/scheduledRoutes';
import { formatRouteSize, formatRouteTitle } from '../../locales/routeText';
import { toIsoString } from '../../utils/time';
import { deduplicateThunk } from '../deduplication';
import { syncClock } from '../device/slice';
import { requestPermission } from '../device/thunks';
import { selectIsPlus } from '../entitlement/selectors';
import { toStoredRoute } from '../resources/schemas';
import { createFailure, createPlusRequirement, SUCCESS } from '../results';
import { selectFormatter } from '../settings/selectors';

/** Creates the reminder and the event that were asked for: both, or neither if one fails. */
function createReminderAndEvent({ id, place, route, startMs, hasReminder, hasCalendarEvent }) {
  return async (dispatch, getState, { notifications, calendar }) => {
    const values = {
      route: formatRouteTitle(route),
      size: formatRouteSize(route, selectFormatter(getState())),
      place: place.name,
    };
    const reminder = {
      title: t(`schedule.reminderTitle.${route.mode}`),
      body: t('schedule.reminderBody', values),
      channelName: t('schedule.reminderChannel'),
      fireAtMs: startMs,
      scheduledRouteId: id,
    };
    const event = {
      title: t(`schedule.eventTitle.${route.mode}`, values),
      notes: t('schedule.eventNotes', values),
      location: place.name,
      startMs,
      endMs: startMs + route.durationS * SECOND_MS,
    };
    const reminderId = hasReminder ? await notifications.scheduleReminder(reminder) : null;
    try {
      const calendarEventId = hasCalendarEvent ? await calendar.createEvent(event) : null;
      return { reminderId, calendarEventId };
    } catch (error) {
      if (reminderId) await notifications.cancelReminder(reminderId);
      throw error;
    }
  };
}

function checkSchedule({ route, startMs }) {
  return (dispatch, getState) => {
    const { payload: nowMs } = dispatch(syncClock());
    if (!selectIsPlus(getState())) return createPlusRequirement('schedule');
    const scheduledRoutes = selectScheduledRoutes(getState());
    const error = getScheduleError({ scheduledRoutes, routeId: route.id, startMs, nowMs });
    return error ? createFailure(error) : SUCCESS;
  };
}

function requestSchedulePermissions({ hasReminder, hasCalendarEvent }) {
  return async (dispatch) => {
    if (hasReminder && !(await dispatch(requestPermission('notifications')))) {
      return createFailure('notificationsDenied');
    }
    if (hasCalendarEvent && !(await dispatch(requestPermission('calendar')))) {
      return createFailure('calendarDenied');
    }
    return SUCCESS;
  };
}

function createScheduledRoute(id, { place, route, startMs }) {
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

/** @param {{ place, route, startMs, hasReminder, hasCalendarEvent }} options */
export function scheduleRoute(options) {
  const key = `schedule:${options.route.id}:${options.startMs}`;
  return deduplicateThunk(key, async (dispatch, getState, { device }) => {
    // `startMs` can pass while a permission prompt is open.
    for (const createStep of [checkSchedule, requestSchedulePermissions, checkSchedule]) {
      const stepResult = await dispatch(createStep(options));
      if (stepResult.status !== 'success') return stepResult;
    }
    const id = device.createId();
    const item = createScheduledRoute(id, options);
    const systemIds = await dispatch(createReminderAndEvent({ ...options, id })).catch(() => null);
    if (!systemIds) return createFailure('scheduleFailed');

    // A concurrent request can have reached the pending limit in the meantime.
    const result = dispatch(checkSchedule(options));
    if (result.status === 'success') dispatch(routeScheduled({ ...item, ...systemIds }));
    else await dispatch(removeReminderAndEvent({ id, ...systemIds }));
    return result;
  });
}

// Each of these clears its id only after the removal succeeds, so that a retry finds what is left.
function removeReminder({ id, reminderId }) {
  return async (dispatch, getState, { notifications }) => {
    if (reminderId) await notifications.cancelReminder(reminderId);
    dispatch(scheduledRouteChanged({ id, reminderId: null }));
  };
}

function removeCalendarEvent({ id, calendarEventId }) {
  return async (dispatch, getState, { calendar }) => {
    if (calendarEventId) await calendar.deleteEvent(calendarEventId);
    dispatch(scheduledRouteChanged({ id, calendarEventId: null }));
  };
}

/** Resolves to true when both are gone. */
function removeReminderAndEvent(item) {
  return async (dispatch) => {
    const removals = await Promise.allSettled([
      dispatch(removeReminder(item)),
      dispatch(removeCalendarEvent(item)),
    ]);
    return removals.every(({ status }) => status === 'fulfilled');
  };
}

/** Removes the reminder and the event, and dispatches `finalAction` only if both are gone. */
function unscheduleRoute(scheduledRouteId, finalAction) {
  return async (dispatch, getState) => {
    if (!selectIsPlus(getState())) return createPlusRequirement('manageSchedule');
    const item = selectScheduledRouteById(getState(), scheduledRouteId);
    if (!item) return SUCCESS;
    if (!(await dispatch(removeReminderAndEvent(item)))) return createFailure('unscheduleFailed');
    dispatch(finalAction);
    return SUCCESS;
  };
}

export function cancelScheduledRoute(id) {
  return unscheduleRoute(id, scheduledRouteChanged({ id, status: 'cancelled', route: null }));
}

export function deleteScheduledRoute(id) {
  return unscheduleRoute(id, scheduledRouteDeleted(id));
}

/** Marks the route's schedules within 1 h as done. Their calendar events stay. */
export function markRouteStarted(routeId) {
  return async (dispatch, getState) => {
    const { payload: nowMs } = dispatch(syncClock());
    const items = selectScheduledRoutes(getState()).filter((item) =>
      isFulfilledByStart(item, { routeId, nowMs }),
    );
    items.forEach(({ id }) => dispatch(scheduledRouteChanged({ id, status: 'done', route: null })));
    await Promise.allSettled(items.map((item) => dispatch(removeReminder(item))));
  };
}
