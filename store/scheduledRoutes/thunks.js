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

/** @param {{ place, route, startMs, hasReminder, hasCalendarEvent }} options */
export function scheduleRoute(options) {
  const { place, route, startMs, hasReminder, hasCalendarEvent } = options;
  return deduplicateThunk(`schedule:${route.id}`, async (dispatch, getState, { device }) => {
    if (!selectIsPlus(getState())) return createPlusRequirement('schedule');
    if (hasReminder && !(await dispatch(requestPermission('notifications')))) {
      return createFailure('notificationsDenied');
    }
    if (hasCalendarEvent && !(await dispatch(requestPermission('calendar')))) {
      return createFailure('calendarDenied');
    }
    const { payload: nowMs } = dispatch(syncClock());
    const scheduledRoutes = selectScheduledRoutes(getState());
    const error = getScheduleError({ scheduledRoutes, routeId: route.id, startMs, nowMs });
    if (error) return createFailure(error);

    const id = device.createId();
    const systemIds = await dispatch(createReminderAndEvent({ ...options, id })).catch(() => null);
    if (!systemIds) return createFailure('scheduleFailed');
    dispatch(
      routeScheduled({
        id,
        routeId: route.id,
        startAt: toIsoString(startMs),
        ...systemIds,
        status: 'scheduled',
        title: formatRouteTitle(route),
        place: pick(place, ['name', 'lat', 'lon', 'lastRequest']),
        route: toStoredRoute(route),
      }),
    );
    return SUCCESS;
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

/** Removes the reminder and the event, and dispatches `finalAction` only if both are gone. */
function unscheduleRoute(scheduledRouteId, finalAction) {
  return async (dispatch, getState) => {
    if (!selectIsPlus(getState())) return createPlusRequirement('manageSchedule');
    const item = selectScheduledRouteById(getState(), scheduledRouteId);
    const removals = await Promise.allSettled([
      dispatch(removeReminder(item)),
      dispatch(removeCalendarEvent(item)),
    ]);
    if (removals.some(({ status }) => status === 'rejected')) {
      return createFailure('unscheduleFailed');
    }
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
