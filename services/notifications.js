import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const REMINDER_CHANNEL_ID = 'reminders';

const getScheduledRouteId = (notification) => notification.request.content.data?.scheduledRouteId;

/** In the foreground only a reminder interrupts: the watch status repeats what is on screen. */
async function getForegroundBehavior(notification) {
  const isReminder = Boolean(getScheduledRouteId(notification));
  return {
    shouldShowBanner: isReminder,
    shouldShowList: true,
    shouldPlaySound: isReminder,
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

async function scheduleReminder({ title, body, channelName, fireAtMs, scheduledRouteId }) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { scheduledRouteId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAtMs,
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

function subscribeToReminderTaps(listener) {
  let deliveredReminderId = null;

  function deliverResponse({ notification }) {
    const scheduledRouteId = getScheduledRouteId(notification);
    // A cold-start tap can arrive both as the last response and as an event.
    if (!scheduledRouteId || notification.request.identifier === deliveredReminderId) return;
    deliveredReminderId = notification.request.identifier;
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
    scheduleReminder,
    cancelReminder: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),
    subscribeToReminderTaps,
  };
}
