import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from '../../services/notifications';
import { createWatchStatus } from '../../services/watchStatus';

jest.mock('expo-notifications', () => require('./expoNotificationsMock'));

const REMINDER = {
  id: 'id-1',
  title: 'Time to walk',
  body: 'Parque Rodó loop',
  channelName: 'Reminders',
  fireAtMs: 1_800_000_000_000,
  scheduledRouteId: 'scheduled-1',
};
const WATCH_STATUS = {
  title: 'Turn left',
  body: 'AQI 38',
  channelName: 'Guided walk',
  endActionLabel: 'End',
};
const REMINDER_TAP = createResponse({ data: { scheduledRouteId: 'scheduled-1' } });
const WATCH_END_PRESS = createResponse({
  identifier: 'guidedWalk',
  actionIdentifier: 'endGuidedWalk',
});

function createResponse({
  identifier = 'id-1',
  data,
  actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER,
}) {
  return { actionIdentifier, notification: { request: { identifier, content: { data } } } };
}

const responseListeners = new Set();
const emitResponse = (response) => responseListeners.forEach((deliver) => deliver(response));
const listener = jest.fn();
let notifications;

beforeEach(() => {
  jest.resetAllMocks();
  responseListeners.clear();
  Notifications.addNotificationResponseReceivedListener.mockImplementation((responseListener) => {
    responseListeners.add(responseListener);
    return { remove: () => responseListeners.delete(responseListener) };
  });
  notifications = createNotifications();
});

describe('permission', () => {
  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await notifications.getPermission()).toBe(expected);
  });

  test('requestPermission asks for alerts and sound, and returns the answer', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain: true,
    });

    expect(await notifications.requestPermission()).toBe('denied');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});

describe('reminders', () => {
  test('scheduleReminder schedules a date trigger under its id', async () => {
    await notifications.scheduleReminder(REMINDER);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'id-1',
      content: {
        title: 'Time to walk',
        body: 'Parque Rodó loop',
        sound: true,
        data: { scheduledRouteId: 'scheduled-1' },
      },
      trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
    });
  });

  test('scheduleReminder creates a high-importance channel on Android only', async () => {
    await notifications.scheduleReminder(REMINDER);

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['reminders', { name: 'Reminders', importance: 6 }]] }),
    );
  });

  test('cancelReminder cancels by id', async () => {
    await notifications.cancelReminder('id-1');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id-1');
  });

  test.each([
    ['a reminder', true, REMINDER_TAP],
    ['the watch status', false, WATCH_END_PRESS],
  ])('in the foreground, banner and sound of %s are %s', async (_, expected, { notification }) => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification(notification)).toEqual({
      shouldShowBanner: expected,
      shouldShowList: true,
      shouldPlaySound: expected,
      shouldSetBadge: false,
    });
  });
});

test('showAlert posts a notification at once, under alertId', async () => {
  await notifications.showAlert({
    alertId: 'place-1',
    title: 'Stay in',
    body: 'AQI 246',
    channelName: 'Air alerts',
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'place-1',
    content: { title: 'Stay in', body: 'AQI 246', sound: true },
    trigger: { channelId: 'aqiAlerts' },
  });
});

describe('subscribeToReminderTaps', () => {
  test('delivers the scheduledRouteId of a reminder and ignores other responses', () => {
    notifications.subscribeToReminderTaps(listener);

    emitResponse(WATCH_END_PRESS);
    emitResponse(REMINDER_TAP);

    expect(listener.mock.calls).toEqual([['scheduled-1']]);
  });

  test('delivers and clears the cold-start tap', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(REMINDER_TAP);

    notifications.subscribeToReminderTaps(listener);

    expect(listener.mock.calls).toEqual([['scheduled-1']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('delivers the cold-start tap once when it also arrives as an event', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(REMINDER_TAP);
    notifications.subscribeToReminderTaps(listener);

    emitResponse(REMINDER_TAP);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('delivers nothing after unsubscribing', () => {
    const unsubscribe = notifications.subscribeToReminderTaps(listener);

    unsubscribe();
    emitResponse(REMINDER_TAP);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('watch status', () => {
  const { clearWatchStatus, setWatchEndListener, showWatchStatus } = createWatchStatus();

  test('showWatchStatus posts a non-sticky notification under a fixed id', async () => {
    await showWatchStatus(WATCH_STATUS);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'guidedWalk',
      content: {
        title: 'Turn left',
        body: 'AQI 38',
        sound: true,
        sticky: false,
        categoryIdentifier: 'guidedWalk',
      },
      trigger: { channelId: 'guidedWalk' },
    });
  });

  test('showWatchStatus offers an End action that does not open the app', async () => {
    await showWatchStatus(WATCH_STATUS);

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('guidedWalk', [
      { identifier: 'endGuidedWalk', buttonTitle: 'End', options: { opensAppToForeground: false } },
    ]);
  });

  test('showWatchStatus creates its channel on Android only', async () => {
    await showWatchStatus(WATCH_STATUS);

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({
        ios: [],
        android: [['guidedWalk', { name: 'Guided walk', importance: 5 }]],
      }),
    );
  });

  test('clearWatchStatus dismisses the notification', async () => {
    await clearWatchStatus();

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('guidedWalk');
  });

  test('setWatchEndListener reports only the End action', () => {
    setWatchEndListener(listener);

    emitResponse(REMINDER_TAP);
    emitResponse(WATCH_END_PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
