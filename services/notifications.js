import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { WATCH_STATUS_ID } from './watchStatus';

const REMINDER_CHANNEL_ID = 'reminders';
const ALERT_CHANNEL_ID = 'aqiAlerts';

const getScheduledRouteId = (request) => request.content.data?.scheduledRouteId;

/** In the foreground the watch status does not interrupt, since it repeats what is on screen. */
async function getForegroundBehavior(notification) {
  const isInterrupting = notification.request.identifier !== WATCH_STATUS_ID;
  return {
    shouldShowBanner: isInterrupting,
    shouldShowList: true,
    shouldPlaySound: isInterrupting,
    shouldSetBadge: false,
  };
}

async function getPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and later report 'denied' before the first prompt.
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

async function requestPermission() {
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status;
}

async function createChannel(channelId, name) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Shows a notification now. It replaces an earlier one with the same `alertId`. */
async function showAlert({ alertId, title, body, channelName }) {
  await createChannel(ALERT_CHANNEL_ID, channelName);
  await Notifications.scheduleNotificationAsync({
    identifier: alertId,
    content: { title, body, sound: true },
    trigger: { channelId: ALERT_CHANNEL_ID },
  });
}

/** Replaces a pending reminder with the same `id`. */
async function scheduleReminder({ id, title, body, channelName, fireAtMs, scheduledRouteId }) {
  await createChannel(REMINDER_CHANNEL_ID, channelName);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { scheduledRouteId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAtMs,
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

/** Resolves to the `{ id, title, body }` of each reminder that has not fired yet. */
async function listReminders() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests
    .filter(getScheduledRouteId)
    .map(({ identifier, content: { title, body } }) => ({ id: identifier, title, body }));
}

function subscribeToReminderTaps(listener) {
  let lastDeliveryKey = null;

  function deliverResponse({ notification }) {
    const scheduledRouteId = getScheduledRouteId(notification.request);
    // A reminder keeps its identifier when its time changes, so it can fire more than once.
    const deliveryKey = `${notification.request.identifier}:${notification.date}`;
    // A cold-start tap can arrive both as the last response and as an event.
    if (!scheduledRouteId || deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;
    Notifications.clearLastNotificationResponse();
    listener(scheduledRouteId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
  const coldStartResponse = Notifications.getLastNotificationResponse();
  if (coldStartResponse) deliverResponse(coldStartResponse);
  return () => subscription.remove();
}

export function createNotifications() {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  return {
    getPermission,
    requestPermission,
    showAlert,
    scheduleReminder,
    listReminders,
    cancelReminder: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),
    subscribeToReminderTaps,
  };
}
