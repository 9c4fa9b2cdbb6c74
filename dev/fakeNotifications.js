import { createFakeEmitter } from './fakeEmitter';
import { assertGranted, createFakePermission } from './fakePermission';

// setTimeout fires at once when its delay exceeds a signed 32-bit integer (about 25 days).
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Alerts, and reminders that fire by timer. */
export function createFakeNotifications({ onReminderFired, onAlertShown } = {}) {
  const permission = createFakePermission();
  const tapEmitter = createFakeEmitter();
  const pendingById = new Map();
  const firedReminders = [];
  const shownAlerts = [];
  let coldStartRouteId = null;

  function startTimer(reminder) {
    const delayMs = reminder.fireAtMs - Date.now();
    const timer =
      delayMs > MAX_TIMER_DELAY_MS
        ? setTimeout(() => startTimer(reminder), MAX_TIMER_DELAY_MS)
        : setTimeout(() => fireReminder(reminder), delayMs);
    // Under Node, a pending reminder must not keep a test process alive.
    timer.unref?.();
    pendingById.set(reminder.id, { reminder, timer });
  }

  function stopTimer(reminderId) {
    clearTimeout(pendingById.get(reminderId)?.timer);
    pendingById.delete(reminderId);
  }

  const getPendingReminders = () => [...pendingById.values()].map(({ reminder }) => reminder);

  function fireReminder(reminder) {
    pendingById.delete(reminder.id);
    firedReminders.push(reminder);
    onReminderFired?.(reminder);
  }

  return {
    ...permission,
    async showAlert(alert) {
      await assertGranted(permission, 'notifications');
      shownAlerts.push(alert);
      onAlertShown?.(alert);
    },
    async scheduleReminder(reminder) {
      stopTimer(reminder.id);
      startTimer(reminder);
    },
    listReminders: async () => getPendingReminders(),
    cancelReminder: async (reminderId) => stopTimer(reminderId),
    subscribeToReminderTaps(listener) {
      const scheduledRouteId = coldStartRouteId;
      coldStartRouteId = null;
      if (scheduledRouteId !== null) listener(scheduledRouteId);
      return tapEmitter.subscribe(listener);
    },

    getShownAlerts: () => [...shownAlerts],
    getPendingReminders,
    getFiredReminders: () => [...firedReminders],
    /** Taps a fired reminder. With no subscriber, the next one receives it as a cold start. */
    tapReminder(reminderId) {
      const reminder = firedReminders.find(({ id }) => id === reminderId);
      if (!reminder) throw new Error(`reminderId "${reminderId}" matches no fired reminder.`);
      if (tapEmitter.hasListeners()) tapEmitter.emit(reminder.scheduledRouteId);
      else coldStartRouteId = reminder.scheduledRouteId;
    },
  };
}
