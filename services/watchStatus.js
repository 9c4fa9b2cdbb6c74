// A paired watch mirrors the phone's notifications while the phone is locked.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Identifies the notification, its channel and its category. A category id allows no ":" or "-".
export const WATCH_STATUS_ID = 'guidedWalk';
const END_ACTION_ID = 'endGuidedWalk';

/** Replaces the previous status. Each call alerts the wrist. */
async function showWatchStatus({ title, body, channelName, endActionLabel }) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(WATCH_STATUS_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  await Notifications.setNotificationCategoryAsync(WATCH_STATUS_ID, [
    {
      identifier: END_ACTION_ID,
      buttonTitle: endActionLabel,
      options: { opensAppToForeground: false },
    },
  ]);
  await Notifications.scheduleNotificationAsync({
    identifier: WATCH_STATUS_ID,
    // Wear OS does not mirror a sticky notification.
    content: { title, body, sound: true, sticky: false, categoryIdentifier: WATCH_STATUS_ID },
    trigger: { channelId: WATCH_STATUS_ID },
  });
}

function clearWatchStatus() {
  return Notifications.dismissNotificationAsync(WATCH_STATUS_ID);
}

/** The watch's part of the `Health` interface. */
export function createWatchStatus() {
  let endSubscription = null;

  return {
    showWatchStatus,
    clearWatchStatus,
    /** Replaces the listener of the End action. */
    setWatchEndListener(listener) {
      endSubscription?.remove();
      endSubscription = Notifications.addNotificationResponseReceivedListener((response) => {
        if (response.actionIdentifier === END_ACTION_ID) listener();
      });
    },
  };
}
