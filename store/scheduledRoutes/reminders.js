import { t } from 'i18next';
import isMatch from 'lodash/isMatch';

import { serializeThunk } from './serialization';
import { selectScheduledRoutes } from './slice';
import { createPlanQuery, getStartMs, hasUpcomingReminder } from '../../domain/scheduledRoutes';
import { formatReminder } from '../../locales/reminderText';
import { selectPlanView } from '../plan/viewSelectors';
import { selectFormatter } from '../settings/selectors';

/** The text is read at the start, so the data's age is judged as of then. */
function selectReminderText(state, item) {
  const view = selectPlanView(state, { ...createPlanQuery(item), nowMs: getStartMs(item) });
  return formatReminder(view, selectFormatter(state));
}

/** Schedules an item's reminder, in place of a pending one with the same `reminderId`. */
export function scheduleReminder(item) {
  return (dispatch, getState, { notifications }) =>
    notifications.scheduleReminder({
      ...selectReminderText(getState(), item),
      id: item.reminderId,
      channelName: t('schedule.reminderChannel'),
      fireAtMs: getStartMs(item),
      scheduledRouteId: item.id,
    });
}

export function cancelReminder(reminderId) {
  return async (dispatch, getState, { notifications }) => {
    if (reminderId) await notifications.cancelReminder(reminderId);
  };
}

/**
 * Makes the system's pending reminders match the scheduled routes and their latest activity
 * recommendations. It must run only after the stored items were read.
 */
export function syncReminders() {
  return serializeThunk(async (dispatch, getState, { notifications, log }) => {
    try {
      const reminders = await notifications.listReminders();
      const items = selectScheduledRoutes(getState());
      for (const { id } of reminders) {
        if (!items.some(({ reminderId }) => reminderId === id)) await dispatch(cancelReminder(id));
      }
      for (const item of items) {
        if (!item.route || !hasUpcomingReminder(item, Date.now())) continue;
        const reminder = reminders.find(({ id }) => id === item.reminderId);
        if (!isMatch(reminder, selectReminderText(getState(), item)))
          await dispatch(scheduleReminder(item));
      }
    } catch (error) {
      log.reportError('syncReminders', error);
    }
  });
}
