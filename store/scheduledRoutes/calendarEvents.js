import { t } from 'i18next';

import { SECOND_MS } from '../../constants/time';
import { getStartMs, getStartName } from '../../domain/scheduledRoutes';
import { formatRouteSize } from '../../locales/routeText';
import { selectFormatter } from '../settings/selectors';

/** Resolves to the id of a new event for a scheduled route. */
export function createCalendarEvent(item) {
  return (dispatch, getState, { calendar }) => {
    const { title, route } = item;
    const size = formatRouteSize(route, selectFormatter(getState()));
    return calendar.createEvent({
      title: t(`schedule.eventTitle.${route.mode}`, { route: title }),
      notes: t('schedule.eventNotes', { size, place: getStartName(item) }),
      location: getStartName(item),
      startMs: getStartMs(item),
      endMs: getStartMs(item) + route.durationS * SECOND_MS,
    });
  };
}

/** Resolves to false if the event remains in the calendar. `calendarEventId` can be null. */
export function removeCalendarEvent(calendarEventId) {
  return async (dispatch, getState, { calendar, log }) => {
    try {
      if (calendarEventId) await calendar.deleteEvent(calendarEventId);
      return true;
    } catch (error) {
      log.reportError('deleteEvent', error);
      return false;
    }
  };
}
