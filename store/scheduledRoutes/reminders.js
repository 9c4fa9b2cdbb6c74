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

/** Schedules an item's reminder again if `reminders`, the system's, lacks its current text. */
function updateReminder(item, reminders) {
  return async (dispatch, getState) => {
    if (!item.route || !hasUpcomingReminder(item, Date.now())) return;
    const reminder = reminders.find(({ id }) => id === item.reminderId);
    const isCurrent = isMatch(reminder, selectReminderText(getState(), item));
    if (!isCurrent) await dispatch(scheduleReminder(item));
  };
}

/**
 * Makes the system's pending reminders match the scheduled routes and their latest activity
 * recommendations. It must run only after the stored items were read.
 */
export function syncReminders() {
  return serializeThunk(async (dispatch, getState, { notifications, log }) => {
    const reportError = (error) => log.reportError('syncReminders', error);
    const reminders = (await notifications.listReminders().catch(reportError)) ?? [];
    const items = selectScheduledRoutes(getState());
    const orphans = reminders.filter(({ id }) => !items.some((item) => item.reminderId === id));
    for (const { id } of orphans) await dispatch(cancelReminder(id)).catch(reportError);
    for (const item of items) await dispatch(updateReminder(item, reminders)).catch(reportError);
  });
}
